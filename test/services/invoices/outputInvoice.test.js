import { updateBusiness } from "../../../src/services/business/updateBusiness";
import { updateCustomer } from "../../../src/services/customers/saveCustomer";
import {
  printInvoicePage,
  printInvoiceReceipt,
  sendInvoice,
} from "../../../src/services/invoices/outputInvoice";
import { cancelOrder } from "../../../src/services/orders/amendOrder";
import { PAPERS } from "../../../src/services/printing/papers";
import { updatePrinterSettings } from "../../../src/services/printing/printerSettings";
import { decodePrintJob, listDarkRuns, listTextLines } from "../../fakes/printing/printouts";
import { buildLine, createSampleOrder, payOrder } from "../../support/builders";
import { createPrintingBusiness } from "../../support/createPrintingBusiness";
import { scanPrintout } from "../../support/scanPrintout";

let business;

const createOrderWithLine = (line) =>
  createSampleOrder(business, { lines: [buildLine(business, line)] });

const changeCustomer = (changes) =>
  updateCustomer(business.owner, {
    ...business.customer,
    customerId: business.customer.id,
    ...changes,
  });

const createCancelledOrder = async () => {
  const { orderId } = await createSampleOrder(business);
  return cancelOrder(business.owner, { orderId, reason: "Entered by mistake" });
};

beforeEach(async () => {
  business = await createPrintingBusiness();
});

describe("printInvoiceReceipt", () => {
  const printReceipt = async ({ orderId }, paperName = "58mm") => {
    await updatePrinterSettings(business.owner, { paperName });
    await printInvoiceReceipt(business.owner, { orderId });
    return decodePrintJob(business.printer.jobs.at(-1), PAPERS[paperName].widthDots)[0];
  };

  it("should print the sum paid and the balance", async () => {
    const order = await createSampleOrder(business);
    await payOrder(business, order, 10000);
    await payOrder(business, order, 5000);

    const lines = listTextLines(await printReceipt(order));

    expect(lines).toContain("Paid                  Rs. 150.00");
    expect(lines).toContain("Balance due            Rs. 62.40");
  });

  it.each([
    [
      "58mm",
      [
        "Hand embroidered silk wedding",
        "sherwani 2, dry clean",
        "  1 x 1,250.00          1,250.00",
      ],
    ],
    [
      "80mm",
      ["Hand embroidered silk     1 x 1,250.00  1,250.00", "wedding sherwani 2, dry", "clean"],
    ],
  ])(
    "should wrap a 40-character item on %s paper and align its amount",
    async (paperName, expected) => {
      const order = await createOrderWithLine({
        garmentTypeId: null,
        garmentName: "Hand embroidered silk wedding sherwani 2",
        unitPricePaise: 125000,
      });

      const lines = listTextLines(await printReceipt(order, paperName));

      expect(lines.join("\n")).toContain(expected.join("\n"));
    },
  );

  it("should fit the first tag's barcode on 384 dots with its quiet zones", async () => {
    const printout = await printReceipt(await createOrderWithLine({ tagCodes: ["7KQ4M2XD"] }));

    const runs = listDarkRuns(printout);
    expect([runs[0].x, runs.at(-1).x + runs.at(-1).length]).toEqual([69, 315]);
    expect(await scanPrintout(printout)).toEqual(["7KQ4M2XD"]);
  });

  it.each(Object.keys(PAPERS))("should print a UPI QR for the balance on %s", async (paperName) => {
    await updateBusiness(business.owner, { upiId: "shop@bank" });
    const order = await createSampleOrder(business);
    await payOrder(business, order, 10000);

    expect(await scanPrintout(await printReceipt(order, paperName), "QRCode")).toEqual([
      "upi://pay?pa=shop@bank&pn=Sample%20Dry%20Cleaners&am=112.40&cu=INR&tn=KL-MG-1",
    ]);
  });

  it("should print a readable UPI QR for a 100-character Hindi business name", async () => {
    await updateBusiness(business.owner, { upiId: "shop@bank", name: "धुलाई".repeat(20) });

    const [link] = await scanPrintout(
      await printReceipt(await createSampleOrder(business)),
      "QRCode",
    );

    expect(link).toMatch(/^upi:\/\/pay\?pa=shop@bank&pn=.+&am=212\.40&/);
  });

  it("should print no UPI QR once the order is paid", async () => {
    await updateBusiness(business.owner, { upiId: "shop@bank" });
    const order = await createSampleOrder(business);
    await payOrder(business, order, 21240);

    expect(await scanPrintout(await printReceipt(order), "QRCode")).toEqual([]);
  });

  it("should mark a cancelled invoice", async () => {
    const lines = listTextLines(await printReceipt(await createCancelledOrder()));

    expect(lines).toContain("       *** CANCELLED ***");
  });
});

