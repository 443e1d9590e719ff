import { removeExpenseCategory } from "../../../src/services/catalog/expenseCategories";
import { correctExpense, voidExpense } from "../../../src/services/expenses/saveExpense";
import { ACCOUNT_IDS } from "../../../src/services/ledger/accounts";
import { addSecondStore, readBalance, selectRows } from "../../support/builders";
import { addExpense, buildExpenseInput, grantDrawer, REASON } from "../../support/cashBuilders";
import { createTestBusiness } from "../../support/createTestBusiness";

let business;

beforeEach(async () => {
  business = await createTestBusiness();
  await grantDrawer(business);
});

describe("recordExpense", () => {
  it.each(["cash", "bank"])("should move the amount from %s to the category", async (paidFrom) => {
    await addExpense(business, { paidFrom });

    expect(await readBalance(business, paidFrom)).toBe(-50000);
    expect(await readBalance(business, business.categoryIds.Rent)).toBe(50000);
  });

  it.each([
    [{ amountPaise: 0 }, "AMOUNT_ZERO", "amountPaise"],
    [{ amountPaise: 1_000_000_000 }, "AMOUNT_TOO_LARGE", "amountPaise"],
    [{ accountId: "" }, "CHOICE_REQUIRED", "accountId"],
    [{ accountId: ACCOUNT_IDS.badDebts }, "CHOICE_REQUIRED", "accountId"],
    [{ paidFrom: "upi" }, "CHOICE_REQUIRED", "paidFrom"],
    [{ businessDate: "2027-01-08" }, "DATE_IN_FUTURE", "businessDate"],
  ])("should refuse %j with %s", async (overrides, code, field) => {
    await expect(addExpense(business, overrides)).rejects.toMatchObject({ code, field });
  });

  it("should refuse a category that has been removed", async () => {
    await removeExpenseCategory(business.owner, { accountId: business.categoryIds.Rent });

    await expect(addExpense(business)).rejects.toMatchObject({ field: "accountId" });
  });

  it("should let counter staff with the drawer permission pay from cash", async () => {
    await addExpense(business, {}, business.counter);

    expect(await readBalance(business, "cash")).toBe(-50000);
  });

  it("should let counter staff record yesterday's petty cash", async () => {
    await addExpense(business, { businessDate: "2027-01-06" }, business.counter);

    expect(await readBalance(business, "cash")).toBe(-50000);
  });

  it("should not let counter staff date an expense before yesterday", async () => {
    await expect(
      addExpense(business, { businessDate: "2027-01-05" }, business.counter),
    ).rejects.toMatchObject({ code: "PETTY_CASH_TOO_OLD", field: "businessDate" });
  });

  it("should not let counter staff pay from the bank", async () => {
    await expect(
      addExpense(business, { paidFrom: "bank" }, business.counter),
    ).rejects.toMatchObject({ code: "PERMISSION_DENIED" });
  });

  it("should not let counter staff pay from another store's drawer", async () => {
    const { storeId } = await addSecondStore(business);

    await expect(addExpense(business, { storeId }, business.counter)).rejects.toMatchObject({
      code: "STORE_NOT_ALLOWED",
    });
  });
});

describe("correctExpense", () => {
  const applyCorrection = ({ sourceId }, overrides) =>
    correctExpense(
      business.owner,
      buildExpenseInput(business, { expenseId: sourceId, reason: REASON, ...overrides }),
    );

  it("should reverse the old entry and post the new one", async () => {
    await applyCorrection(await addExpense(business), { category: "Water", amountPaise: 45000 });

    expect(await readBalance(business, business.categoryIds.Rent)).toBe(0);
    expect(await readBalance(business, business.categoryIds.Water)).toBe(45000);
    expect(await selectRows(business, "SELECT id FROM journal_entries")).toHaveLength(3);
  });

  it("should keep the expense in its own store", async () => {
    const { storeId } = await addSecondStore(business);
    const expense = await addExpense(business, { storeId });

    expect(await applyCorrection(expense, { amountPaise: 100 })).toMatchObject({ storeId });
  });

  it("should accept the expense's own category after it was archived", async () => {
    const expense = await addExpense(business);
    await removeExpenseCategory(business.owner, expense);

    expect(await applyCorrection(expense, { amountPaise: 100 })).toMatchObject({
      amountPaise: 100,
    });
  });

  it("should require a reason", async () => {
    await expect(
      applyCorrection(await addExpense(business), { reason: " " }),
    ).rejects.toMatchObject({ code: "REASON_REQUIRED" });
  });
});

describe("voidExpense", () => {
  it("should put the money back once", async () => {
    const input = { expenseId: (await addExpense(business)).sourceId, reason: REASON };
    await voidExpense(business.owner, input);

    await expect(voidExpense(business.owner, input)).rejects.toMatchObject({
      code: "DOCUMENT_VOID",
    });
    expect(await readBalance(business, "cash")).toBe(0);
  });
});
