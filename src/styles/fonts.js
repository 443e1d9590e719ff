import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { NotoSansDevanagari_400Regular } from "@expo-google-fonts/noto-sans-devanagari/400Regular";
import { NotoSansDevanagari_600SemiBold } from "@expo-google-fonts/noto-sans-devanagari/600SemiBold";

export const FONT_ASSETS = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  NotoSansDevanagari_400Regular,
  NotoSansDevanagari_600SemiBold,
  ...MaterialCommunityIcons.font,
};

const LATIN_FAMILIES = {
  regular: "Inter_400Regular",
  medium: "Inter_500Medium",
  semiBold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
};

const DEVANAGARI_FAMILIES = {
  regular: "NotoSansDevanagari_400Regular",
  medium: "NotoSansDevanagari_400Regular",
  semiBold: "NotoSansDevanagari_600SemiBold",
  bold: "NotoSansDevanagari_600SemiBold",
};

// Vowel signs extend above and below the Latin line box, and Android clips them at its edges.
const DEVANAGARI_LINE_HEIGHT_RATIO = 1.5;

const DEVANAGARI_LETTER = /[\u0904-\u0939]/;

/**
 * Returns the font style of an entry of `textVariants` for a language code. Inter has no Devanagari,
 * so `text` in that script, such as a customer's name, gets the Hindi style in every language.
 */
export const getFontStyle = ({ fontSize, lineHeight, weight }, language, text = "") =>
  language === "hi" || DEVANAGARI_LETTER.test(text)
    ? {
        fontFamily: DEVANAGARI_FAMILIES[weight],
        fontSize,
        lineHeight: Math.round(fontSize * DEVANAGARI_LINE_HEIGHT_RATIO),
      }
    : { fontFamily: LATIN_FAMILIES[weight], fontSize, lineHeight };
