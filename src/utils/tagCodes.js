import { convertToAsciiDigits, normalizeLine } from "./text";

/** Base 32 without 0, 1, I and O, which are misread on a sticker. */
const CODE_ALPHABET = "23456789ABCDEFGHJKLMNPQRSTUVWXYZ";
const TAG_CODE_LENGTH = 8;
const TAG_CODE_PATTERN = new RegExp(`^[${CODE_ALPHABET}]{${TAG_CODE_LENGTH}}$`);

/** Draws `length` uniformly distributed characters from the `random` adapter. */
export const generateCode = (random, length) =>
  Array.from(random.getBytes(length), (byte) => CODE_ALPHABET[byte % 32]).join("");

export const generateTagCode = (random) => generateCode(random, TAG_CODE_LENGTH);

/** Returns a typed code in upper case without spaces or hyphens. */
export const normalizeCode = (text) =>
  convertToAsciiDigits(normalizeLine(text)).replace(/[ -]/g, "").toUpperCase();

export const isValidTagCode = (code) => TAG_CODE_PATTERN.test(code);

/** Formats a tag code as "7KQ4 M2XD". */
export const formatTagCode = (tagCode) => `${tagCode.slice(0, 4)} ${tagCode.slice(4)}`;
