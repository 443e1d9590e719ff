import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useBusiness, useUpdateBusiness } from "../../../hooks/business";
import { useFormat } from "../../../hooks/format";
import { useToday } from "../../../hooks/services";
import { TURNAROUND_DAYS_RANGE } from "../../../services/business/businessFields";
import { addDays } from "../../../utils/dates";
import { formatPercentForInput, parsePercent } from "../../../utils/decimal";
import { FormNumberField, ListCard, QueryScreen, Text } from "../../shared";
import FormScreen from "../FormScreen";
import FormStepperRow from "../FormStepperRow";

const TurnaroundForm = ({ business }) => {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const today = useToday();
  const { mutateAsync: updateBusiness } = useUpdateBusiness();
  const form = useForm({
    defaultValues: {
      turnaroundDays: business.turnaroundDays,
      expressTurnaroundDays: business.expressTurnaroundDays,
      surcharge: formatPercentForInput(business.expressSurchargeBasisPoints),
    },
  });
  const { control } = form;
  const { turnaroundDays, expressTurnaroundDays } = useWatch({ control });

  const describeDueDate = (dayCount) =>
    t("settings.turnaround.example", { date: formatDate(addDays(today, dayCount)) });
  const saveTurnaround = ({ surcharge, ...values }) =>
    updateBusiness({ ...values, expressSurchargeBasisPoints: parsePercent(surcharge).value });

  return (
    <FormScreen title={t("settings.turnaround.title")} form={form} onSave={saveTurnaround}>
      <Text variant="small" tone="secondary">
        {t("settings.turnaround.description")}
      </Text>
      <ListCard>
        <FormStepperRow
          control={control}
          name="turnaroundDays"
          label={t("settings.turnaround.usualDays")}
          description={describeDueDate(turnaroundDays)}
          {...TURNAROUND_DAYS_RANGE}
        />
        <FormStepperRow
          control={control}
          name="expressTurnaroundDays"
          label={t("settings.turnaround.expressDays")}
          description={describeDueDate(Math.min(expressTurnaroundDays, turnaroundDays))}
          maximum={turnaroundDays}
        />
      </ListCard>
      <FormNumberField
        control={control}
        name="surcharge"
        label={t("settings.turnaround.surcharge")}
        hint={t("settings.turnaround.surchargeHint")}
        parse={parsePercent}
        suffix="%"
      />
    </FormScreen>
  );
};

const TurnaroundSettingsScreen = () => {
  const { t } = useTranslation();
  const query = useBusiness();

  return (
    <QueryScreen title={t("settings.turnaround.title")} query={query}>
      {(business) => <TurnaroundForm business={business} />}
    </QueryScreen>
  );
};

export default TurnaroundSettingsScreen;
