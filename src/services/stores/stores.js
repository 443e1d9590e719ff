import { findBusiness } from "../business/getBusiness";
import { requireUnusedName } from "../business/settingsRows";
import { createId } from "../database/ids";
import { insertRow, updateRow } from "../database/rows";
import { runRead, runWrite } from "../database/runService";
import { ACCOUNT_IDS } from "../ledger/accounts";
import { getAccountBalance } from "../ledger/balances";
import { PERMISSIONS } from "../permissions";
import { RuleError } from "../RuleError";
import { validateStore } from "./storeFields";

// A store deleted on one device may have postings from another; it then shows as archived.
const selectStores = (reader) =>
  reader.all(
    `SELECT * FROM stores WHERE deleted_at IS NULL OR id IN (SELECT store_id FROM account_totals)
     ORDER BY created_at, id`,
  );

const getStore = async (reader, storeId) => {
  const store = (await selectStores(reader)).find(({ id }) => id === storeId);
  if (!store) throw new RuleError("RECORD_DELETED");
  return store;
};

const validateAmongStores = async (reader, input, storeId) => {
  const { gstin } = await findBusiness(reader);
  const otherStores = (await selectStores(reader)).filter(({ id }) => id !== storeId);
  const fields = validateStore(input, { gstin, usedCodes: otherStores.map(({ code }) => code) });
  await requireUnusedName(reader, "stores", { id: storeId, name: fields.name });
  return fields;
};

/**
 * @param {{ shouldIncludeArchived?: boolean }} [input]
 * @returns {Promise<object[]>} `stores` rows, oldest first.
 */
export const listStores = (context, { shouldIncludeArchived = false } = {}) =>
  runRead(context, PERMISSIONS.public, async (reader) =>
    (await selectStores(reader)).filter((store) => shouldIncludeArchived || !store.isArchived),
  );

/** As `createStore`, inside a transaction that is already open. */
export const insertStore = async (transaction, input) => {
  const fields = await validateAmongStores(transaction, input, null);
  // The new store sorts last even if this device's clock is slow.
  const { latestAt } = await transaction.get("SELECT max(created_at) latest_at FROM stores");
  const createdAt = Math.max(transaction.now, latestAt + 1);
  return insertRow(transaction, "stores", { ...fields, id: createId(transaction), createdAt });
};

/**
 * @param {{ name: string, code?: string, address?: string, phone?: string }} input
 * @returns {Promise<object>} The `stores` row.
 */
export const createStore = (context, input) =>
  runWrite(context, PERMISSIONS.manageBusiness, (transaction) => insertStore(transaction, input));

/**
 * Changes the given fields of `createStore`. Saving an archived store restores it.
 * @param {{ storeId: string }} input
 * @returns {Promise<object>} The `stores` row.
 */
export const updateStore = (context, { storeId, ...changes }) =>
  runWrite(context, PERMISSIONS.manageBusiness, async (transaction) => {
    const store = await getStore(transaction, storeId);
    const fields = await validateAmongStores(transaction, { ...store, ...changes }, storeId);
    return updateRow(transaction, "stores", storeId, {
      ...fields,
      isArchived: false,
      deletedAt: null,
    });
  });

const requireIdleStore = async (reader, storeId) => {
  const { hasOtherStore, openOrderCount, unsettledOrderCount, staffName } = await reader.get(
    `SELECT EXISTS (SELECT 1 FROM stores WHERE id <> $storeId AND NOT is_archived) has_other_store,
            (SELECT count(*) FROM order_summaries INDEXED BY open_orders
             WHERE status = 'open' AND store_id = $storeId) open_order_count,
            (SELECT count(*) FROM order_summaries INDEXED BY unsettled_orders
             WHERE balance_paise <> 0 AND store_id = $storeId) unsettled_order_count,
            (SELECT name FROM staff WHERE store_id = $storeId AND deleted_at IS NULL) staff_name`,
    { storeId },
  );
  const cashPaise = await getAccountBalance(reader, { accountId: ACCOUNT_IDS.cash, storeId });
  if (!hasOtherStore) throw new RuleError("LAST_STORE");
  if (openOrderCount > 0) throw new RuleError("STORE_HAS_OPEN_ORDERS", { count: openOrderCount });
  // An order's money is taken and refunded only in its own store, which must be active for that.
  if (unsettledOrderCount > 0) {
    throw new RuleError("STORE_HAS_UNSETTLED_ORDERS", { count: unsettledOrderCount });
  }
  if (cashPaise !== 0) throw new RuleError("STORE_HAS_CASH", { cashPaise });
  if (staffName) throw new RuleError("STORE_HAS_STAFF", { staffName });
};

/**
 * Archives a store that has history and deletes one that has none. Refuses the last store, and one
 * with open or unsettled orders, cash or staff.
 * @param {{ storeId: string }} input
 * @returns {Promise<{ hasHistory: boolean }>}
 */
export const removeStore = (context, { storeId }) =>
  runWrite(context, PERMISSIONS.manageBusiness, async (transaction) => {
    await getStore(transaction, storeId);
    await requireIdleStore(transaction, storeId);
    const { hasHistory } = await transaction.get(
      `SELECT EXISTS (SELECT 1 FROM account_totals WHERE store_id = $storeId
                      UNION ALL SELECT 1 FROM order_summaries WHERE store_id = $storeId) has_history`,
      { storeId },
    );
    const deletedAt = hasHistory ? null : transaction.now;
    await updateRow(transaction, "stores", storeId, { isArchived: true, deletedAt });
    return { hasHistory };
  });
