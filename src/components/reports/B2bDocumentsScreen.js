import { useTranslation } from "react-i18next";

import { useReportFilter } from "../../hooks/reports";
import { Screen } from "../shared";
import ReportFilterBar from "./ReportFilterBar";
import SalesDocumentList from "./SalesDocumentList";

const B2bDocumentsScreen = ({ route }) => {
  const { t } = useTranslation();
  const filterState = useReportFilter(route.params);

  return (
    <Screen
      title={t("reports.tax.b2bSales")}
      toolbar={<ReportFilterBar {...filterState} />}
      isScrollable={false}
    >
      <SalesDocumentList input={{ ...filterState.filter, isB2b: true }} />
    </Screen>
  );
};

export default B2bDocumentsScreen;
