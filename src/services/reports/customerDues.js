import { sumFields } from "../../utils/collections";
import { DAY_MS, getDayStartMs } from "../../utils/dates";
import { ACCOUNT_IDS } from "../ledger/accounts";
import { IN_STORE, runReport } from "./scope";

/** Inclusive ranges of the days since an order was taken. `field` names the amount in a row. */
export const AGE_BUCKETS = [
  { field: "upTo30Paise", firstDay: 0, lastDay: 30 },
  { field: "upTo60Paise", firstDay: 31, lastDay: 60 },
  { field: "upTo90Paise", firstDay: 61, lastDay: 90 },
  { field: "over90Paise", firstDay: 91, lastDay: Number.MAX_SAFE_INTEGER },
];

export const DUES_FIELDS = [
  ...AGE_BUCKETS.map((bucket) => bucket.field),
  "overpaidPaise",
  "balancePaise",
];

const selectBucket = ({ field, firstDay, lastDay }) =>
  `sum(iif(age_days BETWEEN ${firstDay} AND ${lastDay}, max(balance_paise, 0), 0)) ${field}`;

/** An order's balance on a date is its current balance less the Receivables postings since. */
const SELECT_ORDER_BALANCES = `
  SELECT order_id, sum(balance_paise) balance_paise FROM (
    SELECT order_id, balance_paise FROM order_summaries WHERE balance_paise <> 0 AND ${IN_STORE}
    UNION ALL
    SELECT iif(source_type = 'payment',
               (SELECT order_id FROM payments WHERE revision_id = entry.revision_id), source_id),
           credit_paise - debit_paise
    FROM journal_entries entry CROSS JOIN journal_lines ON entry_id = entry.id
    WHERE business_date > $toDate AND ${IN_STORE} AND account_id = '${ACCOUNT_IDS.receivables}'
  ) GROUP BY order_id HAVING sum(balance_paise) <> 0`;

const SELECT_DUES = `
  WITH unsettled AS (
    SELECT customer_id, balance.balance_paise,
           max(CAST(($dayEndMs - created_at) / ${DAY_MS} AS INTEGER), 0) age_days
    FROM (${SELECT_ORDER_BALANCES}) balance CROSS JOIN order_summaries USING (order_id)
  )
  SELECT dues.*, name, phone FROM (
    SELECT customer_id, ${AGE_BUCKETS.map(selectBucket).join(", ")},
           sum(min(balance_paise, 0)) overpaid_paise, sum(balance_paise) balance_paise
    FROM unsettled GROUP BY customer_id
  ) dues CROSS JOIN customers ON customers.id = customer_id
  ORDER BY balance_paise DESC, name`;

/**
 * Returns what each customer owed at the end of `toDate` (default today), the largest balance
 * first. A row has `customerId`, `name`, `phone` and the `DUES_FIELDS`: the age buckets and the
 * negative `overpaidPaise` add up to `balancePaise`, whose total equals Receivables.
 * @param {import("./scope").ReportInput} [input]
 * @returns {Promise<{ rows: object[], totals: object }>}
 */
export const getCustomerDues = async (context, input = {}) => {
  const { database } = context;
  const today = await runReport(context, input, (reader) => reader.today);
  const toDate = input.toDate ?? today;
  const dayEndMs = getDayStartMs(toDate) + DAY_MS - 1;
  // A past date reads every entry since, which must not hold up the queue.
  const read = toDate < today ? database.readConcurrently : database.read;
  const rows = await read((reader) =>
    reader.all(SELECT_DUES, { toDate, dayEndMs, storeId: input.storeId }),
  );
  return { rows, totals: sumFields(rows, DUES_FIELDS) };
};
