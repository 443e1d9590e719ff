import { BASIS_POINTS_PER_WHOLE } from "../../utils/decimal";
import { multiplyAndRound } from "../../utils/money";
import { validateRate } from "../business/businessFields";
import { getExistingRow } from "../business/settingsRows";
import { deriveId } from "../database/ids";
import { insertRow, updateRow } from "../database/rows";
import { runWrite } from "../database/runService";
import { PERMISSIONS } from "../permissions";
import { RuleError } from "../RuleError";
import { validateAmount, validateChoice } from "../validation";

/** Raised prices are rounded to ₹1, ₹5 or ₹10. */
export const ROUNDING_STEPS_PAISE = [100, 500, 1000];

/** Two devices that price the same item derive one id, so the later edit replaces the other. */
export const derivePriceId = (serviceId, garmentTypeId) =>
  deriveId("price", serviceId, garmentTypeId);

const writeOwnPrice = async (transaction, { serviceId, garmentTypeId, pricePaise }) => {
  const id = derivePriceId(serviceId, garmentTypeId);
  const stored = await transaction.get("SELECT id FROM prices WHERE id = ?", [id]);
  if (pricePaise === null) {
    if (stored) await updateRow(transaction, "prices", id, { deletedAt: transaction.now });
    return;
  }
  validateAmount(pricePaise, "pricePaise");
  if (stored) await updateRow(transaction, "prices", id, { pricePaise, deletedAt: null });
  else await insertRow(transaction, "prices", { id, serviceId, garmentTypeId, pricePaise });
};

const writePrice = (transaction, price) =>
  price.garmentTypeId
    ? writeOwnPrice(transaction, price)
    : updateRow(transaction, "services", price.serviceId, {
        defaultPricePaise: validateAmount(price.pricePaise, "pricePaise"),
      });

/** Deletes every garment type's own price under a service. */
export const deleteOwnPrices = async (transaction, serviceId) => {
  const prices = await transaction.all(
    "SELECT id FROM prices WHERE service_id = ? AND deleted_at IS NULL",
    [serviceId],
  );
  for (const { id } of prices)
    await updateRow(transaction, "prices", id, { deletedAt: transaction.now });
};

/**
 * Saves edits to the price list, all or none.
 * @param {{ prices: { serviceId: string, garmentTypeId: ?string, pricePaise: ?number }[] }} input
 *   A null `garmentTypeId` sets the service's default price. A null `pricePaise` deletes the garment
 *   type's own price.
 */
export const setPrices = (context, { prices }) =>
  runWrite(context, PERMISSIONS.manageBusiness, async (transaction) => {
    for (const price of prices) {
      await getExistingRow(transaction, "services", price.serviceId);
      if (price.garmentTypeId)
        await getExistingRow(transaction, "garment_types", price.garmentTypeId);
      await writePrice(transaction, price);
    }
  });

/** Returns the raised price in paise, at the nearest `roundingStepPaise` but never lowered. */
export const calculateRaisedPrice = (pricePaise, { raiseBasisPoints, roundingStepPaise }) => {
  const stepCount = multiplyAndRound(
    pricePaise,
    BASIS_POINTS_PER_WHOLE + raiseBasisPoints,
    BASIS_POINTS_PER_WHOLE * roundingStepPaise,
  );
  return Math.max(pricePaise, stepCount * roundingStepPaise);
};

/**
 * Raises the default and garment prices of one service, or of all without `serviceId`.
 * @param {{ raiseBasisPoints: number, roundingStepPaise?: number, serviceId?: ?string }} input
 * @returns {Promise<{ changedCount: number }>}
 */
export const raisePrices = (context, input) =>
  runWrite(context, PERMISSIONS.manageBusiness, async (transaction) => {
    const { raiseBasisPoints, roundingStepPaise = ROUNDING_STEPS_PAISE[0], serviceId } = input;
    if (validateRate(raiseBasisPoints, "raiseBasisPoints") === 0) {
      throw new RuleError("RAISE_ZERO", {}, "raiseBasisPoints");
    }
    validateChoice(roundingStepPaise, ROUNDING_STEPS_PAISE, "roundingStepPaise");

    const prices = await transaction.all(
      `WITH service AS (SELECT * FROM services
                        WHERE deleted_at IS NULL AND ($serviceId IS NULL OR id = $serviceId))
       SELECT id service_id, NULL garment_type_id, default_price_paise price_paise FROM service
       UNION ALL
       SELECT service_id, garment_type_id, price_paise FROM prices
       WHERE deleted_at IS NULL AND service_id IN (SELECT id FROM service)
         AND garment_type_id IN (SELECT id FROM garment_types WHERE deleted_at IS NULL)`,
      { serviceId },
    );
    let changedCount = 0;
    for (const price of prices) {
      const pricePaise = calculateRaisedPrice(price.pricePaise, {
        raiseBasisPoints,
        roundingStepPaise,
      });
      if (pricePaise === price.pricePaise) continue;
      await writePrice(transaction, { ...price, pricePaise });
      changedCount += 1;
    }
    return { changedCount };
  });
