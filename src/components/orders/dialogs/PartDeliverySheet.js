import { FlashList } from "@shopify/flash-list";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { getPackedGarments } from "../../../services/garments/progress";
import { spacing } from "../../../styles/theme";
import { formatTagCode } from "../../../utils/tagCodes";
import { Button, ButtonRow, Divider, Icon, ListRow, Sheet } from "../../shared";
import { formatGarmentTitle } from "../garmentNames";

const PartDeliverySheet = ({ order, onDeliver, onClose }) => {
  const { t } = useTranslation();
  const [selection, setSelection] = useState({});
  const packedGarments = getPackedGarments(order.garments);
  const selectedGarments = packedGarments.filter((garment) => selection[garment.tagCode]);
  const isAllSelected = selectedGarments.length === packedGarments.length;

  const toggleAll = () =>
    setSelection(
      Object.fromEntries(packedGarments.map(({ tagCode }) => [tagCode, !isAllSelected])),
    );
  const deliverSelection = () => {
    onClose();
    onDeliver(selectedGarments);
  };

  const renderGarment = ({ item }) => {
    const isSelected = Boolean(selection[item.tagCode]);
    return (
      <ListRow
        role="checkbox"
        isSelected={isSelected}
        title={formatGarmentTitle(t, item)}
        subtitle={formatTagCode(item.tagCode)}
        left={
          <Icon
            name={isSelected ? "checkbox-marked" : "checkbox-blank-outline"}
            tone={isSelected ? "primary" : "muted"}
          />
        }
        onPress={() => setSelection({ ...selection, [item.tagCode]: !isSelected })}
      />
    );
  };

  return (
    <Sheet
      isTall
      isScrollable={false}
      title={t("orders.menu.partDelivery")}
      subtitle={t("orders.partDelivery.subtitle")}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={t(isAllSelected ? "orders.partDelivery.clear" : "orders.partDelivery.selectAll")}
            onPress={toggleAll}
          />
          <Button
            label={t("orders.partDelivery.deliver", { selectedCount: selectedGarments.length })}
            isDisabled={selectedGarments.length === 0}
            onPress={deliverSelection}
          />
        </ButtonRow>
      }
    >
      <FlashList
        data={packedGarments}
        keyExtractor={(garment) => garment.tagCode}
        renderItem={renderGarment}
        ItemSeparatorComponent={Divider}
        contentContainerStyle={styles.content}
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
});

export default PartDeliverySheet;
