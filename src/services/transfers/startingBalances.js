// Starting cash and the starting bank balance are money that the owner adds, never income.
import { runWrite } from "../database/runService";
import { explainDrawerDifference } from "../drawer/explainDrawerDifference";
import { ACCOUNT_IDS } from "../ledger/accounts";
import {
  createDocument,
  deriveDocumentId,
  reviseDocument,
  UNSTATED_REASON,
  voidDocument,
} from "../ledger/documents";
import { PERMISSIONS } from "../permissions";
import { validateAmount } from "../validation";
import { validateTransfer } from "./saveTransfer";

/**
 * Returns the current `transfers` row of a starting balance, or null. The bank is shared by all
 * stores, so `storeId` matters only for cash.
 * @param {{ storeId: string, account: "cash" | "bank" }} input
 */
export const findStartingBalance = (reader, { storeId, account }) =>
  reader.get(
    `SELECT * FROM current_transfers
     WHERE is_starting_balance = 1 AND to_account_id = ? AND (? = 'bank' OR store_id = ?)`,
    [ACCOUNT_IDS[account], account, storeId],
  );

/** Two devices that enter the same starting balance derive one id, so it is posted once. */
const deriveSourceId = (reader, { storeId, account }) =>
  deriveDocumentId(reader, "starting_balance", account === "bank" ? account : storeId);

/** A starting balance entered late belongs on the first day of the books. */
const getFirstBusinessDate = async (reader, { storeId, account }) => {
  const firstDay = await reader.get(
    `SELECT business_date FROM daily_account_totals
     WHERE business_date <= ? AND (? = 'bank' OR store_id = ?) ORDER BY business_date LIMIT 1`,
    [reader.today, account, storeId],
  );
  return firstDay?.businessDate ?? reader.today;
};

/** As `setStartingBalance`, inside a transaction that is already open. */
export const writeStartingBalance = async (transaction, input) => {
  const { account } = input;
  const amountPaise = validateAmount(input.amountPaise);
  const previous = await findStartingBalance(transaction, input);
  const { storeId } = previous ?? input;
  const changePaise = amountPaise - (previous?.amountPaise ?? 0);
  if (changePaise === 0) return;

  const businessDate = await getFirstBusinessDate(transaction, input);
  if (account === "cash") {
    const movement = { storeId, businessDate, amountPaise: changePaise };
    await explainDrawerDifference(transaction, movement, input);
  }
  const document = previous
    ? { sourceType: "transfer", sourceId: previous.sourceId, reason: UNSTATED_REASON }
    : { sourceType: "transfer", sourceId: await deriveSourceId(transaction, input) };
  if (amountPaise === 0) {
    await voidDocument(transaction, document);
    return;
  }
  const transfer = { kind: "owner_deposit", account, amountPaise, businessDate };
  const detail = { ...validateTransfer(transfer, businessDate), storeId, isStartingBalance: true };
  const saveDocument = previous ? reviseDocument : createDocument;
  await saveDocument(transaction, { ...document, detail });
};

/**
 * Sets, changes or, with 0, removes a store's starting cash or the starting bank balance.
 * @param {{ account: "cash" | "bank", amountPaise: number, storeId?: string }} input `storeId`
 *   defaults to the active store.
 */
export const setStartingBalance = (context, input) =>
  runWrite(context, PERMISSIONS.manageBusiness, (transaction) =>
    writeStartingBalance(transaction, { ...input, storeId: input.storeId ?? transaction.storeId }),
  );
