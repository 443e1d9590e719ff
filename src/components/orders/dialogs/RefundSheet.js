import { Controller, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useFormSubmit } from "../../../hooks/forms";
import { useRefundOrder } from "../../../hooks/payments";
import { useSuccessFeedback } from "../../../hooks/successFeedback";
import { formatPaiseForInput, parseRupees } from "../../../utils/money";
import {
  Button,
  ButtonRow,
  FormAmountField,
  FormErrorBanner,
  PaymentMethodPicker,
  ReasonField,
  Sheet,
} from "../../shared";

/** A cancellation passes its own `refundDuePaise`, because `order` has not been read again yet. */
const RefundSheet = ({ order, refundDuePaise = order.refundDuePaise, reason = "", onClose }) => {
  const { t } = useTranslation();
  const confirmSuccess = useSuccessFeedback();
  const { mutateAsync: refundOrder } = useRefundOrder();
  const { method } = order.payments.findLast((payment) => payment.kind === "payment");
  const reasonKeys = order.status === "cancelled" ? ["cancelled"] : ["corrected", "overpaid"];
  const form = useForm({
    defaultValues: { amount: formatPaiseForInput(refundDuePaise), method, reason },
  });

  const saveRefund = async ({ amount, ...values }) => {
    const amountPaise = parseRupees(amount);
    await refundOrder({ ...values, orderId: order.orderId, amountPaise });
    confirmSuccess(t("orders.refund.saved", { amountPaise }));
    onClose();
  };
  const submitForm = useFormSubmit(form, saveRefund, { amountPaise: "amount" });

  return (
    <Sheet
      title={t("orders.refund.title", { name: order.customerName })}
      subtitle={t("orders.refund.subtitle", { refundDuePaise })}
      hasChanges={form.formState.isDirty}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button variant="secondary" label={t("orders.later")} onPress={onClose} />
          <Button label={t("orders.refund.confirm")} onPress={submitForm} />
        </ButtonRow>
      }
    >
      <FormErrorBanner control={form.control} />
      <FormAmountField control={form.control} name="amount" label={t("common.amount")} />
      <Controller
        control={form.control}
        name="method"
        render={({ field }) => (
          <PaymentMethodPicker value={field.value} onChange={field.onChange} />
        )}
      />
      <ReasonField form={form} reasons={reasonKeys.map((key) => t(`orders.reasons.${key}`))} />
    </Sheet>
  );
};

export default RefundSheet;
