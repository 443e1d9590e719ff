import { useTranslation } from "react-i18next";

import { useReportFilter, useReportOverview } from "../../hooks/reports";
import { ListCard, ListRow, QueryState, Screen, SectionTitle, StoreFilterChip } from "../shared";
import ProfitCard from "./ProfitCard";
import ReportFilterBar from "./ReportFilterBar";
import { REPORT_TYPES } from "./reportTypes";

const OWNER_REPORT_NAMES = ["sales", "profitAndLoss", "customerDues"];
const ACCOUNTANT_REPORT_NAMES = ["tax", "balanceSheet", "trialBalance"];

const ReportListScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { filter, setPeriod, setStoreId } = useReportFilter({ periodName: "month" });
  const overviewQuery = useReportOverview(filter);

  const openReport = (reportName) => navigation.navigate("Report", { ...filter, reportName });
  const renderReportRows = (reportNames, overview) =>
    reportNames.map((reportName) => (
      <ListRow
        key={reportName}
        icon={REPORT_TYPES[reportName].icon}
        tone={REPORT_TYPES[reportName].tone}
        title={t(`reports.names.${reportName}`)}
        subtitle={t(`reports.descriptions.${reportName}`, overview)}
        hasChevron
        onPress={() => openReport(reportName)}
      />
    ));

  return (
    <Screen
      title={t("reports.title")}
      leading="home"
      right={<StoreFilterChip value={filter.storeId} onChange={setStoreId} />}
      toolbar={<ReportFilterBar filter={filter} setPeriod={setPeriod} />}
    >
      <QueryState query={overviewQuery}>
        {(overview) => (
          <>
            <ProfitCard
              overview={overview}
              period={filter}
              onPress={() => openReport("profitAndLoss")}
            />
            <ListCard>
              {renderReportRows(OWNER_REPORT_NAMES, overview)}
              <ListRow
                icon="chart-bar"
                tone="violet"
                title={t("reports.analytics.title")}
                subtitle={t("reports.analytics.description")}
                hasChevron
                onPress={() => navigation.navigate("Analytics", { storeId: filter.storeId })}
              />
            </ListCard>
            <SectionTitle title={t("reports.forAccountant")} />
            <ListCard>{renderReportRows(ACCOUNTANT_REPORT_NAMES, overview)}</ListCard>
          </>
        )}
      </QueryState>
    </Screen>
  );
};

export default ReportListScreen;
