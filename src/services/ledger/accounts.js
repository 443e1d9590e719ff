import { insertRows } from "../database/rows";

/** A built-in account's id is its code. Expense categories are further expense accounts. */
export const ACCOUNT_IDS = {
  cash: "1000",
  bank: "1010",
  receivables: "1100",
  taxPayable: "2100",
  ownerCapital: "3000",
  drawings: "3100",
  sales: "4000",
  cashOverShort: "5900",
  roundOff: "5910",
  badDebts: "5920",
};

/** The keys of `ACCOUNT_IDS` that hold money. */
export const MONEY_ACCOUNTS = ["cash", "bank"];

const BUILT_IN_ACCOUNTS = [
  { id: ACCOUNT_IDS.cash, name: "Cash", type: "asset" },
  { id: ACCOUNT_IDS.bank, name: "Bank", type: "asset" },
  { id: ACCOUNT_IDS.receivables, name: "Receivables", type: "asset" },
  { id: ACCOUNT_IDS.taxPayable, name: "Tax payable", type: "liability" },
  { id: ACCOUNT_IDS.ownerCapital, name: "Owner's capital", type: "equity" },
  { id: ACCOUNT_IDS.drawings, name: "Drawings", type: "equity" },
  { id: ACCOUNT_IDS.sales, name: "Sales", type: "income" },
  { id: ACCOUNT_IDS.cashOverShort, name: "Cash over/short", type: "expense" },
  { id: ACCOUNT_IDS.roundOff, name: "Round off", type: "expense" },
  { id: ACCOUNT_IDS.badDebts, name: "Bad debts", type: "expense" },
];

/** Inserts the chart of accounts of a new business. */
export const insertBuiltInAccounts = (transaction) =>
  insertRows(
    transaction,
    "accounts",
    BUILT_IN_ACCOUNTS.map((account) => ({ ...account, code: account.id, isBuiltIn: true })),
  );
