import { runRead } from "../database/runService";
import { ACCOUNT_IDS } from "../ledger/accounts";
import { getAccountBalance } from "../ledger/balances";
import { PERMISSIONS, requireStoreAccess } from "../permissions";
import { findStartingBalance } from "../transfers/startingBalances";

/** Tells whether the store has taken a payment today, after `countedAt`. */
const hasTradedSince = async (reader, { storeId, countedAt }) => {
  const { hasPayment } = await reader.get(
    `SELECT EXISTS (SELECT 1 FROM journal_entries WHERE business_date = ? AND created_at > ?
                      AND store_id = ? AND source_type = 'payment') has_payment`,
    [reader.today, countedAt, storeId],
  );
  return hasPayment;
};

// A shop that counts only in the evening closes without having opened. The first count of a store
// without starting cash is always an opening, which turns the surplus into starting cash.
const suggestCountKind = async (reader, { storeId, lastCount, startingCash }) => {
  if (lastCount?.kind === "open") return "close";
  if (!lastCount && !startingCash) return "open";
  const countedAt = lastCount?.countedAt ?? 0;
  return (await hasTradedSince(reader, { storeId, countedAt })) ? "close" : "open";
};

/** As `getDrawer`, for a reader whose permission is already checked. */
export const readDrawer = async (reader, storeId) => {
  requireStoreAccess(reader, storeId);
  const store = await reader.get("SELECT name FROM stores WHERE id = ?", [storeId]);
  const lastCount = await reader.get(
    `SELECT sequence, kind, counted_at FROM current_drawer_counts
     WHERE store_id = ? ORDER BY sequence DESC LIMIT 1`,
    [storeId],
  );
  const startingCash = await findStartingBalance(reader, { storeId, account: "cash" });
  return {
    storeId,
    storeName: store.name,
    cashPaise: await getAccountBalance(reader, { accountId: ACCOUNT_IDS.cash, storeId }),
    startingCashPaise: startingCash?.amountPaise ?? 0,
    lastCount,
    nextCountKind: await suggestCountKind(reader, { storeId, lastCount, startingCash }),
  };
};

/**
 * @param {{ storeId?: string }} [input] Defaults to the active store.
 * @returns {Promise<{ storeId: string, storeName: string, cashPaise: number,
 *   startingCashPaise: number, nextCountKind: "open" | "close",
 *   lastCount: ?{ sequence: number, kind: string, countedAt: number } }>}
 */
export const getDrawer = (context, { storeId } = {}) =>
  runRead(context, PERMISSIONS.useDrawer, (reader) =>
    readDrawer(reader, storeId ?? reader.storeId),
  );
