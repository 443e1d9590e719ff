import { screen } from "@testing-library/react-native";

import { getCustomer } from "../../src/services/customers/readCustomers";
import { createSampleOrder, readSummary } from "../support/builders";
import { createTestBusiness } from "../support/createTestBusiness";
import { renderApp } from "../support/renderApp";

let business;

beforeEach(async () => {
  business = await createTestBusiness({ startingCashPaise: 200000 });
});

describe("a cash payment", () => {
  it("should settle an order with ₹212.40 in cash and add it to the drawer", async () => {
    const { orderId } = await createSampleOrder(business);
    const app = await renderApp({ business });

    for (const name of ["Orders", "KL-MG-1", "Take payment", "Record ₹212.40 received"])
      await app.tap(name);
    await screen.findByText("₹212.40 received");
    await app.tap("Back");
    await app.tap("Home");

    expect(await screen.findByLabelText("Cash in drawer: ₹2,212.40")).toBeOnTheScreen();
    expect(await readSummary(business, orderId)).toMatchObject({ balancePaise: 0 });
  });
});

describe("a cash expense", () => {
  it("should take ₹500 of rent from the drawer and show it in today's Profit & Loss", async () => {
    const app = await renderApp({ business });

    await app.tap("Accounts");
    await app.tap("Add expense");
    await app.fill("Amount", "500");
    await app.tap("Rent");
    await app.tap("Save expense");
    expect(await screen.findByText("₹1,500.00")).toBeOnTheScreen();

    for (const name of ["Reports", "This month", "Today", "Profit & Loss"]) await app.tap(name);
    expect(await screen.findByRole("button", { name: /Rent/ })).toHaveTextContent(/₹500\.00/);
  });
});

describe("deleting a customer", () => {
  it("should block deleting a customer with orders and offer to archive them", async () => {
    const order = await createSampleOrder(business);
    const app = await renderApp({ business });

    for (const name of ["Customers", "Anita Rao", "More actions", "Delete"]) await app.tap(name);
    expect(await screen.findByText(/has orders and cannot be deleted/)).toBeOnTheScreen();

    await app.tap("Archive");
    await screen.findByText("Archived");
    expect(await getCustomer(business.owner, order)).toMatchObject({
      isArchived: true,
      deletedAt: null,
    });
  });
});
