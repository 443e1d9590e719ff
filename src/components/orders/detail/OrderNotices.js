import { useTranslation } from "react-i18next";

import { useFormat } from "../../../hooks/format";
import { useToday } from "../../../hooks/services";
import { countDays, getBusinessDate } from "../../../utils/dates";
import { Banner } from "../../shared";
import OtherStoreBanner from "../OtherStoreBanner";

const OrderNotices = ({ order }) => {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const today = useToday();

  return (
    <>
      {order.status === "cancelled" && (
        <Banner tone="error" icon="cancel" message={t("errors.ORDER_CANCELLED")} />
      )}
      {order.status === "delivered" && (
        <Banner
          tone="success"
          message={t("orders.notices.delivered", { time: formatDateTime(order.stageAt) })}
        />
      )}
      {order.isOverdue && (
        <Banner
          tone="error"
          icon="clock-alert-outline"
          message={t("orders.notices.overdue", { count: countDays(order.dueDate, today) })}
        />
      )}
      {order.isUnclaimed && (
        <Banner
          tone="warning"
          icon="archive-clock-outline"
          message={t("orders.notices.unclaimed", {
            dayCount: countDays(getBusinessDate(order.stageAt), today),
          })}
        />
      )}
      {order.status !== "open" && order.note !== "" && (
        <Banner tone="neutral" icon="note-text-outline" message={order.note} />
      )}
      {!order.isInActiveStore && (
        <OtherStoreBanner
          storeId={order.storeId}
          tone="sky"
          message={t(order.balancePaise ? "errors.ORDER_IN_OTHER_STORE" : "orders.notices.store", {
            storeName: order.storeName,
          })}
        />
      )}
    </>
  );
};

export default OrderNotices;
