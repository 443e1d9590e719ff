import { runRead } from "../database/runService";
import { EXPRESS_SERVICE } from "../orders/expressService";
import { PERMISSIONS } from "../permissions";

/**
 * Returns what the counter can sell, in display order.
 * @param {{ shouldIncludeInactive?: boolean }} [input]
 * @returns {Promise<{
 *   services: { id: string, name: string, category: string, unit: "piece" | "kg",
 *     defaultPricePaise: number, sac: string, isActive: boolean }[],
 *   garmentTypes: { id: string, name: string, icon: string, pieceCount: number,
 *     isActive: boolean }[],
 *   prices: { serviceId: string, garmentTypeId: string, pricePaise: number }[] }>}
 */
export const getCatalog = (context, { shouldIncludeInactive = false } = {}) =>
  runRead(context, PERMISSIONS.serveCustomers, async (reader) => {
    const isListed = "deleted_at IS NULL AND (is_active OR $shouldIncludeInactive)";
    const parameters = { shouldIncludeInactive, expressServiceId: EXPRESS_SERVICE.id };
    const services = await reader.all(
      `SELECT id, name, category, unit, default_price_paise, sac, is_active FROM services
       WHERE ${isListed} AND id <> $expressServiceId ORDER BY sort_order, id`,
      parameters,
    );
    const garmentTypes = await reader.all(
      `SELECT id, name, icon, piece_count, is_active FROM garment_types
       WHERE ${isListed} ORDER BY sort_order, id`,
      parameters,
    );
    const prices = await reader.all(
      `SELECT service_id, garment_type_id, price_paise FROM prices
       WHERE deleted_at IS NULL AND service_id IN (SELECT id FROM services WHERE ${isListed})
         AND garment_type_id IN (SELECT id FROM garment_types WHERE ${isListed})`,
      parameters,
    );
    return { services, garmentTypes, prices };
  });

/**
 * Returns a garment type's own price under a service, in paise, or null if it has none.
 * @param {object} catalog From `getCatalog`.
 * @returns {?number}
 */
export const findOwnPrice = (catalog, serviceId, garmentTypeId) =>
  catalog.prices.find(
    (price) => price.serviceId === serviceId && price.garmentTypeId === garmentTypeId,
  )?.pricePaise ?? null;

/**
 * Returns the list price in paise: the garment type's own price, else the service's default.
 * @param {object} catalog From `getCatalog`.
 * @returns {number}
 */
export const getListPrice = (catalog, serviceId, garmentTypeId) =>
  findOwnPrice(catalog, serviceId, garmentTypeId) ??
  catalog.services.find((service) => service.id === serviceId).defaultPricePaise;
