// A `date` is a "YYYY-MM-DD" string, so dates compare with `<` and `>`.
import dayjs from "dayjs";
import utc from "dayjs/plugin/utc";

dayjs.extend(utc);

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
/** India is at +05:30 all year. */
const INDIA_OFFSET_MS = 330 * MINUTE_MS;

const DATE_FORMAT = "YYYY-MM-DD";

/** Returns the "YYYY-MM-DD" date in India at `epochMs`, whatever the device's time zone. */
export const getBusinessDate = (epochMs) =>
  new Date(epochMs + INDIA_OFFSET_MS).toISOString().slice(0, 10);

/** Returns a dayjs value whose fields are the wall clock in India at `epochMs`, for formatting. */
export const getIndiaTime = (epochMs) => dayjs.utc(epochMs + INDIA_OFFSET_MS);

/** Returns the epoch milliseconds at which a business date starts. */
export const getDayStartMs = (date) => Date.parse(date) - INDIA_OFFSET_MS;

/** Tells whether `text` is a "YYYY-MM-DD" date that exists. */
export const isValidDate = (text) =>
  /^\d{4}-\d\d-\d\d$/.test(text) && dayjs.utc(text).format(DATE_FORMAT) === text;

export const addDays = (date, dayCount) => getBusinessDate(getDayStartMs(date) + dayCount * DAY_MS);

export const addMonths = (date, monthCount) =>
  dayjs.utc(date).add(monthCount, "month").format(DATE_FORMAT);

/** Returns the days from `fromDate` to `toDate`; negative when `toDate` is earlier. */
export const countDays = (fromDate, toDate) => (Date.parse(toDate) - Date.parse(fromDate)) / DAY_MS;

/** Returns 0 for Sunday to 6 for Saturday. */
export const getWeekdayIndex = (date) => dayjs.utc(date).day();

export const getMonthStart = (date) => `${date.slice(0, 7)}-01`;

export const getMonthEnd = (date) => dayjs.utc(date).endOf("month").format(DATE_FORMAT);

/** Returns the 1 April that starts the financial year of `date`. */
export const getFinancialYearStart = (date) => `${addMonths(date, -3).slice(0, 4)}-04-01`;
