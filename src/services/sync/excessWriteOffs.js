// One device can write a balance off while another cancels the order, lowers its total, takes a
// payment or writes it off too. The merged order then has a negative balance and a false bad debt.
import { deriveId } from "../database/ids";
import { insertRow } from "../database/rows";
import { runWrite } from "../database/runService";
import { UNSTATED_REASON } from "../ledger/documents";
import { reconcilePostings } from "../ledger/reconcilePostings";
import { refreshOrderSummary } from "../orders/orderSummaries";
import { PERMISSIONS } from "../permissions";

/** Of an order's write-offs, prefers the smallest that covers the excess, then the largest. */
const findExcessWriteOff = (reader) =>
  reader.get(
    `SELECT revision.*, summary.order_id
     FROM order_summaries summary INDEXED BY unsettled_orders
     CROSS JOIN payments payment ON payment.order_id = summary.order_id
     CROSS JOIN current_revisions revision ON revision.id = payment.revision_id
     WHERE balance_paise <> 0 AND balance_paise < 0 AND kind = 'write_off'
     ORDER BY amount_paise < -balance_paise, abs(amount_paise + balance_paise), revision.id DESC
     LIMIT 1`,
  );

/** Every field derives from the write-off's revision, so every device builds the same row. */
const buildVoidRevision = (revision) => ({
  ...revision,
  id: deriveId("excess-write-off", revision.id),
  isVoid: true,
  createdAt: revision.createdAt + 1,
  reason: UNSTATED_REASON,
});

/**
 * Voids write-offs until no order that has one has a negative balance. Call it only after a
 * complete pull: part of an order's history can show an excess that the whole does not have.
 */
export const voidExcessWriteOffs = (session) =>
  runWrite(session, PERMISSIONS.public, async (transaction) => {
    for (;;) {
      const writeOff = await findExcessWriteOff(transaction);
      if (!writeOff) return;
      const { orderId, ...revision } = writeOff;
      await insertRow(transaction, "document_revisions", buildVoidRevision(revision));
      await reconcilePostings(transaction, revision.sourceId);
      await refreshOrderSummary(transaction, orderId);
    }
  });
