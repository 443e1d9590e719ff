import { NavigationContext, NavigationRouteContext } from "@react-navigation/native";
import { useContext, useLayoutEffect } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import Modal from "react-native-modal";
import { Portal } from "react-native-paper";
import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context";

import { confirmDiscard } from "../../hooks/forms";
import { colors, radii, spacing } from "../../styles/theme";
import IconButton from "./IconButton";
import Row from "./Row";
import Text from "./Text";

const OPEN_DURATION_MS = 180;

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
  const frame = useSafeAreaFrame();
  const requestClose = () => (hasChanges ? confirmDiscard(onClose) : onClose());

  return (
    <Modal
      isVisible
      coverScreen={false}
      useNativeDriver
      animationInTiming={OPEN_DURATION_MS}
      backdropTransitionInTiming={OPEN_DURATION_MS}
      backdropColor={colors.backdrop}
      backdropOpacity={0.45}
      deviceHeight={frame.height}
      onBackdropPress={requestClose}
      onBackButtonPress={requestClose}
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { paddingTop: insets.top + spacing.lg }]}
      >
        <View
          role="dialog"
          aria-modal
          onAccessibilityEscape={requestClose}
          style={[styles.sheet, isTall && styles.tall, { paddingBottom: insets.bottom }]}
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
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
};

/**
 * A bottom sheet. It renders through a portal and not in a native modal, because iOS cannot
 * present a second native modal beside an open one. The sheet opened last is on top. With
 * `hasChanges`, dismissing it asks first.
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
  modal: { margin: 0 },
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
