import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useOpenTab } from "../../hooks/navigation";
import { STAGES } from "../../services/garments/stages";
import { spacing, STAGE_APPEARANCE } from "../../styles/theme";
import { Card, IconTile, Text, Touchable } from "../shared";

const StageCounts = ({ stageCounts }) => {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  return (
    <Card style={styles.card}>
      {STAGES.map((stage) => {
        const label = t(`common.stages.${stage}`);
        return (
          <Touchable
            key={stage}
            label={t("common.labeledValue", { label, value: stageCounts[stage] })}
            onPress={() =>
              openTab(
                "Orders",
                stage === "delivered" ? { filter: "deliveredToday" } : { filter: "open", stage },
              )
            }
            style={styles.stage}
          >
            <IconTile {...STAGE_APPEARANCE[stage]} size={36} />
            <Text variant="heading" isTabular>
              {stageCounts[stage]}
            </Text>
            <Text variant="caption" tone="secondary" numberOfLines={1} adjustsFontSizeToFit>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: "row", paddingVertical: 0, paddingHorizontal: spacing.xs },
  stage: { flex: 1, alignItems: "center", gap: 2, paddingVertical: 10 },
});

export default StageCounts;
