import { runWrite } from "../database/runService";
import { getEditableOrder, requireNotCancelled } from "../orders/orderSummaries";
import { PERMISSIONS } from "../permissions";
import { RuleError } from "../RuleError";
import { appendStageEvents, selectGarments } from "./stageEvents";

/** As `deliverGarments`, inside a transaction that is already open. `order` is a fresh summary. */
export const writeDelivery = async (transaction, order, tagCodes) => {
  requireNotCancelled(order);
  const garments = await selectGarments(transaction, order.orderId, tagCodes);
  const undelivered = garments.filter((garment) => garment.stage !== "delivered");
  if (undelivered.length === 0)
    throw new RuleError("STAGE_ALREADY_REACHED", { stage: "delivered" });
  const count = undelivered.filter((garment) => garment.stage !== "packed").length;
  if (count > 0) throw new RuleError("GARMENTS_NOT_PACKED", { count });

  const event = {
    stage: "delivered",
    tagCodes: undelivered.map((garment) => garment.tagCode),
    owedPaise: Math.max(order.balancePaise, 0),
  };
  return appendStageEvents(transaction, order.orderId, [event]);
};

/**
 * Hands packed garments over. Any balance stays owed, and the event records it.
 * @param {{ orderId: string, tagCodes?: string[] }} input `tagCodes` defaults to every garment.
 * @returns {Promise<object>} The order's summary.
 */
export const deliverGarments = (context, { orderId, tagCodes }) =>
  runWrite(context, PERMISSIONS.serveCustomers, async (transaction) =>
    writeDelivery(transaction, await getEditableOrder(transaction, orderId), tagCodes),
  );
