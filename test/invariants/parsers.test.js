import * as fc from "fast-check";

import core from "../../src/locales/en/core.json";
import { sumBy } from "../../src/utils/collections";
import { formatQuantity, parsePercent, parseWeight } from "../../src/utils/decimal";
import { isValidGstin } from "../../src/utils/gstin";
import { allocatePaise, formatPaise, parseAmount, parseRupees } from "../../src/utils/money";
import { normalizePhoneNumber } from "../../src/utils/phoneNumbers";

const checkProperty = (...propertyArguments) =>
  fc.assert(fc.property(...propertyArguments), { seed: 1, numRuns: 500 });

const amounts = fc.integer({ min: 0, max: 999_999_999 });
const typedTexts = fc.oneof(
  fc.string({ unit: "binary" }),
  fc.string({ unit: fc.constantFrom(..."0123456789९.,-+ ₹e/%"), maxLength: 14 }),
);

describe("text parsers", () => {
  it("should read back every formatted amount", () => {
    checkProperty(amounts, (amountPaise) => {
      expect(parseRupees(formatPaise(amountPaise))).toBe(amountPaise);
    });
  });

  it("should read back every formatted weight", () => {
    checkProperty(fc.integer({ min: 0, max: 9_999_999 }), (value) => {
      expect(parseWeight(formatQuantity(value))).toEqual({ value });
    });
  });

  it.each([parseAmount, parseWeight, parsePercent].map((parse) => [parse.name, parse]))(
    "should get an integer or a named error from %s",
    (name, parse) => {
      checkProperty(typedTexts, (text) => {
        const { value, errorCode } = parse(text);
        expect((Number.isSafeInteger(value) && value >= 0) || errorCode in core.errors).toBe(true);
      });
    },
  );

  it("should get ten digits or null from normalizePhoneNumber", () => {
    checkProperty(typedTexts, (text) => {
      expect(String(normalizePhoneNumber(text))).toMatch(/^(\d{10}|null)$/);
    });
  });

  it("should refuse a GSTIN with any one character changed", () => {
    const gstin = "29AABCR1718E1ZL";
    const characters = fc.constantFrom(..."0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ");
    checkProperty(fc.nat(14), characters, (index, character) => {
      fc.pre(character !== gstin[index]);
      expect(isValidGstin(gstin.slice(0, index) + character + gstin.slice(index + 1))).toBe(false);
    });
  });

  it("should refuse a megabyte of digit groups", () => {
    expect(parseAmount(`1${",00".repeat(350_000)}`)).toEqual({ errorCode: "NUMBER_HAS_COMMA" });
  });
});

describe("allocatePaise", () => {
  it("should return shares that add up to the total", () => {
    const weightLists = fc.array(fc.integer({ min: 1, max: 999_999_999 }), { minLength: 1 });
    checkProperty(amounts, weightLists, (totalPaise, weights) => {
      expect(sumBy(allocatePaise(totalPaise, weights), (share) => share)).toBe(totalPaise);
    });
  });
});
