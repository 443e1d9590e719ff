import { FlashList } from "@shopify/flash-list";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useOrderHistory } from "../../../hooks/orders";
import { spacing } from "../../../styles/theme";
import { Divider, QueryState, Sheet } from "../../shared";
import HistoryRow from "./HistoryRow";

const HistorySheet = ({ order, onClose }) => {
  const { t } = useTranslation();
  const query = useOrderHistory({ orderId: order.orderId });

  return (
    <Sheet
      isTall
      isScrollable={false}
      title={t("orders.menu.history")}
      subtitle={order.invoiceNo}
      onClose={onClose}
    >
      <QueryState query={query}>
        {(entries) => (
          <FlashList
            data={entries}
            keyExtractor={(entry) => entry.id}
            renderItem={({ item }) => <HistoryRow entry={item} isGarmentCountShown />}
            ItemSeparatorComponent={Divider}
            contentContainerStyle={styles.content}
          />
        )}
      </QueryState>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});

export default HistorySheet;
