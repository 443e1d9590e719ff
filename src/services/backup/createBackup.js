import { SCHEMA_VERSION } from "../database/migrate";
import { getPhotoPath } from "../photos/photoRows";
import { RuleError } from "../RuleError";
import { findLocalBusiness } from "../sync/businesses";
import { FORMAT_NAME, getSegmentPath, isPhotoPath, SEGMENT_BYTES } from "./backupFormat";
import { createPartWriter } from "./partWriter";
import { createTransferOptions, reportProgress } from "./progress";
import { verifyBooks } from "./verifyBooks";

const SNAPSHOT_NAME = "snapshot.db";
/** Used only to weigh photos against the database in the progress. */
const TYPICAL_PHOTO_BYTES = 200_000;

/** Copies the database, commits in the write-ahead log included. `sizeBytes` is approximate. */
const createSnapshot = async ({ database, sqlite }) => {
  await sqlite.deleteDatabase(SNAPSHOT_NAME);
  return database.readConcurrently(async (reader) => {
    await reader.run("VACUUM INTO ?", [sqlite.getFilePath(SNAPSHOT_NAME)]);
    const { sizeBytes } = await reader.get(
      `SELECT (page_count - freelist_count) * page_size size_bytes
       FROM pragma_page_count, pragma_freelist_count, pragma_page_size`,
    );
    // The photo directory may also hold the files of a business that this phone has left.
    const photos = await reader.all("SELECT id FROM garment_photos WHERE deleted_at IS NULL");
    return { sizeBytes, photoPaths: photos.map(({ id }) => getPhotoPath(id)).filter(isPhotoPath) };
  });
};

const writeSnapshot = async (context, { sizeBytes, photoPaths, manifestFields }, options) => {
  const { sqlite, files } = context;
  // Each byte counts twice in the progress: when it is read, and when its part is written.
  const totalWeight = 2 * (sizeBytes + photoPaths.length * TYPICAL_PHOTO_BYTES);
  let readWeight = 0;
  let writtenWeight = 0;
  const reportPartFraction = (fraction) => {
    const weight = readWeight + writtenWeight + fraction * (readWeight - writtenWeight);
    reportProgress(options, "backingUp", Math.min(weight / totalWeight, 1));
  };

  const writePart = async (bytes, part) => {
    await options.writePart(bytes, part, createTransferOptions(options, reportPartFraction));
    writtenWeight = readWeight;
  };
  const writer = createPartWriter(context, { ...options, writePart });
  const addEntry = async (path, bytes, weight) => {
    await writer.addEntry(path, bytes);
    readWeight += weight;
    reportPartFraction(0);
  };

  for (let index = 0; ; index += 1) {
    const bytes = await sqlite.readFileRange(SNAPSHOT_NAME, index * SEGMENT_BYTES, SEGMENT_BYTES);
    if (bytes.length === 0) break;
    await addEntry(getSegmentPath(index), bytes, bytes.length);
  }
  for (const path of photoPaths) {
    // A photo may not be downloaded yet, or be deleted while the backup runs.
    if (!(await files.exists(path))) continue;
    await addEntry(path, await files.readBytes(path), TYPICAL_PHOTO_BYTES);
  }
  await writer.finishBackup(manifestFields);
};

/**
 * Audits the books, then zips the database and the photos. The shop can keep working meanwhile.
 * Run one at a time. Throws BACKUP_BOOKS_FAULTY for books that a restore would refuse.
 * @param {import("./progress").TaskOptions} options
 * @param {(bytes: Uint8Array, part: { partNumber: number, isLast: boolean },
 *   transferOptions: object) => Promise} options.writePart
 * @param {number} [options.maxContentBytes] Uncompressed bytes in a part.
 */
export const createBackup = async (context, options) => {
  const checkNames = await verifyBooks(context.database, options);
  if (checkNames.length > 0) throw new RuleError("BACKUP_BOOKS_FAULTY", { checkNames });

  const business = await findLocalBusiness(context);
  const manifestFields = {
    format: FORMAT_NAME,
    schemaVersion: SCHEMA_VERSION,
    businessId: business.id,
    businessName: business.name,
    deviceId: context.device.id,
    createdAt: context.clock.now(),
  };
  reportProgress(options, "backingUp", 0);
  try {
    await writeSnapshot(context, { ...(await createSnapshot(context)), manifestFields }, options);
  } finally {
    await context.sqlite.deleteDatabase(SNAPSHOT_NAME);
  }
};
