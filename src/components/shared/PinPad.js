import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { PIN_LENGTH } from "../../services/staff/pins";
import { colors, radii, shadows, spacing, TOUCH_TARGET } from "../../styles/theme";
import Icon from "./Icon";
import Row from "./Row";
import Text from "./Text";
import Touchable from "./Touchable";

const DIGIT_ROWS = ["123", "456", "789"];
const COMPACT_WINDOW_HEIGHT = 740;

/** Calls `onComplete(pin)` on the fourth digit and clears itself when that call settles. */
const PinPad = ({ onComplete, error, isDisabled }) => {
  const { t } = useTranslation();
  const [pin, setPin] = useState("");
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  const isLocked = Boolean(isDisabled) || pin.length === PIN_LENGTH;
  const gap = isCompact ? spacing.sm : spacing.md;
  const keyStyle = [
    styles.cell,
    styles.key,
    isCompact && styles.compactKey,
    isDisabled && styles.disabledKey,
  ];

  const appendDigit = async (digit) => {
    const nextPin = pin + digit;
    setPin(nextPin);
    if (nextPin.length < PIN_LENGTH) return;
    try {
      await onComplete(nextPin);
    } finally {
      setPin("");
    }
  };

  const renderDigit = (digit) => (
    <Touchable
      key={digit}
      label={digit}
      isDisabled={isLocked}
      onPress={() => appendDigit(digit)}
      style={keyStyle}
    >
      <Text variant="keypad">{digit}</Text>
    </Touchable>
  );

  return (
    <View style={[styles.pad, { gap }]}>
      <Row
        accessible
        accessibilityLabel={t("common.pinProgress", { enteredCount: pin.length })}
        gap={18}
        justify="center"
        style={{ paddingTop: gap }}
      >
        {Array.from({ length: PIN_LENGTH }, (_, index) => (
          <View key={index} style={[styles.dot, index < pin.length && styles.filledDot]} />
        ))}
      </Row>
      <Text
        variant="smallMedium"
        tone="error"
        align="center"
        aria-live="polite"
        style={styles.error}
      >
        {error}
      </Text>
      {DIGIT_ROWS.map((digits) => (
        <Row key={digits} gap={gap}>
          {[...digits].map(renderDigit)}
        </Row>
      ))}
      <Row gap={gap}>
        <View style={styles.cell} />
        {renderDigit("0")}
        <Touchable
          label={t("common.deleteDigit")}
          isDisabled={isLocked}
          onPress={() => setPin(pin.slice(0, -1))}
          style={keyStyle}
        >
          <Icon name="backspace-outline" size={26} tone="default" />
        </Touchable>
      </Row>
    </View>
  );
};

const styles = StyleSheet.create({
  pad: { alignSelf: "center", width: "100%", maxWidth: 318 },
  dot: { width: 16, height: 16, borderRadius: radii.pill, backgroundColor: colors.borderStrong },
  filledDot: { backgroundColor: colors.primary },
  error: { minHeight: 19 },
  cell: { flex: 1 },
  key: {
    height: 66,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.md,
    backgroundColor: colors.surface,
    ...shadows.card,
  },
  compactKey: { height: TOUCH_TARGET },
  disabledKey: { opacity: 0.45 },
});

export default PinPad;
