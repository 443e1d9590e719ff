// Reads single cells of a customer file. Each parser returns the value or throws a RuleError.
import { parseAmount } from "../../utils/money";
import { normalizePhoneNumber } from "../../utils/phoneNumbers";
import { normalizeLine, normalizeText } from "../../utils/text";
import { RuleError } from "../RuleError";
import { MAX_NOTE_LENGTH, validateLength, validateName } from "../validation";

/** An export puts an apostrophe before text that a spreadsheet would run as a formula. */
const FORMULA_ESCAPE = /^'(?=[=+\-@])/;
const PLACEHOLDER = /^([-–—]+|n\/?a|n\.a\.|nil|null)$/i;
/** A spreadsheet's accounting format shows zero as a dash. */
const ZERO_AMOUNT = /^(|(₹|rs\.?)?\s*[-–—]+|nil)$/i;
/** What remains of a name in an Indian script after a save in a legacy code page. */
const UNREADABLE_NAME = /^[? .]+$|\ufffd/;
/** Google Contacts separates the values in a cell with " ::: ". */
const VALUE_SEPARATOR = /:::|[/,;\n]/;
const MAX_CELL_VALUE_COUNT = 10;
const SCIENTIFIC_NOTATION = /^\d([.,]\d+)?e\+?\d+$/i;
/** Left by a spreadsheet around a phone number: ="…", an apostrophe, digit groups, ".00". */
const NUMBER_FORMATTING = /[="',]|\.00?$|\.(?=\d{3})/g;
const DEBIT_MARK = /^dr\.? ?| ?dr\.?$/i;
const CREDIT_MARKS = [
  /^cr\.? ?(.+)$/i,
  /^(.+?) ?cr\.?$/i,
  /^(?:₹ ?)?\((.+)\)$/,
  /^[-−] ?(.+)$/,
  /^(.*\d)-$/,
];
const DUES_ERROR_CODES = {
  NUMBER_NEGATIVE: "DUES_NEGATIVE",
  NUMBER_HAS_COMMA: "DUES_AMBIGUOUS",
  NUMBER_TOO_PRECISE: "DUES_AMBIGUOUS",
  NUMBER_TOO_LARGE: "DUES_TOO_LARGE",
};

/** Returns a cell's normalized text without its formula escape, or throws TEXT_TOO_LONG. */
export const parseTextCell = (cell) =>
  validateLength(normalizeText(cell).replace(FORMULA_ESCAPE, ""), MAX_NOTE_LENGTH);

/** Tells whether `text` stands for an empty cell, as "-" and "N/A" do. */
export const isPlaceholder = (text) => PLACEHOLDER.test(text);

/** Returns the first `MAX_CELL_VALUE_COUNT` strings of a cell that holds several values. */
export const splitValues = (text) => text.split(VALUE_SEPARATOR, MAX_CELL_VALUE_COUNT);

/** As `validateName`; throws NAME_UNREADABLE for text that was saved in a lossy encoding. */
export const parseNameCell = (text) => {
  if (UNREADABLE_NAME.test(text)) throw new RuleError("NAME_UNREADABLE");
  return validateName(text);
};

const listPhoneCandidates = (text) => [text.replace(NUMBER_FORMATTING, ""), ...splitValues(text)];

/** Returns the ten digits of the first Indian number in `texts`, a row's non-empty phone cells. */
export const parsePhoneCells = (texts) => {
  if (texts.length === 0) throw new RuleError("PHONE_MISSING");
  for (const candidate of texts.flatMap(listPhoneCandidates)) {
    const phone = normalizePhoneNumber(candidate);
    if (phone) return phone;
  }
  const isTruncated = texts.some((text) => SCIENTIFIC_NOTATION.test(text));
  throw new RuleError(isTruncated ? "PHONE_TRUNCATED" : "PHONE_INVALID");
};

/**
 * Returns the paise that a customer owes. A credit balance is refused, since it is not a due.
 * @param {{ isMarkedCredit: boolean }} row Whether another cell of the row says "Cr".
 */
export const parseDuesCell = (text, { isMarkedCredit }) => {
  if (ZERO_AMOUNT.test(text)) return 0;
  const signedText = normalizeLine(text)
    .replace(DEBIT_MARK, "")
    .replace(/(\d) (?=\d)/g, "$1,");
  const creditText = CREDIT_MARKS.map((pattern) => pattern.exec(signedText)?.[1]).find(Boolean);
  const { value, errorCode } = parseAmount(creditText ?? signedText);
  if (errorCode) throw new RuleError(DUES_ERROR_CODES[errorCode] ?? "DUES_INVALID");
  if (value > 0 && (creditText || isMarkedCredit)) throw new RuleError("DUES_NEGATIVE");
  return value;
};
