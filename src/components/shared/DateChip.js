import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../hooks/format";
import Chip from "./Chip";
import DateDialog from "./DateDialog";

const DateChip = ({ label, value, isCompact, ...dialogProps }) => {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Chip
        icon="calendar"
        isCompact={isCompact}
        label={formatDate(value)}
        accessibilityLabel={t("common.labeledValue", { label, value: formatDate(value) })}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <DateDialog value={value} onClose={() => setIsOpen(false)} {...dialogProps} />}
    </>
  );
};

export default DateChip;
