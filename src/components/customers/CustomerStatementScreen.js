import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useCustomerStatement } from "../../hooks/customers";
import { usePeriod } from "../../hooks/period";
import { spacing } from "../../styles/theme";
import ShareStatementButton from "../invoices/ShareStatementButton";
import { AmountRow, Card, EmptyState, PagedList, PeriodChip, Screen } from "../shared";
import StatementRow from "./StatementRow";

const PERIOD_NAMES = ["allTime", "month", "lastMonth", "quarter", "financialYear"];

const StatementTotals = ({ statement }) => {
  const { t } = useTranslation();
  const { fromDate, openingPaise, chargedPaise, creditedPaise, closingPaise } = statement;

  return (
    <Card style={styles.totals}>
      {fromDate !== null && (
        <AmountRow label={t("customers.statement.opening")} amountPaise={openingPaise} />
      )}
      <AmountRow label={t("customers.statement.charged")} amountPaise={chargedPaise} />
      <AmountRow label={t("customers.statement.credited")} amountPaise={-creditedPaise} />
      <AmountRow
        label={t(closingPaise < 0 ? "common.refundDue" : "common.balanceDue")}
        amountPaise={Math.abs(closingPaise)}
        emphasis="highlight"
        tone={closingPaise === 0 ? "success" : "coral"}
      />
    </Card>
  );
};

const CustomerStatementScreen = ({ navigation, route }) => {
  const { customerId } = route.params;
  const { t } = useTranslation();
  const [period, setPeriod] = usePeriod("allTime");
  const { fromDate, toDate } = period;
  const statementQuery = useCustomerStatement({ customerId, fromDate, toDate });
  const statement = statementQuery.data;
  const rows = useMemo(() => [...(statement?.rows ?? [])].reverse(), [statement]);

  return (
    <Screen
      title={t("customers.statement.title")}
      subtitle={statement?.customer.name}
      right={<PeriodChip value={period} onChange={setPeriod} periodNames={PERIOD_NAMES} />}
      isScrollable={false}
      footer={<ShareStatementButton customerId={customerId} fromDate={fromDate} toDate={toDate} />}
    >
      <PagedList
        query={{ ...statementQuery, rows }}
        gap={spacing.sm}
        header={statement && <StatementTotals statement={statement} />}
        renderItem={({ item }) => (
          <StatementRow
            row={item}
            onPress={() => navigation.navigate("OrderDetail", { orderId: item.orderId })}
          />
        )}
        empty={
          <EmptyState
            icon="file-document-outline"
            title={t("customers.statement.emptyTitle")}
            message={t("customers.statement.emptyMessage")}
          />
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  totals: { gap: 2 },
});

export default CustomerStatementScreen;
