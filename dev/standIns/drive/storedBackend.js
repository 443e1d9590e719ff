import { createFakeDriveBackend } from "../../../test/fakes/drive";

export const DRIVE_DIRECTORY = "dev-drive";
const INDEX_KEY = "dev.driveIndex";

const getContentPath = (fileId) => `${DRIVE_DIRECTORY}/${fileId}`;

/** Returns the fake Drive as `storeWrites` left it. */
export const loadBackend = async ({ storage, files, clock }) => {
  const state = JSON.parse(await storage.getItem(INDEX_KEY)) ?? undefined;
  for (const record of state?.records ?? []) {
    record.bytes = await files.readBytes(getContentPath(record.id));
  }
  return createFakeDriveBackend({ clock, state });
};

/** Makes each write of a fake DriveClient resolve only once it would survive a reload. */
export const storeWrites = (drive, { storage, files }) => {
  const saveIndex = () => {
    const omitBytes = (key, value) => (key === "bytes" ? undefined : value);
    return storage.setItem(INDEX_KEY, JSON.stringify(drive.backend.getState(), omitBytes));
  };

  const storeContent = (sendContent) => async (target, bytes, options) => {
    const file = await sendContent(target, bytes, options);
    await files.writeBytes(getContentPath(file.id), bytes);
    await saveIndex();
    return file;
  };

  return {
    ...drive,
    upload: storeContent(drive.upload),
    update: storeContent(drive.update),
    delete: async (fileId, options) => {
      await drive.delete(fileId, options);
      await saveIndex();
      await files.remove(getContentPath(fileId));
    },
  };
};
