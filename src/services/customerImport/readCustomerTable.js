import Papa from "papaparse";

import { RuleError } from "../RuleError";
import { identifyColumn } from "./csvHeaders";

const MAX_FILE_MEGABYTES = 10;
const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;
const MAX_ROW_COUNT = 50_000;
const MAX_COLUMN_COUNT = 300;
/** The rows in a spreadsheet, which may save its blank rows too. */
const MAX_LINE_COUNT = 1_048_576;
/** Title rows and blank rows may precede the header. */
const HEADER_SEARCH_ROW_COUNT = 50;
const HEADER_SEARCH_LENGTH = 64 * 1024;
const DELIMITERS = [",", ";", "\t", "|"];
const NAME_FIELDS = ["name", "firstName", "organization"];
/** Choosing between two columns for one of these would be a guess. */
const SINGLE_COLUMN_FIELDS = ["name", "dues"];

/** Throws CSV_TOO_LARGE if `sizeBytes` exceeds the limit. */
export const requireImportableSize = (sizeBytes) => {
  if (sizeBytes > MAX_FILE_BYTES)
    throw new RuleError("CSV_TOO_LARGE", { megabytes: MAX_FILE_MEGABYTES });
};

const isHeaderRow = (cells) => {
  const fields = cells.map((cell) => identifyColumn(cell).field);
  return fields.includes("phone") && NAME_FIELDS.some((field) => fields.includes(field));
};

// Papa Parse's own delimiter detection is misled by title rows and by commas in amounts.
const findHeader = (text) => {
  for (const delimiter of DELIMITERS) {
    const { data } = Papa.parse(text.slice(0, HEADER_SEARCH_LENGTH), {
      delimiter,
      newline: "\n",
      preview: HEADER_SEARCH_ROW_COUNT,
    });
    const index = data.findIndex(isHeaderRow);
    if (index >= 0) return { delimiter, rowNumber: index + 1, cells: data[index] };
  }
  throw new RuleError("CSV_HEADER_NOT_FOUND");
};

const identifyColumns = ({ cells, rowNumber }) => {
  if (cells.length > MAX_COLUMN_COUNT) {
    throw new RuleError("CSV_TOO_MANY_COLUMNS", { rowNumber, maximum: MAX_COLUMN_COUNT });
  }
  const columns = cells.map(identifyColumn);
  for (const field of SINGLE_COLUMN_FIELDS) {
    const [first, second] = columns.filter((column) => column.field === field);
    if (second) {
      throw new RuleError("CSV_COLUMNS_AMBIGUOUS", {
        rowNumber,
        firstHeader: first.header,
        secondHeader: second.header,
      });
    }
  }
  return columns;
};

const readDataRows = (text, header) => {
  const headerText = header.cells.join("").trim();
  const rows = [];
  let rowNumber = 0;
  const addRow = ({ data: cells, errors }) => {
    rowNumber += 1;
    // A misplaced quote makes the parser read the following rows as part of one cell.
    if (errors.length > 0) throw new RuleError("CSV_QUOTE_MISPLACED", { rowNumber });
    const rowText = cells.join("").trim();
    if (rowNumber > header.rowNumber && rowText !== "" && rowText !== headerText)
      rows.push({ rowNumber, cells });
    if (rows.length > MAX_ROW_COUNT || rowNumber > MAX_LINE_COUNT + 1) {
      throw new RuleError("CSV_TOO_MANY_ROWS", { rowNumber, maximum: MAX_ROW_COUNT });
    }
  };
  Papa.parse(text, { delimiter: header.delimiter, newline: "\n", fastMode: false, step: addRow });
  return rows;
};

/**
 * Splits a customer file into its columns and data rows. Title rows, blank rows and repeated
 * headers are dropped. Throws a RuleError when the file as a whole cannot be read.
 * @returns {{ columns: { header: string, field: ?string }[],
 *   rows: { rowNumber: number, cells: string[] }[] }} `rowNumber` is as a spreadsheet shows it.
 */
export const readCustomerTable = (fileText) => {
  requireImportableSize(fileText.length);
  const text = fileText.replace(/\r\n?/g, "\n");
  const header = findHeader(text);
  return { columns: identifyColumns(header), rows: readDataRows(text, header) };
};
