import AsyncStorage from "@react-native-async-storage/async-storage";
import { Linking } from "react-native";

import { camera } from "./camera";
import { crypto, random } from "./crypto";
import DatePicker from "./DatePicker";
import { documentPicker } from "./documentPicker";
import { files } from "./files";
import { haptics } from "./haptics";
import { images } from "./images";
import KeepAwake from "./KeepAwake";
import { sqlite } from "./sqlite";

export const createDeviceAdapters = () => ({
  clock: { now: () => Date.now(), monotonicNow: () => performance.now() },
  random,
  crypto,
  sqlite,
  files,
  storage: AsyncStorage,
  camera,
  images,
  haptics,
  documentPicker,
  DatePicker,
  KeepAwake,
  openSystemSettings: () => Linking.openSettings(),
});
