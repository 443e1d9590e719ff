import { sumBy } from "../../utils/collections";
import { normalizeLine } from "../../utils/text";
import { runRead } from "../database/runService";
import { PERMISSIONS } from "../permissions";
import { RuleError } from "../RuleError";
import { findStoredNames } from "./importCustomers";
import { parseCustomerCsv } from "./parseCustomerCsv";
import { readCustomerTable, requireImportableSize } from "./readCustomerTable";

const MAX_EXCERPT_LENGTH = 80;

const readFileText = async (file) => {
  requireImportableSize(file.sizeBytes);
  const bytes = await file.readBytes();
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    throw new RuleError("CSV_NOT_UTF8");
  }
};

/** Adds to each error the start of its row, by which the owner can recognize the customer. */
const addExcerpts = (errors, { columns, rows }) => {
  const cellsByRowNumber = new Map(rows.map(({ rowNumber, cells }) => [rowNumber, cells]));
  return errors.map((error) => {
    const cells = cellsByRowNumber
      .get(error.rowNumber)
      .filter((cell, index) => columns[index]?.field !== null && cell.trim() !== "");
    return { ...error, excerpt: normalizeLine(cells.join(" · ").slice(0, MAX_EXCERPT_LENGTH)) };
  });
};

/**
 * Reads a customer file and reports what importing it would do. It writes nothing.
 * @param {{ file: { sizeBytes: number, readBytes: () => Promise<Uint8Array> } }} input
 * @returns {Promise<{ columns: { header: string, field: ?string }[], newCustomers: object[],
 *   duesPaise: number, existingCustomers: object[],
 *   refusedRows: { rowNumber: number, code: string, excerpt: string }[] }>} `duesPaise` is owed by
 *   the new customers. An existing customer also has `storedName`.
 */
export const previewCustomerImport = async (context, { file }) => {
  const text = await readFileText(file);
  const table = readCustomerTable(text);
  if (table.rows.length === 0) throw new RuleError("CSV_HAS_NO_ROWS");
  const { customers, errors } = parseCustomerCsv(text, { shouldReadDetails: true });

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
    refusedRows: addExcerpts(errors, table),
  };
};
