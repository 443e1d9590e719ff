import { DRIVE_ERROR_CODES } from "../sync/DriveError";
import { pullBusiness } from "../sync/runSync";
import { listDriveBackups, openDriveBackup } from "./driveBackups";
import { replaceDatabase, withDatabase } from "./replaceDatabase";
import { restoreBackup } from "./restoreBackup";
import { readManifest } from "./unpackBackup";

const UNUSABLE_BACKUP_CODES = [
  "BACKUP_DAMAGED",
  "BACKUP_NOT_RECOGNIZED",
  DRIVE_ERROR_CODES.notFound,
];

/** Returns false if there is no usable backup. The batches hold every record, so none is needed. */
const restoreNewestBackup = async (context, { business, ...options }) => {
  const [backup] = await listDriveBackups(context, { businessId: business.id, ...options });
  if (!backup) return false;
  try {
    const source = openDriveBackup(context, backup);
    const manifest = await readManifest(context, { source, ...options });
    if (manifest.businessId !== business.id) return false;
    await restoreBackup(context, { source, manifest, ...options });
    return true;
  } catch (error) {
    if (UNUSABLE_BACKUP_CODES.includes(error.code)) return false;
    throw error;
  }
};

/**
 * Replaces this phone's data with a business on Drive. The caller then enables sync and reopens
 * the business data, and the first sync brings what is newer than the backup.
 * @param {import("./progress").TaskOptions & { business: { id: string, name: string } }} input
 */
export const joinBusiness = async (context, input) => {
  if (await restoreNewestBackup(context, input)) return;
  await replaceDatabase(context, input, (name) =>
    withDatabase(context.sqlite, name, (database) => pullBusiness({ ...context, database }, input)),
  );
};
