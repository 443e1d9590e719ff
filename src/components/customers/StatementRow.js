import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useFormat } from "../../hooks/format";
import { formatPaise } from "../../utils/money";
import { joinDetails } from "../../utils/text";
import { Card, Row, Text } from "../shared";

/** A row of `getCustomerStatement`. */
const StatementRow = ({ row, onPress }) => {
  const { t } = useTranslation();
  const { formatShortDate } = useFormat();
  const { kind, method, numbers, amountPaise, balancePaise } = row;
  const titleParts = [
    t(`customers.statement.kinds.${kind}`),
    method && t(`common.methods.${method}`),
  ];

  return (
    <Card isCompact onPress={onPress} style={styles.card}>
      <Row>
        <Text variant="bodyStrong" style={styles.main}>
          {joinDetails(titleParts)}
        </Text>
        <Text variant="bodyStrong" tone={amountPaise < 0 ? "success" : "default"} isTabular>
          {formatPaise(amountPaise)}
        </Text>
      </Row>
      <Row align="flex-start">
        <Text variant="caption" tone="secondary" numberOfLines={2} style={styles.main}>
          {joinDetails([formatShortDate(row.businessDate), ...numbers])}
        </Text>
        <Text variant="caption" tone="secondary" isTabular>
          {t("customers.statement.balance", { balancePaise })}
        </Text>
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 2 },
  main: { flex: 1 },
});

export default StatementRow;
