import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { useDiscardRequest } from "../../hooks/forms";
import ConfirmDialog from "./ConfirmDialog";

/** The question that `confirmDiscard` asks. Mounted once, beside the navigator. */
const DiscardDialog = () => {
  const { t } = useTranslation();
  const { discardChanges, clearRequest } = useDiscardRequest();

  // The request refers to a screen of this session, so it must not outlive the session.
  useEffect(() => clearRequest, [clearRequest]);

  return (
    <ConfirmDialog
      isVisible={discardChanges !== null}
      isDestructive
      title={t("common.discard.title")}
      message={t("common.discard.message")}
      confirmLabel={t("common.discard.confirm")}
      cancelLabel={t("common.discard.cancel")}
      onConfirm={discardChanges}
      onClose={clearRequest}
    />
  );
};

export default DiscardDialog;
