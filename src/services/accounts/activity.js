import { addMonths, getDayStartMs, getMonthStart } from "../../utils/dates";
import { createPage, PAGE_SIZE } from "../database/paging";
import { runRead } from "../database/runService";
import { PERMISSIONS } from "../permissions";
import { attachDocuments } from "./documentDetails";

const EARLIER_REVISION = `earlier.source_id = revision.source_id AND NOT earlier.is_void
  AND (revision.is_void OR earlier.created_at < revision.created_at)`;

// A void revision has no detail row, so it refers to the revision that it voided.
const SELECT_AMENDMENTS = `
  SELECT revision.id, revision.created_at, revision.staff_id, revision.approver_id, revision.reason,
         CASE WHEN NOT revision.is_void THEN coalesce(payment.kind, 'correction')
              WHEN revision.source_type = 'invoice' THEN 'cancellation' ELSE 'void' END kind,
         iif(revision.is_void, NULL, revision.id) revision_id,
         (SELECT id FROM document_revisions earlier WHERE ${EARLIER_REVISION}
          ORDER BY created_at DESC, device_id DESC LIMIT 1) previous_revision_id,
         NULL amount_paise, NULL stage
  FROM document_revisions revision LEFT JOIN payments payment ON payment.revision_id = revision.id
  WHERE revision.reason IS NOT NULL AND revision.created_at BETWEEN $fromMs AND $createdAt`;

// An invoice is always dated in the month in which its revision was saved. A correction that keeps
// a reduction does not list it again.
const selectReductions = (kind) => `
  SELECT revision.id || '${kind}', revision.created_at, revision.staff_id, revision.approver_id,
         NULL, '${kind}', revision.id, NULL, invoice.${kind}_paise, NULL
  FROM invoices invoice CROSS JOIN document_revisions revision ON revision.id = invoice.revision_id
  WHERE invoice.business_date >= $fromDate AND invoice.business_date < $nextMonthDate
    AND invoice.${kind}_paise > 0 AND NOT EXISTS (
      SELECT 1 FROM document_revisions earlier CROSS JOIN invoices ON invoices.revision_id = earlier.id
      WHERE ${EARLIER_REVISION} AND invoices.${kind}_paise = invoice.${kind}_paise
    )`;

const selectStageEvents = (kind, condition) => `
  SELECT event.id, event.created_at, event.staff_id, event.approver_id, event.reason,
         '${kind}', summary.revision_id, NULL, event.owed_paise, event.stage
  FROM stage_events event CROSS JOIN order_summaries summary USING (order_id)
  WHERE ${condition} AND event.created_at BETWEEN $fromMs AND $createdAt`;

const SELECT_ACTIVITY = `
  WITH activity AS (
    ${SELECT_AMENDMENTS}
    UNION ALL ${selectReductions("discount")}
    UNION ALL ${selectReductions("below_list")}
    UNION ALL ${selectStageEvents("step_back", "event.reason IS NOT NULL")}
    UNION ALL ${selectStageEvents("unpaid_delivery", "event.owed_paise > 0")}
  )
  SELECT activity.id, activity.created_at, activity.kind, activity.reason, activity.stage,
         activity.amount_paise, author.name staff_name, approver.name approver_name,
         coalesce(activity.revision_id, previous_revision_id) revision_id,
         coalesce(invoice.total_paise, expense.amount_paise, transfer.amount_paise) previous_amount_paise
  FROM activity
  CROSS JOIN staff author ON author.id = activity.staff_id
  LEFT JOIN staff approver ON approver.id = activity.approver_id
  LEFT JOIN invoices invoice ON invoice.revision_id = previous_revision_id
  LEFT JOIN expenses expense ON expense.revision_id = previous_revision_id
  LEFT JOIN transfers transfer ON transfer.revision_id = previous_revision_id
  WHERE (activity.created_at, activity.id) < ($createdAt, $id)
    AND ($kind IS NULL OR activity.kind = $kind)
  ORDER BY activity.created_at DESC, activity.id DESC LIMIT ${PAGE_SIZE}`;

/**
 * Returns a page of the actions that an owner reviews, newest first: `{ id, kind, createdAt,
 * staffName, approverName, reason, amountPaise, previousAmountPaise, stage, document }`.
 * @param {{ month?: string, kind?: string, cursor?: object }} [input] `month` is any date in the
 *   month and defaults to today. `kind` is correction, cancellation, void, refund, write_off,
 *   discount, below_list, unpaid_delivery or step_back.
 */
export const listActivity = (context, { month, kind, cursor } = {}) =>
  runRead(context, PERMISSIONS.manageBusiness, async (reader) => {
    const fromDate = getMonthStart(month ?? reader.today);
    const nextMonthDate = addMonths(fromDate, 1);
    const actions = await reader.all(SELECT_ACTIVITY, {
      kind,
      fromDate,
      nextMonthDate,
      fromMs: getDayStartMs(fromDate),
      ...(cursor ?? { createdAt: getDayStartMs(nextMonthDate), id: "" }),
    });
    const rows = (await attachDocuments(reader, actions)).map((action) => ({
      ...action,
      amountPaise: action.amountPaise ?? action.document.amountPaise,
    }));
    return createPage(rows, ({ createdAt, id }) => ({ createdAt, id }));
  });
