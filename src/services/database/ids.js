// Ids are UUIDs written as 32 hex digits. An order stores about 100 of them in its rows and
// indexes, so hyphens would make the database 6% larger.
import { v5 as createNameBasedUuid, v7 as createTimeOrderedUuid } from "uuid";

/** Part of the stored format: changing it changes every derived id. */
const ID_NAMESPACE = "5b0f6c1e-8d47-4a3b-9e52-7c1a2f4d6e80";

const removeHyphens = (uuid) => uuid.replaceAll("-", "");

/** Returns a new id. UUID version 7 sorts by time, which keeps inserts at the end of each index. */
export const createId = ({ clock, random }) =>
  removeHyphens(createTimeOrderedUuid({ msecs: clock.now(), random: random.getBytes(16) }));

/** Returns the id that every device computes from the same `parts`. */
export const deriveId = (...parts) =>
  removeHyphens(createNameBasedUuid(parts.join("/"), ID_NAMESPACE));

/**
 * Returns `deriveId(kind, key)`, derived again from itself for as long as `isUsed(id)` holds.
 * @param {(id: string) => Promise<boolean>} isUsed
 * @returns {Promise<string>}
 */
export const deriveUnusedId = async (kind, key, isUsed) => {
  let id = deriveId(kind, key);
  while (await isUsed(id)) id = deriveId(kind, id);
  return id;
};
