import { useState } from "react";
import { useTranslation } from "react-i18next";

import OptionSheet from "./OptionSheet";
import PickerField from "./PickerField";

const SelectField = ({ label, options, value, onChange, ...fieldProps }) => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PickerField
        label={label}
        text={options.find((option) => option.value === value)?.label}
        placeholder={t("common.choose")}
        icon="chevron-down"
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      <OptionSheet
        isVisible={isOpen}
        title={label}
        options={options}
        value={value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
};

export default SelectField;
