import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useFormat } from "../../hooks/format";
import { usePermission, useToday } from "../../hooks/services";
import { useSyncOverview, useSyncScheduler } from "../../hooks/sync";
import { PERMISSIONS } from "../../services/permissions";
import { MAX_COUNTED_CHANGES } from "../../services/sync/syncStatus";
import { TOUCH_TARGET } from "../../styles/theme";
import { getBusinessDate } from "../../utils/dates";
import { Badge, Touchable } from "../shared";
import { isOffline, listSyncProblems } from "./syncProblems";
import { useManualSync } from "./useManualSync";

const useBadgeProps = (overview) => {
  const { t } = useTranslation();
  const { formatTime, formatShortDate } = useFormat();
  const today = useToday();
  const [problem] = listSyncProblems(overview);
  if (problem) {
    const label = t(`sync.problems.${problem.name}`);
    return { label, tone: problem.tone, icon: "cloud-alert-outline" };
  }
  if (!overview?.isConnected) return null;

  const { isSyncing, progress, unsentChangeCount, lastSyncedAt } = overview;
  // The check every minute finds nothing most of the time, and must not make the pill flicker.
  if (isSyncing && (progress || lastSyncedAt === null)) {
    return { label: t("sync.pill.syncing"), tone: "sky", icon: "cloud-sync-outline" };
  }

  const icon = isOffline(overview) ? "cloud-off-outline" : "cloud-upload-outline";
  if (unsentChangeCount > 0) {
    const key = unsentChangeCount < MAX_COUNTED_CHANGES ? "waiting" : "manyWaiting";
    return { label: t(`sync.pill.${key}`, { unsentChangeCount }), tone: "warning", icon };
  }
  if (isOffline(overview)) return { label: t("sync.pill.offline"), tone: "neutral", icon };
  if (lastSyncedAt === null) return { label: t("sync.pill.notSynced"), tone: "neutral", icon };

  const syncDate = getBusinessDate(lastSyncedAt);
  const time = syncDate === today ? formatTime(lastSyncedAt) : formatShortDate(syncDate);
  return { label: t("sync.pill.synced", { time }), tone: "success", icon: "cloud-check-outline" };
};

/** Sync's state on Home. A tap syncs; it also opens Backup & sync for an owner. */
const SyncPill = () => {
  const navigation = useNavigation();
  const canManageSync = usePermission(PERMISSIONS.manageBusiness);
  const { requestSync } = useSyncScheduler();
  const overview = useSyncOverview();
  const syncNow = useManualSync(overview);
  const badgeProps = useBadgeProps(overview);
  if (!badgeProps) return null;

  const openSyncScreen = () => {
    requestSync();
    navigation.navigate("BackupSync");
  };

  return (
    <Touchable
      label={badgeProps.label}
      onPress={canManageSync ? openSyncScreen : syncNow}
      style={styles.pill}
    >
      <Badge {...badgeProps} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  pill: { minHeight: TOUCH_TARGET, justifyContent: "center" },
});

export default SyncPill;
