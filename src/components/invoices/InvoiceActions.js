import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useInvoiceContent } from "../../hooks/invoices";
import { usePrintInvoicePage, usePrintReceipt, usePrintStickers } from "../../hooks/printing";
import { useSendInvoice, useShareInvoicePdf } from "../../hooks/sharing";
import { spacing } from "../../styles/theme";
import { ActionGrid, ActionTile, Card, MenuSheet } from "../shared";
import ChannelTiles from "./ChannelTiles";

/** Prints and sends a document. The props are `orderId`, and `revisionId` or `creditNoteNo`. */
const InvoiceActions = (selection) => {
  const { t } = useTranslation();
  const content = useInvoiceContent(selection).data;
  const printReceipt = usePrintReceipt();
  const printPage = usePrintInvoicePage();
  const printStickers = usePrintStickers();
  const sharePdf = useShareInvoicePdf();
  const sendInvoice = useSendInvoice();
  const [isPageMenuOpen, setIsPageMenuOpen] = useState(false);

  const createPageAction = (pageName) => ({
    icon: "printer-outline",
    label: t("invoices.actions.printOn", { pageName }),
    onPress: () => printPage({ ...selection, pageName }),
  });
  const shareAction = {
    icon: "share-variant-outline",
    label: t("printing.sharePdf"),
    onPress: () => sharePdf(selection),
  };
  const stickersAction = {
    icon: "tag-multiple-outline",
    label: t("invoices.actions.stickers"),
    onPress: () => printStickers({ orderId: selection.orderId }),
  };

  return (
    <Card isCompact style={styles.card}>
      <ActionGrid>
        <ActionTile
          icon="printer-pos"
          label={t("invoices.actions.printThermal")}
          onPress={() => printReceipt(selection)}
        />
        <ActionTile
          icon="file-document-outline"
          label={t("invoices.actions.printPage")}
          onPress={() => setIsPageMenuOpen(true)}
        />
        <ActionTile {...(content && !content.pickup ? shareAction : stickersAction)} />
      </ActionGrid>
      <ChannelTiles onSelect={(channel) => sendInvoice({ ...selection, channel })} />
      <MenuSheet
        isVisible={isPageMenuOpen}
        title={t("invoices.actions.printPage")}
        subtitle={t("invoices.actions.printPageHint")}
        items={[createPageAction("A4"), createPageAction("A5"), shareAction]}
        onClose={() => setIsPageMenuOpen(false)}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});

export default InvoiceActions;
