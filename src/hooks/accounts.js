import { keepPreviousData } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { listActivity } from "../services/accounts/activity";
import { listJournalAccounts, listJournalEntries } from "../services/accounts/journal";
import { getMoneyBalances } from "../services/accounts/moneyBalances";
import { getCurrentDocument, listMonthlyDocuments } from "../services/accounts/monthlyDocuments";
import { getRegister } from "../services/accounts/register";
import { correctExpense, recordExpense, voidExpense } from "../services/expenses/saveExpense";
import { getAccountName } from "../services/ledger/accountNames";
import { voidPayment } from "../services/payments/amendPayments";
import { correctTransfer, recordTransfer, voidTransfer } from "../services/transfers/saveTransfer";
import { useServiceMutation, useServicePages, useServiceQuery } from "./services";

const DOCUMENT_SERVICES = {
  expense: {
    idName: "expenseId",
    record: recordExpense,
    correct: correctExpense,
    void: voidExpense,
  },
  transfer: {
    idName: "transferId",
    record: recordTransfer,
    correct: correctTransfer,
    void: voidTransfer,
  },
  payment: { idName: "paymentId", void: voidPayment },
};

/** Returns `getAccountName` bound to the current language. */
export const useAccountName = () => {
  const { t } = useTranslation();
  return (account) => getAccountName(t, account);
};

export const useMoneyBalances = () => useServiceQuery("moneyBalances", getMoneyBalances);

export const useRegister = (input) => useServiceQuery("register", getRegister, input);

export const useJournalEntries = (input) =>
  useServicePages("journalEntries", listJournalEntries, input);

export const useJournalAccounts = (input) =>
  useServiceQuery("journalAccounts", listJournalAccounts, input, {
    placeholderData: keepPreviousData,
  });

export const useActivity = (input) => useServicePages("activity", listActivity, input);

export const useMonthlyDocuments = (input) =>
  useServicePages("monthlyDocuments", listMonthlyDocuments, input);

/** The query stays idle without a `sourceId`. */
export const useCurrentDocument = (input) =>
  useServiceQuery("currentDocument", getCurrentDocument, input, {
    enabled: Boolean(input.sourceId),
  });

/** Returns a function that records an expense or a transfer, or corrects the one with `sourceId`. */
export const useSaveDocument = ({ sourceType, sourceId }) => {
  const services = DOCUMENT_SERVICES[sourceType];
  const { mutateAsync } = useServiceMutation(sourceId ? services.correct : services.record);
  return (input) => mutateAsync({ ...input, [services.idName]: sourceId });
};

/** Returns `(reason) => Promise`, which voids an expense, a transfer or a payment. */
export const useVoidDocument = ({ sourceType, sourceId }) => {
  const services = DOCUMENT_SERVICES[sourceType];
  const { mutateAsync } = useServiceMutation(services.void);
  return (reason) => mutateAsync({ reason, [services.idName]: sourceId });
};
