import { addDays } from "../../utils/dates";
import { getDateBounds } from "../../utils/periods";

/**
 * Returns an account's debits minus credits, in paise. The cost grows with the days since
 * `beforeDate`, not with history.
 * @param {{ accountId: string, storeId?: string, beforeDate?: string }} input Without `storeId`,
 *   all stores; without `beforeDate`, the current balance.
 */
export const getAccountBalance = async (reader, { accountId, storeId, beforeDate }) => {
  const filter = "account_id = $accountId AND ($storeId IS NULL OR store_id = $storeId)";
  const { balancePaise } = await reader.get(
    `SELECT (SELECT coalesce(sum(debit_paise - credit_paise), 0) FROM account_totals
             WHERE ${filter})
          - (SELECT coalesce(sum(debit_paise - credit_paise), 0) FROM daily_account_totals
             WHERE business_date >= $beforeDate AND ${filter}) AS balance_paise`,
    { accountId, storeId, beforeDate },
  );
  return balancePaise;
};

/**
 * Returns each account that has postings, with its movement in a period. Opening and closing are
 * debits minus credits. It works back from the all-time totals, so it reads no day before
 * `fromDate`, and no day at all for all time.
 * @param {{ fromDate?: string, toDate?: string, storeId?: string }} input Inclusive; each optional.
 * @returns {Promise<{ accountId: string, code: string, name: string, type: string,
 *   isBuiltIn: boolean, openingPaise: number, debitPaise: number, creditPaise: number,
 *   closingPaise: number }[]>}
 */
export const listAccountMovements = async (reader, { fromDate, toDate, storeId }) => {
  const selectSums = (tableName, condition) => `
    SELECT account_id, sum(debit_paise) debit_paise, sum(credit_paise) credit_paise
    FROM ${tableName} WHERE ${condition} AND ($storeId IS NULL OR store_id = $storeId)
    GROUP BY account_id`;
  const rows = await reader.all(
    `WITH all_time AS (${selectSums("account_totals", "TRUE")}),
          later AS (${selectSums("daily_account_totals", "business_date >= $nextDate")}),
          period AS (${selectSums("daily_account_totals", "business_date BETWEEN $fromDate AND $toDate")})
     SELECT account_id, account.code, account.name, account.type, account.is_built_in,
            all_time.debit_paise - coalesce(later.debit_paise, 0) cumulative_debit_paise,
            all_time.credit_paise - coalesce(later.credit_paise, 0) cumulative_credit_paise,
            coalesce(period.debit_paise, 0) debit_paise,
            coalesce(period.credit_paise, 0) credit_paise
     FROM all_time LEFT JOIN later USING (account_id) LEFT JOIN period USING (account_id)
     JOIN accounts account ON account.id = account_id
     ORDER BY account.code, account.name`,
    {
      storeId,
      fromDate,
      toDate: getDateBounds({ toDate }).toDate,
      nextDate: toDate && addDays(toDate, 1),
    },
  );
  return rows.map(({ cumulativeDebitPaise, cumulativeCreditPaise, ...row }) => {
    const debitPaise = fromDate ? row.debitPaise : cumulativeDebitPaise;
    const creditPaise = fromDate ? row.creditPaise : cumulativeCreditPaise;
    const closingPaise = cumulativeDebitPaise - cumulativeCreditPaise;
    const openingPaise = closingPaise - debitPaise + creditPaise;
    return { ...row, openingPaise, debitPaise, creditPaise, closingPaise };
  });
};
