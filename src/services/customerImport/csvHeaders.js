import { normalizeLine } from "../../utils/text";

const CUSTOMER = "(customers?|cust|client|party|ग्राहक(का)?)";
const NUMBER = "(no|num|numbers?|नंबर|नम्बर|नं)?";
const MOBILE = "(mobile|mob|cell|whatsapp|मोबाइल)";
const PHONE_PREFIX = `(${CUSTOMER}|primary|alternate|home|business|contact)?`;
const DUES =
  "(balance|bal|dues?|outstanding|pending|owed|owes|owing|receivables?|udhaa?r|baa?ki|बाकी|बकाया|उधार)";
const DUES_PREFIX = "(opening|op|old|previous|closing|current|total|net|amount|amt|पुराना|कुल)";

/** Each pattern matches a whole header, in lower case and without spaces or punctuation. */
const HEADER_PATTERNS = Object.entries({
  name: `(${CUSTOMER}|contact|full|display|ledger)?(names?|नाम)|(nameof(the)?)?${CUSTOMER}|particulars`,
  firstName: "(first|given)name",
  middleName: "(middle|additional)name",
  lastName: "(last|family|sur)name",
  organization: "organi[sz]ation1?name|company(name)?",
  phone: `${PHONE_PREFIX}(${MOBILE}(phone)?|phone|ph|telephone|tel|contact|फ़?ोन)${NUMBER}\\d?(value)?`,
  email: `${CUSTOMER}?(e?mail|ईमेल)(id|address)?(1|1value)?`,
  dues: `${DUES_PREFIX}{0,2}${DUES}{1,2}(amount|amt|राशि)?((in)?(rs|inr|rupees))?`,
  address: `(${CUSTOMER}|billing)?address(1formatted)?|पता`,
  gstin: `gst(in)?(uin)?${NUMBER}`,
  starch: "starch",
  packing: "packing",
  fragrance: "fragrance",
  notes: "notes?|remarks?",
}).map(([field, source]) => ({ field, pattern: new RegExp(`^(${source})$`) }));

/** Everything except Latin letters, digits and Devanagari. */
const PUNCTUATION = /[^a-z0-9\u0900-\u097f]/g;
const MOBILE_HEADER = new RegExp(MOBILE);
const SECONDARY_HEADER = /^alternate|[2-9]/;

const getRank = (key) => {
  if (SECONDARY_HEADER.test(key)) return 2;
  return MOBILE_HEADER.test(key) ? 0 : 1;
};

/**
 * Identifies a column by its header: "MOBILE NO." gives the field "phone".
 * @returns {{ header: string, field: ?string, rank: number }} Of several columns for one field, the
 *   lowest `rank` is preferred: "Mobile", then "Phone", then "Phone 2".
 */
export const identifyColumn = (cell) => {
  const header = normalizeLine(cell);
  const key = header.toLowerCase().replace(PUNCTUATION, "");
  const field = HEADER_PATTERNS.find(({ pattern }) => pattern.test(key))?.field ?? null;
  return { header, field, rank: getRank(key) };
};
