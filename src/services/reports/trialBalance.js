import { sumBy } from "../../utils/collections";
import { listYearMovements } from "../ledger/financialYear";
import { runReport } from "./scope";

/**
 * Puts a balance (debits minus credits) on its side.
 * @returns {{ debitPaise: number, creditPaise: number }}
 */
export const splitBalance = (balancePaise) => ({
  debitPaise: Math.max(balancePaise, 0),
  creditPaise: Math.max(-balancePaise, 0),
});

const sumSides = (rows) => ({
  debitPaise: sumBy(rows, (row) => row.debitPaise),
  creditPaise: sumBy(rows, (row) => row.creditPaise),
});

/**
 * Returns the rows of `listYearMovements` that have a balance or a movement.
 * @param {import("./scope").ReportInput} [input]
 * @returns {Promise<{ rows: object[], totals: object, isBalanced: boolean }>} `totals` has
 *   `opening`, `movement` and `closing`, each `{ debitPaise, creditPaise }`.
 */
export const getTrialBalance = (context, input = {}) =>
  runReport(context, input, async (reader) => {
    const accounts = await listYearMovements(reader, input);
    const rows = accounts.filter((row) => row.openingPaise || row.debitPaise || row.creditPaise);
    const totals = {
      opening: sumSides(rows.map((row) => splitBalance(row.openingPaise))),
      movement: sumSides(rows),
      closing: sumSides(rows.map((row) => splitBalance(row.closingPaise))),
    };
    const isBalanced = Object.values(totals).every((sum) => sum.debitPaise === sum.creditPaise);
    return { rows, totals, isBalanced };
  });
