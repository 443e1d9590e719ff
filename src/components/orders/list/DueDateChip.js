import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../../hooks/format";
import { useToday } from "../../../hooks/services";
import { addDays } from "../../../utils/dates";
import { DateDialog, SelectChip } from "../../shared";

const OTHER_DATE = "other";

/** `value` is "YYYY-MM-DD", or null for any date. */
const DueDateChip = ({ value, onChange }) => {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormat();
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <SelectChip
        title={t("orders.dueDate")}
        label={value ? formatRelativeDate(value) : t("orders.chips.due")}
        isSelected={value !== null}
        value={value}
        options={[
          { value: null, label: t("orders.chips.anyDate") },
          { value: today, label: t("common.today") },
          { value: addDays(today, 1), label: t("common.tomorrow") },
          { value: OTHER_DATE, label: t("orders.chips.otherDate") },
        ]}
        onChange={(choice) => (choice === OTHER_DATE ? setIsPickerOpen(true) : onChange(choice))}
      />
      {isPickerOpen && (
        <DateDialog value={value} onChange={onChange} onClose={() => setIsPickerOpen(false)} />
      )}
    </>
  );
};

export default DueDateChip;
