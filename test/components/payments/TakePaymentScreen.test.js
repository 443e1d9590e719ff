import { act, fireEvent, screen } from "@testing-library/react-native";

import QrCode from "../../../src/components/shared/QrCode";
import {
  addSecondStore,
  buildLine,
  createSampleOrder,
  packOrder,
  readBalance,
  readSummary,
  selectRows,
} from "../../support/builders";
import { createTestBusiness } from "../../support/createTestBusiness";
import { renderApp } from "../../support/renderApp";

describe("TakePaymentScreen", () => {
  let business;
  let order;

  const openScreen = async (controlNames, role = "counter") => {
    const app = await renderApp({ business, role });
    for (const name of controlNames) await app.tap(name);
    return app;
  };
  const openForOrder = (role) => openScreen(["Orders", "KL-MG-1", "Take payment"], role);
  const openForCustomer = () => openScreen(["Customers", "Anita Rao", "Take payment"]);
  const openForDelivery = async () => {
    await packOrder(business, order);
    return openScreen(["Orders", "KL-MG-1", "Deliver whole order"]);
  };
  const enterAmount = async (app, text) => {
    await app.tap("Change the amount");
    await app.fill("Amount", text);
  };
  const readOrder = () => readSummary(business, order.orderId);

  beforeEach(async () => {
    business = await createTestBusiness();
    order = await createSampleOrder(business);
  });

  it("should record one payment when Record is tapped twice", async () => {
    await enterAmount(await openForOrder(), "100");

    const button = await screen.findByRole("button", { name: "Record ₹100.00 received" });
    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await screen.findByText("₹100 received");

    expect(await selectRows(business, "SELECT amount_paise FROM payments")).toEqual([
      { amountPaise: 10000 },
    ]);
    expect(await readOrder()).toMatchObject({ balancePaise: 11240 });
  });

  it("should show the change and put only the amount due in the drawer", async () => {
    const app = await openForOrder();
    await app.tap("₹500");
    expect(await screen.findByText("₹287.60")).toBeOnTheScreen();

    await app.tap("Record ₹212.40 received");
    await screen.findByText("₹212.40 received · Give ₹287.60 change");
    expect(await readBalance(business, "cash")).toBe(21240);
  });

  it("should refuse cash given that is less than the amount", async () => {
    const app = await openForOrder();
    await app.fill("Cash given by the customer", "200");
    await app.tap("Record ₹212.40 received");

    expect(await screen.findByText(/This is less than ₹212\.40/)).toBeOnTheScreen();
    expect(await readOrder()).toMatchObject({ paidPaise: 0 });
  });

  it("should settle the balance with cash rounded to the rupee", async () => {
    const app = await openForOrder();
    await app.tap("Round to ₹212");
    await app.tap("Record ₹212.00 received");
    await screen.findByText("₹212 received");

    expect(await readOrder()).toMatchObject({ paidPaise: 21200, balancePaise: 0 });
  });

  it("should refuse more than the balance and keep what was typed", async () => {
    const app = await openForOrder();
    await enterAmount(app, "300");
    await app.tap("Record ₹300.00 received");

    expect(await screen.findByText("This is more than the ₹212.40 that is due.")).toBeOnTheScreen();
    expect(screen.getByDisplayValue("300")).toBeOnTheScreen();
  });

  it("should ask the owner for the UPI ID and then show a QR code for the exact amount", async () => {
    const app = await openForOrder("owner");
    await app.tap("UPI");
    await app.fill("Your UPI ID", " Sample@OkAxis ");
    await app.tap("Save and show QR");
    await screen.findByLabelText("UPI QR code for ₹212.40");

    expect(screen.UNSAFE_getByType(QrCode).props.value).toBe(
      "upi://pay?pa=sample@okaxis&pn=Sample%20Dry%20Cleaners&am=212.40&cu=INR&tn=KL-MG-1",
    );
  });

  it("should let staff record UPI before the owner has added an ID", async () => {
    const app = await openForOrder();
    await app.tap("UPI");
    await screen.findByText(/has not added a UPI ID/);
    await app.tap("Record ₹212.40 received");
    await screen.findByText("₹212.40 received");

    expect(await readBalance(business, "bank")).toBe(21240);
  });

  it("should pay and deliver with one tap", async () => {
    const app = await openForDelivery();
    await app.tap("Record ₹212.40 and deliver");
    await screen.findByText("₹212.40 received · Delivered");

    expect(await readOrder()).toMatchObject({ status: "delivered", balancePaise: 0 });
  });

  it("should deliver with the balance left owing", async () => {
    const app = await openForDelivery();
    await app.tap("Deliver now, pay later");
    await screen.findByText("Anita Rao will still owe ₹212.40 on this order.");
    await app.tap("Deliver");
    await screen.findAllByText("Delivered");

    expect(await readOrder()).toMatchObject({ status: "delivered", balancePaise: 21240 });
  });

  it("should show how a customer's payment settles their orders, oldest first", async () => {
    const laterOrder = await createSampleOrder(business, {
      lines: [buildLine(business, { unitPricePaise: 10000 })],
    });
    const app = await openForCustomer();
    await enterAmount(app, "300");
    expect(await screen.findByText("7 Jan · ₹30.40 left")).toBeOnTheScreen();

    await app.tap("Record ₹300.00 received");
    await screen.findByText("₹30.40 due");
    expect(await readOrder()).toMatchObject({ balancePaise: 0 });
    expect(await readSummary(business, laterOrder.orderId)).toMatchObject({ balancePaise: 3040 });
  });

  it("should name the store where the rest of a customer's dues can be paid", async () => {
    await createSampleOrder(business, {}, await addSecondStore(business));
    await openForCustomer();

    expect(
      await screen.findByText(/₹212\.40 is due at .* and can be paid only there/),
    ).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Record ₹212.40 received" })).toBeOnTheScreen();
  });
});
