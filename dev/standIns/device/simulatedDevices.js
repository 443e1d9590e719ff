import { DEVICE_NAME_KEY } from "../../storageKeys";

export const DEVICE_NAMES = ["A", "B"];

/** Passes the first argument of each method through `mapName`. */
const mapFirstArguments = (adapter, mapName) =>
  Object.fromEntries(
    Object.entries(adapter).map(([key, member]) => [
      key,
      typeof member === "function"
        ? (name, ...otherArguments) => member(mapName(name), ...otherArguments)
        : member,
    ]),
  );

/** Gives a simulated device its own databases, files and storage. Device A has the plain names. */
export const scopeToDevice = (adapters, deviceName) => {
  const { sqlite, files, storage } = adapters;
  const prefix = deviceName === DEVICE_NAMES[0] ? "" : `${deviceName}-`;
  const addPrefix = (name) => (name === ":memory:" ? name : prefix + name);

  return {
    ...adapters,
    sqlite: mapFirstArguments(sqlite, addPrefix),
    storage: mapFirstArguments(storage, addPrefix),
    files: {
      ...mapFirstArguments(files, addPrefix),
      importFile: (uri, path) => files.importFile(uri, addPrefix(path)),
      move: (...paths) => files.move(...paths.map(addPrefix)),
    },
  };
};

export const readDeviceName = async ({ storage }) =>
  (await storage.getItem(DEVICE_NAME_KEY)) ?? DEVICE_NAMES[0];
