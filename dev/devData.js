import { reloadAppAsync } from "expo";
import { Platform } from "react-native";

import { getBusiness } from "../src/services/business/getBusiness";
import { openBusinessData } from "../src/services/database/openBusinessData";
import { generateDemoShop } from "./demoShop/generateDemoShop";
import { bulkLoadSqlite } from "./standIns/device/bulkLoadSqlite";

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

export const writeDemoShop = (adapters, onProgress) => {
  const sqlite = Platform.OS === "web" ? bulkLoadSqlite : adapters.sqlite;
  return withBusinessData({ ...adapters, sqlite }, (context) =>
    generateDemoShop(context, { onProgress }),
  );
};

/** An open database cannot be deleted, so this reloads and leaves the work to `applyReset`. */
export const requestReset = async ({ storage }) => {
  await storage.setItem(RESET_REQUEST_KEY, "true");
  await reloadAppAsync();
};

export const applyReset = async (adapters) => {
  const { storage, sqlite, files } = adapters;
  if (!(await storage.getItem(RESET_REQUEST_KEY))) return;
  await sqlite.deleteDatabase(await withBusinessData(adapters, ({ database }) => database.name));
  await files.remove("photos");
  await storage.clear();
};
