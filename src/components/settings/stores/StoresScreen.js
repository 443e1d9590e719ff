import { useTranslation } from "react-i18next";

import { useStores } from "../../../hooks/stores";
import { Badge, ListRow } from "../../shared";
import RecordListScreen from "../RecordListScreen";

const StoresScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const query = useStores({ shouldIncludeArchived: true });

  const renderRow = (store) => (
    <ListRow
      key={store.id}
      icon="storefront-outline"
      tone={store.isArchived ? "neutral" : "primary"}
      title={store.name}
      subtitle={store.address}
      right={<Badge label={store.code} tone="neutral" />}
      hasChevron
      onPress={() => navigation.navigate("StoreForm", { store })}
    />
  );

  return (
    <RecordListScreen
      title={t("settings.stores.title")}
      description={t("settings.stores.description")}
      query={query}
      renderRow={renderRow}
      addLabel={t("settings.stores.add")}
      onAdd={() => navigation.navigate("StoreForm")}
    />
  );
};

export default StoresScreen;
