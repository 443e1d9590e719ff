import { createDateFormatters } from "../../src/locales/dateFormatters";
import { createI18n } from "../../src/locales/i18n";

describe("createDateFormatters", () => {
  const formatters = createDateFormatters(createI18n().t, "2027-01-07");

  it.each([
    ["formatDate", "2027-01-09", "Sat, 9 Jan"],
    ["formatDate", "2026-12-31", "Thu, 31 Dec 2026"],
    ["formatShortDate", "2027-01-09", "9 Jan"],
    ["formatShortDate", "2026-12-31", "31 Dec 2026"],
    ["formatFullDate", "2027-01-09", "9 Jan 2027"],
    ["formatLongDate", "2027-01-07", "Thursday, 7 January"],
    ["formatRelativeDate", "2027-01-06", "Yesterday"],
    ["formatRelativeDate", "2027-01-08", "Tomorrow"],
    ["formatRelativeDate", "2027-01-09", "Sat, 9 Jan"],
    ["formatMonth", "2026-12", "December 2026"],
    ["formatTime", Date.parse("2027-01-07T12:05:00+05:30"), "12:05 pm"],
    ["formatDateTime", Date.parse("2027-03-31T18:45:00Z"), "1 Apr, 12:15 am"],
    ["formatPeriod", { periodName: "lastMonth" }, "Last month"],
    [
      "formatPeriod",
      { periodName: "custom", fromDate: "2027-01-01", toDate: "2027-01-05" },
      "1 Jan – 5 Jan",
    ],
  ])("should make %s(%j) read %j", (formatterName, value, expected) => {
    expect(formatters[formatterName](value)).toBe(expected);
  });
});
