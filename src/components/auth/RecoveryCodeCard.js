import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { spacing } from "../../styles/theme";
import { Banner, Card, IconTile, Text } from "../shared";

const RecoveryCodeCard = ({ code }) => {
  const { t } = useTranslation();
  return (
    <>
      <Card style={styles.card}>
        <IconTile icon="key-outline" size={56} />
        <Text variant="headline" align="center" selectable testID="recovery-code">
          {code}
        </Text>
        <Text variant="small" tone="secondary" align="center">
          {t("auth.recoveryCodePurpose")}
        </Text>
      </Card>
      <Banner
        tone="warning"
        icon="pencil-outline"
        title={t("auth.writeCodeTitle")}
        message={t("auth.writeCodeMessage")}
      />
    </>
  );
};

const styles = StyleSheet.create({
  card: { alignItems: "center", gap: spacing.md, paddingVertical: spacing.xxl },
});

export default RecoveryCodeCard;
