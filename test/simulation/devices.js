import { mkdtemp } from "node:fs/promises";
import path from "node:path";

import { createNodeSqlite } from "../../scripts/support/nodeAdapters";
import { DRIVE_ERROR_CODES, DriveError } from "../../src/services/sync/DriveError";
import { runSync } from "../../src/services/sync/runSync";
import { DAY_MS, MINUTE_MS } from "../../src/utils/dates";
import { selectRows } from "../support/builders";
import { createEmptyContext } from "../support/createTestBusiness";
import { interceptStatements } from "../support/interceptStatements";
import { createPhoneAdapters } from "../support/syncedPhones";

export const MAX_LISTING_LAG_MS = 30 * MINUTE_MS;
export const CLOCK_SKEWS_MS = [0, 0, 60 * MINUTE_MS, -60 * MINUTE_MS, 40 * DAY_MS, -400 * DAY_MS];

const FAULT_CODES = ["timeout", "offline", "rateLimited", "unavailable", "storageFull"].map(
  (name) => DRIVE_ERROR_CODES[name],
);

class SimulatedCrash extends Error {}

/** A restore needs database files, but a simulated crash never loses what the system has cached. */
const createNonDurableSqlite = (directory) => {
  const sqlite = createNodeSqlite(directory);
  const openConnection = async (name) => {
    const connection = await sqlite.openConnection(name);
    await connection.execAsync(
      "PRAGMA synchronous = OFF; PRAGMA journal_mode = MEMORY; PRAGMA locking_mode = EXCLUSIVE",
    );
    return connection;
  };
  return { ...sqlite, openConnection };
};

/**
 * Returns a device with an empty database. Its clock is Drive's plus `clockSkewMs`. Once it has run
 * `remainingStatementCount` statements it has crashed: only the rollback still runs.
 */
export const createDevice = async ({ backend, directory, driveClock, random }) => {
  const device = {
    directory: await mkdtemp(path.join(directory, "device-")),
    clockSkewMs: random.pickItem(CLOCK_SKEWS_MS),
    remainingStatementCount: Infinity,
  };
  device.context = await createEmptyContext({
    ...createPhoneAdapters(backend, random.getInteger(1, 2 ** 30)),
    clock: { ...driveClock, now: () => driveClock.now() + device.clockSkewMs },
    sqlite: interceptStatements(createNonDurableSqlite(device.directory), (sql) => {
      device.remainingStatementCount -= 1;
      if (device.remainingStatementCount < 0 && sql !== "ROLLBACK") throw new SimulatedCrash();
    }),
  });
  return device;
};

/** Returns the device's context with one of the owners that it knows of signed in. */
export const signInOwner = async ({ context }, random) => {
  const owners = await selectRows(
    context,
    "SELECT id FROM staff WHERE role = 'owner' AND deleted_at IS NULL ORDER BY id",
  );
  if (owners.length === 0) throw new Error(`Device ${context.device.id} has no owner`);
  return { ...context, staffId: random.pickItem(owners).id };
};

/** Makes one of the device's next requests fail, before or after Drive has carried it out. */
export const injectDriveFault = ({ context }, random) =>
  context.drive.injectFault({
    code: random.pickItem(FAULT_CODES),
    method: random.pickItem([undefined, "upload", "upload", "download", "delete"]),
    skipCount: random.pickItem([0, 0, 1, 2, 5, 50, 150]),
    isResponseLost: random.getBoolean(),
  });

/** Runs `work`, absorbing injected faults and crashes, then clears them. Counts the outcome. */
export const runWithFaults = async (simulation, device, work) => {
  try {
    await work();
  } catch (error) {
    if (error instanceof SimulatedCrash) simulation.countEvent("crashes");
    else if (error instanceof DriveError) simulation.countEvent("driveFaults");
    else throw error;
  } finally {
    device.remainingStatementCount = Infinity;
    device.context.drive.clearFaults();
  }
};

export const attemptSync = (simulation, device) => {
  simulation.countEvent("syncs");
  const onProgress = ({ step, fraction }) => {
    if (step === "compacting" && fraction === 0) simulation.countEvent("compactions");
  };
  return runWithFaults(simulation, device, () => runSync(device.context, { onProgress }));
};

/** Syncs without faults until no photo is left in the queue. */
export const syncCompletely = async ({ context }) => {
  let result;
  do result = await runSync(context);
  while (result.hasQueuedPhotos);
};

/** Afterwards every listing is up to date. */
export const endListingLag = ({ backend, driveClock }) => {
  backend.setListingLagMs(0);
  driveClock.advance(MAX_LISTING_LAG_MS);
};
