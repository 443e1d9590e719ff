import { sumBy } from "../../utils/collections";
import { getCustomerRow } from "../customers/customerRows";
import { runRead } from "../database/runService";
import { getOrderSummary } from "../orders/orderSummaries";
import { PERMISSIONS } from "../permissions";
import { listUnpaidOrders } from "./recordPayment";

const listOtherStoreDues = (reader, { customerId, orderId }) =>
  reader.all(
    `SELECT store.id store_id, store.name store_name, sum(balance_paise) owed_paise
     FROM order_summaries CROSS JOIN stores store ON store.id = store_id
     WHERE customer_id = $customerId AND balance_paise <> 0 AND balance_paise > 0
       AND store_id <> $storeId AND ($orderId IS NULL OR order_id = $orderId)
     GROUP BY store.id ORDER BY store.name`,
    { customerId, orderId, storeId: reader.storeId },
  );

/**
 * Returns what can be paid in the active store, for one order or for all of a customer's.
 * @param {{ orderId?: string, customerId?: string }} input One of the two.
 * @returns {Promise<{ customerName: string, invoiceNo: ?string, balancePaise: number,
 *   orders: object[], otherStoreDues: { storeId: string, storeName: string, owedPaise: number }[] }>}
 *   `orders` are the unpaid summaries, oldest first.
 */
export const getPaymentDue = (context, input) =>
  runRead(context, PERMISSIONS.serveCustomers, async (reader) => {
    const { orderId } = input;
    const { customerId, invoiceNo = null } = orderId
      ? await getOrderSummary(reader, orderId)
      : input;
    const customer = await getCustomerRow(reader, customerId);
    const unpaidOrders = await listUnpaidOrders(reader, customerId);
    const orders = unpaidOrders.filter((order) => !orderId || order.orderId === orderId);
    return {
      customerName: customer.name,
      invoiceNo,
      orders,
      balancePaise: sumBy(orders, (order) => order.balancePaise),
      otherStoreDues: await listOtherStoreDues(reader, { customerId, orderId }),
    };
  });
