import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { LANGUAGES } from "../../locales/i18n";
import { spacing } from "../../styles/theme";
import { Chip } from "../shared";

/** Switches to the other language in one tap. It floats in the top right corner of a Screen. */
const LanguageChip = () => {
  const { i18n } = useTranslation();
  const { code, name } = LANGUAGES.find((language) => language.code !== i18n.language);

  return (
    <View style={styles.corner}>
      <Chip icon="web" label={name} onPress={() => i18n.changeLanguage(code)} />
    </View>
  );
};

const styles = StyleSheet.create({
  corner: { position: "absolute", top: spacing.xs, right: spacing.lg, zIndex: 1 },
});

export default LanguageChip;
