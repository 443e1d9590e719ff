import { useTranslation } from "react-i18next";

import { useCatalog } from "../../../hooks/catalog";
import { translateName } from "../../../locales/translateName";
import { ListRow } from "../../shared";
import RecordListScreen from "../RecordListScreen";

const CATEGORY_ICONS = {
  dry_clean: "hanger",
  laundry: "washing-machine",
  pressing: "iron-outline",
  dyeing: "palette-outline",
  other: "tag-outline",
};

const ServicesScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const query = useCatalog({ shouldIncludeInactive: true });

  const renderRow = (service) => {
    const { id, name, category, unit, defaultPricePaise, sac, isActive } = service;
    return (
      <ListRow
        key={id}
        icon={CATEGORY_ICONS[category]}
        tone={isActive ? "primary" : "neutral"}
        title={translateName(t, name)}
        subtitle={t(`settings.services.details.${unit}`, { defaultPricePaise, sac })}
        hasChevron
        onPress={() => navigation.navigate("ServiceForm", { service })}
      />
    );
  };

  return (
    <RecordListScreen
      title={t("settings.services.title")}
      description={t("settings.services.description")}
      query={query}
      records={query.data?.services}
      renderRow={renderRow}
      addLabel={t("settings.services.add")}
      onAdd={() => navigation.navigate("ServiceForm")}
    />
  );
};

export default ServicesScreen;
