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
 * Returns what is owed on one order, or on all of a customer's. `owedPaise` covers every store;
 * `balancePaise` and `orders` (unpaid summaries, oldest first) are what the active store can take.
 * @param {{ orderId?: string, customerId?: string }} input One of the two.
 * @returns {Promise<{ customerName: string, invoiceNo?: string, rack?: string, owedPaise: number,
 *   balancePaise: number, orders: object[],
 *   otherStoreDues: { storeId: string, storeName: string, owedPaise: number }[] }>}
 */
export const getPaymentDue = (context, input) =>
  runRead(context, PERMISSIONS.serveCustomers, async (reader) => {
    const { orderId } = input;
    const { customerId, invoiceNo, rack } = orderId
      ? await getOrderSummary(reader, orderId)
      : input;
    const { name: customerName } = await getCustomerRow(reader, customerId);
    const unpaidOrders = await listUnpaidOrders(reader, customerId);
    const orders = unpaidOrders.filter((order) => !orderId || order.orderId === orderId);
    const otherStoreDues = await listOtherStoreDues(reader, { customerId, orderId });

    const balancePaise = sumBy(orders, (order) => order.balancePaise);
    const owedPaise = balancePaise + sumBy(otherStoreDues, (storeDue) => storeDue.owedPaise);
    return { customerName, invoiceNo, rack, owedPaise, balancePaise, orders, otherStoreDues };
  });
