import { groupBy } from "../../utils/collections";
import { getDateBounds } from "../../utils/periods";
import { createPage, PAGE_SIZE } from "../database/paging";
import { runRead } from "../database/runService";
import { listYearMovements } from "../ledger/financialYear";
import { PERMISSIONS } from "../permissions";
import { attachDocuments } from "./documentDetails";

const MATCHES_SOURCE = "entry.source_id = $sourceId";

// The daily totals name the dates that have a matching entry, so a rarely used account causes no
// scan of the journal. Only the cursor's date can be exhausted, so PAGE_SIZE + 1 dates fill a page.
const MATCHES_FILTERS = `
  entry.business_date IN (
    SELECT DISTINCT business_date FROM daily_account_totals
    WHERE business_date BETWEEN $fromDate AND $businessDate
      AND ($storeId IS NULL OR store_id = $storeId)
      AND ($accountId IS NULL OR account_id = $accountId)
    ORDER BY business_date DESC LIMIT ${PAGE_SIZE + 1}
  )
  AND ($storeId IS NULL OR entry.store_id = $storeId)
  AND ($accountId IS NULL
       OR EXISTS (SELECT 1 FROM journal_lines WHERE entry_id = entry.id AND account_id = $accountId))`;

const listEntries = (reader, { accountId, storeId, sourceId, cursor, ...period }) => {
  const { fromDate, toDate } = getDateBounds(period);
  const position = cursor ?? {
    businessDate: toDate,
    createdAt: Number.MAX_SAFE_INTEGER,
    sign: 0,
    id: "",
  };
  // A correction and its reversal share a timestamp; `sign` puts the reversal first in time. The
  // unary plus keeps the planner on the date list instead of a range scan from the cursor.
  return reader.all(
    `SELECT entry.id, entry.business_date, entry.created_at, entry.revision_id, entry.sign,
            entry.reversed_entry_id, cause.credit_note_no, store.name store_name,
            EXISTS (SELECT 1 FROM journal_entries WHERE reversed_entry_id = entry.id) is_reversed
     FROM journal_entries entry
     CROSS JOIN stores store ON store.id = entry.store_id
     LEFT JOIN document_revisions cause ON cause.id = entry.cause_revision_id
     WHERE ${sourceId ? MATCHES_SOURCE : MATCHES_FILTERS}
       AND (+entry.business_date, entry.created_at, entry.sign, entry.id)
           < ($businessDate, $createdAt, $sign, $id)
     ORDER BY entry.business_date DESC, entry.created_at DESC, entry.sign DESC, entry.id DESC
     LIMIT ${PAGE_SIZE}`,
    { accountId, storeId, sourceId, fromDate, ...position },
  );
};

const attachLines = async (reader, entries) => {
  const lines = await reader.all(
    `SELECT entry_id, account_id, account.name, debit_paise, credit_paise
     FROM journal_lines CROSS JOIN accounts account ON account.id = account_id
     WHERE entry_id IN (SELECT value FROM json_each(?)) ORDER BY debit_paise = 0, line_index`,
    [entries.map((entry) => entry.id)],
  );
  const linesByEntryId = groupBy(lines, (line) => line.entryId);
  return entries.map((entry) => ({ ...entry, lines: linesByEntryId.get(entry.id) }));
};

/**
 * Returns a page of journal entries, newest first, each with its `lines` (debits first) and its
 * `document`.
 * @param {{ fromDate?: string, toDate?: string, accountId?: string, storeId?: string,
 *   sourceId?: string, cursor?: object }} [input] `sourceId` selects every entry of one document
 *   and overrides the other filters.
 */
export const listJournalEntries = (context, input = {}) =>
  runRead(context, PERMISSIONS.manageBusiness, async (reader) => {
    const { sourceId, cursor } = input;
    const entries = await listEntries(reader, sourceId ? { sourceId, cursor } : input);
    const rows = await attachLines(reader, await attachDocuments(reader, entries));
    return createPage(rows, ({ businessDate, createdAt, sign, id }) => ({
      businessDate,
      createdAt,
      sign,
      id,
    }));
  });

/**
 * Returns the accounts that have postings, with the figures that the trial balance shows for them.
 * @param {{ fromDate?: string, toDate?: string, storeId?: string }} input
 */
export const listJournalAccounts = (context, input) =>
  runRead(context, PERMISSIONS.manageBusiness, async (reader) =>
    (await listYearMovements(reader, input)).filter((row) => row.accountId),
  );
