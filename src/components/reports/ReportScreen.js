import { useTranslation } from "react-i18next";

import { useSession } from "../../context/SessionContext";
import { useFormat } from "../../hooks/format";
import { useReportFilter } from "../../hooks/reports";
import { Screen } from "../shared";
import ExportBar from "./ExportBar";
import ReportFilterBar from "./ReportFilterBar";
import { REPORT_TYPES } from "./reportTypes";

/** Without a `storeId` parameter it shows the active store; null means all stores. */
const ReportScreen = ({ route }) => {
  const { t } = useTranslation();
  const { formatDateRange } = useFormat();
  const activeStoreId = useSession((session) => session.storeId);
  const filterState = useReportFilter({ storeId: activeStoreId, ...route.params });
  const { filter } = filterState;
  const { reportName } = route.params;
  const { Report, isList, isSnapshot } = REPORT_TYPES[reportName];

  return (
    <Screen
      title={t(`reports.names.${reportName}`)}
      subtitle={isSnapshot ? undefined : formatDateRange(filter)}
      toolbar={<ReportFilterBar {...filterState} isSnapshot={isSnapshot} />}
      footer={<ExportBar reportName={reportName} filter={filter} />}
      isScrollable={!isList}
    >
      <Report filter={filter} />
    </Screen>
  );
};

export default ReportScreen;
