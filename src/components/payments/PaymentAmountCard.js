import { useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput } from "react-native";

import { useInputFocus } from "../../hooks/inputFocus";
import { getFontStyle } from "../../styles/fonts";
import { colors, spacing, textVariants } from "../../styles/theme";
import { formatPaise, parseAmount, parseRupees } from "../../utils/money";
import { Card, Icon, Row, Text } from "../shared";

/** Shows the amount in large type, and turns it into an input when tapped. */
const PaymentAmountCard = ({ control, balancePaise, remainingPaise }) => {
  const { t, i18n } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);

  const getAmountError = (text) => {
    const { value, errorCode } = parseAmount(text);
    if (errorCode) return t(`errors.${errorCode}`);
    return value > balancePaise ? t("errors.PAYMENT_EXCEEDS_BALANCE", { balancePaise }) : undefined;
  };
  const {
    field: { value: text, onChange },
    fieldState: { error },
  } = useController({
    control,
    name: "amount",
    rules: { validate: getAmountError, deps: ["tendered"] },
  });
  const [, focusProps] = useInputFocus({
    value: text,
    selectTextOnFocus: true,
    onBlur: () => setIsEditing(parseRupees(text) === null),
  });
  const { fontFamily, fontSize, lineHeight } = getFontStyle(textVariants.hero, i18n.language);

  const errorMessage = getAmountError(text) ?? error?.message;
  const caption = errorMessage ? (
    <Text variant="small" tone="error" align="center" role="alert">
      {errorMessage}
    </Text>
  ) : (
    <Text variant="small" tone={remainingPaise > 0 ? "coral" : "secondary"} align="center">
      {t(remainingPaise > 0 ? "payments.leavesBalance" : "payments.settlesBalance", {
        remainingPaise,
      })}
    </Text>
  );

  if (isEditing) {
    return (
      <Card isSelected style={styles.card}>
        <Text variant="small" tone="secondary">
          {t("common.amount")}
        </Text>
        <TextInput
          autoFocus
          accessibilityLabel={t("common.amount")}
          inputMode="decimal"
          maxLength={20}
          allowFontScaling={false}
          cursorColor={colors.primary}
          value={text}
          onChangeText={onChange}
          style={[styles.input, { fontFamily, fontSize, height: lineHeight }]}
          {...focusProps}
        />
        {caption}
      </Card>
    );
  }

  const formattedAmount = formatPaise(parseRupees(text));
  return (
    <Card
      label={t("payments.changeAmount", { formattedAmount })}
      onPress={() => setIsEditing(true)}
      style={styles.card}
    >
      <Text variant="small" tone="secondary">
        {t("common.amount")}
      </Text>
      <Text
        variant="hero"
        isTabular
        allowFontScaling={false}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {formattedAmount}
      </Text>
      {caption}
      <Row gap={spacing.xs} style={styles.editHint}>
        <Icon name="pencil-outline" size={16} tone="primary" />
        <Text variant="smallStrong" tone="primary">
          {t("payments.payPart")}
        </Text>
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { alignItems: "center" },
  input: {
    width: "100%",
    padding: 0,
    color: colors.text,
    textAlign: "center",
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  editHint: { position: "absolute", top: 14, right: 14 },
});

export default PaymentAmountCard;
