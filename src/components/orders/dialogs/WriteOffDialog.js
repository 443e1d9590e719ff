import { useTranslation } from "react-i18next";

import { useWriteOffBalance } from "../../../hooks/payments";
import { ReasonDialog } from "../../shared";

const REASON_KEYS = ["unreachable", "damaged", "smallAmount"];

const WriteOffDialog = ({ order, onClose }) => {
  const { t } = useTranslation();
  const { mutateAsync: writeOffBalance } = useWriteOffBalance();
  const { orderId, balancePaise, customerName } = order;

  return (
    <ReasonDialog
      isDestructive
      title={t("orders.writeOff.title", { balancePaise })}
      message={t("orders.writeOff.message", { name: customerName })}
      reasons={REASON_KEYS.map((key) => t(`orders.reasons.${key}`))}
      confirmLabel={t("orders.writeOff.confirm")}
      onConfirm={(reason) => writeOffBalance({ orderId, reason })}
      onClose={onClose}
    />
  );
};

export default WriteOffDialog;
