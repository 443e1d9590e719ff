import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { MAX_NOTE_LENGTH } from "../../services/validation";
import Chip from "./Chip";
import ChipRow from "./ChipRow";
import ConfirmDialog from "./ConfirmDialog";
import { FormTextField } from "./FormFields";

const OpenReasonDialog = ({ reasons = [], onConfirm, children, ...dialogProps }) => {
  const { t } = useTranslation();
  const { control, getValues, setValue, trigger } = useForm({
    defaultValues: { reason: "" },
    mode: "onChange",
  });

  return (
    <ConfirmDialog
      validate={trigger}
      onConfirm={() => onConfirm(getValues("reason").trim())}
      {...dialogProps}
    >
      {children}
      <FormTextField
        control={control}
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
              onPress={() => setValue("reason", reason, { shouldValidate: true })}
            />
          ))}
        </ChipRow>
      )}
    </ConfirmDialog>
  );
};

/** A confirmation that requires a reason, typed or picked from `reasons`. */
const ReasonDialog = ({ isVisible = true, ...dialogProps }) =>
  isVisible ? <OpenReasonDialog {...dialogProps} /> : null;

export default ReasonDialog;
