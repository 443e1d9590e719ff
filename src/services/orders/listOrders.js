import { normalizeLine } from "../../utils/text";
import { runRead } from "../database/runService";
import { getAssignedStoreId, PERMISSIONS } from "../permissions";
import { MAX_NAME_LENGTH, validateChoice } from "../validation";
import { getDateParameters, ORDER_FILTERS } from "./orderFilters";
import { countOrders, selectOrderPage } from "./orderPages";
import { searchOrders } from "./searchOrders";

const hasAnyOrder = async (reader) =>
  Boolean(await reader.get("SELECT 1 FROM invoices WHERE invoice_series > '' LIMIT 1"));

/**
 * Returns a page of orders. Open orders are sorted by due date, with those awaiting pickup last;
 * the others are newest first. Rows carry no amounts for workshop staff.
 * @param {object} [input]
 * @param {string} [input.filter] A key of `ORDER_FILTERS`; defaults to "all".
 * @param {string} [input.stage] Narrows a filter of open orders.
 * @param {string} [input.dueDate] "YYYY-MM-DD"; narrows a filter of open orders.
 * @param {string} [input.storeId] Defaults to every store. Counter staff who have a store get only
 *   its orders, except in a customer's history.
 * @param {string} [input.customerId]
 * @param {string} [input.searchText] Replaces `filter`, `stage` and `dueDate`; see `searchOrders`.
 * @param {object} [input.cursor]
 * @returns {Promise<{ rows: object[], nextCursor: ?object, sortName: string }>} A filter's first
 *   page adds `hasAnyOrder` (in the whole business) and, if it `isCounted`, `totalCount`.
 */
export const listOrders = async (context, input = {}) => {
  const { filter: filterName = "all", stage, dueDate, customerId, cursor } = input;
  const filter = ORDER_FILTERS[validateChoice(filterName, Object.keys(ORDER_FILTERS), "filter")];
  const permission = filter.isAboutMoney ? PERMISSIONS.serveCustomers : PERMISSIONS.trackGarments;

  return runRead(context, permission, async (reader) => {
    const storeId = (!customerId && getAssignedStoreId(reader.staff)) || input.storeId;
    const scope = { ...getDateParameters(reader.today), storeId, customerId };
    const searchText = normalizeLine(input.searchText).slice(0, MAX_NAME_LENGTH);
    if (searchText) return searchOrders(reader, searchText, scope, cursor);

    const parameters = { ...scope, stage, dueOnDate: dueDate };
    const page = await selectOrderPage(reader, filter, parameters, cursor);
    if (cursor) return page;
    return {
      ...page,
      totalCount: filter.isCounted ? await countOrders(reader, filter, parameters) : undefined,
      hasAnyOrder: page.rows.length > 0 || (await hasAnyOrder(reader)),
    };
  });
};
