import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { expo as appConfig } from "../../../app.json";
import licenses from "../../../assets/licenses.json";
import { spacing } from "../../styles/theme";
import Logo from "../app/Logo";
import { Banner, ListCard, ListRow, Screen, SectionTitle, Sheet, Text } from "../shared";

const AboutScreen = () => {
  const { t } = useTranslation();
  const [openLicense, setOpenLicense] = useState(null);

  return (
    <Screen title={t("about.title")}>
      <View style={styles.identity}>
        <Logo size={72} />
        <Text variant="headline" style={styles.name}>
          {appConfig.name}
        </Text>
        <Text variant="small" tone="secondary">
          {t("about.version", { version: appConfig.version })}
        </Text>
      </View>
      <Banner
        icon="shield-check-outline"
        title={t("about.privacyTitle")}
        message={t("about.privacyMessage")}
      />
      <SectionTitle title={t("about.licenses")} />
      <ListCard>
        {licenses.map((license) => (
          <ListRow
            key={license.name}
            title={license.name}
            subtitle={t("about.packageCount", { count: license.notices.length })}
            hasChevron
            onPress={() => setOpenLicense(license)}
          />
        ))}
      </ListCard>
      {openLicense && (
        <Sheet title={openLicense.name} onClose={() => setOpenLicense(null)}>
          {openLicense.notices.map((notice) => (
            <Text key={notice} variant="small">
              {notice}
            </Text>
          ))}
          <Text variant="caption" tone="secondary">
            {openLicense.text}
          </Text>
        </Sheet>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  identity: { alignItems: "center", paddingVertical: spacing.md },
  name: { marginTop: spacing.md },
});

export default AboutScreen;
