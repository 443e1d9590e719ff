import { screen, waitFor } from "@testing-library/react-native";

import { updatePrinterSettings } from "../../../src/services/printing/printerSettings";
import { decodePrintJob, listTextLines } from "../../fakes/printing/printouts";
import { createPrintingBusiness } from "../../support/createPrintingBusiness";
import { renderApp } from "../../support/renderApp";

let business;

const saveOrder = async (settings) => {
  await updatePrinterSettings(business.owner, settings);
  const app = await renderApp({ business, role: "counter" });
  for (const name of ["New order", "Anita Rao", "Shirt", "Save order"]) await app.tap(name);
  await screen.findByText("Subtotal");
  return app;
};

const waitForJobCount = (jobCount) =>
  waitFor(() => expect(business.printer.jobs.length).toBe(jobCount));

beforeEach(async () => {
  business = await createPrintingBusiness();
});

describe("a failed print job", () => {
  it.each([
    ["bluetoothOff", /^Bluetooth is off/],
    ["permissionDenied", /^Kalaf is not allowed to use Bluetooth/],
    ["outOfRange", /^POS-58 did not answer/],
    ["connectionLost", /^POS-58 stopped part of the way through/],
  ])("should explain the fault %s, offer a PDF, and print on Retry", async (fault, message) => {
    business.printer.setFault(fault);
    const app = await saveOrder();

    await app.tap("Print thermal");
    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Share PDF" })).toBeOnTheScreen();
    business.printer.setFault(null);
    await app.tap("Retry");

    expect(await screen.findByText("Sent to POS-58")).toBeOnTheScreen();
    expect(screen.queryAllByText(message).length).toBe(0);
  });

  it("should let counter staff pair a printer in place and then print", async () => {
    const app = await saveOrder({ receiptPrinter: null });

    await app.tap("Print thermal");
    await app.tap("Find printer");
    await app.tap("POS-58");

    expect(await screen.findByText("Sent to POS-58")).toBeOnTheScreen();
  });
});

describe("printing on save", () => {
  const settings = { printsReceiptOnSave: true, printsStickersOnSave: true };

  it("should print the receipt and the stickers once, also after a payment", async () => {
    const app = await saveOrder(settings);
    await waitForJobCount(2);

    await app.tap("Take payment");
    await app.tap(/^Record .* received/);
    await screen.findByText("Paid, cash");

    const firstLines = business.printer.jobs.map((job) => listTextLines(decodePrintJob(job)[0])[0]);
    expect(firstLines).toEqual(["      Sample Dry Cleaners", "Anita Rao                 1 of 1"]);
  });

  it("should resume both jobs with one Retry", async () => {
    business.printer.setFault("bluetoothOff");
    const app = await saveOrder(settings);
    await screen.findByText(/^Bluetooth is off/);

    business.printer.setFault(null);
    await app.tap("Retry");

    await waitForJobCount(2);
  });
});

describe("PrinterSettingsScreen", () => {
  const openSettings = async () => {
    const app = await renderApp({ business, role: "counter" });
    await app.tap("More");
    await app.tap("Printer");
    return app;
  };

  it("should print the test page at the chosen paper width", async () => {
    const app = await openSettings();

    await app.tap("80 mm");
    await app.tap("Print test page");

    await waitForJobCount(1);
    expect(listTextLines(decodePrintJob(business.printer.jobs[0])[0])[1]).toHaveLength(48);
  });

  it("should say when a search finds no printer", async () => {
    business.printer.setFault("outOfRange");
    const app = await openSettings();

    await app.tap("Change or forget POS-58");
    await app.tap("Change printer");

    expect(await screen.findByText("No printer found")).toBeOnTheScreen();
  });
});
