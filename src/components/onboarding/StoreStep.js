import { useTranslation } from "react-i18next";

import { useFormSubmit } from "../../hooks/forms";
import { validateStore } from "../../services/stores/storeFields";
import { FormAmountField } from "../shared";
import SetupStep from "./SetupStep";
import StoreFields from "./StoreFields";

const StoreStep = ({ form, gstin, suggestedCode, firstInvoiceNo, onNext, onBack }) => {
  const { t } = useTranslation();
  const { control } = form;
  const submitForm = useFormSubmit(form, (values) => {
    validateStore(values, { gstin });
    onNext();
  });

  return (
    <SetupStep name="store" onAction={submitForm} onBack={onBack}>
      <StoreFields
        control={control}
        gstin={gstin}
        suggestedCode={suggestedCode}
        codeHint={t("onboarding.store.invoicePreview", { invoiceNo: firstInvoiceNo })}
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
