import { createLocale } from "../../locales/documentText";
import { sumBy } from "../../utils/collections";
import { getBusinessDate } from "../../utils/dates";
import { runRead } from "../database/runService";
import { listOrderGarments } from "../garments/garmentRows";
import { getPackedGarments } from "../garments/progress";
import { getDateParameters } from "../orders/orderFilters";
import { getOrderSummary } from "../orders/orderSummaries";
import { PERMISSIONS } from "../permissions";
import { buildMessage, getCorrespondents } from "./messages";

/** @typedef {{ kind: "ready" | "unclaimed" | "dues", message: object }} Reminder */

/** Older unpaid invoices are summed in one line. */
const MAX_LISTED_ORDER_COUNT = 10;

const sumBalances = (orders) => sumBy(orders, (order) => order.balancePaise);

const formatUpiLine = (t, { upiId }) => upiId && t("invoices.messages.payByUpi", { upiId });

/** `orders` are unpaid, oldest first. */
const buildDuesReminder = (orders, correspondents, { t, formatShortDate }) => {
  const { sender } = correspondents;
  const listedOrders = orders.filter((order) => order.invoiceNo).slice(-MAX_LISTED_ORDER_COUNT);
  const earlierPaise = sumBalances(orders) - sumBalances(listedOrders);
  const duesLines = [
    t("invoices.messages.dues", { balancePaise: sumBalances(orders) }),
    earlierPaise > 0 && t("invoices.messages.duesEarlier", { balancePaise: earlierPaise }),
    ...listedOrders.map(({ invoiceNo, invoiceDate, balancePaise }) => {
      const date = formatShortDate(invoiceDate);
      return t("invoices.messages.duesOrder", { invoiceNo, date, balancePaise });
    }),
  ];
  const message = buildMessage(t, correspondents, {
    subject: t("invoices.messages.duesSubject", { businessName: sender.businessName }),
    paragraphs: [duesLines, [formatUpiLine(t, sender)]],
  });
  return { kind: "dues", message };
};

const countPackedPieces = async (reader, orderId) =>
  sumBy(getPackedGarments(await listOrderGarments(reader, orderId)), (garment) =>
    garment.isBag ? garment.linePieceCount : 1,
  );

const buildPickupReminder = (
  { kind, order, pieceCount },
  correspondents,
  { t, formatShortDate },
) => {
  const { invoiceNo, balancePaise } = order;
  const pieces = t("common.pieceCount", { count: pieceCount });
  const date = formatShortDate(getBusinessDate(order.stageAt));
  const balanceLines = [
    t("invoices.messages.balance", { balancePaise }),
    formatUpiLine(t, correspondents.sender),
  ];
  const message = buildMessage(t, correspondents, {
    subject: t(`invoices.messages.${kind}Subject`, { invoiceNo }),
    paragraphs: [
      [t(`invoices.messages.${kind}`, { invoiceNo, pieces, date })],
      balancePaise > 0 ? balanceLines : [],
    ],
  });
  return { kind, message };
};

/**
 * Returns what there is to tell an order's customer: that it is packed, that it is unclaimed, or
 * that it was delivered with money owing.
 * @param {{ orderId: string, language?: string }} input
 * @returns {Promise<?Reminder>}
 */
export const getOrderReminder = (context, { orderId, language }) =>
  runRead(context, PERMISSIONS.serveCustomers, async (reader) => {
    const order = await getOrderSummary(reader, orderId);
    const correspondents = await getCorrespondents(reader, order);
    const locale = createLocale(reader.today, language);
    if (order.status === "delivered" && order.balancePaise > 0) {
      return buildDuesReminder([order], correspondents, locale);
    }
    if (order.status !== "open" || order.stage !== "packed") return null;
    const { unclaimedBeforeMs } = getDateParameters(reader.today);
    const kind = order.stageAt < unclaimedBeforeMs ? "unclaimed" : "ready";
    const pieceCount = await countPackedPieces(reader, orderId);
    return buildPickupReminder({ kind, order, pieceCount }, correspondents, locale);
  });

/**
 * Returns a reminder of what a customer owes in all stores, or null if they owe nothing.
 * @param {{ customerId: string, language?: string }} input
 * @returns {Promise<?Reminder>}
 */
export const getDuesReminder = (context, { customerId, language }) =>
  runRead(context, PERMISSIONS.serveCustomers, async (reader) => {
    const orders = await reader.all(
      `SELECT invoice_no, invoice_date, balance_paise
       FROM order_summaries INDEXED BY unsettled_orders_by_customer
       WHERE customer_id = ? AND balance_paise <> 0 AND balance_paise > 0
       ORDER BY created_at, length(invoice_no), invoice_no`,
      [customerId],
    );
    if (orders.length === 0) return null;
    const correspondents = await getCorrespondents(reader, { customerId, storeId: reader.storeId });
    return buildDuesReminder(orders, correspondents, createLocale(reader.today, language));
  });
