import { View } from "react-native";

import { createNodeSqlite, nodeCrypto } from "../../../scripts/support/nodeAdapters";
import { createFakeCamera, createFakeImages } from "./fakeCamera";
import { createFakeClock } from "./fakeClock";
import { createFakeDocumentPicker } from "./fakeDocumentPicker";
import { createFakeFiles } from "./fakeFiles";
import { createFakeStorage } from "./fakeStorage";
import { createSeededRandom } from "./seededRandom";

const FakeDatePicker = (props) => <View testID="date-picker" {...props} />;
const FakeKeepAwake = () => <View testID="keep-awake" />;

export const createDeviceFakes = () => ({
  clock: createFakeClock(),
  random: createSeededRandom(),
  crypto: nodeCrypto,
  sqlite: createNodeSqlite(),
  files: createFakeFiles(),
  storage: createFakeStorage(),
  camera: createFakeCamera(),
  images: createFakeImages(),
  haptics: { notifySuccess: jest.fn(), notifyError: jest.fn(), notifySelection: jest.fn() },
  documentPicker: createFakeDocumentPicker(),
  DatePicker: FakeDatePicker,
  KeepAwake: FakeKeepAwake,
  openSystemSettings: jest.fn(),
});
