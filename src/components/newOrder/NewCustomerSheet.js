import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useCreateCustomer, useCustomerByPhone } from "../../hooks/customers";
import { useFormSubmit } from "../../hooks/forms";
import { convertSearchToCustomer } from "../../services/customers/customerSearch";
import { MAX_NAME_LENGTH } from "../../services/validation";
import PreferenceFields from "../customers/PreferenceFields";
import { Banner, Button, FormErrorBanner, FormTextField, Sheet } from "../shared";

const EMPTY_VALUES = { name: "", phone: "", starch: "", packing: "", fragrance: "" };

/** Adds a customer without leaving the order. `initialText` is the search that found nobody. */
const NewCustomerSheet = ({ initialText, onSelect, onClose }) => {
  const { t } = useTranslation();
  const createCustomer = useCreateCustomer();
  const defaultValues = { ...EMPTY_VALUES, ...convertSearchToCustomer(initialText) };
  const form = useForm({ defaultValues });
  const { control } = form;
  const existingCustomer = useCustomerByPhone(useWatch({ control, name: "phone" })).data;

  const submitForm = useFormSubmit(form, async (values) => {
    const customer = await createCustomer.mutateAsync(values);
    onSelect(customer.id);
  });

  return (
    <Sheet
      title={t("newOrder.customer.add")}
      hasChanges={form.formState.isDirty}
      onClose={onClose}
      footer={
        <Button
          label={t("newOrder.customer.save")}
          isDisabled={Boolean(existingCustomer)}
          onPress={submitForm}
        />
      }
    >
      <FormErrorBanner control={control} />
      <FormTextField
        control={control}
        name="name"
        label={t("common.name")}
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus={defaultValues.name === ""}
        enterKeyHint="next"
        submitBehavior="submit"
        maxLength={MAX_NAME_LENGTH}
        onSubmitEditing={() => form.setFocus("phone")}
      />
      <FormTextField
        control={control}
        name="phone"
        label={t("common.phone")}
        inputMode="tel"
        autoFocus={defaultValues.name !== ""}
      />
      {existingCustomer && (
        <Banner
          tone="warning"
          icon="account-outline"
          message={t("errors.PHONE_IN_USE", { name: existingCustomer.name })}
          actionLabel={t("newOrder.customer.useExisting")}
          onAction={() => onSelect(existingCustomer.id)}
        />
      )}
      <PreferenceFields control={control} />
    </Sheet>
  );
};

export default NewCustomerSheet;
