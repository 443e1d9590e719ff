import { findCause } from "../ledger/reconcilePostings";
import { listOrderLines } from "../orders/orderLines";
import { getOrderSummary } from "../orders/orderSummaries";
import { RuleError } from "../RuleError";

/**
 * Lists every invoice and credit note of an order, oldest first. A credit note carries the
 * `revisionId` of the invoice that it reverses in the ledger.
 */
const listDocuments = async (reader, orderId) => {
  const revisions = await reader.all(
    `SELECT revision.*, invoice.invoice_no, invoice.business_date
     FROM document_revisions revision LEFT JOIN invoices invoice ON invoice.revision_id = revision.id
     WHERE revision.source_id = ? ORDER BY revision.created_at, revision.device_id`,
    [orderId],
  );
  return revisions
    .filter((revision) => revision.invoiceNo)
    .flatMap((revision) => {
      const { creditNoteNo, creditNoteDate } = findCause(revision, revisions) ?? {};
      const revisionId = revision.id;
      const invoice = { revisionId, number: revision.invoiceNo, date: revision.businessDate };
      if (!creditNoteNo) return [invoice];
      const creditNote = { revisionId, creditNoteNo, number: creditNoteNo, date: creditNoteDate };
      return [{ ...invoice, creditNote }, creditNote];
    });
};

const findDocument = (documents, order, { revisionId, creditNoteNo }) =>
  documents.find((document) =>
    creditNoteNo
      ? document.creditNoteNo === creditNoteNo &&
        (!revisionId || document.revisionId === revisionId)
      : document.revisionId === (revisionId ?? order.revisionId),
  );

/** Reads the rows behind one invoice or credit note. `input` is that of `getInvoiceContent`. */
export const getInvoiceRecords = async (reader, input) => {
  const order = await getOrderSummary(reader, input.orderId);
  const documents = await listDocuments(reader, order.orderId);
  const document = findDocument(documents, order, input);
  if (!document) throw new RuleError("ORDER_NOT_FOUND");

  // An invoice corrected within its month keeps its number, so it is not a document of its own.
  const isIssued = (other) =>
    other.revisionId === order.revisionId || other.creditNote || other.creditNoteNo;
  return {
    order,
    document,
    isLatestInvoice: !document.creditNoteNo && document.revisionId === order.revisionId,
    otherDocuments: documents.filter((other) => other !== document && isIssued(other)),
    invoice: await reader.get(
      "SELECT invoice.*, business.upi_id FROM invoices invoice, business WHERE revision_id = ?",
      [document.revisionId],
    ),
    lines: await listOrderLines(reader, document.revisionId),
    payments: await reader.all(
      `SELECT kind, method, amount_paise, business_date FROM current_payments
       WHERE order_id = ? AND amount_paise > 0 ORDER BY created_at, is_advance DESC`,
      [order.orderId],
    ),
    photos: await reader.all(
      `SELECT tag_code, kind, note, taken_at FROM garment_photos
       WHERE order_id = ? AND deleted_at IS NULL ORDER BY taken_at`,
      [order.orderId],
    ),
  };
};
