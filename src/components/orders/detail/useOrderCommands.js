import { useNavigation } from "@react-navigation/native";

import { useAdapters } from "../../../context/AdaptersContext";
import { useToast } from "../../../context/ToastContext";
import { useMoveGarments } from "../../../hooks/orders";

/** Returns the two actions that several parts of the order screen start. */
export const useOrderCommands = (order, openDialog) => {
  const navigation = useNavigation();
  const { haptics } = useAdapters();
  const { showErrorToast } = useToast();
  const moveGarments = useMoveGarments();
  const { orderId } = order;

  const markStage = async (stage, tagCodes) => {
    try {
      const movedOrder = await moveGarments({ orderId, stage, tagCodes });
      haptics.notifySuccess();
      if (movedOrder.stage === "packed") openDialog("rack", { isJustPacked: true });
    } catch (error) {
      showErrorToast(error);
    }
  };

  const startDelivery = (garments) => {
    const tagCodes = garments.map((garment) => garment.tagCode);
    if (order.actions.canTakePayment) {
      navigation.navigate("TakePayment", { orderId, deliverTagCodes: tagCodes });
    } else {
      openDialog("deliver", { tagCodes });
    }
  };

  return { markStage, startDelivery };
};
