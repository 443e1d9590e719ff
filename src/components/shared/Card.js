import { StyleSheet, View } from "react-native";

import { colors, radii, shadows, spacing } from "../../styles/theme";
import Touchable from "./Touchable";

// Every card has the border, so that selecting one does not shift its content.
const BORDER_WIDTH = 2;

const Card = ({ onPress, label, isSelected, isCompact, style, ...viewProps }) => {
  const cardStyle = [
    styles.card,
    isCompact && styles.compact,
    isSelected && styles.selected,
    style,
  ];

  return onPress ? (
    <Touchable
      label={label}
      isSelected={isSelected}
      onPress={onPress}
      style={cardStyle}
      {...viewProps}
    />
  ) : (
    <View accessibilityLabel={label} aria-selected={isSelected} style={cardStyle} {...viewProps} />
  );
};

const styles = StyleSheet.create({
  card: {
    padding: spacing.lg - BORDER_WIDTH,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.surface,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
    ...shadows.card,
  },
  compact: { paddingVertical: spacing.md - BORDER_WIDTH, paddingHorizontal: spacing.md },
  selected: { borderColor: colors.primaryAccent, backgroundColor: colors.primaryTint },
});

export default Card;
