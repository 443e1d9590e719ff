import { sumBy } from "../../utils/collections";
import { listAccountMovements } from "../ledger/balances";
import { runReport } from "./scope";

/**
 * Returns the result of `getProfitAndLoss` from the rows of `listAccountMovements`.
 * @returns {{ salesPaise: number, expenses: object[], expensesPaise: number, profitPaise: number }}
 */
export const calculateProfitAndLoss = (movements) => {
  const salesPaise = sumBy(
    movements.filter((account) => account.type === "income"),
    (account) => account.creditPaise - account.debitPaise,
  );
  const expenses = movements
    .filter((account) => account.type === "expense" && account.debitPaise !== account.creditPaise)
    .map(({ accountId, name, debitPaise, creditPaise }) => ({
      accountId,
      name,
      amountPaise: debitPaise - creditPaise,
    }))
    .sort((left, right) => right.amountPaise - left.amountPaise);
  const expensesPaise = sumBy(expenses, (expense) => expense.amountPaise);
  return { salesPaise, expenses, expensesPaise, profitPaise: salesPaise - expensesPaise };
};

/**
 * Returns sales before tax less expenses, the largest expense first. A loss is a negative profit.
 * @param {import("./scope").ReportInput} [input]
 * @returns {Promise<{ salesPaise: number, expensesPaise: number, profitPaise: number,
 *   expenses: { accountId: string, name: string, amountPaise: number }[] }>}
 */
export const getProfitAndLoss = (context, input = {}) =>
  runReport(context, input, async (reader) =>
    calculateProfitAndLoss(await listAccountMovements(reader, input)),
  );
