import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useResetOwnerPin, useVerifyRecoveryCode } from "../../hooks/auth";
import { useFormSubmit } from "../../hooks/forms";
import { useBackButton } from "../../hooks/navigation";
import { Banner, Button, FormErrorBanner, FormTextField, Screen, Text } from "../shared";
import NewPinPad from "./NewPinPad";
import RecoveryCodeCard from "./RecoveryCodeCard";

const PinRecoveryScreen = ({ owner, onRecovered, onClose }) => {
  const { t } = useTranslation();
  const verification = useVerifyRecoveryCode();
  const pinReset = useResetOwnerPin();
  const form = useForm({ defaultValues: { recoveryCode: "" } });
  const submitCode = useFormSubmit(form, verification.mutateAsync);
  const resetPin = (pin) =>
    pinReset.mutateAsync({ ...verification.variables, staffId: owner.id, pin });

  // The new code is shown only once, so the back button does not leave that step.
  useBackButton(() => {
    if (!pinReset.isSuccess) onClose();
  });

  if (pinReset.isSuccess) {
    return (
      <Screen
        title={t("auth.newCodeTitle")}
        leading="none"
        footer={<Button label={t("auth.confirmCodeWritten")} onPress={onRecovered} />}
      >
        <Banner tone="success" message={t("auth.pinChanged")} />
        <RecoveryCodeCard code={pinReset.data.recoveryCode} />
      </Screen>
    );
  }

  const screenProps = {
    title: t("auth.recoveryTitle"),
    subtitle: owner.name,
    leading: "close",
    onLeadingPress: onClose,
  };

  if (verification.isSuccess) {
    return (
      <Screen {...screenProps}>
        <NewPinPad onComplete={resetPin} />
      </Screen>
    );
  }

  return (
    <Screen {...screenProps} footer={<Button label={t("common.next")} onPress={submitCode} />}>
      <FormErrorBanner control={form.control} />
      <Text tone="secondary">{t("auth.recoveryInstruction")}</Text>
      <FormTextField
        control={form.control}
        name="recoveryCode"
        label={t("auth.recoveryCode")}
        hint={t("auth.recoveryHint")}
        isRequired
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
        onSubmitEditing={submitCode}
      />
    </Screen>
  );
};

export default PinRecoveryScreen;
