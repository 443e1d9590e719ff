import { createId } from "../database/ids";
import { insertRows } from "../database/rows";
import { refreshOrderSummary } from "../orders/orderSummaries";
import { RuleError } from "../RuleError";

/**
 * Returns `{ tagCode, stage }` for the named garments of an order, or for all without `tagCodes`.
 * Throws TAG_NOT_FOUND if one of them is not on the order.
 */
export const selectGarments = async (reader, orderId, tagCodes) => {
  const garments = await reader.all(
    `SELECT tag_code, stage FROM garments WHERE order_id = $orderId
       AND ($tagCodes IS NULL OR tag_code IN (SELECT value FROM json_each($tagCodes)))
     ORDER BY line_index, piece_index`,
    { orderId, tagCodes },
  );
  if (garments.length === 0 || garments.length < new Set(tagCodes).size) {
    throw new RuleError("TAG_NOT_FOUND");
  }
  return garments;
};

/**
 * Appends `stage_events` rows by the signed-in staff member.
 * @param {{ stage: string, tagCodes: string[] }[]} events
 * @returns {Promise<object>} The order's new summary.
 */
export const appendStageEvents = async (transaction, orderId, events) => {
  const rows = events.map((event) => ({
    ...event,
    orderId,
    id: createId(transaction),
    staffId: transaction.staff.id,
    approverId: transaction.approverId,
    createdAt: transaction.now,
  }));
  await insertRows(transaction, "stage_events", rows);
  return refreshOrderSummary(transaction, orderId);
};
