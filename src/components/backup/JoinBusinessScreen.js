import { useTranslation } from "react-i18next";
import { Platform, StyleSheet } from "react-native";

import { useIsDriveConfigured, useJoinBusiness, useRestoreFlow } from "../../hooks/backup";
import { useDisconnectDrive, useSignInToDrive } from "../../hooks/sync";
import { spacing } from "../../styles/theme";
import {
  Banner,
  Button,
  Card,
  EmptyState,
  ErrorBanner,
  IconTile,
  Row,
  Screen,
  Sheet,
  Text,
} from "../shared";
import BusinessList from "./BusinessList";
import RestoreSheets from "./RestoreSheets";
import TaskSheet from "./TaskSheet";

// iOS signs in through a private browser tab; Android adds the account to the phone.
const ADVICE_KEY =
  Platform.OS === "android" ? "backup.join.accountAdviceAndroid" : "backup.join.accountAdvice";

const SourceCard = ({ icon, tone, title, message, children }) => (
  <Card style={styles.card}>
    <Row>
      <IconTile icon={icon} tone={tone} />
      <Text variant="heading" role="heading" style={styles.title}>
        {title}
      </Text>
    </Row>
    <Text variant="small" tone="secondary">
      {message}
    </Text>
    {children}
  </Card>
);

const BusinessSheet = ({ account: { accountEmail, businesses }, onSelect, onClose }) => {
  const { t } = useTranslation();
  const isEmpty = businesses.length === 0;

  return (
    <Sheet
      title={t(isEmpty ? "backup.join.emptyTitle" : "backup.join.chooseTitle")}
      subtitle={accountEmail}
      onClose={onClose}
    >
      {isEmpty ? (
        <EmptyState icon="cloud-question-outline" message={t("backup.join.emptyMessage")} />
      ) : (
        <BusinessList
          businesses={businesses}
          onSelect={(business) => onSelect({ business, accountEmail })}
        />
      )}
    </Sheet>
  );
};

const DriveCard = () => {
  const { t } = useTranslation();
  const signIn = useSignInToDrive();
  const disconnect = useDisconnectDrive();
  const join = useJoinBusiness();

  const signOut = () => {
    signIn.reset();
    disconnect.mutate();
  };

  return (
    <SourceCard
      icon="google-drive"
      title={t("backup.join.driveTitle")}
      message={t("backup.join.driveMessage")}
    >
      <Banner tone="warning" title={t("backup.join.accountTitle")} message={t(ADVICE_KEY)} />
      <ErrorBanner error={signIn.error ?? disconnect.error} />
      <Button
        icon="google"
        label={t("backup.join.signIn")}
        isBusy={signIn.isPending}
        onPress={() => signIn.mutate()}
      />
      {signIn.data && !join.isPending && (
        <BusinessSheet account={signIn.data} onSelect={join.mutate} onClose={signOut} />
      )}
      <TaskSheet title={t("backup.join.progressTitle")} task={join} />
    </SourceCard>
  );
};

/** For a phone without usable data. Outside a navigator, `onBack` leaves the screen. */
const JoinBusinessScreen = ({ warning, onBack }) => {
  const { t } = useTranslation();
  const isDriveConfigured = useIsDriveConfigured();
  const { preview, restore } = useRestoreFlow();

  return (
    <Screen title={t("backup.join.title")} onLeadingPress={onBack}>
      {Boolean(warning) && <Banner tone="error" message={warning} />}
      {isDriveConfigured ? (
        <DriveCard />
      ) : (
        <Banner tone="neutral" message={t("backup.notConfigured")} />
      )}
      <SourceCard
        icon="file-restore-outline"
        tone="coral"
        title={t("backup.join.fileTitle")}
        message={t("backup.join.fileMessage")}
      >
        <Button
          variant="secondary"
          label={t("backup.file.restore")}
          onPress={() => preview.mutate()}
        />
      </SourceCard>
      <RestoreSheets preview={preview} restore={restore} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  title: { flex: 1 },
});

export default JoinBusinessScreen;
