import { correctTransfer, voidTransfer } from "../../../src/services/transfers/saveTransfer";
import { setStartingBalance } from "../../../src/services/transfers/startingBalances";
import { DAY_MS } from "../../../src/utils/dates";
import { addSecondStore, readBalance, selectRows } from "../../support/builders";
import { addExpense, addTransfer, REASON } from "../../support/cashBuilders";
import { createTestBusiness } from "../../support/createTestBusiness";

let business;

beforeEach(async () => {
  business = await createTestBusiness();
});

describe("recordTransfer", () => {
  it.each([
    ["cash_to_bank", undefined, "cash", "bank"],
    ["bank_to_cash", undefined, "bank", "cash"],
    ["owner_deposit", "cash", "ownerCapital", "cash"],
    ["owner_withdrawal", "bank", "bank", "drawings"],
    ["gst_payment", "bank", "bank", "taxPayable"],
  ])("should post %s with account %s from %s to %s", async (kind, account, from, to) => {
    await addTransfer(business, { kind, account });

    expect(await readBalance(business, from)).toBe(-100000);
    expect(await readBalance(business, to)).toBe(100000);
  });

  it("should require cash or bank where the kind leaves it open", async () => {
    await expect(addTransfer(business, { kind: "gst_payment" })).rejects.toMatchObject({
      code: "CHOICE_REQUIRED",
      field: "account",
    });
  });
});

describe("correctTransfer", () => {
  it("should leave only the corrected transfer in the balances", async () => {
    const { sourceId } = await addTransfer(business);
    await correctTransfer(business.owner, {
      transferId: sourceId,
      kind: "bank_to_cash",
      amountPaise: 30000,
      reason: REASON,
    });

    expect(await readBalance(business, "cash")).toBe(30000);
    expect(await readBalance(business, "bank")).toBe(-30000);
  });
});

describe("voidTransfer", () => {
  it("should undo both sides", async () => {
    const { sourceId } = await addTransfer(business);
    await voidTransfer(business.owner, { transferId: sourceId, reason: REASON });

    expect(await readBalance(business, "cash")).toBe(0);
    expect(await readBalance(business, "bank")).toBe(0);
  });
});

describe("setStartingBalance", () => {
  const setStartingCash = (amountPaise) =>
    setStartingBalance(business.owner, { account: "cash", amountPaise });

  it("should replace the earlier amount, also after it was removed", async () => {
    for (const amountPaise of [50000, 0, 70000, 80000]) await setStartingCash(amountPaise);

    expect(await readBalance(business, "cash")).toBe(80000);
    expect(await readBalance(business, "ownerCapital")).toBe(-80000);
  });

  it("should date starting cash that is entered late on the first day of the books", async () => {
    await addExpense(business);
    business.clock.advance(3 * DAY_MS);
    await setStartingCash(200000);

    expect(await selectRows(business, "SELECT business_date FROM transfers")).toEqual([
      { businessDate: "2027-01-07" },
    ]);
  });

  it("should keep one starting bank balance for all stores", async () => {
    const branch = await addSecondStore(business);
    await setStartingBalance(business.owner, { account: "bank", amountPaise: 100000 });
    await setStartingBalance(branch, { account: "bank", amountPaise: 250000 });

    expect(await readBalance(business, "bank")).toBe(250000);
  });

  it("should leave the bank balance in its store when it is changed from another", async () => {
    await setStartingBalance(business.owner, { account: "bank", amountPaise: 100000 });
    await setStartingBalance(await addSecondStore(business), { account: "bank", amountPaise: 1 });

    expect(await selectRows(business, "SELECT store_id FROM current_transfers")).toEqual([
      { storeId: business.storeId },
    ]);
  });
});
