import { LABEL_PRINTER, RECEIPT_PRINTER } from "../../test/fakes/printing/fakePrinter";
import { saveOrder } from "./invoices";

export const scenes = [
  {
    name: "not-paired",
    role: "counter",
    run: async (app) => {
      const { tap, capture, t } = app;
      await saveOrder(app);
      await tap(t("invoices.actions.printThermal"));
      await capture();
      await tap(t("printing.picker.title"));
      await capture("picker");
    },
  },
  {
    name: "settings",
    role: "counter",
    run: async ({ tap, capture, t }) => {
      await tap(t("more.title"));
      await tap(t("printing.settings.title"));
      await capture("settings-empty");
      await tap(t("printing.picker.title"));
      await tap(RECEIPT_PRINTER.name);
      await tap(t("printing.settings.stickerFormats.label"));
      await tap(t("printing.picker.title"));
      await tap(LABEL_PRINTER.name);
      await capture();
    },
  },
];
