import { screen } from "@testing-library/react-native";

import { createFakeCamera } from "../fakes/device/fakeCamera";
import {
  buildLine,
  createSampleOrder,
  packOrder,
  readBalance,
  readSummary,
} from "../support/builders";
import { createTestBusiness } from "../support/createTestBusiness";
import { renderApp } from "../support/renderApp";

describe("garment tracking", () => {
  let business;

  beforeEach(async () => {
    business = await createTestBusiness();
  });

  it("should block delivery of a received garment and deliver it once packed", async () => {
    const { orderId } = await createSampleOrder(business, {
      lines: [buildLine(business, { unitPricePaise: 10000 })],
      advance: { amountPaise: 11800, method: "cash" },
    });
    const app = await renderApp({ business, role: "counter" });
    await app.tap("Orders");
    await app.tap("KL-MG-1");

    expect(await screen.findByRole("button", { name: "Deliver whole order" })).toBeDisabled();
    expect(screen.getByText("Pack 1 more garment to deliver the whole order")).toBeOnTheScreen();

    await app.tap("Mark washed");
    await app.tap("Mark pressed");
    await app.tap("Mark packed");
    await app.tap("Not now");
    await app.tap("Deliver whole order");
    await app.tap("Mark delivered");

    expect(await screen.findByText("Delivered on 7 Jan, 10:00 am")).toBeOnTheScreen();
    expect((await readSummary(business, orderId)).status).toBe("delivered");
  });

  it("should open an order by a typed code when camera permission is denied", async () => {
    await createSampleOrder(business, { lines: [buildLine(business, { tagCodes: ["7KQ4M2XD"] })] });
    const camera = createFakeCamera();
    camera.setPermission({ isGranted: false });
    const app = await renderApp({ business, role: "counter", adapters: { camera } });

    await app.tap("Scan");
    await app.fill("Tag code", "7kq4-m2xd");
    await app.tap("Open order");

    expect(await screen.findByRole("heading", { name: "KL-MG-1" })).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: /7KQ4 M2XD/ })).toBeSelected();
  });

  it("should scan a packed order, take the balance in cash and deliver in at most 4 taps", async () => {
    const order = await createSampleOrder(business);
    await packOrder(business, order);
    const app = await renderApp({ business, role: "counter" });

    await app.tap("Scan");
    await app.scanCode(order.tagCodes[0]);
    await app.tap("Deliver whole order");
    await app.tap("Record ₹212.40 and deliver");

    expect(await screen.findByText("Delivered on 7 Jan, 10:00 am")).toBeOnTheScreen();
    expect(await readBalance(business, "cash")).toBe(21240);
    expect(app.taps.count).toBe(3);
  });

  it("should mark 30 scanned garments as washed in at most 3 taps", async () => {
    const order = await createSampleOrder(business, {
      lines: [buildLine(business, { quantity: 30 })],
    });
    const app = await renderApp({ business, role: "workshop" });

    await app.tap("Scan");
    await app.tap("Washed");
    for (const tagCode of order.tagCodes) await app.scanCode(tagCode);
    await screen.findByText("KL-MG-1 · piece 30 of 30");
    await app.tap("Done");

    expect((await readSummary(business, order.orderId)).stage).toBe("washed");
    expect(app.taps.count).toBe(3);
  });
});
