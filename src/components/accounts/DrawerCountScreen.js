import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useCountDrawer, useDrawer } from "../../hooks/drawer";
import { useDiscardGuard, useFormSubmit } from "../../hooks/forms";
import { useSuccessFeedback } from "../../hooks/successFeedback";
import { useBriefSync } from "../../hooks/sync";
import { BANKNOTE_VALUES_PAISE, parseCountedCash } from "../../services/drawer/banknotes";
import { compareCount, COUNT_KINDS } from "../../services/drawer/countDrawer";
import { parseRupees } from "../../utils/money";
import {
  Banner,
  Button,
  ConfirmDialog,
  FormAmountField,
  FormErrorBanner,
  FormTextField,
  OptionTiles,
  QueryScreen,
  Screen,
  SelectChip,
} from "../shared";
import BanknoteFields from "./BanknoteFields";
import CountComparison from "./CountComparison";

const DEFAULT_VALUES = {
  total: "",
  banknoteCounts: BANKNOTE_VALUES_PAISE.map(() => ""),
  coins: "",
  note: "",
};

const DrawerCountForm = ({ drawer }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmSuccess = useSuccessFeedback();
  const counting = useCountDrawer();
  const isSyncing = useBriefSync();
  const [kind, setKind] = useState(drawer.nextCountKind);
  const [isByBanknote, setIsByBanknote] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  const form = useForm({ defaultValues: DEFAULT_VALUES });
  const { control } = form;
  const values = useWatch({ control });
  const allowLeave = useDiscardGuard(form.formState.isDirty);

  const { storeId } = drawer;
  const countedPaise = isByBanknote ? parseCountedCash(values) : parseRupees(values.total);
  const comparison = compareCount(drawer, { kind, countedPaise });
  const { differencePaise } = comparison;

  const saveCount = async () => {
    await counting.mutateAsync({ storeId, kind, countedPaise, note: values.note });
    confirmSuccess(t(`accounts.drawer.${kind}.done`));
    allowLeave();
    if (kind === "close") navigation.replace("DaySummary", { storeId });
    else navigation.goBack();
  };
  const submitForm = useFormSubmit(form, () =>
    differencePaise === 0 ? saveCount() : setIsConfirming(true),
  );

  const actionLabel = t(`accounts.drawer.${kind}.action`);
  const kindOptions = COUNT_KINDS.map((value) => ({
    value,
    label: t(`accounts.drawer.${value}.kind`),
  }));
  const modeOptions = [
    { value: false, label: t("accounts.drawer.byTotal"), icon: "calculator-variant-outline" },
    { value: true, label: t("accounts.drawer.byBanknote"), icon: "cash-multiple" },
  ];

  return (
    <Screen
      title={actionLabel}
      subtitle={drawer.storeName}
      leading="close"
      right={
        <SelectChip
          title={t("accounts.drawer.title")}
          options={kindOptions}
          value={kind}
          onChange={setKind}
        />
      }
      footer={
        <>
          <FormErrorBanner control={control} />
          {isSyncing && <Banner icon="sync" message={t("accounts.drawer.syncing")} />}
          <Button
            icon="check"
            label={actionLabel}
            isBusy={isSyncing || counting.isPending || counting.isSuccess}
            onPress={submitForm}
          />
        </>
      }
    >
      <OptionTiles options={modeOptions} value={isByBanknote} onChange={setIsByBanknote} />
      {isByBanknote ? (
        <BanknoteFields control={control} />
      ) : (
        <FormAmountField
          control={control}
          name="total"
          label={t("accounts.drawer.total")}
          autoFocus
        />
      )}
      <CountComparison count={{ ...comparison, countedPaise, expectedPaise: drawer.cashPaise }} />
      <FormTextField
        control={control}
        name="note"
        label={t("common.note")}
        placeholder={t("common.optional")}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t(
          differencePaise < 0 ? "accounts.drawer.confirmShort" : "accounts.drawer.confirmOver",
          { amountPaise: Math.abs(differencePaise) },
        )}
        message={t("accounts.drawer.confirmMessage")}
        cancelLabel={t("accounts.drawer.countAgain")}
        confirmLabel={t("accounts.drawer.confirm")}
        onConfirm={saveCount}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
};

const DrawerCountScreen = ({ route }) => {
  const { t } = useTranslation();
  const drawerQuery = useDrawer(route.params?.storeId);

  return (
    <QueryScreen query={drawerQuery} title={t("accounts.drawer.title")} leading="close">
      {(drawer) => <DrawerCountForm drawer={drawer} />}
    </QueryScreen>
  );
};

export default DrawerCountScreen;
