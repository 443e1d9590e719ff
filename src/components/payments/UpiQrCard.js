import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSafeAreaFrame } from "react-native-safe-area-context";

import { useBusiness, useUpdateBusiness } from "../../hooks/business";
import { useFormSubmit } from "../../hooks/forms";
import { usePermission } from "../../hooks/services";
import { PERMISSIONS } from "../../services/permissions";
import { spacing } from "../../styles/theme";
import { buildUpiLink } from "../../utils/upi";
import {
  Banner,
  Button,
  Card,
  FormErrorBanner,
  FormTextField,
  QrCode,
  QueryState,
  Text,
} from "../shared";

/** The QR code's size as a share of the screen height; it then shows whole without scrolling. */
const QR_HEIGHT_RATIO = 0.3;

const UpiIdForm = () => {
  const { t } = useTranslation();
  const { mutateAsync: updateBusiness } = useUpdateBusiness();
  const form = useForm({ defaultValues: { upiId: "" } });
  const submitForm = useFormSubmit(form, (values) => updateBusiness(values));

  return (
    <Card style={styles.form}>
      <Text variant="bodyStrong">{t("payments.upi.setUpTitle")}</Text>
      <FormErrorBanner control={form.control} />
      <FormTextField
        control={form.control}
        name="upiId"
        label={t("payments.upi.idLabel")}
        hint={t("payments.upi.idHint")}
        isRequired
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Button
        variant="secondary"
        size="small"
        icon="qrcode"
        label={t("payments.upi.save")}
        onPress={submitForm}
      />
    </Card>
  );
};

/** A QR code for exactly `amountPaise`. Without a stored UPI ID, it asks the owner for one. */
const UpiQrCard = ({ amountPaise, note }) => {
  const { t } = useTranslation();
  const frame = useSafeAreaFrame();
  const businessQuery = useBusiness();
  const canSetUpiId = usePermission(PERMISSIONS.manageBusiness);

  const renderCard = ({ upiId, name }) => {
    if (!upiId)
      return canSetUpiId ? <UpiIdForm /> : <Banner message={t("payments.upi.askOwner")} />;
    return (
      <Card style={styles.card}>
        <QrCode
          value={buildUpiLink({ upiId, payeeName: name, amountPaise, note })}
          size={Math.round(frame.height * QR_HEIGHT_RATIO)}
          label={t("payments.upi.qrLabel", { amountPaise })}
        />
        <Text variant="bodyStrong" align="center">
          {t("payments.upi.askToScan")}
        </Text>
        <Text variant="small" tone="secondary" align="center">
          {t("payments.upi.checkArrival", { upiId })}
        </Text>
      </Card>
    );
  };

  return <QueryState query={businessQuery}>{renderCard}</QueryState>;
};

const styles = StyleSheet.create({
  form: { gap: spacing.md },
  card: { alignItems: "center", gap: spacing.xs, paddingTop: spacing.xs },
});

export default UpiQrCard;
