import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { DefaultTheme } from "@react-navigation/native";
// Paper's Babel plugin has no mapping for the name MD3LightTheme, and would bundle all of Paper.
import { configureFonts, DefaultTheme as PaperLightTheme } from "react-native-paper";

import { colors, palette, tones } from "./theme";

export const paperTheme = {
  ...PaperLightTheme,
  fonts: configureFonts({ config: { fontFamily: "Inter_400Regular", fontWeight: "400" } }),
  colors: {
    ...PaperLightTheme.colors,
    primary: colors.primary,
    primaryContainer: colors.primarySoft,
    onPrimaryContainer: palette.teal[900],
    inversePrimary: palette.teal[300],
    secondary: colors.primary,
    secondaryContainer: colors.primarySoft,
    onSecondaryContainer: palette.teal[900],
    tertiary: tones.coral.foreground,
    tertiaryContainer: tones.coral.background,
    onTertiaryContainer: tones.coral.foreground,
    error: colors.error,
    errorContainer: tones.error.background,
    onErrorContainer: colors.error,
    background: colors.background,
    onBackground: colors.text,
    surface: colors.surface,
    onSurface: colors.text,
    surfaceVariant: colors.border,
    onSurfaceVariant: colors.textSecondary,
    inverseSurface: palette.slate[800],
    inverseOnSurface: colors.textInverse,
    outline: colors.borderStrong,
    outlineVariant: colors.border,
    elevation: {
      level0: "transparent",
      level1: colors.surface,
      level2: colors.surface,
      level3: colors.surface,
      level4: colors.surface,
      level5: colors.surface,
    },
  },
};

export const paperSettings = {
  icon: ({ name, size, color }) => <MaterialCommunityIcons name={name} size={size} color={color} />,
};

export const navigationTheme = {
  ...DefaultTheme,
  colors: {
    primary: colors.primary,
    background: colors.background,
    card: colors.surface,
    text: colors.text,
    border: colors.border,
    notification: colors.error,
  },
};
