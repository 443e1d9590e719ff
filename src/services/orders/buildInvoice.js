import { sumBy } from "../../utils/collections";
import { BASIS_POINTS_PER_WHOLE, THOUSANDTHS_PER_UNIT } from "../../utils/decimal";
import { allocatePaise } from "../../utils/money";
import { getCustomerRow } from "../customers/customerRows";
import { splitLineTaxes } from "../tax/gst";
import { validateAmount, validateInteger } from "../validation";
import { assignTagCodes } from "./assignTagCodes";
import { EXPRESS_SERVICE } from "./expressService";
import { buildBuyerColumns } from "./invoiceBuyer";
import { validateDiscount } from "./invoiceRules";
import { calculateLineAmount, calculateOrderTotals } from "./invoiceTotals";
import { resolveOrderLines } from "./orderLines";

const buildSurchargeLine = (surchargePaise) => ({
  serviceId: EXPRESS_SERVICE.id,
  serviceName: EXPRESS_SERVICE.name,
  sac: EXPRESS_SERVICE.sac,
  unit: EXPRESS_SERVICE.unit,
  quantityThousandths: THOUSANDTHS_PER_UNIT,
  unitPricePaise: surchargePaise,
  listPricePaise: surchargePaise,
  pieceCount: 0,
  note: "",
  tagCodes: [],
});

const calculateValidTotals = (lines, input, terms) => {
  const discountPaise = validateAmount(input.discountPaise ?? 0, "discount");
  const discountBasisPoints = validateInteger(
    input.discountBasisPoints ?? 0,
    { minimum: 0, maximum: BASIS_POINTS_PER_WHOLE },
    "discount",
  );
  const totals = calculateOrderTotals({ ...terms, lines, discountPaise, discountBasisPoints });
  const { subtotalPaise, totalPaise } = totals;
  validateAmount(Math.max(subtotalPaise, totalPaise), "lines");
  validateDiscount(discountPaise, subtotalPaise);
  return totals;
};

/** Spreads the discount and the tax over the lines, so that revenue by service adds up exactly. */
const allocateToLines = (lines, invoice) => {
  const amounts = lines.map(calculateLineAmount);
  const discounts = allocatePaise(invoice.discountPaise, amounts);
  const taxableAmounts = amounts.map((amountPaise, index) => amountPaise - discounts[index]);
  const taxes = allocatePaise(invoice.taxPaise, taxableAmounts);
  const taxSplits = splitLineTaxes(taxes, invoice);
  return lines.map((line, lineIndex) => ({
    ...line,
    ...taxSplits[lineIndex],
    lineIndex,
    amountPaise: amounts[lineIndex],
    discountPaise: discounts[lineIndex],
    taxPaise: taxes[lineIndex],
  }));
};

const calculateBelowListAmount = (line) =>
  calculateLineAmount({
    quantityThousandths: line.quantityThousandths,
    unitPricePaise: Math.max(line.listPricePaise - line.unitPricePaise, 0),
  });

/**
 * Validates and prices an order's input. Writes nothing.
 * @param {{ orderId: string, input: object, terms: object, invoicedLines?: object[] }} order
 *   `terms` holds the invoice's seller details and rates; see `invoiceTerms.js`.
 * @returns {Promise<{ invoice: object, lines: object[], assignedCodes: Map<string, string>,
 *   customer: object }>} An `invoices` row without number and date, and its `order_lines` rows
 *   without `revisionId`.
 */
export const buildInvoice = async (reader, { orderId, input, terms, invoicedLines = [] }) => {
  const customer = await getCustomerRow(reader, input.customerId);
  const resolvedLines = await resolveOrderLines(reader, input.lines, invoicedLines);
  const rates = {
    taxRateBasisPoints: terms.taxRateBasisPoints,
    expressSurchargeBasisPoints: input.isExpress ? terms.expressSurchargeBasisPoints : null,
  };
  const { surchargePaise, ...totals } = calculateValidTotals(resolvedLines, input, rates);
  const { lines, assignedCodes } = await assignTagCodes(reader, orderId, resolvedLines);
  if (surchargePaise > 0) lines.push(buildSurchargeLine(surchargePaise));

  const invoice = {
    ...terms,
    ...rates,
    ...totals,
    orderId,
    ...buildBuyerColumns(customer, terms.sellerGstin),
    belowListPaise: sumBy(lines, calculateBelowListAmount),
  };
  return { invoice, lines: allocateToLines(lines, invoice), assignedCodes, customer };
};
