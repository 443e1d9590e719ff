import { groupBy, sumBy } from "../../utils/collections";
import { DAY_MS, MINUTE_MS } from "../../utils/dates";
import { createId } from "../database/ids";
import { findLocalBusiness } from "../sync/businesses";
import { deleteFiles } from "../sync/driveRequests";
import { buildFileName, parseFileNames } from "../sync/fileNames";
import { readSyncState } from "../sync/syncState";
import { saveBackupState } from "./backupState";
import { createBackup } from "./createBackup";

const KEPT_BACKUP_COUNT = 3;
const BACKUP_INTERVAL_MS = 7 * DAY_MS;
/** A failed backup costs data and battery, so it is not repeated with every sync. */
const RETRY_DELAY_MS = 30 * MINUTE_MS;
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
export const openDriveBackup = ({ drive }, { fileIds }) => ({
  partCount: fileIds.length,
  readPart: (index, options) => drive.download(fileIds[index], options),
});

/** An unfinished backup gets a day, because another phone may still be uploading it. */
const deleteOldBackups = async (context, input) => {
  const uploads = await listUploads(context, input);
  const superseded = uploads.filter(({ parts }) => parts).slice(KEPT_BACKUP_COUNT);
  const abandoned = uploads.filter(({ parts, ageMs }) => !parts && ageMs > DAY_MS);
  const files = [...superseded, ...abandoned].flatMap((upload) => upload.files);
  await deleteFiles({ ...context, signal: input.signal }, files);
};

/** Uploads a backup and keeps the newest three. `options` are `signal` and those of `createBackup`. */
export const backUpToDrive = async (context, { signal, ...options } = {}) => {
  const { id: businessId } = await findLocalBusiness(context);
  const backupId = createId(context);
  const writePart = (bytes, { partNumber, isLast }) => {
    const suffix = `${backupId}-${partNumber}${isLast ? "-last" : ""}.zip`;
    return context.drive.upload(buildFileName("backup", businessId, suffix), bytes, { signal });
  };
  await createBackup(context, { ...options, writePart });
  await saveBackupState(context, { isBackupRequested: false, lastBackupAt: context.clock.now() });
  await deleteOldBackups(context, { businessId, signal });
};

/** Records a backup that another phone made this week, so that this phone need not make one. */
const adoptRecentBackup = async (context, { signal }) => {
  const { id: businessId } = await findLocalBusiness(context);
  const [newest] = await listDriveBackups(context, { businessId, signal });
  if (!newest || newest.ageMs >= BACKUP_INTERVAL_MS) return false;
  await saveBackupState(context, { lastBackupAt: context.clock.now() - newest.ageMs });
  return true;
};

/** Makes the requested backup, or the weekly one when on Wi-Fi. Runs after each successful sync. */
export const runDueBackup = async (context, options = {}) => {
  const state = await readSyncState(context);
  const now = context.clock.now();
  // The absolute value keeps a clock that was set back from postponing backups.
  const hasElapsed = (durationMs, since) => since === null || Math.abs(now - since) >= durationMs;
  if (!hasElapsed(RETRY_DELAY_MS, state.lastBackupAttemptAt)) return;

  if (!state.isBackupRequested) {
    if (!state.isWeeklyBackupEnabled || !hasElapsed(BACKUP_INTERVAL_MS, state.lastBackupAt)) return;
    if (!(await context.network.getState()).isWifi) return;
    if (await adoptRecentBackup(context, options)) return;
  }
  await saveBackupState(context, { lastBackupAttemptAt: now });
  await backUpToDrive(context, options);
};
