import { reloadAppAsync } from "expo";
import { Platform } from "react-native";

import { getBusiness } from "../src/services/business/getBusiness";
import {
  deleteGenerationsBefore,
  GENERATION_DIRECTORY,
  getDatabaseName,
  getLiveGeneration,
} from "../src/services/database/generations";
import { openBusinessData } from "../src/services/database/openBusinessData";
import { PHOTO_DIRECTORY } from "../src/services/photos/photoRows";
import { generateDemoShop } from "./demoShop/generateDemoShop";
import { bulkLoadSqlite } from "./standIns/device/bulkLoadSqlite";
import { DEVICE_NAMES, scopeToDevice } from "./standIns/device/simulatedDevices";
import { DRIVE_DIRECTORY } from "./standIns/drive/storedBackend";
import { DAMAGE_REQUEST_KEY, DEVICE_NAME_KEY, RESET_REQUEST_KEY } from "./storageKeys";

/** Runs `work(context)` on the database. App must not be mounted, as it holds its own connection. */
const withBusinessData = async (adapters, work) => {
  const businessData = await openBusinessData(adapters);
  try {
    return await work({ ...adapters, ...businessData });
  } finally {
    await businessData.database.close();
  }
};

export const hasBusiness = async (adapters) =>
  Boolean(await withBusinessData(adapters, getBusiness));

/** The seed determines every id, so each simulated device gets a business of its own. */
export const writeDemoShop = ({ host, deviceName }, onProgress) => {
  const sqlite = Platform.OS === "web" ? bulkLoadSqlite : host.sqlite;
  return withBusinessData(scopeToDevice({ ...host, sqlite }, deviceName), (context) =>
    generateDemoShop(context, { seed: DEVICE_NAMES.indexOf(deviceName) + 1, onProgress }),
  );
};

/**
 * The browser's SQLite holds six files: a database and its journal for each device and for a
 * running restore. That leaves no room for the safety copy of an earlier restore.
 */
export const openDevData = async (adapters) => {
  if (Platform.OS === "web") {
    await deleteGenerationsBefore(adapters, await getLiveGeneration(adapters));
  }
  return openBusinessData(adapters);
};

const storeAndReload = async ({ storage }, key, value) => {
  await storage.setItem(key, value);
  await reloadAppAsync();
};

export const switchDevice = (host, deviceName) => storeAndReload(host, DEVICE_NAME_KEY, deviceName);

// App holds the database open, so these two reload and leave the work to the next launch.
export const requestReset = (host) => storeAndReload(host, RESET_REQUEST_KEY, "true");

export const requestDamage = (adapters) => storeAndReload(adapters, DAMAGE_REQUEST_KEY, "true");

/** If that was requested, drops a table without which the database does not open. */
export const applyDamage = async (adapters) => {
  if (!(await adapters.storage.getItem(DAMAGE_REQUEST_KEY))) return;
  await adapters.storage.removeItem(DAMAGE_REQUEST_KEY);
  const name = getDatabaseName(await getLiveGeneration(adapters));
  const connection = await adapters.sqlite.openConnection(name);
  await connection.execAsync("DROP TABLE IF EXISTS sync_state");
  await connection.closeAsync();
};

/** Deletes the data of every simulated device and of the simulated Drive, if that was requested. */
export const applyReset = async (host) => {
  if (!(await host.storage.getItem(RESET_REQUEST_KEY))) return;
  for (const deviceName of DEVICE_NAMES) {
    const device = scopeToDevice(host, deviceName);
    // An interrupted restore may have left the generation after the live one.
    await deleteGenerationsBefore(device, (await getLiveGeneration(device)) + 2);
    await device.files.remove(GENERATION_DIRECTORY);
    await device.files.remove(PHOTO_DIRECTORY);
  }
  await host.files.remove(DRIVE_DIRECTORY);
  await host.storage.clear();
};

/** In a browser, `?database=URL` loads a file written by `npm run seed` into an empty device. */
export const importRequestedDatabase = async (adapters) => {
  const url = Platform.OS === "web" && new URLSearchParams(window.location.search).get("database");
  if (!url || (await hasBusiness(adapters))) return;
  const response = await fetch(url);
  if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);
  const name = getDatabaseName(await getLiveGeneration(adapters));
  await adapters.sqlite.appendToFile(name, new Uint8Array(await response.arrayBuffer()));
};
