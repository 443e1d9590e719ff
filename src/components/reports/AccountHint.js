import { useTranslation } from "react-i18next";

import { ACCOUNT_IDS } from "../../services/ledger/accounts";
import { Text } from "../shared";

const HINTED_ACCOUNT_KEYS = [
  "receivables",
  "ownerCapital",
  "drawings",
  "cashOverShort",
  "roundOff",
  "badDebts",
];

/** Explains a built-in account's name in the shop's words. Draws nothing for other accounts. */
const AccountHint = ({ accountId }) => {
  const { t } = useTranslation();
  const key = HINTED_ACCOUNT_KEYS.find((accountKey) => ACCOUNT_IDS[accountKey] === accountId);
  if (!key) return null;

  return (
    <Text variant="caption" tone="secondary">
      {t(`reports.accountHints.${key}`)}
    </Text>
  );
};

export default AccountHint;
