import { normalizeCode } from "../../utils/tagCodes";
import { getExistingRow } from "../business/settingsRows";
import { runRead } from "../database/runService";
import { PERMISSIONS } from "../permissions";
import { RuleError } from "../RuleError";
import { getRemainingLockoutMs, runLimitedAttempt } from "./lockout";
import { hashSecret, matchesHash } from "./secrets";
import { omitPinHash } from "./staffRows";

export const PIN_LENGTH = 4;
const PIN_PATTERN = new RegExp(`^\\d{${PIN_LENGTH}}$`);

/** Returns the four digits of a new PIN. */
const validatePin = (text) => {
  const pin = normalizeCode(text);
  if (!PIN_PATTERN.test(pin)) throw new RuleError("PIN_INVALID", {}, "pin");
  return pin;
};

/**
 * Validates a new PIN and returns its `staff` columns.
 * @returns {Promise<{ pinSalt: string, pinHash: string }>}
 */
export const hashPin = async (context, pin) => {
  const { salt, hash } = await hashSecret(context, validatePin(pin));
  return { pinSalt: salt, pinHash: hash };
};

/**
 * Checks a PIN, for sign-in and for the owner's prompt alike. Throws PIN_INCORRECT or LOCKED_OUT.
 * @param {{ staffId: string, pin: string }} input
 * @returns {Promise<object>} The person, as in `listStaff`.
 */
export const verifyPin = (context, { staffId, pin }) =>
  runLimitedAttempt(context, {
    subjectId: staffId,
    errorCode: "PIN_INCORRECT",
    field: "pin",
    isMatch: async (reader) => {
      const { pinSalt, pinHash } = await getExistingRow(reader, "staff", staffId);
      return matchesHash(reader, normalizeCode(pin), { salt: pinSalt, hash: pinHash });
    },
    onMatch: async (reader) => omitPinHash(await getExistingRow(reader, "staff", staffId)),
  });

/**
 * @param {{ staffId: string }} input
 * @returns {Promise<number>} Milliseconds until the person may try a PIN again, or 0.
 */
export const getPinLockoutMs = (context, { staffId }) =>
  runRead(context, PERMISSIONS.public, (reader) => getRemainingLockoutMs(reader, staffId));
