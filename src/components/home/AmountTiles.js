import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { usePermission } from "../../hooks/services";
import { PERMISSIONS } from "../../services/permissions";
import { spacing } from "../../styles/theme";
import { formatPaiseCompact } from "../../utils/money";
import { Card, IconTile, Row, Text } from "../shared";

/** Returns the largest text variant in which `characterCount` fits half of a 360 dp screen. */
const selectVariant = (characterCount) => {
  if (characterCount <= 9) return "headline";
  return characterCount <= 11 ? "title" : "bodyStrong";
};

const AmountTile = ({ icon, tone, label, value, variant, onPress }) => {
  const { t } = useTranslation();
  return (
    <Card
      accessible
      label={t("common.labeledValue", { label, value })}
      onPress={onPress}
      style={styles.tile}
    >
      <IconTile icon={icon} tone={tone} />
      <Text variant={variant} isTabular numberOfLines={1} adjustsFontSizeToFit style={styles.value}>
        {value}
      </Text>
      <Text variant="small" tone="secondary">
        {label}
      </Text>
    </Card>
  );
};

const AmountTiles = ({ salesPaise, cashPaise }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canOpenBooks = usePermission(PERMISSIONS.manageBusiness);
  const sales = formatPaiseCompact(salesPaise);
  const cash = formatPaiseCompact(cashPaise);
  const variant = selectVariant(Math.max(sales.length, cash.length));

  const openSalesReport = () =>
    navigation.navigate("Report", { reportName: "sales", periodName: "today" });
  const openRegister = () => navigation.navigate("Register");

  return (
    <Row align="stretch">
      <AmountTile
        icon="trending-up"
        tone="primary"
        label={t("home.todaysSales")}
        value={sales}
        variant={variant}
        onPress={canOpenBooks ? openSalesReport : undefined}
      />
      <AmountTile
        icon="cash-multiple"
        tone="coral"
        label={t("home.cashInDrawer")}
        value={cash}
        variant={variant}
        onPress={canOpenBooks ? openRegister : undefined}
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  tile: { flex: 1 },
  value: { marginTop: spacing.sm },
});

export default AmountTiles;
