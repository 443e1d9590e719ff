import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useOrderHistory } from "../../../hooks/orders";
import { getPreviousStage } from "../../../services/garments/stages";
import { formatTagCode } from "../../../utils/tagCodes";
import GarmentStickerButton from "../../printing/GarmentStickerButton";
import { Button, ListCard, QueryState, Sheet } from "../../shared";
import { formatGarmentTitle } from "../garmentNames";
import HistoryRow from "./HistoryRow";

const GarmentSheet = ({ order, garment, onOpenDialog, onClose }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { orderId } = order;
  const { tagCode, pieceNumber, tagCount } = garment;
  const historyQuery = useOrderHistory({ orderId, tagCode });
  const previousStage = getPreviousStage(garment.stage);

  const openCamera = () => {
    onClose();
    navigation.navigate("DamageCamera", { orderId, tagCode });
  };

  const footer = order.status !== "cancelled" && (
    <>
      <Button
        variant="secondary"
        icon="camera-outline"
        label={t("orders.garment.addPhoto")}
        onPress={openCamera}
      />
      <GarmentStickerButton orderId={orderId} tagCode={tagCode} />
      {previousStage && (
        <Button
          variant="dangerText"
          size="small"
          icon="undo"
          label={t("orders.stepBack.action", { stage: t(`common.stages.${previousStage}`) })}
          onPress={() => onOpenDialog("stepBack", { garment })}
        />
      )}
    </>
  );

  return (
    <Sheet
      title={formatGarmentTitle(t, garment)}
      subtitle={`${formatTagCode(tagCode)} · ${t("orders.piece", { pieceNumber, tagCount })}`}
      footer={footer}
      onClose={onClose}
    >
      <QueryState query={historyQuery}>
        {(entries) => (
          <ListCard>
            {entries.map((entry) => (
              <HistoryRow key={entry.id} entry={entry} />
            ))}
          </ListCard>
        )}
      </QueryState>
    </Sheet>
  );
};

export default GarmentSheet;
