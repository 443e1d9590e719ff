import { sumBy } from "../../utils/collections";
import { getFinancialYearStart } from "../../utils/dates";
import { listAccountMovements } from "../ledger/balances";
import { isProfitAccount } from "./profitAndLoss";
import { runReport } from "./scope";

/** No entry closes a year, so this row is computed and has no account behind it. */
export const EARLIER_PROFIT = { computedName: "earlierProfit", name: "Profit of earlier years" };

/** Moves what income and expense accounts held before the financial year into one equity row. */
const closeEarlierYears = async (reader, movements, input) => {
  const fromDate = getFinancialYearStart(input.fromDate);
  const yearMovements =
    fromDate === input.fromDate
      ? movements
      : await listAccountMovements(reader, { ...input, fromDate });
  const getClosedAmount = ({ accountId }) =>
    yearMovements.find((account) => account.accountId === accountId).openingPaise;

  const profitAccounts = movements.filter(isProfitAccount);
  const closedPaise = sumBy(profitAccounts, getClosedAmount);
  return [
    ...movements.filter((account) => !isProfitAccount(account)),
    {
      ...EARLIER_PROFIT,
      type: "equity",
      openingPaise: closedPaise,
      debitPaise: 0,
      creditPaise: 0,
      closingPaise: closedPaise,
    },
    ...profitAccounts.map((account) => ({
      ...account,
      openingPaise: account.openingPaise - getClosedAmount(account),
      closingPaise: account.closingPaise - getClosedAmount(account),
    })),
  ];
};

/** Puts a balance (debits minus credits) on its side. */
export const splitBalance = (balancePaise) => ({
  debitPaise: Math.max(balancePaise, 0),
  creditPaise: Math.max(-balancePaise, 0),
});

const sumSides = (rows) => ({
  debitPaise: sumBy(rows, (row) => row.debitPaise),
  creditPaise: sumBy(rows, (row) => row.creditPaise),
});

/**
 * Returns each account that has a balance or a movement, as `listAccountMovements` does. Income
 * and expense accounts start at zero on the 1 April on or before `fromDate`.
 * @param {import("./scope").ReportInput} [input]
 * @returns {Promise<{ rows: object[], totals: object, isBalanced: boolean }>} `totals` has
 *   `opening`, `movement` and `closing`, each `{ debitPaise, creditPaise }`.
 */
export const getTrialBalance = (context, input = {}) =>
  runReport(context, input, async (reader) => {
    const movements = await listAccountMovements(reader, input);
    const accounts = input.fromDate ? await closeEarlierYears(reader, movements, input) : movements;
    const rows = accounts.filter((row) => row.openingPaise || row.debitPaise || row.creditPaise);
    const totals = {
      opening: sumSides(rows.map((row) => splitBalance(row.openingPaise))),
      movement: sumSides(rows),
      closing: sumSides(rows.map((row) => splitBalance(row.closingPaise))),
    };
    const isBalanced = Object.values(totals).every((sum) => sum.debitPaise === sum.creditPaise);
    return { rows, totals, isBalanced };
  });
