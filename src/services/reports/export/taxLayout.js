import { sumFields } from "../../../utils/collections";
import { STATE_NAMES } from "../../tax/stateNames";
import { readSalesDocuments } from "../salesDocuments";
import { getTaxReport, TAX_FIELDS } from "../taxReport";
import { column } from "./columns";
import { MAX_PDF_ROW_COUNT } from "./pdf";
import { addDocumentType } from "./salesLayout";

const DOCUMENT_FIELDS = [...TAX_FIELDS, "totalPaise"];
const RATE_COLUMN = column.rate("taxRateBasisPoints", "Rate");
const STATE_COLUMN = column.text("stateName", "Place of supply");

const INVOICE_KIND_LABELS = {
  taxInvoice: "Tax invoices",
  billOfSupply: "Bills of supply",
  invoice: "Invoices without a GSTIN",
};

const createTaxColumns = (stateTaxName) => [
  column.amount("taxablePaise", "Taxable value"),
  column.amount("cgstPaise", "CGST"),
  column.amount("sgstPaise", stateTaxName),
  column.amount("igstPaise", "IGST"),
];

const addStateName = (row) => ({
  ...row,
  stateName: `${row.placeOfSupply}-${STATE_NAMES[row.placeOfSupply]}`,
});

/** GSTR-1 takes a credit note's amounts as positive numbers. */
const describeB2bDocument = (document) => ({
  ...addStateName(document),
  ...Object.fromEntries(DOCUMENT_FIELDS.map((field) => [field, Math.abs(document[field])])),
});

const buildB2bTable = async (context, input, { title, isCreditNote, taxColumns }) => {
  // The invoices are the first of two passes over the documents, and the credit notes the second.
  const onProgress = (fraction) => input.onProgress?.((Number(isCreditNote) + fraction) / 2);
  const readRows = (onBatch) =>
    readSalesDocuments(context, { ...input, isB2b: true, onProgress }, (batch) =>
      onBatch(batch.filter((row) => row.isCreditNote === isCreditNote).map(describeB2bDocument)),
    );
  const createColumns = (...middleColumns) => [
    column.date("businessDate", "Date"),
    column.code("documentNo", "Number"),
    ...middleColumns.filter(Boolean),
    RATE_COLUMN,
    ...taxColumns,
    column.amount("totalPaise", "Total"),
  ];

  if (input.format === "csv") {
    const columns = createColumns(
      isCreditNote && column.code("invoiceNo", "Against invoice"),
      isCreditNote && column.date("invoiceDate", "Invoice date"),
      column.text("buyerName", "Customer"),
      column.code("buyerGstin", "GSTIN"),
      STATE_COLUMN,
    );
    return { title, columns, readRows };
  }

  const rows = [];
  await readRows((batch) => {
    if (rows.length <= MAX_PDF_ROW_COUNT) rows.push(...batch);
  });
  if (rows.length > MAX_PDF_ROW_COUNT) {
    return { title, note: "This list is too long to print. The CSV export has all of it." };
  }
  const describeCustomer = ({ buyerName, buyerGstin, invoiceNo }) =>
    `${buyerName}\n${buyerGstin}${isCreditNote ? `\nAgainst ${invoiceNo}` : ""}`;
  return {
    title,
    columns: createColumns(column.text("customer", "Customer and GSTIN")),
    rows: rows.map((row) => ({ ...row, customer: describeCustomer(row) })),
    totals: sumFields(rows, DOCUMENT_FIELDS),
  };
};

const buildNumberTable = (numberRanges) => ({
  title: "GSTR-1 table 13: Documents issued",
  columns: [
    column.text("documentType", "Type"),
    column.code("firstNo", "From"),
    column.code("lastNo", "To"),
    column.count("issuedCount", "Issued"),
  ],
  rows: numberRanges.map(addDocumentType),
  note: "A cancelled order keeps its invoice number and is reversed by a credit note.",
});

const buildPayableTable = ({ openingPaise, paidPaise, closingPaise }, chargedPaise) => ({
  title: "Tax payable",
  columns: [column.text("name", "Particulars"), column.amount("amountPaise", "Amount")],
  rows: [
    { name: "Opening balance", amountPaise: openingPaise },
    { name: "Add: tax charged", amountPaise: chargedPaise },
    { name: "Less: paid to the government", amountPaise: paidPaise },
    { name: "Closing balance", amountPaise: closingPaise, emphasis: "total" },
  ],
  note: "Input tax credit is not included.",
});

/** Arranges `getTaxReport` as the `figures` and `tables` of a `ReportLayout`. */
export const buildTaxLayout = async (context, input) => {
  const { rates, totals, payable, gstr1, stateTaxName } = await getTaxReport(context, input);
  const taxColumns = createTaxColumns(stateTaxName);
  const buildSummaryTable = (title, firstColumn, rows) => ({
    title,
    columns: [firstColumn, RATE_COLUMN, ...taxColumns, column.amount("taxPaise", "Total tax")],
    rows,
    totals: sumFields(rows, TAX_FIELDS),
  });
  const buildStateTable = (title, rows) =>
    buildSummaryTable(title, STATE_COLUMN, rows.map(addStateName));
  const buildSacTable = (title, hasBuyerGstin) =>
    buildSummaryTable(
      title,
      column.code("sac", "SAC"),
      gstr1.sacTotals.filter((row) => row.hasBuyerGstin === hasBuyerGstin),
    );
  const buildDocumentTable = (title, isCreditNote) =>
    buildB2bTable(context, input, { title, isCreditNote, taxColumns });

  const rateRows = rates.map((row) => ({ ...row, label: INVOICE_KIND_LABELS[row.invoiceKind] }));
  const tables = [
    buildSummaryTable("Tax by rate", column.text("label", "Documents"), rateRows),
    buildPayableTable(payable, totals.taxPaise),
  ];
  if (gstr1) {
    tables.push(
      buildStateTable("Sales to customers with a GSTIN (B2B), net", gstr1.b2bSales),
      buildStateTable("GSTR-1 table 7: Other sales (B2C), net", gstr1.b2cSales),
      buildSacTable("GSTR-1 table 12: Totals by SAC (B2B)", true),
      buildSacTable("GSTR-1 table 12: Totals by SAC (B2C)", false),
      buildNumberTable(gstr1.numberRanges),
      await buildDocumentTable("GSTR-1 table 4: Invoices (B2B)", false),
      await buildDocumentTable("GSTR-1 table 9B: Credit notes (B2B)", true),
    );
  }
  const figures = [
    { label: "Taxable value", amountPaise: totals.taxablePaise },
    { label: "Tax charged", amountPaise: totals.taxPaise },
    { label: "Tax payable at the end", amountPaise: payable.closingPaise },
  ];
  return { figures, tables };
};
