import { useTranslation } from "react-i18next";

import { useFormSubmit } from "../../hooks/forms";
import {
  MAX_INVOICE_PREFIX_LENGTH,
  validateBusinessDetails,
} from "../../services/business/businessFields";
import { validateName } from "../../services/validation";
import { FormTextField } from "../shared";
import SetupStep from "./SetupStep";
import { convertToBusinessInput } from "./setupValues";
import TaxFields from "./TaxFields";

const BusinessStep = ({ form, firstInvoiceNo, onNext, onBack }) => {
  const { t } = useTranslation();
  const { control } = form;
  const submitForm = useFormSubmit(form, (values) => {
    validateBusinessDetails(convertToBusinessInput(values));
    validateName(values.ownerName, "ownerName");
    onNext();
  });

  return (
    <SetupStep name="business" onAction={submitForm} onBack={onBack}>
      <FormTextField
        control={control}
        name="name"
        label={t("onboarding.business.name")}
        isRequired
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("ownerName")}
      />
      <FormTextField
        control={control}
        name="ownerName"
        label={t("onboarding.business.ownerName")}
        isRequired
        autoCapitalize="words"
        autoComplete="name"
      />
      <TaxFields form={form} />
      <FormTextField
        control={control}
        name="invoicePrefix"
        label={t("onboarding.business.invoicePrefix")}
        hint={t("onboarding.business.invoicePreview", { invoiceNo: firstInvoiceNo })}
        maxLength={MAX_INVOICE_PREFIX_LENGTH}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </SetupStep>
  );
};

export default BusinessStep;
