import { PHOTO_DIRECTORY } from "../photos/photoRows";
import { findLocalBusiness } from "../sync/businesses";
import {
  FORMAT_NAME,
  getSegmentPath,
  isPhotoPath,
  MANIFEST_PATH,
  MAX_PART_BYTES,
  SEGMENT_BYTES,
} from "./backupFormat";
import { SCHEMA_VERSION } from "../database/migrate";
import { createZip } from "./zip";

const SNAPSHOT_NAME = "snapshot.db";
/** Leaves room in a part for the zip headers and the manifest. */
const MAX_PART_CONTENT_BYTES = MAX_PART_BYTES - 2_000_000;
/** Used only to weigh photos against the database in the progress. */
const TYPICAL_PHOTO_BYTES = 200_000;

/** Copies the database, commits in the write-ahead log included. Returns the approximate size. */
const createSnapshot = async ({ database, sqlite }) => {
  await sqlite.deleteDatabase(SNAPSHOT_NAME);
  return database.readConcurrently(async (reader) => {
    await reader.run("VACUUM INTO ?", [sqlite.getFilePath(SNAPSHOT_NAME)]);
    const sql = "SELECT page_count * page_size size_bytes FROM pragma_page_count, pragma_page_size";
    return (await reader.get(sql)).sizeBytes;
  });
};

/** Collects entries and hands each full part to `writePart`, so only one part is in memory. */
const createPartWriter = ({ crypto }, writePart, maxContentBytes) => {
  const parts = [[]];
  let entries = [];
  let sizeBytes = 0;

  const flushPart = async (isLast) => {
    const bytes = await createZip(entries);
    entries = [];
    sizeBytes = 0;
    await writePart(bytes, { partNumber: parts.length, isLast });
  };

  const reserveSpace = async (byteCount) => {
    if (sizeBytes > 0 && sizeBytes + byteCount > maxContentBytes) {
      await flushPart(false);
      parts.push([]);
    }
    sizeBytes += byteCount;
  };

  const addEntry = async (path, bytes) => {
    await reserveSpace(bytes.length);
    entries.push({ path, bytes });
    parts.at(-1).push({ path, sha256: await crypto.digestBytes(bytes) });
  };

  const finishBackup = async (fields) => {
    const encodeManifest = () => new TextEncoder().encode(JSON.stringify({ ...fields, parts }));
    await reserveSpace(encodeManifest().length);
    entries.push({ path: MANIFEST_PATH, bytes: encodeManifest() });
    await flushPart(true);
  };

  return { addEntry, finishBackup };
};

/**
 * Zips the database and the photos. The shop can keep working meanwhile. Run one at a time.
 * @param {object} options
 * @param {(bytes: Uint8Array, part: { partNumber: number, isLast: boolean }) => Promise} options.writePart
 * @param {(progress: { step: "backingUp", fraction: number }) => void} [options.onProgress]
 * @param {number} [options.maxContentBytes] Uncompressed bytes in a part.
 */
export const createBackup = async (context, options) => {
  const { writePart, onProgress, maxContentBytes = MAX_PART_CONTENT_BYTES } = options;
  const { sqlite, files, clock } = context;
  const business = await findLocalBusiness(context);
  const createdAt = clock.now();
  const writer = createPartWriter(context, writePart, maxContentBytes);
  onProgress?.({ step: "backingUp", fraction: 0 });

  try {
    const databaseBytes = await createSnapshot(context);
    const photoNames = await files.list(PHOTO_DIRECTORY);
    const photoPaths = photoNames.map((name) => `${PHOTO_DIRECTORY}/${name}`).filter(isPhotoPath);
    const totalWeight = databaseBytes + photoPaths.length * TYPICAL_PHOTO_BYTES;
    let completedWeight = 0;
    const addEntry = async (path, bytes, weight) => {
      await writer.addEntry(path, bytes);
      onProgress?.({ step: "backingUp", fraction: completedWeight / totalWeight });
      completedWeight += weight;
    };

    for (let index = 0; ; index += 1) {
      const bytes = await sqlite.readFileRange(SNAPSHOT_NAME, index * SEGMENT_BYTES, SEGMENT_BYTES);
      if (bytes.length === 0) break;
      await addEntry(getSegmentPath(index), bytes, bytes.length);
    }
    for (const path of photoPaths) {
      // A photo can be deleted while the backup runs.
      if (!(await files.exists(path))) continue;
      await addEntry(path, await files.readBytes(path), TYPICAL_PHOTO_BYTES);
    }
    await writer.finishBackup({
      format: FORMAT_NAME,
      schemaVersion: SCHEMA_VERSION,
      businessId: business.id,
      businessName: business.name,
      createdAt,
    });
  } finally {
    await sqlite.deleteDatabase(SNAPSHOT_NAME);
  }
};
