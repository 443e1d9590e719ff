import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useAccountName } from "../../hooks/accounts";
import { spacing, TOUCH_TARGET } from "../../styles/theme";
import { formatPaiseWithoutSymbol } from "../../utils/money";
import { joinDetails } from "../../utils/text";
import { Badge, Card, Divider, Icon, Row, Text, Touchable } from "../shared";
import { describeDocument } from "./describeDocument";

const formatSide = (amountPaise) =>
  amountPaise === 0 ? "" : formatPaiseWithoutSymbol(amountPaise);

const LineRow = ({ name, debit, credit, ...textProps }) => (
  <Row gap={spacing.xs}>
    <Text style={styles.main} {...textProps}>
      {name}
    </Text>
    <Text align="right" isTabular style={styles.amount} {...textProps}>
      {debit}
    </Text>
    <Text align="right" isTabular style={styles.amount} {...textProps}>
      {credit}
    </Text>
  </Row>
);

const getLinkName = ({ reversedEntryId, isReversed }) => {
  if (reversedEntryId) return "reversal";
  return isReversed ? "reversed" : null;
};

/** A row of `listJournalEntries`. */
const JournalEntryCard = ({ entry, selectedAccountId, onOpenSource, onOpenLinked }) => {
  const { t } = useTranslation();
  const getAccountName = useAccountName();
  const { document, creditNoteNo } = entry;
  const { title, label } = describeDocument(t, document);
  const linkName = getLinkName(entry);
  const details = [
    creditNoteNo ? t("accounts.journal.creditNote", { creditNoteNo }) : label,
    document.invoiceNo,
    entry.storeName,
    document.note,
  ];

  return (
    <Card isCompact>
      <Touchable onPress={() => onOpenSource(entry)} style={styles.entry}>
        <Row gap={spacing.xs}>
          <Text variant="bodyStrong" numberOfLines={1} style={styles.main}>
            {title}
          </Text>
          {linkName && (
            <Badge
              tone={linkName === "reversal" ? "warning" : "neutral"}
              label={t(`accounts.journal.${linkName}.badge`)}
            />
          )}
          <Icon name="chevron-right" size={18} tone="muted" />
        </Row>
        <Text variant="caption" tone="secondary" numberOfLines={2}>
          {joinDetails(details)}
        </Text>
        <Divider style={styles.divider} />
        <LineRow
          variant="caption"
          tone="muted"
          name={t("accounts.journal.account")}
          debit={t("accounts.journal.debit")}
          credit={t("accounts.journal.credit")}
        />
        {entry.lines.map((line) => (
          <LineRow
            key={line.accountId}
            variant={line.accountId === selectedAccountId ? "smallStrong" : "small"}
            name={getAccountName(line)}
            debit={formatSide(line.debitPaise)}
            credit={formatSide(line.creditPaise)}
          />
        ))}
      </Touchable>
      {linkName && onOpenLinked && (
        <Touchable onPress={() => onOpenLinked(entry)} style={styles.link}>
          <Icon name="link-variant" size={16} tone="primary" />
          <Text variant="smallStrong" tone="primary">
            {t(`accounts.journal.${linkName}.link`)}
          </Text>
        </Touchable>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  entry: { gap: 2 },
  main: { flex: 1 },
  amount: { minWidth: "26%" },
  divider: { marginVertical: spacing.xs },
  link: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    minHeight: TOUCH_TARGET,
    marginBottom: -spacing.sm,
  },
});

export default JournalEntryCard;
