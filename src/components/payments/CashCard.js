import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { suggestTenderedAmounts } from "../../services/payments/paymentPreview";
import { spacing } from "../../styles/theme";
import { formatPaiseCompact, formatPaiseForInput, parseRupees } from "../../utils/money";
import { Card, Chip, ChipRow, FormAmountField, FormSwitchRow } from "../shared";

/** `preview` is the result of `previewPayment`. */
const CashCard = ({ form, preview }) => {
  const { t } = useTranslation();
  const { receivedPaise, roundedPaise } = preview;
  const suggestedAmounts = suggestTenderedAmounts(receivedPaise);

  const validateTendered = (text) =>
    (parseRupees(text) ?? receivedPaise) >= receivedPaise ||
    t("payments.cash.tooLittle", { receivedPaise });

  return (
    <Card style={styles.card}>
      {roundedPaise !== null && (
        <FormSwitchRow
          control={form.control}
          name="isRounded"
          label={t("payments.cash.round", { roundedPaise })}
        />
      )}
      <FormAmountField
        control={form.control}
        name="tendered"
        label={t("payments.cash.tendered")}
        placeholder={t("payments.cash.tenderedPlaceholder")}
        isRequired={false}
        rules={{ validate: validateTendered }}
      />
      {suggestedAmounts.length > 0 && (
        <ChipRow isWrapping>
          {suggestedAmounts.map((amountPaise) => (
            <Chip
              key={amountPaise}
              label={formatPaiseCompact(amountPaise)}
              onPress={() =>
                form.setValue("tendered", formatPaiseForInput(amountPaise), {
                  shouldValidate: true,
                })
              }
            />
          ))}
        </ChipRow>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});

export default CashCard;
