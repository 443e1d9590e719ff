import { useTranslation } from "react-i18next";

import { useExportBackup } from "../../hooks/backup";
import { useFormat } from "../../hooks/format";
import { ListCard, ListRow, SectionTitle } from "../shared";

const FileBackupSection = ({ lastExportAt, onRestore }) => {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const exportBackup = useExportBackup();

  return (
    <>
      <SectionTitle title={t("backup.file.title")} />
      <ListCard>
        <ListRow
          icon="content-save-outline"
          tone="sky"
          title={t("backup.file.save")}
          subtitle={
            lastExportAt === null
              ? t("backup.file.saveHint")
              : t("backup.file.lastSaved", { time: formatDateTime(lastExportAt) })
          }
          isDisabled={exportBackup.isPending}
          onPress={exportBackup.mutate}
        />
        <ListRow
          icon="file-restore-outline"
          tone="coral"
          title={t("backup.file.restore")}
          subtitle={t("backup.file.restoreHint")}
          hasChevron
          onPress={onRestore}
        />
      </ListCard>
    </>
  );
};

export default FileBackupSection;
