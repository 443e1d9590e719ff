/** Adds up `getValue(item)` over `items`. */
export const sumBy = (items, getValue) => items.reduce((sum, item) => sum + getValue(item), 0);

/** Returns a Map from each `getKey(item)` to its items, in first-seen order. */
export const groupBy = (items, getKey) => {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(item);
  }
  return groups;
};

/**
 * Returns a comparator over the named properties, ascending, with null first. Strings compare by
 * code unit, so the order is the same on every device and in SQLite.
 */
export const compareBy =
  (...propertyNames) =>
  (left, right) => {
    const name = propertyNames.find((propertyName) => left[propertyName] !== right[propertyName]);
    if (!name) return 0;
    if (right[name] === null) return 1;
    return left[name] === null || left[name] < right[name] ? -1 : 1;
  };

/** Returns an object with the sum over `rows` of each of `fieldNames`. */
export const sumFields = (rows, fieldNames) =>
  Object.fromEntries(fieldNames.map((name) => [name, sumBy(rows, (row) => row[name])]));
