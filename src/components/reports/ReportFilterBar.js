import { useTranslation } from "react-i18next";

import { CUSTOM_PERIOD_NAME } from "../../hooks/period";
import { useToday } from "../../hooks/services";
import { PERIOD_NAMES } from "../../utils/periods";
import { ChipRow, DateChip, PeriodChip, StoreFilterChip } from "../shared";

const BOUNDED_PERIOD_NAMES = PERIOD_NAMES.filter((periodName) => periodName !== "allTime");

/** Takes the result of `useReportFilter`. Without `setStoreId` it offers only the period. */
const ReportFilterBar = ({ filter, setPeriod, setStoreId, isSnapshot }) => {
  const { t } = useTranslation();
  const today = useToday();
  const selectDate = (date) =>
    setPeriod({ periodName: CUSTOM_PERIOD_NAME, fromDate: date, toDate: date });

  return (
    <ChipRow>
      {isSnapshot ? (
        <DateChip
          label={t("reports.asOn")}
          value={filter.toDate}
          maximumDate={today}
          onChange={selectDate}
        />
      ) : (
        <PeriodChip value={filter} periodNames={BOUNDED_PERIOD_NAMES} onChange={setPeriod} />
      )}
      {setStoreId && <StoreFilterChip value={filter.storeId} onChange={setStoreId} />}
    </ChipRow>
  );
};

export default ReportFilterBar;
