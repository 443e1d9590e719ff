import { getBalanceSheet } from "../balanceSheet";
import { getProfitAndLoss } from "../profitAndLoss";
import { getTrialBalance, splitBalance } from "../trialBalance";
import { column } from "./columns";

const STATEMENT_COLUMNS = [
  column.text("name", "Particulars"),
  column.amount("amountPaise", "Amount"),
  column.amount("totalPaise", "Total"),
];

const TRIAL_BALANCE_COLUMNS = [
  column.code("code", "Code"),
  column.text("name", "Account"),
  column.amount("openingDebitPaise", "Opening debit"),
  column.amount("openingCreditPaise", "Opening credit"),
  column.amount("debitPaise", "Period debit"),
  column.amount("creditPaise", "Period credit"),
  column.amount("closingDebitPaise", "Closing debit"),
  column.amount("closingCreditPaise", "Closing credit"),
];

const listSectionRows = (name, { rows, totalPaise }) => [
  { name, totalPaise, emphasis: "strong" },
  ...rows,
];

/** Arranges `getProfitAndLoss` as the `figures` and `tables` of a `ReportLayout`. */
export const buildProfitAndLossLayout = async (context, input) => {
  const report = await getProfitAndLoss(context, input);
  const { salesPaise, expenses, expensesPaise, profitPaise } = report;
  const resultLabel = profitPaise < 0 ? "Net loss" : "Net profit";
  const income = [{ name: "Sales", amountPaise: salesPaise }];
  const rows = [
    ...listSectionRows("Income", { rows: income, totalPaise: salesPaise }),
    ...listSectionRows("Expenses", { rows: expenses, totalPaise: expensesPaise }),
    { name: resultLabel, totalPaise: profitPaise, emphasis: "total" },
  ];
  const note = "Sales count on the invoice date, before tax and net of discounts and credit notes.";
  return {
    figures: [
      { label: "Income", amountPaise: salesPaise },
      { label: "Expenses", amountPaise: expensesPaise },
      { label: resultLabel, amountPaise: profitPaise },
    ],
    tables: [{ columns: STATEMENT_COLUMNS, rows, note }],
  };
};

/** Arranges `getBalanceSheet` as the `tables` of a `ReportLayout`. */
export const buildBalanceSheetLayout = async (context, input) => {
  const { assets, liabilities, equity } = await getBalanceSheet(context, input);
  const rows = [
    ...listSectionRows("Owner's equity", equity),
    ...listSectionRows("Liabilities", liabilities),
  ];
  const buildTable = (title, sectionRows, totalPaise) => ({
    title,
    columns: STATEMENT_COLUMNS,
    rows: [...sectionRows, { name: "Total", totalPaise, emphasis: "total" }],
  });
  return {
    tables: [
      buildTable("Equity and liabilities", rows, equity.totalPaise + liabilities.totalPaise),
      buildTable("Assets", listSectionRows("Current assets", assets), assets.totalPaise),
    ],
  };
};

/** A side without an amount stays empty, as on paper. */
const flattenSides = ({ opening, movement, closing }) => ({
  openingDebitPaise: opening.debitPaise || null,
  openingCreditPaise: opening.creditPaise || null,
  debitPaise: movement.debitPaise || null,
  creditPaise: movement.creditPaise || null,
  closingDebitPaise: closing.debitPaise || null,
  closingCreditPaise: closing.creditPaise || null,
});

/** Arranges `getTrialBalance` as the `tables` of a `ReportLayout`. */
export const buildTrialBalanceLayout = async (context, input) => {
  const report = await getTrialBalance(context, input);
  const rows = report.rows.map(({ code, name, openingPaise, closingPaise, ...movement }) => ({
    code,
    name,
    ...flattenSides({
      opening: splitBalance(openingPaise),
      movement,
      closing: splitBalance(closingPaise),
    }),
  }));
  return {
    tables: [{ columns: TRIAL_BALANCE_COLUMNS, rows, totals: flattenSides(report.totals) }],
  };
};
