import { useTranslation } from "react-i18next";

import { STAGE_APPEARANCE } from "../../styles/theme";
import Badge from "./Badge";

const StageBadge = ({ stage }) => {
  const { t } = useTranslation();

  return <Badge label={t(`common.stages.${stage}`)} {...STAGE_APPEARANCE[stage]} />;
};

export default StageBadge;
