import { useController, useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useDraftTotals, useEditor, useEditorActions } from "../../context/OrderEditorContext";
import { useFormSubmit } from "../../hooks/forms";
import { validatePayment } from "../../services/payments/paymentRows";
import { formatPaiseForInput, parseRupees, roundToRupee } from "../../utils/money";
import UpiQrCard from "../payments/UpiQrCard";
import {
  Button,
  ButtonRow,
  FormAmountField,
  FormSwitchRow,
  PaymentMethodPicker,
  Sheet,
} from "../shared";

const AdvanceSheet = ({ onClose }) => {
  const { t } = useTranslation();
  const { changeDraft } = useEditorActions();
  const { totalPaise } = useDraftTotals();
  const advance = useEditor(({ draft }) => draft.advance);
  const form = useForm({
    defaultValues: {
      amount: advance ? formatPaiseForInput(advance.amountPaise) : "",
      method: advance?.method ?? "cash",
      isRounded: advance?.isRounded ?? false,
    },
  });
  const { control } = form;
  const { value: method, onChange: setMethod } = useController({ control, name: "method" }).field;
  const amountPaise = parseRupees(useWatch({ control, name: "amount" }));
  const isFullAmount = amountPaise === totalPaise;
  const canRound = isFullAmount && method === "cash" && roundToRupee(totalPaise) !== totalPaise;

  const setAdvance = (nextAdvance) => {
    changeDraft({ advance: nextAdvance });
    onClose();
  };
  const submitForm = useFormSubmit(form, ({ isRounded }) => {
    validatePayment({ amountPaise, method }, totalPaise, "amount");
    setAdvance({ amountPaise, method, isRounded: canRound && isRounded });
  });
  const fillTotal = () =>
    form.setValue("amount", formatPaiseForInput(totalPaise), { shouldValidate: true });

  return (
    <Sheet
      title={t("newOrder.advance.title")}
      subtitle={t("newOrder.advance.total", { totalPaise })}
      hasChanges={form.formState.dirtyFields.amount}
      onClose={onClose}
      footer={
        <ButtonRow>
          {advance && (
            <Button
              variant="dangerText"
              label={t("newOrder.advance.remove")}
              onPress={() => setAdvance(null)}
            />
          )}
          <Button label={t("common.apply")} onPress={submitForm} />
        </ButtonRow>
      }
    >
      <FormAmountField
        control={control}
        name="amount"
        label={t("newOrder.advance.amount")}
        hint={t("newOrder.advance.hint")}
        autoFocus={!advance}
        right={
          <Button
            variant="text"
            size="small"
            label={t("newOrder.advance.fullAmount")}
            onPress={fillTotal}
          />
        }
      />
      <PaymentMethodPicker value={method} onChange={setMethod} />
      {canRound && (
        <FormSwitchRow
          control={control}
          name="isRounded"
          label={t("newOrder.advance.round", { roundedPaise: roundToRupee(totalPaise) })}
        />
      )}
      {method === "upi" && amountPaise > 0 && amountPaise <= totalPaise && (
        <UpiQrCard amountPaise={amountPaise} />
      )}
    </Sheet>
  );
};

export default AdvanceSheet;
