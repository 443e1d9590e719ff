import { reloadAppAsync } from "expo";
import { Platform } from "react-native";

import { getBusiness } from "../src/services/business/getBusiness";
import {
  deleteGenerationsBefore,
  GENERATION_DIRECTORY,
  getLiveGeneration,
} from "../src/services/database/generations";
import { openBusinessData } from "../src/services/database/openBusinessData";
import { PHOTO_DIRECTORY } from "../src/services/photos/photoRows";
import { generateDemoShop } from "./demoShop/generateDemoShop";
import { bulkLoadSqlite } from "./standIns/device/bulkLoadSqlite";
import { DEVICE_NAME_KEY, DEVICE_NAMES, scopeToDevice } from "./standIns/device/simulatedDevices";
import { DRIVE_DIRECTORY } from "./standIns/drive/storedBackend";

const RESET_REQUEST_KEY = "dev.isResetRequested";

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

export const writeDemoShop = ({ host, deviceName }, onProgress) => {
  const sqlite = Platform.OS === "web" ? bulkLoadSqlite : host.sqlite;
  return withBusinessData(scopeToDevice({ ...host, sqlite }, deviceName), (context) =>
    generateDemoShop(context, { onProgress }),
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

export const switchDevice = async ({ storage }, deviceName) => {
  await storage.setItem(DEVICE_NAME_KEY, deviceName);
  await reloadAppAsync();
};

/** An open database cannot be deleted, so this reloads and leaves the work to `applyReset`. */
export const requestReset = async ({ storage }) => {
  await storage.setItem(RESET_REQUEST_KEY, "true");
  await reloadAppAsync();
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
