import { useTranslation } from "react-i18next";

import { useProfitAndLoss } from "../../hooks/reports";
import { ACCOUNT_IDS } from "../../services/ledger/accounts";
import { Banner, ListCard, QueryState, SectionTitle, Text } from "../shared";
import AccountHint from "./AccountHint";
import AccountRow from "./AccountRow";
import TotalCard from "./TotalCard";

const ProfitAndLossReport = ({ filter }) => {
  const { t } = useTranslation();
  const query = useProfitAndLoss(filter);

  return (
    <QueryState query={query}>
      {({ salesPaise, expenses, expensesPaise, profitPaise }) => (
        <>
          <TotalCard
            label={t(profitPaise < 0 ? "reports.loss" : "reports.profit")}
            amountPaise={profitPaise}
            tone={profitPaise < 0 ? "error" : "success"}
            caption={t("reports.profitAndLoss.explanation")}
          />
          <SectionTitle title={t("reports.profitAndLoss.income")} />
          <ListCard>
            <AccountRow
              row={{ accountId: ACCOUNT_IDS.sales, amountPaise: salesPaise }}
              label={t("reports.salesBeforeTax")}
              filter={filter}
              isStrong
            />
          </ListCard>
          <SectionTitle title={t("reports.expenses")} />
          {expenses.length === 0 ? (
            <Banner message={t("reports.profitAndLoss.noExpenses")} />
          ) : (
            <ListCard>
              {expenses.map((expense) => (
                <AccountRow key={expense.accountId} row={expense} filter={filter}>
                  <AccountHint accountId={expense.accountId} />
                </AccountRow>
              ))}
              <AccountRow
                row={{ amountPaise: expensesPaise }}
                label={t("reports.profitAndLoss.totalExpenses")}
                isStrong
              />
            </ListCard>
          )}
          <Text variant="caption" tone="secondary">
            {t("reports.profitAndLoss.hint")}
          </Text>
        </>
      )}
    </QueryState>
  );
};

export default ProfitAndLossReport;
