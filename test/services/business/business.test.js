import { createBusiness } from "../../../src/services/business/createBusiness";
import { getBusiness } from "../../../src/services/business/getBusiness";
import { getStartingBalances } from "../../../src/services/business/getStartingBalances";
import { updateBusiness } from "../../../src/services/business/updateBusiness";
import { createStore } from "../../../src/services/stores/stores";
import { setStartingBalance } from "../../../src/services/transfers/startingBalances";
import {
  addSecondStore,
  createSampleOrder,
  readBalance,
  readSummary,
  selectRows,
} from "../../support/builders";
import {
  createEmptyContext,
  createTestBusiness,
  SELLER_GSTIN,
} from "../../support/createTestBusiness";
import { createFaultInjector, dumpDatabase } from "../../support/faultInjection";

const FIRST_RUN_INPUT = {
  business: { name: "Sample Dry Cleaners", taxRateBasisPoints: 0, invoicePrefix: "kl" },
  store: { name: "MG Road", startingCashPaise: 50000 },
  owner: { name: "Sunil", pin: "1111" },
};

describe("createBusiness", () => {
  it("should allow the first order with no other set-up", async () => {
    const order = await createSampleOrder(await createTestBusiness());
    expect(order).toMatchObject({ invoiceNo: "KL-MG-1", totalPaise: 21240 });
  });

  it("should post starting cash as capital", async () => {
    const business = await createTestBusiness({ startingCashPaise: 50000 });
    expect(await readBalance(business, "cash")).toBe(50000);
    expect(await readBalance(business, "ownerCapital")).toBe(-50000);
  });

  it("should register this device", async () => {
    const business = await createTestBusiness();
    expect(await selectRows(business, "SELECT id, code FROM devices")).toEqual([
      business.owner.device,
    ]);
  });

  it("should store neither the PIN nor the recovery code", async () => {
    const { database, recoveryCode } = await createTestBusiness();
    expect(await dumpDatabase(database)).not.toMatch(
      new RegExp(`\\b1111\\b|${recoveryCode.replaceAll("-", "-?")}`),
    );
  });

  it("should refuse a second business", async () => {
    const { owner } = await createTestBusiness();
    await expect(createBusiness(owner, FIRST_RUN_INPUT)).rejects.toMatchObject({
      code: "BUSINESS_EXISTS",
    });
  });

  it.each([
    ["business", { gstin: SELLER_GSTIN }, "STORE_ADDRESS_REQUIRED"],
    ["store", { startingCashPaise: -1 }, "NUMBER_NEGATIVE"],
    ["owner", { pin: "111" }, "PIN_INVALID"],
  ])("should write nothing when the %s has %j", async (step, changes, code) => {
    const context = await createEmptyContext();
    const input = { ...FIRST_RUN_INPUT, [step]: { ...FIRST_RUN_INPUT[step], ...changes } };
    await expect(createBusiness(context, input)).rejects.toMatchObject({ code });
    expect(await getBusiness(context)).toBeNull();
  });

  it("should write nothing when any statement fails", async () => {
    const { sqlite, listNonAtomicStatements } = createFaultInjector();
    const context = await createEmptyContext({ sqlite });
    expect(
      await listNonAtomicStatements(context.database, () =>
        createBusiness(context, FIRST_RUN_INPUT),
      ),
    ).toEqual([]);
  });
});

describe("getBusiness", () => {
  it("should answer before sign-in, without the recovery code's hash", async () => {
    const { owner } = await createTestBusiness();
    const business = await getBusiness({ ...owner, staffId: null });
    expect(business.name).toBe("Sample Dry Cleaners");
    expect(Object.keys(business).join()).not.toMatch(/hash|salt/i);
  });
});

