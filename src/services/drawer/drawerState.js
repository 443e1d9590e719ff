import { runRead } from "../database/runService";
import { ACCOUNT_IDS } from "../ledger/accounts";
import { getAccountBalance } from "../ledger/balances";
import { PERMISSIONS, requireStoreAccess } from "../permissions";
import { findStartingBalance } from "../transfers/startingBalances";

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
    nextCountKind: lastCount?.kind === "open" ? "close" : "open",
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
