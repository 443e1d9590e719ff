import { useTranslation } from "react-i18next";

import { usePrintStickers } from "../../hooks/printing";
import { usePermission } from "../../hooks/services";
import { PERMISSIONS } from "../../services/permissions";
import { Button } from "../shared";

const GarmentStickerButton = ({ orderId, tagCode, ...buttonProps }) => {
  const { t } = useTranslation();
  const printStickers = usePrintStickers();
  const canPrint = usePermission(PERMISSIONS.serveCustomers);

  if (!canPrint) return null;
  return (
    <Button
      variant="secondary"
      icon="tag-outline"
      label={t("printing.printSticker")}
      onPress={() => printStickers({ orderId, tagCode })}
      {...buttonProps}
    />
  );
};

export default GarmentStickerButton;
