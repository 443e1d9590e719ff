import { useTranslation } from "react-i18next";

import { AmountRow, Card } from "../shared";

const getOutcome = ({ differencePaise, startingCashPaise }) => {
  if (startingCashPaise > 0)
    return { name: "startingCash", tone: "primary", amountPaise: startingCashPaise };
  if (differencePaise < 0) return { name: "short", tone: "error", amountPaise: -differencePaise };
  if (differencePaise > 0) return { name: "over", tone: "warning", amountPaise: differencePaise };
  return { name: "exact", tone: "success", amountPaise: 0 };
};

/** Shows only the expected amount while `count.countedPaise` is null. */
const CountComparison = ({ count }) => {
  const { t } = useTranslation();
  const { name, ...outcome } = getOutcome(count);

  return (
    <Card>
      <AmountRow label={t("accounts.drawer.expected")} amountPaise={count.expectedPaise} />
      {count.countedPaise !== null && (
        <>
          <AmountRow label={t("accounts.drawer.counted")} amountPaise={count.countedPaise} />
          <AmountRow
            label={t(`accounts.drawer.outcomes.${name}`)}
            emphasis="highlight"
            {...outcome}
          />
        </>
      )}
    </Card>
  );
};

export default CountComparison;
