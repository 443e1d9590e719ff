// Revenue is what the Sales account receives: before tax, after discounts and credit notes.
import { addMonths, getMonthEnd, getMonthStart } from "../../utils/dates";
import { SELECT_REVERSALS } from "./salesQueries";
import { IN_SCOPE, IN_STORE, runReport } from "./scope";

/** Returns the change in percent to one decimal, or null when there is no revenue to compare to. */
const calculateGrowthPercent = (revenuePaise, previousPaise) =>
  previousPaise > 0
    ? Math.round(((revenuePaise - previousPaise) * 1000) / previousPaise) / 10
    : null;

/**
 * Returns the revenue of `monthCount` months, oldest first. A month is named by its first day.
 * @param {{ lastMonth: string, monthCount: number, storeId?: ?string }} input
 * @returns {Promise<{ firstSaleDate: ?string, months: { month: string, revenuePaise: number,
 *   growthPercent: ?number, isIncomplete: boolean }[] }>}
 */
export const getMonthlyRevenue = (context, { lastMonth, monthCount, storeId }) => {
  const period = { fromDate: addMonths(lastMonth, -monthCount), toDate: getMonthEnd(lastMonth) };
  return runReport(context, { ...period, storeId }, async (reader, scope) => {
    const sums = await reader.all(
      `SELECT substr(business_date, 1, 8) || '01' month, sum(taxable_paise) revenue_paise
       FROM daily_sales WHERE ${IN_SCOPE} GROUP BY month`,
      scope,
    );
    const { firstSaleDate } = await reader.get(
      `SELECT min(business_date) first_sale_date FROM daily_sales WHERE ${IN_STORE}`,
      scope,
    );
    const getRevenue = (month) => sums.find((sum) => sum.month === month)?.revenuePaise ?? 0;
    const months = Array.from({ length: monthCount }, (_, index) => {
      const month = addMonths(period.fromDate, index + 1);
      return {
        month,
        revenuePaise: getRevenue(month),
        growthPercent: calculateGrowthPercent(getRevenue(month), getRevenue(addMonths(month, -1))),
        isIncomplete: month === getMonthStart(reader.today),
      };
    });
    return { firstSaleDate, months };
  });
};

/**
 * Ranks services by revenue, under their current names. The rows add up to Sales.
 * @param {import("./scope").ReportInput} input
 * @returns {Promise<{ serviceId: string, name: string, revenuePaise: number }[]>}
 */
export const listServiceRevenue = (context, input) =>
  runReport(context, input, (reader, scope) =>
    reader.all(
      `SELECT service_id, name, revenue_paise FROM (
         SELECT service_id, sum(taxable_paise) revenue_paise FROM daily_sales WHERE ${IN_SCOPE}
         GROUP BY service_id HAVING revenue_paise <> 0
       ) CROSS JOIN services ON services.id = service_id ORDER BY revenue_paise DESC, name`,
      scope,
    ),
  );

/**
 * Ranks the `limit` customers with the most revenue.
 * @param {import("./scope").ReportInput & { limit: number }} input
 * @returns {Promise<{ customerId: string, name: string, revenuePaise: number }[]>}
 */
export const listTopCustomers = (context, input) =>
  runReport(context, input, (reader, scope) =>
    reader.all(
      `SELECT customer_id, name, revenue_paise FROM (
         SELECT customer_id, sum(amount_paise) revenue_paise FROM (
           SELECT customer_id, subtotal_paise - discount_paise amount_paise
           FROM invoices WHERE ${IN_SCOPE} AND invoice_series IS NOT NULL
           UNION ALL
           SELECT customer_id, sign * (subtotal_paise - discount_paise)
           FROM (${SELECT_REVERSALS}) CROSS JOIN invoices USING (revision_id)
         ) GROUP BY customer_id HAVING revenue_paise > 0 ORDER BY revenue_paise DESC LIMIT $limit
       ) CROSS JOIN customers ON customers.id = customer_id ORDER BY revenue_paise DESC, name`,
      { ...scope, limit: input.limit },
    ),
  );
