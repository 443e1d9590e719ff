import { StyleSheet, View } from "react-native";

import { radii, spacing, tones, TOUCH_TARGET } from "../../styles/theme";
import { formatPaise } from "../../utils/money";
import Icon from "./Icon";
import Text from "./Text";
import Touchable from "./Touchable";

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
  onPress,
}) => {
  const rowStyle = [
    styles.row,
    emphasis === "highlight" && [styles.highlight, { backgroundColor: tones[tone].tint }],
  ];
  const content = (
    <>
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
    </>
  );

  return onPress ? (
    <Touchable onPress={() => onPress()} style={[rowStyle, styles.pressable]}>
      {content}
      <Icon name="chevron-right" size={18} tone="muted" />
    </Touchable>
  ) : (
    <View style={rowStyle}>{content}</View>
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
  pressable: { minHeight: TOUCH_TARGET },
  label: { flex: 1 },
  value: { maxWidth: "65%" },
});

export default AmountRow;
