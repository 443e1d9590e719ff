// Rules shared by the named rows that the owner edits: stores, staff, services, garment types and
// expense categories. `tableName` comes from code, never from input.
import { RuleError } from "../RuleError";

/** Returns a row by id; throws RECORD_DELETED if it is deleted or unknown. */
export const getExistingRow = async (reader, tableName, id) => {
  const row = await reader.get(`SELECT * FROM ${tableName} WHERE id = ? AND deleted_at IS NULL`, [
    id,
  ]);
  if (!row) throw new RuleError("RECORD_DELETED");
  return row;
};

/** Throws NAME_IN_USE if a row other than `id` has `name`, in any letter case. */
export const requireUnusedName = async (reader, tableName, { id, name }) => {
  const duplicate = await reader.get(
    `SELECT name FROM ${tableName}
     WHERE name = ? COLLATE NOCASE AND id IS NOT ? AND deleted_at IS NULL`,
    [name, id],
  );
  if (duplicate) throw new RuleError("NAME_IN_USE", duplicate, "name");
};
