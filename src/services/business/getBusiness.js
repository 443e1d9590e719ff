import { runRead } from "../database/runService";
import { PERMISSIONS } from "../permissions";

/** As `getBusiness`, inside a read or a transaction that is already open. */
export const findBusiness = (reader) =>
  reader.get(
    `SELECT id, name, gstin, is_composition, tax_rate_basis_points, invoice_prefix, invoice_footer,
            upi_id, turnaround_days, express_turnaround_days, express_surcharge_basis_points,
            auto_lock_minutes, created_at
     FROM business`,
  );

/** @returns {Promise<?object>} The `business` row without its hashes; null before first run. */
export const getBusiness = (context) => runRead(context, PERMISSIONS.public, findBusiness);
