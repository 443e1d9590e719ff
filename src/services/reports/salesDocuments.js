import { addDays } from "../../utils/dates";
import { PAGE_SIZE } from "../database/paging";
import { getSalesReport } from "./sales";
import { IS_TAX_INVOICE, SELECT_CREDIT_NOTES, SELECT_INVOICES } from "./salesQueries";
import { IN_SCOPE, runReport } from "./scope";

/**
 * @typedef {import("./scope").ReportInput & { isB2b?: boolean }} SalesDocumentInput `isB2b` keeps
 *   only the tax invoices to customers with a GSTIN, and their credit notes.
 *
 * @typedef {object} SalesDocument An invoice, or a credit note with negative amounts.
 * @property {string} businessDate
 * @property {string} documentNo
 * @property {boolean} isCreditNote
 * @property {string} invoiceNo For a credit note, the invoice that it reverses; also `invoiceDate`.
 * @property {number} totalPaise Also `taxablePaise`, `taxPaise` and the three parts of the GST.
 * @property {number} dayTotalPaise The sum of `totalPaise` over the documents of its day.
 */

const BATCH_DOCUMENT_COUNT = 500;
const MATCHES_B2B = `(NOT $isB2b OR buyer_gstin IS NOT NULL AND ${IS_TAX_INVOICE})`;

// An invoice from a seller without a GSTIN shows its tax unsplit.
const selectTaxPart = (column) => `iif(seller_gstin IS NULL, 0, sign * sum(${column})) ${column}`;

const selectDocuments = (reader, parameters) =>
  reader.all(
    `SELECT revision_id || coalesce(credit_note_no, '') id, order_id, document.business_date,
            coalesce(credit_note_no, invoice_no) document_no,
            credit_note_no IS NOT NULL is_credit_note, invoice_no,
            invoice.business_date invoice_date, store_name, buyer_name, buyer_gstin,
            place_of_supply, tax_rate_basis_points,
            sign * (subtotal_paise - invoice.discount_paise) taxable_paise,
            ${["cgst_paise", "sgst_paise", "igst_paise"].map(selectTaxPart).join(", ")},
            sign * invoice.tax_paise tax_paise, sign * total_paise total_paise,
            sum(sign * total_paise) OVER (PARTITION BY document.business_date) day_total_paise
     FROM (${SELECT_INVOICES} UNION ALL ${SELECT_CREDIT_NOTES}) document
     CROSS JOIN invoices invoice USING (revision_id) CROSS JOIN order_lines USING (revision_id)
     WHERE ${MATCHES_B2B} GROUP BY revision_id, credit_note_no
     ORDER BY document.business_date, length(credit_note_no), credit_note_no, invoice_series,
              invoice_sequence`,
    parameters,
  );

/**
 * Returns a page of invoices and credit notes, the latest day first. A page holds whole days.
 * @param {SalesDocumentInput & { cursor?: string }} [input]
 * @returns {Promise<{ rows: SalesDocument[], nextCursor: ?string }>}
 */
export const listSalesDocuments = (context, { cursor, isB2b = false, ...input } = {}) =>
  runReport(context, input, async (reader, scope) => {
    const parameters = { ...scope, isB2b, toDate: cursor ?? scope.toDate };
    const lastInvoice = await reader.get(
      `SELECT business_date FROM invoices
       WHERE ${IN_SCOPE} AND invoice_series IS NOT NULL AND ${MATCHES_B2B}
       ORDER BY business_date DESC LIMIT 1 OFFSET ${PAGE_SIZE}`,
      parameters,
    );
    const fromDate = lastInvoice?.businessDate ?? scope.fromDate;
    const rows = await selectDocuments(reader, { ...parameters, fromDate });
    return {
      rows: rows.reverse(),
      nextCursor: fromDate > scope.fromDate ? addDays(fromDate, -1) : null,
    };
  });

const splitIntoBatches = (days) => {
  const batches = [];
  let batch;
  for (const { businessDate, invoiceCount, creditNoteCount } of days) {
    if (!batch || batch.documentCount >= BATCH_DOCUMENT_COUNT) {
      batch = { fromDate: businessDate, documentCount: 0 };
      batches.push(batch);
    }
    batch.toDate = businessDate;
    batch.documentCount += invoiceCount + creditNoteCount;
  }
  return batches;
};

/**
 * Passes every document to `onBatch` in date order. Each batch is a read of its own, so memory
 * stays bounded and other actions get their turn in the queue.
 * @param {SalesDocumentInput & { onProgress?: (fraction: number) => void }} input
 * @param {(documents: SalesDocument[]) => Promise<void> | void} onBatch
 */
export const readSalesDocuments = async (context, { isB2b = false, ...input }, onBatch) => {
  const batches = splitIntoBatches((await getSalesReport(context, input)).days);
  for (const [index, batch] of batches.entries()) {
    const documents = await runReport(context, { ...input, ...batch }, (reader, scope) =>
      selectDocuments(reader, { ...scope, isB2b }),
    );
    await onBatch(documents);
    input.onProgress?.((index + 1) / batches.length);
  }
};
