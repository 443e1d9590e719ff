import { getTranslator } from "../../locales/documentText";
import { formatTagCode } from "../../utils/tagCodes";
import { EMPTY_LINE, RULE } from "../printing/escPos";

/** With less room than this beside the figures, a description gets a line of its own. */
const MIN_DESCRIPTION_COLUMN_COUNT = 20;

const t = getTranslator();

const centerText = (text, style) => ({ text, isCentered: true, ...style });

const layOutHeading = ({ seller, buyer, title, stamp, notices, number, date }) => [
  centerText(seller.name, { isBold: true, isTall: true }),
  [seller.storeName, ...seller.lines].map((line) => centerText(line)),
  RULE,
  centerText(title.toUpperCase(), { isBold: true }),
  stamp && centerText(`*** ${stamp.toUpperCase()} ***`, { isBold: true, isTall: true }),
  notices.map((notice) => centerText(notice)),
  { text: number, values: [date] },
  { text: buyer.name, isBold: true },
  buyer.lines.map((text) => ({ text })),
];

const layOutLines = (lines, { columnCount }) => {
  const getMaxLength = (field) => Math.max(...lines.map((line) => line[field].length));
  const valueWidths = [getMaxLength("pricing"), getMaxLength("amount") + 1];
  const isOneRow = columnCount - valueWidths[0] - valueWidths[1] >= MIN_DESCRIPTION_COLUMN_COUNT;
  return lines.map(({ description, pricing, amount, notes }) => [
    isOneRow
      ? { text: description, values: [pricing, amount], valueWidths }
      : [{ text: description }, { text: pricing, values: [amount], isIndented: true }],
    notes.map((text) => ({ text, isIndented: true })),
  ]);
};

const layOutAmountRow = ({ label, value, role }) => ({
  text: label,
  values: [value],
  isIndented: role === "part",
  isBold: role !== "part" && role !== "normal",
  isTall: role === "due",
});

const layOutPickup = ({ dueText, pieces, tagCode }) => [
  RULE,
  centerText(dueText, { isBold: true, isTall: true }),
  centerText(pieces),
  { barcode: tagCode },
  centerText(formatTagCode(tagCode)),
  centerText(t("documents:invoice.collect")),
];

const layOutUpi = ({ caption, link, upiId }) => [
  RULE,
  centerText(caption),
  { qrCode: link },
  centerText(upiId),
];

const layOutGst = ({ sacFields, supplyFields }) => [
  RULE,
  [...sacFields, ...supplyFields].map((field) => ({ text: t("common.labeledValue", field) })),
  EMPTY_LINE,
  EMPTY_LINE,
  { text: "", values: [t("documents:invoice.signatory")] },
];

/**
 * Lays out an invoice's content for thermal paper.
 * @param {import("./invoiceContent").InvoiceContent} content
 * @returns {import("../printing/escPos").ReceiptBlock[]}
 */
export const layOutInvoiceReceipt = (content, paper) =>
  [
    layOutHeading(content),
    RULE,
    layOutLines(content.lines, paper),
    RULE,
    content.amountRows.map(layOutAmountRow),
    content.upi && layOutUpi(content.upi),
    content.pickup && layOutPickup(content.pickup),
    content.gst && layOutGst(content.gst),
    content.footerLines.length > 0 && RULE,
    content.footerLines.map((line) => centerText(line)),
  ]
    .flat(Infinity)
    .filter(Boolean);
