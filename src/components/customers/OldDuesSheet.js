import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useSetOpeningBalance } from "../../hooks/customers";
import { useFormSubmit } from "../../hooks/forms";
import { formatPaiseForInput, parseRupees } from "../../utils/money";
import { Button, FormAmountField, FormErrorBanner, Sheet } from "../shared";

const OldDuesSheet = ({ customer, onClose }) => {
  const { t } = useTranslation();
  const { mutateAsync: setOpeningBalance } = useSetOpeningBalance();
  const { id: customerId, openingBalance } = customer;
  const form = useForm({
    defaultValues: { amount: openingBalance ? formatPaiseForInput(openingBalance.totalPaise) : "" },
  });

  const saveAmount = async ({ amount }) => {
    await setOpeningBalance({ customerId, amountPaise: parseRupees(amount) });
    onClose();
  };
  const submitForm = useFormSubmit(form, saveAmount, { amountPaise: "amount" });

  return (
    <Sheet
      title={t("customers.oldDues.title")}
      subtitle={customer.name}
      hasChanges={form.formState.isDirty}
      footer={<Button label={t("common.save")} onPress={submitForm} />}
      onClose={onClose}
    >
      <FormErrorBanner control={form.control} />
      <FormAmountField
        control={form.control}
        name="amount"
        label={t("common.amount")}
        hint={t("customers.oldDues.hint")}
      />
    </Sheet>
  );
};

export default OldDuesSheet;
