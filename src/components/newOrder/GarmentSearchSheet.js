import { useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";

import { translateName } from "../../locales/translateName";
import { searchMenu } from "../../services/drafts/serviceMenus";
import { spacing } from "../../styles/theme";
import { normalizeLine } from "../../utils/text";
import { Divider, ListRow, SearchField, Sheet } from "../shared";
import { formatListPrice } from "./lineText";
import { useAddItem } from "./useAddItem";

const GarmentSearch = ({ menu, onSelect }) => {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState("");
  const typedName = normalizeLine(searchText);

  const unlistedRow = (
    <ListRow
      icon="plus"
      title={
        typedName
          ? t("newOrder.search.addNamed", { name: typedName })
          : t("newOrder.search.addOther")
      }
      titleTone="primary"
      subtitle={t("newOrder.search.addHint")}
      onPress={() => onSelect({ ...menu.unlistedItem, garmentName: typedName || null })}
    />
  );

  return (
    <>
      <SearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder={t("newOrder.search.placeholder")}
        style={styles.search}
      />
      <FlatList
        data={searchMenu(t, menu, searchText)}
        keyExtractor={(item) => item.garmentTypeId}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={12}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={typedName ? null : unlistedRow}
        ListFooterComponent={typedName ? unlistedRow : null}
        renderItem={({ item }) => (
          <ListRow
            label={translateName(t, item.garmentName)}
            icon={item.icon}
            tone="neutral"
            title={translateName(t, item.garmentName)}
            value={formatListPrice(t, item)}
            onPress={() => onSelect(item)}
          />
        )}
        contentContainerStyle={styles.list}
      />
    </>
  );
};

const GarmentSearchSheet = ({ menu, onClose }) => {
  const { t } = useTranslation();
  const addItem = useAddItem();

  const selectItem = (item) => {
    onClose();
    addItem(item);
  };

  return (
    <Sheet title={translateName(t, menu.serviceName)} isTall isScrollable={false} onClose={onClose}>
      <GarmentSearch menu={menu} onSelect={selectItem} />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  search: { paddingVertical: spacing.sm, paddingHorizontal: spacing.lg },
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});

export default GarmentSearchSheet;
