import { useState } from "react";

import { getPeriodRange } from "../utils/periods";
import { useToday } from "./services";

export const CUSTOM_PERIOD_NAME = "custom";

export const createPeriod = (periodName, today) => ({
  periodName,
  ...getPeriodRange(periodName, today),
});

/** State for a `PeriodChip`. A named period follows the date when the day changes. */
export const usePeriod = (initialPeriodName) => {
  const today = useToday();
  const [selection, setSelection] = useState({ periodName: initialPeriodName });
  const period =
    selection.periodName === CUSTOM_PERIOD_NAME
      ? selection
      : createPeriod(selection.periodName, today);

  return [period, setSelection];
};
