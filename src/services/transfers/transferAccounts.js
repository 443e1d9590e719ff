import { ACCOUNT_IDS, MONEY_ACCOUNTS } from "../ledger/accounts";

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
