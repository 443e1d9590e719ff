import { normalizeCode } from "../../utils/tagCodes";
import { runRead, runWrite } from "../database/runService";
import { PERMISSIONS } from "../permissions";
import { RuleError } from "../RuleError";
import { SELECT_ORDER_GARMENTS } from "./garmentRows";
import { writeStageMove } from "./moveGarments";

/** `writeStageMove` throws these before it writes anything. */
const OUTCOMES_BY_ERROR_CODE = {
  STAGE_ALREADY_REACHED: "repeated",
  STAGE_SKIPPED: "skipped",
  ORDER_CANCELLED: "cancelled",
};

const selectTag = async (reader, code) => {
  // Two offline devices can draw the same code; the open order is the one in the workshop.
  const tag = await reader.get(
    `SELECT order_id, tag_code FROM garments CROSS JOIN order_summaries USING (order_id)
     WHERE tag_code = ? ORDER BY status = 'open' DESC, created_at DESC LIMIT 1`,
    [normalizeCode(code)],
  );
  if (!tag) throw new RuleError("TAG_NOT_FOUND", {}, "code");
  return tag;
};

const selectScannedGarment = (reader, tag) =>
  reader.get(
    `SELECT garment.*, summary.rack, summary.is_express,
            customer.name customer_name, customer.notes customer_notes,
            customer.starch, customer.packing, customer.fragrance
     FROM (${SELECT_ORDER_GARMENTS}) garment
     CROSS JOIN order_summaries summary ON summary.order_id = $orderId
     CROSS JOIN customers customer ON customer.id = summary.customer_id
     WHERE garment.tag_code = $tagCode`,
    tag,
  );

const attemptStageMove = async (transaction, input) => {
  try {
    const order = await writeStageMove(transaction, input);
    return { outcome: "marked", isOrderPacked: order.stage === "packed" };
  } catch (error) {
    const outcome = OUTCOMES_BY_ERROR_CODE[error.code];
    if (!outcome) throw error;
    return { outcome, isOrderPacked: false };
  }
};

/**
 * Finds a tag in any store, or throws TAG_NOT_FOUND.
 * @param {{ code: string }} input As scanned or typed; case, spaces and hyphens are ignored.
 * @returns {Promise<{ orderId: string, tagCode: string }>}
 */
export const findTag = (context, { code }) =>
  runRead(context, PERMISSIONS.trackGarments, (reader) => selectTag(reader, code));

/**
 * Moves the garment with this code to `stage`. A refusal is returned as an outcome and not thrown,
 * because the workshop needs to see which garment it was. An unknown code throws TAG_NOT_FOUND.
 * @param {{ code: string, stage: string, includesSkippedStages?: boolean }} input
 * @returns {Promise<{ outcome: "marked" | "repeated" | "skipped" | "cancelled",
 *   isOrderPacked: boolean, garment: object }>} `isOrderPacked` is true for the order's last piece.
 */
export const markScannedTag = (context, { code, stage, includesSkippedStages }) =>
  runWrite(context, PERMISSIONS.trackGarments, async (transaction) => {
    const tag = await selectTag(transaction, code);
    const move = { orderId: tag.orderId, tagCodes: [tag.tagCode], stage, includesSkippedStages };
    const result = await attemptStageMove(transaction, move);
    return { ...result, garment: await selectScannedGarment(transaction, tag) };
  });
