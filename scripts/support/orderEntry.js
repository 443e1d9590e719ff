// Steps on the New order screen, for the driver of appDriver.js.
import { translateName } from "../../src/locales/translateName";

export const PHONE_NUMBER = /\d{5} \d{5}/;
const INVOICE_NUMBER = /^KL-\w+-\d+$/;

/** From Home, opens New order for the first customer and taps each of `garmentNames`. */
export const startOrder = async ({ t, tap }, garmentNames) => {
  await tap(t("newOrder.title"));
  await tap(PHONE_NUMBER);
  for (const name of garmentNames) await tap(translateName(t, name));
};

/** Closes New order without leaving a draft for the next scene. */
export const discardOrder = async ({ t, tap, waitForText }) => {
  await tap(t("common.close"));
  await tap(t("newOrder.leave.discard"));
  await tap(t("newOrder.title"));
  await waitForText(t("newOrder.customer.add"));
};

/** With the damage camera open, takes a photo and types its note. */
export const takePhoto = async ({ t, tap, fill }, note) => {
  await tap(t("photos.capture"));
  await fill(t("common.note"), note);
};

/** As the owner, saves an order of `garmentNames` and opens its detail screen. */
export const openSavedOrder = async (app, garmentNames) => {
  const { page, t, tap, fill, waitForText, signIn } = app;
  await startOrder(app, garmentNames);
  await tap(t("newOrder.save"));
  await waitForText(t("common.saved"));
  const invoiceNo = await page
    .getByText(INVOICE_NUMBER)
    .filter({ visible: true })
    .first()
    .textContent();
  await page.reload();
  await signIn("owner");
  await tap(t("orders.title"));
  await fill(t("orders.search"), invoiceNo);
  await tap(invoiceNo);
};
