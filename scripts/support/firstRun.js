const OWNER_PIN = "4826";

/** Takes an app driver from the welcome screen to the Home of a business with no orders. */
export const completeFirstRun = async ({ enterPin, fill, tap, t }) => {
  await tap(t("onboarding.start"));
  await fill(t("onboarding.business.name"), "Sharma Dry Cleaners");
  await fill(t("onboarding.business.ownerName"), "Asha Sharma");
  await tap(t("common.next"));
  await fill(t("onboarding.store.name"), "MG Road");
  await tap(t("common.next"));
  await enterPin(OWNER_PIN + OWNER_PIN);
  await tap(t("auth.confirmCodeWritten"));
};
