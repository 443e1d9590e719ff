import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useAccountName } from "../../hooks/accounts";
import { spacing, TOUCH_TARGET } from "../../styles/theme";
import { formatPaise } from "../../utils/money";
import { Icon, Row, Text, Touchable } from "../shared";

const CHEVRON_SIZE = 18;

/**
 * A line of a statement. Within `filter`, it opens the report `reportName`, or else the entries of
 * `row.accountId`.
 */
const AccountRow = ({ row, filter, reportName, label, value, isStrong, children }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getAccountName = useAccountName();
  const { accountId, computedName } = row;
  const isLink = Boolean(reportName || accountId);
  const variant = isStrong ? "smallStrong" : "small";

  const content = (
    <>
      <Row gap={spacing.xs}>
        <Text variant={variant} style={styles.label}>
          {label ?? (accountId ? getAccountName(row) : t(`reports.computedRows.${computedName}`))}
        </Text>
        <Text variant={variant} isTabular>
          {value ?? formatPaise(row.amountPaise)}
        </Text>
        <View style={styles.chevron}>
          {isLink && <Icon name="chevron-right" size={CHEVRON_SIZE} tone="muted" />}
        </View>
      </Row>
      {children}
    </>
  );
  if (!isLink) return <View style={styles.row}>{content}</View>;

  const { fromDate, toDate, storeId } = filter;
  const openDetails = () =>
    reportName
      ? navigation.push("Report", { ...filter, reportName })
      : navigation.navigate("Journal", { accountId, fromDate, toDate, storeId });
  return (
    <Touchable onPress={openDetails} style={styles.row}>
      {content}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET, justifyContent: "center", paddingVertical: spacing.sm },
  label: { flex: 1 },
  chevron: { width: CHEVRON_SIZE, marginRight: -spacing.xs },
});

export default AccountRow;
