import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { getNextStage } from "../../../services/garments/stages";
import { spacing, TOUCH_TARGET } from "../../../styles/theme";
import { formatTagCode } from "../../../utils/tagCodes";
import PhotoRow from "../../photos/PhotoRow";
import { Button, Card, Icon, Row, StageBadge, Text, Touchable } from "../../shared";
import { formatGarmentTitle } from "../garmentNames";
import NoteLine from "../NoteLine";

const GarmentCard = ({ garment, actions, isScanned, onPress, onMarkStage, onDeliver }) => {
  const { t } = useTranslation();
  const nextStage = getNextStage(garment.stage);
  const canDeliver = actions.canDeliver && nextStage === "delivered";
  const canMarkStage = actions.canTrack && nextStage !== "delivered" && nextStage !== null;

  return (
    <Card isCompact isSelected={isScanned} style={styles.card}>
      <Row gap={spacing.xs}>
        <Touchable isSelected={isScanned} onPress={() => onPress()} style={styles.summary}>
          <Row gap={0}>
            <Text variant="bodyStrong" numberOfLines={2} style={styles.title}>
              {formatGarmentTitle(t, garment)}
            </Text>
            <Icon name="chevron-right" size={18} tone="muted" />
          </Row>
          <Row gap={spacing.xs} style={styles.details}>
            <StageBadge stage={garment.stage} />
            <Text variant="caption" tone="secondary">
              {formatTagCode(garment.tagCode)}
            </Text>
          </Row>
        </Touchable>
        {canMarkStage && (
          <Button
            variant="secondary"
            size="small"
            label={t(`orders.mark.${nextStage}`)}
            onPress={() => onMarkStage(nextStage)}
          />
        )}
        {canDeliver && (
          <Button
            variant="secondary"
            size="small"
            label={t("orders.deliver.action")}
            accessibilityLabel={t("orders.deliver.oneGarment", {
              tagCode: formatTagCode(garment.tagCode),
            })}
            onPress={onDeliver}
          />
        )}
      </Row>
      <NoteLine text={garment.note} />
      {garment.photos.map((photo) => (
        <PhotoRow key={photo.id} photo={photo} />
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.sm, marginBottom: spacing.md },
  summary: { flex: 1, gap: spacing.xs, minHeight: TOUCH_TARGET },
  title: { flexShrink: 1 },
  details: { flexWrap: "wrap" },
});

export default GarmentCard;
