import { openLargestDebtor } from "./customers";

export const scenes = [
  {
    name: "order",
    run: async ({ tap, fill, capture, t }) => {
      await tap(t("common.stages.packed"));
      await tap(/₹.*KL-MG-\d+/);
      await tap(t("payments.title"));
      await fill(t("payments.cash.tendered"), "10000");
      await capture("cash");
      await tap(t("common.methods.upi"));
      await capture("upi");
      await tap(t("common.methods.card"));
      await capture("card");
      await tap(t("common.close"));
      await tap(t("orders.deliver.wholeOrder"));
      await capture("delivery");
      await tap(t("payments.deliverUnpaid.action"));
      await capture("deliver-unpaid");
    },
  },
  {
    name: "customer",
    run: async (app) => {
      const { tap, fill, capture, t } = app;
      await openLargestDebtor(app);
      await tap(t("payments.title"));
      await tap(t("common.methods.bank"));
      await capture();
      await tap(t("payments.changeAmount", { formattedAmount: "" }));
      await fill(t("common.amount"), "300");
      await capture("part");
      await fill(t("common.amount"), "9999999.99");
      await capture("too-large");
    },
  },
];
