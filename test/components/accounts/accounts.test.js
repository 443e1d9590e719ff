import { screen } from "@testing-library/react-native";

import { updateBusiness } from "../../../src/services/business/updateBusiness";
import { countDrawer } from "../../../src/services/drawer/countDrawer";
import { voidPayment } from "../../../src/services/payments/amendPayments";
import { DAY_MS } from "../../../src/utils/dates";
import {
  addSecondStore,
  createSampleOrder,
  payOrder,
  readBalance,
  selectRows,
} from "../../support/builders";
import { addExpense, closeDrawer, grantDrawer, REASON } from "../../support/cashBuilders";
import { createTestBusiness, SELLER_GSTIN } from "../../support/createTestBusiness";
import { renderApp } from "../../support/renderApp";

let business;

const openScreen = async (controlNames, role = "owner") => {
  const app = await renderApp({ business, role });
  for (const name of controlNames) await app.tap(name);
  return app;
};

const submitRent = async (app) => {
  await app.fill("Amount", "500");
  await app.tap("Rent");
  await app.tap("Save expense");
};

const findRow = (name) => screen.findByRole("button", { name });

beforeEach(async () => {
  business = await createTestBusiness({ startingCashPaise: 200000 });
  business.clock.advance(1000);
});

describe("expenses and transfers", () => {
  it("should record a cash expense within 5 taps from Home", async () => {
    const app = await openScreen(["Accounts", "Add expense"]);
    await submitRent(app);

    expect(await findRow("−₹500")).toHaveTextContent(/Rent.*Expense, cash/);
    expect(app.taps.count).toBeLessThanOrEqual(5);
  });

  it("should ask for the category, and save after it is chosen", async () => {
    const app = await openScreen(["Accounts", "Add expense"]);
    await app.fill("Amount", "500");
    await app.tap("Save expense");
    await screen.findByText("Choose one of the options.");
    await app.tap("Rent");
    await app.tap("Save expense");

    expect(await screen.findByText("₹1,500.00")).toBeOnTheScreen();
  });

  it("should record an expense in the store that Accounts shows", async () => {
    const { storeId } = await addSecondStore(business);
    await submitRent(await openScreen(["Accounts", "MG Road", "Indiranagar", "Add expense"]));

    expect(await screen.findByText(/The drawer is below zero/)).toBeOnTheScreen();
    expect(await selectRows(business, "SELECT store_id FROM expenses")).toEqual([{ storeId }]);
  });

  it("should record an expense in the store chosen on its form", async () => {
    const { storeId } = await addSecondStore(business);
    await submitRent(await openScreen(["Accounts", "Add expense", "MG Road", "Indiranagar"]));
    await screen.findByText("Expense saved");

    expect(await selectRows(business, "SELECT store_id FROM expenses")).toEqual([{ storeId }]);
  });

  it("should tell a composition business that its GST is an expense", async () => {
    await updateBusiness(business.owner, { gstin: SELLER_GSTIN, isComposition: true });
    await openScreen(["Accounts", /^Transfer$/, "GST paid"]);

    expect(await screen.findByText(/GST on turnover is your own cost/)).toBeOnTheScreen();
  });

  it("should let counter staff with the drawer permission record petty cash from Home", async () => {
    await grantDrawer(business);
    await submitRent(await openScreen(["Petty cash"], "counter"));

    expect(await screen.findByText("₹1,500")).toBeOnTheScreen();
  });

  it("should correct an expense from the month's list", async () => {
    await addExpense(business);
    const app = await openScreen(["Accounts", "Expenses", "₹500", "Correct"]);
    await app.fill("Amount", "450");
    await app.fill("Reason for the correction", "Misread the bill");
    await app.tap("Save expense");

    expect(await findRow("₹450")).toBeOnTheScreen();
    expect(await readBalance(business, "cash")).toBe(155000);
  });

  it("should record money that the owner takes from the drawer", async () => {
    const app = await openScreen(["Accounts", /^Transfer$/, "Owner takes money", "Cash"]);
    await app.fill("Amount", "1,200");
    await app.tap("Save transfer");

    expect(await findRow("−₹1,200")).toHaveTextContent(/Owner takes money/);
    expect(await readBalance(business, "drawings")).toBe(120000);
  });
});

