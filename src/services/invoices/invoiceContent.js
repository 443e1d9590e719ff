import { createLocale } from "../../locales/documentText";
import { formatPaiseInWords } from "../../utils/amountInWords";
import { groupBy } from "../../utils/collections";
import { buildUpiLink } from "../../utils/upi";
import { runRead } from "../database/runService";
import { PERMISSIONS } from "../permissions";
import { getInvoiceKind } from "../tax/gst";
import { STATE_NAMES } from "../tax/stateNames";
import { buildAmountRows } from "./invoiceAmounts";
import { buildContentLines } from "./invoiceLines";
import { getInvoiceRecords } from "./invoiceRecords";
import { formatPartyLines, splitLines } from "./parties";

/**
 * @typedef {object} InvoiceContent Everything that an invoice or a credit note says, as text. The
 *   screen, the receipt, the page and the message only lay it out.
 * @property {"invoice" | "taxInvoice" | "billOfSupply" | "creditNote"} kind
 * @property {string} customerId
 * @property {string} storeId
 * @property {string} title
 * @property {string} number
 * @property {string} date
 * @property {?string} stamp "Cancelled" or "Replaced", for an invoice that is no longer in force.
 * @property {string[]} notices Sentences that head the document.
 * @property {{ name: string, storeName: string, lines: string[] }} seller
 * @property {{ name: string, lines: string[], hasGstin: boolean }} buyer
 * @property {object[]} lines `{ description, sac, quantity, rate, pricing, amount, notes }`.
 * @property {import("./invoiceAmounts").AmountRow[]} amountRows
 * @property {string} totalInWords
 * @property {?object} gst `{ sacFields, supplyFields }`, if the seller has a GSTIN.
 * @property {?object} pickup `{ dueDate, dueText, pieces, tagCode, isPending }`, if in force.
 * @property {boolean} isPayable
 * @property {?object} upi `{ upiId, link, caption }`, when money is owed.
 * @property {string[]} footerLines
 * @property {object[]} otherDocuments `{ revisionId, creditNoteNo?, number, date }`.
 */

const buildStatus = ({ order, invoice, document, isLatestInvoice }, { t, formatFullDate }) => {
  if (document.creditNoteNo) {
    const date = formatFullDate(invoice.businessDate);
    return { stamp: null, notice: t("invoices.against", { invoiceNo: invoice.invoiceNo, date }) };
  }
  if (!isLatestInvoice) {
    const notice = t("invoices.replacedBy", { invoiceNo: order.invoiceNo });
    return { stamp: t("invoices.replaced"), notice };
  }
  if (order.status !== "cancelled") return { stamp: null, notice: null };
  const { creditNoteNo, date } = document.creditNote;
  const notice = t("invoices.cancelledBy", { creditNoteNo, date: formatFullDate(date) });
  return { stamp: t("invoices.cancelled"), notice };
};

const buildParties = (invoice) => ({
  seller: {
    name: invoice.sellerName,
    storeName: invoice.storeName,
    lines: formatPartyLines({
      address: invoice.storeAddress,
      phone: invoice.storePhone,
      gstin: invoice.sellerGstin,
    }),
  },
  buyer: {
    name: invoice.buyerName,
    hasGstin: Boolean(invoice.buyerGstin),
    lines: formatPartyLines({
      address: invoice.buyerAddress,
      phone: invoice.buyerPhone,
      gstin: invoice.buyerGstin,
    }),
  },
});

const buildGstFields = ({ invoice: { placeOfSupply }, lines }, { t }) => ({
  sacFields: [...groupBy(lines, (line) => line.sac)].map(([sac, sacLines]) => ({
    label: t("documents:invoice.sac", { sac }),
    value: [...new Set(sacLines.map((line) => line.serviceName))].join(", "),
  })),
  supplyFields: [
    {
      label: t("documents:invoice.placeOfSupply"),
      value: `${STATE_NAMES[placeOfSupply]} (${placeOfSupply})`,
    },
    { label: t("documents:invoice.reverseCharge"), value: t("common.no") },
  ],
});

const buildPickup = ({ order, lines }, { t, formatDate }) => {
  const pieces = t("common.pieceCount", { count: order.pieceCount });
  const date = formatDate(order.dueDate);
  return {
    dueDate: date,
    dueText: t("documents:due", { date }),
    pieces: order.isExpress ? `${pieces} · ${t("common.express")}` : pieces,
    tagCode: lines[0].tagCodes[0],
    isPending: order.status === "open" && order.stage !== "packed",
  };
};

const buildUpiRequest = ({ order, invoice: { upiId, sellerName, invoiceNo } }, { t }) => {
  const amountPaise = order.balancePaise;
  return {
    upiId,
    link: buildUpiLink({ upiId, payeeName: sellerName, amountPaise, note: invoiceNo }),
    caption: t("documents:invoice.scanToPay", { amountPaise }),
  };
};

const buildInvoiceContent = (records, locale) => {
  const { invoice, document, otherDocuments } = records;
  const invoiceKind = getInvoiceKind(invoice);
  const kind = document.creditNoteNo ? "creditNote" : invoiceKind;
  const { stamp, notice } = buildStatus(records, locale);
  const declaration = invoiceKind === "billOfSupply" && locale.t("documents:invoice.composition");
  const isInForce = records.isLatestInvoice && !stamp;
  const isPayable = isInForce && records.order.balancePaise > 0;
  return {
    kind,
    customerId: invoice.customerId,
    storeId: invoice.storeId,
    title: locale.t(`invoices.titles.${kind}`),
    number: document.number,
    date: locale.formatFullDate(document.date),
    stamp,
    notices: [declaration, notice].filter(Boolean),
    ...buildParties(invoice),
    lines: buildContentLines(records, locale),
    amountRows: buildAmountRows(records, locale),
    totalInWords: formatPaiseInWords(invoice.totalPaise),
    gst: invoice.sellerGstin ? buildGstFields(records, locale) : null,
    pickup: isInForce ? buildPickup(records, locale) : null,
    isPayable,
    upi: isPayable && invoice.upiId ? buildUpiRequest(records, locale) : null,
    footerLines: document.creditNoteNo ? [] : splitLines(invoice.footer),
    otherDocuments,
  };
};

/**
 * Returns the content of an order's latest invoice, of the earlier invoice `revisionId`, or of the
 * credit note `creditNoteNo`.
 * @param {{ orderId: string, revisionId?: string, creditNoteNo?: string, language?: string }} input
 *   `language` is for customer messages; documents leave it out and are in English.
 * @returns {Promise<InvoiceContent>}
 */
export const getInvoiceContent = (context, input) =>
  runRead(context, PERMISSIONS.serveCustomers, async (reader) =>
    buildInvoiceContent(
      await getInvoiceRecords(reader, input),
      createLocale(reader.today, input.language),
    ),
  );
