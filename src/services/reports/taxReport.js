import { compareBy, groupBy, sumFields } from "../../utils/collections";
import { ACCOUNT_IDS } from "../ledger/accounts";
import { getAccountBalance } from "../ledger/balances";
import { getInvoiceKind, getStateTaxName } from "../tax/gst";
import { listNumberRanges } from "./numberRanges";
import { IN_SCOPE, runReport } from "./scope";

export const TAX_FIELDS = ["taxablePaise", "cgstPaise", "sgstPaise", "igstPaise", "taxPaise"];

const listTaxGroups = async (reader, scope) => {
  const groups = await reader.all(
    `SELECT sac, tax_rate_basis_points, place_of_supply, is_composition, has_buyer_gstin,
            sum(taxable_paise) taxable_paise, sum(cgst_paise) cgst_paise,
            sum(sgst_paise) sgst_paise, sum(igst_paise) igst_paise,
            sum(cgst_paise + sgst_paise + igst_paise) tax_paise
     FROM daily_sales WHERE ${IN_SCOPE} GROUP BY 1, 2, 3, 4, 5`,
    scope,
  );
  return groups.map((group) => {
    // An invoice has a place of supply exactly when its seller has a GSTIN.
    const invoiceKind = getInvoiceKind({ ...group, sellerGstin: group.placeOfSupply });
    const unsplitTax = invoiceKind === "invoice" && { cgstPaise: 0, sgstPaise: 0 };
    return { ...group, invoiceKind, ...unsplitTax };
  });
};

/** Sums `groups` by the named keys, leaving out the sums that are zero throughout. */
const sumByKeys = (groups, ...keyNames) => {
  const sortedGroups = [...groups].sort(compareBy(...keyNames));
  return [...groupBy(sortedGroups, (group) => keyNames.map((name) => group[name]).join()).values()]
    .map((rows) => ({
      ...Object.fromEntries(keyNames.map((name) => [name, rows[0][name]])),
      ...sumFields(rows, TAX_FIELDS),
    }))
    .filter((row) => TAX_FIELDS.some((name) => row[name] !== 0));
};

const buildGstr1 = async (reader, scope, groups) => {
  const numberRanges = await listNumberRanges(reader, scope);
  if (numberRanges.length === 0) return null;

  const sumByState = (hasBuyerGstin) =>
    sumByKeys(
      groups.filter((group) => group.hasBuyerGstin === hasBuyerGstin),
      "placeOfSupply",
      "taxRateBasisPoints",
    );
  return {
    b2bSales: sumByState(true),
    b2cSales: sumByState(false),
    sacTotals: sumByKeys(groups, "hasBuyerGstin", "sac", "taxRateBasisPoints"),
    numberRanges,
  };
};

const getTaxPayable = async (reader, scope, chargedPaise) => {
  const account = { ...scope, accountId: ACCOUNT_IDS.taxPayable };
  const debitBalancePaise = await getAccountBalance(reader, {
    ...account,
    beforeDate: scope.fromDate,
  });
  const { paidPaise } = await reader.get(
    `SELECT coalesce(sum(debit_paise - credit_paise), 0) paid_paise FROM daily_account_totals
     WHERE ${IN_SCOPE} AND account_id = $accountId AND source_type = 'transfer'`,
    account,
  );
  const openingPaise = 0 - debitBalancePaise;
  return { openingPaise, paidPaise, closingPaise: openingPaise + chargedPaise - paidPaise };
};

/**
 * Returns the tax on invoices, net of credit notes. Rows and `totals` have the `TAX_FIELDS`.
 * `gstr1` is null for a period without tax invoices; `listSalesDocuments` with `isB2b` gives the
 * documents behind its `b2bSales`.
 * @param {import("./scope").ReportInput} [input]
 * @returns {Promise<{ rates: object[], totals: object, stateTaxName: "SGST" | "UTGST",
 *   payable: { openingPaise: number, paidPaise: number, closingPaise: number },
 *   gstr1: ?{ b2bSales: object[], b2cSales: object[], sacTotals: object[],
 *   numberRanges: object[] } }>}
 */
export const getTaxReport = (context, input = {}) =>
  runReport(context, input, async (reader, scope) => {
    const { gstin } = await reader.get("SELECT gstin FROM business");
    const groups = await listTaxGroups(reader, scope);
    const taxInvoiceGroups = groups.filter((group) => group.invoiceKind === "taxInvoice");
    const totals = sumFields(groups, TAX_FIELDS);
    return {
      rates: sumByKeys(groups, "taxRateBasisPoints", "invoiceKind"),
      totals,
      stateTaxName: getStateTaxName(gstin ?? ""),
      payable: await getTaxPayable(reader, scope, totals.taxPaise),
      gstr1: await buildGstr1(reader, scope, taxInvoiceGroups),
    };
  });
