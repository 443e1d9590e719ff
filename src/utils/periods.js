import {
  addDays,
  addMonths,
  getFinancialYearStart,
  getMonthEnd,
  getMonthStart,
  getWeekdayIndex,
} from "./dates";

const getQuarterStart = (date) =>
  addMonths(getMonthStart(date), -((Number(date.slice(5, 7)) - 1) % 3));

const getMonday = (date) => addDays(date, -((getWeekdayIndex(date) + 6) % 7));

const PERIOD_BOUNDS = {
  today: (today) => [today, today],
  yesterday: (today) => [addDays(today, -1), addDays(today, -1)],
  week: (today) => [getMonday(today), today],
  month: (today) => [getMonthStart(today), today],
  lastMonth: (today) => [getMonthStart(addMonths(today, -1)), getMonthEnd(addMonths(today, -1))],
  quarter: (today) => [getQuarterStart(today), today],
  financialYear: (today) => [getFinancialYearStart(today), today],
  allTime: () => [null, null],
};

export const PERIOD_NAMES = Object.keys(PERIOD_BOUNDS);

/**
 * Returns the inclusive dates of a named period. A running period ends today; null is unbounded.
 * @returns {{ fromDate: ?string, toDate: ?string }}
 */
export const getPeriodRange = (periodName, today) => {
  const [fromDate, toDate] = PERIOD_BOUNDS[periodName](today);
  return { fromDate, toDate };
};

/** Replaces missing bounds with dates that sort before and after every business date, for SQL. */
export const getDateBounds = ({ fromDate, toDate }) => ({
  fromDate: fromDate ?? "0000-01-01",
  toDate: toDate ?? "9999-12-31",
});
