import { activateGeneration, getDatabaseName, getLiveGeneration } from "../database/generations";
import { openDatabase } from "../database/openDatabase";
import { runRead } from "../database/runService";
import { PERMISSIONS } from "../permissions";
import { findLocalBusiness } from "../sync/businesses";

/** Opens and migrates a database for the duration of `work(database)`. */
export const withDatabase = async (sqlite, name, work) => {
  const database = await openDatabase(sqlite, name);
  try {
    return await work(database);
  } finally {
    await database.close();
  }
};

/**
 * Returns the business that a restore would replace, after checking that an owner is signed in.
 * Returns null on first run, and when `context.database` is absent because it does not open.
 */
export const authorizeReplacement = async (context) => {
  const business = context.database ? await findLocalBusiness(context) : null;
  if (business) await runRead(context, PERMISSIONS.manageBusiness, () => {});
  return business;
};

/**
 * Runs `fillDatabase(name)` on a new file beside the live database and, if it succeeds, makes that
 * file the live one. The replaced database stays as a safety copy until the next replacement. The
 * caller then reopens the business data.
 */
export const replaceDatabase = async (context, fillDatabase) => {
  const { sqlite } = context;
  await authorizeReplacement(context);
  const liveGeneration = await getLiveGeneration(context);
  const name = getDatabaseName(liveGeneration + 1);
  await sqlite.deleteDatabase(name);
  try {
    await fillDatabase(name);
  } catch (error) {
    await sqlite.deleteDatabase(name);
    throw error;
  }
  if (liveGeneration > 0) await sqlite.deleteDatabase(getDatabaseName(liveGeneration - 1));
  await activateGeneration(context, liveGeneration + 1);
};
