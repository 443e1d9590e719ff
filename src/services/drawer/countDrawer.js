import { deriveId } from "../database/ids";
import { runWrite } from "../database/runService";
import { createDocument } from "../ledger/documents";
import { PERMISSIONS } from "../permissions";
import { writeStartingBalance } from "../transfers/startingBalances";
import { validateAmount, validateChoice, validateNote } from "../validation";
import { readDrawer } from "./drawerState";

export const COUNT_KINDS = ["open", "close"];

/**
 * Compares a count with the books. The surplus at a store's first opening is the owner's starting
 * cash, and no difference, unless starting cash was entered.
 * @param {object} drawer See `getDrawer`.
 * @param {{ kind: "open" | "close", countedPaise: number }} count
 * @returns {{ startingCashPaise: number, differencePaise: number }} A shortage is negative.
 */
export const compareCount = (drawer, { kind, countedPaise }) => {
  const surplusPaise = countedPaise - drawer.cashPaise;
  const isFirstOpening = kind === "open" && !drawer.lastCount && drawer.startingCashPaise === 0;
  return isFirstOpening && surplusPaise > 0
    ? { startingCashPaise: surplusPaise, differencePaise: 0 }
    : { startingCashPaise: 0, differencePaise: surplusPaise };
};

/**
 * Opens or closes a drawer with the counted cash, and posts the difference to Cash over/short.
 * @param {{ kind: "open" | "close", countedPaise: number, note?: string, storeId?: string }} input
 *   `storeId` defaults to the active store.
 * @returns {Promise<object>} The `drawer_counts` row, with `sourceId`.
 */
export const countDrawer = (context, input) =>
  runWrite(context, PERMISSIONS.useDrawer, async (transaction) => {
    const storeId = input.storeId ?? transaction.storeId;
    const drawer = await readDrawer(transaction, storeId);
    const count = {
      storeId,
      sequence: (drawer.lastCount?.sequence ?? 0) + 1,
      businessDate: transaction.today,
      countedAt: transaction.now,
      kind: validateChoice(input.kind, COUNT_KINDS, "kind"),
      countedPaise: validateAmount(input.countedPaise, "countedPaise"),
      note: validateNote(input.note),
    };

    const { startingCashPaise } = compareCount(drawer, count);
    if (startingCashPaise > 0) {
      await writeStartingBalance(transaction, {
        storeId,
        account: "cash",
        amountPaise: startingCashPaise,
      });
    }
    return createDocument(transaction, {
      sourceType: "drawer_count",
      // Two devices that make the same count derive the same id, and so post one difference.
      sourceId: deriveId("drawer_count", storeId, count.sequence),
      detail: { ...count, expectedPaise: drawer.cashPaise + startingCashPaise },
    });
  });
