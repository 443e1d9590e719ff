import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View } from "react-native";

import { useInputFocus } from "../../hooks/inputFocus";
import { getFontStyle } from "../../styles/fonts";
import { colors, spacing, textVariants, TOUCH_TARGET } from "../../styles/theme";
import Field, { inputStyles } from "./Field";
import Text, { MAX_FONT_SCALE } from "./Text";

const TextField = ({ label, error, hint, prefix, suffix, left, right, style, ...inputProps }) => {
  const { i18n } = useTranslation();
  const [isFocused, focusProps] = useInputFocus(inputProps);
  // A line height on a single-line TextInput moves its text off center on iOS.
  const { fontFamily, fontSize } = getFontStyle(textVariants.body, i18n.language, inputProps.value);

  return (
    <Field label={label} error={error} hint={hint} style={style}>
      <View
        style={[
          inputStyles.box,
          isFocused && inputStyles.focused,
          Boolean(error) && inputStyles.invalid,
        ]}
      >
        {left}
        {Boolean(prefix) && <Text tone="secondary">{prefix}</Text>}
        <TextInput
          accessibilityLabel={label}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.primary}
          selectionHandleColor={colors.primary}
          style={[styles.input, { fontFamily, fontSize }, inputProps.multiline && styles.multiline]}
          {...inputProps}
          {...focusProps}
        />
        {Boolean(suffix) && <Text tone="secondary">{suffix}</Text>}
        {right}
      </View>
    </Field>
  );
};

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    padding: 0,
    color: colors.text,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 76,
    maxHeight: 160,
    paddingVertical: spacing.md,
    textAlignVertical: "top",
  },
});

export default TextField;
