import { useTranslation } from "react-i18next";

import { useCatalog } from "../../../hooks/catalog";
import { translateName } from "../../../locales/translateName";
import { Badge, ListRow } from "../../shared";
import RecordListScreen from "../RecordListScreen";

const GarmentTypesScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const query = useCatalog({ shouldIncludeInactive: true });

  const renderRow = (garmentType) => {
    const { id, name, icon, pieceCount, isActive } = garmentType;
    return (
      <ListRow
        key={id}
        icon={icon}
        tone={isActive ? "primary" : "neutral"}
        title={translateName(t, name)}
        right={
          pieceCount > 1 && (
            <Badge tone="neutral" label={t("common.pieceCount", { count: pieceCount })} />
          )
        }
        hasChevron
        onPress={() => navigation.navigate("GarmentTypeForm", { garmentType })}
      />
    );
  };

  return (
    <RecordListScreen
      title={t("settings.garmentTypes.title")}
      description={t("settings.garmentTypes.description")}
      query={query}
      records={query.data?.garmentTypes}
      renderRow={renderRow}
      addLabel={t("settings.garmentTypes.add")}
      onAdd={() => navigation.navigate("GarmentTypeForm")}
    />
  );
};

export default GarmentTypesScreen;
