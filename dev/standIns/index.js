import { createDeviceStandIns } from "./device";
import { createDriveStandIns } from "./drive";
import { createPrintingStandIns } from "./printing";

export const createStandIns = async () => {
  const deviceAdapters = await createDeviceStandIns();
  return {
    ...deviceAdapters,
    ...createPrintingStandIns(deviceAdapters),
    ...(await createDriveStandIns(deviceAdapters)),
  };
};
