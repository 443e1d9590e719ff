import { screen } from "@testing-library/react-native";

import { renderApp } from "../support/renderApp";

const startShirtOrder = async () => {
  const app = await renderApp({ role: "counter" });
  await app.tap("New order");
  await app.tap("Anita Rao");
  await app.tap("Shirt");
  return app;
};

describe("order taking", () => {
  it("should invoice 2 × ₹100 less ₹20 at 18% as ₹200.00, ₹32.40 and ₹212.40", async () => {
    const app = await startShirtOrder();
    await app.tap("Edit Shirt");
    await app.fill("Quantity", "2");
    await app.fill("Price each", "100");
    await app.tap("Done");
    await app.tap("Discount");
    await app.fill("Rupees off", "20");
    await app.tap("Apply");

    await app.tap("Save order");

    await screen.findByText("KL-MG-1");
    expect(screen.root).toHaveTextContent(
      /Subtotal200\.00Discount−20\.00Tax 18%32\.40Total₹212\.40/,
    );
  });

  it("should show a damage photo and its note when the order is reopened", async () => {
    const app = await startShirtOrder();
    await app.tap("Edit Shirt");
    await app.tap("Add damage photo");
    await app.tap("Take photo");
    await app.tap("Tear");
    await app.fill("Note", "Left cuff");
    await app.tap("Save photo");
    await app.tap("Save order");
    await screen.findByText("KL-MG-1");
    await app.tap("Close");

    await app.tap("Orders");
    await app.tap("KL-MG-1");

    expect(await screen.findByText("Left cuff · 7 Jan, 10:00 am")).toBeOnTheScreen();
    expect(screen.getByText("Tear")).toBeOnTheScreen();
    expect((await screen.findByLabelText("Damage photo")).props.source.uri).toMatch(
      /^file:\/\/\/documents\/photos\/\w+\.jpg$/,
    );
  });
});
