import { convertToAsciiDigits, normalizeLine } from "./text";

const DECIMAL = /^(\d*)(?:\.(\d*))?$/;

/**
 * Parses a non-negative decimal into an integer scaled by 10 ** decimalPlaces, without floating
 * point arithmetic.
 * @returns {{ value: number } | { errorCode: string }}
 */
export const parseDecimal = (text, { decimalPlaces, maximum }) => {
  const input = convertToAsciiDigits(normalizeLine(text));
  if (input === "") return { errorCode: "NUMBER_REQUIRED" };
  if (/^[-−] ?[\d.]/.test(input)) return { errorCode: "NUMBER_NEGATIVE" };
  if (input.includes(",")) return { errorCode: "NUMBER_HAS_COMMA" };

  const [, whole, fraction = ""] = DECIMAL.exec(input) ?? [];
  if (!whole && !fraction) return { errorCode: "NUMBER_INVALID" };
  if (fraction.length > decimalPlaces) return { errorCode: "NUMBER_TOO_PRECISE" };

  const value = Number(whole + fraction.padEnd(decimalPlaces, "0"));
  return value > maximum ? { errorCode: "NUMBER_TOO_LARGE" } : { value };
};

export const THOUSANDTHS_PER_UNIT = 1000;
export const MAX_QUANTITY_THOUSANDTHS = 9_999_999;
export const BASIS_POINTS_PER_WHOLE = 10_000;

/** Parses kilograms into thousandths: "1.015" gives `{ value: 1015 }`. */
export const parseWeight = (text) =>
  parseDecimal(normalizeLine(text).replace(/kgs?$/i, ""), {
    decimalPlaces: 3,
    maximum: MAX_QUANTITY_THOUSANDTHS,
  });

/** Parses a percentage up to 100 into basis points: "12.5%" gives `{ value: 1250 }`. */
export const parsePercent = (text) =>
  parseDecimal(normalizeLine(text).replace(/%$/, ""), {
    decimalPlaces: 2,
    maximum: BASIS_POINTS_PER_WHOLE,
  });

/** Formats thousandths without trailing zeros: 4500 gives "4.5". */
export const formatQuantity = (quantityThousandths) =>
  String(quantityThousandths / THOUSANDTHS_PER_UNIT);

/** Formats basis points as the initial text of a percentage field: 1250 gives "12.5". */
export const formatPercentForInput = (basisPoints) => String(basisPoints / 100);

/** Formats basis points: 1250 gives "12.5%". */
export const formatPercent = (basisPoints) => `${formatPercentForInput(basisPoints)}%`;
