import { runWrite } from "../database/runService";
import { reviseDocument, voidDocument } from "../ledger/documents";
import { settleRounding } from "../payments/settleRounding";
import { PERMISSIONS } from "../permissions";
import { deleteOrphanPhotoRows, getPhotoPath } from "../photos/photoRows";
import { RuleError } from "../RuleError";
import { validateReason } from "../validation";
import { buildInvoice } from "./buildInvoice";
import { insertOrderItems } from "./insertOrderItems";
import { keepsInvoiceNumber } from "./invoiceRules";
import { getInvoicedTerms } from "./invoiceTerms";
import { getNextCreditNote, getNextInvoiceNumber } from "./numbering";
import { listOrderLines } from "./orderLines";
import { getEditableOrder } from "./orderSummaries";

const getInvoicedOrder = async (reader, orderId) => {
  const order = await getEditableOrder(reader, orderId);
  if (!order.invoiceNo) throw new RuleError("ORDER_NOT_FOUND");
  return order;
};

const chooseNumbering = async (reader, order) => {
  if (keepsInvoiceNumber(order, reader.today)) {
    const numberAndDate = await reader.get(
      `SELECT invoice_no, invoice_series, invoice_sequence, business_date
       FROM invoices WHERE revision_id = ?`,
      [order.revisionId],
    );
    return { numberAndDate, creditNote: {} };
  }
  const number = await getNextInvoiceNumber(reader, order.storeId);
  return {
    numberAndDate: { ...number, businessDate: reader.today },
    creditNote: await getNextCreditNote(reader, order.storeId),
  };
};

/**
 * Undoes what settled the old total without money, so that none of it is owed to the customer:
 * the write-offs, and any rounding that no refund will undo. Returns the new summary.
 */
const resettleOrder = async (transaction, orderId, reason) => {
  const writeOffs = await transaction.all(
    "SELECT source_id FROM current_payments WHERE order_id = ? AND kind = 'write_off'",
    [orderId],
  );
  // This dates the reversals today, so a month that has ended keeps its bad debts.
  const creditNoteDate = transaction.today;
  for (const { sourceId } of writeOffs) {
    await voidDocument(transaction, { sourceType: "payment", sourceId, reason, creditNoteDate });
  }
  return settleRounding(transaction, orderId);
};

const writeCorrection = async (transaction, input) => {
  const { orderId } = input;
  const reason = validateReason(input.reason);
  const previous = await getInvoicedOrder(transaction, orderId);
  const built = await buildInvoice(transaction, {
    orderId,
    input,
    terms: await getInvoicedTerms(transaction, previous.revisionId),
    invoicedLines: await listOrderLines(transaction, previous.revisionId),
  });

  const { numberAndDate, creditNote } = await chooseNumbering(transaction, previous);
  const invoice = await reviseDocument(transaction, {
    sourceType: "invoice",
    sourceId: orderId,
    detail: { ...built.invoice, ...numberAndDate },
    reason,
    ...creditNote,
  });
  await insertOrderItems(transaction, invoice, { ...built, photos: [] });
  const order = await resettleOrder(transaction, orderId, reason);
  return { order, deletedPhotoIds: await deleteOrphanPhotoRows(transaction, orderId) };
};

/**
 * Replaces an invoice's customer, lines, express flag and discount, on its original terms. A
 * garment whose code is still in a line's `tagCodes` keeps its stage and photos. In the month of
 * the invoice the number stays; later, a credit note and a new number are issued today.
 * @param {object} input `orderId` and `reason`, plus `customerId`, `lines`, `isExpress` and the
 *   discount as in `createOrder`. `lines` leaves out the surcharge line.
 * @returns {Promise<object>} The order's summary.
 */
export const correctInvoice = async (context, input) => {
  const { order, deletedPhotoIds } = await runWrite(
    context,
    PERMISSIONS.amendRecords,
    (transaction) => writeCorrection(transaction, input),
  );
  // The correction is committed, so a file that cannot be removed must not report it as failed.
  await Promise.allSettled(deletedPhotoIds.map((id) => context.files.remove(getPhotoPath(id))));
  return order;
};

/**
 * Cancels an order with a credit note dated today. Payments stay, as `refundDuePaise`.
 * @param {{ orderId: string, reason: string }} input
 * @returns {Promise<object>} The order's summary.
 */
export const cancelOrder = (context, input) =>
  runWrite(context, PERMISSIONS.amendRecords, async (transaction) => {
    const reason = validateReason(input.reason);
    const { orderId, storeId } = await getInvoicedOrder(transaction, input.orderId);
    await voidDocument(transaction, {
      sourceType: "invoice",
      sourceId: orderId,
      reason,
      ...(await getNextCreditNote(transaction, storeId)),
    });
    return resettleOrder(transaction, orderId, reason);
  });
