import { useTranslation } from "react-i18next";

import { useOrderDetail } from "../../../hooks/orders";
import { QueryState, Screen } from "../../shared";
import OrderDetail from "./OrderDetail";

const OrderDetailScreen = ({ route }) => {
  const { t } = useTranslation();
  const { orderId, tagCode } = route.params;
  const query = useOrderDetail(orderId);

  if (query.isSuccess) return <OrderDetail order={query.data} scannedTagCode={tagCode} />;
  return (
    <Screen title={t("orders.detail.title")}>
      <QueryState query={query} />
    </Screen>
  );
};

export default OrderDetailScreen;
