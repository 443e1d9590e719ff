import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useFormat } from "../../hooks/format";
import { spacing } from "../../styles/theme";
import { getBusinessDate } from "../../utils/dates";
import { joinDetails } from "../../utils/text";
import { Card, Row, StageBadge, Text } from "../shared";
import ExpressBadge from "./ExpressBadge";

/** Returns null for a row without amounts, and for a cancelled order with nothing to refund. */
const getSettlement = (order) => {
  if (order.balancePaise > 0) return { key: "due", tone: "coral" };
  if (order.refundDuePaise > 0) return { key: "refundDue", tone: "warning" };
  if (order.balancePaise === undefined || order.status === "cancelled") return null;
  if (order.writtenOffPaise > 0) return { key: "writtenOff", tone: "secondary" };
  return { key: "paid", tone: "success" };
};

/** A row of `listOrders`. In one customer's list, the order's date replaces their name. */
const OrderRow = ({ order, isCustomerHidden }) => {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const navigation = useNavigation();
  const settlement = getSettlement(order);
  const details = [
    order.invoiceNo,
    t("common.itemCount", { count: order.pieceCount }),
    order.status === "open" && order.rack && t("orders.rackName", { rack: order.rack }),
  ];

  return (
    <Card
      isCompact
      onPress={() => navigation.navigate("OrderDetail", { orderId: order.orderId })}
      style={styles.card}
    >
      <Row gap={spacing.sm} align="flex-start">
        <Row gap={spacing.sm} style={[styles.main, styles.wrapping]}>
          <Text variant="bodyStrong" numberOfLines={1} style={styles.title}>
            {isCustomerHidden ? formatDate(getBusinessDate(order.createdAt)) : order.customerName}
          </Text>
          {order.isExpress && <ExpressBadge />}
        </Row>
        {settlement && (
          <Text variant="bodyStrong" tone={settlement.tone} isTabular>
            {t(`orders.settlement.${settlement.key}`, { replace: order })}
          </Text>
        )}
      </Row>
      <Row gap={spacing.sm}>
        <Text variant="small" tone="secondary" style={styles.main}>
          {joinDetails(details)}
        </Text>
        <StageBadge stage={order.status === "cancelled" ? "cancelled" : order.stage} />
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  main: { flex: 1 },
  wrapping: { flexWrap: "wrap", rowGap: spacing.xs },
  title: { flexShrink: 1 },
});

export default memo(OrderRow);
