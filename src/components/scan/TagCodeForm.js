import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useFormSubmit } from "../../hooks/forms";
import { Button, FormErrorBanner, FormTextField } from "../shared";

const MAX_TYPED_LENGTH = 20;

/** Keeps the typed text when `onSubmit(code)` rejects, and clears it for the next tag otherwise. */
const TagCodeForm = ({ submitLabel, onSubmit }) => {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { code: "" } });
  const submitForm = useFormSubmit(form, async ({ code }) => {
    await onSubmit(code);
    form.setValue("code", "");
  });

  return (
    <>
      <FormErrorBanner control={form.control} />
      <FormTextField
        autoFocus
        isRequired
        control={form.control}
        name="code"
        label={t("scan.codeLabel")}
        placeholder={t("scan.codePlaceholder")}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        maxLength={MAX_TYPED_LENGTH}
        enterKeyHint="go"
        submitBehavior="submit"
        onSubmitEditing={() => submitForm()}
      />
      <Button label={submitLabel} onPress={submitForm} />
    </>
  );
};

export default TagCodeForm;
