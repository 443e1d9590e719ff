import { requireStoreAccess } from "../permissions";
import { RuleError } from "../RuleError";
import { SELECT_GARMENTS, SELECT_ORDER_SUMMARIES } from "./summaryQueries";

/**
 * Recomputes one order's derived rows. Call it in every transaction that touches the order.
 * @returns {Promise<object>} The `order_summaries` row.
 */
export const refreshOrderSummary = async (transaction, orderId) => {
  const range = { firstId: orderId, lastId: orderId };
  await transaction.run("DELETE FROM garments WHERE order_id = ?", [orderId]);
  await transaction.run(`INSERT INTO garments ${SELECT_GARMENTS}`, range);
  return transaction.get(
    `INSERT OR REPLACE INTO order_summaries ${SELECT_ORDER_SUMMARIES} RETURNING *`,
    range,
  );
};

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
