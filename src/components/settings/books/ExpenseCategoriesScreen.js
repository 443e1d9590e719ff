import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useExpenseCategories } from "../../../hooks/catalog";
import { translateName } from "../../../locales/translateName";
import { ListRow } from "../../shared";
import RecordListScreen from "../RecordListScreen";
import ExpenseCategorySheet from "./ExpenseCategorySheet";

const NEW_CATEGORY = { name: "" };

const ExpenseCategoriesScreen = () => {
  const { t } = useTranslation();
  const query = useExpenseCategories({ shouldIncludeArchived: true });
  const [editedCategory, setEditedCategory] = useState(null);

  const renderRow = (category) => (
    <ListRow
      key={category.id}
      icon="receipt-text-minus-outline"
      tone={category.isArchived ? "neutral" : "coral"}
      title={translateName(t, category.name)}
      hasChevron
      onPress={() => setEditedCategory(category)}
    />
  );

  return (
    <RecordListScreen
      title={t("settings.expenseCategories.title")}
      description={t("settings.expenseCategories.description")}
      query={query}
      renderRow={renderRow}
      addLabel={t("settings.expenseCategories.add")}
      onAdd={() => setEditedCategory(NEW_CATEGORY)}
    >
      {editedCategory !== null && (
        <ExpenseCategorySheet category={editedCategory} onClose={() => setEditedCategory(null)} />
      )}
    </RecordListScreen>
  );
};

export default ExpenseCategoriesScreen;
