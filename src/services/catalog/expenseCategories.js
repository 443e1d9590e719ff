// An expense category is an expense account that is not built in.
import { getExistingRow, requireUnusedName } from "../business/settingsRows";
import { createId } from "../database/ids";
import { insertRows, updateRow } from "../database/rows";
import { runRead, runWrite } from "../database/runService";
import { PERMISSIONS } from "../permissions";
import { RuleError } from "../RuleError";
import { validateName } from "../validation";

const FIRST_CATEGORY_CODE = 5001;

const STARTER_CATEGORY_NAMES = [
  "Rent",
  "Salaries",
  "Electricity",
  "Detergent",
  "Water",
  "Gas and coal",
  "Packing",
  "Transport",
  "Repairs",
  "Tea and snacks",
  "Other",
];

const insertCategories = async (transaction, names) => {
  const { nextCode } = await transaction.get(
    "SELECT coalesce(max(code + 1), ?) next_code FROM accounts WHERE NOT is_built_in",
    [FIRST_CATEGORY_CODE],
  );
  const rows = names.map((name, index) => ({
    id: createId(transaction),
    code: String(nextCode + index),
    name,
    type: "expense",
  }));
  return insertRows(transaction, "accounts", rows);
};

const requireCategory = async (reader, accountId) => {
  const account = await getExistingRow(reader, "accounts", accountId);
  if (account.isBuiltIn) throw new RuleError("CHOICE_REQUIRED", {}, "accountId");
};

/** Inserts the expense categories that a new business starts with. */
export const insertStarterExpenseCategories = (transaction) =>
  insertCategories(transaction, STARTER_CATEGORY_NAMES);

/**
 * @param {{ shouldIncludeArchived?: boolean }} [input]
 * @returns {Promise<{ id: string, name: string, isArchived: boolean }[]>} In order of creation;
 *   `id` is an account id.
 */
export const listExpenseCategories = (context, { shouldIncludeArchived = false } = {}) =>
  runRead(context, PERMISSIONS.useDrawer, (reader) =>
    reader.all(
      `SELECT id, name, is_archived FROM accounts
       WHERE NOT is_built_in AND deleted_at IS NULL AND (? OR NOT is_archived) ORDER BY code, id`,
      [shouldIncludeArchived],
    ),
  );

/**
 * @param {{ name: string }} input
 * @returns {Promise<object>} The `accounts` row.
 */
export const createExpenseCategory = (context, input) =>
  runWrite(context, PERMISSIONS.manageBusiness, async (transaction) => {
    const name = validateName(input.name);
    await requireUnusedName(transaction, "accounts", { name });
    return (await insertCategories(transaction, [name]))[0];
  });

/**
 * Renames a category. Saving an archived category restores it.
 * @param {{ accountId: string, name: string }} input
 * @returns {Promise<object>} The `accounts` row.
 */
export const updateExpenseCategory = (context, { accountId, ...input }) =>
  runWrite(context, PERMISSIONS.manageBusiness, async (transaction) => {
    await requireCategory(transaction, accountId);
    const name = validateName(input.name);
    await requireUnusedName(transaction, "accounts", { id: accountId, name });
    return updateRow(transaction, "accounts", accountId, { name, isArchived: false });
  });

/**
 * Archives a category that has expenses and deletes one that has none. Refuses the last category.
 * @param {{ accountId: string }} input
 * @returns {Promise<{ hasHistory: boolean }>}
 */
export const removeExpenseCategory = (context, { accountId }) =>
  runWrite(context, PERMISSIONS.manageBusiness, async (transaction) => {
    await requireCategory(transaction, accountId);
    const { hasHistory, hasOtherCategory } = await transaction.get(
      `SELECT EXISTS (SELECT 1 FROM account_totals WHERE account_id = $accountId) has_history,
              EXISTS (SELECT 1 FROM accounts WHERE NOT is_built_in AND NOT is_archived
                        AND id <> $accountId) has_other_category`,
      { accountId },
    );
    if (!hasOtherCategory) throw new RuleError("LAST_EXPENSE_CATEGORY");
    const deletedAt = hasHistory ? null : transaction.now;
    await updateRow(transaction, "accounts", accountId, { isArchived: true, deletedAt });
    return { hasHistory };
  });
