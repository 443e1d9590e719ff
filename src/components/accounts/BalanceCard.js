import { LinearGradient } from "expo-linear-gradient";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useFormat } from "../../hooks/format";
import { useToday } from "../../hooks/services";
import { gradients, radii, spacing } from "../../styles/theme";
import { getBusinessDate } from "../../utils/dates";
import { formatPaise } from "../../utils/money";
import { AmountRow, Badge, Divider, Row, Text } from "../shared";

const DrawerBadge = ({ kind, countedAt }) => {
  const { t } = useTranslation();
  const { formatTime, formatShortDate } = useFormat();
  const countDate = getBusinessDate(countedAt);
  const time = countDate === useToday() ? formatTime(countedAt) : formatShortDate(countDate);

  return (
    <Badge
      label={t(`accounts.drawer.${kind}.since`, { time })}
      tone={kind === "open" ? "primary" : "neutral"}
    />
  );
};

/** `drawer` is the result of `getDrawer`, and `balances` that of `getMoneyBalances`. */
const BalanceCard = ({ drawer, balances }) => {
  const { t } = useTranslation();

  return (
    <LinearGradient
      colors={gradients.hero}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.card}
    >
      <Row justify="space-between" gap={spacing.xs} style={styles.header}>
        <Text variant="small" tone="inverse">
          {t("accounts.cashInDrawer")}
        </Text>
        {drawer.lastCount && <DrawerBadge {...drawer.lastCount} />}
      </Row>
      <Text variant="display" tone="inverse" isTabular numberOfLines={1} adjustsFontSizeToFit>
        {formatPaise(drawer.cashPaise)}
      </Text>
      <Divider style={styles.divider} />
      <AmountRow
        label={t(balances.stores.length > 1 ? "accounts.sharedBank" : "accounts.names.bank")}
        amountPaise={balances.bankPaise}
        tone="inverse"
      />
    </LinearGradient>
  );
};

const styles = StyleSheet.create({
  card: {
    gap: spacing.xs,
    marginBottom: spacing.xs,
    padding: spacing.lg,
    paddingBottom: spacing.md,
    borderRadius: radii.lg,
  },
  header: { flexWrap: "wrap" },
  divider: { marginVertical: spacing.xs, opacity: 0.25 },
});

export default BalanceCard;
