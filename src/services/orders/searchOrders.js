import { normalizeCode } from "../../utils/tagCodes";
import { convertToAsciiDigits } from "../../utils/text";
import { CUSTOMER_MATCHES_SEARCH, parseCustomerSearch } from "../customers/customerSearch";
import { canServeCustomers } from "../permissions";
import { NEWEST_FIRST } from "./orderFilters";
import { selectOrderPage } from "./orderPages";

/** Beyond this many matching customers, reading orders by time fills a page sooner than sorting. */
const MAX_SORTED_CUSTOMERS = 300;
/** Unclaimed orders accumulate. Open orders beyond this many are found by their whole sequence. */
const MAX_PARTIAL_NUMBER_ORDERS = 1000;
/** Any part of the series, then the sequence: "KL-MG-1042", "mg 1042", "#1042". */
const INVOICE_NUMBER = /^#?(.*?)(\d+)$/;
/** Letters alone are a name, or "k" would match every number that starts with "KL". */
const PARTIAL_INVOICE_NUMBER = /[\d-]/;

/** Returns the ids of the orders with this tag code or invoice number, current or replaced. */
const findExactMatchIds = async (reader, text) => {
  const [, seriesText, sequenceText] = INVOICE_NUMBER.exec(convertToAsciiDigits(text)) ?? [];
  // The recursion seeks from one series to the next, where DISTINCT would read the whole index.
  const rows = await reader.all(
    `WITH RECURSIVE series (name) AS (
       SELECT min(invoice_series) FROM invoices
       UNION ALL
       SELECT (SELECT min(invoice_series) FROM invoices WHERE invoice_series > name)
       FROM series WHERE name IS NOT NULL
     )
     SELECT order_id FROM series
     CROSS JOIN invoices ON invoice_series = name AND invoice_sequence = $sequence
     WHERE instr(replace(name, '-', ''), $seriesCode)
     UNION SELECT order_id FROM garments WHERE tag_code = $tagCode`,
    {
      sequence: sequenceText ? Number(sequenceText) : null,
      seriesCode: normalizeCode(seriesText),
      tagCode: normalizeCode(text),
    },
  );
  return rows.map((row) => row.orderId);
};

const findCustomerIds = async (reader, customerSearch) => {
  const rows = await reader.all(
    `SELECT id FROM customers customer WHERE ${CUSTOMER_MATCHES_SEARCH}
     LIMIT ${MAX_SORTED_CUSTOMERS + 1}`,
    customerSearch,
  );
  return rows.map((row) => row.id);
};

const EXACT_MATCH_IDS = "SELECT value FROM json_each($exactMatchIds)";
const PARTIAL_NUMBER_IDS = `
  SELECT order_id FROM (
    SELECT order_id, invoice_no FROM order_summaries INDEXED BY open_orders
    WHERE status = 'open' AND $code <> '' ORDER BY due_date DESC LIMIT ${MAX_PARTIAL_NUMBER_ORDERS}
  ) WHERE instr(replace(invoice_no, '-', ''), $code)`;
// A plain equality would make SQLite walk the store's whole history in place of the matches.
const IS_IN_STORE = "($searchStoreId IS NULL OR store_id = $searchStoreId)";
const IS_OTHER_MATCH = `${IS_IN_STORE} AND invoice_no IS NOT NULL
  AND order_id NOT IN (${EXACT_MATCH_IDS})`;

const EXACT_MATCHES = {
  condition: `${IS_IN_STORE} AND order_id IN (${EXACT_MATCH_IDS})`,
  sort: NEWEST_FIRST,
};
const SPARSE_MATCHES = {
  condition: `${IS_OTHER_MATCH} AND order_id IN (
    ${PARTIAL_NUMBER_IDS} UNION ALL
    SELECT order_id FROM order_summaries
    WHERE customer_id IN (SELECT value FROM json_each($customerIds)))`,
  sort: NEWEST_FIRST,
};
const DENSE_MATCHES = {
  condition: `${IS_OTHER_MATCH} AND (order_id IN (${PARTIAL_NUMBER_IDS}) OR EXISTS (
    SELECT 1 FROM customers customer WHERE id = customer_id AND ${CUSTOMER_MATCHES_SEARCH}))`,
  sort: NEWEST_FIRST,
};

/**
 * Returns a page of the orders that match `text`, newest first. Any part of a customer's name or
 * phone number matches, and any part of an open order's number. Orders with exactly this tag code
 * or invoice number lead the first page, marked `isExactMatch`.
 * @returns {Promise<{ rows: object[], nextCursor: * }>}
 */
export const searchOrders = async (reader, text, scope, cursor) => {
  const { namePattern, phoneDigits } = parseCustomerSearch(text);
  // Matching digits would let workshop staff work out a phone number.
  const customerSearch = {
    namePattern,
    phoneDigits: canServeCustomers(reader) ? phoneDigits : null,
  };
  const exactMatchIds = await findExactMatchIds(reader, text);
  const customerIds = await findCustomerIds(reader, customerSearch);
  const code = PARTIAL_INVOICE_NUMBER.test(convertToAsciiDigits(text)) ? normalizeCode(text) : "";
  const parameters = {
    ...scope,
    ...customerSearch,
    exactMatchIds,
    customerIds,
    code,
    storeId: null,
    searchStoreId: scope.storeId,
  };

  const filter = customerIds.length > MAX_SORTED_CUSTOMERS ? DENSE_MATCHES : SPARSE_MATCHES;
  const page = await selectOrderPage(reader, filter, parameters, cursor);
  if (cursor || exactMatchIds.length === 0) return page;

  const exactPage = await selectOrderPage(reader, EXACT_MATCHES, parameters);
  const exactRows = exactPage.rows.map((row) => ({ ...row, isExactMatch: true }));
  return { ...page, rows: [...exactRows, ...page.rows] };
};
