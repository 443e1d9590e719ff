/** Returns each row as an array of the named fields, so that an expected table reads as one. */
export const pickFields = (rows, ...fieldNames) =>
  rows.map((row) => fieldNames.map((name) => row[name]));
