import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useSession } from "../../../context/SessionContext";
import { useBusiness, useUpdateBusiness } from "../../../hooks/business";
import { useStores } from "../../../hooks/stores";
import { MAX_INVOICE_PREFIX_LENGTH } from "../../../services/business/businessFields";
import { FormTextField, QueryScreen } from "../../shared";
import FormScreen from "../FormScreen";
import { useSampleInvoiceNumber } from "../useSampleInvoiceNumber";

const BusinessForm = ({ business }) => {
  const { t } = useTranslation();
  const { mutateAsync: updateBusiness } = useUpdateBusiness();
  const storeId = useSession((session) => session.storeId);
  const store = useStores().data?.find(({ id }) => id === storeId);
  const { name, invoicePrefix, invoiceFooter, upiId } = business;
  const form = useForm({
    defaultValues: { name, invoicePrefix, invoiceFooter, upiId: upiId ?? "" },
  });
  const { control } = form;
  const invoiceNo = useSampleInvoiceNumber(
    useWatch({ control, name: "invoicePrefix" }),
    store?.code,
  );

  return (
    <FormScreen title={t("settings.business.title")} form={form} onSave={updateBusiness}>
      <FormTextField
        control={control}
        name="name"
        label={t("settings.business.name")}
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="upiId"
        label={t("settings.business.upiId")}
        hint={t("settings.business.upiIdHint")}
        placeholder={t("common.optional")}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="invoicePrefix"
        label={t("settings.business.invoicePrefix")}
        hint={t("settings.business.invoicePrefixHint", { invoiceNo })}
        maxLength={MAX_INVOICE_PREFIX_LENGTH}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="invoiceFooter"
        label={t("settings.business.invoiceFooter")}
        hint={t("settings.business.invoiceFooterHint")}
        placeholder={t("common.optional")}
        multiline
      />
    </FormScreen>
  );
};

const BusinessSettingsScreen = () => {
  const { t } = useTranslation();
  const query = useBusiness();

  return (
    <QueryScreen title={t("settings.business.title")} query={query}>
      {(business) => <BusinessForm business={business} />}
    </QueryScreen>
  );
};

export default BusinessSettingsScreen;
