import { sumFields } from "../../utils/collections";
import { SELECT_CREDIT_NOTES, selectDailyNumbers } from "./salesQueries";
import { IN_SCOPE, runReport } from "./scope";

const DAY_FIELDS = ["invoiceCount", "creditNoteCount", "taxablePaise", "taxPaise", "totalPaise"];

/**
 * Returns sales net of credit notes, for each day that has a document and in total.
 * @param {import("./scope").ReportInput} [input]
 * @returns {Promise<{ days: object[], totals: { invoiceCount: number, creditNoteCount: number,
 *   taxablePaise: number, taxPaise: number, totalPaise: number } }>} A day has `businessDate` and
 *   the fields of `totals`.
 */
export const getSalesReport = (context, input = {}) =>
  runReport(context, input, async (reader, scope) => {
    const days = await reader.all(
      `SELECT business_date, sum(invoice_count) invoice_count,
              sum(credit_note_count) credit_note_count, sum(taxable_paise) taxable_paise,
              sum(tax_paise) tax_paise, sum(taxable_paise + tax_paise) total_paise
       FROM (
         SELECT business_date, 0 invoice_count, 0 credit_note_count,
                sum(taxable_paise) taxable_paise, sum(cgst_paise + sgst_paise + igst_paise) tax_paise
         FROM daily_sales WHERE ${IN_SCOPE} GROUP BY business_date
         UNION ALL SELECT business_date, issued_count, 0, 0, 0 FROM (${selectDailyNumbers("TRUE")})
         UNION ALL SELECT business_date, 0, 1, 0, 0 FROM (${SELECT_CREDIT_NOTES})
       ) GROUP BY business_date ORDER BY business_date`,
      scope,
    );
    return { days, totals: sumFields(days, DAY_FIELDS) };
  });
