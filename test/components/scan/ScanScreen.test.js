import { screen } from "@testing-library/react-native";

import { updateCustomer } from "../../../src/services/customers/saveCustomer";
import { moveGarments } from "../../../src/services/garments/moveGarments";
import { cancelOrder } from "../../../src/services/orders/amendOrder";
import { buildLine, createSampleOrder, readSummary } from "../../support/builders";
import { createTestBusiness } from "../../support/createTestBusiness";
import { renderApp } from "../../support/renderApp";

describe("ScanScreen", () => {
  let business;
  let orderId;

  beforeEach(async () => {
    business = await createTestBusiness();
    const line = buildLine(business, { note: "No bleach", tagCodes: ["7KQ4M2XD"] });
    ({ orderId } = await createSampleOrder(business, { lines: [line] }));
  });

  const openScan = async (modeLabel = "Find order") => {
    const app = await renderApp({ business, role: "workshop" });
    await app.tap("Scan");
    await app.tap(modeLabel);
    return app;
  };

  it("should open the second order after scanning one tag, going back and scanning another", async () => {
    const secondOrder = await createSampleOrder(business);
    const app = await openScan();

    await app.scanCode("7KQ4M2XD");
    await screen.findByRole("heading", { name: "KL-MG-1" });
    await app.tap("Back");
    await app.scanCode(secondOrder.tagCodes[0]);

    expect(await screen.findByRole("heading", { name: "KL-MG-2" })).toBeOnTheScreen();
  });

  it("should stop the camera while an order covers the screen", async () => {
    const app = await openScan();

    await app.scanCode("7KQ4M2XD");
    await screen.findByRole("heading", { name: "KL-MG-1" });

    expect(screen.queryAllByTestId("camera-preview", { includeHiddenElements: true })).toHaveLength(
      0,
    );
  });

  it("should say that a code is unknown", async () => {
    const app = await openScan();

    await app.scanCode("8901030704994");

    expect(await screen.findByText("No garment with this tag")).toBeOnTheScreen();
    expect(app.adapters.haptics.notifyError).toHaveBeenCalledTimes(1);
  });

  it("should ignore the UPI QR code beside a receipt's barcode", async () => {
    const app = await openScan();

    await app.scanCode("upi://pay?pa=shop@bank&am=212.40");
    await app.scanCode("7KQ4M2XD");
    await screen.findByRole("heading", { name: "KL-MG-1" });

    expect(app.adapters.haptics.notifyError).not.toHaveBeenCalled();
  });

  it("should keep an unknown typed code for correction", async () => {
    const app = await openScan();

    await app.tap("Type code");
    await app.fill("Tag code", "7KQ4 M2XE");
    await app.tap("Open order");

    expect(await screen.findByText("No garment with this tag")).toBeOnTheScreen();
    expect(screen.getByDisplayValue("7KQ4 M2XE")).toBeOnTheScreen();
  });

  it("should list a marked garment with the customer's preferences and the line note", async () => {
    const { customer, owner } = business;
    await updateCustomer(owner, { ...customer, customerId: customer.id, starch: "light" });
    const app = await openScan("Washed");

    await app.scanCode("7KQ4M2XD");

    expect(await screen.findByText("Shirt · Anita Rao")).toBeOnTheScreen();
    expect(screen.getByText("KL-MG-1 · piece 1 of 1")).toBeOnTheScreen();
    expect(screen.getByText("Light starch · No bleach")).toBeOnTheScreen();
  });

  it("should count a tag held in view once", async () => {
    const app = await openScan("Washed");
    app.adapters.haptics.notifySuccess.mockClear();

    for (let frameIndex = 0; frameIndex < 10; frameIndex += 1) {
      await app.scanCode("7KQ4M2XD");
      business.clock.advance(500);
    }

    expect(await screen.findAllByText("Shirt · Anita Rao")).toHaveLength(1);
    expect(app.adapters.haptics.notifySuccess).toHaveBeenCalledTimes(1);
    expect(app.adapters.haptics.notifyError).not.toHaveBeenCalled();
  });

  it("should report a tag that comes back into view as a repeat", async () => {
    const app = await openScan("Washed");

    await app.scanCode("7KQ4M2XD");
    business.clock.advance(2000);
    await app.scanCode("7KQ4M2XD");

    expect(await screen.findByText("Already washed. Nothing was changed.")).toBeOnTheScreen();
  });

  it("should record a skipped stage with one tap", async () => {
    const app = await openScan("Pressed");

    await app.scanCode("7KQ4M2XD");
    await screen.findByText("Not washed yet. Nothing was changed.");
    await app.tap("Mark washed and pressed");

    expect(await screen.findByText("KL-MG-1 · piece 1 of 1")).toBeOnTheScreen();
    expect(screen.queryByText(/Not washed yet/)).not.toBeOnTheScreen();
    expect((await readSummary(business, orderId)).stage).toBe("pressed");
  });

  it("should say that an order is cancelled", async () => {
    await cancelOrder(business.owner, { orderId, reason: "Duplicate" });
    const app = await openScan("Washed");

    await app.scanCode("7KQ4M2XD");

    expect(await screen.findByText("KL-MG-1 is cancelled. Nothing was changed.")).toBeOnTheScreen();
  });

  it("should ask for the rack when the last piece is packed", async () => {
    await moveGarments(business.owner, { orderId, stage: "pressed", includesSkippedStages: true });
    const app = await openScan("Packed");

    await app.scanCode("7KQ4M2XD");
    await screen.findByText("KL-MG-1 is fully packed");
    await app.fill("Rack", "b4");
    await app.tap("Save rack");
    await app.tap("Shirt · Anita Rao");

    expect(await screen.findByText("Rack B4")).toBeOnTheScreen();
  });

  it("should turn the torch on", async () => {
    const app = await openScan();

    await app.tap("Turn torch on");

    expect(await screen.findByTestId("camera-preview")).toHaveProp("isTorchOn", true);
  });

  it("should offer the phone's settings when permission is permanently denied", async () => {
    const app = await renderApp({ business, role: "workshop" });
    app.adapters.camera.setPermission({ isGranted: false, canAskAgain: false });

    await app.tap("Scan");
    await app.tap("Open settings");

    expect(app.adapters.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it("should not request a permission that is already granted", async () => {
    const app = await renderApp({ business, role: "workshop" });
    const requestPermission = jest.spyOn(app.adapters.camera, "requestPermission");

    await app.tap("Scan");
    await screen.findByTestId("camera-preview");

    expect(requestPermission).not.toHaveBeenCalled();
  });

  it("should not request a denied permission again after a commit", async () => {
    const app = await renderApp({ business, role: "workshop" });
    app.adapters.camera.setPermission({ isGranted: false });
    const requestPermission = jest.spyOn(app.adapters.camera, "requestPermission");
    await app.tap("Scan");
    await app.tap("Washed");

    await app.fill("Tag code", "7KQ4M2XD");
    await app.tap("Mark washed");
    await screen.findByText(/No bleach/);

    expect(requestPermission).toHaveBeenCalledTimes(1);
  });

  it("should disable the display timeout while the camera runs", async () => {
    await openScan();

    expect(await screen.findByTestId("keep-awake")).toBeOnTheScreen();
  });
});
