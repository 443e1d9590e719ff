import { screen } from "@testing-library/react-native";

import { createSampleOrder } from "../support/builders";
import { createTestBusiness } from "../support/createTestBusiness";
import { renderApp } from "../support/renderApp";

describe("the trial balance after an unpaid order of ₹212.40", () => {
  it("should have equal debits and credits, with the total in Receivables", async () => {
    const business = await createTestBusiness();
    await createSampleOrder(business);
    const app = await renderApp({ business });

    await app.tap("Reports");
    await app.tap("Trial balance");

    expect(await screen.findByText("Debits equal credits")).toBeOnTheScreen();
    const getAccountRow = (name) => screen.getByRole("button", { name });
    expect(getAccountRow(/^Receivables/)).toHaveTextContent(/₹212\.40 Dr/);
    expect(getAccountRow(/^Sales/)).toHaveTextContent(/₹180\.00 Cr/);
    expect(getAccountRow(/^Tax payable/)).toHaveTextContent(/₹32\.40 Cr/);
  });
});
