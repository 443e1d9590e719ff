import { insertPulledFile, uploadBatch } from "./batchFiles";
import { TARGET_BATCH_BYTES } from "./batchFormat";
import { updateSyncState } from "./syncState";

/** More rows than a batch can hold; it bounds the read that finds a batch's end. */
const MAX_BATCH_ROW_COUNT = 10_000;

/** Returns the last `seq` of the transaction in which the next batch reaches its target size. */
const findBatchEnd = async (reader) => {
  const row = await reader.get(
    `WITH sizes AS (
       SELECT seq, transaction_id, octet_length(payload) size FROM change_log
       WHERE seq > (SELECT last_pushed_seq FROM sync_state)
       ORDER BY seq LIMIT ${MAX_BATCH_ROW_COUNT}
     ),
     last_row AS (
       SELECT * FROM (SELECT *, sum(size) OVER (ORDER BY seq) - size preceding_bytes FROM sizes)
       WHERE preceding_bytes < ${TARGET_BATCH_BYTES} ORDER BY seq DESC LIMIT 1
     )
     SELECT coalesce(
       (SELECT seq - 1 FROM change_log
        WHERE seq > last_row.seq AND transaction_id <> last_row.transaction_id ORDER BY seq LIMIT 1),
       (SELECT max(seq) FROM change_log)
     ) seq FROM last_row`,
  );
  return row.seq;
};

const readBatch = async (reader) => {
  const lastSeq = await findBatchEnd(reader);
  const rows = await reader.all(
    `SELECT '{' || group_concat('"' || table_name || '":[' || rows || ']') || '}' payload FROM (
       SELECT transaction_id, table_name, min(seq) seq, group_concat(payload) rows
       FROM change_log WHERE seq <= ? GROUP BY 1, 2
     ) GROUP BY transaction_id ORDER BY min(seq)`,
    [lastSeq],
  );
  return { lastSeq, payloads: rows.map(({ payload }) => payload) };
};

/**
 * Uploads the change log as it stands, in batches of whole transactions. Rows leave the log only
 * after Drive has confirmed their batch, so an upload whose response was lost is sent again.
 */
export const pushChanges = async (session) => {
  const { database } = session;
  const { firstSeq, finalSeq } = await database.read((reader) =>
    reader.get(
      `SELECT (SELECT min(seq) FROM change_log) first_seq,
              (SELECT max(seq) FROM change_log) final_seq`,
    ),
  );
  if (firstSeq === null) return;

  let nextSeq = firstSeq;
  while (nextSeq <= finalSeq) {
    session.reportProgress("uploading", (nextSeq - firstSeq) / (finalSeq + 1 - firstSeq));
    const { lastSeq, payloads } = await database.read(readBatch);
    const file = await uploadBatch(session, payloads);
    await database.write(async (transaction) => {
      await insertPulledFile(transaction, file);
      await updateSyncState(transaction, { lastPushedSeq: lastSeq });
      await transaction.run("DELETE FROM change_log WHERE seq <= ?", [lastSeq]);
    });
    nextSeq = lastSeq + 1;
  }
};
