import { addDays, addMonths, getFinancialYearStart, getMonthStart, getWeekdayIndex } from "./dates";

const getQuarterStart = (date) =>
  addMonths(getMonthStart(date), -((Number(date.slice(5, 7)) - 1) % 3));

const getMonday = (date) => addDays(date, -((getWeekdayIndex(date) + 6) % 7));

/** Returns the bounds of the whole period before the one that holds `today`. */
const getPreviousBounds = (getStart, today) => {
  const toDate = addDays(getStart(today), -1);
  return [getStart(toDate), toDate];
};

const PERIOD_BOUNDS = {
  today: (today) => [today, today],
  yesterday: (today) => [addDays(today, -1), addDays(today, -1)],
  week: (today) => [getMonday(today), today],
  month: (today) => [getMonthStart(today), today],
  lastMonth: (today) => getPreviousBounds(getMonthStart, today),
  quarter: (today) => [getQuarterStart(today), today],
  lastQuarter: (today) => getPreviousBounds(getQuarterStart, today),
  financialYear: (today) => [getFinancialYearStart(today), today],
  lastFinancialYear: (today) => getPreviousBounds(getFinancialYearStart, today),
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
