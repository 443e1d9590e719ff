import { useTranslation } from "react-i18next";

import { STORE_CODE_LENGTH } from "../../services/stores/storeFields";
import { FormTextField } from "../shared";

const StoreFields = ({ control, gstin, suggestedCode, codeHint }) => {
  const { t } = useTranslation();
  return (
    <>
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
        hint={codeHint}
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
    </>
  );
};

export default StoreFields;
