import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, Sheet } from "../../../src/components/shared";
import { colors, radii, spacing } from "../../../src/styles/theme";

const INPUT_STYLE = {
  font: "18px Inter_400Regular",
  padding: spacing.md,
  border: `1px solid ${colors.borderStrong}`,
  borderRadius: radii.md,
};

const BrowserDatePicker = ({
  date: initialDate,
  minimumDate,
  maximumDate,
  onSelect,
  onDismiss,
}) => {
  const { t } = useTranslation();
  const [date, setDate] = useState(initialDate);
  return (
    <Sheet
      title={t("common.date")}
      onClose={onDismiss}
      footer={<Button label={t("common.done")} isDisabled={!date} onPress={() => onSelect(date)} />}
    >
      <input
        type="date"
        aria-label={t("common.date")}
        defaultValue={initialDate}
        min={minimumDate}
        max={maximumDate}
        onChange={({ target }) => setDate(target.validity.valid ? target.value : "")}
        style={INPUT_STYLE}
      />
    </Sheet>
  );
};

export default BrowserDatePicker;
