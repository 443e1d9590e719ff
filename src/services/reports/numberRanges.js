import { formatDocumentNumber } from "../orders/numbering";
import { IS_TAX_INVOICE, SELECT_CREDIT_NOTES, selectDailyNumbers } from "./salesQueries";

/**
 * Returns each series of tax invoices, then each series of their credit notes.
 * @returns {Promise<{ isCreditNote: boolean, firstNo: string, lastNo: string,
 *   issuedCount: number }[]>}
 */
export const listNumberRanges = async (reader, scope) => {
  const ranges = await reader.all(
    `WITH notes AS (
       SELECT DISTINCT credit_note_no, length(rtrim(credit_note_no, '0123456789')) separator_index
       FROM (${SELECT_CREDIT_NOTES}) CROSS JOIN invoices USING (revision_id)
       WHERE ${IS_TAX_INVOICE}
     )
     SELECT FALSE is_credit_note, invoice_series series, min(first_sequence) first_sequence,
            max(last_sequence) last_sequence, sum(issued_count) issued_count
     FROM (${selectDailyNumbers(IS_TAX_INVOICE)}) GROUP BY series
     UNION ALL
     SELECT TRUE, series, min(sequence), max(sequence), count(*) FROM (
       SELECT substr(credit_note_no, 1, separator_index - 1) series,
              CAST(substr(credit_note_no, separator_index + 1) AS INTEGER) sequence
       FROM notes
     ) GROUP BY series
     ORDER BY is_credit_note, series`,
    scope,
  );
  return ranges.map(({ isCreditNote, series, firstSequence, lastSequence, issuedCount }) => ({
    isCreditNote,
    firstNo: formatDocumentNumber(series, firstSequence),
    lastNo: formatDocumentNumber(series, lastSequence),
    issuedCount,
  }));
};
