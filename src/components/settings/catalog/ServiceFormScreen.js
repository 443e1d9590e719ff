import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useRemoveService, useSaveService } from "../../../hooks/catalog";
import { SERVICE_CATEGORIES, SERVICE_UNITS } from "../../../services/catalog/services";
import { SAC_BY_CATEGORY } from "../../../services/tax/gst";
import { formatPaiseForInput, parseRupees } from "../../../utils/money";
import {
  Banner,
  FormAmountField,
  FormChoiceChips,
  FormSwitchRow,
  FormTextField,
  ListCard,
} from "../../shared";
import FormScreen from "../FormScreen";

const NEW_SERVICE = {
  name: "",
  category: "laundry",
  unit: "piece",
  sac: SAC_BY_CATEGORY.laundry,
  isActive: true,
};

const ServiceFormScreen = ({ route }) => {
  const { t } = useTranslation();
  const { id: serviceId, defaultPricePaise, ...service } = route.params?.service ?? NEW_SERVICE;
  const { mutateAsync: saveService } = useSaveService(serviceId);
  const { mutateAsync: removeService } = useRemoveService();
  const form = useForm({
    defaultValues: {
      ...service,
      defaultPrice: serviceId ? formatPaiseForInput(defaultPricePaise) : "",
    },
  });
  const { control } = form;
  const unit = useWatch({ control, name: "unit" });

  const buildOptions = (values, group) =>
    values.map((value) => ({ value, label: t(`settings.services.${group}.${value}`) }));
  const applyCategorySac = ({ target }) => form.setValue("sac", SAC_BY_CATEGORY[target.value]);
  const saveValues = ({ defaultPrice, ...values }) =>
    saveService({ ...values, serviceId, defaultPricePaise: parseRupees(defaultPrice) });
  const removal = {
    name: service.name,
    label: t("settings.services.remove"),
    message: t("settings.catalogRemoveMessage"),
    onRemove: () => removeService({ serviceId }),
  };

  return (
    <FormScreen
      title={t(serviceId ? "settings.services.edit" : "settings.services.new")}
      form={form}
      onSave={saveValues}
      removal={serviceId && removal}
    >
      <FormTextField control={control} name="name" label={t("common.name")} isRequired />
      <FormChoiceChips
        control={control}
        name="category"
        label={t("settings.services.category")}
        options={buildOptions(SERVICE_CATEGORIES, "categories")}
        rules={{ onChange: applyCategorySac }}
      />
      <FormChoiceChips
        control={control}
        name="unit"
        label={t("settings.services.unit")}
        options={buildOptions(SERVICE_UNITS, "units")}
      />
      {Boolean(serviceId) && unit !== service.unit && (
        <Banner tone="warning" message={t("settings.services.unitWarning")} />
      )}
      <FormAmountField
        control={control}
        name="defaultPrice"
        label={t("settings.prices.defaultPrice")}
        hint={t("settings.prices.defaultPriceHint")}
      />
      <FormTextField
        control={control}
        name="sac"
        label={t("settings.services.sac")}
        hint={t("settings.services.sacHint")}
        inputMode="numeric"
      />
      {Boolean(serviceId) && (
        <ListCard>
          <FormSwitchRow control={control} name="isActive" label={t("settings.showAtCounter")} />
        </ListCard>
      )}
    </FormScreen>
  );
};

export default ServiceFormScreen;
