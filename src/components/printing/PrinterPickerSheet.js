import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { useAdapters } from "../../context/AdaptersContext";
import { usePairPrinter, usePrinterSearch } from "../../hooks/printing";
import { colors } from "../../styles/theme";
import { Button, EmptyState, ErrorBanner, ListCard, ListRow, Sheet, Text } from "../shared";

const PrinterSearch = ({ printerRole, onPaired, onRestart }) => {
  const { t } = useTranslation();
  const { openSystemSettings } = useAdapters();
  const { devices, isSearching, error, stop } = usePrinterSearch();
  const pairing = usePairPrinter();
  const pairingDevice = pairing.isPending ? pairing.variables.device : null;

  const pairDevice = (device) => {
    // A running search slows a Bluetooth connection.
    stop();
    pairing.mutate({ printerRole, device }, { onSuccess: onPaired });
  };

  return (
    <>
      <Text variant="small" tone="secondary">
        {t("printing.picker.hint")}
      </Text>
      <ErrorBanner error={pairing.error ?? error} />
      {error?.code === "BLUETOOTH_PERMISSION_DENIED" && (
        <Button label={t("printing.failure.openPhoneSettings")} onPress={openSystemSettings} />
      )}
      {devices.length > 0 && (
        <ListCard>
          {devices.map((device) => (
            <ListRow
              key={device.id}
              icon="printer-pos-outline"
              label={device.name}
              title={device.name}
              subtitle={device === pairingDevice && t("printing.picker.pairing")}
              right={device === pairingDevice && <ActivityIndicator color={colors.primary} />}
              hasChevron={device !== pairingDevice}
              onPress={() => pairDevice(device)}
            />
          ))}
        </ListCard>
      )}
      {devices.length === 0 && !isSearching && !error && (
        <EmptyState
          icon="printer-search"
          title={t("printing.picker.emptyTitle")}
          message={t("printing.picker.emptyMessage")}
        />
      )}
      <Button
        variant="secondary"
        label={t(isSearching ? "printing.picker.searching" : "printing.picker.searchAgain")}
        isBusy={isSearching}
        isDisabled={pairing.isPending}
        onPress={onRestart}
      />
    </>
  );
};

/** Pairs a device as this phone's "receiptPrinter" or "labelPrinter". */
const PrinterPickerSheet = ({ printerRole, onPaired, onClose }) => {
  const { t } = useTranslation();
  const [searchIndex, setSearchIndex] = useState(0);

  const finishPairing = () => {
    onClose();
    onPaired?.();
  };

  return (
    <Sheet
      title={t("printing.picker.title")}
      subtitle={t(`printing.settings.${printerRole}`)}
      onClose={onClose}
    >
      <PrinterSearch
        key={searchIndex}
        printerRole={printerRole}
        onPaired={finishPairing}
        onRestart={() => setSearchIndex(searchIndex + 1)}
      />
    </Sheet>
  );
};

export default PrinterPickerSheet;
