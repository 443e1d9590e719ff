import { useTranslation } from "react-i18next";

import { previewSettlement } from "../../services/payments/settlement";
import ClosingBalanceRow from "../orders/ClosingBalanceRow";
import { AmountRow, Banner, Card } from "../shared";

const CorrectionTotals = ({ order, totalPaise }) => {
  const { t } = useTranslation();
  const { paidPaise, writtenOffPaise } = order;

  return (
    <>
      <Card isCompact>
        <AmountRow label={t("newOrder.correction.oldTotal")} amountPaise={order.totalPaise} />
        <AmountRow
          label={t("newOrder.correction.newTotal")}
          amountPaise={totalPaise}
          emphasis="strong"
        />
        {paidPaise > 0 && (
          <>
            <AmountRow label={t("newOrder.correction.paid")} amountPaise={paidPaise} />
            <ClosingBalanceRow {...previewSettlement(order, totalPaise)} />
          </>
        )}
      </Card>
      {writtenOffPaise > 0 && (
        <Banner
          tone="warning"
          message={t("newOrder.correction.voidsWriteOff", { writtenOffPaise })}
        />
      )}
    </>
  );
};

export default CorrectionTotals;
