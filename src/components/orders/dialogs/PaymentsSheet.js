import { useTranslation } from "react-i18next";

import { useFormat } from "../../../hooks/format";
import { PAYMENT_METHOD_ICONS } from "../../../styles/theme";
import { formatPaise } from "../../../utils/money";
import { Button, ListCard, ListRow, Sheet } from "../../shared";
import { formatPaymentName } from "../paymentNames";

const PaymentsSheet = ({ order, onOpenDialog, onClose }) => {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();

  return (
    <Sheet title={t("orders.payments.title")} subtitle={order.invoiceNo} onClose={onClose}>
      <ListCard>
        {order.payments.map((payment) => (
          <ListRow
            key={payment.paymentId}
            icon={PAYMENT_METHOD_ICONS[payment.method] ?? "eraser"}
            tone={payment.kind === "payment" ? "success" : "coral"}
            title={`${formatPaise(payment.amountPaise)} · ${formatPaymentName(t, payment)}`}
            subtitle={`${formatDateTime(payment.createdAt)} · ${payment.staffName}`}
            right={
              order.actions.canVoidPayment && (
                <Button
                  variant="dangerText"
                  size="small"
                  label={t("orders.void.action")}
                  onPress={() => onOpenDialog("voidPayment", { payment })}
                />
              )
            }
          />
        ))}
      </ListCard>
    </Sheet>
  );
};

export default PaymentsSheet;
