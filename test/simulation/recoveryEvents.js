// The events that replace or lose a copy of the data.
import { copyFile, rm } from "node:fs/promises";
import path from "node:path";

import { loadDeviceIdentity } from "../../src/services/database/deviceIdentity";
import { openDatabase } from "../../src/services/database/openDatabase";
import { PHOTO_DIRECTORY } from "../../src/services/photos/photoRows";
import { pullBusiness } from "../../src/services/sync/runSync";
import { createFakeFiles } from "../fakes/device/fakeFiles";
import { selectRows } from "../support/builders";
import { connectDrive } from "../support/syncedPhones";
import { createDevice, endListingLag, syncCompletely } from "./devices";

const MAX_DEVICE_COUNT = 4;

export const joinDevice = async (world) => {
  if (world.devices.length === MAX_DEVICE_COUNT) return;
  const device = await createDevice(world);
  await connectDrive(device.context);
  try {
    await pullBusiness(device.context, { business: world.business });
  } catch (error) {
    if (error.code !== "BUSINESS_NOT_UPLOADED") throw error;
    await device.context.database.close();
    return;
  }
  device.context.device = await loadDeviceIdentity(device.context);
  world.devices.push(device);
  world.countEvent("joins");
};

const copyPhotos = async (files) => {
  const copy = createFakeFiles();
  for (const name of await files.list(PHOTO_DIRECTORY)) {
    const photoPath = `${PHOTO_DIRECTORY}/${name}`;
    await copy.writeBytes(photoPath, await files.readBytes(photoPath));
  }
  return copy;
};

export const backUpDevice = async (world, { context }) => {
  const databasePath = path.join(world.directory, "backup.db");
  await rm(databasePath, { force: true });
  await selectRows(context, "VACUUM INTO ?", [databasePath]);
  world.backup = { databasePath, files: await copyPhotos(context.files) };
};

export const restoreDevice = async (world, device) => {
  const { context } = device;
  const { name } = context.database;
  await syncCompletely(device);
  await context.database.close();
  await copyFile(world.backup.databasePath, path.join(device.directory, name));
  context.files = await copyPhotos(world.backup.files);
  context.database = await openDatabase(context.sqlite, name);
  context.device = await loadDeviceIdentity(context, { shouldRenew: true });
  device.isRestored = true;
  world.countEvent("restores");
};

/** Until a restored device has caught up, Drive may hold the only copy of its newer records. */
export const emptyDrive = async (world) => {
  for (const device of world.devices.filter(({ isRestored }) => isRestored)) {
    endListingLag(world);
    await syncCompletely(device);
    device.isRestored = false;
  }
  world.backend.clearFiles();
  world.countEvent("emptiedDrives");
};
