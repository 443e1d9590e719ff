import { sumBy } from "./collections";
import { parseDecimal } from "./decimal";
import { convertToAsciiDigits, normalizeLine } from "./text";

export const PAISE_PER_RUPEE = 100;
/** ₹99,99,999.99 */
export const MAX_AMOUNT_PAISE = 999_999_999;

const CURRENCY_PREFIX = /^(₹|rs\.?|inr|रु\.?|रू\.?) ?/i;
const CURRENCY_SUFFIX = / ?(\/[-=]|₹|rs\.?|inr)$/i;
/** Indian (1,23,456) or international (123,456) digit groups. */
const GROUPED_NUMBER = /^-?([1-9]\d?(,\d\d)*|[1-9]\d{0,2}(,\d{3})*),\d{3}(\.\d*)?$/;

/**
 * Parses rupees as people type them, naming the cause of a refusal.
 * @returns {{ value: number } | { errorCode: string }} `value` is in paise.
 */
export const parseAmount = (text) => {
  const number = convertToAsciiDigits(normalizeLine(text))
    .replace(CURRENCY_PREFIX, "")
    .replace(CURRENCY_SUFFIX, "");
  const ungrouped = GROUPED_NUMBER.test(number) ? number.replace(/,/g, "") : number;
  return parseDecimal(ungrouped, { decimalPlaces: 2, maximum: MAX_AMOUNT_PAISE });
};

/** Returns integer paise, or null when `parseAmount` refuses the text. */
export const parseRupees = (text) => parseAmount(text).value ?? null;

/** Formats paise for files and links: -12345670 gives "-123456.70". */
export const formatPaiseAsDecimal = (amountPaise) => {
  const digits = String(Math.abs(amountPaise)).padStart(3, "0");
  return `${amountPaise < 0 ? "-" : ""}${digits.slice(0, -2)}.${digits.slice(-2)}`;
};

/** Formats paise with Indian grouping: 12345670 gives "₹1,23,456.70", -50 gives "−₹0.50". */
export const formatPaise = (amountPaise) => {
  const grouped = formatPaiseAsDecimal(Math.abs(amountPaise)).replace(/\B(?=(\d\d)*\d{3}\.)/g, ",");
  return `${amountPaise < 0 ? "−" : ""}₹${grouped}`;
};

/** As `formatPaise`, without ".00", for lists and tiles. Never rounds. */
export const formatPaiseCompact = (amountPaise) => formatPaise(amountPaise).replace(/\.00$/, "");

/** As `formatPaise`, without "₹", for table columns. */
export const formatPaiseWithoutSymbol = (amountPaise) => formatPaise(amountPaise).replace("₹", "");

/** Formats paise as the initial text of an amount field: 9000 gives "90". */
export const formatPaiseForInput = (amountPaise) =>
  formatPaiseAsDecimal(amountPaise).replace(/\.00$/, "");

/**
 * Returns value × numerator ÷ denominator for non-negative integers, rounded half up.
 * The product can exceed 2 ** 53, hence BigInt.
 */
export const multiplyAndRound = (value, numerator, denominator) => {
  const divisor = BigInt(denominator);
  return Number((2n * BigInt(value) * BigInt(numerator) + divisor) / (2n * divisor));
};

/** Rounds non-negative paise to the nearest rupee, 50 paise up. */
export const roundToRupee = (amountPaise) =>
  multiplyAndRound(amountPaise, 1, PAISE_PER_RUPEE) * PAISE_PER_RUPEE;

/**
 * Splits `totalPaise` in proportion to `weights` by largest remainder, so the shares add up to
 * the total exactly. Ties go to the lower index.
 */
export const allocatePaise = (totalPaise, weights) => {
  const weightSum = BigInt(sumBy(weights, (weight) => weight));
  if (weightSum === 0n) return weights.map(() => 0);

  const products = weights.map((weight) => BigInt(totalPaise) * BigInt(weight));
  const shares = products.map((product) => Number(product / weightSum));
  const remainders = products
    .map((product, index) => ({ index, remainder: Number(product % weightSum) }))
    .sort((left, right) => right.remainder - left.remainder || left.index - right.index);
  const unallocatedPaise = totalPaise - sumBy(shares, (share) => share);
  for (const { index } of remainders.slice(0, unallocatedPaise)) shares[index] += 1;
  return shares;
};
