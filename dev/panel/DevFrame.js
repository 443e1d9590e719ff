import { useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Text, Touchable } from "../../src/components/shared";
import { colors, palette, radii, shadows, spacing } from "../../src/styles/theme";

const PHONE_SIZE = { width: 390, height: 844 };
const SIDE_BY_SIDE_MIN_WIDTH = 840;

// Screenshots and browser tests open the preview with ?panel=hidden.
const IS_PANEL_HIDDEN = Boolean(globalThis.location?.search.includes("panel=hidden"));

/** Puts the panel beside the app in a wide window, and behind a bar below the app in a narrow one. */
const DevFrame = ({ panel, children }) => {
  const isWide = useWindowDimensions().width >= SIDE_BY_SIDE_MIN_WIDTH;
  const insets = useSafeAreaInsets();
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  if (IS_PANEL_HIDDEN) return children;

  return (
    <>
      <View style={[styles.fill, isWide && styles.desktop]}>
        <View style={isWide ? styles.column : styles.fill}>{children}</View>
        {isWide && <View style={styles.column}>{panel}</View>}
        {!isWide && isPanelOpen && <View style={StyleSheet.absoluteFill}>{panel}</View>}
      </View>
      {!isWide && (
        <Touchable
          onPress={() => setIsPanelOpen(!isPanelOpen)}
          style={[styles.bar, { paddingBottom: insets.bottom + spacing.sm }]}
        >
          <Text variant="captionStrong" tone="inverse">
            {isPanelOpen ? "Back to the app" : "Dev panel"}
          </Text>
        </Touchable>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  desktop: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xxl,
    padding: spacing.lg,
    backgroundColor: colors.border,
  },
  column: {
    width: PHONE_SIZE.width,
    height: "100%",
    maxHeight: PHONE_SIZE.height,
    overflow: "hidden",
    borderRadius: radii.xxl,
    ...shadows.raised,
  },
  bar: { alignItems: "center", paddingTop: spacing.sm, backgroundColor: palette.slate[800] },
});

export default DevFrame;
