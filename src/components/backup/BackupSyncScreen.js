import { useTranslation } from "react-i18next";

import { useBackupStatus, useRestoreFlow } from "../../hooks/backup";
import { useSyncOverview } from "../../hooks/sync";
import { isBackupStep } from "../../services/backup/progress";
import { Banner, Button, ErrorBanner, QueryState, Screen } from "../shared";
import SyncAlerts from "../sync/SyncAlerts";
import { useManualSync } from "../sync/useManualSync";
import BackgroundTask from "./BackgroundTask";
import ConnectCard from "./ConnectCard";
import DeviceSection from "./DeviceSection";
import DisconnectButton from "./DisconnectButton";
import DriveBackupSection from "./DriveBackupSection";
import FileBackupSection from "./FileBackupSection";
import OtherAccountSheet from "./OtherAccountSheet";
import OtherBusinessSheets from "./OtherBusinessSheets";
import RestoreSheets from "./RestoreSheets";
import SyncStatusCard from "./SyncStatusCard";
import { useConnectFlow } from "./useConnectFlow";

const BackupSyncContent = ({ overview, status }) => {
  const { t } = useTranslation();
  const syncNow = useManualSync(overview, { hasAlerts: true });
  const connection = useConnectFlow();
  const { preview, restore } = useRestoreFlow();
  const { isConfigured, isConnected } = overview;

  // A restore and a join show their progress in a sheet.
  const hasOpenSheet = preview.isPending || restore.isPending || connection.question;
  const progress = hasOpenSheet ? null : overview.progress;

  const renderFooter = () => {
    if (progress) {
      return (
        <BackgroundTask
          canStop={isBackupStep(progress.step)}
          isDriveBackup={status.hasUnfinishedAttempt}
        />
      );
    }
    if (!isConfigured) return null;
    return isConnected ? (
      <Button icon="sync" label={t("backup.status.syncNow")} onPress={syncNow} />
    ) : (
      <Button
        icon="google-drive"
        label={t("backup.connect.action")}
        isBusy={connection.isPending}
        onPress={connection.signIn}
      />
    );
  };

  return (
    <Screen title={t("backup.title")} footer={renderFooter()}>
      <ErrorBanner error={connection.error} />
      <SyncAlerts onReconnect={connection.signIn} />
      {!isConfigured && <Banner tone="neutral" message={t("backup.notConfigured")} />}
      {isConfigured && !isConnected && <ConnectCard />}
      {isConnected && (
        <>
          <SyncStatusCard overview={overview} />
          <DriveBackupSection overview={overview} status={status} onRestore={preview.mutate} />
        </>
      )}
      <FileBackupSection lastExportAt={status.lastExportAt} onRestore={preview.mutate} />
      {isConnected && (
        <>
          <DeviceSection />
          <DisconnectButton overview={overview} />
        </>
      )}

      <RestoreSheets preview={preview} restore={restore} />
      {connection.question === "otherAccount" && (
        <OtherAccountSheet
          accountEmail={connection.account.accountEmail}
          onAccept={connection.acceptAccount}
          onClose={connection.signOut}
        />
      )}
      {connection.question === "otherBusiness" && (
        <OtherBusinessSheets
          account={connection.account}
          onKeepApart={connection.acceptAccount}
          onClose={connection.signOut}
        />
      )}
    </Screen>
  );
};

const BackupSyncScreen = () => {
  const { t } = useTranslation();
  const overview = useSyncOverview();
  const statusQuery = useBackupStatus();

  return overview && statusQuery.data ? (
    <BackupSyncContent overview={overview} status={statusQuery.data} />
  ) : (
    <Screen title={t("backup.title")}>
      <QueryState query={statusQuery}>{() => null}</QueryState>
    </Screen>
  );
};

export default BackupSyncScreen;
