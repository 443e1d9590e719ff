import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useToast } from "../../context/ToastContext";
import { Button, ConfirmDialog } from "../shared";

/** Asks with `message`, awaits `onRemove()`, and says whether `name` was archived or removed. */
const RemoveButton = ({ label, name, message, onRemove, onRemoved }) => {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const [isConfirming, setIsConfirming] = useState(false);

  const removeRecord = async () => {
    const result = await onRemove();
    showToast(t(result?.hasHistory ? "settings.archivedToast" : "settings.removedToast", { name }));
    onRemoved();
  };

  return (
    <>
      <Button
        variant="dangerText"
        icon="trash-can-outline"
        label={label}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        title={t("settings.removeQuestion", { name })}
        message={message}
        confirmLabel={t("common.remove")}
        onConfirm={removeRecord}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
};

export default RemoveButton;
