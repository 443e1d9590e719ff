import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useFormat } from "../../../hooks/format";
import { spacing, STAGE_APPEARANCE } from "../../../styles/theme";
import { formatPaise } from "../../../utils/money";
import { joinDetails } from "../../../utils/text";
import { IconTile, Row, Text } from "../../shared";

const VOIDED = { icon: "cash-remove", tone: "error" };
const APPEARANCE_BY_KIND = {
  created: { icon: "receipt-text-outline", tone: "primary" },
  corrected: { icon: "pencil-outline", tone: "coral" },
  cancelled: STAGE_APPEARANCE.cancelled,
  opening_balance: { icon: "notebook-outline", tone: "primary" },
  payment: { icon: "cash", tone: "success" },
  payment_voided: VOIDED,
  refund: { icon: "cash-refund", tone: "warning" },
  refund_voided: VOIDED,
  write_off: { icon: "eraser", tone: "coral" },
  write_off_voided: VOIDED,
  write_off_voided_by_sync: VOIDED,
  step_back: { icon: "undo", tone: "coral" },
};

/** An entry of `listOrderHistory`. */
const HistoryRow = ({ entry, isGarmentCountShown }) => {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { kind, stage, method, tagCount, owedPaise, creditNoteNo, approverName, reason } = entry;
  const title = t(`orders.history.kinds.${kind}`, {
    stage: stage && t(`common.stages.${stage}`),
    method: method && t(`orders.payments.methods.${method}`),
  });
  const details = [
    entry.invoiceNo,
    creditNoteNo && t("orders.history.creditNote", { creditNoteNo }),
    isGarmentCountShown && tagCount && t("orders.garmentCount", { count: tagCount }),
    owedPaise && t("orders.history.leftOwing", { owedPaise }),
    reason,
  ].filter(Boolean);
  const authorship = [
    formatDateTime(entry.createdAt),
    entry.staffName,
    approverName && t("orders.history.approvedBy", { approverName }),
  ].filter(Boolean);

  return (
    <Row align="flex-start" style={styles.row}>
      <IconTile size={36} {...(APPEARANCE_BY_KIND[kind] ?? STAGE_APPEARANCE[stage])} />
      <View style={styles.grow}>
        <Row>
          <Text variant="bodyStrong" style={styles.grow}>
            {title}
          </Text>
          {Number.isInteger(entry.amountPaise) && (
            <Text variant="smallStrong" isTabular>
              {formatPaise(entry.amountPaise)}
            </Text>
          )}
        </Row>
        {details.length > 0 && <Text variant="small">{joinDetails(details)}</Text>}
        <Text variant="caption" tone="secondary">
          {joinDetails(authorship)}
        </Text>
      </View>
    </Row>
  );
};

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
  grow: { flex: 1 },
});

export default HistoryRow;
