import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../styles/theme";
import { formatPhoneNumber } from "../../utils/phoneNumbers";
import { Avatar, Badge, Card, Row, Text } from "../shared";

/** A row of `listCustomers`. */
const CustomerRow = ({ customer, onPress }) => {
  const { t } = useTranslation();
  const { name, phone, isArchived, owedPaise } = customer;

  return (
    <Card isCompact onPress={onPress}>
      <Row>
        <Avatar name={name} tone={isArchived ? "neutral" : undefined} />
        <View style={styles.texts}>
          <Text variant="bodyStrong" numberOfLines={1}>
            {name}
          </Text>
          <Text variant="small" tone="secondary">
            {formatPhoneNumber(phone)}
          </Text>
        </View>
        <View style={styles.badges}>
          {owedPaise > 0 && <Badge tone="coral" label={t("customers.owes", { owedPaise })} />}
          {isArchived && <Badge tone="neutral" label={t("customers.filters.archived")} />}
        </View>
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  texts: { flex: 1 },
  badges: { alignItems: "flex-end", gap: spacing.xs },
});

export default CustomerRow;
