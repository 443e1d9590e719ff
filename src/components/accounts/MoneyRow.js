import { StyleSheet, View } from "react-native";

import { spacing, TOUCH_TARGET } from "../../styles/theme";
import { IconTile, Text, Touchable } from "../shared";

/** The dense row of every Accounts list. `details` are joined into the second line. */
const MoneyRow = ({
  icon,
  tone,
  title,
  details,
  note,
  value,
  valueTone,
  valueCaption,
  isStruckOut,
  onPress,
}) => {
  const Container = onPress ? Touchable : View;

  return (
    <Container onPress={onPress} style={styles.row}>
      <IconTile icon={icon} tone={isStruckOut ? "neutral" : tone} size={36} />
      <View style={styles.texts}>
        <Text variant="smallStrong" tone={isStruckOut ? "muted" : "default"} numberOfLines={1}>
          {title}
        </Text>
        <Text variant="caption" tone="secondary" numberOfLines={3}>
          {details.filter(Boolean).join(" · ")}
        </Text>
        {Boolean(note) && (
          <Text variant="caption" tone="secondary" numberOfLines={2}>
            {note}
          </Text>
        )}
      </View>
      <View style={styles.values}>
        <Text
          variant="bodyStrong"
          tone={isStruckOut ? "muted" : valueTone}
          isTabular
          style={isStruckOut && styles.struckOut}
        >
          {value}
        </Text>
        {Boolean(valueCaption) && (
          <Text variant="caption" tone="secondary" isTabular>
            {valueCaption}
          </Text>
        )}
      </View>
    </Container>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: TOUCH_TARGET,
    paddingVertical: 6,
  },
  texts: { flex: 1 },
  values: { alignItems: "flex-end" },
  struckOut: { textDecorationLine: "line-through" },
});

export default MoneyRow;
