import { useTranslation } from "react-i18next";

import { usePrintDaySummary } from "../../hooks/printing";
import { Button } from "../shared";

const PrintDaySummaryButton = ({ businessDate, storeId, ...buttonProps }) => {
  const { t } = useTranslation();
  const printDaySummary = usePrintDaySummary();

  return (
    <Button
      variant="secondary"
      icon="printer-pos-outline"
      label={t("common.print")}
      onPress={() => printDaySummary({ businessDate, storeId })}
      {...buttonProps}
    />
  );
};

export default PrintDaySummaryButton;
