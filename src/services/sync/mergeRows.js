import { EDITABLE_TABLES } from "../database/tables";
import { reconcilePostings } from "../ledger/reconcilePostings";
import { refreshOrderSummary } from "../orders/orderSummaries";
import { keepRequiredRow } from "./requiredRows";

/** The rows refer to an order or a document whose own transaction has not been merged. */
export class MissingParentError extends Error {}

/** For the tables that others derive from: the column that names the document or the order. */
const PARENT_COLUMNS = {
  orders: "id",
  stage_events: "order_id",
  document_revisions: "source_id",
  journal_entries: "source_id",
};

const buildConflictAction = (tableName, columns) =>
  EDITABLE_TABLES.includes(tableName)
    ? `UPDATE SET ${columns
        .filter(({ name }) => name !== "id")
        .map(({ name }) => `${name} = excluded.${name}`)
        .join(", ")}
       WHERE (excluded.updated_at, excluded.updated_by_device_id)
           > (updated_at, updated_by_device_id)`
    : "NOTHING";

/** Returns, for each row that was new or newer, the value of its column in `PARENT_COLUMNS`. */
const upsertRows = async (transaction, tableName, rows) => {
  const columns = transaction.schema.get(tableName);
  const changedRows = await transaction.all(
    `INSERT INTO ${tableName}
     SELECT ${columns.map(({ propertyName }) => `value ->> '${propertyName}'`).join(", ")}
     FROM json_each(?) WHERE TRUE
     ON CONFLICT DO ${buildConflictAction(tableName, columns)}
     RETURNING ${PARENT_COLUMNS[tableName] ?? "NULL"} parent_id`,
    [rows],
  );
  if (changedRows.length > 0) transaction.markChanged();
  return changedRows.map((row) => row.parentId);
};

/** Reconciles the documents and returns the ids of the orders that they belong to. */
const reconcileDocuments = async (transaction, sourceIds) => {
  if (sourceIds.length === 0) return [];
  const documents = await transaction.all(
    `SELECT source_id, count(*) revision_count, min(is_void) is_only_void,
            coalesce(max(invoice.order_id), max(payment.order_id)) order_id
     FROM document_revisions revision
     LEFT JOIN invoices invoice ON invoice.revision_id = revision.id
     LEFT JOIN payments payment ON payment.revision_id = revision.id
     WHERE source_id IN (SELECT value FROM json_each(?)) GROUP BY source_id`,
    [sourceIds],
  );
  for (const { sourceId, revisionCount, isOnlyVoid } of documents) {
    if (isOnlyVoid) throw new MissingParentError(`Document ${sourceId} has only void revisions`);
    if (revisionCount > 1) await reconcilePostings(transaction, sourceId);
  }
  return documents.flatMap(({ orderId }) => orderId ?? []);
};

/**
 * Merges other devices' transactions without logging them or applying input limits, then brings
 * reversals and derived rows up to date. Merging a row again changes nothing.
 * @param {object} transaction From `runWrite`, with `schema`.
 * @param {Record<string, object[]>[]} remoteTransactions Rows by table name.
 */
export const mergeRows = async (transaction, remoteTransactions) => {
  const parentIds = {};
  for (const tableName of transaction.schema.keys()) {
    const rows = remoteTransactions.flatMap((remote) => remote[tableName] ?? []);
    const mergeTable = () => upsertRows(transaction, tableName, rows);
    parentIds[tableName] =
      rows.length > 0 ? await keepRequiredRow(transaction, { tableName, rows }, mergeTable) : [];
  }

  const sourceIds = [...parentIds.document_revisions, ...parentIds.journal_entries];
  const documentOrderIds = await reconcileDocuments(transaction, sourceIds);
  for (const orderId of new Set([
    ...parentIds.orders,
    ...parentIds.stage_events,
    ...documentOrderIds,
  ])) {
    // An edit carries the whole `orders` row, so no foreign key stops it from arriving first.
    const summary = await refreshOrderSummary(transaction, orderId);
    if (!summary) throw new MissingParentError(`Order ${orderId} has no invoice`);
  }
};
