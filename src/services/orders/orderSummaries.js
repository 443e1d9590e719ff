import { requireStoreAccess } from "../permissions";
import { RuleError } from "../RuleError";
import { SELECT_GARMENTS, SELECT_ORDER_SUMMARIES } from "./summaryQueries";

/**
 * Recomputes `garments` and `order_summaries` for an inclusive range of order ids.
 * @param {{ firstId: string, lastId: string }} range
 * @returns {Promise<object[]>} The new `order_summaries` rows.
 */
export const refreshOrderSummaries = async (transaction, range) => {
  await transaction.run("DELETE FROM garments WHERE order_id BETWEEN $firstId AND $lastId", range);
  await transaction.run(`INSERT INTO garments ${SELECT_GARMENTS}`, range);
  return transaction.all(
    `INSERT OR REPLACE INTO order_summaries ${SELECT_ORDER_SUMMARIES} RETURNING *`,
    range,
  );
};

/**
 * Recomputes one order's derived rows. Call it in every transaction that touches the order.
 * @returns {Promise<object>} The `order_summaries` row.
 */
export const refreshOrderSummary = async (transaction, orderId) =>
  (await refreshOrderSummaries(transaction, { firstId: orderId, lastId: orderId }))[0];

/** Returns the `order_summaries` row of an order in any store. */
export const getOrderSummary = async (reader, orderId) => {
  const order = await reader.get("SELECT * FROM order_summaries WHERE order_id = ?", [orderId]);
  if (!order) throw new RuleError("ORDER_NOT_FOUND");
  return order;
};

/** Throws ORDER_CANCELLED if the summary is that of a cancelled order. */
export const requireNotCancelled = (order) => {
  if (order.status === "cancelled") throw new RuleError("ORDER_CANCELLED");
};

/** Returns the summary of an order that is not cancelled, in a store open to the staff member. */
export const getEditableOrder = async (reader, orderId) => {
  const order = await getOrderSummary(reader, orderId);
  requireNotCancelled(order);
  requireStoreAccess(reader, order.storeId);
  return order;
};