describe("the register", () => {
  it("should keep a voided entry, with its reason", async () => {
    await addExpense(business);
    await openScreen(["Accounts", /Rent/, "Void", "Entered twice", "Void"]);

    expect(await findRow("Voided")).toHaveTextContent(/Rent.*Entered twice/);
    expect(await screen.findByText("₹2,000.00")).toBeOnTheScreen();
  });

  it("should open an earlier day with its closing cash", async () => {
    await addExpense(business);
    business.clock.advance(DAY_MS);
    await addExpense(business, { category: "Water" });
    const app = await openScreen(["Accounts", "Change day"]);
    await app.pickDate("2027-01-07");

    expect(await findRow("Rent")).toHaveTextContent(/−₹500.*Cash ₹1,500/);
    expect(screen.getByText("₹1,500.00")).toBeOnTheScreen();
  });
});

describe("the drawer", () => {
  it("should open with a count of notes that matches", async () => {
    const app = await openScreen(["Accounts", "Open drawer", "Count notes"]);
    await app.fill("₹500 notes", "3");
    await app.fill("₹100 notes", "4");
    await app.fill("Coins and other notes", "100");
    await screen.findByText("No difference");
    await app.tap("Open drawer");

    expect(await screen.findByText("Open since 10:00 am")).toBeOnTheScreen();
  });

  it("should confirm a shortage when staff close from Home, and then show the day", async () => {
    await grantDrawer(business);
    await countDrawer(business.counter, { kind: "open", countedPaise: 200000 });
    await payOrder(business, await createSampleOrder(business), 21240);
    const app = await openScreen(["Count drawer"], "counter");
    await app.fill("Cash in the drawer now", "2200");
    await app.tap("Close drawer");
    await screen.findByText("The drawer is ₹12.40 short");
    await app.tap("Save count");

    expect(await screen.findByText("Drawer closed at 10:00 am by Pooja")).toBeOnTheScreen();
    expect(await readBalance(business, "cashOverShort")).toBe(1240);
  });

  it("should ask whether an expense explains yesterday's shortage", async () => {
    await closeDrawer(business, 150000);
    business.clock.advance(DAY_MS);
    const app = await openScreen(["Accounts", "Add expense"]);
    await submitRent(app);
    await app.tap(/^Yes/);
    await screen.findByText("Expense saved for Thu, 7 Jan");

    expect(await readBalance(business, "cash")).toBe(150000);
    expect(await readBalance(business, "cashOverShort")).toBe(0);
  });
});

describe("the journal and the activity list", () => {
  beforeEach(async () => {
    const { paymentId } = await payOrder(business, await createSampleOrder(business), 10000);
    await voidPayment(business.owner, { paymentId, reason: REASON });
  });

  it("should lead from a reversal to its original alone", async () => {
    await openScreen(["Accounts", "Journal", "See the original"]);
    await screen.findByText("Linked entries");

    expect(await findRow("Reversed")).toHaveTextContent(/Cash.*100\.00/);
    expect(screen.queryByText("Sales")).toBeNull();
  });

  it("should filter by account and open the source invoice", async () => {
    const app = await openScreen(["Accounts", "Journal", "All accounts", "Sales"]);
    await screen.findByText("₹180.00 Cr");
    await app.tap(/Invoice · KL-MG-1/);

    expect(await findRow("Print thermal")).toBeOnTheScreen();
  });

  it("should show who voided a payment, and why", async () => {
    await openScreen(["Accounts", "Activity"]);

    expect(await findRow("Voided entry")).toHaveTextContent(/₹100.*Entered by mistake.*Sunil/);
  });
});
