import { useTranslation } from "react-i18next";

import { useCancelOrder } from "../../../hooks/orders";
import { ReasonDialog } from "../../shared";

const REASON_KEYS = ["customerRequest", "mistake", "cannotClean"];

const CancelOrderDialog = ({ order, onOpenDialog, onClose }) => {
  const { t } = useTranslation();
  const { mutateAsync: cancelOrder } = useCancelOrder();
  const { orderId, invoiceNo, paidPaise } = order;

  const confirmCancellation = async (reason) => {
    const { refundDuePaise } = await cancelOrder({ orderId, reason });
    if (refundDuePaise > 0 && order.isInActiveStore) {
      onOpenDialog("refund", { refundDuePaise, reason });
    }
  };

  return (
    <ReasonDialog
      isDestructive
      title={t("orders.cancel.title", { invoiceNo })}
      message={t(paidPaise > 0 ? "orders.cancel.withRefund" : "orders.cancel.withoutRefund", {
        paidPaise,
      })}
      reasons={REASON_KEYS.map((key) => t(`orders.reasons.${key}`))}
      confirmLabel={t("orders.menu.cancel")}
      cancelLabel={t("orders.cancel.keep")}
      onConfirm={confirmCancellation}
      onClose={onClose}
    />
  );
};

export default CancelOrderDialog;
