import { screen } from "@testing-library/react-native";

/** Goes from Home to the invoice of an open order. */
export const openInvoice = async (app, invoiceNo) => {
  await app.tap("Orders");
  await app.tap(invoiceNo);
  await app.tap("More actions");
  await app.tap("View invoice");
  await screen.findByText("Subtotal");
};
