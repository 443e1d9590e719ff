import { useTranslation } from "react-i18next";

import { useBusiness } from "../../hooks/business";
import { useTaxReport } from "../../hooks/reports";
import { ACCOUNT_IDS } from "../../services/ledger/accounts";
import { formatPercent } from "../../utils/decimal";
import { AmountRow, ListCard, QueryState, SectionTitle, Text } from "../shared";
import AccountRow from "./AccountRow";
import Gstr1Section from "./Gstr1Section";
import SharedAccountsNote from "./SharedAccountsNote";
import TaxTable, { listTaxParts } from "./TaxTable";
import TotalCard from "./TotalCard";

const PayableSection = ({ report, filter }) => {
  const { t } = useTranslation();
  const isComposition = useBusiness().data?.isComposition;
  const { openingPaise, paidPaise, closingPaise } = report.payable;

  return (
    <>
      <SectionTitle title={t("reports.tax.payable")} />
      <SharedAccountsNote storeId={filter.storeId} />
      <ListCard>
        <AccountRow label={t("reports.tax.opening")} row={{ amountPaise: openingPaise }} />
        <AccountRow
          label={t("reports.tax.charged")}
          row={{ amountPaise: report.totals.taxPaise }}
          filter={filter}
          reportName="sales"
        />
        <AccountRow label={t("reports.tax.paid")} row={{ amountPaise: -paidPaise }} />
        <AccountRow
          label={t(closingPaise < 0 ? "reports.tax.overpaid" : "reports.tax.closing")}
          row={{ accountId: ACCOUNT_IDS.taxPayable, amountPaise: Math.abs(closingPaise) }}
          filter={filter}
          isStrong
        />
      </ListCard>
      <Text variant="caption" tone="secondary">
        {t(isComposition ? "accounts.compositionTax" : "reports.tax.payableHint")}
      </Text>
    </>
  );
};

const TaxReport = ({ filter }) => {
  const { t } = useTranslation();
  const query = useTaxReport(filter);
  const getRateLabel = ({ invoiceKind, taxRateBasisPoints }) =>
    t(`reports.tax.rates.${invoiceKind}`, { rate: formatPercent(taxRateBasisPoints) });

  return (
    <QueryState query={query}>
      {(report) => (
        <>
          <TotalCard label={t("reports.tax.charged")} amountPaise={report.totals.taxPaise}>
            <AmountRow
              label={t("reports.tax.taxableValue")}
              amountPaise={report.totals.taxablePaise}
            />
            {listTaxParts(t, report.totals, report.stateTaxName).map((figure) => (
              <AmountRow key={figure.label} {...figure} />
            ))}
          </TotalCard>
          <PayableSection report={report} filter={filter} />
          <TaxTable
            title={t("reports.tax.byRate")}
            rows={report.rates}
            getLabel={getRateLabel}
            stateTaxName={report.stateTaxName}
          />
          {report.gstr1 && <Gstr1Section report={report} filter={filter} />}
        </>
      )}
    </QueryState>
  );
};

export default TaxReport;
