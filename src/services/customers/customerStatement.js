import { compareBy, groupBy, sumBy } from "../../utils/collections";
import { getDateBounds } from "../../utils/periods";
import { runRead } from "../database/runService";
import { PERMISSIONS } from "../permissions";
import { getCustomerRow } from "./customerRows";

/**
 * @typedef {object} StatementRow
 * @property {string} id
 * @property {string} businessDate
 * @property {"invoice" | "credit_note" | "opening_balance" | "payment" | "refund" | "write_off"
 *   | "round_off"} kind
 * @property {string} orderId
 * @property {string[]} numbers The credit note's number, or the numbers of the invoices concerned.
 * @property {?string} method
 * @property {number} amountPaise Positive when it raises what the customer owes.
 * @property {number} balancePaise The running balance after this row.
 */

/** A corrected invoice keeps the position that it first had on its date. */
const FIRST_POSTED_AT = `(SELECT min(created_at) FROM journal_entries INDEXED BY entries_by_source
  WHERE source_id = entry.source_id AND business_date = entry.business_date)`;

// An invoice and a reversal without a credit note fall into one group and cancel out, so a
// correction within the month shows only its result.
const listCharges = async (reader, customerId) => {
  const rows = await reader.all(
    `SELECT min(entry.id) id, min(entry.business_date) business_date,
            iif(cause.credit_note_no IS NULL, ${FIRST_POSTED_AT}, cause.created_at) created_at,
            summary.order_id, NULL method,
            iif(cause.credit_note_no IS NULL, entry.source_type, 'credit_note') kind,
            coalesce(cause.credit_note_no, invoice.invoice_no) number,
            sum(entry.sign * invoice.total_paise) amount_paise
     FROM order_summaries summary
     CROSS JOIN journal_entries entry ON entry.source_id = summary.order_id
     CROSS JOIN invoices invoice ON invoice.revision_id = entry.revision_id
     LEFT JOIN document_revisions cause ON cause.id = entry.cause_revision_id
     WHERE summary.customer_id = $customerId AND invoice.customer_id = $customerId
     GROUP BY entry.revision_id, cause.credit_note_no HAVING amount_paise <> 0
     ORDER BY amount_paise > 0, invoice.invoice_sequence`,
    { customerId },
  );
  return rows.map(({ number, ...row }) => ({ ...row, numbers: number ? [number] : [] }));
};

const buildPaymentRows = (payments) => {
  const { sourceId, businessDate, createdAt, orderId, kind, method } = payments[0];
  const numbers = payments.flatMap((payment) => payment.invoiceNo ?? []);
  const shared = { businessDate, createdAt, orderId, numbers };
  const sumSigned = (propertyName) =>
    sumBy(payments, (payment) => payment[propertyName] * (kind === "refund" ? 1 : -1));
  return [
    {
      ...shared,
      id: sourceId,
      kind,
      method,
      amountPaise: sumSigned("amountPaise"),
    },
    {
      ...shared,
      id: `${sourceId}/round_off`,
      kind: "round_off",
      method: null,
      amountPaise: sumSigned("roundOffPaise"),
    },
  ].filter((row) => row.amountPaise !== 0);
};

// A refund that is due will undo its order's rounding, so that rounding is not the customer's money.
const listSettlements = async (reader, customerId) => {
  const payments = await reader.all(
    `SELECT payment.source_id, payment.payment_group_id, payment.business_date, payment.created_at,
            payment.kind, payment.method, payment.amount_paise, summary.order_id, summary.invoice_no,
            iif(summary.refund_due_paise > 0, 0, payment.round_off_paise) round_off_paise
     FROM order_summaries summary
     CROSS JOIN current_payments payment ON payment.order_id = summary.order_id
     WHERE summary.customer_id = ? ORDER BY payment.kind, summary.created_at, summary.invoice_no`,
    [customerId],
  );
  const groups = groupBy(payments, (payment) => payment.paymentGroupId ?? payment.sourceId);
  return [...groups.values()].flatMap(buildPaymentRows);
};

const isCharge = ({ kind }) => kind === "invoice" || kind === "opening_balance";

const addRunningBalances = (rows) => {
  let balancePaise = 0;
  return rows.map((row) => {
    balancePaise += row.amountPaise;
    return { ...row, balancePaise };
  });
};

/**
 * Returns a customer's account over all stores, oldest first. Voided payments are left out. Up to
 * today, `closingPaise` is what the customer owes less any refund due to them. `creditedPaise` is
 * net of refunds.
 * @param {{ customerId: string, fromDate?: string, toDate?: string }} input Inclusive dates.
 * @returns {Promise<{ customer: object, fromDate: ?string, toDate: ?string, openingPaise: number,
 *   chargedPaise: number, creditedPaise: number, closingPaise: number, rows: StatementRow[] }>}
 */
export const getCustomerStatement = (context, { customerId, fromDate = null, toDate = null }) =>
  runRead(context, PERMISSIONS.serveCustomers, async (reader) => {
    const customer = await getCustomerRow(reader, customerId);
    const history = [
      ...(await listCharges(reader, customerId)),
      ...(await listSettlements(reader, customerId)),
    ].sort(compareBy("businessDate", "createdAt"));

    const bounds = getDateBounds({ fromDate, toDate });
    const rows = addRunningBalances(history).filter(
      (row) => row.businessDate >= bounds.fromDate && row.businessDate <= bounds.toDate,
    );
    const earlierRows = history.filter((row) => row.businessDate < bounds.fromDate);
    const openingPaise = sumBy(earlierRows, (row) => row.amountPaise);
    const chargedPaise = sumBy(rows, (row) => (isCharge(row) ? row.amountPaise : 0));
    const creditedPaise = sumBy(rows, (row) => (isCharge(row) ? 0 : -row.amountPaise));
    const closingPaise = openingPaise + chargedPaise - creditedPaise;
    return {
      customer,
      fromDate,
      toDate,
      openingPaise,
      chargedPaise,
      creditedPaise,
      closingPaise,
      rows,
    };
  });
