export const scenes = [
  {
    name: "owner",
    run: async ({ capture, tap, t }) => {
      await capture();
      await tap(t("home.switchStoreFrom", { storeName: "MG Road" }));
      await capture("store-switcher");
      await tap(t("common.dismiss"));
      await tap(t("more.title"));
      await capture("more");
      await tap(t("about.title"));
      await capture("about");
      await tap("MIT");
      await capture("license");
    },
  },
  { name: "counter", role: "counter", run: ({ capture }) => capture() },
  { name: "workshop", role: "workshop", run: ({ capture }) => capture() },
];
