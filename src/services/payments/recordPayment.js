import { sumBy } from "../../utils/collections";
import { createId } from "../database/ids";
import { runWrite } from "../database/runService";
import { explainDrawerDifference } from "../drawer/explainDrawerDifference";
import { writeDelivery } from "../garments/deliverGarments";
import { getOrderSummary, refreshOrderSummary } from "../orders/orderSummaries";
import { PERMISSIONS, requireStoreAccess } from "../permissions";
import { getCashMovement, insertPayment, requireActiveStore, validatePayment } from "./paymentRows";

/**
 * Takes a payment for an order of the active store, and can deliver in the same transaction.
 * @param {object} input
 * @param {string} input.orderId
 * @param {number} input.amountPaise The part of the balance to settle.
 * @param {"cash" | "upi" | "card" | "bank"} input.method
 * @param {boolean} [input.isRounded] The cash received is `amountPaise` rounded to the rupee.
 * @param {string[]} [input.deliverTagCodes] Packed garments to hand over.
 * @returns {Promise<object>} The order's summary, with `paymentId`.
 */
export const recordPayment = (context, input) =>
  runWrite(context, PERMISSIONS.serveCustomers, async (transaction) => {
    const unpaidOrder = await getOrderSummary(transaction, input.orderId);
    await requireActiveStore(transaction, unpaidOrder);
    requireStoreAccess(transaction, unpaidOrder.storeId);

    const columns = validatePayment(input, unpaidOrder.balancePaise);
    const payment = await insertPayment(transaction, unpaidOrder, columns);
    await explainDrawerDifference(transaction, getCashMovement([payment]), input);

    const paidOrder = await refreshOrderSummary(transaction, input.orderId);
    const order = input.deliverTagCodes
      ? await writeDelivery(transaction, paidOrder, input.deliverTagCodes)
      : paidOrder;
    return { ...order, paymentId: payment.sourceId };
  });

/** Returns the summaries of a customer's unpaid orders in the active store, oldest first. */
export const listUnpaidOrders = (reader, customerId) =>
  reader.all(
    `SELECT * FROM order_summaries INDEXED BY unsettled_orders_by_customer
     WHERE customer_id = ? AND store_id = ? AND balance_paise <> 0 AND balance_paise > 0
     ORDER BY status = 'opening_balance' DESC, created_at, length(invoice_no), invoice_no`,
    [customerId, reader.storeId],
  );

/**
 * Spreads `amountPaise` over `orders` in their order.
 * @returns {{ order: object, settledPaise: number }[]} The orders that receive a share.
 */
export const allocateOldestFirst = (amountPaise, orders) => {
  let remainingPaise = amountPaise;
  return orders
    .map((order) => {
      const settledPaise = Math.min(order.balancePaise, remainingPaise);
      remainingPaise -= settledPaise;
      return { order, settledPaise };
    })
    .filter((share) => share.settledPaise > 0);
};

/**
 * Settles a customer's orders in the active store, oldest first, as one group of payments.
 * @param {{ customerId: string, amountPaise: number, method: string, isRounded?: boolean }} input
 * @returns {Promise<{ paymentId: string, orders: object[] }>} The summaries of the orders paid.
 */
export const recordCustomerPayment = (context, input) =>
  runWrite(context, PERMISSIONS.serveCustomers, async (transaction) => {
    requireStoreAccess(transaction, transaction.storeId);
    const unpaidOrders = await listUnpaidOrders(transaction, input.customerId);
    const columns = validatePayment(
      input,
      sumBy(unpaidOrders, (order) => order.balancePaise),
    );
    const shares = allocateOldestFirst(input.amountPaise, unpaidOrders);
    const paymentGroupId = shares.length > 1 ? createId(transaction) : null;

    const payments = [];
    const orders = [];
    let remainingPaise = columns.amountPaise;
    for (const [index, { order, settledPaise }] of shares.entries()) {
      // The rounding falls on the last order.
      const isLast = index === shares.length - 1;
      const amountPaise = isLast ? remainingPaise : Math.min(settledPaise, remainingPaise);
      remainingPaise -= amountPaise;
      const share = { paymentGroupId, amountPaise, roundOffPaise: settledPaise - amountPaise };
      payments.push(await insertPayment(transaction, order, { ...columns, ...share }));
      orders.push(await refreshOrderSummary(transaction, order.orderId));
    }
    await explainDrawerDifference(transaction, getCashMovement(payments), input);
    return { paymentId: payments[0].sourceId, orders };
  });
