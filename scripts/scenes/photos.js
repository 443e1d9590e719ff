import { openSavedOrder, takePhoto } from "../support/orderEntry";

export const scenes = [
  {
    name: "camera",
    run: async (app) => {
      const { t, tap, capture } = app;
      await openSavedOrder(app, ["Shirt"]);
      await tap(t("starterNames.shirt"));
      await tap(t("orders.garment.addPhoto"));
      await capture();
      await takePhoto(app, "Tea stain below the second button");
      await capture("review");
      await tap(t("photos.saveAndContinue"));
      await takePhoto(app, "Left cuff");
      await tap(t("common.damageKinds.missing_button"));
      await tap(t("photos.save"));
      await tap("Tea stain");
      await capture("viewer");
      await tap(t("photos.delete.action"));
      await capture("delete");
    },
  },
];
