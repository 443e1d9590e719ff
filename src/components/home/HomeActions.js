import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { usePermission } from "../../hooks/services";
import { PERMISSIONS } from "../../services/permissions";
import { spacing } from "../../styles/theme";
import { Button, Card, IconTile, Row, Text } from "../shared";

const Shortcut = ({ icon, tone, label, onPress }) => (
  <Card isCompact label={label} onPress={onPress} style={styles.shortcut}>
    <IconTile icon={icon} tone={tone} size={32} />
    <Text variant="smallStrong" style={styles.shortcutLabel}>
      {label}
    </Text>
  </Card>
);

const HomeActions = () => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const canServeCustomers = usePermission(PERMISSIONS.serveCustomers);
  const canUseDrawer = usePermission(PERMISSIONS.useDrawer);
  const hasAccountsTab = usePermission(PERMISSIONS.manageBusiness);

  return (
    <>
      <Row align="stretch">
        {canServeCustomers && (
          <Button
            icon="plus"
            label={t("home.newOrder")}
            onPress={() => navigate("NewOrder")}
            style={styles.newOrder}
          />
        )}
        <Button
          variant={canServeCustomers ? "secondary" : "primary"}
          icon="barcode-scan"
          label={t("home.scan")}
          onPress={() => navigate("Scan")}
          style={styles.scan}
        />
      </Row>
      {canUseDrawer && !hasAccountsTab && (
        <Row align="stretch">
          <Shortcut
            icon="cash-register"
            tone="primary"
            label={t("home.countDrawer")}
            onPress={() => navigate("DrawerCount")}
          />
          <Shortcut
            icon="receipt-text-minus-outline"
            tone="coral"
            label={t("home.pettyCash")}
            onPress={() => navigate("ExpenseForm")}
          />
        </Row>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  newOrder: { flex: 1.75 },
  scan: { flex: 1 },
  shortcut: { flex: 1, flexDirection: "row", alignItems: "center", gap: spacing.sm },
  shortcutLabel: { flex: 1 },
});

export default HomeActions;
