import { useTranslation } from "react-i18next";

import { useFormat } from "../../../hooks/format";
import { AmountRow, Card } from "../../shared";
import { formatPaymentName } from "../paymentNames";

const getClosingRow = ({ balancePaise, refundDuePaise }) => {
  if (refundDuePaise > 0) {
    return { labelKey: "common.refundDue", amountPaise: refundDuePaise, tone: "warning" };
  }
  if (balancePaise > 0) {
    return { labelKey: "common.balanceDue", amountPaise: balancePaise, tone: "coral" };
  }
  return { labelKey: "orders.payments.nothingDue", amountPaise: 0, tone: "success" };
};

const BalanceCard = ({ order, onOpenPayments }) => {
  const { t } = useTranslation();
  const { formatShortDate } = useFormat();
  const { labelKey, ...closingRow } = getClosingRow(order);
  // A refund gives back the money received and undoes the rounding.
  const isRoundOffShown = order.roundOffPaise !== 0 && order.refundDuePaise === 0;

  return (
    <Card isCompact onPress={order.payments.length > 0 ? onOpenPayments : undefined}>
      <AmountRow label={t("common.total")} amountPaise={order.totalPaise} />
      {order.status === "cancelled" && (
        <AmountRow label={t("common.stages.cancelled")} amountPaise={-order.totalPaise} />
      )}
      {order.payments.map((payment) => (
        <AmountRow
          key={payment.paymentId}
          label={`${formatPaymentName(t, payment)} · ${formatShortDate(payment.businessDate)}`}
          amountPaise={payment.balanceChangePaise}
        />
      ))}
      {isRoundOffShown && (
        <AmountRow label={t("orders.payments.roundOff")} amountPaise={-order.roundOffPaise} />
      )}
      <AmountRow emphasis="strong" label={t(labelKey)} {...closingRow} />
    </Card>
  );
};

export default BalanceCard;
