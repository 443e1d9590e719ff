import { parseDecimal } from "../../utils/decimal";
import { parseRupees } from "../../utils/money";

/** The banknotes in everyday use, in paise. */
export const BANKNOTE_VALUES_PAISE = [50000, 20000, 10000, 5000, 2000, 1000];

const MAX_BANKNOTE_COUNT = 9999;

/** @returns {{ value: number } | { errorCode: string }} */
export const parseBanknoteCount = (text) =>
  parseDecimal(text, { decimalPlaces: 0, maximum: MAX_BANKNOTE_COUNT });

/**
 * Adds up a count as it was typed. A blank field counts as zero.
 * @param {{ banknoteCounts: string[], coins: string }} texts One count for each of
 *   `BANKNOTE_VALUES_PAISE`, and the value of the coins in rupees.
 * @returns {?number} Paise, or null if a field is not valid.
 */
export const parseCountedCash = ({ banknoteCounts, coins }) => {
  const counts = banknoteCounts.map((text) => parseBanknoteCount(text.trim() || "0").value);
  const coinsPaise = parseRupees(coins.trim() || "0");
  if (coinsPaise === null || counts.includes(undefined)) return null;
  return counts.reduce(
    (sum, count, index) => sum + count * BANKNOTE_VALUES_PAISE[index],
    coinsPaise,
  );
};
