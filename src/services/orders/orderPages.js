import { createPage, PAGE_SIZE } from "../database/paging";
import { canServeCustomers } from "../permissions";
import { ORDER_IS_AWAITING_PICKUP, ORDER_IS_OVERDUE } from "./orderFilters";

const ROW_COLUMNS = `order_id, invoice_no, store_id, customer_id, status, stage, stage_at,
  created_at, due_date, is_express, rack, piece_count,
  (SELECT name FROM customers WHERE id = customer_id) customer_name,
  ${ORDER_IS_OVERDUE} is_overdue, ${ORDER_IS_AWAITING_PICKUP} is_awaiting_pickup`;
const AMOUNT_COLUMNS = `total_paise, paid_paise, round_off_paise, written_off_paise,
  balance_paise, refund_due_paise`;

/** Returns the columns of `order_summaries` that the signed-in staff member may see. */
export const getOrderColumns = (reader) =>
  canServeCustomers(reader) ? `${ROW_COLUMNS}, ${AMOUNT_COLUMNS}` : ROW_COLUMNS;

// The store and customer terms are left out when unused, so that SQLite can choose their indexes.
const buildSource = ({ indexName, condition }, { storeId, customerId }) => `
  order_summaries ${indexName ? `INDEXED BY ${indexName}` : ""}
  WHERE ${condition} ${storeId ? "AND store_id = $storeId" : ""}
    ${customerId ? "AND customer_id = $customerId" : ""}`;

/**
 * Selects one keyset page of list rows.
 * @param {{ condition: string, sort: object, indexName?: string }} filter See `ORDER_FILTERS`.
 * @param {object} parameters Those of `filter.condition`, `today`, `storeId` and `customerId`.
 */
export const selectOrderPage = async (reader, filter, parameters, cursor) => {
  const { keys, direction } = filter.sort;
  const keyNames = Object.keys(keys);
  const expressions = Object.values(keys);
  const orderBy = expressions.map((expression) => `${expression} ${direction}`).join();
  const placeholders = keyNames.map((name) => `$${name}`);
  const afterCursor = `AND (${expressions}) ${direction === "ASC" ? ">" : "<"} (${placeholders})`;

  // The inner query sorts index entries; only the rows of the page are read from the table.
  const rows = await reader.all(
    `SELECT ${getOrderColumns(reader)} FROM order_summaries WHERE order_id IN (
       SELECT order_id FROM ${buildSource(filter, parameters)} ${cursor ? afterCursor : ""}
       ORDER BY ${orderBy} LIMIT ${PAGE_SIZE}
     ) ORDER BY ${orderBy}`,
    { ...parameters, ...cursor },
  );
  const getCursor = (row) => Object.fromEntries(keyNames.map((name) => [name, row[name]]));
  return { ...createPage(rows, getCursor), sortName: filter.sort.name };
};

/** Counts the rows on all pages of `selectOrderPage`. */
export const countOrders = async (reader, filter, parameters) =>
  (await reader.get(`SELECT count(*) count FROM ${buildSource(filter, parameters)}`, parameters))
    .count;
