/** Code point of the digit zero in Devanagari and the eight other main Indian scripts. */
const FIRST_INDIC_ZERO = 0x0966;
const INDIC_BLOCK_SIZE = 0x80;
const INDIC_DIGIT = /[०-९০-৯੦-੯૦-૯୦-୯௦-௯౦-౯೦-೯൦-൯]/g;
/** Control characters except tab and line feed, direction marks, and unpaired surrogates. */
const INVISIBLE_CHARACTER =
  /[\0-\b\v-\x1f\x7f-\x9f\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff\ud800-\udfff]/gu;

/** Replaces the digits of Indian scripts with 0-9. */
export const convertToAsciiDigits = (text) =>
  text.replace(INDIC_DIGIT, (digit) => (digit.charCodeAt(0) - FIRST_INDIC_ZERO) % INDIC_BLOCK_SIZE);

/** Returns trimmed NFC text without invisible characters; null and undefined become "". */
export const normalizeText = (text) =>
  String(text ?? "")
    .replace(INVISIBLE_CHARACTER, "")
    .normalize("NFC")
    .trim();

/** As `normalizeText`, with each run of white space collapsed to one space. */
export const normalizeLine = (text) => normalizeText(text).replace(/\s+/g, " ");

/** Joins the non-empty `parts` into one line: "Shirt · Dry clean". */
export const joinDetails = (parts) => parts.filter(Boolean).join(" · ");
