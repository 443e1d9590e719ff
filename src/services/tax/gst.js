// India's GST rules, as far as they apply to a laundry.
import { sumBy } from "../../utils/collections";
import { allocatePaise } from "../../utils/money";

export const DEFAULT_GST_RATE_BASIS_POINTS = 1800;

/** Services Accounting Codes, by service category. */
export const SAC_BY_CATEGORY = {
  dry_clean: "999712",
  laundry: "999713",
  pressing: "999714",
  dyeing: "999715",
  other: "999719",
};

/** Union territories without a legislature, where UTGST replaces SGST. */
const UTGST_STATE_CODES = ["04", "26", "31", "35", "38", "97"];

const getStateCode = (gstin) => gstin.slice(0, 2);

/**
 * Returns the rate that a business charges; a composition seller may not collect tax.
 * @returns {number} In basis points.
 */
export const getChargedTaxRate = ({ isComposition, taxRateBasisPoints }) =>
  isComposition ? 0 : taxRateBasisPoints;

/** Returns a registered buyer's state code, else the seller's; null for an unregistered seller. */
export const getPlaceOfSupply = ({ sellerGstin, buyerGstin }) =>
  sellerGstin ? getStateCode(buyerGstin ?? sellerGstin) : null;

/** Tells whether an invoice is charged IGST. */
export const isInterState = ({ sellerGstin, placeOfSupply }) =>
  Boolean(sellerGstin) && placeOfSupply !== getStateCode(sellerGstin);

/** @returns {"SGST" | "UTGST"} The name of the state's half of the tax. */
export const getStateTaxName = (sellerGstin) =>
  UTGST_STATE_CODES.includes(getStateCode(sellerGstin)) ? "UTGST" : "SGST";

/** @returns {"invoice" | "taxInvoice" | "billOfSupply"} What the law calls the document. */
export const getInvoiceKind = ({ sellerGstin, isComposition }) => {
  if (!sellerGstin) return "invoice";
  return isComposition ? "billOfSupply" : "taxInvoice";
};

/**
 * Splits each line's tax. The invoice's CGST is half its tax, rounded up, and SGST is the rest.
 * @param {number[]} lineTaxesPaise
 * @param {{ sellerGstin: ?string, placeOfSupply: ?string }} invoice
 * @returns {{ cgstPaise: number, sgstPaise: number, igstPaise: number }[]}
 */
export const splitLineTaxes = (lineTaxesPaise, invoice) => {
  if (isInterState(invoice)) {
    return lineTaxesPaise.map((igstPaise) => ({ cgstPaise: 0, sgstPaise: 0, igstPaise }));
  }
  const invoiceCgstPaise = Math.ceil(sumBy(lineTaxesPaise, (taxPaise) => taxPaise) / 2);
  return allocatePaise(invoiceCgstPaise, lineTaxesPaise).map((cgstPaise, index) => ({
    cgstPaise,
    sgstPaise: lineTaxesPaise[index] - cgstPaise,
    igstPaise: 0,
  }));
};
