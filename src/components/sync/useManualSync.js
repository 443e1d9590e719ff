import { useTranslation } from "react-i18next";

import { useSyncScheduler } from "../../hooks/sync";
import { useToast } from "../shared";
import { listSyncProblems } from "./syncProblems";

/** Returns a function that syncs, then shows the failure, a warning in `overview` or the success. */
export const useManualSync = (overview) => {
  const { t } = useTranslation();
  const { showToast, showErrorToast } = useToast();
  const { requestSync } = useSyncScheduler();
  const warning = listSyncProblems(overview).find(({ tone }) => tone === "warning");

  return async () => {
    const error = (await requestSync()) ?? warning?.error;
    if (error) showErrorToast(error);
    else showToast(t("sync.upToDate"));
  };
};
