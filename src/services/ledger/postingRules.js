import { ACCOUNT_IDS } from "./accounts";

// A negative amount goes to the opposite side.
const debit = (accountId, amountPaise) => ({
  accountId,
  debitPaise: Math.max(amountPaise, 0),
  creditPaise: Math.max(-amountPaise, 0),
});
const credit = (accountId, amountPaise) => debit(accountId, -amountPaise);

const getMoneyAccountId = (method) => (method === "cash" ? ACCOUNT_IDS.cash : ACCOUNT_IDS.bank);

const PAYMENT_RULES = {
  payment: ({ method, amountPaise, roundOffPaise }) => [
    debit(getMoneyAccountId(method), amountPaise),
    debit(ACCOUNT_IDS.roundOff, roundOffPaise),
    credit(ACCOUNT_IDS.receivables, amountPaise + roundOffPaise),
  ],
  refund: ({ method, amountPaise, roundOffPaise }) => [
    debit(ACCOUNT_IDS.receivables, amountPaise + roundOffPaise),
    credit(getMoneyAccountId(method), amountPaise),
    credit(ACCOUNT_IDS.roundOff, roundOffPaise),
  ],
  write_off: ({ amountPaise }) => [
    debit(ACCOUNT_IDS.badDebts, amountPaise),
    credit(ACCOUNT_IDS.receivables, amountPaise),
  ],
};

const POSTING_RULES = {
  invoice: ({ subtotalPaise, discountPaise, taxPaise, totalPaise }) => [
    debit(ACCOUNT_IDS.receivables, totalPaise),
    credit(ACCOUNT_IDS.sales, subtotalPaise - discountPaise),
    credit(ACCOUNT_IDS.taxPayable, taxPaise),
  ],
  opening_balance: ({ totalPaise }) => [
    debit(ACCOUNT_IDS.receivables, totalPaise),
    credit(ACCOUNT_IDS.ownerCapital, totalPaise),
  ],
  payment: (payment) => PAYMENT_RULES[payment.kind](payment),
  expense: ({ accountId, paidFrom, amountPaise }) => [
    debit(accountId, amountPaise),
    credit(getMoneyAccountId(paidFrom), amountPaise),
  ],
  transfer: ({ fromAccountId, toAccountId, amountPaise }) => [
    debit(toAccountId, amountPaise),
    credit(fromAccountId, amountPaise),
  ],
  drawer_count: ({ countedPaise, expectedPaise }) => [
    debit(ACCOUNT_IDS.cash, countedPaise - expectedPaise),
    credit(ACCOUNT_IDS.cashOverShort, countedPaise - expectedPaise),
  ],
};

/**
 * Returns the journal lines of a document's detail row, without the lines of zero.
 * @returns {{ accountId: string, debitPaise: number, creditPaise: number }[]}
 */
export const buildPostingLines = (sourceType, detail) =>
  POSTING_RULES[sourceType](detail).filter((line) => line.debitPaise + line.creditPaise !== 0);
