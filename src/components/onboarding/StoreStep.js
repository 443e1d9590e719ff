import { useTranslation } from "react-i18next";

import { useFormSubmit } from "../../hooks/forms";
import { STORE_CODE_LENGTH, validateStore } from "../../services/stores/storeFields";
import { FormAmountField, FormTextField } from "../shared";
import SetupStep from "./SetupStep";

const StoreStep = ({ form, gstin, suggestedCode, firstInvoiceNo, onNext, onBack }) => {
  const { t } = useTranslation();
  const { control } = form;
  const submit = useFormSubmit(form, (values) => {
    validateStore(values, { gstin });
    onNext();
  });

  return (
    <SetupStep name="store" onAction={submit} onBack={onBack}>
      <FormTextField
        control={control}
        name="name"
        label={t("onboarding.store.name")}
        placeholder={t("onboarding.store.nameExample")}
        isRequired
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="code"
        label={t("onboarding.store.code")}
        placeholder={suggestedCode}
        hint={t("onboarding.store.invoicePreview", { invoiceNo: firstInvoiceNo })}
        maxLength={STORE_CODE_LENGTH}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="address"
        label={t("onboarding.store.address")}
        placeholder={gstin ? undefined : t("common.optional")}
        multiline
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="phone"
        label={t("common.phone")}
        placeholder={t("common.optional")}
        inputMode="tel"
      />
      <FormAmountField
        control={control}
        name="startingCash"
        label={t("onboarding.store.startingCash")}
        placeholder={t("common.optional")}
        isRequired={false}
      />
    </SetupStep>
  );
};

export default StoreStep;
