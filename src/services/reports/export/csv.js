import { formatCsv, formatCsvRows } from "../../../utils/csv";
import { formatCells } from "./columns";

/**
 * Writes a report to `path` of the `files` adapter, a batch of rows at a time. It leaves out each
 * table's `totals`, so that a spreadsheet can sort and sum the columns.
 * @param {import("./reportLayout").ReportLayout} layout
 */
export const writeReportCsv = async (files, path, { tables }) => {
  const encoder = new TextEncoder();
  const appendRows = (rows) => files.appendBytes(path, encoder.encode(formatCsvRows(rows)));

  await files.writeBytes(path, encoder.encode(formatCsv([])));
  for (const [index, { title, columns, rows, readRows }] of tables.entries()) {
    const appendBatch = (batch) =>
      appendRows(batch.map((row) => formatCells(columns, row, "formatForCsv")));
    const headerRows = [index > 0 && [""], title && [title], columns.map(({ label }) => label)];
    await appendRows(headerRows.filter(Boolean));
    await (readRows ? readRows(appendBatch) : appendBatch(rows));
  }
};
