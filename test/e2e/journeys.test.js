import fs from "node:fs";
import os from "node:os";
import path from "node:path";

import { openApp } from "../../scripts/support/appDriver";
import { launchBrowser } from "../../scripts/support/browser";
import { startDevServer } from "../../scripts/support/devServer";
import { writeBarcodeVideo } from "./barcodeVideo";

// The first page load waits for Metro to build the bundle.
jest.setTimeout(400_000);

const OWNER = { name: "Asha", pin: "4826" };
const DISPLAYED_TAG_CODE = /^[2-9A-Z]{4} [2-9A-Z]{4}$/;

const completeFirstRun = async ({ startEmpty, tap, fill, enterPin }) => {
  await startEmpty();
  await tap("Set up my business");
  await fill("Business name", "Sharma Laundry");
  await fill("Your name", OWNER.name);
  await fill("Tax rate", "18");
  await tap("Next");
  await fill("Store name", "MG Road");
  await fill("Cash in the drawer now", "500");
  await tap("Next");
  await enterPin(OWNER.pin.repeat(2));
  await tap("I have written it down");
};

/** Saves two dry-cleaned shirts at ₹90 for a new customer, then opens the order. */
const takeOrder = async ({ tap, fill, waitForText }) => {
  await tap("New order");
  await fill("Name or phone", "Anita Rao");
  await tap("Add “Anita Rao”");
  await fill(/^Phone/, "98765 43210");
  await tap("Add customer");
  await tap(/^Shirt/);
  await tap(/^Shirt/);
  await tap("Save order");
  await waitForText("KL-MG-1");
  await tap("Close");
  await tap("Received: 1");
  await tap("Anita Rao");
};

const readControlName = ({ page }, name) =>
  page.getByRole("button", { name }).getAttribute("aria-label");

describe("the dev entry in Chromium", () => {
  const videoPath = path.join(os.tmpdir(), `kalaf-camera-${process.pid}.y4m`);
  let server;
  let browser;
  let app;

  beforeAll(async () => {
    writeBarcodeVideo(videoPath, "22222222");
    server = await startDevServer();
    browser = await launchBrowser([
      "--use-fake-device-for-media-stream",
      `--use-file-for-fake-video-capture=${videoPath}`,
    ]);
  });

  afterAll(async () => {
    await browser?.close();
    await server?.stop();
    fs.rmSync(videoPath);
  });

  beforeEach(async () => {
    app = await openApp(browser, { url: server.url, permissions: ["camera"] });
  });

  afterEach(async () => {
    await app.page.close();
    expect(app.consoleErrors).toEqual([]);
  });

  it("should go from first run to delivery, and keep the data after a reload", async () => {
    await completeFirstRun(app);
    await takeOrder(app);
    await app.tap("Mark 2 washed");
    await app.tap("Mark 2 pressed");
    await app.tap("Mark 2 packed");
    await app.fill("Rack", "B4");
    await app.tap("Save rack");
    await app.tap("Deliver whole order");
    await app.tap("Record ₹212.40 and deliver");
    await app.waitForText("Delivered on");

    await app.page.reload();
    await app.unlock(OWNER);

    expect(await readControlName(app, /^Today's sales/)).toBe("Today's sales: ₹212.40");
    expect(await readControlName(app, /^Cash in drawer/)).toBe("Cash in drawer: ₹712.40");
    expect(await readControlName(app, /^Delivered/)).toBe("Delivered: 1");
  });

  it("should open the order whose barcode is in front of the camera", async () => {
    await completeFirstRun(app);
    await takeOrder(app);
    const tagCode = await app.page.getByText(DISPLAYED_TAG_CODE).last().textContent();
    writeBarcodeVideo(videoPath, tagCode.replace(" ", ""));
    await app.tap("Back");

    await app.tap("Scan");

    const highlightedGarment = app.page.locator('[role="button"][aria-selected="true"]', {
      hasText: "Shirt",
    });
    expect(await highlightedGarment.textContent()).toContain(tagCode);
  });

  it("should open the demo shop with sales for today", async () => {
    await app.openDemoShop();

    await app.signIn("owner");

    expect(await readControlName(app, /^Today's sales/)).toMatch(/: ₹[1-9]/);
  });
});
