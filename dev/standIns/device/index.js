import { Platform } from "react-native";

import { createDeviceAdapters } from "../../../src/adapters/device";
import { createBrowserCamera } from "./browserCamera";
import BrowserDatePicker from "./BrowserDatePicker";
import { browserDocumentPicker } from "./browserDocumentPicker";
import { createBrowserFiles } from "./browserFiles";
import { createBrowserSqlite } from "./browserSqlite";

const skipFeedback = async () => {};

const createBrowserStandIns = async () => ({
  sqlite: createBrowserSqlite(),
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
