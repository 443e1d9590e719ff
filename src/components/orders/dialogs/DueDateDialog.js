import { useTranslation } from "react-i18next";

import { useToast } from "../../../context/ToastContext";
import { useSetOrderDueDate } from "../../../hooks/orders";
import { useToday } from "../../../hooks/services";
import { DateDialog } from "../../shared";

const DueDateDialog = ({ order, onClose }) => {
  const { t } = useTranslation();
  const today = useToday();
  const { showToast, showErrorToast } = useToast();
  const { mutateAsync: setDueDate } = useSetOrderDueDate();

  const saveDueDate = async (dueDate) => {
    try {
      await setDueDate({ orderId: order.orderId, dueDate });
      showToast(t("orders.dueDateSaved", { dueDate }));
    } catch (error) {
      showErrorToast(error);
    }
  };

  return (
    <DateDialog
      value={order.dueDate < today ? today : order.dueDate}
      minimumDate={today}
      onChange={saveDueDate}
      onClose={onClose}
    />
  );
};

export default DueDateDialog;
