import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { Button, Card, ChoiceChips, SwitchRow, Text } from "../../../src/components/shared";
import { spacing } from "../../../src/styles/theme";
import { openInBrowser } from "./browserDocuments";
import PaperView from "./PaperView";

const FAULT_OPTIONS = [
  { value: null, label: "Works" },
  { value: "bluetoothOff", label: "Bluetooth off" },
  { value: "permissionDenied", label: "Permission denied" },
  { value: "outOfRange", label: "Out of range" },
  { value: "connectionLost", label: "Drops mid-job" },
];
const MAX_PRINTOUT_COUNT = 12;

const OutputItem = memo(function OutputItem({ item: { title, printouts = [], text, file } }) {
  return (
    <View style={styles.item}>
      <Text variant="captionStrong" tone="secondary">
        {title}
      </Text>
      {printouts.slice(0, MAX_PRINTOUT_COUNT).map((printout, index) => (
        <PaperView key={index} printout={printout} />
      ))}
      {printouts.length > MAX_PRINTOUT_COUNT && (
        <Text variant="caption">and {printouts.length - MAX_PRINTOUT_COUNT} more</Text>
      )}
      {Boolean(text) && (
        <Card isCompact>
          <Text variant="small">{text}</Text>
        </Card>
      )}
      {file && (
        <Button
          variant="secondary"
          size="small"
          icon="open-in-new"
          label={file.fileName}
          onPress={() => openInBrowser(file)}
        />
      )}
    </View>
  );
});

const PanelSection = ({ adapters: { printingPanelStore, sharing } }) => {
  const { items, fault, areAppsMissing } = useStore(printingPanelStore);

  return (
    <View style={styles.section}>
      <ChoiceChips
        label="Bluetooth printer"
        options={FAULT_OPTIONS}
        value={fault}
        onChange={(value) => printingPanelStore.setState({ fault: value })}
      />
      {Boolean(sharing.setMissingChannels) && (
        <SwitchRow
          label="No WhatsApp, SMS or mail app"
          value={areAppsMissing}
          onChange={(value) => printingPanelStore.setState({ areAppsMissing: value })}
        />
      )}
      {items.length === 0 && (
        <Text variant="small" tone="secondary">
          Receipts, stickers, documents and messages appear here.
        </Text>
      )}
      {items.map((item) => (
        <OutputItem key={item.id} item={item} />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  item: { gap: spacing.sm },
});

export default PanelSection;
