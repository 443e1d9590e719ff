import { deriveId } from "../database/ids";
import { runWrite } from "../database/runService";
import { ACCOUNT_IDS } from "../ledger/accounts";
import { getAccountBalance } from "../ledger/balances";
import { createDocument } from "../ledger/documents";
import { PERMISSIONS, requireStoreAccess } from "../permissions";
import { findStartingBalance, writeStartingBalance } from "../transfers/startingBalances";
import { validateAmount, validateChoice, validateNote } from "../validation";

/** The surplus at a store's first opening is the owner's money unless starting cash was entered. */
const isStartingCash = async (reader, { storeId, sequence, kind }) =>
  sequence === 1 &&
  kind === "open" &&
  !(await findStartingBalance(reader, { storeId, account: "cash" }));

/**
 * Opens or closes a drawer with the counted cash, and posts the difference to Cash over/short.
 * @param {{ kind: "open" | "close", countedPaise: number, note?: string, storeId?: string }} input
 *   `storeId` defaults to the active store.
 * @returns {Promise<object>} The `drawer_counts` row, with `sourceId`.
 */
export const countDrawer = (context, input) =>
  runWrite(context, PERMISSIONS.useDrawer, async (transaction) => {
    const storeId = input.storeId ?? transaction.storeId;
    requireStoreAccess(transaction, storeId);
    const { sequence } = await transaction.get(
      "SELECT coalesce(max(sequence), 0) + 1 sequence FROM drawer_counts WHERE store_id = ?",
      [storeId],
    );
    const count = {
      storeId,
      sequence,
      businessDate: transaction.today,
      countedAt: transaction.now,
      kind: validateChoice(input.kind, ["open", "close"], "kind"),
      countedPaise: validateAmount(input.countedPaise, "countedPaise"),
      expectedPaise: await getAccountBalance(transaction, { accountId: ACCOUNT_IDS.cash, storeId }),
      note: validateNote(input.note),
    };

    const amountPaise = count.countedPaise - count.expectedPaise;
    if (amountPaise > 0 && (await isStartingCash(transaction, count))) {
      await writeStartingBalance(transaction, { storeId, account: "cash", amountPaise });
      count.expectedPaise = count.countedPaise;
    }
    // Two devices that make the same count derive the same id, and so post one difference.
    const sourceId = deriveId("drawer_count", storeId, sequence);
    return createDocument(transaction, { sourceType: "drawer_count", sourceId, detail: count });
  });
