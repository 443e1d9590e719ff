import { useTranslation } from "react-i18next";

import { CUSTOM_PERIOD_NAME } from "../../hooks/period";
import { useBalanceSheet } from "../../hooks/reports";
import { getFinancialYearStart } from "../../utils/dates";
import { ListCard, QueryState, SectionTitle } from "../shared";
import AccountHint from "./AccountHint";
import AccountRow from "./AccountRow";
import SharedAccountsNote from "./SharedAccountsNote";
import TotalCard from "./TotalCard";

const SECTION_NAMES = ["assets", "liabilities", "equity"];

const Section = ({ name, section, filter }) => {
  const { t } = useTranslation();

  return (
    <>
      <SectionTitle title={t(`reports.balanceSheet.${name}`)} />
      <ListCard>
        {section.rows.map((row) => (
          <AccountRow
            key={row.accountId ?? row.computedName}
            row={row}
            filter={filter}
            reportName={row.computedName === "currentProfit" && "profitAndLoss"}
          >
            <AccountHint accountId={row.accountId} />
          </AccountRow>
        ))}
        <AccountRow
          row={{ amountPaise: section.totalPaise }}
          label={t(`reports.balanceSheet.${name}Total`)}
          isStrong
        />
      </ListCard>
    </>
  );
};

const BalanceSheetReport = ({ filter }) => {
  const { t } = useTranslation();
  const query = useBalanceSheet(filter);
  const yearFilter = {
    ...filter,
    periodName: CUSTOM_PERIOD_NAME,
    fromDate: getFinancialYearStart(filter.toDate),
  };

  return (
    <QueryState query={query}>
      {(report) => (
        <>
          <TotalCard
            label={t("reports.balanceSheet.netWorth")}
            amountPaise={report.equity.totalPaise}
            caption={t("reports.balanceSheet.explanation")}
          />
          <SharedAccountsNote storeId={filter.storeId} />
          {SECTION_NAMES.map((name) => (
            <Section key={name} name={name} section={report[name]} filter={yearFilter} />
          ))}
        </>
      )}
    </QueryState>
  );
};

export default BalanceSheetReport;
