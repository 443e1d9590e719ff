import { getInvoiceContent } from "../../../src/services/invoices/invoiceContent";
import * as invoiceOutputs from "../../../src/services/invoices/outputInvoice";
import * as daySummaryOutputs from "../../../src/services/printing/printDaySummary";
import {
  findPrinters,
  getPrinterSettings,
  pairPrinter,
  updatePrinterSettings,
} from "../../../src/services/printing/printerSettings";
import * as stickerOutputs from "../../../src/services/printing/printStickers";
import { printTestPage } from "../../../src/services/printing/testPage";
import * as reminders from "../../../src/services/sharing/reminders";
import { sharePhoto } from "../../../src/services/sharing/sharePhoto";
import { shareStatementPdf } from "../../../src/services/sharing/shareStatement";
import { RECEIPT_PRINTER } from "../../fakes/printing/fakePrinter";
import { buildLine, createSampleOrder } from "../../support/builders";
import { createPrintingBusiness } from "../../support/createPrintingBusiness";

const COUNTER_SERVICES = Object.entries({
  getInvoiceContent,
  ...invoiceOutputs,
  ...stickerOutputs,
  ...reminders,
  sharePhoto,
  shareStatementPdf,
  getPrinterSettings,
  updatePrinterSettings,
  findPrinters,
  pairPrinter,
  printTestPage,
});

describe("roles in printing and sharing", () => {
  let business, input;

  beforeAll(async () => {
    business = await createPrintingBusiness();
    const { orderId, customerId } = await createSampleOrder(business, {
      lines: [buildLine(business, { tagCodes: ["7KQ4M2XD"] })],
      photos: [{ id: "photo", tagCode: "7KQ4M2XD", kind: "stain", takenAt: 0 }],
    });
    await business.owner.files.writeBytes("photos/photo.jpg", [1]);
    input = {
      orderId,
      customerId,
      photoId: "photo",
      channel: "sms",
      printerRole: "receiptPrinter",
      device: RECEIPT_PRINTER,
      onDevice: () => {},
    };
  });

  it.each(COUNTER_SERVICES)("should allow %s to counter staff only", async (name, service) => {
    await service(business.counter, input);

    await expect(service(business.workshop, input)).rejects.toThrow("PERMISSION_DENIED");
  });

  it.each(Object.entries(daySummaryOutputs))(
    "should refuse %s to the workshop",
    async (name, service) => {
      await expect(service(business.workshop, {})).rejects.toThrow("PERMISSION_DENIED");
    },
  );
});
