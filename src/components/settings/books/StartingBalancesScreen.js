import { useTranslation } from "react-i18next";

import { useStartingBalances } from "../../../hooks/business";
import { Banner, ListCard, QueryState, Screen, SectionTitle, Text } from "../../shared";
import StartingBalanceRow from "./StartingBalanceRow";

const StartingBalancesScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const query = useStartingBalances();

  const renderBalances = ({ stores, bankPaise }) => (
    <>
      <SectionTitle title={t("settings.startingBalances.cash.title")} isSmall />
      <ListCard>
        {stores.map(({ id, name, cashPaise }) => (
          <StartingBalanceRow
            key={id}
            account="cash"
            storeId={id}
            name={name}
            amountPaise={cashPaise}
          />
        ))}
      </ListCard>
      <SectionTitle title={t("settings.startingBalances.bank.title")} isSmall />
      <ListCard>
        <StartingBalanceRow
          account="bank"
          name={t("common.methods.bank")}
          amountPaise={bankPaise}
        />
      </ListCard>
      <Banner
        icon="account-cash-outline"
        title={t("settings.startingBalances.duesTitle")}
        message={t("settings.startingBalances.duesMessage")}
        onPress={() => navigation.navigate("CustomerImport")}
      />
    </>
  );

  return (
    <Screen title={t("settings.startingBalances.title")}>
      <Text variant="small" tone="secondary">
        {t("settings.startingBalances.description")}
      </Text>
      <QueryState query={query}>{renderBalances}</QueryState>
    </Screen>
  );
};

export default StartingBalancesScreen;
