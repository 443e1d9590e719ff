import { ACCOUNT_IDS } from "../ledger/accounts";
import { listAccountMovements } from "../ledger/balances";
import { calculateProfitAndLoss } from "./profitAndLoss";
import { IN_SCOPE, runReport } from "./scope";

/**
 * Returns the main figure of each report.
 * @param {import("./scope").ReportInput} input
 * @returns {Promise<{ salesPaise: number, expensesPaise: number, profitPaise: number,
 *   taxPaise: number, salesWithTaxPaise: number, receivablesPaise: number }>}
 */
export const getReportOverview = (context, input) =>
  runReport(context, input, async (reader, scope) => {
    const movements = await listAccountMovements(reader, input);
    const { salesPaise, expensesPaise, profitPaise } = calculateProfitAndLoss(movements);
    const receivables = movements.find(({ accountId }) => accountId === ACCOUNT_IDS.receivables);
    const { taxPaise } = await reader.get(
      `SELECT coalesce(sum(cgst_paise + sgst_paise + igst_paise), 0) tax_paise
       FROM daily_sales WHERE ${IN_SCOPE}`,
      scope,
    );
    return {
      salesPaise,
      expensesPaise,
      profitPaise,
      taxPaise,
      salesWithTaxPaise: salesPaise + taxPaise,
      receivablesPaise: receivables?.closingPaise ?? 0,
    };
  });
