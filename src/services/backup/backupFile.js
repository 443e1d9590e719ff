// A backup file is the backup's parts, one after another. With one part it is an ordinary zip.
import { getBusinessDate } from "../../utils/dates";
import { requirePermission } from "../database/runService";
import { PERMISSIONS } from "../permissions";
import { RuleError } from "../RuleError";
import { shareFile } from "../sharing/shareFiles";
import {
  createDamageError,
  MAX_PART_BYTES,
  MAX_PART_COUNT,
  SEGMENT_DIRECTORY,
} from "./backupFormat";
import { saveBackupState } from "./backupState";
import { createBackup } from "./createBackup";

const EXPORT_PATH = "backup-export.zip";
/** The name of a zip's first entry follows a header of this length. */
const LOCAL_HEADER_BYTES = 30;
/** The last record of a zip without a comment; its offsets give the length of the whole zip. */
const END_RECORD = {
  signature: 0x06054b50,
  length: 22,
  directorySizeAt: 12,
  directoryOffsetAt: 16,
};

/**
 * Writes a backup to `path` of the files adapter. `options` are those of `createBackup`.
 * @param {{ path: string } & import("./progress").TaskOptions} input
 */
export const writeBackupFile = async (context, { path, ...options }) => {
  await requirePermission(context, PERMISSIONS.manageBusiness);
  await context.files.remove(path);
  const writePart = (bytes) => context.files.appendBytes(path, bytes);
  await createBackup(context, { ...options, writePart });
};

/**
 * Makes a backup and opens the share sheet with it.
 * @param {import("./progress").TaskOptions} [options]
 */
export const exportBackup = async (context, options) => {
  const createdAt = context.clock.now();
  try {
    await writeBackupFile(context, { ...options, path: EXPORT_PATH });
    const fileName = `Kalaf backup ${getBusinessDate(createdAt)}.zip`;
    await shareFile(context, { path: EXPORT_PATH, fileName, mimeType: "application/zip" });
  } finally {
    await context.files.remove(EXPORT_PATH);
  }
  await saveBackupState(context, { lastExportAt: createdAt });
};

const readView = async (file, offset, length) => {
  const bytes = await file.readRange(offset, length);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
};

/** Returns the length of the zip that ends at `endOffset`. */
const readPartLength = async (file, endOffset) => {
  if (endOffset >= END_RECORD.length) {
    const record = await readView(file, endOffset - END_RECORD.length, END_RECORD.length);
    const length =
      record.getUint32(END_RECORD.directoryOffsetAt, true) +
      record.getUint32(END_RECORD.directorySizeAt, true) +
      END_RECORD.length;
    const isEndRecord = record.getUint32(0, true) === END_RECORD.signature;
    if (isEndRecord && length <= Math.min(endOffset, MAX_PART_BYTES)) return length;
  }
  throw createDamageError(`no zip part ends at offset ${endOffset}`);
};

const startsWithSegment = async (file) => {
  if (file.sizeBytes < LOCAL_HEADER_BYTES) return false;
  const bytes = await file.readRange(LOCAL_HEADER_BYTES, SEGMENT_DIRECTORY.length);
  return new TextDecoder().decode(bytes) === SEGMENT_DIRECTORY;
};

/**
 * Finds the parts of a picked file without reading it whole.
 * @param {{ sizeBytes: number, readRange: (offset, length) => Promise<Uint8Array> }} file
 * @returns {Promise<import("./unpackBackup").BackupSource>}
 */
export const openBackupFile = async (file) => {
  if (!(await startsWithSegment(file))) throw new RuleError("BACKUP_NOT_RECOGNIZED");

  const parts = [];
  for (let endOffset = file.sizeBytes; endOffset > 0; endOffset = parts[0].offset) {
    if (parts.length === MAX_PART_COUNT) throw createDamageError(`over ${MAX_PART_COUNT} parts`);
    const length = await readPartLength(file, endOffset);
    parts.unshift({ offset: endOffset - length, length });
  }
  return {
    partCount: parts.length,
    readPart: (index) => file.readRange(parts[index].offset, parts[index].length),
  };
};
