import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useEditorActions } from "../../context/OrderEditorContext";
import { formatPreferences } from "../../services/customers/preferences";
import { spacing } from "../../styles/theme";
import { formatPhoneNumber } from "../../utils/phoneNumbers";
import { Avatar, Badge, Card, Icon, IconTile, Row, Text } from "../shared";
import CustomerSheet from "./CustomerSheet";
import { useDraftCustomer } from "./useDraftCustomer";

const CustomerCard = () => {
  const { t } = useTranslation();
  const { openSheet } = useEditorActions();
  const { data: customer, isLoading } = useDraftCustomer();
  const description = customer
    ? formatPreferences(t, customer) || formatPhoneNumber(customer.phone)
    : t("newOrder.customer.chooseHint");

  if (isLoading) return <Card isCompact style={styles.card} />;
  return (
    <Card
      isCompact
      accessibilityHint={customer && t("newOrder.customer.change")}
      onPress={() => openSheet(CustomerSheet)}
      style={styles.card}
    >
      <Row>
        {customer ? (
          <Avatar name={customer.name} tone="primary" />
        ) : (
          <IconTile icon="account-search-outline" />
        )}
        <View style={styles.texts}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {customer?.name ?? t("newOrder.customer.choose")}
          </Text>
          <Text variant="small" tone="secondary">
            {description}
          </Text>
        </View>
        {customer?.owedPaise > 0 ? (
          <Badge tone="coral" label={t("customers.owes", { owedPaise: customer.owedPaise })} />
        ) : (
          <Icon name="chevron-down" tone="muted" />
        )}
      </Row>
      {Boolean(customer?.notes) && (
        <Text variant="small" tone="warning" numberOfLines={2}>
          {customer.notes}
        </Text>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.sm, minHeight: 64 },
  texts: { flex: 1 },
});

export default CustomerCard;
