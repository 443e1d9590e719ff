import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../styles/theme";
import Logo from "../app/Logo";
import LanguageChip from "../language/LanguageChip";
import { Button, ListCard, ListRow, Screen, Text } from "../shared";

const FEATURES = [
  { name: "orders", icon: "receipt-text-outline", tone: "primary" },
  { name: "tracking", icon: "barcode-scan", tone: "sky" },
  { name: "books", icon: "wallet-outline", tone: "coral" },
];

const WelcomeScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const footer = (
    <>
      <Button label={t("onboarding.start")} onPress={() => navigation.navigate("Setup")} />
      <Button
        variant="secondary"
        label={t("backup.join.title")}
        onPress={() => navigation.navigate("JoinBusiness")}
      />
    </>
  );

  return (
    <Screen footer={footer}>
      <LanguageChip />
      <View style={styles.heading}>
        <Logo size={88} />
        <Text variant="display" role="heading" align="center" style={styles.title}>
          {t("onboarding.welcome")}
        </Text>
        <Text tone="secondary" align="center">
          {t("onboarding.tagline")}
        </Text>
      </View>
      <ListCard>
        {FEATURES.map(({ name, icon, tone }) => (
          <ListRow
            key={name}
            icon={icon}
            tone={tone}
            title={t(`onboarding.features.${name}.title`)}
            subtitle={t(`onboarding.features.${name}.description`)}
          />
        ))}
      </ListCard>
    </Screen>
  );
};

const styles = StyleSheet.create({
  heading: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    padding: spacing.md,
  },
  title: { marginTop: spacing.md },
});

export default WelcomeScreen;
