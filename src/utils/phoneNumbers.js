import { convertToAsciiDigits, normalizeLine } from "./text";

const SEPARATOR = /[ ()\-‐‑–—]/g;
/** An optional country code and trunk zero, then the national number. */
const INDIAN_NUMBER = /^(?:\+91|0091|091|91)?0?([1-9]\d{9})$/;

/** Returns the ten digits of an Indian phone number, or null. */
export const normalizePhoneNumber = (text) =>
  INDIAN_NUMBER.exec(convertToAsciiDigits(normalizeLine(text)).replace(SEPARATOR, ""))?.[1] ?? null;

/** Formats ten digits as "98765 43210". */
export const formatPhoneNumber = (phone) => `${phone.slice(0, 5)} ${phone.slice(5)}`;
