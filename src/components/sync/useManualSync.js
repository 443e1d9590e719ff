import { useTranslation } from "react-i18next";

import { useToast } from "../../context/ToastContext";
import { useSyncScheduler } from "../../hooks/sync";
import { DRIVE_ERROR_CODES } from "../../services/sync/DriveError";
import { listSyncProblems } from "./syncProblems";

/**
 * Returns a function that syncs, then shows the failure, a warning in `overview` or the success.
 * With `hasAlerts` the toast does not repeat the advice of `SyncAlerts`, which it would cover.
 */
export const useManualSync = (overview, { hasAlerts = false } = {}) => {
  const { t } = useTranslation();
  const { showToast, showErrorToast } = useToast();
  const { requestSync } = useSyncScheduler();
  const warning = listSyncProblems(overview).find(({ tone }) => tone === "warning");

  return async () => {
    const error = (await requestSync()) ?? warning?.error;
    const hasAlert = hasAlerts && error?.code !== DRIVE_ERROR_CODES.offline;
    if (error) showErrorToast(hasAlert ? { code: "SYNC_NEEDS_ATTENTION" } : error);
    else showToast(t("sync.upToDate"));
  };
};
