import { useTranslation } from "react-i18next";

import { useFormat } from "../../../hooks/format";
import { getShownRoundOff } from "../../../services/payments/settlement";
import { AmountRow, Card } from "../../shared";
import ClosingBalanceRow from "../ClosingBalanceRow";
import { formatPaymentName } from "../paymentNames";

const BalanceCard = ({ order, onOpenPayments }) => {
  const { t } = useTranslation();
  const { formatShortDate } = useFormat();
  const roundOffPaise = getShownRoundOff(order);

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
      {roundOffPaise !== 0 && (
        <AmountRow label={t("orders.payments.roundOff")} amountPaise={-roundOffPaise} />
      )}
      <ClosingBalanceRow {...order} />
    </Card>
  );
};

export default BalanceCard;
