import { useTranslation } from "react-i18next";

import { PAYMENT_METHOD_ICONS } from "../../styles/theme";
import OptionTiles from "./OptionTiles";

const PaymentMethodPicker = ({ value, onChange }) => {
  const { t } = useTranslation();
  const options = Object.entries(PAYMENT_METHOD_ICONS).map(([method, icon]) => ({
    value: method,
    label: t(`common.methods.${method}`),
    icon,
  }));

  return <OptionTiles options={options} value={value} onChange={onChange} />;
};

export default PaymentMethodPicker;
