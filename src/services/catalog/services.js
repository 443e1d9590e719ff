// The services that the shop sells, such as dry cleaning.
import { normalizeCode } from "../../utils/tagCodes";
import { getExistingRow, requireUnusedName } from "../business/settingsRows";
import { createId } from "../database/ids";
import { insertRow, updateRow } from "../database/rows";
import { runWrite } from "../database/runService";
import { EXPRESS_SERVICE } from "../orders/expressService";
import { PERMISSIONS } from "../permissions";
import { RuleError } from "../RuleError";
import { SAC_BY_CATEGORY } from "../tax/gst";
import { validateAmount, validateChoice, validateName } from "../validation";
import { getOuterSortOrder, removeCatalogRow } from "./catalogRows";
import { deleteOwnPrices } from "./prices";

export const SERVICE_CATEGORIES = Object.keys(SAC_BY_CATEGORY);
export const SERVICE_UNITS = ["piece", "kg"];
/** Every Services Accounting Code is in chapter 99. */
const SAC_PATTERN = /^99\d{4}$/;

const validateService = async (reader, input, serviceId) => {
  const name = validateName(input.name);
  await requireUnusedName(reader, "services", { id: serviceId, name });
  const category = validateChoice(input.category, SERVICE_CATEGORIES, "category");
  const sac = normalizeCode(input.sac) || SAC_BY_CATEGORY[category];
  if (!SAC_PATTERN.test(sac)) throw new RuleError("SAC_INVALID", {}, "sac");
  return {
    name,
    category,
    sac,
    unit: validateChoice(input.unit, SERVICE_UNITS, "unit"),
    defaultPricePaise: validateAmount(input.defaultPricePaise, "defaultPricePaise"),
    isActive: input.isActive ?? true,
  };
};

const requireEditableService = (serviceId) => {
  if (serviceId === EXPRESS_SERVICE.id) throw new RuleError("CHOICE_REQUIRED", {}, "serviceId");
};

const requireAnotherActiveService = async (reader, serviceId) => {
  const other = await reader.get("SELECT id FROM services WHERE is_active AND id <> ?", [
    serviceId,
  ]);
  if (!other) throw new RuleError("LAST_SERVICE");
};

/**
 * @param {{ name: string, category: string, unit: "piece" | "kg", defaultPricePaise: number,
 *   sac?: string, isActive?: boolean }} input A blank `sac` takes the category's.
 * @returns {Promise<object>} The `services` row.
 */
export const createService = (context, input) =>
  runWrite(context, PERMISSIONS.manageBusiness, async (transaction) =>
    insertRow(transaction, "services", {
      ...(await validateService(transaction, input, null)),
      id: createId(transaction),
      sortOrder: await getOuterSortOrder(transaction, "services"),
    }),
  );

/**
 * Changes the given fields of `createService`. Changing `unit` deletes the garment prices under the
 * service, because a price per piece is not a price per kg.
 * @param {{ serviceId: string }} input
 * @returns {Promise<object>} The `services` row.
 */
export const updateService = (context, { serviceId, ...changes }) =>
  runWrite(context, PERMISSIONS.manageBusiness, async (transaction) => {
    requireEditableService(serviceId);
    const service = await getExistingRow(transaction, "services", serviceId);
    const fields = await validateService(transaction, { ...service, ...changes }, serviceId);
    if (!fields.isActive) await requireAnotherActiveService(transaction, serviceId);
    if (fields.unit !== service.unit) await deleteOwnPrices(transaction, serviceId);
    return updateRow(transaction, "services", serviceId, fields);
  });

/**
 * Deactivates a service that is on an invoice and deletes any other. Refuses the last service.
 * @param {{ serviceId: string }} input
 * @returns {Promise<{ hasHistory: boolean }>}
 */
export const removeService = (context, { serviceId }) =>
  runWrite(context, PERMISSIONS.manageBusiness, async (transaction) => {
    requireEditableService(serviceId);
    await requireAnotherActiveService(transaction, serviceId);
    return removeCatalogRow(transaction, "services", serviceId);
  });
