// A reversal of a money document carries the date of its original. The register therefore leaves
// reversals out, and shows the original as struck out, the way a paper register would.
import { groupBy, sumBy } from "../../utils/collections";
import { runRead } from "../database/runService";
import { ACCOUNT_IDS } from "../ledger/accounts";
import { getAccountBalance } from "../ledger/balances";
import { PERMISSIONS } from "../permissions";
import { validateDate } from "../validation";
import { attachDocuments } from "./documentDetails";

const listMoneyEntries = (reader, { businessDate, storeId }) =>
  reader.all(
    `SELECT entry.revision_id,
            sum(iif(account_id = $cash, debit_paise - credit_paise, 0)) cash_paise,
            sum(iif(account_id = $bank, debit_paise - credit_paise, 0)) bank_paise
     FROM journal_entries entry CROSS JOIN journal_lines line ON line.entry_id = entry.id
     WHERE entry.business_date = $businessDate AND entry.store_id = $storeId
       AND entry.reversed_entry_id IS NULL AND line.account_id IN ($cash, $bank)
     GROUP BY entry.created_at, entry.id ORDER BY entry.created_at, entry.id`,
    { ...ACCOUNT_IDS, businessDate, storeId },
  );

const mergePaymentGroup = (entries) => {
  const documents = entries.map((entry) => entry.document);
  return {
    ...documents[0],
    amountPaise: sumBy(documents, (document) => document.amountPaise),
    cashPaise: sumBy(entries, (entry) => entry.cashPaise),
    bankPaise: sumBy(entries, (entry) => entry.bankPaise),
    groupSize: documents.length,
    invoiceNos: documents.flatMap((document) => document.invoiceNo ?? []).sort(),
  };
};

const addCashBalances = (rows, openingCashPaise) => {
  let cashBalancePaise = openingCashPaise;
  return rows.map((row) => {
    if (row.status === "current") cashBalancePaise += row.cashPaise;
    return { ...row, cashBalancePaise };
  });
};

/** As `getRegister`, for a reader whose permission is already checked. */
export const readRegister = async (reader, { businessDate, storeId }) => {
  const entries = await listMoneyEntries(reader, { businessDate, storeId });
  const groups = groupBy(
    await attachDocuments(reader, entries),
    ({ document }) => document.paymentGroupId ?? document.id,
  );
  // A starting balance may be entered late, but the money was there first.
  const rows = [...groups.values()]
    .map(mergePaymentGroup)
    .sort((left, right) => Number(right.isStartingBalance) - Number(left.isStartingBalance));

  const currentRows = rows.filter((row) => row.status === "current");
  const openingCashPaise = await getAccountBalance(reader, {
    accountId: ACCOUNT_IDS.cash,
    storeId,
    beforeDate: businessDate,
  });
  return {
    businessDate,
    rows: addCashBalances(rows, openingCashPaise),
    openingCashPaise,
    cashInPaise: sumBy(currentRows, (row) => Math.max(row.cashPaise, 0)),
    cashOutPaise: sumBy(currentRows, (row) => Math.max(-row.cashPaise, 0)),
    closingCashPaise: openingCashPaise + sumBy(currentRows, (row) => row.cashPaise),
    bankTakingsPaise: sumBy(currentRows, (row) =>
      row.sourceType === "payment" ? row.bankPaise : 0,
    ),
  };
};

/**
 * Returns every movement of money in one store on one day, oldest first, with the day's totals.
 * A row is a `DocumentDetail` plus `cashPaise` and `bankPaise` (positive for money in),
 * the running `cashBalancePaise`, `groupSize` and `invoiceNos`. Rows that are not current count
 * in no total.
 * @param {{ businessDate?: string, storeId?: string }} [input] Default to today and the active store.
 */
export const getRegister = (context, { businessDate, storeId } = {}) =>
  runRead(context, PERMISSIONS.manageBusiness, (reader) =>
    readRegister(reader, {
      businessDate: validateDate(businessDate ?? reader.today, "businessDate"),
      storeId: storeId ?? reader.storeId,
    }),
  );
