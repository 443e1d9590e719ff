import { PHOTO_DIRECTORY } from "../photos/photoRows";
import {
  createDamageError,
  isPhotoPath,
  MANIFEST_CHECKSUM_PATH,
  MANIFEST_PATH,
  parseManifest,
} from "./backupFormat";
import { createTransferOptions, reportProgress } from "./progress";
import { openZip, readZipEntry } from "./zip";

const STAGING_DIRECTORY = "restore";

/**
 * @typedef {object} BackupSource A backup in a file or on Drive.
 * @property {number} partCount
 * @property {(index: number, transferOptions: object) => Promise<Uint8Array>} readPart
 */

const verifyChecksum = async ({ crypto }, bytes, { path, sha256 }) => {
  if ((await crypto.digestBytes(bytes)) !== sha256) {
    throw createDamageError(`${path} does not match its sha256`);
  }
};

/**
 * @param {import("./progress").TaskOptions & { source: BackupSource }} input
 * @returns {Promise<import("./backupFormat").Manifest>}
 */
export const readManifest = async (context, { source, ...options }) => {
  const reportFraction = (fraction) => reportProgress(options, "opening", fraction);
  reportFraction(0);
  const transferOptions = createTransferOptions(options, reportFraction);
  const zip = await openZip(await source.readPart(source.partCount - 1, transferOptions));

  const bytes = await readZipEntry(zip, MANIFEST_PATH);
  const manifest = parseManifest(bytes);
  const sha256 = new TextDecoder().decode(await readZipEntry(zip, MANIFEST_CHECKSUM_PATH));
  await verifyChecksum(context, bytes, { path: MANIFEST_PATH, sha256 });
  if (manifest.parts.length !== source.partCount) {
    throw createDamageError(`${source.partCount} parts, expected ${manifest.parts.length}`);
  }
  return manifest;
};

/** A photo never changes, so one that this phone already has takes no further space. */
const stagePhoto = async ({ files, crypto }, bytes, { path, sha256 }) => {
  const isOnPhone =
    (await files.exists(path)) &&
    (await crypto.digestBytes(await files.readBytes(path))) === sha256;
  if (!isOnPhone) await files.writeBytes(`${STAGING_DIRECTORY}/${path}`, bytes);
};

const unpackPart = async (context, { source, manifest, databaseName, ...options }, partIndex) => {
  const reportFraction = (fraction) =>
    reportProgress(options, "unpacking", (partIndex + fraction) / source.partCount);
  const transferOptions = createTransferOptions(options, (fraction) =>
    reportFraction(fraction / 2),
  );
  const zip = await openZip(await source.readPart(partIndex, transferOptions));

  const entries = manifest.parts[partIndex];
  for (const [index, entry] of entries.entries()) {
    reportFraction((1 + index / entries.length) / 2);
    const bytes = await readZipEntry(zip, entry.path);
    await verifyChecksum(context, bytes, entry);
    if (isPhotoPath(entry.path)) await stagePhoto(context, bytes, entry);
    else await context.sqlite.appendToFile(databaseName, bytes);
  }
};

/** Writes the backup's database to `databaseName` and its photos to a staging directory. */
export const unpackBackup = async (context, input) => {
  for (let index = 0; index < input.source.partCount; index += 1) {
    await unpackPart(context, input, index);
  }
};

/** Adds the staged photos to the live ones, which the safety copy still needs. */
export const installStagedPhotos = async ({ files }) => {
  for (const name of await files.list(`${STAGING_DIRECTORY}/${PHOTO_DIRECTORY}`)) {
    const path = `${PHOTO_DIRECTORY}/${name}`;
    await files.move(`${STAGING_DIRECTORY}/${path}`, path);
  }
};

/** Deletes the staging directory of `unpackBackup`. */
export const removeStagedPhotos = ({ files }) => files.remove(STAGING_DIRECTORY);
