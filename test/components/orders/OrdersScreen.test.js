import { screen, waitFor } from "@testing-library/react-native";

import { cancelOrder } from "../../../src/services/orders/amendOrder";
import { setOrderRack } from "../../../src/services/orders/updateOrder";
import { addSecondStore, createSampleOrder, packOrder } from "../../support/builders";
import { createTestBusiness } from "../../support/createTestBusiness";
import { renderApp } from "../../support/renderApp";

const SEARCH_LABEL = "Name, phone, invoice or tag";

const expectListedNumbers = (expected) =>
  waitFor(() => {
    const rows = screen.queryAllByText(/^KL-/);
    expect(rows.map((row) => row.props.children.split(" · ")[0]).sort()).toEqual(expected);
  });

/** On 10 January KL-MG-1 is overdue, KL-MG-2 is express and packed, and KL-MG-3 is cancelled. */
const openOrders = async (role) => {
  const business = await createTestBusiness();
  await createSampleOrder(business);
  business.clock.set("2027-01-10T10:00:00+05:30");
  const packedOrder = await createSampleOrder(business, { isExpress: true, dueDate: "2027-01-11" });
  await packOrder(business, packedOrder);
  await setOrderRack(business.owner, { orderId: packedOrder.orderId, rack: "B4" });
  await cancelOrder(business.owner, {
    ...(await createSampleOrder(business)),
    reason: "Duplicate",
  });
  await createSampleOrder(business, {}, await addSecondStore(business));

  const app = await renderApp({ business, role });
  await app.tap("Orders");
  await expectListedNumbers(["KL-MG-1", "KL-MG-2"]);
  return app;
};

describe("OrdersScreen", () => {
  it("should offer the first order when there is none", async () => {
    const app = await renderApp();

    await app.tap("Orders");

    expect(await screen.findByText("Take your first order")).toBeOnTheScreen();
  });

  it("should show open orders by due date with their balance, rack and Express mark", async () => {
    await openOrders();

    for (const text of [
      "Open 2",
      "Overdue",
      "₹212.40 due",
      "Tomorrow",
      "Express",
      "KL-MG-2 · 2 items · Rack B4",
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it.each([
    ["Open 2", "Ready", ["KL-MG-2"]],
    ["Stage", "Received", ["KL-MG-1"]],
    ["Due", "Tomorrow", ["KL-MG-2"]],
    ["MG Road", "All stores", ["KL-IN-1", "KL-MG-1", "KL-MG-2"]],
  ])("should filter by %s: %s", async (chipLabel, optionLabel, expected) => {
    const app = await openOrders();

    await app.tap(chipLabel);
    await app.tap(optionLabel);

    await expectListedNumbers(expected);
  });

  it("should search beyond the chosen filter", async () => {
    const app = await openOrders();

    await app.fill(SEARCH_LABEL, "mg 3");

    await expectListedNumbers(["KL-MG-3"]);
  });

  it("should replace a search with the count tapped on Home", async () => {
    const app = await openOrders();
    await app.fill(SEARCH_LABEL, "zzz");
    await screen.findByText("Nothing found");

    await app.tap("Home");
    await app.tap("Packed");

    await expectListedNumbers(["KL-MG-2"]);
  });

  it("should show workshop staff no amounts and no money filters", async () => {
    const app = await openOrders("workshop");
    expect(screen.queryAllByText(/₹|Paid/)).toHaveLength(0);

    await app.tap("Open 2");

    expect(await screen.findByText("Unclaimed")).toBeOnTheScreen();
    expect(screen.queryAllByText(/Unpaid|Refund due/)).toHaveLength(0);
  });
});
