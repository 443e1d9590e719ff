import { v5 as createNameBasedUuid, v7 as createTimeOrderedUuid } from "uuid";

/** Part of the stored format: changing it changes every derived id. */
const ID_NAMESPACE = "5b0f6c1e-8d47-4a3b-9e52-7c1a2f4d6e80";

/** Returns a new UUID. Version 7 sorts by time, which keeps inserts at the end of each index. */
export const createId = ({ clock, random }) =>
  createTimeOrderedUuid({ msecs: clock.now(), random: random.getBytes(16) });

/** Returns the UUID that every device computes from the same `parts`. */
export const deriveId = (...parts) => createNameBasedUuid(parts.join("/"), ID_NAMESPACE);
