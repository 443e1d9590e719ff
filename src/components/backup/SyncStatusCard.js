import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useFormat } from "../../hooks/format";
import { MAX_COUNTED_CHANGES } from "../../services/sync/syncStatus";
import { spacing } from "../../styles/theme";
import { Card, Divider, Icon, IconTile, Row, Text } from "../shared";
import { isOffline, listSyncProblems } from "../sync/syncProblems";

const WAITING = { icon: "cloud-upload-outline", tone: "warning" };

/** Returns the headline's icon, tone, key in `backup.status` and catalog parameters. */
const getHeadline = (overview) => {
  const { isSyncing, progress, lastSyncedAt, unsentChangeCount, queuedPhotoCount } = overview;
  if (isSyncing && (progress || lastSyncedAt === null)) {
    return { key: "syncing", icon: "cloud-sync-outline", tone: "sky" };
  }
  if (unsentChangeCount >= MAX_COUNTED_CHANGES) {
    return { ...WAITING, key: "manyChangesWaiting", changeCount: unsentChangeCount };
  }
  if (unsentChangeCount > 0) return { ...WAITING, key: "changesWaiting", count: unsentChangeCount };
  if (queuedPhotoCount > 0) return { ...WAITING, key: "photosWaiting", count: queuedPhotoCount };
  if (isOffline(overview)) return { key: "offline", icon: "cloud-off-outline", tone: "neutral" };

  const isBlocked = listSyncProblems(overview).some(({ name }) => name !== "clockWrong");
  return isBlocked || lastSyncedAt === null
    ? { key: "notSynced", icon: "cloud-alert-outline", tone: "neutral" }
    : { key: "upToDate", icon: "cloud-check-outline", tone: "success" };
};

const Detail = ({ icon, text }) => (
  <Row gap={spacing.sm}>
    <Icon name={icon} size={18} tone="secondary" />
    <Text variant="small" tone="secondary" style={styles.fill}>
      {text}
    </Text>
  </Row>
);

const SyncStatusCard = ({ overview }) => {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { key, icon, tone, ...parameters } = getHeadline(overview);
  const { lastSyncedAt, accountEmail } = overview;

  return (
    <Card style={styles.card}>
      <Row>
        <IconTile icon={icon} tone={tone} size={48} />
        <View aria-live="polite" style={styles.fill}>
          <Text variant="heading">{t(`backup.status.${key}`, parameters)}</Text>
          <Text variant="small" tone="secondary">
            {lastSyncedAt === null
              ? t("backup.status.neverSynced")
              : t("backup.status.lastSynced", { time: formatDateTime(lastSyncedAt) })}
          </Text>
        </View>
      </Row>
      <Divider />
      <Detail icon="google-drive" text={accountEmail} />
      {isOffline(overview) && <Detail icon="wifi-off" text={t("backup.status.offlineHint")} />}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  fill: { flex: 1 },
});

export default SyncStatusCard;
