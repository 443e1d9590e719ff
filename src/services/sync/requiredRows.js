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

const findRequiredRow = (reader, { tableName, condition }) =>
  reader.get(`SELECT id FROM ${tableName} WHERE ${condition} ORDER BY id LIMIT 1`);

/** Tells whether the database has an owner and an active store. */
export const hasRequiredRows = async (reader) => {
  for (const required of REQUIRED_ROWS) {
    if (!(await findRequiredRow(reader, required))) return false;
  }
  return true;
};

/** Of the `rows` that once met the requirement, finds the one that was changed last. */
const findLastRemovedRow = (transaction, { tableName, changes }, rows) => {
  const meetsRequirement = (row) =>
    Object.entries(changes).every(([name, value]) => row[name] === value);
  return transaction.get(
    `SELECT id FROM ${tableName} WHERE id IN (SELECT value FROM json_each(?))
     ORDER BY updated_at DESC, id LIMIT 1`,
    [rows.filter(meetsRequirement).map(({ id }) => id)],
  );
};

/** Runs `mergeTable()`, which merges `rows` into `tableName`, and keeps a required row. */
export const keepRequiredRow = async (transaction, { tableName, rows }, mergeTable) => {
  const required = REQUIRED_ROWS.find((entry) => entry.tableName === tableName);
  if (!required) return mergeTable();

  const previousRow = await findRequiredRow(transaction, required);
  const result = await mergeTable();
  if (await findRequiredRow(transaction, required)) return result;

  // A joining device has no previous row: it may merge a row and its removal together.
  const row = previousRow ?? (await findLastRemovedRow(transaction, required, rows));
  if (row) await updateRow(transaction, tableName, row.id, required.changes);
  return result;
};
