import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useRegister } from "../../hooks/accounts";
import { useToday } from "../../hooks/services";
import { spacing } from "../../styles/theme";
import { Button, Card, DateDialog, Divider, QueryState, SectionTitle, Text } from "../shared";
import DocumentSheet from "./DocumentSheet";
import RegisterRow from "./RegisterRow";
import RegisterTotals from "./RegisterTotals";

const LATEST_ROW_COUNT = 5;

const TodaysRegister = ({ storeId }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const registerQuery = useRegister({ storeId, businessDate: today });
  const [isPickingDay, setIsPickingDay] = useState(false);
  const [openDocument, setOpenDocument] = useState(null);

  const openRegister = (businessDate) => navigation.navigate("Register", { storeId, businessDate });

  const renderRegister = (register) => (
    <Card isCompact style={styles.card}>
      <RegisterTotals register={register} />
      <Divider style={styles.divider} />
      {register.rows
        .slice(-LATEST_ROW_COUNT)
        .reverse()
        .map((row) => (
          <RegisterRow key={row.id} row={row} onPress={() => setOpenDocument(row)} />
        ))}
      {register.rows.length > 0 ? (
        <Button
          variant="text"
          size="small"
          label={t("accounts.register.seeAll")}
          onPress={() => openRegister(today)}
        />
      ) : (
        <Text variant="small" tone="secondary" align="center" style={styles.empty}>
          {t("accounts.register.emptyMessage")}
        </Text>
      )}
    </Card>
  );

  return (
    <>
      <SectionTitle
        title={t("accounts.register.today")}
        actionLabel={t("accounts.register.changeDay")}
        onAction={() => setIsPickingDay(true)}
      />
      <QueryState query={registerQuery}>{renderRegister}</QueryState>
      {isPickingDay && (
        <DateDialog
          value={today}
          maximumDate={today}
          onChange={openRegister}
          onClose={() => setIsPickingDay(false)}
        />
      )}
      {openDocument && (
        <DocumentSheet document={openDocument} onClose={() => setOpenDocument(null)} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  card: { paddingBottom: 0 },
  divider: { marginTop: spacing.md, marginBottom: spacing.xs },
  empty: { padding: spacing.xl },
});

export default TodaysRegister;
