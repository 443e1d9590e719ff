// An invoice stores the buyer's details. A correction replaces them with the customer's current
// ones, which is how a GSTIN that was given late reaches an issued invoice.
import { getPlaceOfSupply, isInterState } from "../tax/gst";

/** Returns the `invoices` columns that come from a `customers` row. */
export const buildBuyerColumns = (customer, sellerGstin) => ({
  customerId: customer.id,
  buyerName: customer.name,
  buyerPhone: customer.phone,
  buyerAddress: customer.address,
  buyerGstin: customer.gstin,
  placeOfSupply: getPlaceOfSupply({ sellerGstin, buyerGstin: customer.gstin }),
});

/**
 * Compares an `invoices` row with the one that a correction for `customer` would issue.
 * @returns {?{ correctedInvoice: object, hasGstinChanged: boolean, hasTaxSplitChanged: boolean }}
 *   Null if the buyer's details stay the same.
 */
export const findBuyerChange = (invoice, customer) => {
  const columns = buildBuyerColumns(customer, invoice.sellerGstin);
  if (Object.keys(columns).every((name) => columns[name] === invoice[name])) return null;

  const correctedInvoice = { ...invoice, ...columns };
  return {
    correctedInvoice,
    hasGstinChanged: columns.buyerGstin !== invoice.buyerGstin,
    hasTaxSplitChanged:
      invoice.taxRateBasisPoints > 0 && isInterState(correctedInvoice) !== isInterState(invoice),
  };
};
