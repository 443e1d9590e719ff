// Rules that the order editor applies ahead of the services that enforce them.
import { getMonthStart } from "../../utils/dates";
import { RuleError } from "../RuleError";

/** Returns `discountPaise`, or throws if it exceeds `subtotalPaise`. */
export const validateDiscount = (discountPaise, subtotalPaise) => {
  if (discountPaise > subtotalPaise) {
    throw new RuleError("DISCOUNT_EXCEEDS_SUBTOTAL", { discountPaise, subtotalPaise }, "discount");
  }
  return discountPaise;
};

/**
 * Tells whether a correction made `today` keeps the invoice's number and date. A month's GST
 * return may be filed once the month ends, so its invoices must not change after that.
 */
export const keepsInvoiceNumber = ({ invoiceDate }, today) => invoiceDate >= getMonthStart(today);
