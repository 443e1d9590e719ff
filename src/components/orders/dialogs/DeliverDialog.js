import { useTranslation } from "react-i18next";

import { useAdapters } from "../../../context/AdaptersContext";
import { useDeliverGarments } from "../../../hooks/orders";
import { Banner, ConfirmDialog } from "../../shared";

/** Confirms a delivery for which no payment can be taken in the active store. */
const DeliverDialog = ({ order, tagCodes, onClose }) => {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const { mutateAsync: deliverGarments } = useDeliverGarments();
  const { orderId, customerName, rack, balancePaise, storeName } = order;

  const confirmDelivery = async () => {
    await deliverGarments({ orderId, tagCodes });
    haptics.notifySuccess();
  };

  return (
    <ConfirmDialog
      title={t("orders.deliver.title", { count: tagCodes.length, name: customerName })}
      message={t(balancePaise > 0 ? "orders.deliver.owedElsewhere" : "orders.deliver.nothingOwed", {
        balancePaise,
        storeName,
      })}
      confirmLabel={t("orders.deliver.confirm")}
      onConfirm={confirmDelivery}
      onClose={onClose}
    >
      {Boolean(rack) && (
        <Banner icon="wardrobe-outline" message={t("orders.deliver.rack", { rack })} />
      )}
    </ConfirmDialog>
  );
};

export default DeliverDialog;
