import { compareBy } from "../../utils/collections";
import { deriveId } from "../database/ids";
import { postJournalEntry } from "./postJournalEntry";

const compareRevisions = compareBy("createdAt", "deviceId");

/** Returns the revision that supersedes `revision`, or undefined if `revision` is current. */
export const findCause = (revision, revisions) =>
  revisions
    .filter((other) => other.isVoid || compareRevisions(other, revision) > 0)
    .sort(compareBy("creditNoteDate", "id"))[0];

/** Every field derives from `entry` and `cause`, so every device builds the same row. */
const buildReversal = (entry, cause) => ({
  ...entry,
  id: deriveId("reversal", entry.id, cause.id),
  businessDate:
    cause.creditNoteDate && cause.creditNoteDate > entry.businessDate
      ? cause.creditNoteDate
      : entry.businessDate,
  sign: -entry.sign,
  reversedEntryId: entry.id,
  causeRevisionId: cause.id,
  createdAt: cause.createdAt,
});

const buildDuplicateReversal = (duplicate) => ({
  ...duplicate,
  id: deriveId("duplicate", duplicate.id),
  sign: -duplicate.sign,
  reversedEntryId: duplicate.id,
});

const postReversal = async (transaction, reversal, options) => {
  const lines = await transaction.all(
    `SELECT account_id, credit_paise AS debit_paise, debit_paise AS credit_paise
     FROM journal_lines WHERE entry_id = ? ORDER BY line_index`,
    [reversal.reversedEntryId],
  );
  await postJournalEntry(transaction, reversal, lines, options);
};

/**
 * The only writer of reversals. Afterwards the document's entries net to its current revision.
 * Idempotent. A transaction that adds rows of a revised document, local or synced, must call it.
 * @param {string} sourceId The document's id.
 */
export const reconcilePostings = async (transaction, sourceId) => {
  const selectRows = (tableName) =>
    transaction.all(`SELECT * FROM ${tableName} WHERE source_id = ?`, [sourceId]);
  const revisions = await selectRows("document_revisions");
  if (revisions.length < 2) return;
  const entries = await selectRows("journal_entries");
  const isPosted = ({ id }) => entries.some((entry) => entry.id === id);

  for (const revision of revisions) {
    const entry = entries.find(({ id }) => id === revision.id);
    const cause = findCause(revision, revisions);
    if (!entry || !cause) continue;

    const reversals = entries.filter((other) => other.reversedEntryId === entry.id);
    const reversal = buildReversal(entry, cause);
    if (!isPosted(reversal)) {
      await postReversal(transaction, reversal);
      reversals.push(reversal);
    }

    // Two devices may have reversed the entry for different causes. The earliest reversal stays.
    // The entries that undo the others are not logged: one that reached a device before the
    // reversal that stays would leave the document unreversed there.
    const duplicates = reversals.sort(compareBy("businessDate", "id")).slice(1);
    for (const duplicateReversal of duplicates.map(buildDuplicateReversal)) {
      if (isPosted(duplicateReversal)) continue;
      await postReversal(transaction, duplicateReversal, { isLogged: false });
    }
  }
};
