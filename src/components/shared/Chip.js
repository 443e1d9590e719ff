import { StyleSheet, View } from "react-native";

import { colors, radii, spacing, TOUCH_TARGET } from "../../styles/theme";
import Icon from "./Icon";
import Text from "./Text";
import Touchable from "./Touchable";

/** Touchable space above and below the visible pill, in dp. */
export const CHIP_TOUCH_PADDING = 5;

const Chip = ({
  label,
  accessibilityLabel = label,
  icon,
  trailingIcon,
  isSelected,
  isCompact,
  role,
  onPress,
}) => {
  const tone = isSelected ? "inverse" : "default";

  return (
    <Touchable
      label={accessibilityLabel}
      role={role}
      isSelected={isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.pill, isSelected && styles.selected]}>
        {Boolean(icon) && <Icon name={icon} size={16} tone={tone} />}
        <Text
          variant={isCompact ? "captionStrong" : "smallMedium"}
          tone={tone}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
        {Boolean(trailingIcon) && <Icon name={trailingIcon} size={16} tone={tone} />}
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  target: { maxWidth: "100%", paddingVertical: CHIP_TOUCH_PADDING },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET - 2 * CHIP_TOUCH_PADDING,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
});

export default Chip;
