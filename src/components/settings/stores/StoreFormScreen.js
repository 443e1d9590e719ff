import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useBusiness } from "../../../hooks/business";
import { useRemoveStore, useSaveStore, useStores } from "../../../hooks/stores";
import { suggestStoreCode } from "../../../services/stores/storeFields";
import StoreFields from "../../onboarding/StoreFields";
import { Banner } from "../../shared";
import FormScreen from "../FormScreen";
import { useSampleInvoiceNumber } from "../useSampleInvoiceNumber";

const NEW_STORE = { name: "", code: "", address: "" };

const StoreFormScreen = ({ route }) => {
  const { t } = useTranslation();
  const { id: storeId, name, code, address, phone, isArchived } = route.params?.store ?? NEW_STORE;
  const business = useBusiness().data;
  const stores = useStores({ shouldIncludeArchived: true }).data ?? [];
  const { mutateAsync: saveStore } = useSaveStore(storeId);
  const { mutateAsync: removeStore } = useRemoveStore();
  const form = useForm({ defaultValues: { name, code, address, phone: phone ?? "" } });
  const [typedName, typedCode] = useWatch({ control: form.control, name: ["name", "code"] });

  const usedCodes = stores.filter((store) => store.id !== storeId).map((store) => store.code);
  const suggestedCode = suggestStoreCode(typedName, usedCodes);
  const invoiceNo = useSampleInvoiceNumber(business?.invoicePrefix, typedCode || suggestedCode);
  const removal = {
    name,
    label: t("settings.stores.remove"),
    message: t("settings.stores.removeMessage"),
    onRemove: () => removeStore({ storeId }),
  };

  return (
    <FormScreen
      title={t(storeId ? "settings.stores.edit" : "settings.stores.new")}
      form={form}
      onSave={(values) => saveStore({ ...values, storeId })}
      saveLabel={isArchived ? t("settings.saveAndRestore") : undefined}
      removal={storeId && !isArchived && removal}
    >
      {isArchived && (
        <Banner tone="neutral" icon="archive-outline" message={t("settings.stores.archivedNote")} />
      )}
      <StoreFields
        control={form.control}
        gstin={business?.gstin}
        suggestedCode={suggestedCode}
        codeHint={t("settings.stores.codeHint", { invoiceNo })}
      />
    </FormScreen>
  );
};

export default StoreFormScreen;
