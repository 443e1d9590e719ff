import { useTranslation } from "react-i18next";

import { useFormat } from "../../hooks/format";
import { useToday } from "../../hooks/services";
import { addDays, addMonths, getMonthEnd } from "../../utils/dates";
import { DateChip, IconButton, Row, Text } from "../shared";

const StepperBar = ({ unit, isAtEnd, onStep, children }) => {
  const { t } = useTranslation();

  return (
    <Row justify="space-between">
      <IconButton
        icon="chevron-left"
        variant="plain"
        label={t(`accounts.steps.${unit}.previous`)}
        onPress={() => onStep(-1)}
      />
      {children}
      <IconButton
        icon="chevron-right"
        variant="plain"
        label={t(`accounts.steps.${unit}.next`)}
        isDisabled={isAtEnd}
        onPress={() => onStep(1)}
      />
    </Row>
  );
};

export const DayStepper = ({ value, onChange }) => {
  const { t } = useTranslation();
  const today = useToday();

  return (
    <StepperBar
      unit="day"
      isAtEnd={value >= today}
      onStep={(step) => onChange(addDays(value, step))}
    >
      <DateChip label={t("common.date")} value={value} maximumDate={today} onChange={onChange} />
    </StepperBar>
  );
};

/** `value` is any date in the month. */
export const MonthStepper = ({ value, onChange }) => {
  const { formatMonth } = useFormat();
  const today = useToday();

  return (
    <StepperBar
      unit="month"
      isAtEnd={getMonthEnd(value) >= today}
      onStep={(step) => onChange(addMonths(value, step))}
    >
      <Text variant="bodyStrong" role="heading">
        {formatMonth(value)}
      </Text>
    </StepperBar>
  );
};
