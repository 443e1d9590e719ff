import { normalizePhoneNumber } from "../../utils/phoneNumbers";
import { createPage, PAGE_SIZE } from "../database/paging";
import { runRead } from "../database/runService";
import { PERMISSIONS } from "../permissions";
import {
  CUSTOMER_IS_ARCHIVED,
  CUSTOMER_IS_VISIBLE,
  findCustomerRowByPhone,
  getCustomerRow,
} from "./customerRows";
import { CUSTOMER_MATCHES_SEARCH, parseCustomerSearch } from "./customerSearch";
import { findOpeningBalance } from "./openingBalances";

const LIST_COLUMNS = `customer.id, customer.name, customer.phone,
  ${CUSTOMER_IS_ARCHIVED} is_archived`;
const SUM_OWED = "coalesce(sum(max(balance_paise, 0)), 0)";

const listByName = async (reader, parameters, cursor = { name: "", id: "" }) => {
  const rows = await reader.all(
    `SELECT ${LIST_COLUMNS},
            (SELECT ${SUM_OWED} FROM order_summaries
             WHERE customer_id = customer.id AND balance_paise <> 0) owed_paise
     FROM customers customer
     WHERE (customer.name, customer.id) > ($name, $id) AND ${CUSTOMER_MATCHES_SEARCH}
       AND ($isArchived IS NULL OR ${CUSTOMER_IS_ARCHIVED} = $isArchived) AND ${CUSTOMER_IS_VISIBLE}
     ORDER BY customer.name, customer.id LIMIT ${PAGE_SIZE}`,
    { ...parameters, ...cursor },
  );
  return createPage(rows, ({ name, id }) => ({ name, id }));
};

const listByAmountOwed = async (
  reader,
  parameters,
  cursor = { owedPaise: Number.MAX_SAFE_INTEGER, id: "" },
) => {
  const rows = await reader.all(
    `WITH dues AS (
       SELECT customer_id, ${SUM_OWED} owed_paise FROM order_summaries
       WHERE balance_paise <> 0 GROUP BY customer_id HAVING owed_paise > 0
     )
     SELECT ${LIST_COLUMNS}, owed_paise
     FROM dues CROSS JOIN customers customer ON customer.id = dues.customer_id
     WHERE (owed_paise, customer.id) < ($owedPaise, $id) AND ${CUSTOMER_MATCHES_SEARCH}
     ORDER BY owed_paise DESC, customer.id DESC LIMIT ${PAGE_SIZE}`,
    { ...parameters, ...cursor },
  );
  return createPage(rows, ({ owedPaise, id }) => ({ owedPaise, id }));
};

/**
 * Returns a page of `{ id, name, phone, isArchived, owedPaise }`.
 * @param {object} [input]
 * @param {string} [input.searchText] Any part of a name or phone number. A search under "active"
 *   also finds archived customers, so that nobody is entered twice.
 * @param {"active" | "owing" | "archived"} [input.filter] "owing" sorts by amount, the others by name.
 * @param {object} [input.cursor]
 */
export const listCustomers = (context, { searchText = "", filter = "active", cursor } = {}) =>
  runRead(context, PERMISSIONS.serveCustomers, (reader) => {
    const search = parseCustomerSearch(searchText);
    if (filter === "owing") return listByAmountOwed(reader, search, cursor ?? undefined);
    const includesBoth = filter === "active" && searchText.trim() !== "";
    const isArchived = includesBoth ? null : filter === "archived";
    return listByName(reader, { ...search, isArchived }, cursor ?? undefined);
  });

/**
 * Returns a `customers` row with `owedPaise`, `refundDuePaise`, `orderCount`, `billedPaise`,
 * `hasHistory`, `lastOrderId` (the latest order that is not cancelled, or null) and
 * `openingBalance` (the summary of their old dues in the active store, or null).
 * @param {{ customerId: string }} input
 */
export const getCustomer = (context, { customerId }) =>
  runRead(context, PERMISSIONS.serveCustomers, async (reader) => ({
    ...(await getCustomerRow(reader, customerId)),
    ...(await reader.get(
      `SELECT ${SUM_OWED} owed_paise,
              coalesce(sum(refund_due_paise), 0) refund_due_paise,
              count(invoice_no) order_count, count(*) has_history,
              coalesce(sum(iif(status IN ('open', 'delivered'), total_paise, 0)), 0) billed_paise,
              (SELECT order_id FROM order_summaries
               WHERE customer_id = $customerId AND status IN ('open', 'delivered')
               ORDER BY created_at DESC LIMIT 1) last_order_id
       FROM order_summaries WHERE customer_id = $customerId`,
      { customerId },
    )),
    openingBalance: await findOpeningBalance(reader, customerId),
  }));

/**
 * @param {{ phone: string }} input As typed.
 * @returns {Promise<?{ id: string, name: string, isArchived: boolean }>}
 */
export const findCustomerByPhone = (context, { phone }) =>
  runRead(context, PERMISSIONS.serveCustomers, (reader) =>
    findCustomerRowByPhone(reader, normalizePhoneNumber(phone)),
  );
