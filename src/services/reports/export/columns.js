import dayjs from "dayjs";

import { formatPercent } from "../../../utils/decimal";
import { formatPaiseWithoutSymbol, PAISE_PER_RUPEE } from "../../../utils/money";

/** Formats "2027-01-09" as "9 Jan 2027". */
export const formatExportDate = (date) => dayjs(date).format("D MMM YYYY");

const keepValue = (value) => value;

const defineColumnType = (type) => (field, label) => ({
  field,
  label,
  formatForPdf: keepValue,
  formatForCsv: keepValue,
  ...type,
});

/** Column constructors, `(field, label)`, by the type of the value. */
export const column = {
  text: defineColumnType(),
  code: defineColumnType({ isUnbroken: true }),
  count: defineColumnType({ isNumeric: true }),
  date: defineColumnType({ isUnbroken: true, formatForPdf: formatExportDate }),
  rate: defineColumnType({
    isNumeric: true,
    formatForPdf: formatPercent,
    formatForCsv: (basisPoints) => basisPoints / 100,
  }),
  amount: defineColumnType({
    isNumeric: true,
    formatForPdf: formatPaiseWithoutSymbol,
    formatForCsv: (amountPaise) => amountPaise / PAISE_PER_RUPEE,
  }),
};

/**
 * Returns the cells of a row. A field that the row lacks gives an empty cell.
 * @param {"formatForPdf" | "formatForCsv"} formatterName
 */
export const formatCells = (columns, row, formatterName) =>
  columns.map(({ field, [formatterName]: formatValue }) => {
    const value = row[field] ?? null;
    return value === null ? null : formatValue(value);
  });
