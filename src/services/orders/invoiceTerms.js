// An invoice stores its terms, the seller's details and rates, so no later setting can change it.
import { RuleError } from "../RuleError";
import { getChargedTaxRate } from "../tax/gst";

/** Returns the terms on which a store issues invoices today, as `invoices` columns. */
export const getCurrentTerms = async (reader, storeId) => {
  const terms = await reader.get(
    `SELECT store.id store_id, store.name store_name, store.address store_address,
            store.phone store_phone, business.name seller_name, business.gstin seller_gstin,
            business.is_composition, business.tax_rate_basis_points,
            business.express_surcharge_basis_points, business.invoice_footer footer
     FROM business, stores store WHERE store.id = ? AND NOT store.is_archived
       AND store.deleted_at IS NULL`,
    [storeId],
  );
  if (!terms) throw new RuleError("STORE_UNAVAILABLE");
  return { ...terms, taxRateBasisPoints: getChargedTaxRate(terms) };
};

/** Returns the terms of an issued invoice. If it was not express, today's surcharge applies. */
export const getInvoicedTerms = (reader, revisionId) =>
  reader.get(
    `SELECT store_id, store_name, store_address, store_phone, seller_name, seller_gstin, footer,
            invoice.is_composition, invoice.tax_rate_basis_points,
            coalesce(invoice.express_surcharge_basis_points,
                     business.express_surcharge_basis_points) express_surcharge_basis_points
     FROM business, invoices invoice WHERE revision_id = ?`,
    [revisionId],
  );
