import { countDrawer } from "../../../src/services/drawer/countDrawer";
import { recordExpense } from "../../../src/services/expenses/saveExpense";
import {
  printDaySummary,
  shareDaySummaryPdf,
} from "../../../src/services/printing/printDaySummary";
import { decodePrintJob, listTextLines } from "../../fakes/printing/printouts";
import { createSampleOrder, payOrder } from "../../support/builders";
import { createPrintingBusiness } from "../../support/createPrintingBusiness";

describe("the day's summary", () => {
  let business;

  beforeEach(async () => {
    business = await createPrintingBusiness({ startingCashPaise: 50000 });
    const order = await createSampleOrder(business);
    await payOrder(business, order, 10000);
    await payOrder(business, order, 11240, { method: "upi" });
    const accountId = business.categoryIds.Rent;
    await recordExpense(business.owner, { accountId, amountPaise: 4000, paidFrom: "cash" });
    await countDrawer(business.owner, { kind: "close", countedPaise: 55000 });
  });

  it("should print the takings, expenses and closing count", async () => {
    await printDaySummary(business.owner, {});

    const lines = listTextLines(decodePrintJob(business.printer.jobs[0])[0]);
    expect(lines.slice(2).filter((line) => !line.startsWith("--"))).toEqual([
      "    Day summary - 7 Jan 2027",
      "Sales                 Rs. 212.40",
      "  Orders                       1",
      "  Pieces                       2",
      "Net takings           Rs. 212.40",
      "  Cash                    100.00",
      "  UPI                     112.40",
      "  Card                      0.00",
      "  Bank                      0.00",
      "Takings by person",
      "  Sunil                   212.40",
      "Check against the bank",
      "  10:00 am UPI, Anita Rao 112.40",
      "Expenses               Rs. 40.00",
      "  Rent (Cash)              40.00",
      "Cash in drawer        Rs. 550.00",
      "  Opening cash              0.00",
      "  Expected                560.00",
      "  Counted by Sunil        550.00",
      "  Short                    10.00",
    ]);
  });

  it("should be shared as a PDF named for the day", async () => {
    await shareDaySummaryPdf(business.owner, {});

    expect(business.sharing.outbox[0].file).toMatchObject({
      fileName: "Day summary 7 Jan 2027.pdf",
      html: expect.stringContaining("Counted by Sunil"),
    });
  });
});
