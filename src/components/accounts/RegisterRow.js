import { useTranslation } from "react-i18next";

import { useFormat } from "../../hooks/format";
import { getBusinessDate } from "../../utils/dates";
import { formatPaiseCompact } from "../../utils/money";
import { describeDocument } from "./describeDocument";
import MoneyRow from "./MoneyRow";

const getValueTone = (sourceType, movedPaise) => {
  if (sourceType === "transfer") return "neutral";
  return movedPaise > 0 ? "success" : "coral";
};

/** A row of `getRegister`. A transfer between cash and bank takes the sign of its cash side. */
const RegisterRow = ({ row, hasCashBalance, onPress }) => {
  const { t } = useTranslation();
  const { formatTime, formatShortDate } = useFormat();
  const { label, ...description } = describeDocument(t, row);
  const movedPaise = row.cashPaise || row.bankPaise;
  const entryDate = getBusinessDate(row.createdAt);
  const isStruckOut = row.status !== "current";

  const details = [
    entryDate === row.businessDate
      ? formatTime(row.createdAt)
      : t("accounts.register.enteredOn", { date: formatShortDate(entryDate) }),
    label,
    row.groupSize > 1 ? t("accounts.register.orderCount", { count: row.groupSize }) : row.invoiceNo,
  ];
  const cashBalance =
    hasCashBalance &&
    row.cashPaise !== 0 &&
    t("accounts.register.cashBalance", { amountPaise: row.cashBalancePaise });

  return (
    <MoneyRow
      {...description}
      details={details}
      notes={[isStruckOut ? row.changeReason : row.note]}
      value={`${movedPaise > 0 ? "+" : ""}${formatPaiseCompact(movedPaise)}`}
      valueTone={getValueTone(row.sourceType, movedPaise)}
      valueCaption={isStruckOut ? t(`accounts.documents.statuses.${row.status}`) : cashBalance}
      isStruckOut={isStruckOut}
      onPress={onPress}
    />
  );
};

export default RegisterRow;
