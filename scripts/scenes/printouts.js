// Saves each printed layout: thermal paper and labels as PNGs, pages as PDFs.
import { renderPaperSvg } from "../../dev/standIns/printing/paperSvg";
import { printInvoicePage, printInvoiceReceipt } from "../../src/services/invoices/outputInvoice";
import { html } from "../../src/services/printing/html";
import { PAPERS } from "../../src/services/printing/papers";
import { printDaySummary, shareDaySummaryPdf } from "../../src/services/printing/printDaySummary";
import { updatePrinterSettings } from "../../src/services/printing/printerSettings";
import { printStickers } from "../../src/services/printing/printStickers";
import { printTestPage } from "../../src/services/printing/testPage";
import { shareStatementPdf } from "../../src/services/sharing/shareStatement";
import { decodePrintJob } from "../../test/fakes/printing/printouts";
import { createPageRasterizer } from "../support/pageRasterizer";
import { createPrintoutShop } from "../support/samplePrintouts";

const listLayouts = ({ orders, customer }) => {
  const { cancelled, ...openOrders } = orders;
  const documents = { ...orders, "credit-note": { ...cancelled, creditNoteNo: "CN-MG-1" } };
  return [
    Object.entries(documents).map(([name, input]) => [
      ["58mm", "80mm"].map((paperName) => ({
        name: `receipt-${paperName}-${name}`,
        service: printInvoiceReceipt,
        input,
        paperName,
      })),
      ["A4", "A5"].map((pageName) => ({
        name: `invoice-${pageName}-${name}`,
        service: printInvoicePage,
        input: { ...input, pageName },
      })),
    ]),
    Object.entries(openOrders).map(([name, input]) =>
      ["receipt", "label", "sheet"].map((stickerFormat) => ({
        name: `stickers-${stickerFormat}-${name}`,
        service: printStickers,
        input,
        stickerFormat,
      })),
    ),
    { name: "day-summary-58mm", service: printDaySummary },
    { name: "day-summary-A4", service: shareDaySummaryPdf },
    { name: "statement", service: shareStatementPdf, input: { customerId: customer.id } },
    { name: "test-page", service: printTestPage, input: { printerRole: "receiptPrinter" } },
    { name: "test-label", service: printTestPage, input: { printerRole: "labelPrinter" } },
  ].flat(Infinity);
};

const renderPrintouts = (printouts) =>
  html`<style>
      main {
        display: inline-flex;
        flex-wrap: wrap;
        align-items: start;
        gap: 16px;
        padding: 16px;
        background: #cbd5e1;
      }
      svg {
        background: white;
      }
    </style>
    <main>${printouts.map(renderPaperSvg)}</main>`;

const saveLayouts = async ({ browser, getOutputPath }) => {
  const shop = await createPrintoutShop();
  const page = await browser.newPage({ viewport: { width: 1860, height: 1000 } });
  const context = { ...shop.owner, rasterizer: createPageRasterizer(page) };

  for (const { name, service, input, paperName = "58mm", stickerFormat } of listLayouts(shop)) {
    await updatePrinterSettings(context, { paperName, stickerFormat });
    await service(context, input);
    const output = shop.printer.jobs.pop() ?? shop.sharing.outbox.pop().file;
    const path = getOutputPath(`${name}.${output.html ? "pdf" : "png"}`);
    if (output.html) {
      await page.setContent(output.html);
      await page.pdf({ path, preferCSSPageSize: true });
    } else {
      const printouts = decodePrintJob(output, PAPERS[paperName].widthDots);
      await page.setContent(String(renderPrintouts(printouts)));
      await page.locator("main").screenshot({ path });
    }
    console.log(path);
  }
  await page.close();
};

export const scenes = [{ name: "layouts", isEmpty: true, run: saveLayouts }];
