import { generateCode, normalizeCode } from "../../utils/tagCodes";
import { findBusiness } from "../business/getBusiness";
import { getExistingRow } from "../business/settingsRows";
import { updateRow } from "../database/rows";
import { runWrite } from "../database/runService";
import { PERMISSIONS } from "../permissions";
import { RuleError } from "../RuleError";
import { clearFailures, runLimitedAttempt } from "./lockout";
import { hashPin } from "./pins";
import { hashSecret, matchesHash } from "./secrets";

const RECOVERY_CODE_LENGTH = 12;

/**
 * Draws a recovery code, formatted as "7KQ4-M2XD-9HTC".
 * @returns {Promise<{ recoveryCode: string, hashColumns: object }>} `hashColumns` go in `business`.
 */
export const generateRecoveryCode = async (context) => {
  const code = generateCode(context.random, RECOVERY_CODE_LENGTH);
  const { salt, hash } = await hashSecret(context, code);
  return {
    recoveryCode: code.match(/.{4}/g).join("-"),
    hashColumns: { recoveryCodeSalt: salt, recoveryCodeHash: hash },
  };
};

const replaceRecoveryCode = async (transaction) => {
  const { recoveryCode, hashColumns } = await generateRecoveryCode(transaction);
  const business = await findBusiness(transaction);
  await updateRow(transaction, "business", business.id, hashColumns);
  return { recoveryCode };
};

const runWithRecoveryCode = (context, recoveryCode, onMatch) =>
  runLimitedAttempt(context, {
    subjectId: "recovery_code",
    errorCode: "RECOVERY_CODE_INCORRECT",
    field: "recoveryCode",
    isMatch: async (reader) =>
      matchesHash(
        reader,
        normalizeCode(recoveryCode),
        await reader.get("SELECT recovery_code_salt salt, recovery_code_hash hash FROM business"),
      ),
    onMatch,
  });

/**
 * Checks the code without using it up. Throws RECOVERY_CODE_INCORRECT or LOCKED_OUT.
 * @param {{ recoveryCode: string }} input Letter case, spaces and hyphens are ignored.
 */
export const verifyRecoveryCode = (context, { recoveryCode }) =>
  runWithRecoveryCode(context, recoveryCode);

/**
 * Sets an owner's PIN with the recovery code, and ends their lockout. The code works once.
 * @param {{ staffId: string, recoveryCode: string, pin: string }} input
 * @returns {Promise<{ recoveryCode: string }>} The replacement code.
 */
export const resetOwnerPin = (context, { staffId, recoveryCode, pin }) =>
  runWithRecoveryCode(context, recoveryCode, async (transaction) => {
    const staff = await getExistingRow(transaction, "staff", staffId);
    if (staff.role !== "owner") throw new RuleError("PERMISSION_DENIED");
    await updateRow(transaction, "staff", staffId, await hashPin(transaction, pin));
    await clearFailures(transaction, staffId);
    return replaceRecoveryCode(transaction);
  });

/**
 * Replaces the recovery code; the previous one stops working.
 * @returns {Promise<{ recoveryCode: string }>}
 */
export const renewRecoveryCode = (context) =>
  runWrite(context, PERMISSIONS.manageBusiness, replaceRecoveryCode);
