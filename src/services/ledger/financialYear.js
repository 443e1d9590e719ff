import { sumBy } from "../../utils/collections";
import { getFinancialYearStart } from "../../utils/dates";
import { listAccountMovements } from "./balances";

/** No entry closes a year, so this row is computed and has no account behind it. */
export const EARLIER_PROFIT = { computedName: "earlierProfit", name: "Profit of earlier years" };

/** Tells whether an `accounts` row belongs in Profit & Loss. */
export const isProfitAccount = ({ type }) => type === "income" || type === "expense";

/**
 * As `listAccountMovements`, but income and expense accounts start at zero on the 1 April on or
 * before `fromDate`. What they held until then is in one `EARLIER_PROFIT` row.
 * @param {{ fromDate?: string, toDate?: string, storeId?: string }} input
 */
export const listYearMovements = async (reader, input) => {
  const movements = await listAccountMovements(reader, input);
  if (!input.fromDate) return movements;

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
