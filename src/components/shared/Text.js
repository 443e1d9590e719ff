import { useTranslation } from "react-i18next";
import { StyleSheet, Text as NativeText } from "react-native";

import { getFontStyle } from "../../styles/fonts";
import { getForegroundColor, textVariants } from "../../styles/theme";

export const MAX_FONT_SCALE = 1.5;

const Text = ({
  variant = "body",
  tone = "default",
  color,
  align,
  isTabular,
  style,
  ...textProps
}) => {
  const { i18n } = useTranslation();
  const { lineHeight, ...font } = getFontStyle(
    textVariants[variant],
    i18n.language,
    String(textProps.children),
  );

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        font,
        // If a fixed line height exceeds the rounded frame, iOS shrinks the font to its minimum.
        textProps.adjustsFontSizeToFit ? { minHeight: lineHeight } : { lineHeight },
        { color: color ?? getForegroundColor(tone), textAlign: align },
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
};

const styles = StyleSheet.create({
  tabular: { fontVariant: ["tabular-nums"] },
});

export default Text;
