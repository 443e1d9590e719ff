import { sumFields } from "../../../utils/collections";
import { DUES_FIELDS, getCustomerDues } from "../customerDues";
import { column } from "./columns";
import { MAX_PDF_ROW_COUNT } from "./pdf";

const COLUMNS = [
  column.text("name", "Customer"),
  column.code("phone", "Phone"),
  column.amount("upTo30Paise", "0–30 days"),
  column.amount("upTo60Paise", "31–60 days"),
  column.amount("upTo90Paise", "61–90 days"),
  column.amount("over90Paise", "Over 90 days"),
  column.amount("overpaidPaise", "Refund due"),
  column.amount("balancePaise", "Balance"),
];

const summarizeExcessRows = (rows) => {
  const excessRows = rows.slice(MAX_PDF_ROW_COUNT);
  if (excessRows.length === 0) return rows;
  const name = `Other customers (${excessRows.length})`;
  return [...rows.slice(0, MAX_PDF_ROW_COUNT), { name, ...sumFields(excessRows, DUES_FIELDS) }];
};

/** Arranges `getCustomerDues` as the `figures` and `tables` of a `ReportLayout`. */
export const buildDuesLayout = async (context, input) => {
  const { rows, totals } = await getCustomerDues(context, input);
  return {
    figures: [
      { label: "Owed by customers", amountPaise: totals.balancePaise - totals.overpaidPaise },
      { label: "Refunds due", amountPaise: totals.overpaidPaise },
      { label: "Receivables", amountPaise: totals.balancePaise },
    ],
    tables: [
      {
        columns: COLUMNS,
        rows: input.format === "pdf" ? summarizeExcessRows(rows) : rows,
        totals,
        note: "Age counts from the day an order was taken, or an opening balance was entered.",
      },
    ],
  };
};
