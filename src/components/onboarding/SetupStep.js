import { useTranslation } from "react-i18next";

import { useBackButton } from "../../hooks/navigation";
import { Button, ProgressBar, Screen, Text } from "../shared";

const STEP_NAMES = ["business", "store", "pin", "recovery"];

const SetupStep = ({ name, actionLabel, onAction, onBack, children }) => {
  const { t } = useTranslation();
  const stepNumber = STEP_NAMES.indexOf(name) + 1;
  useBackButton(() => onBack?.());

  return (
    <Screen
      title={t(`onboarding.${name}.title`)}
      subtitle={t("onboarding.progress", { stepNumber, stepCount: STEP_NAMES.length })}
      leading={onBack ? "back" : "none"}
      onLeadingPress={onBack}
      toolbar={<ProgressBar progress={stepNumber / STEP_NAMES.length} />}
      footer={onAction && <Button label={actionLabel ?? t("common.next")} onPress={onAction} />}
    >
      <Text tone="secondary">{t(`onboarding.${name}.description`)}</Text>
      {children}
    </Screen>
  );
};

export default SetupStep;
