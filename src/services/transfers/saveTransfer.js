import { runWrite } from "../database/runService";
import { correctCashDocument, createCashDocument, voidCashDocument } from "../drawer/cashDocuments";
import { ACCOUNT_IDS, MONEY_ACCOUNTS } from "../ledger/accounts";
import { getCurrentDetail } from "../ledger/documents";
import { PERMISSIONS } from "../permissions";
import {
  validateChoice,
  validateNote,
  validatePastDate,
  validatePositiveAmount,
} from "../validation";

/** Keys of `ACCOUNT_IDS` by transfer kind. The user chooses cash or bank for a missing side. */
export const TRANSFER_ACCOUNTS = {
  cash_to_bank: { from: "cash", to: "bank" },
  bank_to_cash: { from: "bank", to: "cash" },
  owner_deposit: { from: "ownerCapital" },
  owner_withdrawal: { to: "drawings" },
  gst_payment: { to: "taxPayable" },
};

/** Returns the "cash" or "bank" that the user chose for a `transfers` row, or null if it has both. */
export const findChosenAccount = ({ fromAccountId, toAccountId }) => {
  const accounts = MONEY_ACCOUNTS.filter((key) =>
    [fromAccountId, toAccountId].includes(ACCOUNT_IDS[key]),
  );
  return accounts.length === 1 ? accounts[0] : null;
};

/**
 * @typedef {object} TransferInput
 * @property {string} kind A key of `TRANSFER_ACCOUNTS`.
 * @property {"cash" | "bank"} [account] The side that the kind leaves open.
 * @property {number} amountPaise
 * @property {string} [businessDate] "YYYY-MM-DD", not in the future. Defaults to today.
 * @property {string} [note]
 */

/** Returns the `transfers` columns of a `TransferInput`, without the store. */
export const validateTransfer = (input, today) => {
  const kind = validateChoice(input.kind, Object.keys(TRANSFER_ACCOUNTS), "kind");
  const getAccountId = (key) =>
    ACCOUNT_IDS[key ?? validateChoice(input.account, MONEY_ACCOUNTS, "account")];
  return {
    kind,
    fromAccountId: getAccountId(TRANSFER_ACCOUNTS[kind].from),
    toAccountId: getAccountId(TRANSFER_ACCOUNTS[kind].to),
    amountPaise: validatePositiveAmount(input.amountPaise),
    businessDate: validatePastDate(input.businessDate ?? today, today),
    note: validateNote(input.note),
  };
};

/**
 * @param {TransferInput & { storeId?: string }} input `storeId` defaults to the active store.
 * @returns {Promise<object>} The `transfers` row; its `sourceId` is the `transferId`.
 */
export const recordTransfer = (context, input) =>
  runWrite(context, PERMISSIONS.manageBusiness, (transaction) => {
    const storeId = input.storeId ?? transaction.storeId;
    const detail = { ...validateTransfer(input, transaction.today), storeId };
    return createCashDocument(transaction, { sourceType: "transfer", detail }, input);
  });

/** @param {TransferInput & { transferId: string, reason: string }} input */
export const correctTransfer = (context, input) =>
  runWrite(context, PERMISSIONS.manageBusiness, async (transaction) => {
    const previous = await getCurrentDetail(transaction, "transfer", input.transferId);
    const transfer = validateTransfer(input, transaction.today);
    const isStartingBalance =
      previous.isStartingBalance &&
      previous.kind === transfer.kind &&
      previous.toAccountId === transfer.toAccountId;
    const detail = { ...transfer, isStartingBalance };
    const document = { sourceType: "transfer", sourceId: input.transferId, detail };
    return correctCashDocument(transaction, document, input);
  });

/** @param {{ transferId: string, reason: string }} input */
export const voidTransfer = (context, input) =>
  runWrite(context, PERMISSIONS.manageBusiness, (transaction) =>
    voidCashDocument(transaction, { sourceType: "transfer", sourceId: input.transferId }, input),
  );
