import { normalizePhoneNumber } from "../../utils/phoneNumbers";
import { convertToAsciiDigits, normalizeLine } from "../../utils/text";
import { MAX_NAME_LENGTH } from "../validation";

/** SQL condition on a table aliased `customer`, for the parameters of `parseCustomerSearch`. */
export const CUSTOMER_MATCHES_SEARCH =
  "(customer.name LIKE $namePattern ESCAPE '\\' OR instr(customer.phone, $phoneDigits))";

/** A country code, a trunk zero before the start of a mobile number, or a separator. */
const PHONE_DECORATION = /^\+91|^0(?=[6-9]\d{4})|[ ()-]/g;

const extractPhoneDigits = (text) => {
  const digits = convertToAsciiDigits(text).replace(PHONE_DECORATION, "");
  return normalizePhoneNumber(text) ?? (/^\d+$/.test(digits) ? digits : null);
};

/**
 * Turns search text into parameters that match any part of a name or of a phone number.
 * @returns {{ namePattern: string, phoneDigits: ?string }}
 */
export const parseCustomerSearch = (searchText) => {
  const text = normalizeLine(searchText).slice(0, MAX_NAME_LENGTH);
  const words = text.replace(/[\\%_]/g, "\\$&").split(" ");
  return { namePattern: `%${words.join("%")}%`, phoneDigits: extractPhoneDigits(text) };
};

/** Returns `{ phone }` or `{ name }`, to start a new customer from a search that found nobody. */
export const convertSearchToCustomer = (searchText) => {
  const text = normalizeLine(searchText);
  const phone = extractPhoneDigits(text);
  return phone ? { phone } : { name: text };
};
