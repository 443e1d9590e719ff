import { StyleSheet, View } from "react-native";

import { radii, spacing, tones, TOUCH_TARGET } from "../../styles/theme";
import Icon from "./Icon";
import Text from "./Text";
import Touchable from "./Touchable";

const DEFAULT_ICONS = {
  error: "alert-circle-outline",
  warning: "alert-outline",
  success: "check-circle-outline",
};

const Banner = ({
  title,
  message,
  tone = "primary",
  icon = DEFAULT_ICONS[tone] ?? "information-outline",
  onPress,
  actionLabel,
  onAction,
}) => {
  const bannerStyle = [
    styles.banner,
    { backgroundColor: tones[tone].tint, borderLeftColor: tones[tone].foreground },
  ];
  const content = (
    <>
      <Icon name={icon} size={20} tone={tone} />
      <View style={styles.texts}>
        {Boolean(title) && (
          <Text variant="smallStrong" tone={tone}>
            {title}
          </Text>
        )}
        {Boolean(message) && (
          <Text variant={title ? "small" : "smallMedium"} tone={tone}>
            {message}
          </Text>
        )}
      </View>
    </>
  );

  return onPress ? (
    <Touchable onPress={() => onPress()} style={bannerStyle}>
      {content}
      <Icon name="chevron-right" size={20} tone={tone} />
    </Touchable>
  ) : (
    <View role={tone === "error" ? "alert" : undefined} aria-live="polite" style={bannerStyle}>
      {content}
      {Boolean(onAction) && (
        <Touchable label={actionLabel} onPress={() => onAction()} style={styles.action}>
          <Text variant="smallStrong" tone={tone} style={styles.actionLabel}>
            {actionLabel}
          </Text>
        </Touchable>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: spacing.md,
    borderLeftWidth: 3,
    borderRadius: radii.sm,
  },
  texts: { flex: 1, paddingVertical: 10 },
  action: {
    minWidth: TOUCH_TARGET,
    maxWidth: "40%",
    minHeight: TOUCH_TARGET,
    alignItems: "flex-end",
    justifyContent: "center",
  },
  actionLabel: { textDecorationLine: "underline" },
});

export default Banner;
