import { useState } from "react";
import { useTranslation } from "react-i18next";

import ConfirmDialog from "./ConfirmDialog";
import DateField from "./DateField";

const DateRangeSheet = ({ initialRange, onConfirm, onClose }) => {
  const { t } = useTranslation();
  const [fromDate, setFromDate] = useState(initialRange.fromDate);
  const [toDate, setToDate] = useState(initialRange.toDate);

  return (
    <ConfirmDialog
      title={t("common.periods.custom")}
      confirmLabel={t("common.apply")}
      onConfirm={() => onConfirm({ fromDate, toDate })}
      onClose={onClose}
    >
      <DateField
        label={t("common.fromDate")}
        value={fromDate}
        maximumDate={toDate}
        onChange={setFromDate}
      />
      <DateField
        label={t("common.toDate")}
        value={toDate}
        minimumDate={fromDate}
        onChange={setToDate}
      />
    </ConfirmDialog>
  );
};

export default DateRangeSheet;
