import { sumFields } from "../../../utils/collections";
import { countDays } from "../../../utils/dates";
import { getSalesReport } from "../sales";
import { readSalesDocuments } from "../salesDocuments";
import { column } from "./columns";
import { MAX_PDF_ROW_COUNT } from "./pdf";

const MAX_ITEMIZED_DAY_COUNT = 31;

const AMOUNT_COLUMNS = [
  column.amount("taxablePaise", "Before tax"),
  column.amount("taxPaise", "Tax"),
  column.amount("totalPaise", "Total"),
];
const AMOUNT_FIELDS = AMOUNT_COLUMNS.map(({ field }) => field);

const CSV_COLUMNS = [
  column.date("businessDate", "Date"),
  column.text("documentType", "Type"),
  column.code("documentNo", "Number"),
  column.code("creditedInvoiceNo", "Against invoice"),
  column.text("storeName", "Store"),
  column.text("buyerName", "Customer"),
  column.code("buyerGstin", "GSTIN"),
  ...AMOUNT_COLUMNS,
];

/** Adds the fields that tell a credit note from an invoice in a table. */
export const addDocumentType = (document) => ({
  ...document,
  documentType: document.isCreditNote ? "Credit note" : "Invoice",
  creditedInvoiceNo: document.isCreditNote ? document.invoiceNo : null,
});

const buildDayTable = ({ days, totals }) => ({
  columns: [
    column.date("businessDate", "Date"),
    column.count("invoiceCount", "Invoices"),
    column.count("creditNoteCount", "Credit notes"),
    ...AMOUNT_COLUMNS,
  ],
  rows: days,
  totals,
  note: "Amounts are net of credit notes. The CSV export lists every invoice and credit note.",
});

const buildDocumentTable = async (context, input) => {
  const documents = [];
  await readSalesDocuments(context, input, (batch) => documents.push(...batch));
  return {
    columns: [
      column.date("businessDate", "Date"),
      column.code("documentNo", "Number"),
      column.text("particulars", "Customer"),
      ...AMOUNT_COLUMNS,
    ],
    rows: documents.map(({ buyerName, ...document }) => ({
      ...document,
      particulars: document.isCreditNote
        ? `${buyerName}\nCredit note for ${document.invoiceNo}`
        : buyerName,
    })),
    totals: sumFields(documents, AMOUNT_FIELDS),
  };
};

const isLongPeriod = ({ fromDate, toDate }, { totals }) =>
  countDays(fromDate, toDate) >= MAX_ITEMIZED_DAY_COUNT ||
  totals.invoiceCount + totals.creditNoteCount > MAX_PDF_ROW_COUNT;

/** Arranges a period's sales as the `tables` of a `ReportLayout`, with `figures` for a PDF. */
export const buildSalesLayout = async (context, input) => {
  if (input.format === "csv") {
    const readRows = (onBatch) =>
      readSalesDocuments(context, input, (batch) => onBatch(batch.map(addDocumentType)));
    return { tables: [{ columns: CSV_COLUMNS, readRows }] };
  }

  const report = await getSalesReport(context, input);
  const table = isLongPeriod(input, report)
    ? buildDayTable(report)
    : await buildDocumentTable(context, input);
  return {
    figures: AMOUNT_COLUMNS.map(({ field, label }) => ({
      label,
      amountPaise: table.totals[field],
    })),
    tables: [table],
  };
};
