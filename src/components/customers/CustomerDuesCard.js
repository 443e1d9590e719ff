import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../styles/theme";
import { formatPaise } from "../../utils/money";
import DuesReminderButton from "../invoices/DuesReminderButton";
import { AmountRow, Button, ButtonRow, ListCard, ListRow, Row, Text } from "../shared";

const CustomerDuesCard = ({ customer }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: customerId, owedPaise, refundDuePaise, billedPaise, openingBalance } = customer;

  return (
    <ListCard>
      <View style={styles.dues}>
        <Row justify="space-between" style={styles.total}>
          <Text tone="secondary">{t("customers.detail.owes")}</Text>
          <Text variant="headline" tone={owedPaise > 0 ? "coral" : "success"} isTabular>
            {formatPaise(owedPaise)}
          </Text>
        </Row>
        {refundDuePaise > 0 && (
          <AmountRow
            label={t("common.refundDue")}
            amountPaise={refundDuePaise}
            emphasis="strong"
            tone="warning"
          />
        )}
        {owedPaise > 0 && (
          <ButtonRow>
            <DuesReminderButton customerId={customerId} size="small" icon={null} />
            <Button
              variant="secondary"
              size="small"
              label={t("payments.title")}
              onPress={() => navigation.navigate("TakePayment", { customerId })}
            />
          </ButtonRow>
        )}
      </View>
      {openingBalance?.balancePaise > 0 && (
        <ListRow
          icon="history"
          tone="coral"
          title={t("customers.oldDues.title")}
          subtitle={t("customers.oldDues.remaining", { balancePaise: openingBalance.balancePaise })}
          hasChevron
          onPress={() => navigation.navigate("OrderDetail", { orderId: openingBalance.orderId })}
        />
      )}
      <ListRow
        icon="file-document-outline"
        tone="violet"
        label={t("customers.statement.title")}
        title={t("customers.statement.title")}
        subtitle={t("customers.detail.billed", { billedPaise })}
        hasChevron
        onPress={() => navigation.navigate("CustomerStatement", { customerId })}
      />
    </ListCard>
  );
};

const styles = StyleSheet.create({
  dues: { gap: spacing.md, paddingVertical: spacing.md },
  total: { flexWrap: "wrap" },
});

export default CustomerDuesCard;
