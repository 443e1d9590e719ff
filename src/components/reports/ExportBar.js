import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useShareReport } from "../../hooks/reports";
import { spacing } from "../../styles/theme";
import { Button, ButtonRow, ProgressBar, Text } from "../shared";

const ExportBar = ({ reportName, filter }) => {
  const { t } = useTranslation();
  const { mutate: shareReport, isPending, progress } = useShareReport();
  const exportReport = (format) => shareReport({ ...filter, reportName, format });

  if (isPending) {
    return (
      <View style={styles.progress}>
        <Text variant="smallMedium">{t("reports.export.progress")}</Text>
        <ProgressBar progress={progress} label={t("reports.export.progress")} />
      </View>
    );
  }
  return (
    <ButtonRow>
      <Button
        variant="secondary"
        icon="table"
        label={t("reports.export.csv")}
        onPress={() => exportReport("csv")}
      />
      <Button
        icon="share-variant-outline"
        label={t("reports.export.pdf")}
        onPress={() => exportReport("pdf")}
      />
    </ButtonRow>
  );
};

const styles = StyleSheet.create({
  // As high as the buttons, so the report above does not move.
  progress: { minHeight: 52, justifyContent: "center", gap: spacing.sm },
});

export default ExportBar;
