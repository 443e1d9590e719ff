import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useFormat } from "../../../hooks/format";
import { spacing } from "../../../styles/theme";
import { formatPaiseCompact } from "../../../utils/money";
import { Button, Card, Row, Text, Touchable } from "../../shared";
import GrowthBadge from "./GrowthBadge";
import RevenueChart from "./RevenueChart";

/** `onShowEarlier` and `onShowLater` are null when there are no months in that direction. */
const RevenueCard = ({ months, selected, onSelect, onOpenSales, onShowEarlier, onShowLater }) => {
  const { t } = useTranslation();
  const { formatMonth, formatMonthName } = useFormat();
  const month = onShowLater ? formatMonth(selected.month) : formatMonthName(selected.month);
  const titleKey = selected.isIncomplete ? "revenueSoFar" : "revenue";

  const renderPageButton = (labelKey, onPress) =>
    onPress ? (
      <Button variant="text" size="small" label={t(labelKey)} onPress={onPress} />
    ) : (
      <View />
    );

  return (
    <Card>
      <View style={styles.heading}>
        <Touchable onPress={onOpenSales}>
          <Text variant="small" tone="secondary">
            {t(`reports.analytics.${titleKey}`, { month })}
          </Text>
          <Text variant="headline" isTabular>
            {formatPaiseCompact(selected.revenuePaise)}
          </Text>
        </Touchable>
        <GrowthBadge {...selected} />
      </View>
      <RevenueChart months={months} selectedMonth={selected.month} onSelect={onSelect} />
      {(onShowEarlier || onShowLater) && (
        <Row justify="space-between" style={styles.pageButtons}>
          {renderPageButton("reports.analytics.earlierMonths", onShowEarlier)}
          {renderPageButton("reports.analytics.laterMonths", onShowLater)}
        </Row>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.xs,
    marginBottom: spacing.md,
  },
  pageButtons: { marginHorizontal: -14, marginBottom: -spacing.md },
});

export default RevenueCard;
