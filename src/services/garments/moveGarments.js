import { runWrite } from "../database/runService";
import { getOrderSummary, requireNotCancelled } from "../orders/orderSummaries";
import { PERMISSIONS } from "../permissions";
import { RuleError } from "../RuleError";
import { validateChoice, validateReason } from "../validation";
import { appendStageEvents, selectGarments } from "./stageEvents";
import { getPreviousStage, getStageRank, WORKSHOP_STAGES } from "./stages";

/** Returns one event for each stage up to `targetStage` that some garment has not reached. */
const planStageEvents = (garments, targetStage) =>
  WORKSHOP_STAGES.filter((stage) => getStageRank(stage) <= getStageRank(targetStage))
    .map((stage) => ({
      stage,
      tagCodes: garments
        .filter((garment) => getStageRank(garment.stage) < getStageRank(stage))
        .map((garment) => garment.tagCode),
    }))
    .filter((event) => event.tagCodes.length > 0);

/** Workshop staff may not see amounts, so stage moves return only these fields of the summary. */
const pickProgress = ({ orderId, status, stage, rack }) => ({ orderId, status, stage, rack });

/** As `moveGarments`, inside a transaction that is already open. */
export const writeStageMove = async (transaction, input) => {
  const { orderId, tagCodes, includesSkippedStages } = input;
  const stage = validateChoice(input.stage, WORKSHOP_STAGES, "stage");
  requireNotCancelled(await getOrderSummary(transaction, orderId));
  const garments = await selectGarments(transaction, orderId, tagCodes);

  const events = planStageEvents(garments, stage);
  if (events.length === 0) {
    throw new RuleError("STAGE_ALREADY_REACHED", { stage: garments[0].stage });
  }
  if (events.length > 1 && !includesSkippedStages) {
    throw new RuleError("STAGE_SKIPPED", { stage: events[0].stage });
  }
  return pickProgress(await appendStageEvents(transaction, orderId, events));
};

/**
 * Moves garments one step forward to `stage`. Garments that have reached it are left alone.
 * @param {object} input
 * @param {string} input.orderId
 * @param {"washed" | "pressed" | "packed"} input.stage
 * @param {string[]} [input.tagCodes] Defaults to every garment of the order.
 * @param {boolean} [input.includesSkippedStages] Records each missing step too, instead of
 *   throwing STAGE_SKIPPED.
 * @returns {Promise<{ orderId: string, status: string, stage: string, rack: string }>}
 */
export const moveGarments = (context, input) =>
  runWrite(context, PERMISSIONS.trackGarments, (transaction) => writeStageMove(transaction, input));

/**
 * Moves a garment back one stage. It revokes only the events known here, so a later stage that
 * another device recorded meanwhile survives.
 * @param {{ orderId: string, tagCode: string, reason: string }} input
 * @returns {Promise<{ orderId: string, status: string, stage: string, rack: string }>}
 */
export const stepGarmentBack = (context, { orderId, tagCode, reason }) =>
  runWrite(context, PERMISSIONS.stepBack, async (transaction) => {
    requireNotCancelled(await getOrderSummary(transaction, orderId));
    const [garment] = await selectGarments(transaction, orderId, [tagCode]);
    const stage = getPreviousStage(garment.stage);
    if (!stage) throw new RuleError("STAGE_IS_FIRST");

    const revokedEvents = await transaction.all(
      `SELECT id FROM stage_events WHERE order_id = ? AND stage = ?
         AND ? IN (SELECT value FROM json_each(tag_codes))`,
      [orderId, garment.stage, tagCode],
    );
    const event = {
      stage,
      tagCodes: [tagCode],
      revokedEventIds: revokedEvents.map(({ id }) => id),
      reason: validateReason(reason),
    };
    return pickProgress(await appendStageEvents(transaction, orderId, [event]));
  });
