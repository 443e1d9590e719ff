import { completeFirstRun } from "../support/firstRun";
import { openSavedOrder } from "../support/orderEntry";

const TAG_CODE = /^[2-9A-Z]{4} [2-9A-Z]{4}$/;

/** Saves an order of three garments, reads their tag codes, and returns to Home. */
const createReceivedTags = async (app) => {
  const { page, tap, t } = app;
  await openSavedOrder(app, ["Shirt", "Saree", "Kurta"]);
  await page.getByText(TAG_CODE).nth(2).waitFor();
  const tagCodes = await page.getByText(TAG_CODE).allTextContents();
  await tap(t("common.back"));
  await tap(t("common.home"));
  return tagCodes;
};

/** Runs in the page, before the app: reports one camera and refuses access to it. */
const denyCamera = () => {
  navigator.mediaDevices.enumerateDevices = async () => [{ kind: "videoinput", label: "" }];
  navigator.mediaDevices.getUserMedia = () => Promise.reject(new Error("Permission denied"));
};

export const scenes = [
  {
    name: "find",
    run: async ({ tap, fill, capture, t }) => {
      await tap(t("scan.title"));
      await capture();
      await tap(t("scan.typeCode"));
      await fill(t("scan.codeLabel"), "7KQ4 M2XD");
      await tap(t("scan.openOrder"));
      await capture("unknown-code");
    },
  },
  {
    name: "marking",
    run: async (app) => {
      const { tap, fill, capture, t } = app;
      const [firstCode, secondCode, thirdCode] = await createReceivedTags(app);
      const markPressed = async (code) => {
        await fill(t("scan.codeLabel"), code);
        await tap(t("orders.mark.pressed"));
        await app.page.locator('input[value=""]:visible').waitFor();
      };

      await tap(t("scan.title"));
      await tap(t("common.stages.pressed"));
      await capture("marking-empty");
      await tap(t("scan.typeCode"));
      for (const code of [firstCode, secondCode]) {
        await markPressed(code);
        await tap(t("scan.markSkipped.received.pressed"));
      }
      await markPressed(thirdCode);
      await capture("marking-typed");
      await tap(t("scan.useCamera"));
      await capture();
      await tap(t("starterNames.saree"));
      await app.waitForText(t("orders.mark.packed"));
      await capture("scanned-garment");
    },
  },
  {
    name: "denied",
    isEmpty: true,
    run: async (app) => {
      await app.page.addInitScript(denyCamera);
      await app.page.reload();
      await app.startEmpty();
      await completeFirstRun(app);
      await app.tap(app.t("scan.title"));
      await app.capture();
    },
  },
];
