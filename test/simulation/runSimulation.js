import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { createSampleBusiness } from "../../dev/demoShop/createSampleBusiness";
import { createStaff } from "../../src/services/staff/staff";
import { findLocalBusiness } from "../../src/services/sync/businesses";
import { createFakeClock } from "../fakes/device/fakeClock";
import { createSeededRandom } from "../fakes/device/seededRandom";
import { createFakeDriveBackend } from "../fakes/drive";
import { addSecondStore } from "../support/builders";
import { SELLER_GSTIN } from "../support/createTestBusiness";
import { connectDrive } from "../support/syncedPhones";
import { verifyConvergence } from "./checks";
import { createDevice, endListingLag, signInOwner, syncCompletely } from "./devices";
import { runRandomEvent, workOffline } from "./events";
import { backUpDevice, joinDevice } from "./recoveryEvents";

const EVENT_COUNT = 80;
const MAX_SETTLING_ROUND_COUNT = 8;

const createSimulation = async (seed) => {
  const driveClock = createFakeClock();
  const eventCounts = {};
  return {
    random: createSeededRandom(seed),
    directory: await mkdtemp(path.join(tmpdir(), "kalaf-simulation-")),
    driveClock,
    backend: createFakeDriveBackend({ clock: driveClock }),
    devices: [],
    recordIds: new Set(),
    eventCounts,
    countEvent: (name) => {
      eventCounts[name] = (eventCounts[name] ?? 0) + 1;
    },
  };
};

const setUpBusiness = async (simulation) => {
  const device = await createDevice(simulation);
  simulation.devices.push(device);
  const business = await createSampleBusiness(device.context, { gstin: SELLER_GSTIN });
  await addSecondStore(business);
  await createStaff(business.owner, { name: "Partner", role: "owner", pin: "4821" });
  await workOffline(simulation, device);
  await connectDrive(await signInOwner(device, simulation.random));
  await syncCompletely(device);
  simulation.business = await findLocalBusiness(device.context);
  await joinDevice(simulation);
  await backUpDevice(simulation, device);
};

/** Syncs every device without faults until each only checks its marker and lists files. */
const settleDevices = async (simulation) => {
  const { devices } = simulation;
  endListingLag(simulation);
  for (let round = 0; round < MAX_SETTLING_ROUND_COUNT; round += 1) {
    for (const device of devices) await syncCompletely(device);
    const requests = devices.map(({ context }) => context.drive.requests.splice(0));
    // The first round may only have learned that a full listing is due.
    if (round > 0 && requests.every((methods) => String(methods) === "download,list")) return;
  }
  throw new Error(`Devices still transfer files after ${MAX_SETTLING_ROUND_COUNT} rounds`);
};

/**
 * Runs two to four devices through random work and faults on the real services, then stops the
 * faults and checks that they converge. The error of a failure names `seed`.
 * @returns {Promise<Record<string, number>>} How often each kind of event happened.
 */
export const runSimulation = async (seed) => {
  const simulation = await createSimulation(seed);
  try {
    await setUpBusiness(simulation);
    for (let count = 0; count < EVENT_COUNT; count += 1) await runRandomEvent(simulation);
    await settleDevices(simulation);
    await verifyConvergence(simulation);
    return simulation.eventCounts;
  } catch (error) {
    throw new Error(`Simulation failed with seed ${seed}: ${error.message}`, { cause: error });
  } finally {
    for (const { context } of simulation.devices) await context.database.close();
    await rm(simulation.directory, { recursive: true });
  }
};
