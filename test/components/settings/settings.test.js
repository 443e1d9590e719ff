import { screen, waitFor } from "@testing-library/react-native";

import { getBusiness } from "../../../src/services/business/getBusiness";
import { getCatalog, getListPrice } from "../../../src/services/catalog/getCatalog";
import { verifyPin } from "../../../src/services/staff/pins";
import { verifyRecoveryCode } from "../../../src/services/staff/recoveryCode";
import { createStaff, listStaff } from "../../../src/services/staff/staff";
import { addSecondStore, createSampleOrder, readBalance } from "../../support/builders";
import { createTestBusiness, SELLER_GSTIN } from "../../support/createTestBusiness";
import { openSettings } from "./openSettings";

const saveForm = async (app) => {
  await app.tap("Save");
  await screen.findByText("Saved");
};

const readPrice = async ({ business }, service, garment) =>
  getListPrice(
    await getCatalog(business.owner),
    business.serviceIds[service],
    business.garmentTypeIds[garment],
  );

describe("business settings", () => {
  it("should explain a refused field and keep what was typed", async () => {
    const app = await openSettings("Business details");
    await app.fill("UPI ID", "shop@okbank");
    await app.fill("Invoice prefix", "CN");
    await app.tap("Save");
    expect(await screen.findByText(/CN is kept for credit notes/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue("shop@okbank")).toBeOnTheScreen();
  });

  it("should keep the owner's tax rate when a GSTIN is entered", async () => {
    const business = await createTestBusiness({ taxRateBasisPoints: 500 });
    const app = await openSettings("GST and tax", { business });
    await app.fill("GSTIN", SELLER_GSTIN);
    await saveForm(app);
    expect(await screen.findByText(`${SELLER_GSTIN} · 5%`)).toBeOnTheScreen();
  });

  it("should save the turnaround and the express surcharge", async () => {
    const app = await openSettings("Due dates and express");
    await app.tap("Increase Usual days");
    await app.fill("Express surcharge", "25");
    await saveForm(app);
    expect(await screen.findByText("3 days · Express +25%")).toBeOnTheScreen();
  });

  it("should save the auto-lock time", async () => {
    const app = await openSettings("Auto-lock");
    await app.tap("After 2 minutes without use");
    await screen.findByText("After 2 minutes without use");
    expect((await getBusiness(app.business.owner)).autoLockMinutes).toBe(2);
  });
});

describe("stores and staff", () => {
  it("should add a store with the suggested code", async () => {
    const app = await openSettings("Stores");
    await app.tap("Add store");
    await app.fill("Store name", "Karol Bagh");
    await saveForm(app);
    expect(await screen.findByText("KB")).toBeOnTheScreen();
  });

  it("should add a person who can then sign in", async () => {
    const app = await openSettings("Staff and PINs");
    await app.tap("Add person");
    await app.fill("Name", "Asha");
    await app.tap("Cash drawer");
    await app.tap("PIN");
    await app.enterPin("43214321");
    await saveForm(app);
    const { id } = (await listStaff(app.business.owner)).find(({ name }) => name === "Asha");
    expect(await verifyPin(app.business.owner, { staffId: id, pin: "4321" })).toMatchObject({
      role: "counter",
      canUseDrawer: true,
    });
  });

  it("should say why the last owner cannot be removed", async () => {
    const app = await openSettings("Staff and PINs");
    await app.tap("Sunil");
    await app.tap("Remove this person");
    await app.tap("Remove");
    expect(await screen.findByText(/The business needs an owner/)).toBeOnTheScreen();
  });

  it("should lock the app when the owner removes themselves", async () => {
    const business = await createTestBusiness();
    await createStaff(business.owner, { name: "Asha", role: "owner", pin: "4321" });
    const app = await openSettings("Staff and PINs", { business });
    await app.tap("Sunil");
    await app.tap("Remove this person");
    await app.tap("Remove");
    expect(await screen.findByTestId("lock-screen")).toBeOnTheScreen();
  });

  it("should say why a store with an open order cannot be removed", async () => {
    const business = await createTestBusiness();
    await createSampleOrder(business, {}, await addSecondStore(business));
    const app = await openSettings("Stores", { business });
    await app.tap("Indiranagar");
    await app.tap("Remove this store");
    await app.tap("Remove");
    expect(await screen.findByText(/It has 1 open order/)).toBeOnTheScreen();
  });

  it("should return to the list after the active store is removed", async () => {
    const business = await createTestBusiness();
    await addSecondStore(business);
    const app = await openSettings("Stores", { business });
    await app.tap("MG Road");
    await app.tap("Remove this store");
    await app.tap("Remove");
    expect(await screen.findByText("IN")).toBeOnTheScreen();
    await waitFor(() => expect(screen.queryAllByText("MG").length).toBe(0));
  });

  it("should show a new recovery code that works", async () => {
    const app = await openSettings("Recovery code");
    await app.tap("Make a new code");
    const recoveryCode = (await screen.findByTestId("recovery-code")).props.children;
    await expect(verifyRecoveryCode(app.business.owner, { recoveryCode })).resolves.toBeUndefined();
  });
});

describe("price list", () => {
  it("should save edits under several services with one tap", async () => {
    const app = await openSettings("Price list");
    await app.fill("Shirt", "95");
    await app.tap("Press");
    await app.fill("Saree", "");
    await app.tap("Save 2 changes");
    await screen.findByText("2 prices changed");
    expect([
      await readPrice(app, "Dry clean", "Shirt"),
      await readPrice(app, "Press", "Saree"),
    ]).toEqual([9500, 1500]);
  });

  it("should return to the service that has an unreadable price", async () => {
    const app = await openSettings("Price list");
    await app.fill("Shirt", "12,50");
    await app.tap("Press");
    await app.tap("Save 1 change");
    expect(screen.getByText("Use a dot for decimals, like 12.50.")).toBeOnTheScreen();
  });

  it("should ask before dropping unsaved prices", async () => {
    const app = await openSettings("Price list");
    await app.fill("Shirt", "95");
    await app.tap("Back");
    await app.tap("Keep editing");
    expect(screen.getByDisplayValue("95")).toBeOnTheScreen();
  });

  it("should raise prices as previewed", async () => {
    const app = await openSettings("Price list");
    await app.tap("Raise all by a percentage");
    await app.fill("Raise by", "10");
    expect(screen.getByText("₹90 → ₹99")).toBeOnTheScreen();
    await app.tap("Raise prices");
    await screen.findByText("119 prices changed");
    expect(await readPrice(app, "Dry clean", "Shirt")).toBe(9900);
  });
});

describe("catalog", () => {
  it("should add a service with its category's SAC", async () => {
    const app = await openSettings("Services");
    await app.tap("Add service");
    await app.fill("Name", "Steam press");
    await app.tap("Pressing");
    await app.fill("Default price", "25");
    await saveForm(app);
    expect(await screen.findByText("₹25 a piece · SAC 999714")).toBeOnTheScreen();
  });

  it("should say that a removed garment type with history is archived", async () => {
    const business = await createTestBusiness();
    await createSampleOrder(business);
    const app = await openSettings("Garment types", { business });
    await app.tap("Shirt");
    await app.tap("Remove this garment type");
    await app.tap("Remove");
    expect(await screen.findByText("Shirt is archived")).toBeOnTheScreen();
    expect(await screen.findByText("Archived")).toBeOnTheScreen();
  });

  it("should add an expense category", async () => {
    const app = await openSettings("Expense categories");
    await app.tap("Add category");
    await app.fill("Name", "Hangers");
    await app.tap("Save");
    expect(await screen.findByText("Hangers")).toBeOnTheScreen();
  });
});

describe("Check my books", () => {
  it("should offer a rebuild for wrong totals, after which the check passes", async () => {
    const business = await createTestBusiness();
    await createSampleOrder(business);
    await business.database.write(({ run }) => run("UPDATE order_summaries SET balance_paise = 1"));
    const app = await openSettings("Check my books", { business });
    await app.tap("Rebuild totals");
    expect(await screen.findByText("Your books are in order")).toBeOnTheScreen();
  });
});

describe("starting balances", () => {
  it("should post the starting bank balance", async () => {
    const app = await openSettings("Starting cash and bank");
    await app.tap("Bank");
    await app.fill("Starting bank balance", "1,50,000");
    await app.tap("Save");
    await screen.findByText("₹1,50,000");
    expect(await readBalance(app.business, "bank")).toBe(15000000);
  });
});
