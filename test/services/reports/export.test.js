import Papa from "papaparse";

import { createCustomer } from "../../../src/services/customers/saveCustomer";
import { createOrder } from "../../../src/services/orders/createOrder";
import { writeReportCsv } from "../../../src/services/reports/export/csv";
import { renderReportHtml } from "../../../src/services/reports/export/pdf";
import { getReportLayout } from "../../../src/services/reports/export/reportLayout";
import { shareReport } from "../../../src/services/reports/export/shareReport";
import { DAY_MS } from "../../../src/utils/dates";
import { createFakeSharing } from "../../fakes/printing/fakeSharing";
import { buildOrderInput, createSampleOrder } from "../../support/builders";
import {
  createTestBusiness,
  LOCAL_BUYER_GSTIN,
  SELLER_GSTIN,
} from "../../support/createTestBusiness";
import { APRIL, createWorkedMonth } from "../../support/workedMonth";

const JANUARY = { fromDate: "2027-01-01", toDate: "2027-01-31" };

const exportCsv = async ({ owner }, input) => {
  const layout = await getReportLayout(owner, { ...input, format: "csv" });
  await writeReportCsv(owner.files, "report.csv", layout);
  return Buffer.from(await owner.files.readBytes("report.csv")).toString();
};

const exportHtml = async ({ owner }, input) =>
  renderReportHtml(await getReportLayout(owner, { ...input, format: "pdf" }));

/** Returns each table row of `html` as its cells joined by "|". */
const listHtmlRows = (html) =>
  html
    .split("<tr")
    .map((row) => [...row.matchAll(/<td[^>]*>([^<]*)/g)].map((match) => match[1]).join("|"));

describe("the exports of a worked month", () => {
  let business;

  beforeAll(async () => {
    business = await createWorkedMonth();
  });

  it("should write Sales as a table with a header and numeric amounts", async () => {
    const input = { reportName: "sales", fromDate: "2027-04-08", toDate: "2027-04-08" };

    expect((await exportCsv(business, input)).split("\r\n")).toEqual([
      "\ufeffDate,Type,Number,Against invoice,Store,Customer,GSTIN,Before tax,Tax,Total",
      "2027-04-08,Invoice,KL-MG-7,,MG Road,Anita Rao,,800,144,944",
      "2027-04-08,Credit note,CN-MG-2,KL-MG-1,MG Road,Anita Rao,,-1000,-180,-1180",
      "",
    ]);
  });

  it.each([
    ["tax", "Tax invoices,18,3485.5,223.7,223.69,180,627.39"],
    ["tax", "2027-04-05,KL-IN-1,Deccan Tours,27CCCCC2222C1Z8,27-Maharashtra,18,1000,0,0,180,1180"],
    [
      "tax",
      "2027-04-07,CN-MG-1,KL-MG-2,2027-03-28,Hotel Lakeview,29BBBBB1111B1ZJ,29-Karnataka,18,2000,180,180,0,2360",
    ],
    ["tax", "Invoice,KL-MG-4,KL-MG-9,6"],
    ["tax", "Less: paid to the government,630"],
    ["profitAndLoss", "Net profit,,1096.1"],
    ["trialBalance", "2100,Tax payable,,630,2070,2067.39,,627.39"],
    ["balanceSheet", "Total,,10923.49"],
    ["customerDues", "Imran Sheikh,9876500001,319.49,590,0,0,0,909.49"],
  ])("should write the %s CSV with the line %s", async (reportName, line) => {
    expect((await exportCsv(business, { ...APRIL, reportName })).split("\r\n")).toContain(line);
  });

  it.each([
    ["sales", "1 Apr 2027|KL-MG-4|Anita Rao|180.00|32.40|212.40"],
    ["sales", "Total|||3,485.50|627.39|4,112.89"],
    ["tax", "29-Karnataka|18%|485.50|43.70|43.69|0.00|87.39"],
    ["profitAndLoss", "Net profit||1,096.10"],
    ["trialBalance", "Total||4,630.00|4,630.00|39,852.29|39,852.29|13,612.89|13,612.89"],
    ["balanceSheet", "Total||10,923.49"],
    ["customerDues", "Total||5,719.49|1,334.00|0.00|0.00|0.00|7,053.49"],
  ])("should print the %s PDF with the row %s", async (reportName, row) => {
    expect(listHtmlRows(await exportHtml(business, { ...APRIL, reportName }))).toContain(row);
  });

  it("should print Sales by day for a period longer than a month", async () => {
    const html = await exportHtml(business, {
      ...APRIL,
      fromDate: "2027-03-01",
      reportName: "sales",
    });

    expect(listHtmlRows(html)).toContain("28 Mar 2027|3|0|3,500.00|630.00|4,130.00");
    expect(html).not.toContain("KL-MG-1");
  });

  it("should name the file after the report, the period and the store", async () => {
    const context = { ...business.owner, ...createFakeSharing() };
    const input = { ...APRIL, storeId: business.storeId, reportName: "tax", format: "csv" };
    await shareReport(context, input);

    expect(context.sharing.outbox).toMatchObject([
      { mimeType: "text/csv", file: { fileName: "Tax - 1 Apr 2027 to 30 Apr 2027 - MG Road.csv" } },
    ]);
  });

  it("should delete the partial file when the disk fills up", async () => {
    const appendBytes = () => Promise.reject(new Error("ENOSPC"));
    const context = { ...business.owner, files: { ...business.owner.files, appendBytes } };
    const input = { ...APRIL, reportName: "sales", format: "csv" };

    await expect(shareReport(context, input)).rejects.toThrow("ENOSPC");
    expect(await context.files.list("exports")).toEqual([]);
  });

  it.each(["counter", "workshop"])("should refuse %s staff", async (role) => {
    const result = shareReport(business[role], { ...APRIL, reportName: "sales", format: "csv" });

    await expect(result).rejects.toMatchObject({ code: "PERMISSION_DENIED" });
  });
});

describe.each(["sales", "tax", "customerDues"])(
  "a customer's name in the %s export",
  (reportName) => {
    const createBusinessWithSale = async (name) => {
      const business = await createTestBusiness({ gstin: SELLER_GSTIN });
      const buyer = { name, phone: "9876500002", gstin: LOCAL_BUYER_GSTIN, address: "Lake" };
      await createSampleOrder(business, {
        customerId: (await createCustomer(business.owner, buyer)).id,
      });
      return business;
    };

    it("should not run as a formula", async () => {
      const csv = await exportCsv(await createBusinessWithSale("=1+1"), { ...JANUARY, reportName });

      expect(Papa.parse(csv, { delimiter: "," }).data.flat()).toContain("'=1+1");
    });

    it("should not become markup", async () => {
      const business = await createBusinessWithSale("<b>A & B</b>");

      expect(await exportHtml(business, { ...JANUARY, reportName })).toContain(
        "&lt;b&gt;A &amp; B&lt;/b&gt;",
      );
    });
  },
);

describe("a long export", () => {
  it("should report progress and let an order be saved before it ends", async () => {
    const business = await createTestBusiness();
    for (let index = 0; index < 500; index += 1) await createSampleOrder(business);
    business.clock.advance(DAY_MS);
    await createSampleOrder(business);

    const events = [];
    const onProgress = (fraction) => {
      events.push(fraction);
      if (fraction < 1)
        createOrder(business.owner, buildOrderInput(business)).then(() => events.push("saved"));
    };
    await exportCsv(business, { ...JANUARY, reportName: "sales", onProgress });

    expect(events).toEqual([0.5, "saved", 1]);
  });
});
