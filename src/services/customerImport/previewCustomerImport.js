import { sumBy } from "../../utils/collections";
import { yieldToEventLoop } from "../../utils/eventLoop";
import { joinDetails, normalizeLine } from "../../utils/text";
import { runRead } from "../database/runService";
import { PERMISSIONS } from "../permissions";
import { RuleError } from "../RuleError";
import { findStoredNames } from "./importCustomers";
import { parseCustomerRows } from "./parseCustomerCsv";
import { readCustomerTable, requireImportableSize } from "./readCustomerTable";

const MAX_EXCERPT_LENGTH = 80;
const ROWS_PER_TASK = 500;

const readFileText = async (file) => {
  requireImportableSize(file.sizeBytes);
  const bytes = await file.readBytes();
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    throw new RuleError("CSV_NOT_UTF8");
  }
};

/** Returns the start of a row, by which the owner can recognize the customer. */
const buildExcerpt = (columns, cells) => {
  const texts = cells.filter((cell, index) => columns[index]?.field !== null && cell.trim() !== "");
  return normalizeLine(joinDetails(texts).slice(0, MAX_EXCERPT_LENGTH));
};

const parseTable = async (table, onProgress) => {
  const customers = [];
  const refusedRows = [];
  for (const { customer, error, cells } of parseCustomerRows(table, { shouldReadDetails: true })) {
    if (customer) customers.push(customer);
    else refusedRows.push({ ...error, excerpt: buildExcerpt(table.columns, cells) });

    const rowCount = customers.length + refusedRows.length;
    if (rowCount % ROWS_PER_TASK === 0) {
      onProgress?.(rowCount / table.rows.length);
      await yieldToEventLoop();
    }
  }
  return { customers, refusedRows };
};

/**
 * Reads a customer file and reports what importing it would do. It writes nothing.
 * @param {{ file: { sizeBytes: number, readBytes: () => Promise<Uint8Array> },
 *   onProgress?: (fraction: number) => void }} input
 * @returns {Promise<{ columns: { header: string, field: ?string }[], newCustomers: object[],
 *   duesPaise: number, existingCustomers: object[],
 *   refusedRows: { rowNumber: number, code: string, excerpt: string }[] }>} `duesPaise` is owed by
 *   the new customers. An existing customer also has `storedName`.
 */
export const previewCustomerImport = async (context, { file, onProgress }) => {
  const text = await readFileText(file);
  const table = readCustomerTable(text);
  if (table.rows.length === 0) throw new RuleError("CSV_HAS_NO_ROWS");
  const { customers, refusedRows } = await parseTable(table, onProgress);

  const storedNames = await runRead(context, PERMISSIONS.manageBusiness, (reader) =>
    findStoredNames(reader, customers),
  );
  const newCustomers = customers.filter(({ phone }) => !storedNames.has(phone));
  return {
    columns: table.columns.filter((column, index) =>
      table.rows.some(({ cells }) => cells[index]?.trim()),
    ),
    newCustomers,
    duesPaise: sumBy(newCustomers, (customer) => customer.openingBalancePaise),
    existingCustomers: customers
      .filter(({ phone }) => storedNames.has(phone))
      .map((customer) => ({ ...customer, storedName: storedNames.get(customer.phone) })),
    refusedRows,
  };
};
