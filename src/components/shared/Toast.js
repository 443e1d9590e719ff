import { useEffect, useMemo, useState } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ToastContext } from "../../context/ToastContext";
import { useErrorMessage } from "../../hooks/format";
import { colors, palette, radii, shadows, spacing } from "../../styles/theme";
import Icon from "./Icon";
import Row from "./Row";
import Text from "./Text";

const SUCCESS_DURATION_MS = 2500;
const ERROR_DURATION_MS = 6000;

// Shown at the top, where it covers neither the main action nor the keyboard.
const Toast = ({ message, isError }) => {
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.container, { top: insets.top + spacing.sm }]}>
      <Row gap={spacing.sm} style={[styles.toast, isError && styles.error]}>
        <Icon
          name={isError ? "alert-circle-outline" : "check-circle-outline"}
          size={20}
          tone="inverse"
        />
        <Text variant="smallMedium" tone="inverse" style={styles.message}>
          {message}
        </Text>
      </Row>
    </View>
  );
};

export const ToastProvider = ({ children }) => {
  const getErrorMessage = useErrorMessage();
  const [toast, setToast] = useState(null);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => setToast(null),
      toast.isError ? ERROR_DURATION_MS : SUCCESS_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  const actions = useMemo(
    () => ({
      showToast: (message) => setToast({ message, isError: false }),
      showErrorToast: (error) => {
        const message = getErrorMessage(error);
        if (message) setToast({ message, isError: true });
      },
    }),
    [getErrorMessage],
  );

  return (
    <ToastContext value={actions}>
      {children}
      {toast && <Toast {...toast} />}
    </ToastContext>
  );
};

const styles = StyleSheet.create({
  container: {
    position: "absolute",
    left: spacing.lg,
    right: spacing.lg,
    zIndex: 10,
    pointerEvents: "none",
  },
  toast: {
    minHeight: 48,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.md,
    backgroundColor: palette.slate[800],
    ...shadows.raised,
  },
  error: { backgroundColor: colors.error },
  message: { flex: 1 },
});
