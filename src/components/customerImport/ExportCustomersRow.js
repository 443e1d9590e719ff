import { useTranslation } from "react-i18next";

import { useToast } from "../../context/ToastContext";
import { useExportCustomers } from "../../hooks/customerImport";
import { useShareFile } from "../../hooks/sharing";
import { Icon, ListRow } from "../shared";

const ExportCustomersRow = () => {
  const { t } = useTranslation();
  const { showErrorToast } = useToast();
  const shareFile = useShareFile();
  const { mutate, isPending, progress } = useExportCustomers({
    onSuccess: (file) => shareFile(file),
    onError: showErrorToast,
  });

  return (
    <ListRow
      icon="file-export-outline"
      tone="warning"
      title={t("customerImport.export.title")}
      subtitle={
        isPending
          ? t("customerImport.export.progress", { percent: Math.floor(progress * 100) })
          : t("customerImport.export.summary")
      }
      right={<Icon name="share-variant-outline" tone="muted" />}
      onPress={mutate}
    />
  );
};

export default ExportCustomersRow;
