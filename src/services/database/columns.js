// Columns are snake_case in SQL and camelCase in JavaScript. Columns named is_*, has_* or can_*
// are booleans, and those in JSON_COLUMNS are arrays.
export const JSON_COLUMNS = new Set(["tag_codes", "revoked_event_ids"]);
export const BOOLEAN_COLUMN = /^(is|has|can)_/;

/** Every statement converts its column names, and the code uses only a few hundred of them. */
const memoize = (compute) => {
  const results = new Map();
  return (name) => {
    if (!results.has(name)) results.set(name, compute(name));
    return results.get(name);
  };
};

/** Converts a column name to a property name: "order_id" gives "orderId". */
export const convertToCamelCase = (name) =>
  name.replace(/_([a-z0-9])/g, (match, character) => character.toUpperCase());

export const convertToSnakeCase = memoize((name) =>
  name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`),
);

const getDecoder = (column) => {
  if (BOOLEAN_COLUMN.test(column)) return Boolean;
  return JSON_COLUMNS.has(column) ? JSON.parse : (value) => value;
};

const describeColumn = memoize((name) => ({
  name,
  propertyName: convertToCamelCase(name),
  decode: getDecoder(name),
}));

/** Converts the rows of one result set to their JavaScript form. */
export const decodeRows = (rows) => {
  const columns = Object.keys(rows[0] ?? {}).map(describeColumn);
  return rows.map((row) => {
    const decodedRow = {};
    for (const { name, propertyName, decode } of columns) {
      decodedRow[propertyName] = decode(row[name]);
    }
    return decodedRow;
  });
};

/** Converts a JavaScript value to one that SQLite can bind; arrays and objects become JSON. */
export const encodeValue = (value) => {
  if (value === undefined || value === null) return null;
  if (typeof value === "boolean") return Number(value);
  return typeof value === "object" ? JSON.stringify(value) : value;
};
