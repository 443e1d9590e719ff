import { applyAllPending, applyPendingAfter } from "./applyPending";
import { downloadBatch, insertPulledFile } from "./batchFiles";
import { requestInParallel } from "./driveRequests";
import { settleExcessRounding } from "./excessRounding";
import { voidExcessWriteOffs } from "./excessWriteOffs";
import { listBusinessFiles } from "./listing";
import { insertPhotoFiles } from "./syncPhotos";
import { updateSyncState } from "./syncState";

const selectUnpulledFiles = async ({ database }, files) => {
  const rows = await database.read((reader) =>
    reader.all(
      `SELECT key FROM json_each(?) WHERE value NOT IN (SELECT file_id FROM pulled_files)`,
      [files.map(({ id }) => id)],
    ),
  );
  return rows.map(({ key }) => files[key]);
};

const storeBatch = ({ database }, file, batch) =>
  database.write(async (transaction) => {
    await transaction.run(
      "INSERT INTO pending_transactions (payload) SELECT value FROM json_each(?)",
      [batch.payloads],
    );
    await insertPulledFile(transaction, file, batch);
  });

/**
 * Downloads and merges the batches that this database has not seen, oldest first. Each is merged
 * before the next is stored, so a first sync never holds the history twice.
 * @returns {Promise<object>} The result of `listBusinessFiles`.
 */
export const pullChanges = async (session) => {
  const listing = await listBusinessFiles(session);
  const files = await selectUnpulledFiles(session, listing.batches);
  let lastTriedId = 0;
  await requestInParallel(
    files,
    (file) => downloadBatch(session, file),
    async (batch, index) => {
      session.reportProgress("downloading", index / files.length);
      // A batch that is gone was compacted, and its replacement is a newer file.
      if (!batch) return;
      await storeBatch(session, files[index], batch);
      lastTriedId = (await applyPendingAfter(session, lastTriedId)).lastId;
    },
  );
  await applyAllPending(session);
  await voidExcessWriteOffs(session);
  await settleExcessRounding(session);

  const { photos, isFull, serverTime, clockOffsetMs } = listing;
  await session.database.write(async (transaction) => {
    await insertPhotoFiles(transaction, photos);
    await updateSyncState(transaction, {
      lastPulledAt: serverTime,
      clockOffsetMs,
      ...(isFull && { lastFullListingAt: serverTime }),
    });
  });
  return listing;
};
