import { ActivityIndicator, StyleSheet } from "react-native";

import { useExclusiveAction } from "../../hooks/exclusiveAction";
import { colors, palette, radii, shadows, spacing, TOUCH_TARGET } from "../../styles/theme";
import Icon from "./Icon";
import Text from "./Text";
import Touchable from "./Touchable";

const VARIANT_COLORS = {
  primary: { background: colors.primary, foreground: colors.textInverse },
  secondary: { background: colors.primarySoft, foreground: palette.teal[800] },
  danger: { background: colors.error, foreground: colors.textInverse },
  text: { foreground: colors.primary },
  dangerText: { foreground: colors.error },
};

const getColors = (variant, isDisabled) =>
  isDisabled
    ? {
        background: VARIANT_COLORS[variant].background && colors.border,
        foreground: colors.textMuted,
      }
    : VARIANT_COLORS[variant];

const Button = ({
  label,
  accessibilityLabel = label,
  onPress,
  variant = "primary",
  size = "large",
  icon,
  isDisabled,
  isBusy,
  isFloating,
  style,
}) => {
  const [runAction, isRunning] = useExclusiveAction(onPress);
  const { background, foreground } = getColors(variant, isDisabled);
  const isWorking = Boolean(isBusy) || isRunning;

  return (
    <Touchable
      label={accessibilityLabel}
      aria-busy={isWorking}
      isDisabled={Boolean(isDisabled) || isWorking}
      onPress={() => runAction()}
      style={[
        styles.button,
        styles[size],
        { backgroundColor: background },
        isFloating && shadows.raised,
        style,
      ]}
    >
      {isWorking && <ActivityIndicator color={foreground} />}
      {!isWorking && Boolean(icon) && <Icon name={icon} size={20} color={foreground} />}
      <Text
        variant={size === "large" ? "bodyStrong" : "smallStrong"}
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    paddingHorizontal: 14,
    borderRadius: radii.md,
  },
  large: { minHeight: 52 },
  small: { minHeight: TOUCH_TARGET },
  label: { flexShrink: 1 },
});

export default Button;
