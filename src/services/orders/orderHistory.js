import { compareBy } from "../../utils/collections";
import { runRead } from "../database/runService";
import { UNSTATED_REASON } from "../ledger/documents";
import { canServeCustomers, PERMISSIONS } from "../permissions";

const AUTHOR_COLUMNS = `record.id, record.created_at, record.reason,
  (SELECT name FROM staff WHERE id = record.staff_id) staff_name,
  (SELECT name FROM staff WHERE id = record.approver_id) approver_name`;

// Records of one transaction share a timestamp. `sort_rank` puts them in the order of the action:
// the invoice, the workshop stages, the money, the delivery.
const SELECT_INVOICE_ENTRIES = `
  SELECT ${AUTHOR_COLUMNS}, 0 sort_rank, record.credit_note_no,
         invoice.invoice_no, invoice.total_paise amount_paise,
         CASE WHEN record.source_type = 'opening_balance'
                THEN 'opening_balance'
              WHEN record.is_void THEN 'cancelled'
              WHEN record.reason IS NULL THEN 'created' ELSE 'corrected' END kind
  FROM document_revisions record LEFT JOIN invoices invoice ON invoice.revision_id = record.id
  WHERE record.source_id = $orderId`;

// Only `voidExcessWriteOffs` voids a payment without a reason.
const SELECT_PAYMENT_ENTRIES = `
  SELECT ${AUTHOR_COLUMNS}, 4 sort_rank, payment.method, payment.amount_paise,
         CASE WHEN NOT record.is_void THEN payment.kind
              WHEN record.reason = '${UNSTATED_REASON}' THEN 'write_off_voided_by_sync'
              ELSE payment.kind || '_voided' END kind
  FROM payments payment
  CROSS JOIN document_revisions original ON original.id = payment.revision_id
  CROSS JOIN document_revisions record ON record.source_id = original.source_id
  WHERE payment.order_id = $orderId AND payment.amount_paise > 0`;

const SELECT_RECEIVED_ENTRY = `
  SELECT ${AUTHOR_COLUMNS}, 0 sort_rank, 'stage' kind, 'received' stage,
         (SELECT sum(json_array_length(tag_codes)) FROM order_lines
          WHERE revision_id = record.id) tag_count
  FROM document_revisions record
  WHERE record.source_id = $orderId AND ($tagCode IS NULL OR EXISTS (
    SELECT 1 FROM order_lines, json_each(tag_codes) WHERE revision_id = record.id AND value = $tagCode))
  ORDER BY record.created_at LIMIT 1`;

const SELECT_STAGE_ENTRIES = `
  SELECT ${AUTHOR_COLUMNS}, iif(stage = 'delivered', 5, stages.rank) sort_rank, stage,
         iif(revoked_event_ids IS NULL, 'stage', 'step_back') kind,
         json_array_length(tag_codes) tag_count, iif($includesAmounts, owed_paise, NULL) owed_paise
  FROM stage_events record CROSS JOIN stages ON stages.name = record.stage
  WHERE order_id = $orderId
    AND ($tagCode IS NULL OR $tagCode IN (SELECT value FROM json_each(tag_codes)))`;

/**
 * Returns what happened to an order, newest first. Each entry has `id`, `kind`, `createdAt`,
 * `staffName`, `approverName` and `reason`. Workshop staff get only the stages.
 * @param {{ orderId: string, tagCode?: string }} input `tagCode` limits it to that garment's stages.
 * @returns {Promise<object[]>}
 */
export const listOrderHistory = (context, { orderId, tagCode }) =>
  runRead(context, PERMISSIONS.trackGarments, async (reader) => {
    const includesAmounts = !tagCode && canServeCustomers(reader);
    const queries = includesAmounts
      ? [SELECT_INVOICE_ENTRIES, SELECT_PAYMENT_ENTRIES, SELECT_STAGE_ENTRIES]
      : [SELECT_RECEIVED_ENTRY, SELECT_STAGE_ENTRIES];

    const results = [];
    for (const sql of queries) {
      results.push(await reader.all(sql, { orderId, tagCode, includesAmounts }));
    }
    return results.flat().sort(compareBy("createdAt", "sortRank")).reverse();
  });
