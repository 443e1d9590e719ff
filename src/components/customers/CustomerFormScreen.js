import { useNavigation } from "@react-navigation/native";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useToast } from "../../context/ToastContext";
import {
  useCreateCustomer,
  useCustomer,
  useCustomerByPhone,
  useUpdateCustomer,
} from "../../hooks/customers";
import { useDiscardGuard, useFormSubmit } from "../../hooks/forms";
import { convertSearchToCustomer } from "../../services/customers/customerSearch";
import {
  Banner,
  Button,
  FormErrorBanner,
  FormTextField,
  QueryScreen,
  Screen,
  SectionTitle,
} from "../shared";
import PreferenceFields from "./PreferenceFields";

const FIELD_NAMES = [
  "name",
  "phone",
  "starch",
  "packing",
  "fragrance",
  "notes",
  "email",
  "address",
  "gstin",
];

const buildFormValues = (customer) =>
  Object.fromEntries(FIELD_NAMES.map((name) => [name, customer[name] ?? ""]));

const ExistingCustomerBanner = ({ control, onOpen }) => {
  const { t } = useTranslation();
  const { data: existing } = useCustomerByPhone(useWatch({ control, name: "phone" }));

  if (!existing) return null;
  return (
    <Banner
      icon="account-check-outline"
      message={t("customers.form.existing", { name: existing.name })}
      actionLabel={t("customers.form.openExisting")}
      onAction={() => onOpen(existing.id)}
    />
  );
};

/** `customer` has an `id` when it is being edited. */
const CustomerForm = ({ customer }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useToast();
  const { mutateAsync: createCustomer } = useCreateCustomer();
  const { mutateAsync: updateCustomer } = useUpdateCustomer();
  const form = useForm({ defaultValues: buildFormValues(customer) });
  const { control } = form;
  const allowLeave = useDiscardGuard(form.formState.isDirty);
  const isNew = !customer.id;

  const openCustomer = (customerId) => {
    allowLeave();
    navigation.popTo("CustomerDetail", { customerId });
  };
  const submitForm = useFormSubmit(form, async (values) => {
    const saveCustomer = isNew ? createCustomer : updateCustomer;
    const { id } = await saveCustomer({ ...values, customerId: customer.id });
    showToast(t("common.saved"));
    openCustomer(id);
  });

  return (
    <Screen
      title={t(isNew ? "customers.form.newTitle" : "customers.form.editTitle")}
      leading="close"
      footer={
        <>
          <FormErrorBanner control={control} />
          <Button icon="check" label={t("customers.form.save")} onPress={submitForm} />
        </>
      }
    >
      <FormTextField
        control={control}
        name="phone"
        label={t("common.phone")}
        inputMode="tel"
        maxLength={20}
        autoFocus={!customer.phone}
      />
      {isNew && <ExistingCustomerBanner control={control} onOpen={openCustomer} />}
      <FormTextField
        control={control}
        name="name"
        label={t("common.name")}
        autoCapitalize="words"
        autoCorrect={false}
      />

      <SectionTitle title={t("customers.form.preferences")} />
      <PreferenceFields control={control} />
      <FormTextField
        control={control}
        name="notes"
        label={t("customers.fields.notes")}
        placeholder={t("customers.form.notesPlaceholder")}
        multiline
      />

      <SectionTitle title={t("customers.form.invoiceDetails")} />
      <FormTextField
        control={control}
        name="email"
        label={t("customers.fields.email")}
        placeholder={t("common.optional")}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="address"
        label={t("customers.fields.address")}
        placeholder={t("common.optional")}
        multiline
      />
      <FormTextField
        control={control}
        name="gstin"
        label={t("customers.fields.gstin")}
        placeholder={t("common.optional")}
        hint={t("customers.form.gstinHint")}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </Screen>
  );
};

const CustomerFormScreen = ({ route }) => {
  const { customerId, searchText = "" } = route.params ?? {};
  const { t } = useTranslation();
  const customerQuery = useCustomer(customerId);

  if (!customerId) return <CustomerForm customer={convertSearchToCustomer(searchText)} />;
  return (
    <QueryScreen query={customerQuery} title={t("customers.form.editTitle")} leading="close">
      {(customer) => <CustomerForm customer={customer} />}
    </QueryScreen>
  );
};

export default CustomerFormScreen;
