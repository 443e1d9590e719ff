import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useAdapters } from "../../context/AdaptersContext";
import { useToast } from "../../context/ToastContext";
import { formatPreferences } from "../../services/customers/preferences";
import { spacing } from "../../styles/theme";
import { formatPhoneNumber } from "../../utils/phoneNumbers";
import { Avatar, Badge, Card, Divider, Icon, IconButton, Row, Text } from "../shared";

const CustomerProfileCard = ({ customer }) => {
  const { t } = useTranslation();
  const { sharing } = useAdapters();
  const { showErrorToast } = useToast();
  const { name, phone, gstin } = customer;

  const details = [
    { icon: "hanger", text: formatPreferences(t, customer) },
    { icon: "note-text-outline", text: customer.notes },
    { icon: "email-outline", text: customer.email },
    { icon: "map-marker-outline", text: customer.address },
    {
      icon: "domain",
      text: gstin && t("common.labeledValue", { label: t("customers.fields.gstin"), value: gstin }),
    },
  ].filter((detail) => detail.text);

  const callCustomer = () => sharing.dialPhone(phone).catch(showErrorToast);

  return (
    <Card style={styles.card}>
      <Row>
        <Avatar name={name} size={52} />
        <View style={styles.text}>
          <Text variant="heading">{name}</Text>
          <Text variant="small" tone="secondary" selectable>
            {formatPhoneNumber(phone)}
          </Text>
        </View>
        <IconButton
          icon="phone"
          variant="filled"
          label={t("customers.detail.call")}
          onPress={callCustomer}
        />
      </Row>
      {customer.isArchived && (
        <Badge tone="neutral" icon="archive-outline" label={t("customers.filters.archived")} />
      )}
      {details.length > 0 && <Divider style={styles.divider} />}
      {details.map(({ icon, text }) => (
        <Row key={icon} gap={spacing.sm} align="flex-start">
          <Icon name={icon} size={18} tone="muted" />
          <Text variant="small" selectable style={styles.text}>
            {text}
          </Text>
        </Row>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  text: { flex: 1 },
  divider: { marginVertical: spacing.xs },
});

export default CustomerProfileCard;
