import {
  activateGeneration,
  deleteGenerationsBefore,
  getDatabaseName,
  getLiveGeneration,
} from "../database/generations";
import { openDatabase } from "../database/openDatabase";
import { RuleError } from "../RuleError";
import { requireOwnerIfSetUp } from "../sync/connection";
import { throwIfCancelled } from "../sync/driveRequests";

/** Opens and migrates a database for the duration of `work(database)`. */
export const withDatabase = async (sqlite, name, work) => {
  const database = await openDatabase(sqlite, name);
  try {
    return await work(database);
  } finally {
    await database.close();
  }
};

/** Returns a number that grows with each record written on this phone. */
const readLastSeq = async (reader) =>
  (await reader.get("SELECT seq FROM sqlite_sequence WHERE name = 'change_log'"))?.seq ?? 0;

/**
 * Holds the queue of the live database during the switch. A record saved before it cancels the
 * switch, and one saved after it is refused, so none is accepted and then left in the old file.
 */
const switchGeneration = (context, { generation, expectedSeq }) =>
  context.database.read(async (reader) => {
    if ((await readLastSeq(reader)) !== expectedSeq) throw new RuleError("RESTORE_DATA_CHANGED");
    await reader.run("PRAGMA query_only = ON");
    try {
      await activateGeneration(context, generation);
    } catch (error) {
      // The marker is empty, so it counts once it exists, even if writing it then failed.
      if ((await getLiveGeneration(context)) === generation) return;
      await reader.run("PRAGMA query_only = OFF");
      throw error;
    }
  });

/**
 * Runs `fillDatabase(name)` on a new file beside the live database and, if it succeeds, makes that
 * file the live one. The replaced database stays as a safety copy until the next replacement. The
 * caller then reopens the business data.
 * @param {(name: string) => Promise<void>} fillDatabase
 */
export const replaceDatabase = async (context, { signal }, fillDatabase) => {
  const { sqlite, database } = context;
  await requireOwnerIfSetUp(context);
  const expectedSeq = await database.read(readLastSeq);
  const generation = (await getLiveGeneration(context)) + 1;
  const name = getDatabaseName(generation);
  await sqlite.deleteDatabase(name);
  try {
    await fillDatabase(name);
    throwIfCancelled({ signal });
    await switchGeneration(context, { generation, expectedSeq });
  } catch (error) {
    if ((await getLiveGeneration(context)) < generation) await sqlite.deleteDatabase(name);
    throw error;
  }
  // The switch is committed, so a file that cannot be deleted must not report it as failed.
  await Promise.allSettled([deleteGenerationsBefore(context, generation - 1)]);
};
