// The expected figures are derived from the actions in workedMonth.js and the posting rules alone.
import {
  getMonthlyRevenue,
  listServiceRevenue,
  listTopCustomers,
} from "../../../src/services/reports/analytics";
import { getBalanceSheet } from "../../../src/services/reports/balanceSheet";
import { DUES_FIELDS, getCustomerDues } from "../../../src/services/reports/customerDues";
import { getReportOverview } from "../../../src/services/reports/overview";
import { getProfitAndLoss } from "../../../src/services/reports/profitAndLoss";
import { getSalesReport } from "../../../src/services/reports/sales";
import { listSalesDocuments } from "../../../src/services/reports/salesDocuments";
import { getTaxReport, TAX_FIELDS } from "../../../src/services/reports/taxReport";
import { getTrialBalance } from "../../../src/services/reports/trialBalance";
import { APRIL, createWorkedMonth } from "../../support/workedMonth";
import { pickFields } from "./pickFields";

describe("the reports of a worked month", () => {
  let business;
  const readReport = (service, input) => service(business.owner, { ...APRIL, ...input });

  beforeAll(async () => {
    business = await createWorkedMonth();
  });

  describe("sales", () => {
    it("should total invoices net of credit notes", async () => {
      expect((await readReport(getSalesReport)).totals).toEqual({
        invoiceCount: 7,
        creditNoteCount: 2,
        taxablePaise: 3485_50,
        taxPaise: 627_39,
        totalPaise: 4112_89,
      });
    });

    it("should list each invoice once, and each credit note", async () => {
      const { rows } = await readReport(listSalesDocuments);
      expect(pickFields(rows, "businessDate", "documentNo", "taxablePaise", "totalPaise")).toEqual([
        ["2027-04-12", "KL-MG-9", 150_00, 177_00],
        ["2027-04-10", "KL-MG-8", 0, 0],
        ["2027-04-08", "CN-MG-2", -1000_00, -1180_00],
        ["2027-04-08", "KL-MG-7", 800_00, 944_00],
        ["2027-04-07", "CN-MG-1", -2000_00, -2360_00],
        ["2027-04-05", "KL-IN-1", 1000_00, 1180_00],
        ["2027-04-03", "KL-MG-6", 4000_00, 4720_00],
        ["2027-04-02", "KL-MG-5", 355_50, 419_49],
        ["2027-04-01", "KL-MG-4", 180_00, 212_40],
      ]);
    });
  });

  describe("tax", () => {
    it("should split the tax by rate", async () => {
      const { rates } = await readReport(getTaxReport);
      expect(pickFields(rates, "taxRateBasisPoints", ...TAX_FIELDS)).toEqual([
        [1800, 3485_50, 223_70, 223_69, 180_00, 627_39],
      ]);
    });

    it("should show what is left to pay", async () => {
      const { payable } = await readReport(getTaxReport);
      expect(payable).toEqual({ openingPaise: 630_00, paidPaise: 630_00, closingPaise: 627_39 });
    });

    it("should list the documents of customers with a GSTIN", async () => {
      const { rows } = await readReport(listSalesDocuments, { isB2b: true });
      expect(pickFields(rows, "documentNo", "invoiceNo", "placeOfSupply", ...TAX_FIELDS)).toEqual([
        ["CN-MG-1", "KL-MG-2", "29", -2000_00, -180_00, -180_00, 0, -360_00],
        ["KL-IN-1", "KL-IN-1", "27", 1000_00, 0, 0, 180_00, 180_00],
        ["KL-MG-6", "KL-MG-6", "29", 4000_00, 360_00, 360_00, 0, 720_00],
      ]);
    });

    it("should total other sales by state and rate", async () => {
      const { gstr1 } = await readReport(getTaxReport);
      expect(pickFields(gstr1.b2cSales, "placeOfSupply", ...TAX_FIELDS)).toEqual([
        ["29", 485_50, 43_70, 43_69, 0, 87_39],
      ]);
    });

    it("should total each SAC separately for customers with and without a GSTIN", async () => {
      const { gstr1 } = await readReport(getTaxReport);
      expect(pickFields(gstr1.sacTotals, "hasBuyerGstin", "sac", ...TAX_FIELDS)).toEqual([
        [false, "999712", -20_00, -1_80, -1_80, 0, -3_60],
        [false, "999713", 355_50, 32_00, 31_99, 0, 63_99],
        [false, "999714", 150_00, 13_50, 13_50, 0, 27_00],
        [true, "999713", 2000_00, 180_00, 180_00, 0, 360_00],
        [true, "999715", 1000_00, 0, 0, 180_00, 180_00],
      ]);
    });

    it("should give the numbers issued in each series", async () => {
      const { gstr1 } = await readReport(getTaxReport);
      expect(gstr1.numberRanges).toEqual([
        { isCreditNote: false, firstNo: "KL-IN-1", lastNo: "KL-IN-1", issuedCount: 1 },
        { isCreditNote: false, firstNo: "KL-MG-4", lastNo: "KL-MG-9", issuedCount: 6 },
        { isCreditNote: true, firstNo: "CN-MG-1", lastNo: "CN-MG-2", issuedCount: 2 },
      ]);
    });
  });

  describe("profit and loss", () => {
    it("should rank the expenses and leave out a voided one", async () => {
      const { expenses } = await readReport(getProfitAndLoss);
      expect(pickFields(expenses, "name", "amountPaise")).toEqual([
        ["Rent", 1500_00],
        ["Detergent", 400_00],
        ["Electricity", 300_00],
        ["Bad debts", 177_00],
        ["Cash over/short", 12_00],
        ["Round off", 40],
      ]);
    });

    it("should subtract the expenses from sales", async () => {
      expect(await readReport(getProfitAndLoss)).toMatchObject({
        salesPaise: 3485_50,
        expensesPaise: 2389_40,
        profitPaise: 1096_10,
      });
    });
  });

  describe("overview", () => {
    it("should give one store's figures", async () => {
      expect(await readReport(getReportOverview, { storeId: business.branchStoreId })).toEqual({
        salesPaise: 1000_00,
        expensesPaise: 300_00,
        profitPaise: 700_00,
        taxPaise: 180_00,
        salesWithTaxPaise: 1180_00,
        receivablesPaise: 680_00,
      });
    });
  });

  describe("trial balance", () => {
    it("should give each account's opening balance, movement and closing balance", async () => {
      const { rows } = await readReport(getTrialBalance);
      const fieldNames = ["name", "openingPaise", "debitPaise", "creditPaise", "closingPaise"];
      expect(pickFields(rows, ...fieldNames)).toEqual([
        ["Cash", 2000_00, 2596_00, 3196_00, 1400_00],
        ["Bank", 860_00, 6600_00, 4990_00, 2470_00],
        ["Receivables", 1770_00, 17356_89, 12073_40, 7053_49],
        ["Tax payable", -630_00, 2070_00, 2067_39, -627_39],
        ["Owner's capital", -2000_00, 0, 5500_00, -7500_00],
        ["Drawings", 0, 300_00, 0, 300_00],
        ["Profit of earlier years", -2000_00, 0, 0, -2000_00],
        ["Sales", 0, 8000_00, 11485_50, -3485_50],
        ["Rent", 0, 1500_00, 0, 1500_00],
        ["Electricity", 0, 300_00, 0, 300_00],
        ["Detergent", 0, 850_00, 450_00, 400_00],
        ["Transport", 0, 90_00, 90_00, 0],
        ["Cash over/short", 0, 12_00, 0, 12_00],
        ["Round off", 0, 40, 0, 40],
        ["Bad debts", 0, 177_00, 0, 177_00],
      ]);
    });

    it("should total both sides", async () => {
      expect((await readReport(getTrialBalance)).totals).toEqual({
        opening: { debitPaise: 4630_00, creditPaise: 4630_00 },
        movement: { debitPaise: 39852_29, creditPaise: 39852_29 },
        closing: { debitPaise: 13612_89, creditPaise: 13612_89 },
      });
    });

    it("should open Sales with this financial year's sales only", async () => {
      const { rows } = await readReport(getTrialBalance, { fromDate: "2027-04-03" });
      expect(rows.find((row) => row.name === "Sales").openingPaise).toBe(-535_50);
    });
  });

  describe("balance sheet", () => {
    it("should total each section", async () => {
      expect(await readReport(getBalanceSheet)).toMatchObject({
        assets: { totalPaise: 10923_49 },
        liabilities: { totalPaise: 627_39 },
        equity: { totalPaise: 10296_10 },
      });
    });

    it("should keep this year's profit apart from earlier years'", async () => {
      const { equity } = await readReport(getBalanceSheet);
      expect(pickFields(equity.rows, "name", "amountPaise")).toEqual([
        ["Owner's capital", 7500_00],
        ["Drawings", -300_00],
        ["Profit of earlier years", 2000_00],
        ["Profit of this financial year", 1096_10],
      ]);
    });
  });

  describe("customer dues", () => {
    it("should age the balances as they stood at the month's end", async () => {
      const { rows } = await readReport(getCustomerDues);
      expect(pickFields(rows, "name", ...DUES_FIELDS)).toEqual([
        ["Hotel Lakeview", 4720_00, 0, 0, 0, 0, 4720_00],
        ["Imran Sheikh", 319_49, 590_00, 0, 0, 0, 909_49],
        ["Anita Rao", 0, 744_00, 0, 0, 0, 744_00],
        ["Deccan Tours", 680_00, 0, 0, 0, 0, 680_00],
      ]);
    });

    it("should show a refund due beside what the same customer owes", async () => {
      const { rows } = await getCustomerDues(business.owner);
      expect(rows.find((row) => row.name === "Imran Sheikh")).toMatchObject({
        upTo60Paise: 590_00,
        overpaidPaise: -100_00,
        balancePaise: 490_00,
      });
    });
  });

  describe("analytics", () => {
    it("should give growth except after a zero month, and mark the running month", async () => {
      const input = { lastMonth: "2027-05-01", monthCount: 3 };
      const { months } = await getMonthlyRevenue(business.owner, input);
      expect(months).toEqual([
        { month: "2027-03-01", revenuePaise: 3500_00, growthPercent: null, isIncomplete: false },
        { month: "2027-04-01", revenuePaise: 3485_50, growthPercent: -0.4, isIncomplete: false },
        { month: "2027-05-01", revenuePaise: -355_50, growthPercent: -110.2, isIncomplete: true },
      ]);
    });

    it("should rank the services", async () => {
      expect(pickFields(await readReport(listServiceRevenue), "name", "revenuePaise")).toEqual([
        ["Wash & iron", 2000_00],
        ["Dyeing", 1000_00],
        ["By kg", 355_50],
        ["Press", 150_00],
        ["Dry clean", -20_00],
      ]);
    });

    it("should rank the customers who brought revenue", async () => {
      const customers = await readReport(listTopCustomers, { limit: 5 });
      expect(pickFields(customers, "name", "revenuePaise")).toEqual([
        ["Hotel Lakeview", 2000_00],
        ["Deccan Tours", 1000_00],
        ["Imran Sheikh", 505_50],
      ]);
    });
  });

  describe.each(["counter", "workshop"])("for %s staff", (role) => {
    it.each([
      getReportOverview,
      getSalesReport,
      listSalesDocuments,
      getTaxReport,
      getProfitAndLoss,
      getTrialBalance,
      getBalanceSheet,
      getCustomerDues,
      getMonthlyRevenue,
      listServiceRevenue,
      listTopCustomers,
    ])("should refuse %p", async (service) => {
      const input = { ...APRIL, lastMonth: APRIL.fromDate, monthCount: 1, limit: 1 };
      await expect(service(business[role], input)).rejects.toMatchObject({
        code: "PERMISSION_DENIED",
      });
    });
  });
});
