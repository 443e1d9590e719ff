import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useAdapters } from "../../context/AdaptersContext";
import { isCancellation } from "../../hooks/backup";
import { useSyncScheduler } from "../../hooks/sync";
import { Button, ConfirmDialog, ErrorBanner, Sheet } from "../shared";
import TaskProgress from "./TaskProgress";

const RunningTaskSheet = ({ title }) => {
  const { t } = useTranslation();
  const { KeepAwake } = useAdapters();
  const { cancel } = useSyncScheduler();
  const [isConfirmingStop, setIsConfirmingStop] = useState(false);

  return (
    <>
      <KeepAwake />
      <Sheet
        title={title}
        subtitle={t("backup.task.keepOpen")}
        footer={<Button variant="secondary" label={t("backup.task.stop")} onPress={cancel} />}
        onClose={() => setIsConfirmingStop(true)}
      >
        <TaskProgress />
      </Sheet>
      <ConfirmDialog
        isVisible={isConfirmingStop}
        title={t("backup.task.stopTitle")}
        message={t("backup.task.stopMessage")}
        confirmLabel={t("backup.task.stop")}
        onConfirm={cancel}
        onClose={() => setIsConfirmingStop(false)}
      />
    </>
  );
};

/** Covers the screen while the mutation `task` runs, and shows its error if it fails. */
const TaskSheet = ({ title, task }) => {
  const { t } = useTranslation();
  if (task.isPending) return <RunningTaskSheet title={title} />;
  if (!task.isError || isCancellation(task.error)) return null;

  const footer = <Button variant="secondary" label={t("common.close")} onPress={task.reset} />;
  return (
    <Sheet title={title} footer={footer} onClose={task.reset}>
      <ErrorBanner error={task.error} />
    </Sheet>
  );
};

export default TaskSheet;
