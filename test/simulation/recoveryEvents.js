// The events that make, replace or lose a copy of the data.
import {
  backUpToDrive,
  listDriveBackups,
  openDriveBackup,
} from "../../src/services/backup/driveBackups";
import { joinBusiness } from "../../src/services/backup/joinBusiness";
import { previewRestore } from "../../src/services/backup/previewRestore";
import { restoreBackup } from "../../src/services/backup/restoreBackup";
import { openBusinessData } from "../../src/services/database/openBusinessData";
import { connectDrive } from "../support/syncedPhones";
import { createDevice, endListingLag, runWithFaults, signInOwner, syncCompletely } from "./devices";

const MAX_DEVICE_COUNT = 4;
/** A join can fail in these ways while the listing lags or Drive is empty; the user tries again. */
const JOIN_REFUSAL_CODES = ["BUSINESS_NOT_UPLOADED", "DRIVE_NOT_FOUND"];

const reopenData = async ({ context }) => {
  await context.database.close();
  Object.assign(context, await openBusinessData(context));
};

export const joinDevice = async (simulation) => {
  if (simulation.devices.length === MAX_DEVICE_COUNT) return;
  const device = await createDevice(simulation);
  await connectDrive(device.context);
  try {
    await joinBusiness(device.context, { business: simulation.business });
  } catch (error) {
    await device.context.database.close();
    if (JOIN_REFUSAL_CODES.includes(error.code)) return;
    throw error;
  }
  await reopenData(device);
  simulation.devices.push(device);
  simulation.countEvent("joins");
};

export const backUpDevice = (simulation, { context }) => backUpToDrive(context, {});

export const restoreDevice = async (simulation, device) => {
  const { business, random } = simulation;
  const backups = await listDriveBackups(device.context, { businessId: business.id });
  if (backups.length === 0) return;
  await syncCompletely(device);
  const context = await signInOwner(device, random);
  const source = openDriveBackup(context, random.pickItem(backups));

  await runWithFaults(simulation, device, async () => {
    const preview = await previewRestore(context, { source });
    if (random.getBoolean(0.2)) device.remainingStatementCount = random.getInteger(0, 50);
    await restoreBackup(context, preview);
    device.isRestored = true;
    simulation.countEvent("restores");
  });
  await reopenData(device);
};

/** Until a restored device has caught up, Drive may hold the only copy of its newer records. */
export const emptyDrive = async (simulation) => {
  for (const device of simulation.devices.filter(({ isRestored }) => isRestored)) {
    endListingLag(simulation);
    await syncCompletely(device);
    device.isRestored = false;
  }
  simulation.backend.clearFiles();
  simulation.countEvent("emptiedDrives");
};
