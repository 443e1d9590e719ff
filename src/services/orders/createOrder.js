import { setArchivedState } from "../customers/customerRows";
import { createId } from "../database/ids";
import { insertRow } from "../database/rows";
import { runWrite } from "../database/runService";
import { explainDrawerDifference } from "../drawer/explainDrawerDifference";
import { createDocument } from "../ledger/documents";
import { getCashMovement, insertPayment, validatePayment } from "../payments/paymentRows";
import { PERMISSIONS, requireStoreAccess } from "../permissions";
import { validateNote } from "../validation";
import { buildInvoice } from "./buildInvoice";
import { validateDueDate } from "./dueDates";
import { insertOrderItems } from "./insertOrderItems";
import { getCurrentTerms } from "./invoiceTerms";
import { getNextInvoiceNumber } from "./numbering";
import { refreshOrderSummary } from "./orderSummaries";

const recordAdvance = async (transaction, invoice, input) => {
  const amounts = validatePayment(input.advance, invoice.totalPaise, "advance");
  const payment = await insertPayment(transaction, invoice, { ...amounts, isAdvance: true });
  await explainDrawerDifference(transaction, getCashMovement([payment]), input);
};

/**
 * Saves an order in the active store with its invoice, tags, photos, advance and postings, and
 * clears the draft, all in one transaction. An archived customer becomes active again.
 * @param {object} input
 * @param {string} input.customerId
 * @param {import("./orderLines").OrderLineInput[]} input.lines
 * @param {string} input.dueDate "YYYY-MM-DD", today or later.
 * @param {boolean} [input.isExpress] Adds the surcharge line.
 * @param {number} [input.discountPaise] Or `discountBasisPoints`, a share of the subtotal.
 * @param {{ amountPaise: number, method: string, isRounded?: boolean }} [input.advance]
 * @param {object[]} [input.photos] See `insertPhotoRows`.
 * @param {string} [input.note]
 * @returns {Promise<object>} The order's summary, with `orderId`, `invoiceNo` and `balancePaise`.
 */
export const createOrder = (context, input) =>
  runWrite(context, PERMISSIONS.serveCustomers, async (transaction) => {
    const { storeId, today, now } = transaction;
    requireStoreAccess(transaction, storeId);
    const orderId = createId(transaction);
    const terms = await getCurrentTerms(transaction, storeId);
    const built = await buildInvoice(transaction, { orderId, input, terms });

    await insertRow(transaction, "orders", {
      id: orderId,
      storeId,
      dueDate: validateDueDate(input.dueDate, today),
      note: validateNote(input.note),
      createdAt: now,
    });
    const number = await getNextInvoiceNumber(transaction, storeId);
    const invoice = await createDocument(transaction, {
      sourceType: "invoice",
      sourceId: orderId,
      detail: { ...built.invoice, ...number, businessDate: today },
    });
    await insertOrderItems(transaction, invoice, { ...built, photos: input.photos ?? [] });
    if (input.advance) await recordAdvance(transaction, invoice, input);

    if (built.customer.isArchived) await setArchivedState(transaction, built.customer.id, false);
    await transaction.run("DELETE FROM order_draft");
    return refreshOrderSummary(transaction, orderId);
  });
