import { sumBy } from "../../utils/collections";
import { runRead } from "../database/runService";
import { ACCOUNT_IDS } from "../ledger/accounts";
import { getAccountBalance } from "../ledger/balances";
import { PERMISSIONS } from "../permissions";

/**
 * Returns the bank balance, which all stores share, and the cash of each store in use.
 * @returns {Promise<{ bankPaise: number, cashPaise: number,
 *   stores: { id: string, name: string, cashPaise: number }[] }>}
 */
export const getMoneyBalances = (context) =>
  runRead(context, PERMISSIONS.manageBusiness, async (reader) => {
    const stores = await reader.all(
      `SELECT store.id, store.name, coalesce(debit_paise - credit_paise, 0) cash_paise
       FROM stores store LEFT JOIN account_totals ON account_id = ? AND store_id = store.id
       WHERE cash_paise <> 0 OR (NOT store.is_archived AND store.deleted_at IS NULL)
       ORDER BY store.created_at, store.name`,
      [ACCOUNT_IDS.cash],
    );
    const bankPaise = await getAccountBalance(reader, { accountId: ACCOUNT_IDS.bank });
    return { bankPaise, cashPaise: sumBy(stores, (store) => store.cashPaise), stores };
  });
