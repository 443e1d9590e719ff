import { useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";

import { spacing } from "../../styles/theme";
import { formatTagCode } from "../../utils/tagCodes";
import { Button, ButtonRow, Icon, ListRow, Sheet, StageBadge } from "../shared";
import { getItemName } from "./lineText";

/** Asks which garments leave a line whose quantity has dropped. */
const RemoveGarmentsSheet = ({ line, plan, onConfirm, onClose }) => {
  const { t } = useTranslation();
  const [selectedGarments, setSelectedGarments] = useState(plan.removedGarments);
  const count = plan.removedGarments.length;

  // Selecting past `count` releases the oldest choice, so a single choice acts as a radio button.
  const toggleGarment = (garment) =>
    setSelectedGarments(
      selectedGarments.includes(garment)
        ? selectedGarments.filter((other) => other !== garment)
        : [...selectedGarments, garment].slice(-count),
    );
  const confirmRemoval = () => {
    onConfirm(selectedGarments);
    onClose();
  };

  const renderGarment = ({ item: garment }) => {
    const isSelected = selectedGarments.includes(garment);
    return (
      <ListRow
        role="checkbox"
        isSelected={isSelected}
        left={
          <Icon
            name={isSelected ? "checkbox-marked" : "checkbox-blank-outline"}
            size={24}
            tone={isSelected ? "error" : "muted"}
          />
        }
        title={garment.tagCodes.map(formatTagCode).join(", ")}
        subtitle={garment.photoCount > 0 && t("newOrder.photoCount", { count: garment.photoCount })}
        right={garment.stage && <StageBadge stage={garment.stage} />}
        onPress={() => toggleGarment(garment)}
      />
    );
  };

  return (
    <Sheet
      title={
        count === plan.garments.length
          ? t("newOrder.removal.lineTitle", { name: getItemName(t, line) })
          : t("newOrder.removal.title", { count, name: getItemName(t, line) })
      }
      subtitle={t("newOrder.removal.consequence")}
      isScrollable={false}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button variant="secondary" label={t("common.goBack")} onPress={onClose} />
          <Button
            variant="danger"
            label={t("newOrder.removal.confirm", { garmentCount: count })}
            isDisabled={selectedGarments.length !== count}
            onPress={confirmRemoval}
          />
        </ButtonRow>
      }
    >
      <FlatList
        data={plan.garments}
        keyExtractor={(garment) => garment.tagCodes[0]}
        renderItem={renderGarment}
        contentContainerStyle={styles.list}
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  list: { paddingVertical: spacing.sm, paddingHorizontal: spacing.lg },
});

export default RemoveGarmentsSheet;
