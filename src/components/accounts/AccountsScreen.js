import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useSession } from "../../context/SessionContext";
import { useMoneyBalances } from "../../hooks/accounts";
import { useDrawer } from "../../hooks/drawer";
import {
  ActionGrid,
  ActionTile,
  AmountRow,
  Banner,
  Card,
  ListCard,
  ListRow,
  QueryState,
  Screen,
  SectionTitle,
  SelectChip,
} from "../shared";
import BalanceCard from "./BalanceCard";
import { EXPENSE_APPEARANCE, TRANSFER_APPEARANCE } from "./describeDocument";
import TodaysRegister from "./TodaysRegister";

const RECORD_LINKS = [
  {
    name: "expense",
    routeName: "MonthlyDocuments",
    params: { sourceType: "expense" },
    ...EXPENSE_APPEARANCE,
  },
  {
    name: "transfer",
    routeName: "MonthlyDocuments",
    params: { sourceType: "transfer" },
    ...TRANSFER_APPEARANCE,
  },
  { name: "daySummary", routeName: "DaySummary", icon: "clipboard-text-outline", tone: "primary" },
  { name: "activity", routeName: "Activity", icon: "account-eye-outline", tone: "violet" },
];

const AccountActions = ({ drawer }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openScreen = (routeName) => navigation.navigate(routeName, { storeId: drawer.storeId });

  return (
    <ActionGrid columnCount={4}>
      <ActionTile
        {...EXPENSE_APPEARANCE}
        label={t("accounts.expense.add")}
        onPress={() => openScreen("ExpenseForm")}
      />
      <ActionTile
        {...TRANSFER_APPEARANCE}
        label={t("accounts.transfer.action")}
        onPress={() => openScreen("TransferForm")}
      />
      <ActionTile
        icon="cash-register"
        label={t(`accounts.drawer.${drawer.nextCountKind}.action`)}
        onPress={() => openScreen("DrawerCount")}
      />
      <ActionTile
        icon="book-open-outline"
        tone="violet"
        label={t("accounts.journal.title")}
        onPress={() => openScreen("Journal")}
      />
    </ActionGrid>
  );
};

const StoreAccounts = ({ initialStoreId }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [storeId, setStoreId] = useState(initialStoreId);
  const drawerQuery = useDrawer(storeId);
  const balancesQuery = useMoneyBalances();
  const stores = balancesQuery.data?.stores ?? [];
  const hasSeveralStores = stores.length > 1;

  const storeChip = (
    <SelectChip
      title={t("common.store")}
      options={stores.map(({ id, name }) => ({ value: id, label: name }))}
      value={storeId}
      onChange={setStoreId}
    />
  );
  const renderDrawer = (drawer) => (
    <>
      <QueryState query={balancesQuery}>
        {(balances) => <BalanceCard drawer={drawer} balances={balances} />}
      </QueryState>
      {drawer.cashPaise < 0 && (
        <Banner
          tone="warning"
          message={t("accounts.negativeDrawer")}
          onPress={() => navigation.navigate("StartingBalances")}
        />
      )}
      <AccountActions drawer={drawer} />
    </>
  );

  return (
    <Screen title={t("accounts.title")} leading="home" right={hasSeveralStores && storeChip}>
      <QueryState query={drawerQuery}>{renderDrawer}</QueryState>
      <TodaysRegister storeId={storeId} />

      <SectionTitle title={t("accounts.records")} />
      <ListCard>
        {RECORD_LINKS.map(({ name, routeName, params, icon, tone }) => (
          <ListRow
            key={name}
            icon={icon}
            tone={tone}
            label={t(`accounts.${name}.title`)}
            title={t(`accounts.${name}.title`)}
            subtitle={t(`accounts.${name}.description`)}
            hasChevron
            onPress={() => navigation.navigate(routeName, { ...params, storeId })}
          />
        ))}
      </ListCard>

      {hasSeveralStores && (
        <>
          <SectionTitle title={t("accounts.cashByStore")} />
          <Card>
            {stores.map(({ id, name, cashPaise }) => (
              <AmountRow
                key={id}
                label={name}
                amountPaise={cashPaise}
                tone={cashPaise < 0 ? "error" : "default"}
              />
            ))}
            <AmountRow
              label={t("common.allStores")}
              amountPaise={balancesQuery.data.cashPaise}
              emphasis="strong"
            />
          </Card>
        </>
      )}
    </Screen>
  );
};

// The key drops the store chosen here when the active store changes on Home.
const AccountsScreen = () => {
  const activeStoreId = useSession((session) => session.storeId);

  return <StoreAccounts key={activeStoreId} initialStoreId={activeStoreId} />;
};

export default AccountsScreen;
