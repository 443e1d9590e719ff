// A batch is UTF-8 JSON: { version, businessId, transactions: [{ <table name>: [<row>, …] }, …] }.
// Transactions are passed around as JSON text, called payloads.
import { SCHEMA_VERSION } from "../database/migrate";
import { isValidValue } from "./syncedSchema";

/** A batch ends with the transaction that takes it past this size. */
export const TARGET_BATCH_BYTES = 1_000_000;
/** A larger file is treated as corrupt without being downloaded. */
export const MAX_BATCH_BYTES = 16_000_000;

export const CORRUPT_BATCH = Object.freeze({ payloads: [], isCorrupt: true, newerVersion: null });

const isObject = (value) => typeof value === "object" && value !== null && !Array.isArray(value);

const isValidRow = (columns, row) =>
  isObject(row) &&
  Object.keys(row).length === columns.length &&
  columns.every((column) => isValidValue(column, row[column.propertyName]));

const isValidTransaction = ({ schema, business }, transaction) =>
  isObject(transaction) &&
  Object.entries(transaction).every(
    ([tableName, rows]) =>
      schema.has(tableName) &&
      Array.isArray(rows) &&
      rows.every((row) => isValidRow(schema.get(tableName), row)),
  ) &&
  (transaction.business ?? []).every(({ id }) => id === business.id);

const parseJson = (bytes) => {
  try {
    return JSON.parse(new TextDecoder("utf-8", { fatal: true }).decode(bytes));
  } catch {
    return null;
  }
};

/** @returns {Uint8Array} */
export const encodeBatch = (businessId, payloads) =>
  new TextEncoder().encode(
    `{"version":${SCHEMA_VERSION},"businessId":${JSON.stringify(businessId)},` +
      `"transactions":[\n${payloads.join(",\n")}\n]}`,
  );

/**
 * Checks a file's tables, columns and values against this database's schema. Never throws.
 * @param {{ schema: Map, business: { id: string } }} session
 * @param {Uint8Array} bytes
 * @returns {{ payloads: string[], isCorrupt: boolean, newerVersion: ?number }} `payloads` are the
 *   valid transactions; `isCorrupt` tells that anything else was in the file.
 */
export const parseBatch = (session, bytes) => {
  const batch = parseJson(bytes);
  if (!Number.isSafeInteger(batch?.version) || batch.version < 1) return CORRUPT_BATCH;
  if (batch.version > SCHEMA_VERSION) {
    return { payloads: [], isCorrupt: false, newerVersion: batch.version };
  }
  const { businessId, transactions } = batch;
  if (businessId !== session.business.id || !Array.isArray(transactions)) return CORRUPT_BATCH;

  const payloads = transactions
    .filter((transaction) => isValidTransaction(session, transaction))
    .map((transaction) => JSON.stringify(transaction));
  return { payloads, isCorrupt: payloads.length < transactions.length, newerVersion: null };
};
