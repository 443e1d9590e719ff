import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../hooks/format";
import { createPeriod, CUSTOM_PERIOD_NAME } from "../../hooks/period";
import { useToday } from "../../hooks/services";
import { PERIOD_NAMES } from "../../utils/periods";
import DateRangeSheet from "./DateRangeSheet";
import SelectChip from "./SelectChip";

const PeriodChip = ({ value, onChange, periodNames = PERIOD_NAMES }) => {
  const { t } = useTranslation();
  const { formatPeriod } = useFormat();
  const today = useToday();
  const [isRangeOpen, setIsRangeOpen] = useState(false);

  const options = [...new Set([...periodNames, CUSTOM_PERIOD_NAME])].map((periodName) => ({
    value: periodName,
    label: t(`common.periods.${periodName}`),
  }));
  const selectPeriod = (periodName) =>
    periodName === CUSTOM_PERIOD_NAME
      ? setIsRangeOpen(true)
      : onChange(createPeriod(periodName, today));

  return (
    <>
      <SelectChip
        title={t("common.period")}
        icon="calendar"
        label={formatPeriod(value)}
        options={options}
        value={value.periodName}
        onChange={selectPeriod}
      />
      {isRangeOpen && (
        <DateRangeSheet
          initialRange={
            value.periodName === CUSTOM_PERIOD_NAME ? value : { fromDate: today, toDate: today }
          }
          onConfirm={(range) => onChange({ periodName: CUSTOM_PERIOD_NAME, ...range })}
          onClose={() => setIsRangeOpen(false)}
        />
      )}
    </>
  );
};

export default PeriodChip;
