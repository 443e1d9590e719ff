import { sumBy } from "../../utils/collections";
import { parseDecimal } from "../../utils/decimal";

/** The banknotes in circulation, in paise. */
export const BANKNOTE_VALUES_PAISE = [50000, 20000, 10000, 5000, 2000, 1000];

const MAX_BANKNOTE_COUNT = 9999;

/** @returns {{ value: number } | { errorCode: string }} */
export const parseBanknoteCount = (text) =>
  parseDecimal(text, { decimalPlaces: 0, maximum: MAX_BANKNOTE_COUNT });

/**
 * Returns the value of counted cash, in paise.
 * @param {number[]} banknoteCounts One count for each of `BANKNOTE_VALUES_PAISE`.
 * @param {number} coinsPaise
 */
export const sumCountedCash = (banknoteCounts, coinsPaise) =>
  sumBy([...banknoteCounts.entries()], ([index, count]) => count * BANKNOTE_VALUES_PAISE[index]) +
  coinsPaise;
