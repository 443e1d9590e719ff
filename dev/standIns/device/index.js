import { deleteDatabaseAsync } from "expo-sqlite";
import { Platform } from "react-native";

import { createDeviceAdapters } from "../../../src/adapters/device";
import { openCachingConnection } from "../../../src/adapters/device/sqlite";
import { createBrowserCamera } from "./browserCamera";
import BrowserDatePicker from "./BrowserDatePicker";
import { browserDocumentPicker } from "./browserDocumentPicker";
import { createBrowserFiles } from "./browserFiles";

const skipFeedback = async () => {};

// File access is slow in a browser, so SQLite keeps its cache and temporary files in memory.
const openBrowserConnection = async (name) => {
  const connection = await openCachingConnection(name);
  await connection.execAsync(
    "PRAGMA locking_mode = EXCLUSIVE; PRAGMA temp_store = MEMORY; PRAGMA cache_size = -32000",
  );
  return connection;
};

const createBrowserStandIns = async () => ({
  // The browser's SQLite has no WAL mode and allows one connection a database.
  sqlite: {
    supportsConcurrentReads: false,
    openConnection: openBrowserConnection,
    deleteDatabase: deleteDatabaseAsync,
  },
  files: createBrowserFiles(),
  camera: await createBrowserCamera(),
  haptics: {
    notifySuccess: skipFeedback,
    notifyError: skipFeedback,
    notifySelection: skipFeedback,
  },
  documentPicker: browserDocumentPicker,
  DatePicker: BrowserDatePicker,
  openSystemSettings: async () => window.alert("Allow it in the browser's site settings."),
});

/** The real device adapters, except for those that a browser cannot run. */
export const createDeviceStandIns = async () => ({
  ...createDeviceAdapters(),
  ...(Platform.OS === "web" && (await createBrowserStandIns())),
});
