import { useTranslation } from "react-i18next";

import { MONEY_ACCOUNTS } from "../../services/ledger/accounts";
import { PAYMENT_METHOD_ICONS } from "../../styles/theme";
import { FormChoiceChips } from "../shared";

/** A form field that chooses between "cash" and "bank". */
const MoneyAccountField = (fieldProps) => {
  const { t } = useTranslation();
  const options = MONEY_ACCOUNTS.map((value) => ({
    value,
    label: t(`accounts.names.${value}`),
    icon: PAYMENT_METHOD_ICONS[value],
  }));

  return <FormChoiceChips options={options} {...fieldProps} />;
};

export default MoneyAccountField;
