import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useCustomerDues } from "../../hooks/reports";
import { AGE_BUCKETS } from "../../services/reports/customerDues";
import { spacing } from "../../styles/theme";
import { formatPaise, formatPaiseCompact } from "../../utils/money";
import { AmountRow, Badge, Card, EmptyState, PagedList, Row, Text } from "../shared";
import TotalCard from "./TotalCard";

const TONES_BY_FIELD = {
  over90Paise: "error",
  upTo90Paise: "coral",
  upTo60Paise: "warning",
  upTo30Paise: "neutral",
  overpaidPaise: "sky",
};

const DuesTotals = ({ totals, customerCount }) => {
  const { t } = useTranslation();
  const fields = AGE_BUCKETS.map((bucket) => bucket.field);
  const hasRefunds = totals.overpaidPaise !== 0;
  if (hasRefunds) fields.push("overpaidPaise");

  return (
    <TotalCard
      label={t(hasRefunds ? "reports.customerDues.netTotal" : "reports.customerDues.total")}
      amountPaise={totals.balancePaise}
      tone="coral"
      caption={t("reports.customerDues.customerCount", { count: customerCount })}
    >
      {fields.map((field) => (
        <AmountRow
          key={field}
          label={t(`reports.customerDues.ages.${field}`)}
          amountPaise={totals[field]}
        />
      ))}
    </TotalCard>
  );
};

const CustomerCard = ({ row }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { customerId, name, balancePaise } = row;
  const fields = Object.keys(TONES_BY_FIELD).filter((field) => row[field] !== 0);

  const getBadgeLabel = (field) => {
    const label = t(`reports.customerDues.ages.${field}`);
    const value = formatPaiseCompact(Math.abs(row[field]));
    return fields.length === 1 ? label : t("common.labeledValue", { label, value });
  };

  return (
    <Card
      isCompact
      style={styles.card}
      onPress={() => navigation.navigate("CustomerDetail", { customerId })}
    >
      <Row>
        <Text variant="bodyStrong" numberOfLines={1} style={styles.name}>
          {name}
        </Text>
        <Text variant="bodyStrong" tone={balancePaise > 0 ? "coral" : "default"} isTabular>
          {formatPaise(balancePaise)}
        </Text>
      </Row>
      <View style={styles.badges}>
        {fields.map((field) => (
          <Badge key={field} tone={TONES_BY_FIELD[field]} label={getBadgeLabel(field)} />
        ))}
      </View>
    </Card>
  );
};

const CustomerDuesReport = ({ filter }) => {
  const { t } = useTranslation();
  const query = useCustomerDues(filter);
  const { rows, firstPage } = query;

  return (
    <PagedList
      query={query}
      header={
        rows.length > 0 && <DuesTotals totals={firstPage.totals} customerCount={rows.length} />
      }
      gap={spacing.sm}
      keyExtractor={(row) => row.customerId}
      renderItem={({ item }) => <CustomerCard row={item} />}
      empty={
        <EmptyState
          icon="check-circle-outline"
          tone="success"
          title={t("reports.customerDues.emptyTitle")}
          message={t("reports.customerDues.emptyMessage")}
        />
      }
    />
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  name: { flex: 1 },
  badges: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xs },
});

export default CustomerDuesReport;
