import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "../shared";

const DeletePhotoDialog = (dialogProps) => {
  const { t } = useTranslation();

  return (
    <ConfirmDialog
      isDestructive
      title={t("photos.delete.title")}
      message={t("photos.delete.message")}
      confirmLabel={t("common.delete")}
      {...dialogProps}
    />
  );
};

export default DeletePhotoDialog;
