import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { formatPhoneNumber } from "../../../utils/phoneNumbers";
import { Avatar, ListCard, ListRow } from "../../shared";

const OrderLinks = ({ order, onOpenHistory }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { orderId, customerId, customerName, invoiceNo } = order;

  return (
    <ListCard>
      <ListRow
        hasChevron
        left={<Avatar name={customerName} size={36} />}
        title={customerName}
        subtitle={formatPhoneNumber(order.customer.phone)}
        onPress={() => navigation.navigate("CustomerDetail", { customerId })}
      />
      {Boolean(invoiceNo) && (
        <ListRow
          hasChevron
          icon="receipt-text-outline"
          title={t("orders.menu.invoice")}
          onPress={() => navigation.navigate("InvoicePreview", { orderId })}
        />
      )}
      <ListRow hasChevron icon="history" title={t("orders.menu.history")} onPress={onOpenHistory} />
    </ListCard>
  );
};

export default OrderLinks;
