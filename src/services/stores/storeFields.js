import { normalizeCode } from "../../utils/tagCodes";
import { convertToAsciiDigits, normalizeLine } from "../../utils/text";
import { RuleError } from "../RuleError";
import { validateName, validateNote, validateOptional, validatePhone } from "../validation";

export const STORE_CODE_LENGTH = 2;
const STORE_CODE_PATTERN = new RegExp(`^[A-Z0-9]{${STORE_CODE_LENGTH}}$`);
/** "01" to "99", for a name without Latin letters or whose letters are taken. */
const NUMERIC_CODES = Array.from({ length: 99 }, (_, index) => String(index + 1).padStart(2, "0"));

/** Suggests an unused code: "MG Road" gives "MG", "Karol Bagh" "KB", "Indiranagar" "IN". */
export const suggestStoreCode = (name, usedCodes = []) => {
  const words =
    convertToAsciiDigits(normalizeLine(name))
      .toUpperCase()
      .match(/[A-Z0-9]+/g) ?? [];
  const initials = words.map((word) => word[0]).join("");
  const letters = words.join("");
  const sources =
    words[0]?.length === STORE_CODE_LENGTH ? [letters, initials] : [initials, letters];
  return [...sources.map((source) => source.slice(0, STORE_CODE_LENGTH)), ...NUMERIC_CODES].find(
    (code) => STORE_CODE_PATTERN.test(code) && !usedCodes.includes(code),
  );
};

/**
 * Validates a store, also as the store step of first run. A blank code is suggested from the name.
 * @param {{ gstin: ?string, usedCodes?: string[] }} business With a GSTIN, the address is required.
 * @returns {{ name: string, code: string, address: string, phone: ?string }}
 */
export const validateStore = (input, { gstin, usedCodes = [] }) => {
  const name = validateName(input.name);
  const code = normalizeCode(input.code) || suggestStoreCode(name, usedCodes);
  if (!STORE_CODE_PATTERN.test(code)) throw new RuleError("STORE_CODE_INVALID", {}, "code");
  if (usedCodes.includes(code)) throw new RuleError("STORE_CODE_IN_USE", { code }, "code");
  const address = validateNote(input.address, "address");
  if (gstin && address === "") throw new RuleError("STORE_ADDRESS_REQUIRED", {}, "address");
  return { name, code, address, phone: validateOptional(validatePhone, input.phone, "phone") };
};
