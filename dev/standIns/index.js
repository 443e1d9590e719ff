import { readDeviceName, scopeToDevice } from "./device/simulatedDevices";
import { createDriveStandIns } from "./drive";
import { createPrintingStandIns } from "./printing";

/** Returns the adapters of the selected simulated device. All devices share those of `host`. */
export const createStandIns = async (host) => {
  const deviceName = await readDeviceName(host);
  const deviceAdapters = { ...scopeToDevice(host, deviceName), host, deviceName };
  return {
    ...deviceAdapters,
    ...createPrintingStandIns(deviceAdapters),
    ...(await createDriveStandIns(deviceAdapters)),
  };
};
