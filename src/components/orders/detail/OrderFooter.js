import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { countGarmentsBefore, getPackedGarments } from "../../../services/garments/progress";
import { Button, ButtonRow, Text } from "../../shared";

export const hasFooterAction = ({ actions }) =>
  actions.canDeliver || actions.canTakePayment || actions.canRefund;

const OrderFooter = ({ order, onDeliver, onOpenDialog }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { orderId, garments, balancePaise, refundDuePaise } = order;
  const { canDeliver, canTakePayment, canRefund } = order.actions;
  const unpackedCount = countGarmentsBefore(garments, "packed");
  const moneyVariant = canDeliver ? "secondary" : "primary";

  return (
    <>
      {canDeliver && unpackedCount > 0 && (
        <Text variant="caption" tone="secondary" align="center">
          {t("orders.deliver.blocked", { count: unpackedCount })}
        </Text>
      )}
      {canDeliver && canTakePayment && unpackedCount === 0 && (
        <Text variant="smallStrong" tone="coral" align="center">
          {t("orders.deliver.toCollect", { balancePaise })}
        </Text>
      )}
      <ButtonRow>
        {canTakePayment && (
          <Button
            variant={moneyVariant}
            label={t("orders.payments.take")}
            onPress={() => navigation.navigate("TakePayment", { orderId })}
          />
        )}
        {canRefund && (
          <Button
            variant={moneyVariant}
            label={t("orders.refund.action", { refundDuePaise })}
            onPress={() => onOpenDialog("refund")}
          />
        )}
        {canDeliver && (
          <Button
            label={t("orders.deliver.action")}
            accessibilityLabel={t("orders.deliver.wholeOrder")}
            isDisabled={unpackedCount > 0}
            onPress={() => onDeliver(getPackedGarments(garments))}
          />
        )}
      </ButtonRow>
    </>
  );
};

export default OrderFooter;
