import { addDays } from "../../utils/dates";
import { runWrite } from "../database/runService";
import { correctCashDocument, createCashDocument, voidCashDocument } from "../drawer/cashDocuments";
import { MONEY_ACCOUNTS } from "../ledger/accounts";
import { hasPermission, PERMISSIONS, requireStoreAccess } from "../permissions";
import { RuleError } from "../RuleError";
import {
  validateChoice,
  validateNote,
  validatePastDate,
  validatePositiveAmount,
} from "../validation";

/**
 * @typedef {object} ExpenseInput
 * @property {string} accountId The expense category.
 * @property {number} amountPaise
 * @property {"cash" | "bank"} paidFrom
 * @property {string} [businessDate] "YYYY-MM-DD", not in the future. Defaults to today.
 * @property {string} [note]
 */

const validateExpense = async (reader, input) => {
  const amountPaise = validatePositiveAmount(input.amountPaise);
  const category = await reader.get(
    `SELECT id FROM accounts
     WHERE id = ? AND type = 'expense' AND NOT is_built_in AND deleted_at IS NULL`,
    [input.accountId],
  );
  if (!category) throw new RuleError("CHOICE_REQUIRED", {}, "accountId");
  return {
    accountId: category.id,
    amountPaise,
    paidFrom: validateChoice(input.paidFrom, MONEY_ACCOUNTS, "paidFrom"),
    businessDate: validatePastDate(input.businessDate ?? reader.today, reader.today),
    note: validateNote(input.note),
  };
};

// An older entry would lower today's expected cash from a register that the owner no longer reads.
const requirePettyCash = ({ paidFrom, businessDate }, today) => {
  if (paidFrom === "bank") throw new RuleError("PERMISSION_DENIED");
  if (businessDate < addDays(today, -1)) {
    throw new RuleError("PETTY_CASH_TOO_OLD", {}, "businessDate");
  }
};

/**
 * Records an expense. Counter staff with the drawer permission may record only cash that was paid
 * today or yesterday.
 * @param {ExpenseInput & { storeId?: string }} input `storeId` defaults to the active store.
 * @returns {Promise<object>} The `expenses` row; its `sourceId` is the `expenseId`.
 */
export const recordExpense = (context, input) =>
  runWrite(context, PERMISSIONS.useDrawer, async (transaction) => {
    const storeId = input.storeId ?? transaction.storeId;
    requireStoreAccess(transaction, storeId);
    const detail = { ...(await validateExpense(transaction, input)), storeId };
    if (!hasPermission(transaction.staff, PERMISSIONS.manageBusiness)) {
      requirePettyCash(detail, transaction.today);
    }
    return createCashDocument(transaction, { sourceType: "expense", detail }, input);
  });

/** @param {ExpenseInput & { expenseId: string, reason: string }} input */
export const correctExpense = (context, input) =>
  runWrite(context, PERMISSIONS.manageBusiness, async (transaction) => {
    const detail = await validateExpense(transaction, input);
    const document = { sourceType: "expense", sourceId: input.expenseId, detail };
    return correctCashDocument(transaction, document, input);
  });

/** @param {{ expenseId: string, reason: string }} input */
export const voidExpense = (context, input) =>
  runWrite(context, PERMISSIONS.manageBusiness, (transaction) =>
    voidCashDocument(transaction, { sourceType: "expense", sourceId: input.expenseId }, input),
  );
