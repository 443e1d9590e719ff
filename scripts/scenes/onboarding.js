const PIN = "4826";

export const scenes = [
  {
    name: "first-run",
    isEmpty: true,
    run: async ({ capture, enterPin, fill, tap, t }) => {
      await capture("welcome");
      await tap(t("onboarding.start"));
      await fill(t("onboarding.business.name"), "Sharma Dry Cleaners");
      await fill(t("onboarding.business.ownerName"), "Asha Sharma");
      await fill(t("onboarding.business.gstin"), "29AAAAA0000A1ZY");
      await capture("business");

      await tap(t("common.next"));
      await fill(t("onboarding.store.name"), "MG Road");
      await tap(t("common.next"));
      await capture("store-error");
      await fill(t("onboarding.store.address"), "14 MG Road, Bengaluru 560001");
      await tap(t("common.next"));
      await capture("pin");

      await enterPin(PIN + PIN);
      await capture("recovery-code");
      await tap(t("auth.confirmCodeWritten"));
      await capture("empty-home");

      await tap(t("auth.lock"));
      await enterPin("0000".repeat(5));
      await capture("lockout");
      await tap(t("auth.forgotPin"));
      await capture("forgot-owner-pin");
    },
  },
];
