import { groupBy, sumBy } from "../../utils/collections";
import { DAY_MS } from "../../utils/dates";
import { createId } from "../database/ids";
import { findLocalBusiness } from "../sync/businesses";
import { deleteFiles } from "../sync/driveRequests";
import { buildFileName, parseFileNames } from "../sync/fileNames";
import { saveBackupState } from "./backupState";
import { createBackup } from "./createBackup";

const KEPT_BACKUP_COUNT = 3;
const PART_SUFFIX = /^([0-9a-f]{32})-([1-9]\d{0,3})(-last)?\.zip$/;

/** Returns the files of a backup's parts in order, or null unless all of them are listed. */
const findParts = (files) => {
  const lastPart = files.find((file) => file.isLast);
  if (!lastPart) return null;
  const parts = Array.from({ length: lastPart.partNumber }, (_, index) =>
    files.find((file) => file.partNumber === index + 1),
  );
  return parts.every(Boolean) ? parts : null;
};

/** Lists finished and unfinished backups, newest first. `ageMs` is by Drive's clock. */
const listUploads = async ({ drive }, { businessId, signal }) => {
  const namePrefix = buildFileName("backup", businessId, "");
  const { files, serverTime } = await drive.list({ namePrefix, signal });
  const partFiles = parseFileNames(files).flatMap((file) => {
    const [, backupId, partNumber, lastMark] = PART_SUFFIX.exec(file.suffix) ?? [];
    if (!backupId) return [];
    return [{ ...file, backupId, partNumber: Number(partNumber), isLast: Boolean(lastMark) }];
  });
  return [...groupBy(partFiles.reverse(), (file) => file.backupId)].map(([id, ownFiles]) => {
    const { createdAt } = ownFiles[0];
    const ageMs = serverTime - createdAt;
    return { id, createdAt, ageMs, files: ownFiles, parts: findParts(ownFiles) };
  });
};

/**
 * Lists a business's complete backups on Drive, newest first.
 * @param {{ businessId: string, signal?: AbortSignal }} input
 * @returns {Promise<{ id: string, createdAt: number, ageMs: number, sizeBytes: number,
 *   fileIds: string[] }[]>}
 */
export const listDriveBackups = async (context, input) =>
  (await listUploads(context, input))
    .filter(({ parts }) => parts)
    .map(({ id, createdAt, ageMs, parts }) => ({
      id,
      createdAt,
      ageMs,
      sizeBytes: sumBy(parts, (part) => part.sizeBytes),
      fileIds: parts.map((part) => part.id),
    }));

/** @returns {import("./unpackBackup").BackupSource} For an item of `listDriveBackups`. */
export const openDriveBackup = ({ drive }, { fileIds }) => {
  let lastPart;
  // The last part is read for the confirmation and again for the restore, but downloaded once.
  const readPart = async (index, options) =>
    index === fileIds.length - 1
      ? (lastPart ??= await drive.download(fileIds[index], options))
      : drive.download(fileIds[index], options);
  return { partCount: fileIds.length, readPart };
};

/** An unfinished backup gets a day, because another phone may still be uploading it. */
const deleteOldBackups = async (context, input) => {
  const uploads = await listUploads(context, input);
  const superseded = uploads.filter(({ parts }) => parts).slice(KEPT_BACKUP_COUNT);
  const abandoned = uploads.filter(({ parts, ageMs }) => !parts && ageMs > DAY_MS);
  const files = [...superseded, ...abandoned].flatMap((upload) => upload.files);
  await deleteFiles({ ...context, signal: input.signal }, files);
};

/**
 * Uploads a backup and keeps the newest three. `options` are those of `createBackup`.
 * @param {import("./progress").TaskOptions} [options]
 */
export const backUpToDrive = async (context, options = {}) => {
  const { id: businessId } = await findLocalBusiness(context);
  const backupId = createId(context);
  const uploadedFiles = [];
  const writePart = async (bytes, { partNumber, isLast }, transferOptions) => {
    const suffix = `${backupId}-${partNumber}${isLast ? "-last" : ""}.zip`;
    const name = buildFileName("backup", businessId, suffix);
    uploadedFiles.push(await context.drive.upload(name, bytes, transferOptions));
  };
  try {
    await createBackup(context, { ...options, writePart });
  } catch (error) {
    // On a full Drive these parts would block syncing. Any that stay go after the next backup.
    await Promise.allSettled([deleteFiles(context, uploadedFiles)]);
    throw error;
  }
  await saveBackupState(context, {
    isBackupRequested: false,
    lastBackupAt: context.clock.now(),
    lastBackupAttemptAt: null,
  });
  await deleteOldBackups(context, { businessId, signal: options.signal });
};
