import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useRequestBackup, useSetWeeklyBackup } from "../../hooks/backup";
import { useFormat } from "../../hooks/format";
import { isBackupStep } from "../../services/backup/progress";
import { ErrorBanner, ListCard, ListRow, SectionTitle, SwitchRow } from "../shared";
import { isOffline } from "../sync/syncProblems";
import DriveBackupSheet from "./DriveBackupSheet";

/** Returns the key in `backup.drive` that describes the backup's state. */
const getStateKey = (overview, { hasUnfinishedAttempt, isBackupRequested, lastBackupAt }) => {
  if (hasUnfinishedAttempt) return isBackupStep(overview.progress?.step) ? "running" : "unfinished";
  if (isBackupRequested) return isOffline(overview) ? "queuedOffline" : "queued";
  return lastBackupAt === null ? "noBackup" : "lastBackup";
};

const DriveBackupSection = ({ overview, status, onRestore }) => {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const requestBackup = useRequestBackup();
  const setWeeklyBackup = useSetWeeklyBackup();
  const [isListOpen, setIsListOpen] = useState(false);
  const stateKey = getStateKey(overview, status);
  const time = status.lastBackupAt && formatDateTime(status.lastBackupAt);

  const selectBackup = (backup) => {
    setIsListOpen(false);
    onRestore(backup);
  };

  return (
    <>
      <SectionTitle title={t("backup.drive.title")} />
      {stateKey === "unfinished" && <ErrorBanner error={overview.afterSyncError} />}
      <ListCard>
        <ListRow
          icon="cloud-upload-outline"
          title={t("backup.drive.backUp")}
          subtitle={t(`backup.drive.${stateKey}`, { time })}
          isDisabled={stateKey === "running"}
          onPress={requestBackup.mutate}
        />
        <ListRow
          icon="backup-restore"
          tone="violet"
          title={t("backup.drive.restore")}
          subtitle={t("backup.drive.restoreHint")}
          hasChevron
          onPress={() => setIsListOpen(true)}
        />
        <SwitchRow
          label={t("backup.drive.weekly")}
          description={t("backup.drive.weeklyHint")}
          value={status.isWeeklyBackupEnabled}
          onChange={(isEnabled) => setWeeklyBackup.mutate({ isEnabled })}
        />
      </ListCard>
      {isListOpen && (
        <DriveBackupSheet onSelect={selectBackup} onClose={() => setIsListOpen(false)} />
      )}
    </>
  );
};

export default DriveBackupSection;
