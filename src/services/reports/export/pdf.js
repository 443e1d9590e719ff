import { formatPaise } from "../../../utils/money";
import {
  renderDocument,
  renderFigures,
  renderLetterhead,
  renderTable,
} from "../../printing/document";
import { css, html } from "../../printing/html";
import { formatCells } from "./columns";

/** About 70 pages. The phone lays a PDF out in memory, so a longer table is summarized. */
export const MAX_PDF_ROW_COUNT = 2500;

/** Tables with more columns are set smaller, so that amounts in crores fit across A4. */
const MAX_FULL_SIZE_COLUMN_COUNT = 6;
/** A table of up to this many rows stays on one page. */
const MAX_UNBROKEN_ROW_COUNT = 8;

const STYLES = css`
  @page {
    @bottom-right {
      content: "Page " counter(page) " of " counter(pages);
      font-size: 8pt;
    }
  }
  td {
    padding-top: 0.3rem;
    padding-bottom: 0.3rem;
  }
  .unbroken {
    break-inside: avoid;
  }
  td:not(.number, .nowrap) {
    white-space: pre-line;
  }
  .compact td,
  .compact th {
    padding-right: 0.35rem;
    padding-left: 0.35rem;
    font-size: 0.84rem;
  }
  .total {
    break-before: avoid;
  }
`;

const renderRows = ({ columns, rows, totals }) => {
  if (rows.length === 0) return html`<p class="secondary">No entries.</p>`;
  const tableRows = rows.map((row) => ({
    cells: formatCells(columns, row, "formatForPdf"),
    emphasis: row.emphasis,
  }));
  if (totals) {
    const cells = ["Total", ...formatCells(columns.slice(1), totals, "formatForPdf")];
    tableRows.push({ cells, emphasis: "total" });
  }
  const sizeClass = columns.length > MAX_FULL_SIZE_COLUMN_COUNT && "compact";
  return html`<div class="${sizeClass}">${renderTable({ columns, rows: tableRows })}</div>`;
};

const renderSection = (table) => {
  const breakClass = table.rows?.length <= MAX_UNBROKEN_ROW_COUNT && "unbroken";
  const parts = [
    table.title && html`<h2>${table.title}</h2>`,
    table.rows && renderRows(table),
    table.note && html`<p class="note">${table.note}</p>`,
  ];
  return html`<section class="${breakClass}">${parts}</section>`;
};

/**
 * Returns a report as an A4 HTML document.
 * @param {import("./reportLayout").ReportLayout} layout
 */
export const renderReportHtml = ({ title, business, storeName, periodLabel, figures, tables }) => {
  const letterhead = renderLetterhead({
    businessName: business.name,
    businessLines: [storeName, business.gstin && `GSTIN ${business.gstin}`],
    title,
    titleLines: [periodLabel, "Amounts in ₹"],
  });
  const cards = figures?.map(({ label, amountPaise }) => ({
    label,
    value: formatPaise(amountPaise),
  }));
  return renderDocument({
    title,
    styles: STYLES,
    body: [letterhead, cards && renderFigures(cards), tables.map(renderSection)],
  });
};
