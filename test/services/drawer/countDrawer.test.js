import { parseCountedCash } from "../../../src/services/drawer/banknotes";
import { countDrawer } from "../../../src/services/drawer/countDrawer";
import { getDaySummary } from "../../../src/services/drawer/daySummary";
import { getDrawer } from "../../../src/services/drawer/drawerState";
import { voidExpense } from "../../../src/services/expenses/saveExpense";
import { DAY_MS } from "../../../src/utils/dates";
import { addSecondStore, createSampleOrder, payOrder, readBalance } from "../../support/builders";
import { addExpense, closeDrawer, grantDrawer, REASON } from "../../support/cashBuilders";
import { createTestBusiness } from "../../support/createTestBusiness";

describe("countDrawer", () => {
  it("should post a shortage to Cash over/short and keep starting cash out of income", async () => {
    const business = await createTestBusiness({ startingCashPaise: 50000 });
    await payOrder(business, await createSampleOrder(business), 21240);

    expect(await closeDrawer(business, 70000)).toMatchObject({ expectedPaise: 71240 });
    expect(await readBalance(business, "cash")).toBe(70000);
    expect(await readBalance(business, "cashOverShort")).toBe(1240);
    expect(await readBalance(business, "sales")).toBe(-18000);
  });

  it("should treat the surplus at the first opening as starting cash", async () => {
    const business = await createTestBusiness();
    await countDrawer(business.owner, { kind: "open", countedPaise: 200000 });

    expect(await readBalance(business, "ownerCapital")).toBe(-200000);
    expect(await readBalance(business, "cashOverShort")).toBe(0);
  });

  it("should post that surplus as a difference when starting cash was entered", async () => {
    const business = await createTestBusiness({ startingCashPaise: 150000 });
    await countDrawer(business.owner, { kind: "open", countedPaise: 200000 });

    expect(await readBalance(business, "cashOverShort")).toBe(-50000);
  });

  it("should compare a count with the cash of its own store", async () => {
    const business = await createTestBusiness({ startingCashPaise: 150000 });

    expect(await closeDrawer(business, 0, await addSecondStore(business))).toMatchObject({
      expectedPaise: 0,
    });
  });

  it("should not let counter staff count another store's drawer", async () => {
    const business = await createTestBusiness();
    await grantDrawer(business);
    const { storeId } = await addSecondStore(business);

    await expect(closeDrawer(business, 0, { ...business.counter, storeId })).rejects.toMatchObject({
      code: "STORE_NOT_ALLOWED",
    });
  });
});

describe("getDrawer", () => {
  it.each([
    [[], "open"],
    [["open"], "close"],
    [["open", "close"], "open"],
  ])("should follow the counts %j with a count to %s", async (kinds, nextCountKind) => {
    const { owner } = await createTestBusiness();
    for (const kind of kinds) await countDrawer(owner, { kind, countedPaise: 0 });

    expect(await getDrawer(owner)).toMatchObject({ nextCountKind });
  });

  it("should offer to close after a day of payments without an opening count", async () => {
    const business = await createTestBusiness();
    await closeDrawer(business, 0);
    business.clock.advance(DAY_MS);
    await payOrder(business, await createSampleOrder(business), 21240);

    expect(await getDrawer(business.owner)).toMatchObject({ nextCountKind: "close" });
  });

  it("should offer to open a drawer that has payments but no count or starting cash", async () => {
    const business = await createTestBusiness();
    await payOrder(business, await createSampleOrder(business), 21240);

    expect(await getDrawer(business.owner)).toMatchObject({ nextCountKind: "open" });
  });
});

describe("explainDrawerDifference", () => {
  let business;

  beforeEach(async () => {
    business = await createTestBusiness({ startingCashPaise: 200000 });
  });

  describe("on the morning after closing ₹500 short", () => {
    beforeEach(async () => {
      await closeDrawer(business, 150000);
      business.clock.advance(DAY_MS);
    });

    it.each(["2027-01-07", "2027-01-08"])(
      "should ask about a ₹500 expense dated %s",
      async (businessDate) => {
        await expect(addExpense(business, { businessDate })).rejects.toMatchObject({
          code: "DRAWER_DIFFERENCE_UNCONFIRMED",
          parameters: { differencePaise: -50000, businessDate: "2027-01-07" },
        });
      },
    );

    it.each([
      [50000, true, 150000, 0],
      [20000, true, 150000, 30000],
      [50000, false, 100000, 50000],
    ])(
      "should, for an expense of %i paise answered %s, leave cash %i and over/short %i",
      async (amountPaise, explainsDrawerDifference, cashPaise, overShortPaise) => {
        await addExpense(business, {
          businessDate: "2027-01-07",
          amountPaise,
          explainsDrawerDifference,
        });

        expect(await readBalance(business, "cash")).toBe(cashPaise);
        expect(await readBalance(business, "cashOverShort")).toBe(overShortPaise);
      },
    );

    it("should close that day with the counted cash when today's expense explains it", async () => {
      await addExpense(business, { explainsDrawerDifference: true });

      expect(await getDaySummary(business.owner, { businessDate: "2027-01-07" })).toMatchObject({
        expensesPaise: 50000,
        closingCashPaise: 150000,
        closingCount: { countedPaise: 150000, differencePaise: 0 },
      });
    });

    it("should not ask about another amount dated today", async () => {
      await addExpense(business, { amountPaise: 4000 });

      expect(await readBalance(business, "cash")).toBe(146000);
    });

    it("should not ask about an expense paid from the bank", async () => {
      await addExpense(business, { businessDate: "2027-01-07", paidFrom: "bank" });

      expect(await readBalance(business, "cashOverShort")).toBe(50000);
    });
  });

  it("should let a void explain a surplus", async () => {
    const { sourceId } = await addExpense(business);
    await closeDrawer(business, 200000);
    await voidExpense(business.owner, {
      expenseId: sourceId,
      reason: REASON,
      explainsDrawerDifference: true,
    });

    expect(await readBalance(business, "cash")).toBe(200000);
    expect(await readBalance(business, "cashOverShort")).toBe(0);
  });
});

describe("parseCountedCash", () => {
  it.each([
    [["3", "1", "", " 2 ", "०", "१०"], "37.50", 193750],
    [["", "", "", "", "", ""], "", 0],
    [["1.5", "", "", "", "", ""], "", null],
    [["1", "", "", "", "", ""], "abc", null],
  ])("should read banknotes %j and coins %j as %s", (banknoteCounts, coins, expectedPaise) => {
    expect(parseCountedCash({ banknoteCounts, coins })).toBe(expectedPaise);
  });
});
