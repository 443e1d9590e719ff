// Services refuse to remove the last owner or store, but two offline devices can each remove a
// different one. The merge that would leave none reinstates one, as a local edit that syncs back.
import { updateRow } from "../database/rows";

const REQUIRED_ROWS = [
  {
    tableName: "staff",
    condition: "role = 'owner' AND deleted_at IS NULL",
    changes: { role: "owner", deletedAt: null },
  },
  {
    tableName: "stores",
    condition: "NOT is_archived AND deleted_at IS NULL",
    changes: { isArchived: false, deletedAt: null },
  },
];

/** Runs `mergeTable()`, which changes `tableName`, and keeps a row that the business requires. */
export const keepRequiredRow = async (transaction, tableName, mergeTable) => {
  const required = REQUIRED_ROWS.find((entry) => entry.tableName === tableName);
  if (!required) return mergeTable();

  const findRow = () =>
    transaction.get(`SELECT id FROM ${tableName} WHERE ${required.condition} ORDER BY id LIMIT 1`);
  const previousRow = await findRow();
  const result = await mergeTable();
  if (previousRow && !(await findRow())) {
    await updateRow(transaction, tableName, previousRow.id, required.changes);
  }
  return result;
};
