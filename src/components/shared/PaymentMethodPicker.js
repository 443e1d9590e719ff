import { useTranslation } from "react-i18next";

import { PAYMENT_METHOD_ICONS } from "../../styles/theme";
import OptionTiles from "./OptionTiles";

const PaymentMethodPicker = ({ value, onChange, methods = Object.keys(PAYMENT_METHOD_ICONS) }) => {
  const { t } = useTranslation();
  const options = methods.map((method) => ({
    value: method,
    label: t(`common.methods.${method}`),
    icon: PAYMENT_METHOD_ICONS[method],
  }));

  return <OptionTiles options={options} value={value} onChange={onChange} />;
};

export default PaymentMethodPicker;
