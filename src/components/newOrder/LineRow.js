import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useEditor, useEditorActions } from "../../context/OrderEditorContext";
import { useToast } from "../../context/ToastContext";
import { translateName } from "../../locales/translateName";
import { countPieces, selectPhotos } from "../../services/drafts/draftLines";
import { calculateLineAmount } from "../../services/orders/invoiceTotals";
import { spacing } from "../../styles/theme";
import { THOUSANDTHS_PER_UNIT } from "../../utils/decimal";
import { formatPaiseCompact } from "../../utils/money";
import { joinDetails } from "../../utils/text";
import { Chip, Icon, Row, Stepper, Text, Touchable } from "../shared";
import LineSheet from "./LineSheet";
import { formatLineQuantity, getItemName } from "./lineText";
import { useSaveLine } from "./useSaveLine";

const LineRemark = ({ icon, text }) => (
  <Row gap={spacing.xs}>
    <Icon name={icon} size={16} tone="secondary" />
    <Text variant="small" tone="secondary" numberOfLines={1} style={styles.shrinking}>
      {text}
    </Text>
  </Row>
);

const describeLine = (t, line) => {
  const { pieceCount } = countPieces(line);
  const hasOwnPieceCount = line.unit === "kg" ? pieceCount > 1 : line.piecesPerGarment > 1;
  return joinDetails([
    translateName(t, line.serviceName),
    `${formatLineQuantity(t, line)} × ${formatPaiseCompact(line.unitPricePaise)}`,
    hasOwnPieceCount && t("common.pieceCount", { count: pieceCount }),
  ]);
};

const LineRow = ({ lineKey }) => {
  const { t } = useTranslation();
  const { showErrorToast } = useToast();
  const { openSheet } = useEditorActions();
  const saveLine = useSaveLine();
  const line = useEditor(({ draft }) => draft.lines.find(({ key }) => key === lineKey));
  const photoCount = useEditor(({ draft }) => selectPhotos(draft, line.tagCodes).length);
  const name = getItemName(t, line);

  const editLine = () => openSheet(LineSheet, { line });
  const changeQuantity = (quantity) => {
    try {
      saveLine({ ...line, quantityThousandths: quantity * THOUSANDTHS_PER_UNIT });
    } catch (error) {
      showErrorToast(error);
    }
  };

  return (
    <Row gap={spacing.sm}>
      <Touchable
        label={t("newOrder.line.edit", { name })}
        accessibilityHint={describeLine(t, line)}
        onPress={editLine}
        style={styles.summary}
      >
        <Row gap={6}>
          <Text variant="bodyStrong" style={styles.shrinking}>
            {name} · {formatPaiseCompact(calculateLineAmount(line))}
          </Text>
          <Icon name="pencil-outline" size={15} tone="muted" />
        </Row>
        <Text variant="small" tone="secondary">
          {describeLine(t, line)}
        </Text>
        {line.note !== "" && <LineRemark icon="note-text-outline" text={line.note} />}
        {photoCount > 0 && (
          <LineRemark
            icon="camera-outline"
            text={t("newOrder.photoCount", { count: photoCount })}
          />
        )}
      </Touchable>
      {line.unit === "kg" ? (
        <Chip icon="scale" label={formatLineQuantity(t, line)} onPress={editLine} />
      ) : (
        <Stepper
          label={name}
          value={line.quantityThousandths / THOUSANDTHS_PER_UNIT}
          onChange={changeQuantity}
        />
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  summary: { flex: 1, paddingVertical: 14 },
  shrinking: { flexShrink: 1 },
});

export default memo(LineRow);
