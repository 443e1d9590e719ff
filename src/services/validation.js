// Each validator returns the value to store, or throws a RuleError that names `field`.
import { isValidDate } from "../utils/dates";
import { isValidGstin, normalizeGstin } from "../utils/gstin";
import { MAX_AMOUNT_PAISE } from "../utils/money";
import { normalizePhoneNumber } from "../utils/phoneNumbers";
import { normalizeLine, normalizeText } from "../utils/text";
import { RuleError } from "./RuleError";

export const MAX_NAME_LENGTH = 100;
export const MAX_NOTE_LENGTH = 1000;
const MAX_EMAIL_LENGTH = 254;
const EMAIL_PATTERN = /^[^\s@,;<>]+@[^\s@,;<>.]+(\.[^\s@,;<>.]+)+$/;

/** Accepts a string of up to `maxLength` UTF-16 code units. */
export const validateLength = (text, maxLength, field) => {
  if (text.length > maxLength) throw new RuleError("TEXT_TOO_LONG", { maxLength }, field);
  return text;
};

/** Returns null for blank text; otherwise applies `validate`. */
export const validateOptional = (validate, text, field) =>
  normalizeLine(text) === "" ? null : validate(text, field);

/** Accepts text that is not blank, as one normalized line. */
export const validateName = (text, field = "name") => {
  const name = normalizeLine(text);
  if (name === "") throw new RuleError("NAME_REQUIRED", {}, field);
  return validateLength(name, MAX_NAME_LENGTH, field);
};

/** Accepts blank text, as "". */
export const validateNote = (text, field = "note") =>
  validateLength(normalizeText(text), MAX_NOTE_LENGTH, field);

/** As `validateNote`, but refuses blank text. */
export const validateReason = (text, field = "reason") => {
  const reason = validateNote(text, field);
  if (reason === "") throw new RuleError("REASON_REQUIRED", {}, field);
  return reason;
};

/** Accepts an Indian phone number, as its ten digits. */
export const validatePhone = (text, field = "phone") => {
  const phone = normalizePhoneNumber(text);
  if (!phone) throw new RuleError("PHONE_INVALID", {}, field);
  return phone;
};

/** Accepts one e-mail address, trimmed. */
export const validateEmail = (text, field = "email") => {
  const email = validateLength(normalizeLine(text), MAX_EMAIL_LENGTH, field);
  if (!EMAIL_PATTERN.test(email)) throw new RuleError("EMAIL_INVALID", {}, field);
  return email;
};

/** Accepts a GSTIN with a correct check character, as its 15 upper-case characters. */
export const validateGstin = (text, field = "gstin") => {
  if (!isValidGstin(text)) throw new RuleError("GSTIN_INVALID", {}, field);
  return normalizeGstin(text);
};

/** Accepts an integer from `minimum` to `maximum`, inclusive. */
export const validateInteger = (value, { minimum, maximum }, field) => {
  if (!Number.isInteger(value) || value < minimum || value > maximum) {
    throw new RuleError("NUMBER_OUT_OF_RANGE", { minimum, maximum }, field);
  }
  return value;
};

/** Accepts integer paise from 0 to the amount limit. */
export const validateAmount = (amountPaise, field = "amountPaise") => {
  if (!Number.isInteger(amountPaise)) throw new RuleError("NUMBER_INVALID", {}, field);
  if (amountPaise < 0) throw new RuleError("NUMBER_NEGATIVE", {}, field);
  if (amountPaise > MAX_AMOUNT_PAISE) {
    throw new RuleError("AMOUNT_TOO_LARGE", { maximumPaise: MAX_AMOUNT_PAISE }, field);
  }
  return amountPaise;
};

/** As `validateAmount`, but refuses 0 paise. */
export const validatePositiveAmount = (amountPaise, field = "amountPaise") => {
  if (amountPaise === 0) throw new RuleError("AMOUNT_ZERO", {}, field);
  return validateAmount(amountPaise, field);
};

/** Accepts an element of the array `choices`. */
export const validateChoice = (value, choices, field) => {
  if (!choices.includes(value)) throw new RuleError("CHOICE_REQUIRED", {}, field);
  return value;
};

/** Accepts a "YYYY-MM-DD" date that exists. */
export const validateDate = (date, field) => {
  if (!isValidDate(date)) throw new RuleError("DATE_INVALID", {}, field);
  return date;
};

/** Accepts `today` and earlier dates. */
export const validatePastDate = (date, today, field = "businessDate") => {
  if (validateDate(date, field) > today) throw new RuleError("DATE_IN_FUTURE", {}, field);
  return date;
};
