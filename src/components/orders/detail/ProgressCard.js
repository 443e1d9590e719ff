import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useExclusiveAction } from "../../../hooks/exclusiveAction";
import { formatPreferences } from "../../../services/customers/preferences";
import { getOrderProgress } from "../../../services/garments/progress";
import { spacing, TOUCH_TARGET } from "../../../styles/theme";
import { joinDetails } from "../../../utils/text";
import { Badge, Card, ProgressBar, Row, Text, Touchable } from "../../shared";
import ExpressBadge from "../ExpressBadge";
import NoteLine from "../NoteLine";

const ProgressCard = ({ order, onMarkStage }) => {
  const { t } = useTranslation();
  const { customer, garments, isExpress, rack } = order;
  const { stage, reachedCount, remainingCount } = getOrderProgress(order);
  const [markRemaining] = useExclusiveAction(() => onMarkStage(stage));
  const title = t(`orders.progress.${stage}`, { reachedCount, totalCount: garments.length });

  return (
    <Card isCompact style={styles.card}>
      <Row>
        <Text variant="bodyStrong" style={styles.title}>
          {title}
        </Text>
        {remainingCount > 0 && stage !== "delivered" && (
          <Touchable onPress={() => markRemaining()} style={styles.action}>
            <Text variant="smallStrong" tone="primary">
              {t(`orders.markAll.${stage}`, { remainingCount })}
            </Text>
          </Touchable>
        )}
      </Row>
      <ProgressBar progress={reachedCount / garments.length} label={title} />
      {(isExpress || Boolean(rack)) && (
        <Row gap={spacing.sm}>
          {Boolean(rack) && (
            <Badge label={t("orders.rackName", { rack })} icon="wardrobe-outline" />
          )}
          {isExpress && <ExpressBadge />}
        </Row>
      )}
      <NoteLine
        icon="account-heart-outline"
        text={joinDetails([formatPreferences(t, customer), customer.notes])}
      />
      <NoteLine text={order.note} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  title: { flex: 1 },
  action: { minHeight: TOUCH_TARGET, marginVertical: -spacing.md, justifyContent: "center" },
});

export default ProgressCard;
