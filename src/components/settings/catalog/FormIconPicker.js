import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { GARMENT_ICONS } from "../../../services/catalog/garmentTypes";
import { colors, radii, spacing, TOUCH_TARGET } from "../../../styles/theme";
import { Card, Field, Icon, Touchable } from "../../shared";

const FormIconPicker = ({ control, name }) => {
  const { t } = useTranslation();
  const { field } = useController({ control, name });

  const renderOption = (icon, index) => {
    const isSelected = icon === field.value;
    return (
      <Touchable
        key={icon}
        role="radio"
        label={t("settings.garmentTypes.iconOption", { number: index + 1 })}
        isSelected={isSelected}
        onPress={() => field.onChange(icon)}
        style={[styles.option, isSelected && styles.selected]}
      >
        <Icon name={icon} size={26} tone={isSelected ? "inverse" : "secondary"} />
      </Touchable>
    );
  };

  return (
    <Field label={t("settings.garmentTypes.icon")}>
      <Card role="radiogroup" style={styles.grid}>
        {GARMENT_ICONS.map(renderOption)}
      </Card>
    </Field>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", padding: spacing.sm },
  option: {
    width: "16.6%",
    minHeight: TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.md,
  },
  selected: { backgroundColor: colors.primary },
});

export default FormIconPicker;
