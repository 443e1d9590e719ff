import { compareBy, groupBy } from "../../utils/collections";
import { PREFERENCE_OPTIONS } from "../customers/customerRows";
import { RuleError } from "../RuleError";
import {
  validateChoice,
  validateEmail,
  validateGstin,
  validateNote,
  validateOptional,
} from "../validation";
import {
  isPlaceholder,
  parseDuesCell,
  parseNameCell,
  parsePhoneCells,
  parseTextCell,
  splitValues,
} from "./csvCells";
import { readCustomerTable } from "./readCustomerTable";

/** Accounting programs put the side of a balance in a column of its own. */
const CREDIT_SIDE = /^(cr\.?|credit|to pay|payable|advance)$/i;
/** The part of an amount that follows a comma. */
const AMOUNT_FRAGMENT = /^\d{1,3}(\.\d+)?$/;

const createPreferenceParser = (choices) => (text) => validateChoice(text.toLowerCase(), choices);

const DETAIL_PARSERS = {
  address: validateNote,
  notes: validateNote,
  gstin: validateGstin,
  starch: createPreferenceParser(PREFERENCE_OPTIONS.starch),
  packing: createPreferenceParser(PREFERENCE_OPTIONS.packing),
  fragrance: createPreferenceParser(PREFERENCE_OPTIONS.fragrance),
};

/** An unquoted comma, as in 1,200, moves the rest of the row into the wrong columns. */
const requireAlignedCells = (columns, cells) => {
  const extraCells = cells.slice(columns.length);
  const nextIndex = columns.findIndex(({ field }) => field === "dues") + 1;
  const isAmountSplit =
    nextIndex > 0 &&
    AMOUNT_FRAGMENT.test(cells[nextIndex]) &&
    (extraCells.length > 0 || columns[nextIndex].header === "");
  if (isAmountSplit || extraCells.some((cell) => cell.trim() !== ""))
    throw new RuleError("ROW_MISALIGNED");
};

/** Returns a Map from each field to its columns, "Phone 1" before "Phone 2". */
const groupColumnsByField = (columns) =>
  groupBy(
    columns.map((column, index) => ({ ...column, index })).sort(compareBy("rank", "index")),
    ({ field }) => field,
  );

const parseRow = (columnsByField, cells, detailParsers) => {
  const listCells = (field) =>
    (columnsByField.get(field) ?? []).map(({ index }) => cells[index]).filter(Boolean);
  const listTexts = (field) => listCells(field).map(parseTextCell).filter(Boolean);
  const listValues = (field) => listTexts(field).filter((text) => !isPlaceholder(text));
  const joinTexts = (...fields) => fields.flatMap(listTexts).join(" ");

  // Beside "First name", "Name" is the whole name. Beside "Surname" alone, it is the first name.
  const personName = columnsByField.has("firstName")
    ? joinTexts("name") || joinTexts("firstName", "middleName", "lastName")
    : joinTexts("name", "middleName", "lastName");
  const isMarkedCredit = listCells(null).some((cell) => CREDIT_SIDE.test(cell.trim()));
  const customer = {
    name: parseNameCell(personName || joinTexts("organization")),
    phone: parsePhoneCells(listValues("phone")),
    email: validateOptional(validateEmail, listValues("email").flatMap(splitValues)[0]),
    openingBalancePaise: parseDuesCell(joinTexts("dues"), { isMarkedCredit }),
  };
  for (const [field, parseDetail] of Object.entries(detailParsers)) {
    const text = listValues(field).join("\n");
    if (text !== "") customer[field] = parseDetail(text);
  }
  return customer;
};

const describeError = (error, rowNumber) => {
  if (!(error instanceof RuleError)) throw error;
  return { rowNumber: error.parameters.rowNumber ?? rowNumber, code: error.code };
};

/**
 * Yields `{ customer }` or `{ error: { rowNumber, code }, cells }` for each row of a table from
 * `readCustomerTable`, so that a caller can pause between rows.
 * @param {{ shouldReadDetails?: boolean }} [options] Also reads `address`, `gstin`, `notes` and the
 *   preferences, where a row has them.
 */
export function* parseCustomerRows({ columns, rows }, { shouldReadDetails = false } = {}) {
  const columnsByField = groupColumnsByField(columns);
  const phones = new Set();
  for (const { rowNumber, cells } of rows) {
    try {
      requireAlignedCells(columns, cells);
      const customer = parseRow(columnsByField, cells, shouldReadDetails ? DETAIL_PARSERS : {});
      if (phones.has(customer.phone)) throw new RuleError("PHONE_REPEATED");
      phones.add(customer.phone);
      yield { customer };
    } catch (error) {
      yield { error: describeError(error, rowNumber), cells };
    }
  }
}

/**
 * Reads customers from the CSV export of a spreadsheet or of Google Contacts. Each data row
 * gives either a customer or an error. A file that cannot be read gives one error and no customers.
 * @param {string} text
 * @param {object} [options] As for `parseCustomerRows`.
 * @returns {{ customers: { name: string, phone: string, email: ?string,
 *   openingBalancePaise: number }[], errors: { rowNumber: number, code: string }[] }}
 */
export const parseCustomerCsv = (text, options) => {
  try {
    const results = [...parseCustomerRows(readCustomerTable(text), options)];
    return {
      customers: results.flatMap(({ customer }) => customer ?? []),
      errors: results.flatMap(({ error }) => error ?? []),
    };
  } catch (error) {
    return { customers: [], errors: [describeError(error, 1)] };
  }
};
