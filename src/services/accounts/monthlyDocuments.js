import { sumBy } from "../../utils/collections";
import { getMonthEnd, getMonthStart } from "../../utils/dates";
import { createPage, PAGE_SIZE } from "../database/paging";
import { runRead } from "../database/runService";
import { DETAIL_TABLES, getCurrentDetail } from "../ledger/documents";
import { PERMISSIONS } from "../permissions";
import { attachDocuments } from "./documentDetails";

const GROUP_COLUMNS = {
  expense: "account_id id, (SELECT name FROM accounts WHERE id = account_id) name",
  transfer: "kind id, NULL name",
};

const MATCHES_FILTERS =
  "business_date BETWEEN $fromDate AND $toDate AND ($storeId IS NULL OR store_id = $storeId)";

const sumGroups = async (reader, sourceType, filters) => {
  const groups = await reader.all(
    `SELECT ${GROUP_COLUMNS[sourceType]}, sum(amount_paise) amount_paise
     FROM current_${DETAIL_TABLES[sourceType]} WHERE ${MATCHES_FILTERS}
     GROUP BY id ORDER BY sum(amount_paise) DESC, id`,
    filters,
  );
  return { groups, totalPaise: sumBy(groups, (group) => group.amountPaise) };
};

/**
 * Returns a page of a month's expenses or transfers as `DocumentDetail` rows, newest first. The
 * first page also has `totalPaise` and `groups`: `{ id, name, amountPaise }` for each expense
 * category or transfer kind, largest first.
 * @param {{ sourceType: "expense" | "transfer", month?: string, storeId?: string, cursor?: object }}
 *   input `month` is any date in the month and defaults to today. Without `storeId`, all stores.
 */
export const listMonthlyDocuments = (context, { sourceType, month, storeId, cursor }) =>
  runRead(context, PERMISSIONS.manageBusiness, async (reader) => {
    const fromDate = getMonthStart(month ?? reader.today);
    const filters = { fromDate, toDate: getMonthEnd(fromDate), storeId };
    const revisions = await reader.all(
      `SELECT revision_id FROM current_${DETAIL_TABLES[sourceType]}
       WHERE ${MATCHES_FILTERS} AND ($id IS NULL OR (business_date, revision_id) < ($businessDate, $id))
       ORDER BY business_date DESC, revision_id DESC LIMIT ${PAGE_SIZE}`,
      { ...filters, businessDate: cursor?.businessDate, id: cursor?.id },
    );
    const rows = (await attachDocuments(reader, revisions)).map((row) => row.document);
    const page = createPage(rows, ({ businessDate, id }) => ({ businessDate, id }));
    return cursor ? page : { ...page, ...(await sumGroups(reader, sourceType, filters)) };
  });

/**
 * Returns the current `expenses` or `transfers` row of a document, to start a correction from.
 * @param {{ sourceType: "expense" | "transfer", sourceId: string }} input
 */
export const getCurrentDocument = (context, { sourceType, sourceId }) =>
  runRead(context, PERMISSIONS.manageBusiness, (reader) =>
    getCurrentDetail(reader, sourceType, sourceId),
  );
