// A document (invoice, opening balance, payment, expense, transfer, drawer count) is a series of
// revisions with one `sourceId`. Each revision has a detail row and a journal entry with its id.
import { createId, deriveUnusedId } from "../database/ids";
import { insertRow } from "../database/rows";
import { RuleError } from "../RuleError";
import { buildPostingLines } from "./postingRules";
import { postJournalEntry } from "./postJournalEntry";
import { reconcilePostings } from "./reconcilePostings";

export const DETAIL_TABLES = {
  invoice: "invoices",
  opening_balance: "invoices",
  payment: "payments",
  expense: "expenses",
  transfer: "transfers",
  drawer_count: "drawer_counts",
};

/** The `reason` of a change for which none is asked. `listActivity` skips only a null reason. */
export const UNSTATED_REASON = "";

/**
 * Returns an unused `sourceId` that two devices agree on, so a document that both write posts once.
 * @returns {Promise<string>}
 */
export const deriveDocumentId = (reader, kind, key) =>
  deriveUnusedId(kind, key, (sourceId) =>
    reader.get("SELECT id FROM document_revisions WHERE source_id = ?", [sourceId]),
  );

const insertRevision = (transaction, fields) =>
  insertRow(transaction, "document_revisions", {
    id: createId(transaction),
    isVoid: false,
    createdAt: transaction.now,
    deviceId: transaction.device.id,
    staffId: transaction.staff.id,
    approverId: transaction.approverId,
    ...fields,
  });

/** Appends a revision that sorts after the known ones, even if this device's clock is slow. */
const insertLaterRevision = async (transaction, fields) => {
  const { latestAt, isVoid } = await transaction.get(
    `SELECT max(created_at) latest_at, max(is_void) is_void
     FROM document_revisions WHERE source_id = $sourceId`,
    fields,
  );
  if (isVoid) throw new RuleError("DOCUMENT_VOID");
  const createdAt = Math.max(transaction.now, latestAt + 1);
  return insertRevision(transaction, { ...fields, createdAt });
};

const insertDetailAndEntry = async (transaction, revision, detail) => {
  const { id, sourceType, sourceId, createdAt } = revision;
  const row = await insertRow(transaction, DETAIL_TABLES[sourceType], {
    ...detail,
    revisionId: id,
  });
  const lines = buildPostingLines(sourceType, row);
  if (lines.length > 0) {
    const { storeId, businessDate } = row;
    const memo = row.invoiceNo ?? row.note ?? "";
    const entry = { id, storeId, businessDate, sourceType, sourceId, memo, createdAt };
    await postJournalEntry(transaction, { ...entry, revisionId: id, sign: 1 }, lines);
  }
  return { ...row, sourceId };
};

/**
 * Saves and posts a document's first revision.
 * @param {{ sourceType: string, sourceId?: string, reason?: string, detail: object }} document
 * @returns {Promise<object>} The stored detail row, with `sourceId`.
 */
export const createDocument = async (
  transaction,
  { sourceType, sourceId = createId(transaction), reason, detail },
) => {
  const revision = await insertRevision(transaction, { sourceType, sourceId, reason });
  return insertDetailAndEntry(transaction, revision, detail);
};

/**
 * Corrects a document: reverses the current revision and posts `detail` as the new one.
 * @param {{ sourceType: string, sourceId: string, detail: object, reason: ?string,
 *   creditNoteNo?: string, creditNoteDate?: string }} correction
 * @returns {Promise<object>} The stored detail row, with `sourceId`.
 */
export const reviseDocument = async (transaction, { detail, ...fields }) => {
  const revision = await insertLaterRevision(transaction, fields);
  await reconcilePostings(transaction, revision.sourceId);
  return insertDetailAndEntry(transaction, revision, detail);
};

/**
 * Voids a document for good and reverses its posting.
 * @param {{ sourceType: string, sourceId: string, reason: string, creditNoteNo?: string,
 *   creditNoteDate?: string }} fields
 */
export const voidDocument = async (transaction, fields) => {
  await insertLaterRevision(transaction, { ...fields, isVoid: true });
  await reconcilePostings(transaction, fields.sourceId);
};

/** Returns a document's current detail row; throws DOCUMENT_VOID if it has none. */
export const getCurrentDetail = async (reader, sourceType, sourceId) => {
  const detail = await reader.get(
    `SELECT * FROM current_${DETAIL_TABLES[sourceType]} WHERE source_id = ?`,
    [sourceId],
  );
  if (!detail) throw new RuleError("DOCUMENT_VOID");
  return detail;
};
