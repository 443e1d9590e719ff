import { getExistingRow } from "../business/settingsRows";
import { updateRow } from "../database/rows";

const ORDER_LINE_COLUMNS = { services: "service_id", garment_types: "garment_type_id" };

/** Returns the `sortOrder` that places a row of `services` or `garment_types` last, or first. */
export const getOuterSortOrder = async (reader, tableName, { shouldSortFirst } = {}) => {
  const { first, last } = await reader.get(
    `SELECT min(sort_order) - 1 first, max(sort_order) + 1 last FROM ${tableName}`,
  );
  return shouldSortFirst ? first : last;
};

/**
 * Deactivates a row of `services` or `garment_types`, and deletes it if no invoice refers to it.
 * @returns {Promise<{ hasHistory: boolean }>}
 */
export const removeCatalogRow = async (transaction, tableName, id) => {
  await getExistingRow(transaction, tableName, id);
  // This scans order_lines. Removal is too rare to justify an index that every order would update.
  const { hasHistory } = await transaction.get(
    `SELECT EXISTS (SELECT 1 FROM order_lines WHERE ${ORDER_LINE_COLUMNS[tableName]} = ?) has_history`,
    [id],
  );
  const deletedAt = hasHistory ? null : transaction.now;
  await updateRow(transaction, tableName, id, { isActive: false, deletedAt });
  return { hasHistory };
};
