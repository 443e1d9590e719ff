import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { BANKNOTE_VALUES_PAISE, parseBanknoteCount } from "../../services/drawer/banknotes";
import { spacing } from "../../styles/theme";
import { FormAmountField, FormNumberField } from "../shared";

/** The form fields `banknoteCounts` and `coins`. */
const BanknoteFields = ({ control }) => {
  const { t } = useTranslation();

  return (
    <View style={styles.grid}>
      {BANKNOTE_VALUES_PAISE.map((valuePaise, index) => (
        <FormNumberField
          key={valuePaise}
          control={control}
          name={`banknoteCounts.${index}`}
          label={t("accounts.drawer.banknotes", { valuePaise })}
          parse={parseBanknoteCount}
          isRequired={false}
          prefix="×"
          placeholder="0"
          inputMode="numeric"
          maxLength={4}
          style={styles.field}
        />
      ))}
      <FormAmountField
        control={control}
        name="coins"
        label={t("accounts.drawer.coins")}
        isRequired={false}
        placeholder="0"
        style={styles.field}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md },
  field: { flexGrow: 1, flexBasis: "28%" },
});

export default BanknoteFields;
