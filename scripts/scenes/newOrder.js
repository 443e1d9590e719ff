import { discardOrder, openSavedOrder, startOrder, takePhoto } from "../support/orderEntry";

const GARMENT_NAMES = ["Shirt", "Shirt", "Shirt", "Saree"];

export const scenes = [
  {
    name: "customer",
    role: "counter",
    run: async ({ page, t, tap, fill, capture }) => {
      await tap(t("newOrder.title"));
      const phone = await page
        .getByText(/^\d{5} \d{5}$/)
        .first()
        .textContent();
      await capture("customer-search");
      await fill(t("newOrder.customer.placeholder"), "Zoya Mirza");
      await capture("customer-no-match");
      await tap(t("newOrder.customer.addNamed", { typedText: "Zoya Mirza" }));
      await fill(t("common.phone"), phone);
      await capture("customer-existing-phone");
      await tap(t("newOrder.customer.useExisting"));
      await capture("no-lines");
    },
  },
  {
    name: "order",
    role: "counter",
    run: async (app) => {
      const { t, tap, fill, capture } = app;
      await startOrder(app, GARMENT_NAMES);
      await tap(t("newOrder.line.edit", { name: t("starterNames.saree") }));
      await tap(t("newOrder.line.addPhoto"));
      await takePhoto(app, "Near the border");
      await tap(t("photos.save"));
      await tap(t("common.discount"));
      await fill(t("newOrder.discount.rupeesLabel"), "2000");
      await tap(t("common.apply"));
      await capture("discount-too-large");
      await fill(t("newOrder.discount.rupeesLabel"), "20");
      await tap(t("common.apply"));
      await tap(t("newOrder.advance.title"));
      await fill(t("newOrder.advance.amount"), "200");
      await capture("advance");
      await tap(t("common.methods.upi"));
      await capture("advance-upi");
      await tap(t("common.apply"));
      await capture();
      await tap(t("newOrder.note.add"));
      await fill(t("newOrder.note.label"), "Call before delivery");
      await capture("note");
      await tap(t("common.done"));
      await tap(t("newOrder.line.edit", { name: t("starterNames.saree") }));
      await capture("line");
      await tap(t("common.damageKinds.stain"));
      await capture("line-photo");
      await tap(t("common.dismiss"));
      await tap(t("common.done"));
      await discardOrder(app);
    },
  },
  {
    name: "weighed-express",
    role: "counter",
    run: async (app) => {
      const { t, tap, fill, capture } = app;
      await startOrder(app, ["Suit, 2 pc"]);
      await tap(t("newOrder.more"));
      await capture("garment-search");
      await fill(
        t("newOrder.search.placeholder"),
        "Hand-embroidered wedding canopy with mirror work and tassels",
      );
      await tap(t("newOrder.search.addHint"));
      await fill(t("newOrder.line.priceEach"), "54,32,100.50");
      await capture("unlisted-garment");
      await tap(t("newOrder.line.add"));
      await tap(t("starterNames.byKg"));
      await tap(t("newOrder.mixedClothes"));
      await fill(t("newOrder.line.weight"), "4.5");
      await fill(t("newOrder.line.pieceCount"), "14");
      await capture("weighed-line");
      await tap(t("newOrder.line.add"));
      await tap(t("common.express"));
      await capture();
      await discardOrder(app);
    },
  },
  {
    name: "restored",
    role: "counter",
    run: async (app) => {
      const { page, t, tap, capture, signIn } = app;
      await startOrder(app, GARMENT_NAMES);
      await tap(t("common.close"));
      await capture("leave");
      await page.reload();
      await signIn("counter");
      await tap(t("newOrder.title"));
      await capture();
      await tap(t("newOrder.restored.startOver"));
      await capture("start-over");
      await tap(t("newOrder.restored.resume"));
      await discardOrder(app);
    },
  },
  {
    name: "correction",
    run: async (app) => {
      const { t, tap, capture } = app;
      await openSavedOrder(app, GARMENT_NAMES);
      await tap(t("common.moreActions"));
      await tap(t("orders.menu.correct"));
      await capture();
      await tap(t("common.decrease", { label: t("starterNames.shirt") }));
      await capture("correction-removal");
      await tap(t("newOrder.removal.confirm", { garmentCount: 1 }));
      await tap(t("common.save"));
      await capture("correction-reason");
    },
  },
];
