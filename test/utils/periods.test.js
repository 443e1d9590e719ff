import { getPeriodRange } from "../../src/utils/periods";

describe("getPeriodRange", () => {
  it.each([
    ["today", "2027-03-28", "2027-03-28"],
    ["yesterday", "2027-03-27", "2027-03-27"],
    ["week", "2027-03-22", "2027-03-28"],
    ["month", "2027-03-01", "2027-03-28"],
    ["lastMonth", "2027-02-01", "2027-02-28"],
    ["quarter", "2027-01-01", "2027-03-28"],
    ["lastQuarter", "2026-10-01", "2026-12-31"],
    ["financialYear", "2026-04-01", "2027-03-28"],
    ["lastFinancialYear", "2025-04-01", "2026-03-31"],
    ["allTime", null, null],
  ])("should bound %s on Sunday 28 March by %s and %s", (periodName, fromDate, toDate) => {
    expect(getPeriodRange(periodName, "2027-03-28")).toEqual({ fromDate, toDate });
  });
});
