import { useTranslation } from "react-i18next";

import { useDriveBackups } from "../../hooks/backup";
import { useFormat } from "../../hooks/format";
import { Badge, EmptyState, ListCard, ListRow, QueryState, Sheet } from "../shared";

const formatMegabytes = (sizeBytes) => (Math.ceil(sizeBytes / 100_000) / 10).toFixed(1);

const DriveBackupSheet = ({ onSelect, onClose }) => {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const query = useDriveBackups();

  const renderBackup = (backup, index) => (
    <ListRow
      key={backup.id}
      icon="archive-outline"
      tone="violet"
      title={formatDateTime(backup.createdAt)}
      subtitle={t("backup.drive.size", { megabytes: formatMegabytes(backup.sizeBytes) })}
      right={index === 0 && <Badge tone="success" label={t("backup.drive.newest")} />}
      hasChevron
      onPress={() => onSelect(backup)}
    />
  );

  return (
    <Sheet title={t("backup.drive.title")} onClose={onClose}>
      <QueryState query={query}>
        {(backups) =>
          backups.length > 0 ? (
            <ListCard>{backups.map(renderBackup)}</ListCard>
          ) : (
            <EmptyState
              icon="archive-outline"
              title={t("backup.drive.noBackup")}
              message={t("backup.drive.emptyMessage")}
            />
          )
        }
      </QueryState>
    </Sheet>
  );
};

export default DriveBackupSheet;
