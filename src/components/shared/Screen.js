import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useContext } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useKeyboardOverlap } from "../../hooks/keyboard";
import { colors, spacing } from "../../styles/theme";
import ScreenHeader from "./ScreenHeader";

const Screen = ({
  title,
  subtitle,
  leading = "back",
  onLeadingPress,
  right,
  header,
  toolbar,
  footer,
  overlay,
  isScrollable = true,
  isTab = leading === "home",
  children,
}) => {
  const insets = useSafeAreaInsets();
  // The tab bar already covers the bottom inset.
  const bottomInset = isTab ? 0 : insets.bottom;
  const keyboardOverlap = useKeyboardOverlap(useContext(BottomTabBarHeightContext));
  const hasTitleBar = !header && title !== undefined;

  return (
    // Android draws edge to edge and does not resize the window, so both platforms need padding.
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: keyboardOverlap }]}>
      {header}
      {hasTitleBar && (
        <ScreenHeader
          title={title}
          subtitle={subtitle}
          leading={leading}
          onLeadingPress={onLeadingPress}
          right={right}
        />
      )}
      {Boolean(toolbar) && <View style={styles.toolbar}>{toolbar}</View>}
      <View style={[styles.body, !footer && { marginBottom: bottomInset }]}>
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, Boolean(overlay) && styles.contentUnderOverlay]}
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
        {Boolean(overlay) && <View style={styles.overlay}>{overlay}</View>}
      </View>
      {Boolean(footer) && (
        <View style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}>{footer}</View>
      )}
    </View>
  );
};

/** Bottom padding, in dp, that lets the last row scroll clear of a floating button. */
export const OVERLAY_CLEARANCE = 88;

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  toolbar: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg, paddingTop: spacing.sm },
  contentUnderOverlay: { paddingBottom: OVERLAY_CLEARANCE },
  overlay: { position: "absolute", right: spacing.lg, bottom: spacing.lg },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
});

export default Screen;
