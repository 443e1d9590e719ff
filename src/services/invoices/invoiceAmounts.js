import { sumBy } from "../../utils/collections";
import { formatPercent } from "../../utils/decimal";
import { formatPaise, formatPaiseWithoutSymbol } from "../../utils/money";
import { getShownRoundOff } from "../payments/settlement";
import { getInvoiceKind, getStateTaxName, isInterState } from "../tax/gst";
import { lowercaseInitial } from "./invoiceLines";

/**
 * @typedef {object} AmountRow
 * @property {string} label
 * @property {string} value The formatted amount.
 * @property {"normal" | "part" | "total" | "due" | "settled"} role A "part" itemizes the row above
 *   it. "due" and "settled" are the closing balance.
 */

const createRow = (label, amountPaise, role = "normal") => ({
  label,
  value: formatPaiseWithoutSymbol(amountPaise),
  role,
});

const createSumRow = (label, amountPaise, role = "normal") => ({
  label,
  value: formatPaise(amountPaise),
  role,
});

const buildTaxRows = ({ invoice, lines }, t) => {
  const rate = invoice.taxRateBasisPoints;
  const formatLabel = (name, basisPoints) =>
    t("invoices.rows.tax", { name, rate: formatPercent(basisPoints) });
  if (getInvoiceKind(invoice) !== "taxInvoice") {
    return rate > 0 ? [createRow(formatLabel(t("common.tax"), rate), invoice.taxPaise)] : [];
  }

  const createPart = (name, basisPoints, column) => {
    const amountPaise = sumBy(lines, (line) => line[column]);
    return createRow(formatLabel(name, basisPoints), amountPaise, "part");
  };
  return [
    createRow(t("invoices.rows.taxableValue"), invoice.subtotalPaise - invoice.discountPaise),
    createRow(formatLabel("GST", rate), invoice.taxPaise),
    ...(isInterState(invoice)
      ? [createPart("IGST", rate, "igstPaise")]
      : [
          createPart("CGST", rate / 2, "cgstPaise"),
          createPart(getStateTaxName(invoice.sellerGstin), rate / 2, "sgstPaise"),
        ]),
  ];
};

const buildTotalRows = (records, { t }) => {
  const { invoice, document } = records;
  const hasDiscount = invoice.discountPaise > 0;
  // Without a discount, a tax invoice's subtotal is its taxable value.
  const hasSubtotal = hasDiscount || getInvoiceKind(invoice) !== "taxInvoice";
  const totalLabel = t(document.creditNoteNo ? "invoices.rows.totalCredited" : "common.total");
  return [
    hasSubtotal && createRow(t("common.subtotal"), invoice.subtotalPaise),
    hasDiscount && createRow(t("common.discount"), -invoice.discountPaise),
    ...buildTaxRows(records, t),
    createSumRow(totalLabel, invoice.totalPaise, "total"),
  ];
};

/** One payment of `kind` is a row. Several are their sum, followed by each as a part. */
const buildPaymentRows = (allPayments, kind, { t, formatShortDate }) => {
  const payments = allPayments.filter((payment) => payment.kind === kind);
  const getMethodName = (payment) => t(`common.methods.${payment.method}`);
  const getAmount = ({ amountPaise }) => (kind === "refund" ? -amountPaise : amountPaise);
  if (payments.length <= 1) {
    return payments.map((payment) => {
      const method = lowercaseInitial(getMethodName(payment));
      return createRow(t(`invoices.rows.${kind}By`, { method }), getAmount(payment));
    });
  }
  return [
    createSumRow(t(`invoices.rows.${kind}`), sumBy(payments, getAmount)),
    ...payments.map((payment) => {
      const label = `${getMethodName(payment)}, ${formatShortDate(payment.businessDate)}`;
      return createRow(label, getAmount(payment), "part");
    }),
  ];
};

const buildBalanceRow = ({ balancePaise, refundDuePaise }, t) => {
  if (refundDuePaise > 0) return createSumRow(t("common.refundDue"), refundDuePaise, "due");
  if (balancePaise > 0) return createSumRow(t("common.balanceDue"), balancePaise, "due");
  return createSumRow(t("common.balanceDue"), 0, "settled");
};

const buildSettlementRows = ({ order, document, payments }, locale) => {
  const { t } = locale;
  const creditNoteNo = document.creditNote?.number;
  const roundOffPaise = getShownRoundOff(order);
  return [
    creditNoteNo && createRow(t("invoices.rows.creditNote", { creditNoteNo }), -order.totalPaise),
    roundOffPaise !== 0 && createRow(t("invoices.rows.roundOff"), -roundOffPaise),
    ...buildPaymentRows(payments, "payment", locale),
    ...buildPaymentRows(payments, "refund", locale),
    order.writtenOffPaise > 0 && createRow(t("invoices.rows.writtenOff"), order.writtenOffPaise),
    buildBalanceRow(order, t),
  ];
};

/**
 * Returns the rows below an invoice's lines. Payments belong to the order's latest invoice only.
 * @returns {AmountRow[]}
 */
export const buildAmountRows = (records, locale) =>
  [
    ...buildTotalRows(records, locale),
    ...(records.isLatestInvoice ? buildSettlementRows(records, locale) : []),
  ].filter(Boolean);
