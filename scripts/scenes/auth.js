export const scenes = [
  {
    name: "lock",
    role: null,
    run: async ({ capture, enterPin, getLogin, tap, t }) => {
      const { name, pin } = getLogin("counter");
      await tap(name);
      await enterPin(pin.slice(0, 2));
      await capture();
      await tap(t("auth.forgotPin"));
      await capture("forgot-staff-pin");
    },
  },
];
