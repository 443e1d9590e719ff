// Each check returns the number of faults that it finds, in one key range or in the whole database.
import { ACCOUNT_IDS } from "../ledger/accounts";
import { DETAIL_TABLES } from "../ledger/documents";
import { buildPostingLines } from "../ledger/postingRules";

const countRows = async (reader, select, parameters) =>
  (await reader.get(`SELECT count(*) count FROM (${select})`, parameters)).count;

/** Counts the journal entries that have no lines, or whose debits and credits differ. */
export const countUnbalancedEntries = (reader, range) =>
  countRows(
    reader,
    `SELECT 1 FROM journal_entries entry WHERE id BETWEEN $firstId AND $lastId
       AND (SELECT sum(debit_paise - credit_paise) FROM journal_lines WHERE entry_id = entry.id)
         IS NOT 0`,
    range,
  );

/** Counts the documents whose entries do not net to the posting of their current revision. */
export const countMispostedDocuments = async (reader, range) => {
  const differences = new Map();
  const addAmount = ({ sourceId, storeId, accountId }, amountPaise) => {
    const key = `${sourceId} ${storeId} ${accountId}`;
    const differencePaise = (differences.get(key)?.differencePaise ?? 0) + amountPaise;
    differences.set(key, { sourceId, differencePaise });
  };

  const postedAmounts = await reader.all(
    `SELECT source_id, store_id, account_id, sum(debit_paise - credit_paise) net_paise
     FROM journal_entries entry JOIN journal_lines ON entry_id = entry.id
     WHERE source_id BETWEEN $firstId AND $lastId GROUP BY 1, 2, 3`,
    range,
  );
  for (const posted of postedAmounts) addAmount(posted, posted.netPaise);

  for (const tableName of new Set(Object.values(DETAIL_TABLES))) {
    const details = await reader.all(
      `SELECT detail.*, source_type, source_id
       FROM current_revisions revision CROSS JOIN ${tableName} detail ON revision_id = revision.id
       WHERE source_id BETWEEN $firstId AND $lastId`,
      range,
    );
    for (const detail of details) {
      const { sourceId, storeId } = detail;
      for (const line of buildPostingLines(detail.sourceType, detail)) {
        addAmount({ sourceId, storeId, ...line }, line.creditPaise - line.debitPaise);
      }
    }
  }

  const faults = [...differences.values()].filter((entry) => entry.differencePaise !== 0);
  return new Set(faults.map((fault) => fault.sourceId)).size;
};

/** Returns 1 if the Receivables balance differs from the sum of the order balances, else 0. */
export const countReceivablesMismatches = (reader) =>
  countRows(
    reader,
    `SELECT 1 WHERE
       (SELECT coalesce(sum(debit_paise - credit_paise), 0) FROM account_totals WHERE account_id = ?)
       <> (SELECT coalesce(sum(balance_paise), 0) FROM order_summaries WHERE balance_paise <> 0)`,
    [ACCOUNT_IDS.receivables],
  );

/**
 * Counts the dates on which the Sales account differs from sales computed without the journal:
 * each invoice revision on its date, less each superseded one on the date of its credit note.
 */
export const countSalesMismatches = (reader) =>
  countRows(
    reader,
    `WITH sales AS MATERIALIZED (
       SELECT business_date, subtotal_paise - discount_paise amount_paise,
              (SELECT max(business_date, min(coalesce(cause.credit_note_date, '')))
               FROM document_revisions cause
               WHERE cause.source_id = revision.source_id AND (cause.is_void
                 OR (cause.created_at, cause.device_id) > (revision.created_at, revision.device_id))
              ) reversal_date
       FROM invoices JOIN document_revisions revision ON revision.id = revision_id
       WHERE source_type = 'invoice'
     )
     SELECT 1 FROM (
       SELECT business_date, amount_paise FROM sales
       UNION ALL SELECT reversal_date, -amount_paise FROM sales WHERE reversal_date IS NOT NULL
       UNION ALL SELECT business_date, debit_paise - credit_paise
         FROM journal_lines JOIN journal_entries entry ON entry.id = entry_id WHERE account_id = ?
     ) GROUP BY business_date HAVING sum(amount_paise) <> 0`,
    [ACCOUNT_IDS.sales],
  );

/** Counts the failures of SQLite's integrity check and foreign key check. */
export const countStorageFaults = async (reader) => {
  const messages = await reader.all("PRAGMA integrity_check");
  const violationCount = await countRows(reader, "SELECT 1 FROM pragma_foreign_key_check");
  return messages.filter((row) => row.integrityCheck !== "ok").length + violationCount;
};

/** Counts the invoice numbers that more than one order has. */
export const countRepeatedInvoiceNumbers = (reader) =>
  countRows(
    reader,
    `SELECT 1 FROM invoices WHERE invoice_series IS NOT NULL
     GROUP BY invoice_series, invoice_sequence HAVING min(order_id) <> max(order_id)`,
  );
