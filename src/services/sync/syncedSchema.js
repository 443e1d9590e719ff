import { groupBy } from "../../utils/collections";
import { isValidDate } from "../../utils/dates";
import { BOOLEAN_COLUMN, convertToCamelCase, JSON_COLUMNS } from "../database/columns";
import { APPEND_ONLY_TABLES, EDITABLE_TABLES } from "../database/tables";

const ID_PATTERN = /^[\w-]{1,64}$/;
/** Above any amount or timestamp, and low enough that sums stay exact and dates can be formatted. */
const MAX_INTEGER = 1e14;
const MAX_TEXT_LENGTH = 10_000;

/** Tells whether `value` has the form of an id or a tag code. Such text is safe in a file path. */
export const isValidId = (value) => typeof value === "string" && ID_PATTERN.test(value);

const VALIDATORS = {
  boolean: (value) => typeof value === "boolean",
  list: (value) => Array.isArray(value) && value.every(isValidId),
  integer: (value) => Number.isInteger(value) && Math.abs(value) <= MAX_INTEGER,
  id: isValidId,
  date: (value) => typeof value === "string" && isValidDate(value),
  text: (value) => typeof value === "string" && value.length <= MAX_TEXT_LENGTH,
};

const getValueKind = ({ name, type }) => {
  if (BOOLEAN_COLUMN.test(name)) return "boolean";
  if (JSON_COLUMNS.has(name)) return "list";
  if (type === "INTEGER") return "integer";
  if (name === "id" || name === "source_id") return "id";
  return name.endsWith("_date") ? "date" : "text";
};

/** Tells whether a value from a batch fits a column of `readSyncedSchema`. */
export const isValidValue = (column, value) =>
  value === null ? column.isNullable : VALIDATORS[column.kind](value);

/**
 * Reads the columns of the synced tables from this database. Every name in sync's SQL comes from
 * here, never from a file.
 * @returns {Promise<Map<string, { name: string, propertyName: string, kind: string,
 *   isNullable: boolean }[]>>} Keyed by table name, each table after those that it references.
 */
export const readSyncedSchema = async ({ database }) => {
  const rows = await database.read((reader) =>
    reader.all(
      `SELECT synced.value table_name, info.name, info.type, NOT info."notnull" is_nullable
       FROM json_each(?) synced, pragma_table_info(synced.value) info
       ORDER BY synced.key, info.cid`,
      [[...EDITABLE_TABLES, ...APPEND_ONLY_TABLES]],
    ),
  );
  const columns = rows.map((row) => ({
    ...row,
    propertyName: convertToCamelCase(row.name),
    kind: getValueKind(row),
  }));
  return groupBy(columns, (column) => column.tableName);
};
