import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useAccountName, useJournalAccounts } from "../../hooks/accounts";
import { createPeriod, CUSTOM_PERIOD_NAME } from "../../hooks/period";
import { useToday } from "../../hooks/services";
import { PERIOD_NAMES } from "../../utils/periods";
import {
  AmountRow,
  Card,
  ChipRow,
  PeriodChip,
  Screen,
  SelectChip,
  StoreFilterChip,
} from "../shared";
import { formatBalance } from "./formatBalance";
import JournalList from "./JournalList";

/** Returns the named period that has these dates, or a custom one. */
const findPeriod = ({ fromDate = null, toDate = null }, today) =>
  PERIOD_NAMES.map((periodName) => createPeriod(periodName, today)).find(
    (period) => period.fromDate === fromDate && (period.toDate ?? today) === (toDate ?? today),
  ) ?? { periodName: CUSTOM_PERIOD_NAME, fromDate, toDate };

const AccountMovement = ({ account }) => {
  const { t } = useTranslation();

  return (
    <Card isCompact>
      <AmountRow
        label={t("accounts.journal.opening")}
        value={formatBalance(t, account.openingPaise)}
      />
      <AmountRow label={t("accounts.journal.debits")} amountPaise={account.debitPaise} />
      <AmountRow label={t("accounts.journal.credits")} amountPaise={account.creditPaise} />
      <AmountRow
        label={t("accounts.journal.closing")}
        value={formatBalance(t, account.closingPaise)}
        emphasis="highlight"
        tone="primary"
      />
    </Card>
  );
};

const JournalScreen = ({ route: { params = {} } }) => {
  const { t } = useTranslation();
  const getAccountName = useAccountName();
  const today = useToday();
  const [period, setPeriod] = useState(() => findPeriod(params, today));
  const [accountId, setAccountId] = useState(params.accountId ?? null);
  const [storeId, setStoreId] = useState(params.storeId ?? null);
  const filters = { fromDate: period.fromDate, toDate: period.toDate, storeId };
  const { data: accounts = [] } = useJournalAccounts(filters);
  const selectedAccount = accounts.find((account) => account.accountId === accountId);

  const accountOptions = [
    { value: null, label: t("accounts.journal.allAccounts") },
    ...accounts.map((account) => ({ value: account.accountId, label: getAccountName(account) })),
  ];

  return (
    <Screen
      title={t("accounts.journal.title")}
      right={<StoreFilterChip value={storeId} onChange={setStoreId} />}
      isScrollable={false}
      toolbar={
        <ChipRow>
          <PeriodChip value={period} onChange={setPeriod} />
          <SelectChip
            title={t("accounts.journal.account")}
            options={accountOptions}
            value={accountId}
            isSelected={accountId !== null}
            onChange={setAccountId}
          />
        </ChipRow>
      }
    >
      <JournalList
        filters={{ ...filters, accountId }}
        header={selectedAccount && <AccountMovement account={selectedAccount} />}
      />
    </Screen>
  );
};

export default JournalScreen;
