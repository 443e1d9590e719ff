// Each event takes the simulation and one of its devices.
import { uploadBatch } from "../../src/services/sync/batchFiles";
import { MAX_SMALL_BATCH_COUNT } from "../../src/services/sync/compactBatches";
import { DAY_MS, MINUTE_MS } from "../../src/utils/dates";
import { listRecordIds } from "./checks";
import {
  attemptSync,
  CLOCK_SKEWS_MS,
  injectDriveFault,
  MAX_LISTING_LAG_MS,
  signInOwner,
} from "./devices";
import { backUpDevice, emptyDrive, joinDevice, restoreDevice } from "./recoveryEvents";
import { performConflictingAction, performShopAction } from "./shopActions";

const collectRecordIds = async (simulation, device) => {
  for (const id of await listRecordIds(device)) simulation.recordIds.add(id);
};

export const workOffline = async (simulation, device) => {
  const { random } = simulation;
  for (let count = random.getInteger(1, 5); count > 0; count -= 1) {
    simulation.driveClock.advance(random.pickItem([0, 1000, MINUTE_MS]));
    await performShopAction(await signInOwner(device, random), random);
    simulation.countEvent("actions");
  }
  await collectRecordIds(simulation, device);
};

const changeOrderConcurrently = async (simulation) => {
  const { devices, random } = simulation;
  for (const device of devices) {
    await performConflictingAction(await signInOwner(device, random), random);
    simulation.countEvent("actions");
    await collectRecordIds(simulation, device);
  }
};

const syncWithDriveFault = (simulation, device) => {
  injectDriveFault(device, simulation.random);
  return attemptSync(simulation, device);
};

const crashDuringSync = (simulation, device) => {
  const { random } = simulation;
  device.remainingStatementCount = random.getInteger(0, random.pickItem([40, 120, 400]));
  return attemptSync(simulation, device);
};

const workDuringSync = (simulation, device) =>
  Promise.all([attemptSync(simulation, device), workOffline(simulation, device)]);

const syncAllAtOnce = (simulation) =>
  Promise.all(simulation.devices.map((device) => attemptSync(simulation, device)));

const advanceDriveClock = ({ driveClock, random }) =>
  driveClock.advance(random.pickItem([5 * MINUTE_MS, 90 * MINUTE_MS, DAY_MS, 20 * DAY_MS]));

const changeClockSkew = ({ random }, device) => {
  device.clockSkewMs = random.pickItem(CLOCK_SKEWS_MS);
};

const changeListingLag = ({ backend, random }) =>
  backend.setListingLagMs(random.pickItem([0, 0, 2 * MINUTE_MS, MAX_LISTING_LAG_MS]));

/** Stands in for a busy day, after which the next full listing compacts every small batch. */
const uploadEmptyBatches = async ({ business, driveClock }, { context }) => {
  for (let count = 0; count < MAX_SMALL_BATCH_COUNT; count += 1) {
    await uploadBatch({ ...context, business }, []);
  }
  driveClock.advance(DAY_MS);
};

const WEIGHTED_EVENTS = [
  [workOffline, 33],
  [changeOrderConcurrently, 3],
  [attemptSync, 14],
  [syncWithDriveFault, 12],
  [crashDuringSync, 8],
  [workDuringSync, 5],
  [syncAllAtOnce, 4],
  [advanceDriveClock, 8],
  [changeClockSkew, 2],
  [changeListingLag, 6],
  [uploadEmptyBatches, 1],
  [emptyDrive, 1],
  [joinDevice, 2],
  [backUpDevice, 2],
  [restoreDevice, 1],
].flatMap(([event, weight]) => Array(weight).fill(event));

export const runRandomEvent = (simulation) =>
  simulation.random.pickItem(WEIGHTED_EVENTS)(
    simulation,
    simulation.random.pickItem(simulation.devices),
  );
