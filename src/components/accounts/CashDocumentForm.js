import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useSession } from "../../context/SessionContext";
import { useCurrentDocument, useSaveDocument } from "../../hooks/accounts";
import { useDiscardGuard, useFormSubmit } from "../../hooks/forms";
import { usePermission, useToday } from "../../hooks/services";
import { useStores } from "../../hooks/stores";
import { useSuccessFeedback } from "../../hooks/successFeedback";
import { PERMISSIONS } from "../../services/permissions";
import { formatPaiseForInput, parseRupees } from "../../utils/money";
import {
  Button,
  FormAmountField,
  FormDateField,
  FormErrorBanner,
  FormTextField,
  QueryScreen,
  Screen,
  SelectChip,
} from "../shared";

/** Returns the `Screen` props that name the store: a chip if it can be changed, else a subtitle. */
const useStoreHeader = (storeId, onChange) => {
  const { t } = useTranslation();
  const isOwner = usePermission(PERMISSIONS.manageBusiness);
  const { data: stores = [] } = useStores({ shouldIncludeArchived: true });
  const options = stores
    .filter(({ id, isArchived }) => !isArchived || id === storeId)
    .map(({ id, name }) => ({ value: id, label: name }));

  if (!onChange || !isOwner || options.length < 2) {
    return { subtitle: stores.find(({ id }) => id === storeId)?.name };
  }
  return {
    right: (
      <SelectChip title={t("common.store")} options={options} value={storeId} onChange={onChange} />
    ),
  };
};

const LoadedForm = ({ sourceType, document, buildFieldValues, fieldsComponent: Fields }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const confirmSuccess = useSuccessFeedback();
  const { sourceId, amountPaise, businessDate = today, note = "" } = document;
  const isCorrection = Boolean(sourceId);
  const saveDocument = useSaveDocument({ sourceType, sourceId });
  const activeStoreId = useSession((session) => session.storeId);
  const [storeId, setStoreId] = useState(document.storeId ?? activeStoreId);
  const storeHeaderProps = useStoreHeader(storeId, isCorrection ? null : setStoreId);

  const amount = isCorrection ? formatPaiseForInput(amountPaise) : "";
  const form = useForm({
    defaultValues: { amount, businessDate, note, reason: "", ...buildFieldValues(document) },
  });
  const { control, formState } = form;
  const allowLeave = useDiscardGuard(formState.isDirty);

  const saveValues = async (values) => {
    const saved = await saveDocument({
      ...values,
      storeId,
      amountPaise: parseRupees(values.amount),
    });
    const messageName = saved.businessDate === today ? "saved" : "savedForDate";
    confirmSuccess(t(`accounts.${sourceType}.${messageName}`, { date: saved.businessDate }));
    allowLeave();
    navigation.goBack();
  };
  const submitForm = useFormSubmit(form, saveValues, { amountPaise: "amount" });

  return (
    <Screen
      title={t(`accounts.${sourceType}.${isCorrection ? "correct" : "add"}`)}
      {...storeHeaderProps}
      leading="close"
      footer={
        <>
          <FormErrorBanner control={control} />
          <Button
            icon="check"
            label={t(`accounts.${sourceType}.save`)}
            isBusy={formState.isSubmitSuccessful}
            onPress={submitForm}
          />
        </>
      }
    >
      <FormAmountField
        control={control}
        name="amount"
        label={t("common.amount")}
        autoFocus={!isCorrection}
      />
      <Fields control={control} document={document} />
      <FormDateField
        control={control}
        name="businessDate"
        label={t("common.date")}
        maximumDate={today}
      />
      <FormTextField
        control={control}
        name="note"
        label={t("common.note")}
        placeholder={t("common.optional")}
      />
      {isCorrection && (
        <FormTextField
          control={control}
          name="reason"
          label={t("accounts.form.reason")}
          hint={t("accounts.form.reasonHint")}
        />
      )}
    </Screen>
  );
};

/**
 * The screen that records an expense or a transfer, or corrects the one named by `params.sourceId`.
 * `fieldsComponent` adds the fields of that document type and `buildFieldValues` their values.
 */
const CashDocumentForm = ({ params = {}, ...formProps }) => {
  const { t } = useTranslation();
  const { sourceType } = formProps;
  const documentQuery = useCurrentDocument({ sourceType, sourceId: params.sourceId });

  if (!params.sourceId) return <LoadedForm {...formProps} document={params} />;
  return (
    <QueryScreen query={documentQuery} title={t(`accounts.${sourceType}.correct`)} leading="close">
      {(document) => <LoadedForm {...formProps} document={document} />}
    </QueryScreen>
  );
};

export default CashDocumentForm;
