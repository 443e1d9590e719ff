import { normalizeLine } from "./text";

const ALPHABET = "0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ";
const GSTIN_PATTERN = /^(0[1-9]|1\d|2[0-79]|3[0-8]|97)[A-Z]{5}\d{4}[A-Z][1-9A-Z][A-Z0-9]{2}$/;

/** Returns the text in upper case without spaces or hyphens. */
export const normalizeGstin = (text) => normalizeLine(text).replace(/[ -]/g, "").toUpperCase();

const calculateCheckCharacter = (gstin) => {
  let sum = 0;
  for (let index = 0; index < 14; index += 1) {
    const product = ALPHABET.indexOf(gstin[index]) * (index % 2 === 0 ? 1 : 2);
    sum += Math.floor(product / 36) + (product % 36);
  }
  return ALPHABET[(36 - (sum % 36)) % 36];
};

/** Checks the state code, the layout and the check character, ignoring case and spaces. */
export const isValidGstin = (text) => {
  const gstin = normalizeGstin(text);
  return GSTIN_PATTERN.test(gstin) && gstin[14] === calculateCheckCharacter(gstin);
};
