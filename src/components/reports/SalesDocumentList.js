import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useFormat } from "../../hooks/format";
import { useSalesDocuments } from "../../hooks/reports";
import { spacing } from "../../styles/theme";
import { formatPaise } from "../../utils/money";
import { AmountRow, Badge, Card, EmptyState, PagedList, Row, Text } from "../shared";

const DocumentCard = ({ document }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { orderId, isCreditNote, invoiceNo, taxablePaise, taxPaise } = document;

  return (
    <Card
      isCompact
      style={styles.card}
      onPress={() => navigation.navigate("OrderDetail", { orderId })}
    >
      <Row>
        <Text variant="bodyStrong" numberOfLines={1} style={styles.name}>
          {document.buyerName}
        </Text>
        <Text variant="bodyStrong" tone={isCreditNote ? "error" : "default"} isTabular>
          {formatPaise(document.totalPaise)}
        </Text>
      </Row>
      <View style={styles.details}>
        <Text variant="small" tone="secondary">
          {document.documentNo}
        </Text>
        {taxPaise !== 0 && (
          <Text variant="small" tone="secondary">
            {t("reports.sales.amounts", {
              taxablePaise: Math.abs(taxablePaise),
              taxPaise: Math.abs(taxPaise),
            })}
          </Text>
        )}
      </View>
      {isCreditNote && (
        <Badge
          tone="error"
          icon="undo-variant"
          label={t("reports.sales.creditNote", { invoiceNo })}
        />
      )}
    </Card>
  );
};

/** Invoices and credit notes under a heading for each day. `input` is that of `listSalesDocuments`. */
const SalesDocumentList = ({ input, header }) => {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormat();
  const query = useSalesDocuments(input);

  const renderDocument = ({ item, previousItem }) => (
    <View style={styles.item}>
      {item.businessDate !== previousItem?.businessDate && (
        <AmountRow
          label={formatRelativeDate(item.businessDate)}
          amountPaise={item.dayTotalPaise}
          emphasis="strong"
          tone="secondary"
        />
      )}
      <DocumentCard document={item} />
    </View>
  );

  return (
    <PagedList
      query={query}
      header={header}
      gap={spacing.sm}
      renderItem={renderDocument}
      empty={
        <EmptyState
          icon="receipt-text-outline"
          title={t("reports.sales.emptyTitle")}
          message={t("reports.sales.emptyMessage")}
        />
      }
    />
  );
};

const styles = StyleSheet.create({
  item: { gap: spacing.sm },
  card: { gap: spacing.xs },
  name: { flex: 1 },
  details: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
});

export default SalesDocumentList;
