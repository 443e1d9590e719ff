import { useNavigation } from "@react-navigation/native";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useBusiness, useUpdateBusiness } from "../../../hooks/business";
import { useStores } from "../../../hooks/stores";
import { getInvoiceKind } from "../../../services/tax/gst";
import { formatPercentForInput, parsePercent } from "../../../utils/decimal";
import { normalizeGstin } from "../../../utils/gstin";
import TaxFields from "../../onboarding/TaxFields";
import { Banner, FormSwitchRow, ListCard, QueryScreen } from "../../shared";
import FormScreen from "../FormScreen";

const TaxForm = ({ business }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { mutateAsync: updateBusiness } = useUpdateBusiness();
  const storeWithoutAddress = useStores().data?.find((store) => store.address === "");
  const form = useForm({
    defaultValues: {
      gstin: business.gstin ?? "",
      taxRate: formatPercentForInput(business.taxRateBasisPoints),
      isComposition: business.isComposition,
    },
  });
  const { control } = form;
  const [gstin, isComposition] = useWatch({ control, name: ["gstin", "isComposition"] });
  const sellerGstin = normalizeGstin(gstin);
  const isRegistered = sellerGstin !== "";

  const saveTax = ({ taxRate, ...values }) =>
    updateBusiness({ ...values, taxRateBasisPoints: parsePercent(taxRate).value });
  const openStoreForm = () => {
    form.clearErrors("gstin");
    navigation.navigate("StoreForm", { store: storeWithoutAddress });
  };

  return (
    <FormScreen title={t("settings.tax.title")} form={form} onSave={saveTax}>
      <TaxFields form={form} />
      {isRegistered && (
        <ListCard>
          <FormSwitchRow
            control={control}
            name="isComposition"
            label={t("settings.tax.composition")}
            description={t("settings.tax.compositionHint")}
          />
        </ListCard>
      )}
      {isRegistered && Boolean(storeWithoutAddress) && (
        <Banner
          tone="warning"
          message={t("settings.tax.addAddress", { storeName: storeWithoutAddress.name })}
          onPress={openStoreForm}
        />
      )}
      <Banner
        icon="receipt-text-outline"
        title={t(`settings.tax.effects.${getInvoiceKind({ sellerGstin, isComposition })}`)}
        message={t("settings.tax.issuedInvoices")}
      />
    </FormScreen>
  );
};

const TaxSettingsScreen = () => {
  const { t } = useTranslation();
  const query = useBusiness();

  return (
    <QueryScreen title={t("settings.tax.title")} query={query}>
      {(business) => <TaxForm business={business} />}
    </QueryScreen>
  );
};

export default TaxSettingsScreen;
