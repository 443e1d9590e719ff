import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useErrorMessage } from "../../hooks/format";
import { useRepairSync, useSyncOverview } from "../../hooks/sync";
import { Banner, ConfirmDialog } from "../shared";
import { listSyncProblems } from "./syncProblems";

/** One banner for each sync problem. `onReconnect` signs in to Google again. */
const SyncAlerts = ({ onReconnect }) => {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const problems = listSyncProblems(useSyncOverview());
  const repair = useRepairSync();
  const [isConfirmingRepair, setIsConfirmingRepair] = useState(false);

  const actions = {
    signedOut: { actionLabel: t("sync.reconnect"), onAction: onReconnect },
    dataCorrupt: {
      actionLabel: t("sync.repair.action"),
      onAction: () => setIsConfirmingRepair(true),
    },
  };

  return (
    <>
      {problems.map(({ name, tone, error }) => (
        <Banner key={name} tone={tone} message={getErrorMessage(error)} {...actions[name]} />
      ))}
      <ConfirmDialog
        isVisible={isConfirmingRepair}
        title={t("sync.repair.title")}
        message={t("sync.repair.message")}
        confirmLabel={t("sync.repair.action")}
        onConfirm={repair.mutateAsync}
        onClose={() => setIsConfirmingRepair(false)}
      />
    </>
  );
};

export default SyncAlerts;
