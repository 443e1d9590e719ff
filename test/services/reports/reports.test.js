import { updateBusiness } from "../../../src/services/business/updateBusiness";
import { setOpeningBalance } from "../../../src/services/customers/openingBalances";
import { createCustomer } from "../../../src/services/customers/saveCustomer";
import { cancelOrder, correctInvoice } from "../../../src/services/orders/amendOrder";
import { getCustomerDues } from "../../../src/services/reports/customerDues";
import { getProfitAndLoss } from "../../../src/services/reports/profitAndLoss";
import { getSalesReport } from "../../../src/services/reports/sales";
import { listSalesDocuments } from "../../../src/services/reports/salesDocuments";
import { getTaxReport, TAX_FIELDS } from "../../../src/services/reports/taxReport";
import { getTrialBalance } from "../../../src/services/reports/trialBalance";
import { DAY_MS } from "../../../src/utils/dates";
import { buildOrderInput, createSampleOrder } from "../../support/builders";
import {
  createTestBusiness,
  LOCAL_BUYER_GSTIN,
  SELLER_GSTIN,
} from "../../support/createTestBusiness";
import { pickFields } from "./pickFields";

const reason = "Entered by mistake";
const FULL_DISCOUNT = { discountPaise: 200_00 };
const NEXT_YEAR = { fromDate: "2027-04-01", toDate: "2028-03-31" };

const listDocumentTotals = async ({ owner }, input) =>
  pickFields((await listSalesDocuments(owner, input)).rows, "documentNo", "totalPaise");

describe("listSalesDocuments", () => {
  it("should list a cancelled ₹0 invoice and its credit note", async () => {
    const business = await createTestBusiness();
    const { orderId } = await createSampleOrder(business, FULL_DISCOUNT);
    await cancelOrder(business.owner, { orderId, reason });

    expect(await listDocumentTotals(business)).toEqual([
      ["CN-MG-1", 0],
      ["KL-MG-1", 0],
    ]);
  });

  it("should list a ₹0 invoice that was corrected in its month once", async () => {
    const business = await createTestBusiness();
    const { orderId } = await createSampleOrder(business, FULL_DISCOUNT);
    await correctInvoice(business.owner, { ...buildOrderInput(business), orderId, reason });

    expect(await listDocumentTotals(business)).toEqual([["KL-MG-1", 212_40]]);
  });

  it("should date an order at 00:15 on 1 April in the new financial year", async () => {
    const business = await createTestBusiness();
    business.clock.set("2027-03-31T18:45:00Z");
    await createSampleOrder(business);

    expect(await listDocumentTotals(business, { toDate: "2027-03-31" })).toEqual([]);
    expect(await listDocumentTotals(business, NEXT_YEAR)).toEqual([["KL-MG-1", 212_40]]);
  });

  it("should page by whole days", async () => {
    const business = await createTestBusiness();
    for (let index = 1; index <= 60; index += 1) {
      await createSampleOrder(business);
      if (index % 20 === 0) business.clock.advance(DAY_MS);
    }

    const first = await listSalesDocuments(business.owner);
    const second = await listSalesDocuments(business.owner, { cursor: first.nextCursor });

    expect([first.rows.length, second.rows.length, second.nextCursor]).toEqual([40, 20, null]);
    expect(second.rows[0]).toMatchObject({ documentNo: "KL-MG-20", dayTotalPaise: 4248_00 });
  });
});

describe("getTaxReport", () => {
  it("should leave the tax unsplit and omit GSTR-1 for a seller without a GSTIN", async () => {
    const business = await createTestBusiness();
    await createSampleOrder(business);

    const { rates, gstr1 } = await getTaxReport(business.owner);

    expect(pickFields(rates, ...TAX_FIELDS)).toEqual([[180_00, 0, 0, 0, 32_40]]);
    expect(gstr1).toBeNull();
  });

  it("should keep invoices from before registration out of GSTR-1", async () => {
    const business = await createTestBusiness();
    const buyer = { name: "Hotel", phone: "9876500002", gstin: LOCAL_BUYER_GSTIN, address: "Lake" };
    await createSampleOrder(business, {
      customerId: (await createCustomer(business.owner, buyer)).id,
    });
    await updateBusiness(business.owner, { gstin: SELLER_GSTIN });
    await createSampleOrder(business);

    expect((await getTaxReport(business.owner)).gstr1).toMatchObject({
      b2bSales: [],
      b2cSales: [{ taxablePaise: 180_00 }],
      numberRanges: [{ firstNo: "KL-MG-2", issuedCount: 1 }],
    });
    expect(await listDocumentTotals(business, { isB2b: true })).toEqual([]);
  });

  it("should keep each invoice under the rate and scheme that it was issued with", async () => {
    const business = await createTestBusiness({ gstin: SELLER_GSTIN });
    await createSampleOrder(business);
    await updateBusiness(business.owner, { taxRateBasisPoints: 500 });
    await createSampleOrder(business);
    await updateBusiness(business.owner, { isComposition: true });
    await createSampleOrder(business);

    const { rates } = await getTaxReport(business.owner);

    expect(pickFields(rates, "invoiceKind", "taxRateBasisPoints", "taxPaise")).toEqual([
      ["billOfSupply", 0, 0],
      ["taxInvoice", 500, 9_00],
      ["taxInvoice", 1800, 32_40],
    ]);
  });

  it("should name the state's half UTGST in a union territory", async () => {
    const { owner } = await createTestBusiness({ gstin: "04AAAAA0000A1ZA" });

    expect((await getTaxReport(owner)).stateTaxName).toBe("UTGST");
  });
});

describe("getProfitAndLoss", () => {
  it("should not count starting cash as income", async () => {
    const { owner } = await createTestBusiness({ startingCashPaise: 500_00 });

    expect(await getProfitAndLoss(owner)).toMatchObject({ salesPaise: 0, profitPaise: 0 });
  });
});

describe("getTrialBalance", () => {
  it("should open the next year with an unpaid invoice of 31 March", async () => {
    const business = await createTestBusiness();
    business.clock.set("2027-03-31T23:00:00+05:30");
    await createSampleOrder(business);

    const { rows } = await getTrialBalance(business.owner, NEXT_YEAR);

    expect(pickFields(rows, "name", "openingPaise")).toEqual([
      ["Receivables", 212_40],
      ["Tax payable", -32_40],
      ["Profit of earlier years", -180_00],
    ]);
  });
});

describe("getCustomerDues", () => {
  it.each([
    [0, "upTo30Paise"],
    [30, "upTo30Paise"],
    [31, "upTo60Paise"],
    [60, "upTo60Paise"],
    [61, "upTo90Paise"],
    [90, "upTo90Paise"],
    [91, "over90Paise"],
  ])("should put an order that is %i days old in %s", async (dayCount, field) => {
    const business = await createTestBusiness();
    await createSampleOrder(business);
    business.clock.advance(dayCount * DAY_MS);

    expect((await getCustomerDues(business.owner)).totals[field]).toBe(212_40);
  });
});

describe("a customer's opening balance", () => {
  it("should appear in dues, and not in Sales, Tax or GSTR-1", async () => {
    const { owner, customer } = await createTestBusiness({ gstin: SELLER_GSTIN });
    await setOpeningBalance(owner, { customerId: customer.id, amountPaise: 500_00 });

    expect((await getCustomerDues(owner)).totals.balancePaise).toBe(500_00);
    expect((await getSalesReport(owner)).days).toEqual([]);
    expect(await listDocumentTotals({ owner })).toEqual([]);
    expect(await getTaxReport(owner)).toMatchObject({ rates: [], gstr1: null });
  });
});
