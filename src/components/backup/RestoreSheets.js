import { useTranslation } from "react-i18next";

import { useFormat } from "../../hooks/format";
import { ConfirmDialog, ListCard, ListRow, Text } from "../shared";
import LossWarning from "./LossWarning";
import TaskSheet from "./TaskSheet";

const RestoreDialog = ({ preview: { manifest, isConnected, loss }, onConfirm, onClose }) => {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();

  return (
    <ConfirmDialog
      title={t("backup.restore.confirmTitle")}
      message={t(loss ? "backup.restore.message" : "backup.restore.messageEmptyPhone")}
      confirmLabel={t("backup.restore.confirm")}
      isDestructive={loss !== null && loss.scope !== "none"}
      onConfirm={onConfirm}
      onClose={onClose}
    >
      <ListCard>
        <ListRow
          icon="archive-outline"
          tone="violet"
          title={manifest.businessName}
          subtitle={t("backup.restore.madeAt", { time: formatDateTime(manifest.createdAt) })}
        />
      </ListCard>
      {loss && <LossWarning loss={loss} />}
      <Text variant="small" tone="secondary">
        {t(isConnected ? "backup.restore.newerChanges" : "backup.restore.pinHint")}
      </Text>
    </ConfirmDialog>
  );
};

/** The steps of `useRestoreFlow`: open the backup and sync, confirm, restore. */
const RestoreSheets = ({ preview, restore }) => {
  const { t } = useTranslation();

  return (
    <>
      <TaskSheet title={t("backup.restore.title")} task={preview} />
      {preview.data && (
        <RestoreDialog
          preview={preview.data}
          onConfirm={() => restore.mutate(preview.data)}
          onClose={preview.reset}
        />
      )}
      <TaskSheet title={t("backup.restore.title")} task={restore} />
    </>
  );
};

export default RestoreSheets;
