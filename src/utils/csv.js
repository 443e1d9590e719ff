import Papa from "papaparse";

export const CSV_MIME_TYPE = "text/csv";

/** Without it, Excel reads the file in the system's code page instead of UTF-8. */
const BYTE_ORDER_MARK = "\ufeff";
const LINE_END = "\r\n";
/** Papa Parse's default pattern misses a formula that contains a line break. */
const FORMULA_START = /^[=+\-@\t\r\n]/;

/** As `formatCsv`, without the byte order mark, for rows that are appended to a file. */
export const formatCsvRows = (rows) =>
  rows.length === 0
    ? ""
    : Papa.unparse(rows, { newline: LINE_END, escapeFormulae: FORMULA_START }) + LINE_END;

/**
 * Formats a CSV file for spreadsheets. A string that could run as a formula gets a leading
 * apostrophe, so pass amounts as numbers: a negative one then stays a number.
 * @param {(string | number | null)[][]} rows
 * @returns {string}
 */
export const formatCsv = (rows) => BYTE_ORDER_MARK + formatCsvRows(rows);
