import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useFormat } from "../../../hooks/format";
import { addMonths } from "../../../utils/dates";
import { Badge } from "../../shared";

const DIRECTIONS = {
  up: { icon: "arrow-up", tone: "success", labelKey: "reports.analytics.growthUp" },
  down: { icon: "arrow-down", tone: "error", labelKey: "reports.analytics.growthDown" },
};

const GrowthBadge = ({ month, growthPercent, isIncomplete }) => {
  const { t } = useTranslation();
  const { formatMonthName } = useFormat();
  const values = {
    percent: growthPercent === null ? "—" : `${Math.abs(growthPercent)}%`,
    month: formatMonthName(addMonths(month, -1)),
  };
  const label = t("reports.analytics.growth", values);
  if (!growthPercent) return <Badge tone="neutral" label={label} />;

  const { icon, tone, labelKey } = DIRECTIONS[growthPercent > 0 ? "up" : "down"];
  // The running month is expected to trail a whole one, so it is not shown as a fall.
  const isProvisional = isIncomplete && growthPercent < 0;
  return (
    <View accessible accessibilityLabel={t(labelKey, values)}>
      <Badge tone={isProvisional ? "neutral" : tone} icon={icon} label={label} />
    </View>
  );
};

export default GrowthBadge;
