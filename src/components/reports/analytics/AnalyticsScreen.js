import { useState } from "react";
import { useTranslation } from "react-i18next";

import { CUSTOM_PERIOD_NAME } from "../../../hooks/period";
import { useMonthlyRevenue } from "../../../hooks/reports";
import { useToday } from "../../../hooks/services";
import { addMonths, getMonthEnd, getMonthStart } from "../../../utils/dates";
import { EmptyState, QueryState, Screen, SectionTitle, StoreFilterChip, Text } from "../../shared";
import CustomerRanking from "./CustomerRanking";
import RevenueCard from "./RevenueCard";
import ServiceRanking from "./ServiceRanking";

const CHART_MONTH_COUNT = 6;
const RANKING_ROW_COUNT = 5;

/** Falls back to the last complete month, or to the running one if that month had no revenue. */
const findSelectedMonth = (months, selectedMonth) => {
  const [previous, last] = months.slice(-2);
  const fallback = last.isIncomplete && previous.revenuePaise !== 0 ? previous : last;
  return months.find(({ month }) => month === selectedMonth) ?? fallback;
};

const getMonthPeriod = ({ month, isIncomplete }) => ({
  periodName: isIncomplete ? "month" : CUSTOM_PERIOD_NAME,
  fromDate: month,
  toDate: getMonthEnd(month),
});

const AnalyticsScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const currentMonth = getMonthStart(useToday());
  const [storeId, setStoreId] = useState(route.params.storeId);
  const [pageIndex, setPageIndex] = useState(0);
  const [selectedMonth, setSelectedMonth] = useState(null);
  const query = useMonthlyRevenue({
    lastMonth: addMonths(currentMonth, -pageIndex * CHART_MONTH_COUNT),
    monthCount: CHART_MONTH_COUNT,
    storeId,
  });

  const renderAnalytics = ({ months, firstSaleDate }) => {
    if (!firstSaleDate) {
      return (
        <EmptyState
          icon="chart-bar"
          title={t("reports.analytics.emptyTitle")}
          message={t("reports.analytics.emptyMessage")}
          actionLabel={t("reports.analytics.emptyAction")}
          onAction={() => navigation.navigate("NewOrder")}
        />
      );
    }

    const selected = findSelectedMonth(months, selectedMonth);
    const filter = { ...getMonthPeriod(selected), storeId };
    const renderRankingTitle = (rankingName) => (
      <SectionTitle
        title={t(`reports.analytics.${rankingName}`)}
        actionLabel={t("common.seeAll")}
        onAction={() => navigation.navigate("Ranking", { ...filter, rankingName })}
      />
    );
    return (
      <>
        <RevenueCard
          months={months}
          selected={selected}
          onSelect={setSelectedMonth}
          onOpenSales={() => navigation.navigate("Report", { ...filter, reportName: "sales" })}
          onShowEarlier={firstSaleDate < months[0].month ? () => setPageIndex(pageIndex + 1) : null}
          onShowLater={pageIndex > 0 ? () => setPageIndex(pageIndex - 1) : null}
        />
        {renderRankingTitle("services")}
        <ServiceRanking filter={filter} limit={RANKING_ROW_COUNT} />
        {renderRankingTitle("customers")}
        <CustomerRanking filter={filter} limit={RANKING_ROW_COUNT} />
        <Text variant="caption" tone="secondary">
          {t("reports.analytics.hint")}
        </Text>
      </>
    );
  };

  return (
    <Screen
      title={t("reports.analytics.title")}
      right={<StoreFilterChip value={storeId} onChange={setStoreId} />}
      isTab
    >
      <QueryState query={query}>{renderAnalytics}</QueryState>
    </Screen>
  );
};

export default AnalyticsScreen;
