import { PHOTO_DIRECTORY } from "../photos/photoRows";
import { RuleError } from "../RuleError";
import { createDamageError, isPhotoPath, MANIFEST_PATH, parseManifest } from "./backupFormat";
import { openZip, readZipEntry } from "./zip";

const STAGING_DIRECTORY = "restore";

/**
 * @typedef {object} BackupSource A backup in a file or on Drive.
 * @property {number} partCount
 * @property {(index: number, options?: { signal?: AbortSignal }) => Promise<Uint8Array>} readPart
 */

/** @returns {Promise<import("./backupFormat").Manifest>} */
export const readManifest = async (source) => {
  const zip = await openZip(await source.readPart(source.partCount - 1));
  if (!zip.file(MANIFEST_PATH)) throw new RuleError("BACKUP_NOT_RECOGNIZED");
  const manifest = parseManifest(await readZipEntry(zip, MANIFEST_PATH));
  if (manifest.parts.length !== source.partCount) {
    throw createDamageError(`${source.partCount} parts, expected ${manifest.parts.length}`);
  }
  return manifest;
};

const unpackPart = async ({ sqlite, files, crypto }, { partBytes, entries, databaseName }) => {
  const zip = await openZip(partBytes);
  for (const { path, sha256 } of entries) {
    const bytes = await readZipEntry(zip, path);
    if ((await crypto.digestBytes(bytes)) !== sha256) {
      throw createDamageError(`${path} does not match its sha256`);
    }
    if (isPhotoPath(path)) await files.writeBytes(`${STAGING_DIRECTORY}/${path}`, bytes);
    else await sqlite.appendToFile(databaseName, bytes);
  }
};

/** Writes the backup's database to `databaseName` and its photos to a staging directory. */
export const unpackBackup = async (context, input) => {
  const { source, manifest, databaseName, signal, onProgress } = input;
  for (const [index, entries] of manifest.parts.entries()) {
    onProgress?.({ step: "unpacking", fraction: index / source.partCount });
    const partBytes = await source.readPart(index, { signal });
    await unpackPart(context, { partBytes, entries, databaseName });
  }
};

/** Adds the staged photos to the live ones. A photo never changes, so none is replaced. */
export const installStagedPhotos = async ({ files }) => {
  for (const name of await files.list(`${STAGING_DIRECTORY}/${PHOTO_DIRECTORY}`)) {
    const path = `${PHOTO_DIRECTORY}/${name}`;
    if (!(await files.exists(path))) await files.move(`${STAGING_DIRECTORY}/${path}`, path);
  }
};

export const removeStagedPhotos = ({ files }) => files.remove(STAGING_DIRECTORY);
