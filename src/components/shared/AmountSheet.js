import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useFormSubmit } from "../../hooks/forms";
import { formatPaiseForInput, parseRupees } from "../../utils/money";
import Button from "./Button";
import { FormAmountField, FormErrorBanner } from "./FormFields";
import Sheet from "./Sheet";

/** Asks for one amount, and closes when `onSave(amountPaise)` resolves. */
const AmountSheet = ({ hint, initialPaise, onSave, onClose, ...sheetProps }) => {
  const { t } = useTranslation();
  const form = useForm({
    defaultValues: { amount: initialPaise ? formatPaiseForInput(initialPaise) : "" },
  });

  const saveAmount = async ({ amount }) => {
    await onSave(parseRupees(amount));
    onClose();
  };
  const submitForm = useFormSubmit(form, saveAmount, { amountPaise: "amount" });

  return (
    <Sheet
      hasChanges={form.formState.isDirty}
      footer={<Button label={t("common.save")} onPress={submitForm} />}
      onClose={onClose}
      {...sheetProps}
    >
      <FormErrorBanner control={form.control} />
      <FormAmountField
        control={form.control}
        name="amount"
        label={t("common.amount")}
        hint={hint}
      />
    </Sheet>
  );
};

export default AmountSheet;
