import { useTranslation } from "react-i18next";

import { useBalanceSheet } from "../../hooks/reports";
import { ACCOUNT_IDS } from "../../services/ledger/accounts";
import { getFinancialYearStart } from "../../utils/dates";
import { ListCard, QueryState, SectionTitle, Text } from "../shared";
import AccountRow from "./AccountRow";
import TotalCard from "./TotalCard";

const SECTION_NAMES = ["assets", "liabilities", "equity"];

const ACCOUNT_HINT_KEYS = {
  [ACCOUNT_IDS.receivables]: "reports.balanceSheet.accountHints.receivables",
  [ACCOUNT_IDS.ownerCapital]: "reports.balanceSheet.accountHints.ownerCapital",
  [ACCOUNT_IDS.drawings]: "reports.balanceSheet.accountHints.drawings",
};

const Section = ({ name, section, filter }) => {
  const { t } = useTranslation();

  return (
    <>
      <SectionTitle title={t(`reports.balanceSheet.${name}`)} />
      <ListCard>
        {section.rows.map((row) => (
          <AccountRow key={row.accountId ?? row.computedName} row={row} filter={filter}>
            {row.accountId in ACCOUNT_HINT_KEYS && (
              <Text variant="caption" tone="secondary">
                {t(ACCOUNT_HINT_KEYS[row.accountId])}
              </Text>
            )}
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
  const yearFilter = { ...filter, fromDate: getFinancialYearStart(filter.toDate) };

  return (
    <QueryState query={query}>
      {(report) => (
        <>
          <TotalCard
            label={t("reports.balanceSheet.netWorth")}
            amountPaise={report.equity.totalPaise}
            caption={t("reports.balanceSheet.explanation")}
          />
          {SECTION_NAMES.map((name) => (
            <Section key={name} name={name} section={report[name]} filter={yearFilter} />
          ))}
        </>
      )}
    </QueryState>
  );
};

export default BalanceSheetReport;
