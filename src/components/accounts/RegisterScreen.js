import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useRegister } from "../../hooks/accounts";
import { useDrawer } from "../../hooks/drawer";
import { useToday } from "../../hooks/services";
import { spacing } from "../../styles/theme";
import { AmountRow, Card, EmptyState, IconButton, Screen } from "../shared";
import CardList from "./CardList";
import { DayStepper } from "./DateSteppers";
import DocumentSheet from "./DocumentSheet";
import RegisterRow from "./RegisterRow";
import RegisterTotals from "./RegisterTotals";

const RegisterScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const today = useToday();
  const { storeId, businessDate = today } = route.params ?? {};
  const { data: drawer } = useDrawer(storeId);
  const registerQuery = useRegister({ storeId, businessDate });
  const register = registerQuery.data;
  const [openDocument, setOpenDocument] = useState(null);

  const header = register && (
    <Card isCompact style={styles.totals}>
      <RegisterTotals register={register} />
      <AmountRow
        label={t(
          businessDate === today ? "accounts.cashInDrawer" : "accounts.register.closingCash",
        )}
        amountPaise={register.closingCashPaise}
        emphasis="highlight"
        tone={register.closingCashPaise < 0 ? "error" : "primary"}
      />
    </Card>
  );

  return (
    <Screen
      title={t("accounts.register.title")}
      subtitle={drawer?.storeName}
      isScrollable={false}
      toolbar={
        <DayStepper
          value={businessDate}
          onChange={(date) => navigation.setParams({ businessDate: date })}
        />
      }
      right={
        <IconButton
          icon="clipboard-text-outline"
          label={t("accounts.daySummary.title")}
          onPress={() => navigation.navigate("DaySummary", { storeId, businessDate })}
        />
      }
    >
      <CardList
        query={{ ...registerQuery, rows: register?.rows ?? [] }}
        header={header}
        renderRow={(row) => (
          <RegisterRow row={row} hasCashBalance onPress={() => setOpenDocument(row)} />
        )}
        empty={
          <EmptyState
            icon="notebook-outline"
            title={t("accounts.register.emptyTitle")}
            message={t("accounts.register.emptyMessage")}
            actionLabel={t("accounts.expense.add")}
            onAction={() => navigation.navigate("ExpenseForm", { storeId, businessDate })}
          />
        }
      />
      {openDocument && (
        <DocumentSheet document={openDocument} onClose={() => setOpenDocument(null)} />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  totals: { gap: spacing.sm },
});

export default RegisterScreen;
