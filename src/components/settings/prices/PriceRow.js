import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { translateName } from "../../../locales/translateName";
import { spacing } from "../../../styles/theme";
import { AmountField, Icon, Row, Text } from "../../shared";

const SHORT_PRICE_LENGTH = 7;

/** Returns the `{ text, tone }` of the line under a cell's name, or null. */
const getStatus = (t, { errorCode, isChanged, savedPaise, pricePaise, garmentType }, unit) => {
  if (errorCode) return { text: t(`errors.${errorCode}`), tone: "error" };
  if (isChanged) {
    const key = savedPaise === null ? "settings.prices.wasDefault" : "settings.prices.was";
    return { text: t(key, { savedPaise }), tone: "primary" };
  }
  if (pricePaise === null) return { text: t("settings.prices.usesDefault"), tone: "secondary" };
  return garmentType ? null : { text: t(`settings.services.units.${unit}`), tone: "secondary" };
};

const PriceRow = ({
  cell,
  index,
  unit,
  placeholder,
  isLast,
  onChangeText,
  onSubmit,
  onInputMount,
}) => {
  const { t } = useTranslation();
  const name = translateName(t, cell.garmentType?.name) ?? t("settings.prices.defaultPrice");
  const status = getStatus(t, cell, unit);

  return (
    <Row style={styles.row}>
      <Icon
        name={cell.garmentType?.icon ?? "tag-outline"}
        size={24}
        tone={cell.isChanged ? status.tone : "secondary"}
      />
      <View style={styles.texts}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {name}
        </Text>
        {status !== null && (
          <Text variant="caption" tone={status.tone}>
            {status.text}
          </Text>
        )}
      </View>
      <AmountField
        ref={(input) => onInputMount(index, input)}
        accessibilityLabel={name}
        value={cell.text}
        placeholder={placeholder}
        suffix={unit === "kg" ? t("settings.prices.perKg") : undefined}
        returnKeyType={isLast ? "done" : "next"}
        submitBehavior={isLast ? "blurAndSubmit" : "submit"}
        onChangeText={(text) => onChangeText(cell.key, text)}
        onSubmitEditing={() => onSubmit(index)}
        style={cell.text.length > SHORT_PRICE_LENGTH ? styles.wideInput : styles.input}
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.xs + 2 },
  texts: { flex: 1 },
  input: { width: 124 },
  wideInput: { width: 164 },
});

export default memo(PriceRow);
