import { screen } from "@testing-library/react-native";

import { selectRows } from "../../support/builders";
import { renderApp } from "../../support/renderApp";

export const tapEach = async (app, names) => {
  for (const name of names) await app.tap(name);
};

/** Opens New order for the sample customer as counter staff, then taps each of `names`. */
export const startOrder = async (names, business) => {
  const app = await renderApp({ business, role: "counter" });
  await tapEach(app, ["New order", "Anita Rao", ...names]);
  return app;
};

/** Taps Save, waits for the invoice and returns the summary of the newest order. */
export const saveOrder = async (app) => {
  await app.tap("Save order");
  await screen.findByText("Saved");
  const [order] = await selectRows(
    app.business,
    "SELECT * FROM order_summaries ORDER BY created_at DESC",
  );
  return order;
};
