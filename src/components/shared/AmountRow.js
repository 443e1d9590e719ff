import { StyleSheet, View } from "react-native";

import { radii, spacing, tones } from "../../styles/theme";
import { formatPaise } from "../../utils/money";
import Text from "./Text";

const TEXT_VARIANTS = {
  normal: "small",
  strong: "smallStrong",
  total: "heading",
  highlight: "bodyStrong",
};

const AmountRow = ({
  label,
  amountPaise,
  value = formatPaise(amountPaise),
  emphasis = "normal",
  tone = emphasis === "highlight" ? "coral" : "default",
}) => {
  const rowStyle = [
    styles.row,
    emphasis === "highlight" && [styles.highlight, { backgroundColor: tones[tone].tint }],
  ];

  return (
    <View style={rowStyle}>
      <Text variant={TEXT_VARIANTS[emphasis]} tone={tone} style={styles.label}>
        {label}
      </Text>
      <Text
        variant={TEXT_VARIANTS[emphasis]}
        tone={tone}
        align="right"
        isTabular
        style={styles.value}
      >
        {value}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm, paddingVertical: 3 },
  highlight: {
    marginTop: spacing.xs,
    paddingVertical: 10,
    paddingHorizontal: 10,
    borderRadius: radii.sm,
  },
  label: { flex: 1 },
  value: { maxWidth: "65%" },
});

export default AmountRow;
