import { runRead } from "../database/runService";
import { PERMISSIONS } from "../permissions";
import { findStartingBalance } from "../transfers/startingBalances";

const getAmount = async (reader, input) =>
  (await findStartingBalance(reader, input))?.amountPaise ?? 0;

/**
 * Returns the starting bank balance and each active store's starting cash; 0 where none is set.
 * @returns {Promise<{ bankPaise: number,
 *   stores: { id: string, name: string, cashPaise: number }[] }>}
 */
export const getStartingBalances = (context) =>
  runRead(context, PERMISSIONS.manageBusiness, async (reader) => {
    const stores = await reader.all(
      "SELECT id, name FROM stores WHERE NOT is_archived ORDER BY created_at, id",
    );
    for (const store of stores)
      store.cashPaise = await getAmount(reader, { account: "cash", storeId: store.id });
    return { bankPaise: await getAmount(reader, { account: "bank" }), stores };
  });
