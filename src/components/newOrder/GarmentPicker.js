import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useEditor, useEditorActions } from "../../context/OrderEditorContext";
import { translateName } from "../../locales/translateName";
import { isLineOfItem } from "../../services/drafts/draftLines";
import { buildServiceMenu } from "../../services/drafts/serviceMenus";
import { spacing } from "../../styles/theme";
import { sumBy } from "../../utils/collections";
import { formatQuantity } from "../../utils/decimal";
import { ChoiceChips, EmptyState } from "../shared";
import GarmentSearchSheet from "./GarmentSearchSheet";
import GarmentTile from "./GarmentTile";
import { formatListPrice, getItemName } from "./lineText";
import { useAddItem } from "./useAddItem";

/** With the search tile, three rows of three. */
const MAX_TILE_COUNT = 8;

const ItemTile = ({ item }) => {
  const { t } = useTranslation();
  const addItem = useAddItem();
  const quantityThousandths = useEditor(({ draft }) =>
    sumBy(draft.lines, (line) => (isLineOfItem(line, item) ? line.quantityThousandths : 0)),
  );

  return (
    <GarmentTile
      icon={item.icon}
      name={getItemName(t, item)}
      caption={formatListPrice(t, item)}
      quantityText={quantityThousandths > 0 ? formatQuantity(quantityThousandths) : undefined}
      onPress={() => addItem(item)}
    />
  );
};

/** The service chips and the garment tiles of the chosen service. */
const GarmentPicker = ({ catalog }) => {
  const { t } = useTranslation();
  const { openSheet } = useEditorActions();
  const [chosenServiceId, setChosenServiceId] = useState(null);
  // Until a chip is tapped, a repeated or restored order shows the service of its first line.
  const service = useEditor(({ draft }) => {
    const serviceId = chosenServiceId ?? draft.lines[0]?.serviceId;
    return catalog.services.find(({ id }) => id === serviceId) ?? catalog.services[0];
  });

  if (!service) {
    return (
      <EmptyState
        icon="hanger"
        title={t("newOrder.noServices.title")}
        message={t("newOrder.noServices.message")}
      />
    );
  }

  const menu = buildServiceMenu(catalog, service);
  return (
    <>
      <ChoiceChips
        isWrapping={false}
        options={catalog.services.map(({ id, name }) => ({
          value: id,
          label: translateName(t, name),
        }))}
        value={service.id}
        onChange={setChosenServiceId}
      />
      <View style={styles.grid}>
        {menu.usualItems.slice(0, MAX_TILE_COUNT).map((item) => (
          <ItemTile key={String(item.garmentTypeId)} item={item} />
        ))}
        <GarmentTile
          icon="magnify"
          name={t("newOrder.more")}
          caption={t("common.search")}
          onPress={() => openSheet(GarmentSearchSheet, { menu })}
        />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -spacing.xs },
});

export default GarmentPicker;
