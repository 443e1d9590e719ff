import { useTranslation } from "react-i18next";

import { AmountRow } from "../shared";

const getClosingRow = ({ balancePaise, refundDuePaise }) => {
  if (refundDuePaise > 0) {
    return { labelKey: "common.refundDue", amountPaise: refundDuePaise, tone: "warning" };
  }
  if (balancePaise > 0) {
    return { labelKey: "common.balanceDue", amountPaise: balancePaise, tone: "coral" };
  }
  return { labelKey: "orders.payments.nothingDue", amountPaise: 0, tone: "success" };
};

const ClosingBalanceRow = ({ balancePaise, refundDuePaise }) => {
  const { t } = useTranslation();
  const { labelKey, ...rowProps } = getClosingRow({ balancePaise, refundDuePaise });

  return <AmountRow emphasis="strong" label={t(labelKey)} {...rowProps} />;
};

export default ClosingBalanceRow;
