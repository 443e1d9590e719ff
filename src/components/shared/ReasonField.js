import { useTranslation } from "react-i18next";

import { MAX_NOTE_LENGTH } from "../../services/validation";
import Chip from "./Chip";
import ChipRow from "./ChipRow";
import { FormTextField } from "./FormFields";

/** The required form field `reason`, typed or picked from `reasons`. */
const ReasonField = ({ form, reasons = [] }) => {
  const { t } = useTranslation();

  return (
    <>
      <FormTextField
        control={form.control}
        name="reason"
        label={t("common.reason")}
        maxLength={MAX_NOTE_LENGTH}
        rules={{ validate: (text) => text.trim() !== "" || t("common.validation.reason") }}
      />
      {reasons.length > 0 && (
        <ChipRow isWrapping>
          {reasons.map((reason) => (
            <Chip
              key={reason}
              label={reason}
              onPress={() => form.setValue("reason", reason, { shouldValidate: true })}
            />
          ))}
        </ChipRow>
      )}
    </>
  );
};

export default ReasonField;
