import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useRemoveStaff, useSaveStaff } from "../../../hooks/staff";
import { useStores } from "../../../hooks/stores";
import { ROLES } from "../../../services/permissions";
import {
  Field,
  FormSelectField,
  FormSwitchRow,
  FormTextField,
  ListCard,
  OptionTiles,
} from "../../shared";
import FormScreen from "../FormScreen";
import FormPinField from "./FormPinField";

const NEW_STAFF = { name: "", role: "counter", storeId: null, canUseDrawer: false };
const ROLE_ICONS = {
  owner: "account-tie-outline",
  counter: "cash-register",
  workshop: "washing-machine",
};

const StaffFormScreen = ({ route }) => {
  const { t } = useTranslation();
  const { id: staffId, ...staff } = route.params?.staff ?? NEW_STAFF;
  const stores = useStores().data ?? [];
  const { mutateAsync: saveStaff } = useSaveStaff(staffId);
  const { mutateAsync: removeStaff } = useRemoveStaff();
  const form = useForm({ defaultValues: { ...staff, pin: "" } });
  const { control } = form;
  const { field: roleField, fieldState: roleState } = useController({ control, name: "role" });

  const roleOptions = ROLES.map((role) => ({
    value: role,
    label: t(`common.roles.${role}`),
    icon: ROLE_ICONS[role],
  }));
  const storeOptions = [
    { value: null, label: t("common.allStores") },
    ...stores.map(({ id, name }) => ({ value: id, label: name })),
  ];
  const removal = {
    name: staff.name,
    label: t("settings.staff.remove"),
    message: t("settings.staff.removeMessage"),
    onRemove: () => removeStaff({ staffId }),
  };

  return (
    <FormScreen
      title={t(staffId ? "settings.staff.edit" : "settings.staff.new")}
      form={form}
      onSave={(values) => saveStaff({ ...values, staffId })}
      removal={staffId && removal}
    >
      <FormTextField
        control={control}
        name="name"
        label={t("common.name")}
        isRequired
        autoCapitalize="words"
      />
      <Field
        label={t("settings.staff.role")}
        hint={t(`settings.staff.roleHints.${roleField.value}`)}
        error={roleState.error?.message}
      >
        <OptionTiles options={roleOptions} value={roleField.value} onChange={roleField.onChange} />
      </Field>
      <FormPinField control={control} name="pin" hasStoredPin={Boolean(staffId)} />
      {roleField.value === "counter" && (
        <>
          <FormSelectField
            control={control}
            name="storeId"
            label={t("settings.staff.store")}
            options={storeOptions}
          />
          <ListCard>
            <FormSwitchRow
              control={control}
              name="canUseDrawer"
              label={t("settings.staff.drawer")}
              description={t("settings.staff.drawerHint")}
            />
          </ListCard>
        </>
      )}
    </FormScreen>
  );
};

export default StaffFormScreen;
