import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { useAdapters } from "../context/AdaptersContext";
import { useBusinessData } from "../context/BusinessDataContext";
import { useToast } from "../context/ToastContext";
import { exportBackup, openBackupFile } from "../services/backup/backupFile";
import {
  getBackupStatus,
  postponeBackup,
  requestBackup,
  setWeeklyBackup,
} from "../services/backup/backupState";
import { listDriveBackups, openDriveBackup } from "../services/backup/driveBackups";
import { joinBusiness } from "../services/backup/joinBusiness";
import { countRecords, previewRestore } from "../services/backup/previewRestore";
import { restoreBackup } from "../services/backup/restoreBackup";
import { findLocalBusiness } from "../services/sync/businesses";
import { enableSync } from "../services/sync/connection";
import { DRIVE_ERROR_CODES } from "../services/sync/DriveError";
import { useServiceMutation, useServiceQuery } from "./services";
import { SYNC_STATUS_KEY, useExclusiveMutation, useSyncScheduler } from "./sync";

export const isCancellation = (error) => error.code === DRIVE_ERROR_CODES.cancelled;

export const useIsDriveConfigured = () => useAdapters().driveAuth.isConfigured;

/** The key makes it refresh after each sync, which also counts as a copy. */
export const useBackupStatus = () => useServiceQuery([SYNC_STATUS_KEY, "backup"], getBackupStatus);

export const useRecordCounts = () => useServiceQuery("recordCounts", countRecords);

/** Returns `{ step, fraction }` of the running sync, backup or restore, or null. */
export const useTaskProgress = () => useStore(useSyncScheduler().store, (state) => state.progress);

const useBackupSetting = (service) => {
  const { requestSync } = useSyncScheduler();
  const { showErrorToast } = useToast();
  return useServiceMutation(service, {
    // A backup that is due follows the next sync.
    onSuccess: () => {
      requestSync();
    },
    onError: showErrorToast,
  });
};

export const useRequestBackup = () => useBackupSetting(requestBackup);

export const useSetWeeklyBackup = () => useBackupSetting(setWeeklyBackup);

export const useStopBackup = () =>
  useExclusiveMutation(postponeBackup, { onError: useToast().showErrorToast });

/** A failure is a toast, because the owner may have left the screen by then. */
export const useExportBackup = () => {
  const { showErrorToast } = useToast();
  return useExclusiveMutation(exportBackup, {
    onError: (error) => {
      if (!isCancellation(error)) showErrorToast(error);
    },
  });
};

const listOwnBackups = async (context) =>
  listDriveBackups(context, { businessId: (await findLocalBusiness(context)).id });

/** A "static" query is not refetched after each commit, which would cost a request. */
export const useDriveBackups = () =>
  useServiceQuery("driveBackups", listOwnBackups, undefined, { staleTime: "static" });

/** Runs a service that replaces the database, then restarts the interface on the new one. */
const useReplacement = (service, successKey) => {
  const { t } = useTranslation();
  const { reopen } = useBusinessData();
  const { showToast } = useToast();
  return useExclusiveMutation(service, {
    onSuccess: () => {
      reopen();
      showToast(t(successKey));
    },
  });
};

const joinAndConnect = async (context, input) => {
  await joinBusiness(context, input);
  // The join is committed. If this fails, Backup & sync offers to connect.
  await Promise.allSettled([enableSync(context, input)]);
};

/** Takes `{ business, accountEmail }`. */
export const useJoinBusiness = () => useReplacement(joinAndConnect, "backup.join.done");

const openSource = async (context, driveBackup) => {
  if (driveBackup) return openDriveBackup(context, driveBackup);
  const file = await context.documentPicker.pickFile();
  return file && openBackupFile(file);
};

/**
 * Returns the two mutations of a restore. `preview` takes an item of `useDriveBackups`, or nothing
 * to pick a file; `restore` takes the result of `preview`.
 */
export const useRestoreFlow = () => {
  const { runExclusive } = useSyncScheduler();
  const preview = useServiceMutation(async (context, driveBackup) => {
    const source = await openSource(context, driveBackup);
    return source && runExclusive((options) => previewRestore(context, { source, ...options }));
  });
  return { preview, restore: useReplacement(restoreBackup, "backup.restore.done") };
};
