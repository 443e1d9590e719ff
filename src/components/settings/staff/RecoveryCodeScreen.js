import { useTranslation } from "react-i18next";

import { useRenewRecoveryCode } from "../../../hooks/staff";
import RecoveryCodeCard from "../../auth/RecoveryCodeCard";
import { Banner, Button, EmptyState, ErrorBanner, Screen } from "../../shared";

const RecoveryCodeScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const renewal = useRenewRecoveryCode();
  const title = t("settings.recoveryCode.title");

  if (renewal.isSuccess) {
    return (
      <Screen
        title={title}
        footer={
          <Button
            icon="check"
            label={t("settings.recoveryCode.done")}
            onPress={navigation.goBack}
          />
        }
      >
        <RecoveryCodeCard code={renewal.data.recoveryCode} />
      </Screen>
    );
  }

  const footer = (
    <>
      <ErrorBanner error={renewal.error} />
      <Button
        icon="key-change"
        label={t("settings.recoveryCode.renew")}
        isBusy={renewal.isPending}
        onPress={renewal.mutate}
      />
    </>
  );

  return (
    <Screen title={title} footer={footer}>
      <EmptyState
        icon="key-outline"
        title={t("settings.recoveryCode.heading")}
        message={t("settings.recoveryCode.description")}
      />
      <Banner tone="warning" message={t("settings.recoveryCode.warning")} />
    </Screen>
  );
};

export default RecoveryCodeScreen;
