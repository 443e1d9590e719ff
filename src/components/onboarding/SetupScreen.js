import { useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useBusinessData } from "../../context/BusinessDataContext";
import { useDiscardGuard } from "../../hooks/forms";
import { useCreateBusiness } from "../../hooks/onboarding";
import { useSignIn } from "../../hooks/session";
import { formatDocumentNumber, formatSeries } from "../../services/orders/numbering";
import { suggestStoreCode } from "../../services/stores/storeFields";
import { normalizeGstin } from "../../utils/gstin";
import { normalizeCode } from "../../utils/tagCodes";
import NewPinPad from "../auth/NewPinPad";
import RecoveryCodeCard from "../auth/RecoveryCodeCard";
import BusinessStep from "./BusinessStep";
import SetupStep from "./SetupStep";
import {
  BUSINESS_DEFAULTS,
  convertToBusinessInput,
  convertToStoreInput,
  STORE_DEFAULTS,
} from "./setupValues";
import StoreStep from "./StoreStep";

/** Collects every step, then saves the business in one transaction when the PIN is confirmed. */
const SetupScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { device } = useBusinessData();
  const signIn = useSignIn();
  const creation = useCreateBusiness();
  const [stepName, setStepName] = useState("business");
  const businessForm = useForm({ defaultValues: BUSINESS_DEFAULTS });
  const storeForm = useForm({ defaultValues: STORE_DEFAULTS });
  const business = useWatch({ control: businessForm.control });
  const store = useWatch({ control: storeForm.control });
  useDiscardGuard(businessForm.formState.isDirty);

  const suggestedCode = suggestStoreCode(store.name);
  const series = formatSeries(
    normalizeCode(business.invoicePrefix),
    normalizeCode(store.code) || suggestedCode,
    device.code,
  );
  const firstInvoiceNo = formatDocumentNumber(series, 1);

  const saveBusiness = (pin) =>
    creation.mutateAsync({
      business: convertToBusinessInput(business),
      store: convertToStoreInput(store),
      owner: { name: business.ownerName, pin },
    });

  if (creation.isSuccess) {
    return (
      <SetupStep
        name="recovery"
        actionLabel={t("auth.confirmCodeWritten")}
        onAction={() => signIn(creation.data.staffId)}
      >
        <RecoveryCodeCard code={creation.data.recoveryCode} />
      </SetupStep>
    );
  }
  if (stepName === "pin") {
    return (
      <SetupStep name="pin" onBack={() => setStepName("store")}>
        <NewPinPad onComplete={saveBusiness} />
      </SetupStep>
    );
  }
  if (stepName === "store") {
    return (
      <StoreStep
        form={storeForm}
        gstin={normalizeGstin(business.gstin)}
        suggestedCode={suggestedCode}
        firstInvoiceNo={firstInvoiceNo}
        onNext={() => setStepName("pin")}
        onBack={() => setStepName("business")}
      />
    );
  }
  return (
    <BusinessStep
      form={businessForm}
      firstInvoiceNo={firstInvoiceNo}
      onNext={() => setStepName("store")}
      onBack={navigation.goBack}
    />
  );
};

export default SetupScreen;
