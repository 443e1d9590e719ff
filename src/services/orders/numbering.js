export const CREDIT_NOTE_PREFIX = "CN";

/**
 * Returns the text before a document's number, such as "KL-MG". `deviceCode` is "" on the device
 * that created the business, and keeps the series of every other device apart.
 */
export const formatSeries = (prefix, storeCode, deviceCode) =>
  `${prefix}-${storeCode}${deviceCode}`;

/** Returns a whole document number, such as "KL-MG-1042". */
export const formatDocumentNumber = (series, sequence) => `${series}-${sequence}`;

/** @returns {Promise<{ invoiceNo: string, invoiceSeries: string, invoiceSequence: number }>} */
export const getNextInvoiceNumber = async (reader, storeId) => {
  const { invoicePrefix, code } = await reader.get(
    "SELECT invoice_prefix, code FROM business, stores WHERE stores.id = ?",
    [storeId],
  );
  const invoiceSeries = formatSeries(invoicePrefix, code, reader.device.code);
  const { invoiceSequence } = await reader.get(
    `SELECT coalesce(max(invoice_sequence), 0) + 1 invoice_sequence
     FROM invoices WHERE invoice_series = ?`,
    [invoiceSeries],
  );
  const invoiceNo = formatDocumentNumber(invoiceSeries, invoiceSequence);
  return { invoiceNo, invoiceSeries, invoiceSequence };
};

/** @returns {Promise<{ creditNoteNo: string, creditNoteDate: string }>} Dated today. */
export const getNextCreditNote = async (reader, storeId) => {
  const { code } = await reader.get("SELECT code FROM stores WHERE id = ?", [storeId]);
  const series = formatSeries(CREDIT_NOTE_PREFIX, code, reader.device.code);
  const { sequence } = await reader.get(
    `SELECT coalesce(max(CAST(substr(credit_note_no, length($series) + 2) AS INTEGER)), 0) + 1 sequence
     FROM document_revisions
     WHERE credit_note_date IS NOT NULL AND credit_note_no GLOB $series || '-*'`,
    { series },
  );
  return { creditNoteNo: formatDocumentNumber(series, sequence), creditNoteDate: reader.today };
};
