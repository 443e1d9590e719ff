import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useRemoveExpenseCategory, useSaveExpenseCategory } from "../../../hooks/catalog";
import { FormSheet, FormTextField } from "../../shared";
import RemoveButton from "../RemoveButton";

const ExpenseCategorySheet = ({ category, onClose }) => {
  const { t } = useTranslation();
  const { id: accountId, name, isArchived } = category;
  const { mutateAsync: saveCategory } = useSaveExpenseCategory(accountId);
  const { mutateAsync: removeCategory } = useRemoveExpenseCategory();
  const form = useForm({ defaultValues: { name } });

  return (
    <FormSheet
      title={t(accountId ? "settings.expenseCategories.edit" : "settings.expenseCategories.new")}
      form={form}
      saveLabel={isArchived ? t("settings.saveAndRestore") : undefined}
      onSave={(values) => saveCategory({ ...values, accountId })}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t("common.name")}
        autoFocus={!accountId}
      />
      {Boolean(accountId) && !isArchived && (
        <RemoveButton
          name={name}
          label={t("settings.expenseCategories.remove")}
          message={t("settings.expenseCategories.removeMessage")}
          onRemove={() => removeCategory({ accountId })}
          onRemoved={onClose}
        />
      )}
    </FormSheet>
  );
};

export default ExpenseCategorySheet;
