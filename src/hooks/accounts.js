import { useTranslation } from "react-i18next";

import { getAccountName } from "../services/ledger/accountNames";

/** Returns `getAccountName` bound to the current language. */
export const useAccountName = () => {
  const { t } = useTranslation();
  return (account) => getAccountName(t, account);
};
