import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { spacing } from "../../styles/theme";
import { formatPaiseCompact } from "../../utils/money";
import { formatPhoneNumber } from "../../utils/phoneNumbers";
import { Avatar, Badge, Card, ListCard, ListRow, Row, Text } from "../shared";

const RefusedRow = ({ rowNumber, code, excerpt }) => {
  const { t } = useTranslation();
  return (
    <Card isCompact style={[styles.card, styles.refused]}>
      <Row gap={spacing.sm}>
        <Badge tone="error" label={t("customerImport.rowNumber", { rowNumber })} />
        <Text variant="smallStrong" numberOfLines={2} style={styles.excerpt}>
          {excerpt}
        </Text>
      </Row>
      <Text variant="small" tone="secondary">
        {t(`customerImport.causes.${code}`)}
      </Text>
    </Card>
  );
};

const CustomerRow = ({ name, phone, openingBalancePaise, storedName }) => {
  const { t } = useTranslation();
  const phoneText = formatPhoneNumber(phone);
  const hasOtherName = Boolean(storedName) && storedName !== name;
  return (
    <ListCard style={styles.card}>
      <ListRow
        left={<Avatar name={name} size={36} />}
        title={name}
        subtitle={
          hasOtherName ? t("customerImport.storedAs", { phone: phoneText, storedName }) : phoneText
        }
        value={
          !storedName && openingBalancePaise > 0
            ? formatPaiseCompact(openingBalancePaise)
            : undefined
        }
        valueTone="coral"
      />
    </ListCard>
  );
};

const PreviewRow = ({ row }) => (row.code ? <RefusedRow {...row} /> : <CustomerRow {...row} />);

const styles = StyleSheet.create({
  card: { marginBottom: spacing.sm },
  refused: { gap: spacing.xs },
  excerpt: { flex: 1 },
});

export default PreviewRow;
