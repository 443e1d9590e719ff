import { BASIS_POINTS_PER_WHOLE } from "../../utils/decimal";
import { normalizeCode } from "../../utils/tagCodes";
import { normalizeLine } from "../../utils/text";
import { CREDIT_NOTE_PREFIX } from "../orders/numbering";
import { RuleError } from "../RuleError";
import {
  validateGstin,
  validateInteger,
  validateName,
  validateNote,
  validateOptional,
} from "../validation";

export const MAX_INVOICE_PREFIX_LENGTH = 3;
export const TURNAROUND_DAYS_RANGE = { minimum: 0, maximum: 30 };
const AUTO_LOCK_MINUTES_RANGE = { minimum: 1, maximum: 60 };
const INVOICE_PREFIX_PATTERN = new RegExp(`^[A-Z0-9]{1,${MAX_INVOICE_PREFIX_LENGTH}}$`);
const UPI_ID_PATTERN = /^[a-z0-9._-]{2,200}@[a-z][a-z0-9.]{1,49}$/;

/**
 * Accepts basis points from 0% to 100%.
 * @param {number} basisPoints An integer; 1800 is 18%.
 */
export const validateRate = (basisPoints, field) => {
  if (!Number.isInteger(basisPoints) || basisPoints < 0 || basisPoints > BASIS_POINTS_PER_WHOLE) {
    throw new RuleError("RATE_OUT_OF_RANGE", {}, field);
  }
  return basisPoints;
};

const validateInvoicePrefix = (text, field) => {
  const prefix = normalizeCode(text);
  if (!INVOICE_PREFIX_PATTERN.test(prefix))
    throw new RuleError("INVOICE_PREFIX_INVALID", {}, field);
  if (prefix === CREDIT_NOTE_PREFIX)
    throw new RuleError("INVOICE_PREFIX_RESERVED", { prefix }, field);
  return prefix;
};

const validateUpiId = (text, field) => {
  const upiId = normalizeLine(text).toLowerCase();
  if (!UPI_ID_PATTERN.test(upiId)) throw new RuleError("UPI_ID_INVALID", {}, field);
  return upiId;
};

/**
 * Validates the business step of first run.
 * @returns {{ name: string, gstin: ?string, taxRateBasisPoints: number, invoicePrefix: string }}
 */
export const validateBusinessDetails = (input) => ({
  name: validateName(input.name),
  gstin: validateOptional(validateGstin, input.gstin, "gstin"),
  taxRateBasisPoints: validateRate(input.taxRateBasisPoints, "taxRateBasisPoints"),
  invoicePrefix: validateInvoicePrefix(input.invoicePrefix, "invoicePrefix"),
});

/** Validates every editable column of `business` and returns the values to store. */
export const validateBusinessSettings = (input) => {
  const validateRange = (field, range) => validateInteger(input[field], range, field);
  const details = validateBusinessDetails(input);
  const turnaroundDays = validateRange("turnaroundDays", TURNAROUND_DAYS_RANGE);
  return {
    ...details,
    // The composition scheme is a kind of GST registration, so it ends with the GSTIN.
    isComposition: Boolean(details.gstin && input.isComposition),
    invoiceFooter: validateNote(input.invoiceFooter, "invoiceFooter"),
    upiId: validateOptional(validateUpiId, input.upiId, "upiId"),
    turnaroundDays,
    // An express order is never due after an ordinary one.
    expressTurnaroundDays: Math.min(
      validateRange("expressTurnaroundDays", TURNAROUND_DAYS_RANGE),
      turnaroundDays,
    ),
    expressSurchargeBasisPoints: validateRate(
      input.expressSurchargeBasisPoints,
      "expressSurchargeBasisPoints",
    ),
    autoLockMinutes: validateRange("autoLockMinutes", AUTO_LOCK_MINUTES_RANGE),
  };
};
