import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useTaskProgress } from "../../hooks/backup";
import { spacing } from "../../styles/theme";
import { ProgressBar, Text } from "../shared";

/** The current step of the running sync, backup, restore or join. */
const TaskProgress = ({ style }) => {
  const { t } = useTranslation();
  const { step, fraction } = useTaskProgress() ?? { step: "starting", fraction: 0 };
  const label = t([`backup.steps.${step}`, `sync.steps.${step}`]);

  return (
    <View style={[styles.progress, style]}>
      <Text variant="smallMedium">{label}</Text>
      <ProgressBar progress={fraction} label={label} />
    </View>
  );
};

const styles = StyleSheet.create({
  progress: { gap: spacing.sm },
});

export default TaskProgress;
