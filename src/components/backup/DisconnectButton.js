import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useDisconnectDrive } from "../../hooks/sync";
import { Banner, Button, ConfirmDialog } from "../shared";

const DisconnectButton = ({ overview: { accountEmail, unsentChangeCount } }) => {
  const { t } = useTranslation();
  const disconnect = useDisconnectDrive();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        variant="dangerText"
        label={t("backup.disconnect.action")}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        title={t("backup.disconnect.title")}
        message={t("backup.disconnect.message", { accountEmail })}
        confirmLabel={t("backup.disconnect.confirm")}
        onConfirm={disconnect.mutateAsync}
        onClose={() => setIsConfirming(false)}
      >
        {unsentChangeCount > 0 && <Banner tone="warning" message={t("backup.disconnect.unsent")} />}
      </ConfirmDialog>
    </>
  );
};

export default DisconnectButton;
