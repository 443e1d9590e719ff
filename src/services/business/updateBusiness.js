import { updateRow } from "../database/rows";
import { runWrite } from "../database/runService";
import { PERMISSIONS } from "../permissions";
import { RuleError } from "../RuleError";
import { validateBusinessSettings } from "./businessFields";
import { findBusiness } from "./getBusiness";

/** A tax invoice must show the seller's address. */
const requireStoreAddresses = async (reader) => {
  const store = await reader.get(
    "SELECT id store_id, name store_name FROM stores WHERE address = '' AND NOT is_archived",
  );
  if (store) throw new RuleError("GSTIN_NEEDS_STORE_ADDRESS", store, "gstin");
};

/**
 * Changes the given settings and keeps the others. Issued invoices are not affected.
 * @param {{ name?: string, gstin?: string, isComposition?: boolean, taxRateBasisPoints?: number,
 *   invoicePrefix?: string, invoiceFooter?: string, upiId?: string, turnaroundDays?: number,
 *   expressTurnaroundDays?: number, expressSurchargeBasisPoints?: number,
 *   autoLockMinutes?: number }} changes
 * @returns {Promise<object>} As `getBusiness`.
 */
export const updateBusiness = (context, changes) =>
  runWrite(context, PERMISSIONS.manageBusiness, async (transaction) => {
    const business = await findBusiness(transaction);
    const settings = validateBusinessSettings({ ...business, ...changes });
    if (settings.gstin && settings.gstin !== business.gstin)
      await requireStoreAddresses(transaction);
    await updateRow(transaction, "business", business.id, settings);
    return { ...business, ...settings };
  });
