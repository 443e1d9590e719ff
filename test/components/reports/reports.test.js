import { screen, waitFor } from "@testing-library/react-native";

import { renderApp } from "../../support/renderApp";
import { createWorkedMonth } from "../../support/workedMonth";

const expectText = async (text) => expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();

/** Opens the Reports tab on April of the worked month, then taps each of `controlNames`. */
const openReports = async (...controlNames) => {
  const app = await renderApp({ business: await createWorkedMonth() });
  for (const name of ["Reports", "This month", "Last month"]) await app.tap(name);
  await screen.findByText("₹1,096.10");
  for (const name of controlNames) await app.tap(name);
  return app;
};

describe("the Reports tab", () => {
  it("should carry its period and store into a report", async () => {
    await openReports("All stores", "Indiranagar", "₹1,180 with tax");

    await expectText("KL-IN-1");
    await expectText("1 invoice");
  });

  it("should call a negative result a loss", async () => {
    await openReports("Last month", "Today");

    await expectText("Loss");
    await expectText("−₹355.50");
  });

  it("should keep custom dates in a report", async () => {
    const app = await openReports("Last month", "Choose dates", "From");
    await app.pickDate("2027-04-12");
    await app.tap("Apply");
    await app.tap("with tax");

    await expectText("1 invoice · 1 credit note");
  });
});

describe("a report's figures", () => {
  it("should open the order behind a credit note", async () => {
    await openReports("with tax", "Credit note for KL-MG-2");

    await expectText("KL-MG-2");
  });

  it("should open the journal entries behind an expense", async () => {
    await openReports("Profit & Loss", "Detergent");

    await expectText("Journal");
    await expectText(/450\.00/);
    expect(screen.queryByText(/Electricity/)).toBeNull();
  });

  it("should open the invoices behind the sales to customers with a GSTIN", async () => {
    await openReports("charged", "See invoices");

    await expectText("Deccan Tours");
    expect(screen.queryByText("Anita Rao")).toBeNull();
  });

  it("should open the customer behind a due", async () => {
    await openReports("Customer dues", "Deccan Tours");

    await expectText(/98765 ?00003/);
  });

  it("should open the Profit & Loss behind the year's profit on the balance sheet", async () => {
    await openReports("Balance sheet", "Profit since 1 April");

    await expectText("Total expenses");
    await expectText("₹1,096.10");
  });

  it("should follow the date of the balance sheet", async () => {
    const app = await openReports("Balance sheet");
    await expectText("₹10,296.10");

    await app.tap("As on");
    await app.pickDate("2027-03-31");

    await expectText("₹4,000.00");
  });
});

describe("exporting a report", () => {
  it.each([
    ["Share PDF", "Balance sheet - As on 30 Apr 2027 - All stores.pdf"],
    ["Excel (CSV)", "Balance sheet - As on 30 Apr 2027 - All stores.csv"],
  ])("should share a file from %s", async (buttonName, fileName) => {
    const { adapters } = await openReports("Balance sheet", buttonName);

    await waitFor(() => expect(adapters.sharing.outbox).toMatchObject([{ file: { fileName } }]));
    await screen.findByRole("button", { name: buttonName });
  });

  it("should say when the phone's storage is full", async () => {
    const app = await openReports("Balance sheet");
    app.adapters.files.appendBytes = () => Promise.reject(new Error("ENOSPC"));

    await app.tap("Excel (CSV)");

    await expectText(/storage is full/);
  });
});

describe("Analytics", () => {
  it("should start on the last complete month, with its growth", async () => {
    await openReports("Analytics");

    await expectText("April revenue");
    await expectText("Hotel Lakeview");
    expect(screen.getByLabelText("Down 0.4% on March")).toBeOnTheScreen();
  });

  it("should show a dash for the month after one without revenue", async () => {
    await openReports("Analytics", "March 2027: ₹3,500");

    await expectText("— on February");
    await expectText("₹1,500");
  });

  it("should mark the running month as incomplete", async () => {
    await openReports("Analytics", "May 2027 so far");

    await expectText("May so far");
  });

  it("should rank services for another period", async () => {
    const app = await openReports("Analytics", "See all");
    await app.tap("1 Apr – 30 Apr");
    await app.tap("Today");

    await expectText("−₹355.50");
  });

  it("should offer a new order when there are no sales", async () => {
    const app = await renderApp();
    await app.tap("Reports");
    await app.tap("Analytics");

    await expectText("No sales to chart yet");
    expect(screen.getByRole("button", { name: "New order" })).toBeOnTheScreen();
  });
});
