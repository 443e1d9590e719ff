import { screen } from "@testing-library/react-native";

import { createSampleOrder, payOrder, readBalance, selectRows } from "../../support/builders";
import { createTestBusiness } from "../../support/createTestBusiness";
import { renderApp } from "../../support/renderApp";

let business;

const openCustomers = async (controlNames, role = "counter") => {
  const app = await renderApp({ business, role });
  for (const name of ["Customers", ...controlNames]) await app.tap(name);
  return app;
};

beforeEach(async () => {
  business = await createTestBusiness();
});

describe("CustomerFormScreen", () => {
  it("should add a customer from a search that found nobody", async () => {
    const app = await openCustomers([]);
    await app.fill("Name or phone", "+91 91234 00001");
    await app.tap("Add as a new customer");
    await app.fill("Name", "Imran Sheikh");
    for (const name of ["Light starch", "Hang", "Save customer"]) await app.tap(name);

    expect(await screen.findByText("Light starch · Hang")).toBeOnTheScreen();
    expect(screen.getByText("91234 00001")).toBeOnTheScreen();
  });

  it("should offer the customer whose number is typed", async () => {
    const app = await openCustomers(["Add customer"]);
    await app.fill("Phone", "098765-43210");
    await screen.findByText("Anita Rao is already your customer.");
    await app.tap("Open");

    expect(await screen.findByText("98765 43210")).toBeOnTheScreen();
  });

  it("should show the cause of a refusal and keep what was typed", async () => {
    const app = await openCustomers(["Anita Rao", "Edit"]);
    await app.fill("GSTIN", "29BBBBB1111B1ZK");
    await app.tap("Save customer");

    expect(await screen.findByText(/This GSTIN is not right/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue("29BBBBB1111B1ZK")).toBeOnTheScreen();
  });

  it("should show an edit in the list after going back", async () => {
    const app = await openCustomers(["Anita Rao", "Edit"]);
    await app.fill("Name", "Anita Menon");
    await app.tap("Save customer");
    await app.tap("Back");

    expect(await screen.findByRole("button", { name: /Anita Menon/ })).toBeOnTheScreen();
  });
});

describe("CustomerDetailScreen", () => {
  it("should repeat the last order in 4 taps from Home", async () => {
    await createSampleOrder(business);
    const app = await openCustomers(["Anita Rao", "Repeat order", "Save order"]);
    await screen.findAllByText(/KL-MG-2/);

    expect(app.taps.count).toBe(4);
    expect(await selectRows(business, "SELECT piece_count FROM order_summaries")).toEqual([
      { pieceCount: 2 },
      { pieceCount: 2 },
    ]);
  });

  it("should dial the customer's number", async () => {
    const app = await openCustomers(["Anita Rao", "Call"]);

    expect(app.adapters.sharing.outbox).toMatchObject([{ phone: "9876543210" }]);
  });

  it("should let the owner enter old dues", async () => {
    const app = await openCustomers(["Anita Rao", "More actions", "Old dues"], "owner");
    await app.fill("Amount", "Rs. 500/-");
    await app.tap("Save");

    expect(await screen.findByText("₹500 still to pay")).toBeOnTheScreen();
    expect(await readBalance(business, "receivables")).toBe(50000);
  });

  it("should delete a customer without orders once the owner gives their PIN", async () => {
    const app = await openCustomers(["Anita Rao", "More actions", "Delete", "Delete"]);
    await app.enterPin("1111");

    expect(
      await screen.findByRole("button", { name: "Add your first customer" }),
    ).toBeOnTheScreen();
  });
});

describe("CustomerStatementScreen", () => {
  it("should show the running balance after each row", async () => {
    await payOrder(business, await createSampleOrder(business), 10000, { method: "upi" });
    await openCustomers(["Anita Rao", "Statement"]);

    expect(await screen.findByRole("button", { name: "Payment · UPI" })).toHaveTextContent(
      /−₹100\.00.*Balance ₹112\.40/,
    );
  });
});
