// A customer's dues from before Kalaf are an order without lines or number. It can be paid like
// any order, and it is neither a sale nor taxed.
import { deriveId } from "../database/ids";
import { insertRow } from "../database/rows";
import { runWrite } from "../database/runService";
import { createDocument, reviseDocument, UNSTATED_REASON } from "../ledger/documents";
import { refreshOrderSummary } from "../orders/orderSummaries";
import { PERMISSIONS } from "../permissions";
import { RuleError } from "../RuleError";
import { validateAmount } from "../validation";
import { getCustomerRow } from "./customerRows";

/** Returns the order id of a customer's old dues. It is derived, so two devices post them once. */
const getOpeningBalanceId = (customerId, storeId) =>
  deriveId("opening_balance", customerId, storeId);

/** Returns the summary of a customer's old dues in the active store, or null. */
export const findOpeningBalance = (reader, customerId) =>
  reader.get("SELECT * FROM order_summaries WHERE order_id = ?", [
    getOpeningBalanceId(customerId, reader.storeId),
  ]);

const buildDocument = ({ orderId, storeId, customerId, invoiceDate }, amountPaise) => ({
  sourceType: "opening_balance",
  sourceId: orderId,
  detail: {
    orderId,
    storeId,
    customerId,
    businessDate: invoiceDate,
    subtotalPaise: amountPaise,
    totalPaise: amountPaise,
  },
});

/**
 * Posts old dues in the active store for a customer who has none there.
 * @param {{ customerId: string, amountPaise: number }} input
 * @returns {Promise<object>} The summary of the opening balance.
 */
export const insertOpeningBalance = async (transaction, { customerId, amountPaise }) => {
  const { storeId, today, now } = transaction;
  const orderId = getOpeningBalanceId(customerId, storeId);
  await insertRow(transaction, "orders", { id: orderId, storeId, dueDate: today, createdAt: now });
  const order = { orderId, storeId, customerId, invoiceDate: today };
  await createDocument(transaction, buildDocument(order, amountPaise));
  return refreshOrderSummary(transaction, orderId);
};

/**
 * Sets or changes a customer's old dues in the active store.
 * @param {{ customerId: string, amountPaise: number }} input
 * @returns {Promise<?object>} The summary of the opening balance, or null if there is none.
 */
export const setOpeningBalance = (context, input) =>
  runWrite(context, PERMISSIONS.manageBusiness, async (transaction) => {
    const amountPaise = validateAmount(input.amountPaise);
    const customer = await getCustomerRow(transaction, input.customerId);
    const order = await findOpeningBalance(transaction, customer.id);
    if (amountPaise === (order?.totalPaise ?? 0)) return order;
    if (!order) return insertOpeningBalance(transaction, input);

    const settledPaise = order.totalPaise - order.balancePaise;
    if (amountPaise < settledPaise) {
      throw new RuleError("OPENING_BALANCE_BELOW_SETTLED", { settledPaise }, "amountPaise");
    }
    const correction = { ...buildDocument(order, amountPaise), reason: UNSTATED_REASON };
    await reviseDocument(transaction, correction);
    return refreshOrderSummary(transaction, order.orderId);
  });
