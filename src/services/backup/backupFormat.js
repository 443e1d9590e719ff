// A backup is one or more zip parts. They hold the database file, cut into numbered segments, and
// the photos. The last part also holds the manifest, which lists every entry with its checksum.
import { SCHEMA_VERSION } from "../database/migrate";
import { RuleError } from "../RuleError";

export const FORMAT_NAME = "kalaf-backup";
export const MANIFEST_PATH = "manifest.json";
export const MANIFEST_CHECKSUM_PATH = "manifest.sha256";
export const SEGMENT_DIRECTORY = "database";

/** Bounds the memory that making or restoring a backup needs. */
export const MAX_PART_BYTES = 32_000_000;
export const MAX_ENTRY_BYTES = 16_000_000;
export const SEGMENT_BYTES = 4_000_000;
export const MAX_PART_COUNT = 9999;

const SEGMENT_PATH = /^database\/\d{5}$/;
const PHOTO_PATH = /^photos\/[0-9a-f]{32}\.jpg$/;

/** Returns the zip entry path of a database segment: index 0 gives "database/00000". */
export const getSegmentPath = (index) => `${SEGMENT_DIRECTORY}/${String(index).padStart(5, "0")}`;

/** Tells whether a zip entry path has the form "photos/<id>.jpg". */
export const isPhotoPath = (path) => PHOTO_PATH.test(path);

/** Returns the error for a backup that is truncated or altered; `detail` is for developers. */
export const createDamageError = (detail) => new RuleError("BACKUP_DAMAGED", { detail });

const isValidEntry = (entry) =>
  (SEGMENT_PATH.test(entry?.path) || isPhotoPath(entry?.path)) && typeof entry.path === "string";

/** A repeated path would let a small file unpack to any size. */
const hasUniquePaths = (entries) =>
  new Set(entries.map(({ path }) => path)).size === entries.length;

const parseJson = (bytes) => {
  try {
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch {
    throw createDamageError(`${MANIFEST_PATH} is not JSON`);
  }
};

/**
 * @typedef {object} Manifest
 * @property {number} schemaVersion
 * @property {string} businessId
 * @property {string} businessName
 * @property {string} deviceId The device that made the backup.
 * @property {number} createdAt Epoch milliseconds.
 * @property {{ path: string, sha256: string }[][]} parts The entries of each part, in order.
 */

/** @returns {Manifest} Throws BACKUP_NOT_RECOGNIZED, BACKUP_TOO_NEW or BACKUP_DAMAGED. */
export const parseManifest = (bytes) => {
  const manifest = parseJson(bytes);
  if (manifest?.format !== FORMAT_NAME) throw new RuleError("BACKUP_NOT_RECOGNIZED");
  if (manifest.schemaVersion > SCHEMA_VERSION) throw new RuleError("BACKUP_TOO_NEW");

  const isValid =
    Number.isInteger(manifest.schemaVersion) &&
    typeof manifest.businessId === "string" &&
    typeof manifest.businessName === "string" &&
    typeof manifest.deviceId === "string" &&
    Number.isInteger(manifest.createdAt) &&
    !Number.isNaN(new Date(manifest.createdAt).getTime()) &&
    Array.isArray(manifest.parts) &&
    manifest.parts.every((entries) => Array.isArray(entries) && entries.every(isValidEntry)) &&
    hasUniquePaths(manifest.parts.flat());
  if (!isValid) throw createDamageError(`${MANIFEST_PATH} has an invalid field or path`);
  return manifest;
};
