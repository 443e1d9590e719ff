import { listMonthlyDocuments } from "../../../src/services/accounts/monthlyDocuments";
import { voidExpense } from "../../../src/services/expenses/saveExpense";
import { addSecondStore } from "../../support/builders";
import { addExpense, addTransfer, REASON } from "../../support/cashBuilders";
import { createTestBusiness } from "../../support/createTestBusiness";

describe("listMonthlyDocuments", () => {
  let business;
  const listExpenses = (input) =>
    listMonthlyDocuments(business.owner, { sourceType: "expense", ...input });

  beforeEach(async () => {
    business = await createTestBusiness();
  });

  it("should list a month's expenses, newest first, with category totals, largest first", async () => {
    await addExpense(business, { businessDate: "2026-12-01" });
    await addExpense(business, {
      businessDate: "2026-12-31",
      category: "Water",
      amountPaise: 30000,
    });
    await addExpense(business, {
      businessDate: "2026-12-15",
      category: "Water",
      amountPaise: 25000,
    });
    await addExpense(business, { businessDate: "2027-01-01" });

    expect(await listExpenses({ month: "2026-12-20" })).toMatchObject({
      totalPaise: 105000,
      groups: [
        { name: "Water", amountPaise: 55000 },
        { name: "Rent", amountPaise: 50000 },
      ],
      rows: [{ amountPaise: 30000 }, { amountPaise: 25000 }, { amountPaise: 50000 }],
    });
  });

  it("should leave out voided expenses and those of other stores", async () => {
    const { sourceId } = await addExpense(business);
    await voidExpense(business.owner, { expenseId: sourceId, reason: REASON });
    await addExpense(business, {}, await addSecondStore(business));

    expect(await listExpenses({ storeId: business.storeId })).toMatchObject({
      totalPaise: 0,
      rows: [],
    });
  });

  it("should total the whole month on the first page and continue on the second", async () => {
    for (let amountPaise = 1; amountPaise <= 31; amountPaise += 1)
      await addExpense(business, { amountPaise });

    const { totalPaise, nextCursor } = await listExpenses();
    expect(totalPaise).toBe(496);
    expect(await listExpenses({ cursor: nextCursor })).toMatchObject({
      rows: [{ amountPaise: 1 }],
      nextCursor: null,
    });
  });

  it("should total transfers by kind", async () => {
    await addTransfer(business);
    await addTransfer(business, { kind: "gst_payment", account: "bank", amountPaise: 3240 });

    expect(await listMonthlyDocuments(business.owner, { sourceType: "transfer" })).toMatchObject({
      groups: [
        { id: "cash_to_bank", amountPaise: 100000 },
        { id: "gst_payment", amountPaise: 3240 },
      ],
      rows: [{ method: "bank" }, { method: null }],
    });
  });
});
