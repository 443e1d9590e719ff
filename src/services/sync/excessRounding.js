// One device can round a cash payment while another corrects the total by less than the rounding.
import { runWrite } from "../database/runService";
import { calculateExcessRounding, settleRounding } from "../payments/settleRounding";
import { PERMISSIONS } from "../permissions";

/**
 * Undoes the rounding that merged orders no longer need, in the name of whoever last revised the
 * invoice. Call it only after a complete pull.
 */
export const settleExcessRounding = (session) =>
  runWrite(session, PERMISSIONS.public, async (transaction) => {
    const orders = await transaction.all(
      `SELECT summary.*, revision.staff_id
       FROM order_summaries summary INDEXED BY unsettled_orders
       CROSS JOIN document_revisions revision ON revision.id = summary.revision_id
       WHERE balance_paise <> 0 AND round_off_paise <> 0`,
    );
    for (const order of orders) {
      if (calculateExcessRounding(order) === 0) continue;
      await settleRounding({ ...transaction, staff: { id: order.staffId } }, order.orderId);
    }
  });
