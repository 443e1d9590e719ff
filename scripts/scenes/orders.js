import { WORKSHOP_STAGES } from "../../src/services/garments/stages";
import { completeFirstRun } from "../support/firstRun";
import { openSavedOrder } from "../support/orderEntry";

const INVOICE_NUMBER = /KL-MG-\d+/;
const TAG_CODE = /[2-9A-Z]{4} [2-9A-Z]{4}/;

const openFilter = async ({ tap, t }, filter) => {
  await tap(t("orders.title"));
  await tap(new RegExp(`^${t("orders.filters.open.label")} \\d`));
  await tap(t(`orders.filters.${filter}.label`));
};

const openFirstOrder = async (app, filter) => {
  await openFilter(app, filter);
  await app.capture(`list-${filter}`);
  await app.tap(INVOICE_NUMBER);
  await app.capture(`detail-${filter}`);
};

const captureSheet = async ({ tap, capture, t }, name, controlNames) => {
  for (const controlName of controlNames) await tap(controlName);
  await capture(name);
  await tap(t("common.dismiss"));
};

const captureMenuItem = (app, name) =>
  captureSheet(app, name, [app.t("common.moreActions"), app.t(`orders.menu.${name}`)]);

export const scenes = [
  {
    name: "list",
    run: async (app) => {
      const { tap, fill, capture, t } = app;
      await tap(t("orders.title"));
      await capture();
      await captureSheet(app, "filters", [t("orders.filters.open.label")]);
      await captureSheet(app, "stages", [t("orders.chips.stage")]);
      await captureSheet(app, "due-dates", [t("orders.chips.due")]);
      await fill(t("orders.search"), "42");
      await capture("search");
      await fill(t("orders.search"), "zzz");
      await capture("search-empty");
    },
  },
  {
    name: "overdue",
    run: async (app) => {
      await openFirstOrder(app, "overdue");
      await captureSheet(app, "menu", [app.t("common.moreActions")]);
      for (const name of ["rack", "note", "cancel"]) await captureMenuItem(app, name);
    },
  },
  { name: "ready", run: (app) => openFirstOrder(app, "ready") },
  {
    name: "unpaid",
    run: async (app) => {
      await openFirstOrder(app, "unpaid");
      await captureMenuItem(app, "writeOff");
    },
  },
  {
    name: "delivered",
    run: async (app) => {
      const { tap, t } = app;
      await openFirstOrder(app, "delivered");
      await captureMenuItem(app, "history");
      await captureSheet(app, "stepBack", [
        TAG_CODE,
        t("orders.stepBack.action", { stage: t("common.stages.packed") }),
      ]);
      await tap(t("common.moreActions"));
      await tap(t("orders.menu.payments"));
      await app.capture("payments");
      await captureSheet(app, "void", [t("orders.void.action")]);
    },
  },
  {
    name: "handover",
    run: async (app) => {
      const { tap, fill, capture, waitForText, t } = app;
      await openSavedOrder(app, ["Shirt", "Shirt", "Saree"]);
      for (const stage of WORKSHOP_STAGES)
        await tap(t(`orders.markAll.${stage}`, { remainingCount: 3 }));
      await fill(t("orders.rack.label"), "B4");
      await capture("rack-prompt");
      await tap(t("orders.rack.save"));
      await waitForText(t("orders.rackName", { rack: "B4" }));
      await capture("detail-packed");
      await captureSheet(app, "garment", [TAG_CODE]);
      await captureMenuItem(app, "partDelivery");
      await tap(t("orders.payments.take"));
      await tap(new RegExp(t("payments.record", { receivedPaise: 0 }).replace("₹0.00", ".+")));
      await waitForText(t("orders.payments.nothingDue"));
      await captureSheet(app, "deliver", [t("orders.deliver.wholeOrder")]);
      await tap(t("common.moreActions"));
      await tap(t("orders.menu.cancel"));
      await tap(t("orders.reasons.mistake"));
      await tap(t("orders.menu.cancel"));
      await waitForText(t("orders.refund.confirm"));
      await capture("refund");
      await tap(t("orders.later"));
      await capture("detail-refundDue");
    },
  },
  { name: "cancelled", run: (app) => openFirstOrder(app, "cancelled") },
  { name: "workshop", role: "workshop", run: (app) => openFirstOrder(app, "inProgress") },
  {
    name: "empty",
    isEmpty: true,
    run: async (app) => {
      await completeFirstRun(app);
      await app.tap(app.t("orders.title"));
      await app.waitForText(app.t("orders.empty.firstTitle"));
      await app.capture();
    },
  },
];
