import {
  allocatePaise,
  formatPaise,
  formatPaiseCompact,
  multiplyAndRound,
  parseAmount,
  parseRupees,
  roundToRupee,
} from "../../src/utils/money";

describe("parseRupees", () => {
  it.each([
    ["1,23,456.7", 12345670],
    ["123,456.70", 12345670],
    [" ₹ 90 ", 9000],
    ["Rs. 90/-", 9000],
    ["Rs.50", 5000],
    ["90 INR", 9000],
    [".5", 50],
    ["90.", 9000],
    ["९०", 9000],
    ["0", 0],
    ["99,99,999.99", 999999999],
  ])("should read %j as %i paise", (text, expected) => {
    expect(parseRupees(text)).toBe(expected);
  });

  it("should return null for text that is not an amount", () => {
    expect(parseRupees("12,50")).toBeNull();
  });
});

describe("parseAmount", () => {
  it.each([
    ["12,50", "NUMBER_HAS_COMMA"],
    ["1.234,50", "NUMBER_HAS_COMMA"],
    ["1.005", "NUMBER_TOO_PRECISE"],
    ["1e3", "NUMBER_INVALID"],
    ["abc", "NUMBER_INVALID"],
    [".", "NUMBER_INVALID"],
    ["-5", "NUMBER_NEGATIVE"],
    ["", "NUMBER_REQUIRED"],
    ["1,00,00,000", "NUMBER_TOO_LARGE"],
  ])("should refuse %j with %s", (text, errorCode) => {
    expect(parseAmount(text)).toEqual({ errorCode });
  });
});

describe("formatPaise", () => {
  it.each([
    [0, "₹0.00"],
    [5, "₹0.05"],
    [100000, "₹1,000.00"],
    [12345670, "₹1,23,456.70"],
    [-1234567890, "−₹1,23,45,678.90"],
  ])("should format %i as %s", (amountPaise, expected) => {
    expect(formatPaise(amountPaise)).toBe(expected);
  });
});

describe("formatPaiseCompact", () => {
  it("should drop zero paise", () => {
    expect(formatPaiseCompact(846000)).toBe("₹8,460");
  });

  it("should keep other paise", () => {
    expect(formatPaiseCompact(21240)).toBe("₹212.40");
  });
});

describe("multiplyAndRound", () => {
  it("should stay exact when the product exceeds 2 ** 53", () => {
    expect(multiplyAndRound(999999501, 9999999, 1000)).toBe(9999994010000);
  });
});

describe("roundToRupee", () => {
  it.each([
    [21249, 21200],
    [21250, 21300],
  ])("should round %i to %i", (amountPaise, expected) => {
    expect(roundToRupee(amountPaise)).toBe(expected);
  });
});

describe("allocatePaise", () => {
  it("should give the odd paisa to the largest remainder", () => {
    expect(allocatePaise(100, [1, 2])).toEqual([33, 67]);
  });

  it("should break a tie in favour of the lower index", () => {
    expect(allocatePaise(100, [1, 1, 1])).toEqual([34, 33, 33]);
  });

  it("should allocate nothing when every weight is zero", () => {
    expect(allocatePaise(0, [0, 0])).toEqual([0, 0]);
  });
});
