import { countDays, getBusinessDate, getIndiaTime, getWeekdayIndex } from "../utils/dates";

const RELATIVE_DAY_KEYS = { [-1]: "common.yesterday", 0: "common.today", 1: "common.tomorrow" };

/**
 * Returns date and time formatters that take their names and patterns from the catalog of `t`.
 * Dates are "YYYY-MM-DD", months are a date or "YYYY-MM", and times are epoch milliseconds.
 * The year is left out where it is that of `today`.
 */
export const createDateFormatters = (t, today) => {
  const getName = (listKey, index) => t(`common.calendar.${listKey}`).split(",")[index];
  const getMonthIndex = (date) => Number(date.slice(5, 7)) - 1;
  const isThisYear = (date) => date.slice(0, 4) === today.slice(0, 4);

  const formatMonthName = (month) => getName("months", getMonthIndex(month));
  const formatShortMonth = (month) => getName("shortMonths", getMonthIndex(month));
  const formatMonth = (month) =>
    t("common.calendar.month", { month: formatMonthName(month), year: month.slice(0, 4) });

  const formatPattern = (patternKey, date, names) =>
    t(`common.calendar.${patternKey}`, {
      day: Number(date.slice(8)),
      shortMonth: formatShortMonth(date),
      year: date.slice(0, 4),
      ...names,
    });

  const formatDate = (date) =>
    formatPattern(isThisYear(date) ? "date" : "dateWithYear", date, {
      shortWeekday: getName("shortWeekdays", getWeekdayIndex(date)),
    });
  const formatFullDate = (date) => formatPattern("fullDate", date);
  const formatShortDate = (date) =>
    formatPattern(isThisYear(date) ? "shortDate" : "fullDate", date);
  const formatLongDate = (date) =>
    formatPattern("longDate", date, {
      weekday: getName("weekdays", getWeekdayIndex(date)),
      month: formatMonthName(date),
    });
  const formatRelativeDate = (date) => {
    const key = RELATIVE_DAY_KEYS[countDays(today, date)];
    return key ? t(key) : formatDate(date);
  };

  const formatTime = (epochMs) => {
    const time = getIndiaTime(epochMs);
    return t(`common.calendar.${time.hour() < 12 ? "timeBeforeNoon" : "timeAfterNoon"}`, {
      time: time.format("h:mm"),
    });
  };
  const formatDateTime = (epochMs) =>
    t("common.calendar.dateTime", {
      date: formatShortDate(getBusinessDate(epochMs)),
      time: formatTime(epochMs),
    });

  const formatDateRange = ({ fromDate, toDate }) =>
    fromDate === toDate
      ? formatShortDate(fromDate)
      : t("common.calendar.range", {
          fromDate: formatShortDate(fromDate),
          toDate: formatShortDate(toDate),
        });
  const formatPeriod = (period) =>
    period.periodName === "custom"
      ? formatDateRange(period)
      : t(`common.periods.${period.periodName}`);

  return {
    formatDate,
    formatShortDate,
    formatFullDate,
    formatLongDate,
    formatRelativeDate,
    formatMonth,
    formatMonthName,
    formatShortMonth,
    formatTime,
    formatDateTime,
    formatDateRange,
    formatPeriod,
  };
};
