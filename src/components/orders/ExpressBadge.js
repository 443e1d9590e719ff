import { useTranslation } from "react-i18next";

import { Badge } from "../shared";

const ExpressBadge = () => {
  const { t } = useTranslation();

  return <Badge label={t("common.express")} tone="coral" icon="flash" />;
};

export default ExpressBadge;