describe("printInvoicePage", () => {
  const printPage = async ({ orderId }, pageName = "A4") => {
    await printInvoicePage(business.owner, { orderId, pageName });
    return business.printer.jobs.at(-1).html;
  };

  it.each([
    ["A4", "size: 595pt 842pt"],
    ["A5", "size: 420pt 595pt"],
  ])("should set the page size of %s", async (pageName, expected) => {
    expect(await printPage(await createSampleOrder(business), pageName)).toContain(expected);
  });

  it("should give the total in words", async () => {
    const page = await printPage(await createSampleOrder(business));

    expect(page).toContain("Rupees Two Hundred Twelve and Forty Paise Only");
  });

  it("should keep markup in a customer's name as text", async () => {
    await changeCustomer({ name: "<b>A & B</b>" });

    const page = await printPage(await createSampleOrder(business));

    expect(page).toContain("&lt;b&gt;A &amp; B&lt;/b&gt;");
    expect(page).not.toContain("<b>");
  });

  it("should mark a cancelled invoice", async () => {
    expect(await printPage(await createCancelledOrder())).toContain('"stamp">Cancelled<');
  });
});

describe("sendInvoice", () => {
  const sendAndReadMessage = async ({ orderId }, channel, language) => {
    await sendInvoice(business.owner, { orderId, channel, language });
    return business.sharing.outbox.at(-1);
  };

  it("should address an itemized summary to the customer on WhatsApp", async () => {
    await updateBusiness(business.owner, { upiId: "shop@bank" });

    const message = await sendAndReadMessage(await createSampleOrder(business), "whatsApp");

    expect(message.phone).toBe("9876543210");
    expect(message.text.split("\n\n")).toEqual([
      "Hello Anita Rao,",
      "Invoice KL-MG-1 · 7 Jan 2027",
      "Shirt, dry clean: 2 × 100.00 = 200.00",
      "Subtotal: 200.00\nDiscount: −20.00\nTax 18%: 32.40\nTotal: ₹212.40\nBalance due: ₹212.40",
      "Your clothes will be ready by Sat, 9 Jan.\nYou can pay by UPI to shop@bank",
      "Sample Dry Cleaners, MG Road",
    ]);
  });

  it("should keep an SMS brief and in ASCII", async () => {
    const { text } = await sendAndReadMessage(await createSampleOrder(business), "sms");

    expect(text.split("\n\n")).toEqual([
      "Hello Anita Rao,",
      "Invoice KL-MG-1 - 7 Jan 2027",
      "Total: Rs. 212.40\nBalance due: Rs. 212.40",
      "Your clothes will be ready by Sat, 9 Jan.",
      "Sample Dry Cleaners, MG Road",
    ]);
  });

  it("should attach the PDF to an e-mail", async () => {
    await changeCustomer({ email: "anita@example.com" });

    expect(await sendAndReadMessage(await createSampleOrder(business), "email")).toMatchObject({
      email: "anita@example.com",
      subject: "Invoice KL-MG-1 from Sample Dry Cleaners",
      file: { fileName: "KL-MG-1.pdf" },
    });
  });

  it("should attach an English invoice to a Hindi e-mail", async () => {
    const { text, file } = await sendAndReadMessage(
      await createSampleOrder(business),
      "email",
      "hi",
    );

    expect(text).toContain("शर्ट, ड्राई क्लीन: 2 × 100.00 = 200.00");
    expect(file.html).toContain("Shirt, dry clean");
    expect(file.html).not.toMatch(/\p{Script=Devanagari}/u);
  });

  it("should use the customer's new number for an earlier invoice", async () => {
    const order = await createSampleOrder(business);
    await changeCustomer({ phone: "9000000001" });

    expect((await sendAndReadMessage(order, "whatsApp")).phone).toBe("9000000001");
  });

  it.each(["whatsApp", "sms"])("should mark a cancelled invoice on %s", async (channel) => {
    expect((await sendAndReadMessage(await createCancelledOrder(), channel)).text).toContain(
      "\nCANCELLED\n",
    );
  });

  it.each([
    ["whatsApp", { text: expect.stringContaining("Total: ₹212.40") }],
    ["sms", { text: expect.stringContaining("Total: ₹212.40") }],
    ["email", { mimeType: "application/pdf", file: { fileName: "KL-MG-1.pdf" } }],
  ])("should open the share sheet when the %s app is missing", async (channel, expected) => {
    business.sharing.setMissingChannels([channel]);

    const item = await sendAndReadMessage(await createSampleOrder(business), channel);

    expect(item).toMatchObject({ channel: "shareSheet", ...expected });
  });
});
