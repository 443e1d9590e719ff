import { deriveDocumentId } from "../ledger/documents";
import { refreshOrderSummary } from "../orders/orderSummaries";
import { insertPayment } from "./paymentRows";

/** Returns the rounding that would leave a balance with no money to refund or collect behind it. */
export const calculateExcessRounding = (order) => {
  const { balancePaise, paidPaise, roundOffPaise, refundDuePaise } = order;
  if (refundDuePaise > 0) return 0;
  // The payment whose rounding was partly undone has since been voided.
  if (paidPaise === 0 && roundOffPaise < 0) return roundOffPaise;
  if (balancePaise < 0) return Math.min(-balancePaise, Math.max(roundOffPaise, 0));
  return balancePaise <= -roundOffPaise ? -balancePaise : 0;
};

/**
 * Refreshes an order and undoes rounding that is no longer needed. After ₹212 settled ₹212.40, a
 * correction to ₹212.20 would leave −₹0.20 with no money to refund. After ₹213 settled ₹212.60, a
 * correction to ₹213 would leave ₹0.40 owed by a customer who has paid in full.
 * @returns {Promise<object>} The order's summary.
 */
export const settleRounding = async (transaction, orderId) => {
  const order = await refreshOrderSummary(transaction, orderId);
  const excessPaise = calculateExcessRounding(order);
  if (excessPaise === 0) return order;

  await insertPayment(transaction, order, {
    sourceId: await deriveDocumentId(transaction, "rounding", orderId),
    kind: "refund",
    method: "cash",
    amountPaise: 0,
    roundOffPaise: excessPaise,
  });
  return refreshOrderSummary(transaction, orderId);
};
