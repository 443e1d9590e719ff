import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useBusiness } from "../../hooks/business";
import { findChosenAccount, TRANSFER_ACCOUNTS } from "../../services/transfers/saveTransfer";
import { Banner, FormChoiceChips } from "../shared";
import CashDocumentForm from "./CashDocumentForm";
import MoneyAccountField from "./MoneyAccountField";

const buildFieldValues = (transfer) => ({
  kind: transfer.kind ?? "cash_to_bank",
  account: findChosenAccount(transfer) ?? "",
});

const TransferFields = ({ control }) => {
  const { t } = useTranslation();
  const kind = useWatch({ control, name: "kind" });
  const isComposition = useBusiness().data?.isComposition;
  const { from, to } = TRANSFER_ACCOUNTS[kind];
  const options = Object.keys(TRANSFER_ACCOUNTS).map((value) => ({
    value,
    label: t(`accounts.transfer.kinds.${value}`),
  }));

  return (
    <>
      <FormChoiceChips
        control={control}
        name="kind"
        label={t("accounts.transfer.kind")}
        hint={t(`accounts.transfer.hints.${kind}`)}
        options={options}
      />
      {kind === "gst_payment" && isComposition && (
        <Banner tone="warning" message={t("accounts.compositionTax")} />
      )}
      {!(from && to) && (
        <MoneyAccountField
          control={control}
          name="account"
          label={t(from ? "accounts.form.paidInto" : "accounts.form.paidFrom")}
        />
      )}
    </>
  );
};

const TransferFormScreen = ({ route }) => (
  <CashDocumentForm
    sourceType="transfer"
    params={route.params}
    fieldsComponent={TransferFields}
    buildFieldValues={buildFieldValues}
  />
);

export default TransferFormScreen;
