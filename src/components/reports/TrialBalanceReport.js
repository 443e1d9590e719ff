import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useTrialBalance } from "../../hooks/reports";
import { spacing } from "../../styles/theme";
import { formatPaiseWithoutSymbol } from "../../utils/money";
import { formatBalance, getBalanceSide } from "../accounts/formatBalance";
import { Banner, Card, EmptyState, ListCard, QueryState, Row, SectionTitle, Text } from "../shared";
import AccountRow from "./AccountRow";
import FigureColumns from "./FigureColumns";

const TotalsRow = ({ label, cells, ...textProps }) => (
  <Row gap={spacing.xs}>
    <View style={styles.label}>
      <Text variant="caption" tone="secondary" numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </Text>
    </View>
    {cells.map((cell, index) => (
      <View key={index} style={styles.cell}>
        <Text align="right" isTabular numberOfLines={1} adjustsFontSizeToFit {...textProps}>
          {cell}
        </Text>
      </View>
    ))}
  </Row>
);

const TotalsCard = ({ totals }) => {
  const { t } = useTranslation();

  return (
    <Card isCompact style={styles.totals}>
      <TotalsRow
        variant="captionStrong"
        tone="secondary"
        cells={[t("reports.trialBalance.debit"), t("reports.trialBalance.credit")]}
      />
      {Object.entries(totals).map(([name, { debitPaise, creditPaise }]) => (
        <TotalsRow
          key={name}
          variant={name === "closing" ? "smallStrong" : "small"}
          label={t(`reports.trialBalance.totals.${name}`)}
          cells={[debitPaise, creditPaise].map(formatPaiseWithoutSymbol)}
        />
      ))}
    </Card>
  );
};

const BalanceRow = ({ row, filter }) => {
  const { t } = useTranslation();
  const { openingPaise, debitPaise, creditPaise, closingPaise } = row;
  const figures = [
    {
      label: t(`reports.trialBalance.opening.${getBalanceSide(openingPaise)}`),
      amountPaise: Math.abs(openingPaise),
    },
    { label: t("reports.trialBalance.debit"), amountPaise: debitPaise },
    { label: t("reports.trialBalance.credit"), amountPaise: creditPaise },
  ];

  return (
    <AccountRow row={row} filter={filter} value={formatBalance(t, closingPaise)} isStrong>
      <FigureColumns figures={figures} />
    </AccountRow>
  );
};

const TrialBalanceReport = ({ filter }) => {
  const { t } = useTranslation();
  const query = useTrialBalance(filter);

  return (
    <QueryState query={query}>
      {({ rows, totals, isBalanced }) =>
        rows.length === 0 ? (
          <EmptyState
            icon="scale-balance"
            title={t("reports.trialBalance.emptyTitle")}
            message={t("reports.trialBalance.emptyMessage")}
          />
        ) : (
          <>
            <Banner
              tone={isBalanced ? "success" : "error"}
              message={t(`reports.trialBalance.${isBalanced ? "balanced" : "unbalanced"}`)}
            />
            <TotalsCard totals={totals} />
            <SectionTitle title={t("reports.trialBalance.accounts")} />
            <ListCard>
              {rows.map((row) => (
                <BalanceRow key={row.accountId ?? row.computedName} row={row} filter={filter} />
              ))}
            </ListCard>
          </>
        )
      }
    </QueryState>
  );
};

const styles = StyleSheet.create({
  totals: { gap: spacing.sm },
  label: { flex: 1 },
  cell: { flex: 1.85 },
});

export default TrialBalanceReport;
