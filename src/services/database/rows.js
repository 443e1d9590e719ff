// Every local write to a synced table goes through `insertRows` or `updateRow`, which append the
// stored rows to the change log in the same transaction. Table and property names come from code,
// never from input.
import { convertToSnakeCase } from "./columns";
import { EDITABLE_TABLES } from "./tables";

/** Appends one change log row for each of `rows`, under `transaction.transactionId`. */
const logRows = (transaction, tableName, rows) =>
  transaction.run(
    `INSERT INTO change_log (transaction_id, table_name, payload, created_at)
     SELECT ?, ?, value, ? FROM json_each(?)`,
    [transaction.transactionId, tableName, transaction.now, rows],
  );

/**
 * Inserts rows that each device derives for itself, without logging them.
 * @returns {Promise<object[]>} The stored rows, with defaults filled in.
 */
export const insertUnloggedRows = (transaction, tableName, rows) => {
  const propertyNames = [...new Set(rows.flatMap(Object.keys))];
  const placeholders = `(${propertyNames.map(() => "?").join(", ")})`;
  transaction.markChanged();
  return transaction.all(
    `INSERT INTO ${tableName} (${propertyNames.map(convertToSnakeCase).join(", ")})
     VALUES ${rows.map(() => placeholders).join(", ")} RETURNING *`,
    rows.flatMap((row) => propertyNames.map((name) => row[name])),
  );
};

/**
 * Inserts and logs up to 1,000 rows in two statements. Editable rows get their edit stamp.
 * @returns {Promise<object[]>} The stored rows, with defaults filled in.
 */
export const insertRows = async (transaction, tableName, rows) => {
  if (rows.length === 0) return [];
  const editStamp = EDITABLE_TABLES.includes(tableName)
    ? { updatedAt: transaction.now, updatedByDeviceId: transaction.device.id }
    : {};
  const stampedRows = rows.map((row) => ({ ...row, ...editStamp }));
  const storedRows = await insertUnloggedRows(transaction, tableName, stampedRows);
  await logRows(transaction, tableName, storedRows);
  return storedRows;
};

/** As `insertRows`, for one row. */
export const insertRow = async (transaction, tableName, row) =>
  (await insertRows(transaction, tableName, [row]))[0];

/**
 * Updates and logs an editable row; `{ deletedAt }` deletes it. `updated_at` always increases, so
 * a slow clock cannot make the edit lose to the version that it replaces.
 * @returns {Promise<object>} The stored row.
 */
export const updateRow = async (transaction, tableName, id, changes) => {
  const assignments = Object.keys(changes).map((name) => `${convertToSnakeCase(name)} = ?, `);
  const row = await transaction.get(
    `UPDATE ${tableName}
     SET ${assignments.join("")} updated_at = max(?, updated_at + 1), updated_by_device_id = ?
     WHERE id = ? RETURNING *`,
    [...Object.values(changes), transaction.now, transaction.device.id, id],
  );
  if (!row) throw new Error(`Table ${tableName} has no row with id ${id}`);
  transaction.markChanged();
  await logRows(transaction, tableName, [row]);
  return row;
};
