import { useTranslation } from "react-i18next";

import { useVoidPayment } from "../../../hooks/payments";
import { ReasonDialog } from "../../shared";

const REASON_KEYS = ["wrongAmount", "wrongMethod", "mistake"];

const VoidPaymentDialog = ({ payment, onClose }) => {
  const { t } = useTranslation();
  const { mutateAsync: voidPayment } = useVoidPayment();
  const { paymentId, kind, amountPaise, groupAmountPaise } = payment;

  return (
    <ReasonDialog
      isDestructive
      title={t(`orders.void.titles.${kind}`, { amountPaise })}
      message={t(`orders.void.messages.${groupAmountPaise ? "group" : kind}`, { groupAmountPaise })}
      reasons={REASON_KEYS.map((key) => t(`orders.reasons.${key}`))}
      confirmLabel={t("orders.void.action")}
      onConfirm={(reason) => voidPayment({ paymentId, reason })}
      onClose={onClose}
    />
  );
};

export default VoidPaymentDialog;
