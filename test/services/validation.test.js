import {
  validateAmount,
  validateEmail,
  validateName,
  validateNote,
} from "../../src/services/validation";

describe("validateName", () => {
  it("should remove invisible characters and extra spaces", () => {
    expect(validateName("\ufeff Anita \u001b\n Rao\u200b ")).toBe("Anita Rao");
  });

  it("should refuse a blank name", () => {
    expect(() => validateName(" \u200b")).toThrow("NAME_REQUIRED");
  });

  it("should accept 100 characters", () => {
    expect(validateName("a".repeat(100))).toHaveLength(100);
  });

  it("should refuse 101 characters", () => {
    expect(() => validateName("a".repeat(101))).toThrow("TEXT_TOO_LONG");
  });
});

describe("validateNote", () => {
  it("should keep line breaks and emoji", () => {
    expect(validateNote("Fold\r\nNo starch 🙂")).toBe("Fold\nNo starch 🙂");
  });

  it("should accept 1,000 characters", () => {
    expect(validateNote("a".repeat(1000))).toHaveLength(1000);
  });

  it("should refuse 1,001 characters", () => {
    expect(() => validateNote("a".repeat(1001))).toThrow("TEXT_TOO_LONG");
  });
});

describe("validateAmount", () => {
  it("should accept ₹99,99,999.99", () => {
    expect(validateAmount(999999999)).toBe(999999999);
  });

  it.each([
    [1000000000, "AMOUNT_TOO_LARGE"],
    [-1, "NUMBER_NEGATIVE"],
    [0.5, "NUMBER_INVALID"],
    [null, "NUMBER_INVALID"],
  ])("should refuse %j with %s", (amountPaise, code) => {
    expect(() => validateAmount(amountPaise)).toThrow(code);
  });
});

describe("validateEmail", () => {
  it.each(["anita", "anita@example", "a@example.com, b@example.com"])(
    "should refuse %j",
    (text) => {
      expect(() => validateEmail(text)).toThrow("EMAIL_INVALID");
    },
  );
});
