import { getBusinessDate, getFinancialYearStart, isValidDate } from "../../src/utils/dates";

describe("getBusinessDate", () => {
  it.each([
    ["2027-03-31T18:29:59Z", "2027-03-31"],
    ["2027-03-31T18:30:00Z", "2027-04-01"],
  ])("should date %s as %s", (time, expected) => {
    expect(getBusinessDate(Date.parse(time))).toBe(expected);
  });
});

describe("getFinancialYearStart", () => {
  it.each([
    ["2027-03-31", "2026-04-01"],
    ["2027-04-01", "2027-04-01"],
  ])("should start the year of %s on %s", (date, expected) => {
    expect(getFinancialYearStart(date)).toBe(expected);
  });
});

describe("isValidDate", () => {
  it.each([
    ["2028-02-29", true],
    ["2027-02-29", false],
    ["7/1/2027", false],
    [undefined, false],
  ])("should judge %j as %s", (text, expected) => {
    expect(isValidDate(text)).toBe(expected);
  });
});
