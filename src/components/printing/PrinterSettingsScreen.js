import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useToast } from "../../context/ToastContext";
import { usePrinterSettings, useUpdatePrinterSettings } from "../../hooks/printing";
import { PAPERS } from "../../services/printing/papers";
import { spacing } from "../../styles/theme";
import {
  Card,
  ChoiceChips,
  ListCard,
  OptionTiles,
  QueryState,
  Screen,
  SectionTitle,
  SwitchRow,
  Text,
} from "../shared";
import PairedPrinter from "./PairedPrinter";

const STICKER_FORMAT_ICONS = {
  receipt: "paper-roll-outline",
  label: "label-outline",
  sheet: "view-grid-outline",
};

const PrinterSettings = ({ settings, onChange }) => {
  const { t } = useTranslation();
  const getPrinterProps = (printerRole) => ({
    printerRole,
    device: settings[printerRole],
    onForget: () => onChange({ [printerRole]: null }),
  });

  return (
    <>
      <Card style={styles.printerCard}>
        <PairedPrinter {...getPrinterProps("receiptPrinter")}>
          <ChoiceChips
            label={t("printing.settings.paperWidth")}
            options={Object.keys(PAPERS).map((value) => ({
              value,
              label: t(`printing.settings.papers.${value}`),
            }))}
            value={settings.paperName}
            onChange={(paperName) => onChange({ paperName })}
          />
        </PairedPrinter>
      </Card>

      <SectionTitle title={t("printing.settings.stickers")} />
      <OptionTiles
        options={Object.entries(STICKER_FORMAT_ICONS).map(([value, icon]) => ({
          value,
          icon,
          label: t(`printing.settings.stickerFormats.${value}`),
        }))}
        value={settings.stickerFormat}
        onChange={(stickerFormat) => onChange({ stickerFormat })}
      />
      <Text variant="small" tone="secondary">
        {t(`printing.settings.stickerHints.${settings.stickerFormat}`)}
      </Text>
      {settings.stickerFormat === "label" && (
        <Card style={styles.printerCard}>
          <PairedPrinter {...getPrinterProps("labelPrinter")} />
        </Card>
      )}

      <SectionTitle title={t("printing.settings.onSave")} />
      <ListCard>
        {["printsReceiptOnSave", "printsStickersOnSave"].map((name) => (
          <SwitchRow
            key={name}
            label={t(`printing.settings.${name}`)}
            value={settings[name]}
            onChange={(value) => onChange({ [name]: value })}
          />
        ))}
      </ListCard>
    </>
  );
};

const PrinterSettingsScreen = () => {
  const { t } = useTranslation();
  const { showErrorToast } = useToast();
  const settingsQuery = usePrinterSettings();
  const update = useUpdatePrinterSettings();
  const saveChanges = (changes) => update.mutate(changes, { onError: showErrorToast });

  return (
    <Screen title={t("printing.settings.title")} subtitle={t("printing.settings.subtitle")}>
      <QueryState query={settingsQuery}>
        {(settings) => <PrinterSettings settings={settings} onChange={saveChanges} />}
      </QueryState>
    </Screen>
  );
};

const styles = StyleSheet.create({
  printerCard: { gap: spacing.md, paddingTop: spacing.xs },
});

export default PrinterSettingsScreen;
