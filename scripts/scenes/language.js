export const scenes = [
  {
    name: "options",
    role: "workshop",
    run: async ({ capture, tap, t }) => {
      await tap(t("more.title"));
      await tap(t("more.language"));
      await capture();
    },
  },
];
