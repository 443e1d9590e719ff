import { getDateBounds } from "../../utils/periods";
import { runRead } from "../database/runService";
import { PERMISSIONS } from "../permissions";

/**
 * @typedef {object} ReportInput
 * @property {?string} [fromDate] "YYYY-MM-DD", inclusive. Without it, from the first entry.
 * @property {?string} [toDate] "YYYY-MM-DD", inclusive. Without it, to the last entry.
 * @property {?string} [storeId] Without it, all stores.
 */

export const IN_STORE = "($storeId IS NULL OR store_id = $storeId)";
export const IN_SCOPE = `business_date BETWEEN $fromDate AND $toDate AND ${IN_STORE}`;

/**
 * Runs `work(reader, scope)` for an owner. `scope` holds the SQL parameters of `IN_SCOPE`.
 * @param {ReportInput} input
 */
export const runReport = (context, input, work) =>
  runRead(context, PERMISSIONS.manageBusiness, (reader) =>
    work(reader, { ...getDateBounds(input), storeId: input.storeId ?? null }),
  );
