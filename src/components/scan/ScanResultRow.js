import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { formatPreferences } from "../../services/customers/preferences";
import { getNextStage } from "../../services/garments/stages";
import { spacing } from "../../styles/theme";
import { joinDetails } from "../../utils/text";
import { formatGarmentName } from "../orders/garmentNames";
import NoteLine from "../orders/NoteLine";
import { Button, ListRow } from "../shared";

const APPEARANCE_BY_OUTCOME = {
  marked: { icon: "check", tone: "success" },
  repeated: { icon: "repeat", tone: "warning" },
  skipped: { icon: "alert-outline", tone: "error" },
  cancelled: { icon: "cancel", tone: "error" },
};

const describeResult = (t, { outcome, garment, isOrderPacked }) => {
  const { invoiceNo, stage, pieceNumber, tagCount } = garment;
  if (outcome === "repeated") return t(`scan.repeated.${stage}`);
  if (outcome === "skipped") return t(`scan.skipped.${getNextStage(stage)}`);
  if (outcome === "cancelled") return t("scan.cancelled", { invoiceNo });
  return joinDetails([
    invoiceNo,
    isOrderPacked ? t("scan.orderPacked") : t("orders.piece", { pieceNumber, tagCount }),
    garment.isExpress && t("common.express"),
  ]);
};

const ScanResultRow = ({ result, onMarkSkipped }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { outcome, garment, stage } = result;
  const { orderId, tagCode } = garment;
  const instructions = [formatPreferences(t, garment), garment.note, garment.customerNotes];

  return (
    <>
      <ListRow
        {...APPEARANCE_BY_OUTCOME[outcome]}
        title={`${formatGarmentName(t, garment)} · ${garment.customerName}`}
        subtitle={describeResult(t, result)}
        onPress={() => navigation.navigate("OrderDetail", { orderId, tagCode })}
      />
      {outcome === "marked" && (
        <NoteLine text={joinDetails(instructions)} style={styles.attachment} />
      )}
      {outcome === "skipped" && (
        <Button
          variant="secondary"
          size="small"
          label={t(`scan.markSkipped.${garment.stage}.${stage}`)}
          onPress={() => onMarkSkipped(tagCode)}
          style={styles.attachment}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  attachment: { marginLeft: spacing.huge, marginBottom: spacing.md },
});

export default ScanResultRow;
