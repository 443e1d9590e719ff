import { compareBy, groupBy, sumBy } from "../../utils/collections";
import { DAY_MS, getDayStartMs } from "../../utils/dates";
import { readRegister } from "../accounts/register";
import { runRead } from "../database/runService";
import { ACCOUNT_IDS } from "../ledger/accounts";
import { PAYMENT_METHODS } from "../payments/paymentRows";
import { hasPermission, PERMISSIONS, requireStoreAccess } from "../permissions";
import { RuleError } from "../RuleError";
import { validateDate } from "../validation";

const sumTakings = (payments) => sumBy(payments, (row) => row.cashPaise + row.bankPaise);

const summarizeOrders = (reader, day) =>
  reader.get(
    `SELECT (SELECT name FROM stores WHERE id = $storeId) store_name,
            count(*) order_count, coalesce(sum(piece_count), 0) piece_count,
            (SELECT coalesce(sum(debit_paise - credit_paise), 0) FROM daily_account_totals
             WHERE business_date = $businessDate AND store_id = $storeId
               AND account_id = $receivables AND source_type = 'invoice') sales_paise
     FROM order_summaries
     WHERE created_at >= $startMs AND created_at < $startMs + ${DAY_MS}
       AND store_id = $storeId AND status IN ('open', 'delivered')`,
    { ...ACCOUNT_IDS, ...day, startMs: getDayStartMs(day.businessDate) },
  );

const summarizeTakings = (payments) => ({
  takingsPaise: sumTakings(payments),
  methods: PAYMENT_METHODS.map((method) => ({
    method,
    amountPaise: sumTakings(payments.filter((payment) => payment.method === method)),
  })),
  people: [...groupBy(payments, (payment) => payment.staffId)]
    .map(([staffId, rows]) => ({
      staffId,
      name: rows[0].staffName,
      amountPaise: sumTakings(rows),
    }))
    .sort(compareBy("name")),
  bankPayments: payments
    .filter((payment) => payment.bankPaise !== 0)
    .map(({ id, createdAt, method, customerName, invoiceNos, bankPaise }) => ({
      id,
      createdAt,
      method,
      customerName,
      invoiceNos,
      amountPaise: bankPaise,
    })),
});

const summarizeExpenses = (expenses) => ({
  expensesPaise: sumBy(expenses, (expense) => expense.amountPaise),
  expenses: expenses.map(({ id, categoryName, note, method, amountPaise }) => ({
    id,
    name: categoryName,
    note,
    paidFrom: method,
    amountPaise,
  })),
});

// Whoever explains a difference writes a later revision, so the name comes from the count itself.
const findClosingCount = (reader, day) =>
  reader.get(
    `SELECT expected_paise, counted_paise, counted_paise - expected_paise difference_paise,
            counted_at, note,
            (SELECT name FROM document_revisions CROSS JOIN staff ON staff.id = staff_id
             WHERE source_id = drawer_count.source_id AND created_at = counted_at) staff_name
     FROM current_drawer_counts drawer_count
     WHERE store_id = $storeId AND business_date = $businessDate AND kind = 'close'
     ORDER BY counted_at DESC, sequence DESC LIMIT 1`,
    day,
  );

/**
 * Returns one store's day: orders, pieces, sales with tax, takings by method and by person, each
 * payment into the bank, expenses, cash and the closing count. Takings are net of refunds, which
 * are negative. Counter staff see today only, and no expense paid from the bank.
 * @param {{ businessDate?: string, storeId?: string }} [input] Default to today and the active store.
 */
export const getDaySummary = (context, input = {}) =>
  runRead(context, PERMISSIONS.useDrawer, async (reader) => {
    const businessDate = validateDate(input.businessDate ?? reader.today, "businessDate");
    const day = { businessDate, storeId: input.storeId ?? reader.storeId };
    const canSeeAccounts = hasPermission(reader.staff, PERMISSIONS.manageBusiness);
    requireStoreAccess(reader, day.storeId);
    if (businessDate !== reader.today && !canSeeAccounts) throw new RuleError("PERMISSION_DENIED");

    const { rows, openingCashPaise, cashInPaise, cashOutPaise, closingCashPaise } =
      await readRegister(reader, day);
    const selectRows = (sourceType) =>
      rows.filter((row) => row.sourceType === sourceType && row.status === "current");
    const expenses = selectRows("expense").filter((row) => canSeeAccounts || row.method === "cash");
    return {
      businessDate,
      ...(await summarizeOrders(reader, day)),
      ...summarizeTakings(selectRows("payment")),
      ...summarizeExpenses(expenses),
      openingCashPaise,
      cashInPaise,
      cashOutPaise,
      closingCashPaise,
      closingCount: await findClosingCount(reader, day),
    };
  });
