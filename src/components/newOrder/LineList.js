import { useTranslation } from "react-i18next";

import { useDraftTotals, useEditor } from "../../context/OrderEditorContext";
import { formatPercent } from "../../utils/decimal";
import { formatPaiseCompact } from "../../utils/money";
import { ListCard, ListRow, Text } from "../shared";
import LineRow from "./LineRow";

const SurchargeRow = () => {
  const { t } = useTranslation();
  const { surchargePaise } = useDraftTotals();
  const basisPoints = useEditor(({ terms }) => terms.expressSurchargeBasisPoints);

  return (
    <ListRow
      title={t("newOrder.surcharge.title")}
      subtitle={t("newOrder.surcharge.rate", { rate: formatPercent(basisPoints) })}
      value={formatPaiseCompact(surchargePaise)}
    />
  );
};

const LineList = () => {
  const { t } = useTranslation();
  const lineKeys = useEditor(({ draft }) => draft.lines.map((line) => line.key));
  const isExpress = useEditor(({ draft }) => draft.isExpress);

  if (lineKeys.length === 0) {
    return (
      <Text variant="small" tone="secondary" align="center">
        {t("newOrder.noLines")}
      </Text>
    );
  }
  return (
    <ListCard>
      {lineKeys.map((lineKey) => (
        <LineRow key={lineKey} lineKey={lineKey} />
      ))}
      {isExpress && <SurchargeRow />}
    </ListCard>
  );
};

export default LineList;
