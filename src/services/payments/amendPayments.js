import { runWrite } from "../database/runService";
import { explainDrawerDifference } from "../drawer/explainDrawerDifference";
import { getCurrentDetail, voidDocument } from "../ledger/documents";
import { getOrderSummary, refreshOrderSummary } from "../orders/orderSummaries";
import { PERMISSIONS, requireStoreAccess } from "../permissions";
import { RuleError } from "../RuleError";
import { validateChoice, validatePositiveAmount, validateReason } from "../validation";
import { getCashMovement, insertPayment, PAYMENT_METHODS, requireActiveStore } from "./paymentRows";
import { settleRounding } from "./settleRounding";

/**
 * Pays back money that a correction or a cancellation left over. A full refund undoes the rounding.
 * @param {{ orderId: string, method: string, reason: string, amountPaise?: number }} input
 *   `amountPaise` defaults to the whole refund due.
 * @returns {Promise<object>} The order's summary, with `paymentId`.
 */
export const refundOrder = (context, input) =>
  runWrite(context, PERMISSIONS.amendRecords, async (transaction) => {
    const order = await getOrderSummary(transaction, input.orderId);
    await requireActiveStore(transaction, order);
    requireStoreAccess(transaction, order.storeId);
    const { refundDuePaise } = order;
    if (refundDuePaise === 0) throw new RuleError("NO_REFUND_DUE");
    const amountPaise = validatePositiveAmount(input.amountPaise ?? refundDuePaise);
    if (amountPaise > refundDuePaise) {
      throw new RuleError("REFUND_EXCEEDS_DUE", { amountPaise, refundDuePaise }, "amountPaise");
    }

    const refund = await insertPayment(transaction, order, {
      kind: "refund",
      method: validateChoice(input.method, PAYMENT_METHODS, "method"),
      amountPaise,
      roundOffPaise: amountPaise === refundDuePaise ? order.roundOffPaise : 0,
      reason: validateReason(input.reason),
    });
    await explainDrawerDifference(transaction, getCashMovement([refund]), input);
    return { ...(await settleRounding(transaction, order.orderId)), paymentId: refund.sourceId };
  });

/**
 * Gives up an order's whole balance as a bad debt.
 * @param {{ orderId: string, reason: string }} input
 * @returns {Promise<object>} The order's summary, with `paymentId`.
 */
export const writeOffBalance = (context, { orderId, reason }) =>
  runWrite(context, PERMISSIONS.amendRecords, async (transaction) => {
    const order = await getOrderSummary(transaction, orderId);
    requireStoreAccess(transaction, order.storeId);
    if (order.balancePaise <= 0) throw new RuleError("NOTHING_OWED");

    const writeOff = await insertPayment(transaction, order, {
      kind: "write_off",
      amountPaise: order.balancePaise,
      reason: validateReason(reason),
    });
    return { ...(await refreshOrderSummary(transaction, orderId)), paymentId: writeOff.sourceId };
  });

const listPaymentGroup = async (reader, paymentId) => {
  const payment = await getCurrentDetail(reader, "payment", paymentId);
  if (!payment.paymentGroupId) return [payment];
  return reader.all("SELECT * FROM current_payments WHERE payment_group_id = ?", [
    payment.paymentGroupId,
  ]);
};

/**
 * Voids a payment, refund or write-off that was entered by mistake, with the rest of its group.
 * @param {{ paymentId: string, reason: string }} input `paymentId` is the document's `sourceId`.
 */
export const voidPayment = (context, input) =>
  runWrite(context, PERMISSIONS.amendRecords, async (transaction) => {
    const reason = validateReason(input.reason);
    const payments = await listPaymentGroup(transaction, input.paymentId);
    requireStoreAccess(transaction, payments[0].storeId);

    for (const { sourceId, orderId } of payments) {
      await voidDocument(transaction, { sourceType: "payment", sourceId, reason });
      const order = await settleRounding(transaction, orderId);
      if (order.paidPaise < 0) throw new RuleError("PAYMENT_ALREADY_REFUNDED");
    }
    const movement = getCashMovement(payments);
    const reversedMovement = { ...movement, amountPaise: -movement.amountPaise };
    await explainDrawerDifference(transaction, reversedMovement, input);
  });
