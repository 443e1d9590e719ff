import { screen } from "@testing-library/react-native";

import { deliverGarments } from "../../../src/services/garments/deliverGarments";
import { updateStaff } from "../../../src/services/staff/staff";
import {
  addSecondStore,
  buildLine,
  createSampleOrder,
  packOrder,
  readBalance,
  readGarments,
} from "../../support/builders";
import { createTestBusiness } from "../../support/createTestBusiness";
import { renderApp } from "../../support/renderApp";

const ADVANCE = { amountPaise: 10000, method: "cash" };

describe("OrderDetailScreen", () => {
  let business;

  beforeEach(async () => {
    business = await createTestBusiness();
  });

  /** Opens the order by scanning its last tag. */
  const openOrder = async (order, role) => {
    const app = await renderApp({ business, role });
    await app.tap("Scan");
    await app.scanCode(order.tagCodes.at(-1));
    await screen.findByRole("heading", { name: order.invoiceNo });
    return app;
  };

  const openMenuItem = async (label, role) => {
    const app = await openOrder(await createSampleOrder(business, { advance: ADVANCE }), role);
    await app.tap("More actions");
    await app.tap(label);
    return app;
  };

  it("should show the last of 2,000 tags highlighted without drawing them all", async () => {
    const lines = [
      buildLine(business, { quantity: 1999 }),
      buildLine(business, { garment: "Saree", tagCodes: ["7KQ4M2XD"] }),
    ];
    await openOrder(await createSampleOrder(business, { lines }));

    expect(await screen.findByRole("button", { name: /7KQ4 M2XD/ })).toBeSelected();
    expect(screen.getAllByText("Shirt · Dry clean").length).toBeLessThan(50);
  });

  it("should move all garments a stage at a time and ask for the rack once packed", async () => {
    const app = await openOrder(await createSampleOrder(business), "workshop");

    await app.tap("Mark 2 washed");
    await app.tap("Mark 2 pressed");
    await app.tap("Mark 2 packed");
    await app.fill("Rack", "b4");
    await app.tap("Save rack");

    expect(await screen.findByText("Rack B4")).toBeOnTheScreen();
    expect(screen.getByText("2 of 2 packed")).toBeOnTheScreen();
  });

  it("should show workshop staff no amount, phone number or Deliver", async () => {
    const order = await createSampleOrder(business, { advance: ADVANCE });
    await packOrder(business, order);
    await openOrder(order, "workshop");

    expect(await screen.findAllByText("Shirt · Dry clean")).toHaveLength(2);
    expect(screen.queryAllByText(/₹|98765|Deliver/)).toHaveLength(0);
  });

  it("should deliver the chosen garments and keep the rest open", async () => {
    const lines = ["Shirt", "Saree", "Kurta"].map((garment) =>
      buildLine(business, { garment, unitPricePaise: 0 }),
    );
    const order = await createSampleOrder(business, { lines });
    await packOrder(business, order);
    const app = await openOrder(order, "counter");

    await app.tap("More actions");
    await app.tap("Deliver some garments");
    await app.tap("Shirt");
    await app.tap("Kurta");
    await app.tap("Deliver 2");
    await app.tap("Mark delivered");

    expect(await screen.findByText("2 of 3 delivered")).toBeOnTheScreen();
    const garments = await readGarments(business, order.orderId);
    expect(garments.map((garment) => garment.stage)).toEqual(["delivered", "packed", "delivered"]);
  });

  it("should step a garment back with the owner's PIN and show it in the garment's history", async () => {
    const order = await createSampleOrder(business);
    await packOrder(business, order);
    business.clock.advance(60_000);
    const app = await openOrder(order, "workshop");

    await app.tap("Shirt · Dry clean");
    await app.tap("Step back to Pressed");
    await app.fill("Reason", "Collar creased");
    await app.tap("Step back");
    await app.enterPin("1111");
    await screen.findByText("1 of 2 packed");
    await app.tap("Shirt · Dry clean");

    expect(await screen.findByText("Stepped back to Pressed")).toBeOnTheScreen();
    expect(screen.getByText("Collar creased")).toBeOnTheScreen();
    expect(screen.getByText("7 Jan, 10:01 am · Raju · approved by Sunil")).toBeOnTheScreen();
  });

  it("should name the refund before cancelling and offer it afterwards", async () => {
    const app = await openMenuItem("Cancel order");
    expect(await screen.findByText(/^₹100 is to be refunded/)).toBeOnTheScreen();

    await app.tap("Customer changed their mind");
    await app.tap("Cancel order");
    await app.tap("Record refund");

    expect(await screen.findByText("Refund, cash · 7 Jan")).toBeOnTheScreen();
    expect(screen.getByText("This order is cancelled.")).toBeOnTheScreen();
    expect(await readBalance(business, "cash")).toBe(0);
  });

  it("should void a payment and show it in the order's history", async () => {
    const app = await openMenuItem("Void a payment");

    await app.tap("Void");
    await app.tap("Wrong amount");
    await app.tap("Void");
    await app.tap("Order history");

    expect(await screen.findByText("Payment voided")).toBeOnTheScreen();
    expect(await readBalance(business, "receivables")).toBe(21240);
  });

  it("should write off the balance", async () => {
    const app = await openMenuItem("Write off balance");
    await screen.findByText("Write off ₹112.40?");

    await app.tap("Customer cannot be reached");
    await app.tap("Write off");

    expect(await screen.findByText("Written off · 7 Jan")).toBeOnTheScreen();
    expect(screen.getByText("Nothing due")).toBeOnTheScreen();
  });

  it("should let the owner switch to the order's store and take its payment", async () => {
    const app = await openOrder(
      await createSampleOrder(business, {}, await addSecondStore(business)),
    );

    await app.tap("Switch store");

    expect(await screen.findByRole("button", { name: "Take payment" })).toBeOnTheScreen();
  });

  it("should offer no switch to counter staff who work in one store", async () => {
    const { staffId, storeId } = business.counter;
    await updateStaff(business.owner, { staffId, name: "Pooja", role: "counter", storeId });
    await openOrder(
      await createSampleOrder(business, {}, await addSecondStore(business)),
      "counter",
    );

    await screen.findByText(/belongs to Indiranagar/);
    expect(screen.queryByText("Switch store")).not.toBeOnTheScreen();
  });

  it("should show the note of a delivered order", async () => {
    const order = await createSampleOrder(business, { note: "Will pay on Friday" });
    await packOrder(business, order);
    await deliverGarments(business.owner, order);

    await openOrder(order);

    expect(await screen.findByText("Will pay on Friday")).toBeOnTheScreen();
  });

  it("should open the invoice for correction", async () => {
    await openMenuItem("Correct invoice");

    expect(await screen.findByRole("heading", { name: /^Correct/ })).toBeOnTheScreen();
  });

  it("should let counter staff change the due date", async () => {
    const app = await openMenuItem("Change due date", "counter");

    await app.pickDate("2027-01-12");

    expect(await screen.findByText("Due Tue, 12 Jan · Anita Rao")).toBeOnTheScreen();
  });

  it("should let counter staff change the note", async () => {
    const app = await openMenuItem("Edit note", "counter");

    await app.fill("Note", "Call before 6 pm");
    await app.tap("Save note");

    expect(await screen.findByText("Call before 6 pm")).toBeOnTheScreen();
  });
});
