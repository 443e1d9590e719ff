import { useTranslation } from "react-i18next";

import { useExpenseCategories } from "../../hooks/catalog";
import { usePermission } from "../../hooks/services";
import { translateName } from "../../locales/translateName";
import { PERMISSIONS } from "../../services/permissions";
import { Banner, FormChoiceChips, QueryState } from "../shared";
import CashDocumentForm from "./CashDocumentForm";
import MoneyAccountField from "./MoneyAccountField";

const buildFieldValues = ({ accountId = "", paidFrom = "cash" }) => ({ accountId, paidFrom });

const ExpenseFields = ({ control, document }) => {
  const { t } = useTranslation();
  const categoriesQuery = useExpenseCategories({ shouldIncludeArchived: true });
  const canUseBank = usePermission(PERMISSIONS.manageBusiness);

  const renderCategories = (categories) => (
    <FormChoiceChips
      control={control}
      name="accountId"
      label={t("accounts.expense.category")}
      options={categories
        .filter(({ id, isArchived }) => !isArchived || id === document.accountId)
        .map(({ id, name }) => ({ value: id, label: translateName(t, name) }))}
    />
  );

  return (
    <>
      <QueryState query={categoriesQuery}>{renderCategories}</QueryState>
      {canUseBank ? (
        <MoneyAccountField control={control} name="paidFrom" label={t("accounts.form.paidFrom")} />
      ) : (
        <Banner icon="cash" message={t("accounts.expense.cashOnly")} />
      )}
    </>
  );
};

const ExpenseFormScreen = ({ route }) => (
  <CashDocumentForm
    sourceType="expense"
    params={route.params}
    fieldsComponent={ExpenseFields}
    buildFieldValues={buildFieldValues}
  />
);

export default ExpenseFormScreen;
