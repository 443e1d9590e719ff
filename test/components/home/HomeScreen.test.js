import { screen } from "@testing-library/react-native";

import { recordExpense } from "../../../src/services/expenses/saveExpense";
import { updateStaff } from "../../../src/services/staff/staff";
import { DAY_MS, MINUTE_MS } from "../../../src/utils/dates";
import { addSecondStore, createSampleOrder, packOrder } from "../../support/builders";
import { createTestBusiness } from "../../support/createTestBusiness";
import { renderApp } from "../../support/renderApp";

const findInvoiceNumbers = async () =>
  (await screen.findAllByText(/^KL-MG-\d/)).map((element) => element.props.children.split(" ")[0]);

describe("Home", () => {
  let business;
  beforeEach(async () => {
    business = await createTestBusiness();
  });

  it("should show an order as soon as it is saved", async () => {
    await renderApp({ business });

    await createSampleOrder(business, { dueDate: "2027-01-07" });

    expect(await screen.findByLabelText("Today's sales: ₹212.40")).toBeOnTheScreen();
    expect(await findInvoiceNumbers()).toEqual(["KL-MG-1"]);
  });

  it("should start a new day at midnight", async () => {
    business.clock.set("2027-01-07T23:59:00+05:30");
    await createSampleOrder(business);
    const app = await renderApp({ business });

    business.clock.advance(2 * MINUTE_MS);
    await app.resume();

    expect(await screen.findByLabelText("Today's sales: ₹0")).toBeOnTheScreen();
    expect(screen.getByText("Friday, 8 January")).toBeOnTheScreen();
  });

  it.each([
    ["1 order is past its due date", "KL-MG-1"],
    ["Packed: 1", "KL-MG-2"],
  ])("should open the list behind %p", async (countLabel, invoiceNo) => {
    await createSampleOrder(business, { dueDate: "2027-01-07" });
    await packOrder(business, await createSampleOrder(business));
    business.clock.advance(DAY_MS);
    const app = await renderApp({ business });

    await app.tap(countLabel);

    expect(await findInvoiceNumbers()).toEqual([invoiceNo]);
  });

  it("should be where the back button leads from a tab", async () => {
    const app = await renderApp({ business });
    await app.tap("Orders");
    await app.tap("More");

    await app.pressBackButton();

    expect(await screen.findByText("Orders by stage")).toBeOnTheScreen();
  });

  it("should prompt for the starting cash when the drawer is negative", async () => {
    await recordExpense(business.owner, {
      accountId: business.categoryIds.Rent,
      amountPaise: 50000,
      paidFrom: "cash",
      businessDate: "2027-01-07",
    });

    await renderApp({ business });

    expect(screen.getByLabelText("Cash in drawer: −₹500")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: /starting cash/ })).toBeOnTheScreen();
  });

  it("should keep the chosen store after a restart", async () => {
    await addSecondStore(business);
    const app = await renderApp({ business });
    await app.tap("Switch store");
    await app.tap("Indiranagar");

    await app.restart();
    await app.signIn("owner");

    expect(screen.getByLabelText("Switch store, now Indiranagar")).toBeOnTheScreen();
  });

  describe("for counter staff", () => {
    const renderCounterHome = async (changes) => {
      await updateStaff(business.owner, { staffId: business.counter.staffId, ...changes });
      await renderApp({ business, role: "counter" });
    };

    it("should stay in their own store", async () => {
      const { storeId } = await addSecondStore(business);

      await renderCounterHome({ storeId });

      expect(screen.getByText("Indiranagar")).toBeOnTheScreen();
      expect(screen.queryByLabelText(/Switch store/)).not.toBeOnTheScreen();
    });

    it("should open neither the books nor the drawer by default", async () => {
      await renderCounterHome({ canUseDrawer: false });

      expect(screen.getByText("Today's sales")).toBeOnTheScreen();
      expect(screen.queryByRole("button", { name: /sales|drawer|cash/i })).not.toBeOnTheScreen();
    });

    it("should offer the drawer and petty cash when the owner allows it", async () => {
      await renderCounterHome({ canUseDrawer: true });

      expect(screen.getAllByRole("button", { name: /Count drawer|Petty cash/ })).toHaveLength(2);
    });
  });

  describe("for workshop staff", () => {
    beforeEach(async () => {
      await createSampleOrder(business, { dueDate: "2027-01-10" });
      await createSampleOrder(business, { dueDate: "2027-01-08" });
      await packOrder(business, await createSampleOrder(business));
      await renderApp({ business, role: "workshop" });
    });

    it("should list unpacked orders by due date", async () => {
      expect(await findInvoiceNumbers()).toEqual(["KL-MG-2", "KL-MG-1"]);
    });

    it("should show no money", async () => {
      await findInvoiceNumbers();

      expect(screen.queryByText(/₹|Paid/)).not.toBeOnTheScreen();
    });
  });
});
