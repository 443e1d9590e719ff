import { refreshOrderSummary } from "../orders/orderSummaries";
import { insertPayment } from "./paymentRows";

/**
 * Refreshes an order and undoes rounding that is no longer needed. After ₹212 settled ₹212.40, a
 * correction to ₹212.20 leaves a balance of −₹0.20 with no money to refund, so no later action
 * would clear it.
 * @returns {Promise<object>} The order's summary.
 */
export const settleRounding = async (transaction, orderId) => {
  const order = await refreshOrderSummary(transaction, orderId);
  const excessPaise = Math.min(-order.balancePaise, order.roundOffPaise);
  if (excessPaise <= 0 || order.refundDuePaise > 0) return order;

  await insertPayment(transaction, order, {
    kind: "refund",
    method: "cash",
    amountPaise: 0,
    roundOffPaise: excessPaise,
  });
  return refreshOrderSummary(transaction, orderId);
};
