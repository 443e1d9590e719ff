import { useTranslation } from "react-i18next";

import { useReportFilter } from "../../../hooks/reports";
import { Screen } from "../../shared";
import ReportFilterBar from "../ReportFilterBar";
import CustomerRanking from "./CustomerRanking";
import ServiceRanking from "./ServiceRanking";

const RANKINGS = { services: ServiceRanking, customers: CustomerRanking };
const MAX_ROW_COUNT = 100;

const RankingScreen = ({ route }) => {
  const { t } = useTranslation();
  const filterState = useReportFilter(route.params);
  const { rankingName } = route.params;
  const Ranking = RANKINGS[rankingName];

  return (
    <Screen
      title={t(`reports.analytics.${rankingName}`)}
      subtitle={t("reports.salesBeforeTax")}
      toolbar={<ReportFilterBar {...filterState} />}
    >
      <Ranking filter={filterState.filter} limit={MAX_ROW_COUNT} />
    </Screen>
  );
};

export default RankingScreen;
