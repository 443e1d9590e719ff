import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useFormSubmit } from "../../hooks/forms";
import Button from "./Button";
import { FormErrorBanner } from "./FormFields";
import Sheet from "./Sheet";

/** A short form in a sheet that closes once `onSave(values)` resolves. */
const FormSheet = ({ form, onSave, saveLabel, fieldNames, onClose, ...sheetProps }) => {
  const { t } = useTranslation();
  const { isDirty } = useFormState({ control: form.control });

  const saveValues = async (values) => {
    await onSave(values);
    onClose();
  };
  const submitForm = useFormSubmit(form, saveValues, fieldNames);

  const footer = (
    <>
      <FormErrorBanner control={form.control} />
      <Button label={saveLabel ?? t("common.save")} icon="check" onPress={submitForm} />
    </>
  );

  return <Sheet hasChanges={isDirty} footer={footer} onClose={onClose} {...sheetProps} />;
};

export default FormSheet;
