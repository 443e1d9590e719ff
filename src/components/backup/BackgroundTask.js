import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useStopBackup } from "../../hooks/backup";
import { useSyncScheduler } from "../../hooks/sync";
import { Button, Row } from "../shared";
import TaskProgress from "./TaskProgress";

/** The progress of a task that goes on when the owner leaves the screen. */
const BackgroundTask = ({ canStop, isDriveBackup }) => {
  const { t } = useTranslation();
  const { cancel } = useSyncScheduler();
  const stopBackup = useStopBackup();

  const stopTask = () => {
    cancel();
    if (isDriveBackup) stopBackup.mutate();
  };

  return (
    <Row style={styles.row}>
      <TaskProgress style={styles.progress} />
      {canStop && (
        <Button variant="secondary" size="small" label={t("backup.task.stop")} onPress={stopTask} />
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  row: { minHeight: 52 },
  progress: { flex: 1 },
});

export default BackgroundTask;
