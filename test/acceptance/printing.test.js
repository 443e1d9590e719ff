import { screen, waitFor } from "@testing-library/react-native";

import { decodePrintJob } from "../fakes/printing/printouts";
import { buildLine, createSampleOrder } from "../support/builders";
import { createPrintingBusiness } from "../support/createPrintingBusiness";
import { createTestBusiness } from "../support/createTestBusiness";
import { openInvoice } from "../support/openInvoice";
import { renderApp } from "../support/renderApp";
import { scanPrintout } from "../support/scanPrintout";

describe("printing", () => {
  it("should open an order with the garment highlighted when its printed sticker is scanned", async () => {
    const business = await createPrintingBusiness();
    const tagCodes = ["7KQ4M2XD", "7HT9C3WA"];
    await createSampleOrder(business, { lines: [buildLine(business, { quantity: 2, tagCodes })] });
    const app = await renderApp({ business, role: "counter" });
    await openInvoice(app, "KL-MG-1");
    await app.tap("Stickers");
    await screen.findByText("Sent to POS-58");
    const [scannedText] = await scanPrintout(decodePrintJob(business.printer.jobs[0])[1]);

    await app.restart();
    await app.signIn("workshop");
    await app.tap("Scan");
    await app.scanCode(scannedText);

    expect(await screen.findByRole("heading", { name: "KL-MG-1" })).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: /7HT9 C3WA/ })).toBeSelected();
    expect(screen.getByRole("button", { name: /7KQ4 M2XD/ })).not.toBeSelected();
  });

  it("should show an error with a working Share PDF when no printer is paired", async () => {
    const business = await createTestBusiness();
    await createSampleOrder(business);
    const app = await renderApp({ business, role: "counter" });
    await openInvoice(app, "KL-MG-1");

    await app.tap("Print thermal");
    expect(await screen.findByText("No printer is paired with this phone.")).toBeOnTheScreen();
    await app.tap("Share PDF");

    await waitFor(() => expect(app.adapters.sharing.outbox).toHaveLength(1));
    expect(app.adapters.sharing.outbox[0]).toMatchObject({
      channel: "shareSheet",
      mimeType: "application/pdf",
      file: { fileName: "KL-MG-1.pdf", html: expect.stringContaining("₹212.40") },
    });
  });
});
