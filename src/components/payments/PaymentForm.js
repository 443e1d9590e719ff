import { useNavigation } from "@react-navigation/native";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useFormSubmit } from "../../hooks/forms";
import { useRecordPayment } from "../../hooks/payments";
import { useSuccessFeedback } from "../../hooks/successFeedback";
import { previewPayment } from "../../services/payments/paymentPreview";
import { formatPaiseAsDecimal, parseRupees } from "../../utils/money";
import { joinDetails } from "../../utils/text";
import { AmountRow, Banner, Button, FormErrorBanner, PaymentMethodPicker, Screen } from "../shared";
import CashCard from "./CashCard";
import PaymentAmountCard from "./PaymentAmountCard";
import PaymentShares from "./PaymentShares";
import UpiQrCard from "./UpiQrCard";

const PaymentForm = ({ due, target, screenProps, notices, secondaryAction, onSubmit, onError }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmSuccess = useSuccessFeedback();
  const recording = useRecordPayment(target);
  const form = useForm({
    defaultValues: {
      amount: formatPaiseAsDecimal(due.balancePaise),
      method: "cash",
      isRounded: false,
      tendered: "",
    },
  });
  const { control } = form;
  const { amount, method, isRounded, tendered } = useWatch({ control });

  const payment = { amountPaise: parseRupees(amount) ?? 0, method, isRounded };
  const preview = previewPayment(due, { ...payment, tenderedPaise: parseRupees(tendered) });
  const { receivedPaise, changePaise } = preview;

  const recordPayment = async () => {
    onSubmit();
    await recording.mutateAsync({ ...target, ...payment }, { onError });
    const messages = [
      t("payments.received", { receivedPaise }),
      changePaise > 0 && t("payments.giveChange", { changePaise }),
      target.deliverTagCodes && t("common.stages.delivered"),
    ];
    confirmSuccess(joinDetails(messages));
    navigation.goBack();
  };
  const submitForm = useFormSubmit(form, recordPayment, { amountPaise: "amount" });

  // On a small phone, a second footer button would cover part of the QR code.
  const hasQrCode = method === "upi" && preview.isWithinBalance;

  const footer = (
    <>
      <FormErrorBanner control={control} />
      {changePaise > 0 && (
        <AmountRow
          label={t("payments.cash.change")}
          amountPaise={changePaise}
          emphasis="highlight"
          tone="success"
        />
      )}
      <Button
        icon="check"
        label={t(target.deliverTagCodes ? "payments.recordAndDeliver" : "payments.record", {
          receivedPaise,
        })}
        isBusy={recording.isPending || recording.isSuccess}
        onPress={submitForm}
      />
      {!hasQrCode && secondaryAction}
    </>
  );

  return (
    <Screen {...screenProps} footer={footer}>
      {notices}
      <PaymentAmountCard
        control={control}
        balancePaise={due.balancePaise}
        remainingPaise={preview.remainingPaise}
      />
      <PaymentMethodPicker value={method} onChange={(value) => form.setValue("method", value)} />
      {method === "cash" && <CashCard form={form} preview={preview} />}
      {hasQrCode && <UpiQrCard amountPaise={receivedPaise} note={due.invoiceNo} />}
      {hasQrCode && secondaryAction}
      {(method === "card" || method === "bank") && (
        <Banner message={t(`payments.hints.${method}`)} />
      )}
      {!target.orderId && preview.isWithinBalance && <PaymentShares shares={preview.shares} />}
    </Screen>
  );
};

export default PaymentForm;
