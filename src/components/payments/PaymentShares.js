import { useTranslation } from "react-i18next";

import { useFormat } from "../../hooks/format";
import { formatPaise } from "../../utils/money";
import { ListCard, ListRow, SectionTitle, Text } from "../shared";

const MAX_VISIBLE_SHARES = 30;

/** Shows how one payment is spread over a customer's orders. */
const PaymentShares = ({ shares }) => {
  const { t } = useTranslation();
  const { formatShortDate } = useFormat();
  const hiddenCount = shares.length - MAX_VISIBLE_SHARES;

  return (
    <>
      <SectionTitle isSmall title={t("payments.shares.title")} />
      <ListCard>
        {shares.slice(0, MAX_VISIBLE_SHARES).map(({ order, settledPaise, remainingPaise }) => (
          <ListRow
            key={order.orderId}
            icon={remainingPaise > 0 ? "circle-half-full" : "check"}
            tone={remainingPaise > 0 ? "coral" : "success"}
            title={order.invoiceNo ?? t("customers.oldDues.title")}
            subtitle={t(
              remainingPaise > 0 ? "payments.shares.partial" : "payments.shares.settled",
              {
                date: formatShortDate(order.invoiceDate),
                remainingPaise,
              },
            )}
            value={formatPaise(settledPaise)}
          />
        ))}
      </ListCard>
      {hiddenCount > 0 && (
        <Text variant="small" tone="secondary" align="center">
          {t("payments.shares.more", { count: hiddenCount })}
        </Text>
      )}
    </>
  );
};

export default PaymentShares;
