import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useRecoveryRuntime } from "../../hooks/businessData";
import { useBackButton } from "../../hooks/navigation";
import JoinBusinessScreen from "../backup/JoinBusinessScreen";
import { Button, SheetHost } from "../shared";
import SyncProvider from "../sync/SyncProvider";
import FailureScreen from "./FailureScreen";
import RuntimeProvider from "./RuntimeProvider";

const RecoveryScreen = ({ runtime, reopen, onBack }) => {
  const { t } = useTranslation();
  useBackButton(onBack);

  return (
    <RuntimeProvider runtime={runtime} reopen={reopen}>
      <SyncProvider>
        <SheetHost>
          <JoinBusinessScreen warning={t("backup.join.recoveryWarning")} onBack={onBack} />
        </SheetHost>
      </SyncProvider>
    </RuntimeProvider>
  );
};

/** Offers a retry and a restore. A restore keeps the file that does not open as the safety copy. */
const OpenFailureScreen = ({ error, reopen }) => {
  const { t } = useTranslation();
  const { runtime } = useRecoveryRuntime();
  const [isRestoring, setIsRestoring] = useState(false);
  // The data of a newer version is intact, and an older backup would only lose part of it.
  const canRestore = Boolean(runtime) && error.code !== "DATABASE_TOO_NEW";

  if (isRestoring) {
    return (
      <RecoveryScreen runtime={runtime} reopen={reopen} onBack={() => setIsRestoring(false)} />
    );
  }
  return (
    <FailureScreen
      icon="database-alert-outline"
      title={t("app.openFailureTitle")}
      message={t([`errors.${error.code}`, "app.openFailureMessage"], error.parameters)}
      actionLabel={t("common.retry")}
      onAction={reopen}
    >
      {canRestore && (
        <Button
          variant="text"
          label={t("backup.restore.title")}
          onPress={() => setIsRestoring(true)}
        />
      )}
    </FailureScreen>
  );
};

export default OpenFailureScreen;
