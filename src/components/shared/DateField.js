import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../hooks/format";
import DateDialog from "./DateDialog";
import PickerField from "./PickerField";

const DateField = ({ value, onChange, minimumDate, maximumDate, ...fieldProps }) => {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PickerField
        text={value ? formatDate(value) : undefined}
        placeholder={t("common.choose")}
        icon="calendar-outline"
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      {isOpen && (
        <DateDialog
          value={value}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

export default DateField;
