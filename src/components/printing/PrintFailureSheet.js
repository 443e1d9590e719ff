import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useAdapters } from "../../context/AdaptersContext";
import { useExclusiveAction } from "../../hooks/exclusiveAction";
import { Button, ButtonRow, ErrorBanner, Sheet } from "../shared";
import PrinterPickerSheet from "./PrinterPickerSheet";

const PrintFailureSheet = ({ error, onRetry, onSharePdf, onClose }) => {
  const { t } = useTranslation();
  const { openSystemSettings } = useAdapters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [retryJob, isRetrying] = useExclusiveAction(onRetry);
  const printerRole = error.parameters?.printerRole;
  const isUnpaired = error.code === "PRINTER_NOT_PAIRED";
  const isDenied = error.code === "BLUETOOTH_PERMISSION_DENIED";

  const sharePdf = async () => {
    if (await onSharePdf()) onClose();
  };

  if (isPickerOpen) {
    return (
      <PrinterPickerSheet
        printerRole={printerRole}
        onPaired={retryJob}
        onClose={() => setIsPickerOpen(false)}
      />
    );
  }
  return (
    <Sheet title={t("printing.failure.title")} onClose={onClose}>
      <ErrorBanner error={error} />
      {isDenied && (
        <Button
          icon="cog-outline"
          label={t("printing.failure.openPhoneSettings")}
          onPress={openSystemSettings}
        />
      )}
      {Boolean(printerRole) && (
        <Button
          icon="bluetooth"
          variant={isUnpaired ? "primary" : "text"}
          label={t(isUnpaired ? "printing.picker.title" : "printing.settings.change")}
          onPress={() => setIsPickerOpen(true)}
        />
      )}
      <ButtonRow>
        {Boolean(onSharePdf) && (
          <Button
            variant="secondary"
            icon="share-variant-outline"
            label={t("printing.sharePdf")}
            onPress={sharePdf}
          />
        )}
        <Button
          variant={isUnpaired || isDenied ? "secondary" : "primary"}
          icon="refresh"
          label={t("common.retry")}
          isBusy={isRetrying}
          onPress={retryJob}
        />
      </ButtonRow>
    </Sheet>
  );
};

export default PrintFailureSheet;
