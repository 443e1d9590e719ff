import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useFormat } from "../../../hooks/format";
import { colors, palette, radii, spacing } from "../../../styles/theme";
import { formatPaiseCompact } from "../../../utils/money";
import { Row, Text, Touchable } from "../../shared";

const MAX_BAR_HEIGHT = 116;
/** A month without revenue still shows where its bar stands. */
const MIN_BAR_HEIGHT = 3;

const RevenueChart = ({ months, selectedMonth, onSelect }) => {
  const { t } = useTranslation();
  const { formatMonth, formatShortMonth } = useFormat();
  const maximumPaise = Math.max(1, ...months.map((month) => month.revenuePaise));

  const renderBar = ({ month, revenuePaise, isIncomplete }) => {
    const isSelected = month === selectedMonth;
    const height = Math.max((MAX_BAR_HEIGHT * revenuePaise) / maximumPaise, MIN_BAR_HEIGHT);
    const label = isIncomplete
      ? t("reports.analytics.revenueSoFar", { month: formatMonth(month) })
      : formatMonth(month);
    return (
      <Touchable
        key={month}
        role="radio"
        label={t("common.labeledValue", { label, value: formatPaiseCompact(revenuePaise) })}
        isSelected={isSelected}
        onPress={() => onSelect(month)}
        style={styles.column}
      >
        <View style={styles.track}>
          <View
            style={[
              styles.bar,
              isIncomplete && styles.incompleteBar,
              isSelected && styles.selectedBar,
              { height },
            ]}
          />
        </View>
        <Text
          variant={isSelected ? "captionStrong" : "caption"}
          tone={isSelected ? "default" : "secondary"}
        >
          {formatShortMonth(month)}
        </Text>
        {isIncomplete && (
          <Text variant="caption" tone="muted" align="center">
            {t("reports.analytics.soFar")}
          </Text>
        )}
      </Touchable>
    );
  };

  return (
    <Row role="radiogroup" gap={0} align="flex-start">
      {months.map(renderBar)}
    </Row>
  );
};

const styles = StyleSheet.create({
  column: { flex: 1, alignItems: "center" },
  track: { height: MAX_BAR_HEIGHT, justifyContent: "flex-end", marginBottom: spacing.xs },
  bar: {
    width: 34,
    borderTopLeftRadius: radii.sm,
    borderTopRightRadius: radii.sm,
    backgroundColor: palette.teal[200],
  },
  incompleteBar: {
    borderWidth: 1.5,
    borderStyle: "dashed",
    borderColor: colors.primaryAccent,
    backgroundColor: colors.primaryTint,
  },
  selectedBar: { backgroundColor: colors.primary },
});

export default RevenueChart;
