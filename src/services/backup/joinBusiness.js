import { pullBusiness } from "../sync/runSync";
import { listDriveBackups, openDriveBackup } from "./driveBackups";
import { replaceDatabase, withDatabase } from "./replaceDatabase";
import { previewRestore, restoreBackup } from "./restoreBackup";

/** Returns false if there is no usable backup. The batches hold every record, so none is needed. */
const restoreNewestBackup = async (context, { business, ...options }) => {
  const [backup] = await listDriveBackups(context, { businessId: business.id, ...options });
  if (!backup) return false;
  try {
    const source = openDriveBackup(context, backup);
    const preview = await previewRestore(context, { source, isJoining: true });
    await restoreBackup(context, { ...preview, ...options });
    return true;
  } catch (error) {
    if (error.code === "BACKUP_DAMAGED") return false;
    throw error;
  }
};

/**
 * Replaces this phone's data with a business on Drive. The caller then enables sync and reopens
 * the business data, and the first sync brings what is newer than the backup.
 * @param {{ business: { id: string, name: string }, signal?: AbortSignal,
 *   onProgress?: Function }} input
 */
export const joinBusiness = async (context, input) => {
  if (await restoreNewestBackup(context, input)) return;
  await replaceDatabase(context, (name) =>
    withDatabase(context.sqlite, name, (database) => pullBusiness({ ...context, database }, input)),
  );
};
