import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useSetStartingBalance } from "../../../hooks/business";
import { PAYMENT_METHOD_ICONS } from "../../../styles/theme";
import { formatPaiseCompact, formatPaiseForInput, parseRupees } from "../../../utils/money";
import { FormAmountField, FormSheet, ListRow } from "../../shared";

const StartingBalanceSheet = ({ account, storeId, name, amountPaise, onClose }) => {
  const { t } = useTranslation();
  const { mutateAsync: setStartingBalance } = useSetStartingBalance();
  const form = useForm({
    defaultValues: { amount: amountPaise ? formatPaiseForInput(amountPaise) : "" },
  });

  return (
    <FormSheet
      title={name}
      form={form}
      onSave={({ amount }) =>
        setStartingBalance({ account, storeId, amountPaise: parseRupees(amount) ?? 0 })
      }
      onClose={onClose}
    >
      <FormAmountField
        control={form.control}
        name="amount"
        label={t(`settings.startingBalances.${account}.title`)}
        hint={t(`settings.startingBalances.${account}.hint`)}
        isRequired={false}
        autoFocus
      />
    </FormSheet>
  );
};

const StartingBalanceRow = (balance) => {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const { account, name, amountPaise } = balance;

  return (
    <>
      <ListRow
        icon={PAYMENT_METHOD_ICONS[account]}
        title={name}
        value={amountPaise ? formatPaiseCompact(amountPaise) : t("common.add")}
        valueTone={amountPaise ? "default" : "primary"}
        hasChevron
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <StartingBalanceSheet {...balance} onClose={() => setIsEditing(false)} />}
    </>
  );
};

export default StartingBalanceRow;
