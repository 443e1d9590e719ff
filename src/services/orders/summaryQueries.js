// The definitions of the `garments` and `order_summaries` tables. Refresh, rebuild and the audit
// all run these queries, over the orders from $firstId to $lastId.

const IN_RANGE = "BETWEEN $firstId AND $lastId";

/** The order's latest invoice; a cancelled order keeps the one that it had. */
const LATEST_INVOICE_ID = `(
  SELECT id FROM document_revisions WHERE source_id = orders.id AND NOT is_void
  ORDER BY created_at DESC, device_id DESC LIMIT 1
)`;

/** Gives each garment the furthest stage of its unrevoked events; Received if it has none. */
export const SELECT_GARMENTS = `
  WITH marks AS (
    SELECT event.order_id, tag.value tag_code, event.stage, event.created_at,
           row_number() OVER (PARTITION BY event.order_id, tag.value
                              ORDER BY stages.rank DESC, event.created_at DESC) position
    FROM stage_events event JOIN stages ON stages.name = event.stage, json_each(event.tag_codes) tag
    WHERE event.order_id ${IN_RANGE} AND event.id || tag.value NOT IN (
      SELECT revoked.value || revoked_tag.value
      FROM stage_events step_back, json_each(step_back.revoked_event_ids) revoked,
           json_each(step_back.tag_codes) revoked_tag
      WHERE step_back.order_id ${IN_RANGE} AND step_back.revoked_event_ids IS NOT NULL
    )
  )
  SELECT orders.id, tag.value, line.line_index, tag.key,
         coalesce(mark.stage, 'received'), coalesce(mark.created_at, orders.created_at)
  FROM orders
  CROSS JOIN order_lines line ON line.revision_id = ${LATEST_INVOICE_ID}
  CROSS JOIN json_each(line.tag_codes) tag
  LEFT JOIN marks mark
    ON mark.order_id = orders.id AND mark.tag_code = tag.value AND mark.position = 1
  WHERE orders.id ${IN_RANGE}`;

/**
 * Reads `garments`, so that table is refreshed first. An order's stage is its garments' lowest.
 * The refund due is never more than the money received beyond the total.
 */
export const SELECT_ORDER_SUMMARIES = `
  WITH state AS (
    SELECT orders.*, ${LATEST_INVOICE_ID} revision_id,
           (SELECT max(is_void) FROM document_revisions WHERE source_id = orders.id) is_cancelled,
           (SELECT stage FROM garments JOIN stages ON name = stage
            WHERE order_id = orders.id ORDER BY rank LIMIT 1) stage,
           sum(CASE kind WHEN 'payment' THEN amount_paise
                         WHEN 'refund' THEN -amount_paise ELSE 0 END) paid_paise,
           sum(CASE kind WHEN 'payment' THEN round_off_paise
                         WHEN 'refund' THEN -round_off_paise ELSE 0 END) round_off_paise,
           sum(CASE kind WHEN 'write_off' THEN amount_paise ELSE 0 END) written_off_paise
    FROM orders
    LEFT JOIN payments payment ON payment.order_id = orders.id
      AND EXISTS (SELECT 1 FROM current_revisions WHERE id = payment.revision_id)
    WHERE orders.id ${IN_RANGE} GROUP BY orders.id
  ),
  amounts AS (
    SELECT state.*, invoice.customer_id, invoice.invoice_no, invoice.business_date,
           invoice.express_surcharge_basis_points IS NOT NULL is_express, invoice.total_paise,
           iif(is_cancelled, 0, invoice.total_paise) - paid_paise unpaid_paise
    FROM state CROSS JOIN invoices invoice USING (revision_id)
  )
  SELECT id, store_id, customer_id, revision_id, invoice_no, business_date, created_at, due_date,
         is_express, rack, total_paise, paid_paise, round_off_paise, written_off_paise,
         unpaid_paise - round_off_paise - written_off_paise,
         iif(unpaid_paise < round_off_paise + written_off_paise, max(-unpaid_paise, 0), 0),
         CASE WHEN is_cancelled THEN 'cancelled' WHEN invoice_no IS NULL THEN 'opening_balance'
              WHEN stage = 'delivered' THEN 'delivered' ELSE 'open' END,
         stage,
         (SELECT max(stage_at) FROM garments WHERE order_id = amounts.id AND stage = amounts.stage),
         (SELECT coalesce(sum(piece_count), 0) FROM order_lines
          WHERE revision_id = amounts.revision_id)
  FROM amounts`;
