import { sumBy } from "../../utils/collections";
import { runRead } from "../database/runService";
import { STAGES } from "../garments/stages";
import { ACCOUNT_IDS } from "../ledger/accounts";
import { getAccountBalance } from "../ledger/balances";
import { getDateParameters, ORDER_FILTERS, ORDER_IS_OVERDUE } from "../orders/orderFilters";
import { canServeCustomers, PERMISSIONS, requireStoreAccess } from "../permissions";

const countOrders = async (reader) => {
  const rows = await reader.all(
    `SELECT stage, count(*) order_count, sum(${ORDER_IS_OVERDUE}) overdue_count
     FROM order_summaries INDEXED BY open_orders
     WHERE status = 'open' AND store_id = $storeId GROUP BY stage
     UNION ALL
     SELECT 'delivered', count(*), 0 FROM order_summaries INDEXED BY delivered_orders
     WHERE ${ORDER_FILTERS.deliveredToday.condition} AND store_id = $storeId`,
    { storeId: reader.storeId, ...getDateParameters(reader.today) },
  );
  const getOrderCount = (stage) => rows.find((row) => row.stage === stage)?.orderCount ?? 0;
  return {
    stageCounts: Object.fromEntries(STAGES.map((stage) => [stage, getOrderCount(stage)])),
    overdueCount: sumBy(rows, (row) => row.overdueCount),
  };
};

const getAmounts = async (reader) => {
  const { storeId, today } = reader;
  // An invoice debits Receivables with its total, tax included, and a credit note reverses that.
  const sales = await reader.get(
    `SELECT debit_paise - credit_paise total_paise FROM daily_account_totals
     WHERE business_date = ? AND store_id = ? AND account_id = ? AND source_type = 'invoice'`,
    [today, storeId, ACCOUNT_IDS.receivables],
  );
  return {
    salesPaise: sales?.totalPaise ?? 0,
    cashPaise: await getAccountBalance(reader, { accountId: ACCOUNT_IDS.cash, storeId }),
  };
};

/**
 * Returns today's figures for the active store. Stage counts are of open orders, except that
 * `delivered` counts today's. `amounts` is null for staff who may not see money.
 * @returns {Promise<{ stageCounts: Object<string, number>, overdueCount: number,
 *   amounts: ?{ salesPaise: number, cashPaise: number } }>}
 */
export const getHomeSummary = (context) =>
  runRead(context, PERMISSIONS.trackGarments, async (reader) => {
    requireStoreAccess(reader, reader.storeId);
    return {
      ...(await countOrders(reader)),
      amounts: canServeCustomers(reader) ? await getAmounts(reader) : null,
    };
  });
