import { loadDeviceIdentity } from "./deviceIdentity";
import { getDatabaseName, getLiveGeneration } from "./generations";
import { openDatabase } from "./openDatabase";

/**
 * Opens the live database on launch.
 * @returns {Promise<{ database: object, device: { id: string, code: string } }>}
 */
export const openBusinessData = async (adapters) => {
  const name = getDatabaseName(await getLiveGeneration(adapters));
  const database = await openDatabase(adapters.sqlite, name);
  try {
    return { database, device: await loadDeviceIdentity({ ...adapters, database }) };
  } catch (error) {
    await database.close();
    throw error;
  }
};

/** Opens an empty database in memory, from which to restore when the live one does not open. */
export const openRecoveryData = async ({ sqlite }) => ({
  database: await openDatabase(sqlite, ":memory:"),
  device: null,
});
