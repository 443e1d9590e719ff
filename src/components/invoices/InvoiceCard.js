import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../styles/theme";
import { AmountRow, Banner, Card, Divider, Row, Text } from "../shared";
import InvoiceLines from "./InvoiceLines";

const AMOUNT_ROW_PROPS = {
  total: { emphasis: "total" },
  due: { emphasis: "highlight" },
  settled: { emphasis: "highlight", tone: "success" },
};

const Caption = ({ parts, separator = " · ", ...textProps }) => (
  <Text variant="caption" tone="secondary" {...textProps}>
    {parts.join(separator)}
  </Text>
);

const Rule = () => <Divider isDashed style={styles.rule} />;

const Pair = ({ text, variant = "small", value }) => (
  <Row align="flex-start" style={styles.pair}>
    <Text variant={variant} style={styles.main}>
      {text}
    </Text>
    <Text variant="small">{value}</Text>
  </Row>
);

const InvoiceAmountRow = ({ label, value, role }) =>
  role === "part" ? (
    <Row style={styles.part}>
      <Caption parts={[label]} style={styles.main} />
      <Caption parts={[value]} isTabular />
    </Row>
  ) : (
    <AmountRow label={label} value={value} {...AMOUNT_ROW_PROPS[role]} />
  );

/** Lays out the result of `getInvoiceContent`. */
const InvoiceCard = ({ content }) => {
  const { t } = useTranslation();
  const { seller, buyer, stamp, notices, pickup, gst, footerLines } = content;
  const formatField = (field) => t("common.labeledValue", field);

  return (
    <Card>
      <Text variant="heading" align="center">
        {seller.name}
      </Text>
      <Caption parts={[seller.storeName, content.title]} align="center" />
      {seller.lines.length > 0 && <Caption parts={seller.lines} separator={"\n"} align="center" />}
      {notices.length > 0 && (
        <View style={styles.section}>
          <Banner tone={stamp ? "error" : "neutral"} title={stamp} message={notices.join("\n")} />
        </View>
      )}
      <Rule />
      <Pair text={content.number} variant="smallStrong" value={content.date} />
      <Pair text={buyer.name} value={pickup?.dueText} />
      {buyer.hasGstin && <Caption parts={buyer.lines} separator={"\n"} />}
      <Rule />
      <InvoiceLines lines={content.lines} />
      <Rule />
      {content.amountRows.map((row, index) => (
        <InvoiceAmountRow key={index} {...row} />
      ))}
      {gst && (
        <Caption
          parts={[...gst.sacFields, ...gst.supplyFields].map(formatField)}
          style={styles.section}
        />
      )}
      {footerLines.length > 0 && (
        <Caption parts={footerLines} separator={"\n"} align="center" style={styles.section} />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  rule: { marginVertical: 6 },
  pair: { paddingVertical: 2 },
  main: { flex: 1 },
  part: { paddingLeft: spacing.md, paddingBottom: 2 },
  section: { marginTop: spacing.sm },
});

export default InvoiceCard;
