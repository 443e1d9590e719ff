import { useTranslation } from "react-i18next";

import { useShareStatement } from "../../hooks/sharing";
import { Button } from "../shared";

const ShareStatementButton = ({ customerId, fromDate, toDate, ...buttonProps }) => {
  const { t } = useTranslation();
  const shareStatement = useShareStatement();

  return (
    <Button
      icon="share-variant-outline"
      label={t("printing.sharePdf")}
      onPress={() => shareStatement({ customerId, fromDate, toDate })}
      {...buttonProps}
    />
  );
};

export default ShareStatementButton;
