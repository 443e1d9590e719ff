import { useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import NewPinPad from "../../auth/NewPinPad";
import { PickerField, Sheet } from "../../shared";

/** Takes a new PIN on the keypad. The form value stays "" while the stored PIN is kept. */
const FormPinField = ({ control, name, hasStoredPin }) => {
  const { t } = useTranslation();
  const [isEntering, setIsEntering] = useState(false);
  const rules = { required: !hasStoredPin && t("errors.PIN_INVALID") };
  const { field, fieldState } = useController({ control, name, rules });

  const acceptPin = (pin) => {
    field.onChange(pin);
    setIsEntering(false);
  };
  const actionText = t(hasStoredPin ? "settings.staff.changePin" : "settings.staff.setPin");

  return (
    <>
      <PickerField
        label={t("settings.staff.pin")}
        text={field.value ? t("settings.staff.pinEntered") : actionText}
        icon={field.value ? "check" : "dialpad"}
        error={fieldState.error?.message}
        onPress={() => setIsEntering(true)}
      />
      <Sheet isVisible={isEntering} title={actionText} onClose={() => setIsEntering(false)}>
        <NewPinPad onComplete={acceptPin} />
      </Sheet>
    </>
  );
};

export default FormPinField;
