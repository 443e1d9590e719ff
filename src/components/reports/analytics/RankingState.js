import { useTranslation } from "react-i18next";

import { Card, QueryState, Text } from "../../shared";

/** As `QueryState`, with a sentence in place of an empty ranking. */
const RankingState = ({ query, children }) => {
  const { t } = useTranslation();
  const emptyCard = (
    <Card>
      <Text variant="small" tone="secondary">
        {t("reports.sales.emptyTitle")}
      </Text>
    </Card>
  );

  return (
    <QueryState query={query}>
      {(rows) => (rows.length > 0 ? children(rows) : emptyCard)}
    </QueryState>
  );
};

export default RankingState;
