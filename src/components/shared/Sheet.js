import { NavigationContext, NavigationRouteContext } from "@react-navigation/native";
import { useContext, useEffect, useLayoutEffect, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { Animated, Easing, Keyboard, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { Portal } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { confirmDiscard } from "../../hooks/forms";
import { useKeyboardOverlap } from "../../hooks/keyboard";
import { useBackButton } from "../../hooks/navigation";
import { colors, radii, spacing } from "../../styles/theme";
import IconButton from "./IconButton";
import Row from "./Row";
import { useSheetLayer } from "./SheetHost";
import Text from "./Text";

const OPEN_ANIMATION = {
  toValue: 1,
  duration: 200,
  easing: Easing.out(Easing.cubic),
  useNativeDriver: true,
};
const SLIDE_DISTANCE = 320;
const BACKDROP_OPACITY = 0.45;

const useOpeningStyles = () => {
  const [progress] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const animation = Animated.timing(progress, OPEN_ANIMATION);
    animation.start();
    return () => animation.stop();
  }, [progress]);

  return useMemo(() => {
    const interpolate = (outputRange) => progress.interpolate({ inputRange: [0, 1], outputRange });
    return {
      backdrop: { opacity: interpolate([0, BACKDROP_OPACITY]) },
      sheet: { transform: [{ translateY: interpolate([SLIDE_DISTANCE, 0]) }] },
    };
  }, [progress]);
};

const SheetModal = ({
  title,
  subtitle,
  onClose,
  footer,
  isScrollable = true,
  isTall,
  hasChanges,
  gap = spacing.md,
  children,
}) => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const keyboardOverlap = useKeyboardOverlap();
  const openingStyles = useOpeningStyles();
  const layerProps = useSheetLayer();
  const requestClose = () => (hasChanges ? confirmDiscard(onClose) : onClose());
  useBackButton(requestClose);

  return (
    <>
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, openingStyles.backdrop]}>
        <Pressable tabIndex={-1} onPress={requestClose} style={styles.backdrop} />
      </Animated.View>
      <View
        style={[
          styles.container,
          { paddingTop: insets.top + spacing.lg, paddingBottom: keyboardOverlap },
        ]}
      >
        <Animated.View
          role="dialog"
          aria-modal
          {...layerProps}
          onAccessibilityEscape={requestClose}
          style={[
            styles.sheet,
            isTall && styles.tall,
            { paddingBottom: insets.bottom },
            openingStyles.sheet,
          ]}
        >
          <Row style={styles.header}>
            <View style={styles.titles}>
              <Text variant="heading" role="heading">
                {title}
              </Text>
              {Boolean(subtitle) && (
                <Text variant="small" tone="secondary">
                  {subtitle}
                </Text>
              )}
            </View>
            <IconButton
              icon="close"
              variant="plain"
              label={t("common.dismiss")}
              onPress={requestClose}
            />
          </Row>
          {isScrollable ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.content, { gap }]}
            >
              {children}
            </ScrollView>
          ) : (
            children
          )}
          {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </View>
    </>
  );
};

/**
 * A bottom sheet. It renders through a portal and not in a native modal, because iOS cannot
 * present a second native modal beside an open one. The sheet opened last is on top. With
 * `hasChanges`, dismissing it asks first.
 *
 * Keep a text input's state in a component inside the sheet. Props reach a portal one commit late,
 * so a `value` from outside resets the native text on every keystroke.
 */
const Sheet = ({ isVisible = true, ...modalProps }) => {
  // A portal renders outside the screen, so the screen's navigation contexts are provided again.
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);

  useLayoutEffect(() => {
    if (isVisible) Keyboard.dismiss();
  }, [isVisible]);

  if (!isVisible) return null;
  return (
    <Portal>
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <SheetModal {...modalProps} />
        </NavigationRouteContext>
      </NavigationContext>
    </Portal>
  );
};

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  container: { flex: 1, justifyContent: "flex-end", pointerEvents: "box-none" },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.xxl,
    borderTopRightRadius: radii.xxl,
    backgroundColor: colors.background,
  },
  tall: { flexGrow: 1 },
  header: { paddingTop: spacing.md, paddingLeft: spacing.lg, paddingRight: spacing.xs },
  titles: { flex: 1, paddingVertical: spacing.xs },
  content: { padding: spacing.lg, paddingTop: spacing.sm },
  footer: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.xs },
});

export default Sheet;
