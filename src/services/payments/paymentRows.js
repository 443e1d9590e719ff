import { sumBy } from "../../utils/collections";
import { roundToRupee } from "../../utils/money";
import { createDocument } from "../ledger/documents";
import { RuleError } from "../RuleError";
import { validateChoice, validatePositiveAmount } from "../validation";

export const PAYMENT_METHODS = ["cash", "upi", "card", "bank"];

/**
 * Splits the amount that a payment settles into the money received and the rounding.
 * @param {{ amountPaise: number, method: string, isRounded?: boolean }} payment Only cash rounds.
 * @returns {{ amountPaise: number, roundOffPaise: number }}
 */
export const applyCashRounding = ({ amountPaise, method, isRounded }) => {
  const receivedPaise = method === "cash" && isRounded ? roundToRupee(amountPaise) : amountPaise;
  return { amountPaise: receivedPaise, roundOffPaise: amountPaise - receivedPaise };
};

/** Checks a payment against `balancePaise` and returns its `payments` columns. */
export const validatePayment = (payment, balancePaise, field = "amountPaise") => {
  const method = validateChoice(payment.method, PAYMENT_METHODS, "method");
  const amountPaise = validatePositiveAmount(payment.amountPaise, field);
  if (amountPaise > balancePaise) {
    const parameters = { amountPaise, balancePaise: Math.max(balancePaise, 0) };
    throw new RuleError("PAYMENT_EXCEEDS_BALANCE", parameters, field);
  }
  return { kind: "payment", method, ...applyCashRounding(payment) };
};

/** Money moves only for the active store's orders, so that it lands in the right drawer. */
export const requireActiveStore = async (reader, order) => {
  if (order.storeId === reader.storeId) return;
  const store = await reader.get("SELECT name FROM stores WHERE id = ?", [order.storeId]);
  throw new RuleError("ORDER_IN_OTHER_STORE", { storeName: store.name });
};

/** Saves and posts a payment, refund or write-off of an order, dated today. */
export const insertPayment = (
  transaction,
  { orderId, storeId },
  { sourceId, reason, ...columns },
) =>
  createDocument(transaction, {
    sourceType: "payment",
    sourceId,
    reason,
    detail: { orderId, storeId, businessDate: transaction.today, ...columns },
  });

/**
 * Returns what `payments` rows of one store and date put into the drawer; negative for refunds.
 * @returns {{ storeId: string, businessDate: string, amountPaise: number }}
 */
export const getCashMovement = (payments) => ({
  storeId: payments[0].storeId,
  businessDate: payments[0].businessDate,
  amountPaise: sumBy(
    payments.filter((payment) => payment.method === "cash"),
    (payment) => (payment.kind === "refund" ? -payment.amountPaise : payment.amountPaise),
  ),
});
