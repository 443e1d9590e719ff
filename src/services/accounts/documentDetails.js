import { findChosenAccount } from "../transfers/saveTransfer";

/**
 * One revision of any document, in the form that the register, journal and other lists show.
 * @typedef {object} DocumentDetail
 * @property {string} id The revision's id.
 * @property {string} sourceType
 * @property {string} sourceId
 * @property {?string} kind Of a payment, transfer or drawer count.
 * @property {?string} method How a payment or an expense was paid, or the account chosen for a transfer.
 * @property {number} amountPaise For a drawer count, counted minus expected.
 * @property {"current" | "corrected" | "voided"} status `changeReason`, `changedAt` and
 *   `changedByName` describe the revision that replaced one that is not current.
 */

const SELECT_DETAILS = `
  SELECT revision.id, revision.source_type, revision.source_id, revision.created_at,
         revision.reason, revision.staff_id, author.name staff_name, approver.name approver_name,
         coalesce(invoice.business_date, payment.business_date, expense.business_date,
                  transfer.business_date, drawer_count.business_date) business_date,
         coalesce(payment.kind, transfer.kind, drawer_count.kind) kind,
         coalesce(payment.method, expense.paid_from) method,
         coalesce(invoice.total_paise, payment.amount_paise, expense.amount_paise,
                  transfer.amount_paise, counted_paise - expected_paise) amount_paise,
         coalesce(expense.note, transfer.note, drawer_count.note, '') note,
         payment.is_advance, payment.payment_group_id, transfer.is_starting_balance,
         transfer.from_account_id, transfer.to_account_id,
         drawer_count.expected_paise, drawer_count.counted_paise, category.name category_name,
         summary.order_id, coalesce(invoice.invoice_no, summary.invoice_no) invoice_no,
         customer.id customer_id, customer.name customer_name,
         CASE successor.is_void WHEN 1 THEN 'voided' WHEN 0 THEN 'corrected' ELSE 'current' END status,
         successor.reason change_reason, successor.created_at changed_at, editor.name changed_by_name
  FROM json_each(?) requested
  CROSS JOIN document_revisions revision ON revision.id = requested.value
  CROSS JOIN staff author ON author.id = revision.staff_id
  LEFT JOIN staff approver ON approver.id = revision.approver_id
  LEFT JOIN invoices invoice ON invoice.revision_id = revision.id
  LEFT JOIN payments payment ON payment.revision_id = revision.id
  LEFT JOIN expenses expense ON expense.revision_id = revision.id
  LEFT JOIN transfers transfer ON transfer.revision_id = revision.id
  LEFT JOIN drawer_counts drawer_count ON drawer_count.revision_id = revision.id
  LEFT JOIN accounts category ON category.id = expense.account_id
  LEFT JOIN order_summaries summary
    ON summary.order_id = coalesce(invoice.order_id, payment.order_id)
  LEFT JOIN customers customer ON customer.id = coalesce(invoice.customer_id, summary.customer_id)
  LEFT JOIN document_revisions successor ON successor.id = (
    SELECT id FROM document_revisions
    WHERE source_id = revision.source_id
      AND (is_void OR (created_at, device_id) > (revision.created_at, revision.device_id))
    ORDER BY is_void, created_at, device_id LIMIT 1
  )
  LEFT JOIN staff editor ON editor.id = successor.staff_id`;

/**
 * Adds `document`, the `DocumentDetail` of its `revisionId`, to each row, in one statement.
 * @param {{ revisionId: string }[]} rows
 */
export const attachDocuments = async (reader, rows) => {
  const details = await reader.all(SELECT_DETAILS, [rows.map((row) => row.revisionId)]);
  const detailsById = new Map(
    details.map((detail) => [
      detail.id,
      { ...detail, method: detail.method ?? findChosenAccount(detail) },
    ]),
  );
  return rows.map((row) => ({ ...row, document: detailsById.get(row.revisionId) }));
};
