export const scenes = [
  {
    name: "lock",
    role: null,
    run: async ({ capture, enterPin, fill, getLogin, tap, t }) => {
      const { name, pin } = getLogin("counter");
      await tap(name);
      await enterPin(pin.slice(0, 2));
      await capture();
      await tap(t("auth.forgotPin"));
      await capture("forgot-staff-pin");
      await tap(t("common.done"));
      await enterPin(pin.slice(2));

      await tap(/KL-MG-\d/);
      await tap(t("common.moreActions"));
      await tap(t("orders.menu.cancel"));
      await fill(t("common.reason"), "Taken back");
      await tap(t("orders.menu.cancel"));
      await capture("owner-approval");
    },
  },
];
