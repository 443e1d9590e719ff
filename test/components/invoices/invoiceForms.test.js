import { renderAsync, screen } from "@testing-library/react-native";
import { I18nextProvider } from "react-i18next";

import InvoiceCard from "../../../src/components/invoices/InvoiceCard";
import { createI18n } from "../../../src/locales/i18n";
import { getInvoiceContent } from "../../../src/services/invoices/invoiceContent";
import {
  printInvoiceReceipt,
  sendInvoice,
  shareInvoicePdf,
} from "../../../src/services/invoices/outputInvoice";
import { PAPERS } from "../../../src/services/printing/papers";
import { updatePrinterSettings } from "../../../src/services/printing/printerSettings";
import { decodePrintJob } from "../../fakes/printing/printouts";
import { selectRows } from "../../support/builders";
import { createPrintingBusiness } from "../../support/createPrintingBusiness";
import { createRandomHistory } from "../../support/randomHistory";

/** A number with two decimals that is not a weight. */
const AMOUNT = /[−-]?\b\d[\d,]*\.\d\d\b(?!\s+kg)/g;

const i18n = createI18n();

const extractAmountsPaise = (text) =>
  text.match(AMOUNT).map((amount) => Number(amount.replace("−", "-").replace(/[,.]/g, "")));

const readScreenText = async ({ owner }, orderId) => {
  const content = await getInvoiceContent(owner, { orderId });
  await renderAsync(
    <I18nextProvider i18n={i18n}>
      <InvoiceCard content={content} />
    </I18nextProvider>,
  );
  return screen
    .getAllByText(/\d/)
    .map((element) => element.props.children)
    .join("\n");
};

const printReceiptLines = async ({ owner, printer }, orderId) => {
  await printInvoiceReceipt(owner, { orderId });
  return decodePrintJob(printer.jobs.pop())[0].texts.map(({ text }) => text);
};

const readPageText = async ({ owner, sharing }, orderId) => {
  await shareInvoicePdf(owner, { orderId });
  return sharing.outbox
    .pop()
    .file.html.split("<body>")[1]
    .replace(/<[^>]*>/g, " ");
};

const readMessageText = async ({ owner, sharing }, orderId) => {
  await sendInvoice(owner, { orderId, channel: "whatsApp" });
  return sharing.outbox.pop().text;
};

describe.each([1, 2, 3])("the invoices of a random history with seed %i", (seed) => {
  let business, orders;

  beforeAll(async () => {
    business = await createPrintingBusiness({ seed, actionCount: 100 }, createRandomHistory);
    orders = await selectRows(business, "SELECT * FROM order_summaries WHERE invoice_no NOT NULL");
  });

  it("should show the same amounts on the screen, the receipt, the page and the message", async () => {
    expect(orders.length).toBeGreaterThan(10);
    for (const { orderId, totalPaise, balancePaise, refundDuePaise } of orders) {
      const [screenAmounts, ...otherForms] = [
        await readScreenText(business, orderId),
        (await printReceiptLines(business, orderId)).join("\n"),
        await readPageText(business, orderId),
        await readMessageText(business, orderId),
      ].map(extractAmountsPaise);

      expect(otherForms).toEqual([screenAmounts, screenAmounts, screenAmounts]);
      expect(screenAmounts).toContain(totalPaise);
      expect(screenAmounts.at(-1)).toBe(refundDuePaise || balancePaise);
    }
  });

  it.each(Object.entries(PAPERS))(
    "should print no line wider than %s",
    async (paperName, paper) => {
      await updatePrinterSettings(business.owner, { paperName });

      for (const { orderId } of orders) {
        const lines = await printReceiptLines(business, orderId);
        expect(lines.filter((line) => line.length > paper.columnCount)).toEqual([]);
      }
    },
  );
});
