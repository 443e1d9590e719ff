import { screen, waitFor } from "@testing-library/react-native";

import { cancelOrder } from "../../../src/services/orders/amendOrder";
import { buildLine, createSampleOrder, payOrder } from "../../support/builders";
import { createPrintingBusiness } from "../../support/createPrintingBusiness";
import { openInvoice } from "../../support/openInvoice";
import { renderApp } from "../../support/renderApp";

let business;

beforeEach(async () => {
  business = await createPrintingBusiness();
});

describe("InvoicePreviewScreen", () => {
  const showInvoice = async (overrides) => {
    const order = await createSampleOrder(business, overrides);
    const app = await renderApp({ business, role: "counter" });
    await openInvoice(app, order.invoiceNo);
    return { ...app, order };
  };

  it("should open WhatsApp for the customer in one tap", async () => {
    const app = await showInvoice();

    await app.tap("WhatsApp");

    await waitFor(() =>
      expect(business.sharing.outbox).toMatchObject([{ channel: "whatsApp", phone: "9876543210" }]),
    );
  });

  it("should print on the chosen page size", async () => {
    const app = await showInvoice();

    await app.tap("Print A4/A5");
    await app.tap("Print on A5");

    await waitFor(() => expect(business.printer.jobs).toMatchObject([{ pageName: "A5" }]));
  });

  it("should stop offering a payment once nothing is owed", async () => {
    const { order } = await showInvoice();
    expect(screen.getByRole("button", { name: "Take payment" })).toBeOnTheScreen();

    await payOrder(business, order, 21240);

    expect(await screen.findByRole("button", { name: "Done" })).toBeOnTheScreen();
    expect(screen.queryAllByRole("button", { name: "Take payment" }).length).toBe(0);
  });

  it("should open the credit note of a cancelled invoice", async () => {
    const { tap, order } = await showInvoice();
    await cancelOrder(business.owner, { orderId: order.orderId, reason: "Entered by mistake" });

    await tap("CN-MG-1");

    expect(await screen.findByText("Against invoice KL-MG-1 of 7 Jan 2027.")).toBeOnTheScreen();
  });

  it("should show the rest of a long invoice on request", async () => {
    const app = await showInvoice({ lines: Array(9).fill(buildLine(business)) });
    expect(screen.getAllByText(/^Shirt, dry clean/).length).toBe(5);

    await app.tap("Show all 9 lines");

    expect(screen.getAllByText(/^Shirt, dry clean/).length).toBe(9);
  });
});

describe("ReminderButton", () => {
  it("should send a reminder of a customer's dues by the chosen channel", async () => {
    await createSampleOrder(business);
    const app = await renderApp({ business, role: "counter" });
    await app.tap("Customers");
    await app.tap("Anita Rao");

    await app.tap("Remind to pay");
    await app.tap("SMS");

    await waitFor(() => expect(business.sharing.outbox[0].text).toContain("Rs. 212.40 is due"));
  });
});
