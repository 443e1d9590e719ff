import { translateName } from "../../src/locales/translateName";

const openFirstOrder = async ({ tap, t }, filter) => {
  await tap(t("orders.title"));
  await tap(new RegExp(`^${t("orders.filters.open.label")} \\d`));
  await tap(t(`orders.filters.${filter}.label`));
  await tap(/KL-MG-\d+/);
};

/** Saves an order for the first customer listed, which ends on its invoice. */
export const saveOrder = async ({ tap, waitForText, t }, garments = ["Shirt"]) => {
  await tap(t("invoices.preview.newOrder"));
  await tap(/\d{5} \d{5}/);
  for (const garment of garments) await tap(translateName(t, garment));
  await tap(t("newOrder.save"));
  await waitForText(t("invoices.actions.printThermal"));
};

export const scenes = [
  {
    name: "preview",
    role: "counter",
    run: async (app) => {
      await saveOrder(app, ["Shirt", "Shirt", "Shirt", "Saree"]);
      await app.capture();
      await app.tap(app.t("invoices.actions.printPage"));
      await app.capture("page-sizes");
    },
  },
  {
    name: "cancelled",
    run: async (app) => {
      const { tap, capture, t } = app;
      await openFirstOrder(app, "cancelled");
      await tap(t("common.moreActions"));
      await tap(t("orders.menu.invoice"));
      await capture();
      await tap(/CN-MG-\d+/);
      await capture("credit-note");
    },
  },
  {
    name: "pickup-message",
    role: "counter",
    run: async (app) => {
      await openFirstOrder(app, "ready");
      const labels = ["ready", "unclaimed"].map((kind) => app.t(`invoices.notify.${kind}`));
      await app.tap(new RegExp(labels.join("|")));
      await app.capture();
    },
  },
];
