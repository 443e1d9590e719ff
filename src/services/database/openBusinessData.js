import { loadDeviceIdentity } from "./deviceIdentity";
import { openDatabase } from "./openDatabase";

export const DATABASE_NAME = "kalaf.db";

/**
 * Opens the live database on launch.
 * @returns {Promise<{ database: object, device: { id: string, code: string } }>}
 */
export const openBusinessData = async (adapters) => {
  const database = await openDatabase(adapters.sqlite, DATABASE_NAME);
  const device = await loadDeviceIdentity({ ...adapters, database });
  return { database, device };
};
