import { useTranslation } from "react-i18next";

import { useSalesReport } from "../../hooks/reports";
import { joinDetails } from "../../utils/text";
import { AmountRow, ErrorBanner } from "../shared";
import SalesDocumentList from "./SalesDocumentList";
import TotalCard from "./TotalCard";

const SalesTotals = ({ totals }) => {
  const { t } = useTranslation();
  const { invoiceCount, creditNoteCount } = totals;
  const counts = [t("reports.sales.invoiceCount", { count: invoiceCount })];
  if (creditNoteCount > 0)
    counts.push(t("reports.sales.creditNoteCount", { count: creditNoteCount }));

  return (
    <TotalCard
      label={t("reports.sales.total")}
      amountPaise={totals.totalPaise}
      caption={joinDetails(counts)}
    >
      <AmountRow label={t("reports.sales.beforeTax")} amountPaise={totals.taxablePaise} />
      <AmountRow label={t("common.tax")} amountPaise={totals.taxPaise} />
    </TotalCard>
  );
};

const SalesReport = ({ filter }) => {
  const { data: report, error, refetch } = useSalesReport(filter);
  const header = report ? (
    <SalesTotals totals={report.totals} />
  ) : (
    <ErrorBanner error={error} onRetry={refetch} />
  );

  return <SalesDocumentList input={filter} header={header} />;
};

export default SalesReport;
