import { sumBy } from "../../utils/collections";
import { getFinancialYearStart } from "../../utils/dates";
import { listAccountMovements } from "../ledger/balances";
import { EARLIER_PROFIT, isProfitAccount } from "../ledger/financialYear";
import { calculateProfitAndLoss } from "./profitAndLoss";
import { runReport } from "./scope";

const CURRENT_PROFIT = { computedName: "currentProfit", name: "Profit of this financial year" };

const createSection = (rows) => ({
  rows: rows.filter((row) => row.amountPaise !== 0),
  totalPaise: sumBy(rows, (row) => row.amountPaise),
});

const listBalances = (movements, type) =>
  movements
    .filter((account) => account.type === type)
    .map(({ accountId, name, closingPaise }) => ({
      accountId,
      name,
      amountPaise: type === "asset" ? closingPaise : -closingPaise,
    }));

/**
 * Returns the balances at the end of `toDate`, which defaults to today. Each section is
 * `{ rows, totalPaise }`; a row has `name`, `amountPaise`, and `accountId` or `computedName`.
 * @param {import("./scope").ReportInput} [input]
 * @returns {Promise<{ assets: object, liabilities: object, equity: object }>}
 */
export const getBalanceSheet = (context, input = {}) =>
  runReport(context, input, async (reader, { storeId }) => {
    const toDate = input.toDate ?? reader.today;
    const fromDate = getFinancialYearStart(toDate);
    const movements = await listAccountMovements(reader, { fromDate, toDate, storeId });
    const profitAccounts = movements.filter(isProfitAccount);
    return {
      assets: createSection(listBalances(movements, "asset")),
      liabilities: createSection(listBalances(movements, "liability")),
      equity: createSection([
        ...listBalances(movements, "equity"),
        { ...EARLIER_PROFIT, amountPaise: sumBy(profitAccounts, (row) => -row.openingPaise) },
        { ...CURRENT_PROFIT, amountPaise: calculateProfitAndLoss(movements).profitPaise },
      ]),
    };
  });
