import { StyleSheet, View } from "react-native";

import { colors, radii, spacing, TOUCH_TARGET } from "../../styles/theme";
import Text from "./Text";

/** Puts the label above an input, and its error or hint under it. */
const Field = ({ label, error, hint, style, children }) => (
  <View style={[styles.field, style]}>
    {Boolean(label) && (
      <Text variant="smallMedium" tone="neutral">
        {label}
      </Text>
    )}
    {children}
    {Boolean(error) && (
      <Text variant="small" tone="error" role="alert">
        {error}
      </Text>
    )}
    {!error && Boolean(hint) && (
      <Text variant="caption" tone="secondary">
        {hint}
      </Text>
    )}
  </View>
);

export const inputStyles = StyleSheet.create({
  box: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primaryAccent, boxShadow: `0 0 0 1px ${colors.primaryAccent}` },
  invalid: { borderColor: colors.error, boxShadow: `0 0 0 1px ${colors.error}` },
});

const styles = StyleSheet.create({
  field: { gap: 6 },
});

export default Field;
