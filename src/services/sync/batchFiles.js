import { createId } from "../database/ids";
import { CORRUPT_BATCH, encodeBatch, MAX_BATCH_BYTES, parseBatch } from "./batchFormat";
import { downloadIfExists } from "./driveRequests";
import { buildFileName } from "./fileNames";

/** Uploads transactions as a new batch and returns its Drive file. */
export const uploadBatch = (session, payloads) => {
  const { drive, business, signal } = session;
  const name = buildFileName("batch", business.id, `${createId(session)}.json`);
  return drive.upload(name, encodeBatch(business.id, payloads), { signal });
};

/** Returns the result of `parseBatch` for a listed file, or null if it has been deleted since. */
export const downloadBatch = async (session, file) => {
  if (file.sizeBytes > MAX_BATCH_BYTES) return CORRUPT_BATCH;
  const bytes = await downloadIfExists(session, file.id);
  return bytes && parseBatch(session, bytes);
};

/** Records that a batch needs no download. */
export const insertPulledFile = (transaction, file, { isCorrupt = false, newerVersion } = {}) =>
  transaction.run("INSERT INTO pulled_files VALUES (?, ?, ?, ?)", [
    file.id,
    file.createdAt,
    isCorrupt,
    newerVersion,
  ]);
