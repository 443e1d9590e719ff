import { runWrite } from "../database/runService";
import { PERMISSIONS } from "../permissions";
import { throwIfCancelled } from "./driveRequests";
import { mergeRows, MissingParentError } from "./mergeRows";

// A page is merged in one database transaction, which a save at the counter may have to wait for.
const PAGE_TRANSACTION_COUNT = 50;
const PAGE_BYTES = 100_000;

/** SQLite's messages for faults of the device rather than of the rows. */
const STORAGE_FAULT = /disk|database is locked|readonly|out of memory/i;

const isMissingParent = (error) =>
  error instanceof MissingParentError || error.message.includes("FOREIGN KEY constraint failed");

const readPage = ({ database }, afterId) =>
  database.read((reader) =>
    reader.all(
      `SELECT id, payload FROM pending_transactions JOIN (
         SELECT id, sum(size) OVER (ORDER BY id) - size preceding_bytes FROM (
           SELECT id, octet_length(payload) size FROM pending_transactions
           WHERE id > ? ORDER BY id LIMIT ${PAGE_TRANSACTION_COUNT}
         )
       ) USING (id) WHERE preceding_bytes < ${PAGE_BYTES} ORDER BY id`,
      [afterId],
    ),
  );

const mergeAndDelete = (session, pendingRows) =>
  runWrite(session, PERMISSIONS.public, async (transaction) => {
    await mergeRows(
      transaction,
      pendingRows.map(({ payload }) => JSON.parse(payload)),
    );
    await transaction.run("DELETE FROM pending_transactions WHERE id BETWEEN ? AND ?", [
      pendingRows[0].id,
      pendingRows.at(-1).id,
    ]);
  });

const markRejected = ({ database }, { id }) =>
  database.write((transaction) =>
    transaction.run("UPDATE pending_transactions SET is_rejected = 1 WHERE id = ?", [id]),
  );

/** Merges consecutive rows together or, if that fails, singly. Returns how many were merged. */
const applyRows = async (session, pendingRows) => {
  throwIfCancelled(session);
  try {
    await mergeAndDelete(session, pendingRows);
    return pendingRows.length;
  } catch (error) {
    if (STORAGE_FAULT.test(error.message)) throw error;
    if (pendingRows.length === 1) {
      if (!isMissingParent(error)) await markRejected(session, pendingRows[0]);
      return 0;
    }
  }
  let mergedCount = 0;
  for (const row of pendingRows) mergedCount += await applyRows(session, [row]);
  return mergedCount;
};

/**
 * Tries each pending transaction with an id above `afterId` once. One that fails stays pending.
 * @returns {Promise<{ mergedCount: number, lastId: number }>}
 */
export const applyPendingAfter = async (session, afterId) => {
  let mergedCount = 0;
  let lastId = afterId;
  for (;;) {
    const page = await readPage(session, lastId);
    if (page.length === 0) return { mergedCount, lastId };
    mergedCount += await applyRows(session, page);
    lastId = page.at(-1).id;
  }
};

/** Tries every pending transaction, and repeats while any succeeds: it may be another's parent. */
export const applyAllPending = async (session) => {
  let result;
  do result = await applyPendingAfter(session, 0);
  while (result.mergedCount > 0);
};
