import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useRaisePrices } from "../../../hooks/catalog";
import { useSuccessFeedback } from "../../../hooks/successFeedback";
import { translateName } from "../../../locales/translateName";
import { calculateRaisedPrice, ROUNDING_STEPS_PAISE } from "../../../services/catalog/prices";
import { parsePercent } from "../../../utils/decimal";
import { formatPaiseCompact } from "../../../utils/money";
import { AmountRow, Card, FormChoiceChips, FormNumberField, FormSheet } from "../../shared";

const EXAMPLE_COUNT = 3;

const RaisePricesSheet = ({ service, cells, onRaised, onClose }) => {
  const { t } = useTranslation();
  const confirmSuccess = useSuccessFeedback();
  const { mutateAsync: raisePrices } = useRaisePrices();
  const form = useForm({
    defaultValues: { percent: "", serviceId: null, roundingStepPaise: ROUNDING_STEPS_PAISE[0] },
  });
  const { control } = form;
  const { percent, serviceId, roundingStepPaise } = useWatch({ control });
  const raise = { raiseBasisPoints: parsePercent(percent).value, roundingStepPaise };
  const exampleCells = cells
    .filter((cell) => cell.serviceId === service.id && cell.savedPaise !== null)
    .slice(0, EXAMPLE_COUNT);

  const describeChange = (savedPaise) =>
    raise.raiseBasisPoints
      ? t("settings.prices.change", {
          savedPaise,
          raisedPaise: calculateRaisedPrice(savedPaise, raise),
        })
      : formatPaiseCompact(savedPaise);

  const applyRaise = async () => {
    const { changedCount } = await raisePrices({ ...raise, serviceId });
    confirmSuccess(t("settings.prices.changed", { count: changedCount }));
    onRaised();
  };

  return (
    <FormSheet
      title={t("settings.prices.raiseAll")}
      form={form}
      fieldNames={{ raiseBasisPoints: "percent" }}
      saveLabel={t("settings.prices.raise")}
      onSave={applyRaise}
      onClose={onClose}
    >
      <FormNumberField
        control={control}
        name="percent"
        label={t("settings.prices.percent")}
        parse={parsePercent}
        suffix="%"
      />
      <FormChoiceChips
        control={control}
        name="serviceId"
        label={t("settings.prices.scope")}
        options={[
          { value: null, label: t("settings.prices.allServices") },
          {
            value: service.id,
            label: t("settings.prices.onlyService", { name: translateName(t, service.name) }),
          },
        ]}
      />
      <FormChoiceChips
        control={control}
        name="roundingStepPaise"
        label={t("settings.prices.rounding")}
        options={ROUNDING_STEPS_PAISE.map((value) => ({ value, label: formatPaiseCompact(value) }))}
      />
      <Card isCompact>
        {exampleCells.map(({ key, garmentType, savedPaise }) => (
          <AmountRow
            key={key}
            label={translateName(t, garmentType?.name) ?? t("settings.prices.defaultPrice")}
            value={describeChange(savedPaise)}
          />
        ))}
      </Card>
    </FormSheet>
  );
};

export default RaisePricesSheet;
