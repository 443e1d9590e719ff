import { LinearGradient } from "expo-linear-gradient";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useFormat } from "../../hooks/format";
import { colors, gradients, radii, spacing } from "../../styles/theme";
import { formatPaise } from "../../utils/money";
import { AmountRow, Badge, Row, Text, Touchable } from "../shared";

const ProfitCard = ({ overview, period, onPress }) => {
  const { t } = useTranslation();
  const { formatDateRange } = useFormat();
  const { profitPaise, salesPaise, expensesPaise } = overview;

  return (
    <Touchable onPress={onPress}>
      <LinearGradient colors={gradients.hero} start={[0, 0]} end={[1, 1]} style={styles.card}>
        <Row justify="space-between">
          <Text variant="small" tone="inverse">
            {t(profitPaise < 0 ? "reports.loss" : "reports.profit")}
          </Text>
          <Badge label={formatDateRange(period)} />
        </Row>
        <Text variant="display" tone="inverse" isTabular numberOfLines={1} adjustsFontSizeToFit>
          {formatPaise(profitPaise)}
        </Text>
        <View style={styles.breakdown}>
          <AmountRow label={t("reports.salesBeforeTax")} amountPaise={salesPaise} tone="inverse" />
          <AmountRow label={t("reports.expenses")} amountPaise={expensesPaise} tone="inverse" />
        </View>
      </LinearGradient>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  card: { padding: spacing.lg, paddingBottom: spacing.md, borderRadius: radii.lg },
  breakdown: {
    marginTop: spacing.sm,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.primaryAccent,
  },
});

export default ProfitCard;
