import { useTranslation } from "react-i18next";

import { useStepGarmentBack } from "../../../hooks/orders";
import { getPreviousStage } from "../../../services/garments/stages";
import { ReasonDialog } from "../../shared";
import { formatGarmentName } from "../garmentNames";

const REASON_KEYS = ["markedByMistake", "redo"];

const StepBackDialog = ({ order, garment, onClose }) => {
  const { t } = useTranslation();
  const { mutateAsync: stepBack } = useStepGarmentBack();

  return (
    <ReasonDialog
      title={t("orders.stepBack.title", {
        name: formatGarmentName(t, garment),
        stage: t(`common.stages.${getPreviousStage(garment.stage)}`),
      })}
      message={t("orders.stepBack.message")}
      reasons={REASON_KEYS.map((key) => t(`orders.reasons.${key}`))}
      confirmLabel={t("orders.stepBack.confirm")}
      cancelLabel={t("common.cancel")}
      onConfirm={(reason) => stepBack({ orderId: order.orderId, tagCode: garment.tagCode, reason })}
      onClose={onClose}
    />
  );
};

export default StepBackDialog;