describe("updateBusiness", () => {
  it("should apply a new tax rate and prefix to new invoices only", async () => {
    const business = await createTestBusiness();
    const { orderId } = await createSampleOrder(business);
    await updateBusiness(business.owner, { taxRateBasisPoints: 500, invoicePrefix: "SDC" });
    expect(await createSampleOrder(business)).toMatchObject({
      invoiceNo: "SDC-MG-1",
      totalPaise: 18900,
    });
    expect(await readSummary(business, orderId)).toMatchObject({
      invoiceNo: "KL-MG-1",
      totalPaise: 21240,
    });
  });

  it("should charge no tax under the composition scheme", async () => {
    const business = await createTestBusiness({ gstin: SELLER_GSTIN });
    await updateBusiness(business.owner, { isComposition: true });
    expect((await createSampleOrder(business)).totalPaise).toBe(18000);
  });

  it("should end the composition scheme when the GSTIN is cleared", async () => {
    const { owner } = await createTestBusiness({ gstin: SELLER_GSTIN });
    await updateBusiness(owner, { isComposition: true });
    expect(await updateBusiness(owner, { gstin: "" })).toMatchObject({
      gstin: null,
      isComposition: false,
    });
  });

  it("should refuse a GSTIN while a store has no address", async () => {
    const { owner } = await createTestBusiness();
    await createStore(owner, { name: "Indiranagar" });
    await expect(updateBusiness(owner, { gstin: SELLER_GSTIN })).rejects.toMatchObject({
      code: "GSTIN_NEEDS_STORE_ADDRESS",
      parameters: { storeName: "Indiranagar" },
    });
  });

  it("should never make express slower than the usual turnaround", async () => {
    const { owner } = await createTestBusiness();
    expect((await updateBusiness(owner, { turnaroundDays: 0 })).expressTurnaroundDays).toBe(0);
  });

  describe("field rules", () => {
    let owner;
    beforeAll(async () => {
      ({ owner } = await createTestBusiness());
    });

    it.each([
      ["invoicePrefix", " a1b ", "A1B"],
      ["upiId", " Shop.1@OkBank ", "shop.1@okbank"],
      ["upiId", "", null],
      ["gstin", "29aaaaa0000a1zy", SELLER_GSTIN],
      ["taxRateBasisPoints", 10000, 10000],
      ["turnaroundDays", 30, 30],
      ["autoLockMinutes", 1, 1],
      ["autoLockMinutes", 60, 60],
    ])("should store %s %j as %j", async (field, value, expected) => {
      await updateBusiness(owner, { [field]: value });
      expect((await getBusiness(owner))[field]).toBe(expected);
    });

    it.each([
      ["name", " ", "NAME_REQUIRED"],
      ["invoicePrefix", "cn", "INVOICE_PREFIX_RESERVED"],
      ["invoicePrefix", "ABCD", "INVOICE_PREFIX_INVALID"],
      ["invoicePrefix", "", "INVOICE_PREFIX_INVALID"],
      ["invoicePrefix", "कल", "INVOICE_PREFIX_INVALID"],
      ["upiId", "9876543210", "UPI_ID_INVALID"],
      ["upiId", "shop@bank&am=1", "UPI_ID_INVALID"],
      ["gstin", "29AAAAA0000A1ZZ", "GSTIN_INVALID"],
      ["taxRateBasisPoints", 10001, "RATE_OUT_OF_RANGE"],
      ["expressSurchargeBasisPoints", -1, "RATE_OUT_OF_RANGE"],
      ["turnaroundDays", 31, "NUMBER_OUT_OF_RANGE"],
      ["autoLockMinutes", 0, "NUMBER_OUT_OF_RANGE"],
      ["autoLockMinutes", 61, "NUMBER_OUT_OF_RANGE"],
    ])("should refuse %s %j", async (field, value, code) => {
      await expect(updateBusiness(owner, { [field]: value })).rejects.toMatchObject({
        code,
        field,
      });
    });
  });
});

describe("getStartingBalances", () => {
  it("should list each store's starting cash and the bank's balance", async () => {
    const business = await createTestBusiness({ startingCashPaise: 50000 });
    await addSecondStore(business);
    await setStartingBalance(business.owner, { account: "bank", amountPaise: 900000 });
    expect(await getStartingBalances(business.owner)).toMatchObject({
      bankPaise: 900000,
      stores: [
        { name: "MG Road", cashPaise: 50000 },
        { name: "Indiranagar", cashPaise: 0 },
      ],
    });
  });
});
