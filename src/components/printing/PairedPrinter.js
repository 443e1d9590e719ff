import { useState } from "react";
import { useTranslation } from "react-i18next";

import { usePrintTestPage } from "../../hooks/printing";
import { Button, IconButton, ListRow, MenuSheet } from "../shared";
import PrinterPickerSheet from "./PrinterPickerSheet";

/** The device paired as `printerRole`, with its settings as `children`. */
const PairedPrinter = ({ printerRole, device, onForget, children }) => {
  const { t } = useTranslation();
  const printTestPage = usePrintTestPage();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const openPicker = () => setIsPickerOpen(true);

  return (
    <>
      <ListRow
        icon={device ? "printer-pos-check-outline" : "printer-pos-off-outline"}
        tone={device ? "success" : "neutral"}
        title={device?.name ?? t("printing.settings.notPaired")}
        subtitle={t(`printing.settings.${printerRole}`)}
        right={
          device && (
            <IconButton
              icon="dots-vertical"
              variant="plain"
              label={t("printing.settings.printerActions", { name: device.name })}
              onPress={() => setIsMenuOpen(true)}
            />
          )
        }
      />
      {children}
      {device ? (
        <Button
          variant="secondary"
          label={t(`printing.settings.${printerRole}Test`)}
          onPress={() => printTestPage({ printerRole })}
        />
      ) : (
        <Button icon="bluetooth" label={t("printing.picker.title")} onPress={openPicker} />
      )}
      <MenuSheet
        isVisible={isMenuOpen}
        title={device?.name}
        items={[
          { label: t("printing.settings.change"), icon: "bluetooth", onPress: openPicker },
          {
            label: t("printing.settings.forget"),
            icon: "link-variant-off",
            tone: "error",
            onPress: onForget,
          },
        ]}
        onClose={() => setIsMenuOpen(false)}
      />
      {isPickerOpen && (
        <PrinterPickerSheet printerRole={printerRole} onClose={() => setIsPickerOpen(false)} />
      )}
    </>
  );
};

export default PairedPrinter;
