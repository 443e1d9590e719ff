import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useDeliverGarments } from "../../hooks/orders";
import { useSuccessFeedback } from "../../hooks/successFeedback";
import { Button, ConfirmDialog } from "../shared";

const DeliverUnpaidButton = ({ orderId, tagCodes, due }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmSuccess = useSuccessFeedback();
  const delivery = useDeliverGarments();
  const [isConfirming, setIsConfirming] = useState(false);
  const { customerName, owedPaise } = due;

  const deliverGarments = async () => {
    await delivery.mutateAsync({ orderId, tagCodes });
    confirmSuccess(t("common.stages.delivered"));
    navigation.goBack();
  };

  return (
    <>
      <Button
        variant="text"
        size="small"
        label={t(
          owedPaise > 0 ? "payments.deliverUnpaid.action" : "payments.deliverUnpaid.confirm",
        )}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t("payments.deliverUnpaid.title", { count: tagCodes.length })}
        message={owedPaise > 0 && t("payments.deliverUnpaid.message", { customerName, owedPaise })}
        confirmLabel={t("payments.deliverUnpaid.confirm")}
        onConfirm={deliverGarments}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
};

export default DeliverUnpaidButton;
