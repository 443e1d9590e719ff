import { completeFirstRun } from "../support/firstRun";

const TAG_CODE = /^[2-9A-Z]{4} [2-9A-Z]{4}$/;

/** Reads the tag codes of the first order that is still at Received, and returns to Home. */
const readReceivedTagCodes = async ({ page, tap, waitForText, t }) => {
  await tap(t("common.stages.received"));
  await tap(/KL-MG-\d+ · [3-6] /);
  await waitForText(TAG_CODE);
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
    role: "workshop",
    run: async (app) => {
      const { tap, fill, capture, t } = app;
      const [firstCode, secondCode, thirdCode] = await readReceivedTagCodes(app);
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
