// Invoices and credit notes as the journal counts them. They are read from the revisions, because
// a document of ₹0 has no entry. Each query takes the parameters of `IN_SCOPE`.
import { IN_SCOPE } from "./scope";

/** The cause of the reversal of `revision` that `reconcilePostings` keeps; NULL if it is current. */
const selectCause = (expression) => `(
  SELECT ${expression} FROM document_revisions cause
  WHERE cause.source_id = revision.source_id AND (cause.is_void
    OR (cause.created_at, cause.device_id) > (revision.created_at, revision.device_id))
  ORDER BY cause.credit_note_date, cause.id LIMIT 1
)`;

export const IS_TAX_INVOICE = "place_of_supply <> '' AND NOT is_composition";

/** The journal entries that reverse an invoice entry, or undo a duplicate reversal. */
export const SELECT_REVERSALS = `
  SELECT revision_id, cause_revision_id, sign FROM journal_entries
  WHERE source_type = 'invoice' AND cause_revision_id IS NOT NULL AND ${IN_SCOPE}`;

/** A revision replaced without a credit note nets to zero on its own date, and is left out. */
export const SELECT_INVOICES = `
  SELECT revision_id, business_date, NULL credit_note_no, 1 sign
  FROM invoices CROSS JOIN document_revisions revision ON revision.id = revision_id
  WHERE ${IN_SCOPE} AND invoice_series IS NOT NULL AND (NOT $isB2b OR buyer_gstin IS NOT NULL)
    AND ${selectCause("cause.credit_note_no IS NULL")} IS NOT TRUE`;

/**
 * One row for each credit note and revision that it reverses, on the reversal's date. When two
 * devices credit one invoice, the second note reverses nothing: it has sign 0 and names the
 * order's first invoice.
 */
export const SELECT_CREDIT_NOTES = `
  SELECT revision_id, business_date, credit_note_no, sign FROM (
    SELECT invoice.revision_id, store_id, note.credit_note_no, iif(revision.id IS NULL, 0, -1) sign,
           max(invoice.business_date, note.credit_note_date) business_date
    FROM (
      SELECT id FROM document_revisions WHERE credit_note_date BETWEEN $fromDate AND $toDate
      UNION SELECT cause_revision_id FROM (${SELECT_REVERSALS})
    ) candidate
    CROSS JOIN document_revisions note ON note.id = candidate.id AND note.credit_note_no IS NOT NULL
    LEFT JOIN document_revisions revision ON revision.source_id = note.source_id
      AND NOT revision.is_void AND ${selectCause("cause.id")} = note.id
    CROSS JOIN invoices invoice ON invoice.revision_id = coalesce(revision.id, (
      SELECT id FROM document_revisions WHERE source_id = note.source_id ORDER BY created_at LIMIT 1
    ))
  ) WHERE ${IN_SCOPE}`;

/** The invoice numbers issued on each day, by series. The grouping follows the covering index. */
export const selectDailyNumbers = (condition) => `
  SELECT business_date, invoice_series, min(invoice_sequence) first_sequence,
         max(invoice_sequence) last_sequence, count(DISTINCT invoice_sequence) issued_count
  FROM invoices WHERE ${IN_SCOPE} AND invoice_series IS NOT NULL AND ${condition}
  GROUP BY business_date, invoice_series`;
