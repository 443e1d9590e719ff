import { useTranslation } from "react-i18next";

import { useOrderDetail } from "../../../hooks/orders";
import { QueryScreen } from "../../shared";
import OrderDetail from "./OrderDetail";

const OrderDetailScreen = ({ route }) => {
  const { t } = useTranslation();
  const { orderId, tagCode } = route.params;
  const query = useOrderDetail(orderId);

  return (
    <QueryScreen query={query} title={t("orders.detail.title")}>
      {(order) => <OrderDetail order={order} scannedTagCode={tagCode} />}
    </QueryScreen>
  );
};

export default OrderDetailScreen;
