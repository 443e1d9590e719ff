import { useTranslation } from "react-i18next";

import { formatPaiseCompact } from "../../utils/money";
import FigureRow from "./FigureRow";

const TOTAL_NAMES = ["openingCash", "cashIn", "cashOut", "bankTakings"];

const RegisterTotals = ({ register }) => {
  const { t } = useTranslation();
  const figures = TOTAL_NAMES.map((name) => ({
    label: t(`accounts.register.${name}`),
    value: formatPaiseCompact(register[`${name}Paise`]),
  }));

  return <FigureRow figures={figures} />;
};

export default RegisterTotals;
