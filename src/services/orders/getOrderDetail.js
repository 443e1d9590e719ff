import { groupBy } from "../../utils/collections";
import { runRead } from "../database/runService";
import { listOrderGarments } from "../garments/garmentRows";
import { canServeCustomers, PERMISSIONS } from "../permissions";
import { RuleError } from "../RuleError";
import { getOrderActions } from "./orderActions";
import { getDateParameters, ORDER_IS_UNCLAIMED } from "./orderFilters";
import { getOrderColumns } from "./orderPages";

const selectOrder = async (reader, orderId) => {
  const order = await reader.get(
    `SELECT ${getOrderColumns(reader)}, ${ORDER_IS_UNCLAIMED} is_unclaimed,
            (SELECT note FROM orders WHERE id = $orderId) note,
            (SELECT name FROM stores WHERE id = store_id) store_name,
            store_id = $storeId is_in_active_store
     FROM order_summaries WHERE order_id = $orderId`,
    { ...getDateParameters(reader.today), orderId, storeId: reader.storeId },
  );
  if (!order) throw new RuleError("ORDER_NOT_FOUND");
  return order;
};

const selectCustomer = (reader, customerId) =>
  reader.get(
    "SELECT starch, packing, fragrance, notes, iif(?, phone, NULL) phone FROM customers WHERE id = ?",
    [canServeCustomers(reader), customerId],
  );

const selectGarmentsWithPhotos = async (reader, orderId) => {
  const garments = await listOrderGarments(reader, orderId);
  const photos = await reader.all(
    `SELECT id, order_id, tag_code, kind, note, taken_at FROM garment_photos
     WHERE order_id = ? AND deleted_at IS NULL ORDER BY taken_at`,
    [orderId],
  );
  const photosByTagCode = groupBy(photos, (photo) => photo.tagCode);
  return garments.map((garment) => ({
    ...garment,
    photos: photosByTagCode.get(garment.tagCode) ?? [],
  }));
};

const selectPayments = (reader, orderId) =>
  reader.all(
    `SELECT source_id payment_id, kind, method, amount_paise, is_advance, business_date, created_at,
            iif(kind = 'refund', amount_paise, -amount_paise) balance_change_paise,
            (SELECT name FROM staff WHERE id = staff_id) staff_name,
            (SELECT sum(amount_paise) FROM payments
             WHERE payment_group_id = payment.payment_group_id) group_amount_paise
     FROM current_payments payment WHERE order_id = ? AND (amount_paise > 0 OR kind = 'payment')
     ORDER BY created_at, is_advance DESC, kind`,
    [orderId],
  );

/**
 * Returns an order of any store: its list row, `note`, `storeName`, `customer` (preferences and
 * phone), `garments` with their `photos`, `payments`, and the `actions` open to the staff member.
 * Workshop staff get no amounts, payments or phone number.
 * @param {{ orderId: string }} input
 */
export const getOrderDetail = (context, { orderId }) =>
  runRead(context, PERMISSIONS.trackGarments, async (reader) => {
    const summary = await selectOrder(reader, orderId);
    const order = {
      ...summary,
      customer: await selectCustomer(reader, summary.customerId),
      garments: await selectGarmentsWithPhotos(reader, orderId),
      payments: canServeCustomers(reader) ? await selectPayments(reader, orderId) : [],
    };
    return { ...order, actions: getOrderActions(reader.staff, order) };
  });
