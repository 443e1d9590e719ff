import { screen } from "@testing-library/react-native";

import { getSignInData } from "../../../src/services/staff/signInData";
import { SELLER_GSTIN } from "../../support/createTestBusiness";
import { renderFirstRun } from "../../support/renderApp";

const startBusinessStep = async () => {
  const app = await renderFirstRun();
  await app.tap("Set up my business");
  await app.fill("Business name", "Sharma Laundry");
  await app.fill("Your name", "Asha");
  return app;
};

const continueToStoreStep = async (app) => {
  await app.tap("Next");
  await app.fill("Store name", "Karol Bagh");
};

describe("first run", () => {
  it("should save what was typed in every step", async () => {
    const app = await startBusinessStep();
    await app.fill("GSTIN", "29 aaaaa 0000 a1zy");
    await app.fill("Invoice prefix", "sl");
    await continueToStoreStep(app);
    expect(screen.getByText("Your first invoice will be SL-KB-1")).toBeOnTheScreen();
    await app.fill("Address", "5 Pusa Road");
    await app.fill("Phone", "+91 98765 43210");
    await app.fill("Cash in the drawer now", "Rs. 1,500/-");
    await app.tap("Next");
    await app.enterPin("48264826");
    await app.tap("I have written it down");

    expect(await screen.findByLabelText("Cash in drawer: ₹1,500")).toBeOnTheScreen();
    expect(await getSignInData(app.context)).toMatchObject({
      business: {
        name: "Sharma Laundry",
        gstin: "29AAAAA0000A1ZY",
        taxRateBasisPoints: 1800,
        invoicePrefix: "SL",
      },
      stores: [{ name: "Karol Bagh", code: "KB", address: "5 Pusa Road", phone: "9876543210" }],
      staffMembers: [{ name: "Asha", role: "owner" }],
    });
  });

  it("should keep a typed tax rate when a GSTIN is entered", async () => {
    const app = await startBusinessStep();

    await app.fill("Tax rate", "5");
    await app.fill("GSTIN", SELLER_GSTIN);

    expect(screen.getByLabelText("Tax rate")).toHaveDisplayValue("5");
  });

  it("should note that tax without a GSTIN needs registration", async () => {
    const app = await startBusinessStep();

    await app.fill("Tax rate", "18");

    expect(screen.getByText("Only a business registered for GST may charge it.")).toBeOnTheScreen();
  });

  it("should refuse the prefix of credit notes", async () => {
    const app = await startBusinessStep();

    await app.fill("Invoice prefix", "CN");
    await app.tap("Next");

    expect(await screen.findByText(/CN is kept for credit notes/)).toBeOnTheScreen();
  });

  it("should require the store's address with a GSTIN", async () => {
    const app = await startBusinessStep();
    await app.fill("GSTIN", SELLER_GSTIN);
    await continueToStoreStep(app);

    await app.tap("Next");

    expect(await screen.findByText(/Enter the store's address/)).toBeOnTheScreen();
  });

  it("should keep typed values when the back button returns to a step", async () => {
    const app = await startBusinessStep();
    await continueToStoreStep(app);

    await app.pressBackButton();
    expect(screen.getByLabelText("Business name")).toHaveDisplayValue("Sharma Laundry");
    await app.tap("Next");

    expect(await screen.findByLabelText("Store name")).toHaveDisplayValue("Karol Bagh");
  });

  it("should save nothing when the two PINs differ", async () => {
    const app = await startBusinessStep();
    await continueToStoreStep(app);
    await app.tap("Next");

    await app.enterPin("48264862");

    expect(await screen.findByText("The two PINs were different. Start again.")).toBeOnTheScreen();
    expect((await getSignInData(app.context)).business).toBeNull();
  });
});
