import { sumBy } from "../../utils/collections";
import { downloadBatch, insertPulledFile, uploadBatch } from "./batchFiles";
import { TARGET_BATCH_BYTES } from "./batchFormat";
import { deleteFiles, requestInParallel } from "./driveRequests";

export const MAX_SMALL_BATCH_COUNT = 100;
const SMALL_BATCH_BYTES = TARGET_BATCH_BYTES / 2;

/** A file is deleted only once a newer one holds its transactions, so devices may compact at once. */
const replaceBatches = async (session, batches) => {
  const payloads = new Set(batches.flatMap((batch) => batch.payloads));
  const file = await uploadBatch(session, [...payloads]);
  await session.database.write((transaction) => insertPulledFile(transaction, file));
  await deleteFiles(session, batches);
};

/**
 * Joins small batches into large ones, so that a listing and a join stay quick.
 * @param {object[]} files A full listing of the batches, all of which have been pulled.
 */
export const compactBatches = async (session, files) => {
  const smallFiles = files.filter((file) => file.sizeBytes < SMALL_BATCH_BYTES);
  if (smallFiles.length <= MAX_SMALL_BATCH_COUNT) return;

  const batches = [];
  await requestInParallel(
    smallFiles,
    (file) => downloadBatch(session, file),
    async (batch, index) => {
      session.reportProgress("compacting", index / smallFiles.length);
      if (!batch || batch.isCorrupt || batch.newerVersion) return;
      batches.push({ ...smallFiles[index], ...batch });
      if (sumBy(batches, ({ sizeBytes }) => sizeBytes) < TARGET_BATCH_BYTES) return;
      await replaceBatches(session, batches.splice(0));
    },
  );
  if (batches.length > 1) await replaceBatches(session, batches);
};
