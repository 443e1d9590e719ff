import { deliverGarments } from "../../../src/services/garments/deliverGarments";
import { writeOffBalance } from "../../../src/services/payments/amendPayments";
import { updateStaff } from "../../../src/services/staff/staff";
import { suggestStoreCode } from "../../../src/services/stores/storeFields";
import {
  createStore,
  listStores,
  removeStore,
  updateStore,
} from "../../../src/services/stores/stores";
import { setStartingBalance } from "../../../src/services/transfers/startingBalances";
import { addSecondStore, createSampleOrder, packOrder } from "../../support/builders";
import { createTestBusiness, SELLER_GSTIN } from "../../support/createTestBusiness";

const listNames = async (context, input) =>
  (await listStores(context, input)).map(({ name }) => name);

describe("suggestStoreCode", () => {
  it.each([
    ["MG Road", [], "MG"],
    ["Karol Bagh", [], "KB"],
    ["Indiranagar", [], "IN"],
    ["Sector 7", [], "S7"],
    ["MG Road", ["MG"], "MR"],
    ["करोल बाग", [], "01"],
    ["करोल बाग", ["01"], "02"],
  ])("should give %s, with %j in use, the code %s", (name, usedCodes, expected) => {
    expect(suggestStoreCode(name, usedCodes)).toBe(expected);
  });
});

describe("createStore", () => {
  it("should normalize the code and the phone number", async () => {
    const { owner } = await createTestBusiness();
    const store = await createStore(owner, {
      name: "Jayanagar",
      code: "j4",
      phone: "+91 98765 43210",
    });
    expect(store).toMatchObject({ code: "J4", phone: "9876543210" });
  });

  it("should list a new store last although the clock was set back", async () => {
    const { owner, clock } = await createTestBusiness();
    clock.set("2026-01-01");
    await createStore(owner, { name: "Jayanagar" });
    expect(await listNames(owner)).toEqual(["MG Road", "Jayanagar"]);
  });

  it.each([
    [{ code: "mg" }, "STORE_CODE_IN_USE"],
    [{ code: "J" }, "STORE_CODE_INVALID"],
    [{ code: "JAY" }, "STORE_CODE_INVALID"],
    [{ name: "mg road" }, "NAME_IN_USE"],
    [{ address: " " }, "STORE_ADDRESS_REQUIRED"],
    [{ phone: "12345" }, "PHONE_INVALID"],
  ])("should refuse %j in a registered business", async (changes, code) => {
    const { owner } = await createTestBusiness({ gstin: SELLER_GSTIN });
    await expect(
      createStore(owner, { name: "Jayanagar", address: "4th Block", ...changes }),
    ).rejects.toMatchObject({ code });
  });
});

describe("removeStore", () => {
  let business;
  let context;
  let storeId;
  beforeEach(async () => {
    business = await createTestBusiness();
    context = await addSecondStore(business);
    ({ storeId } = context);
  });

  const deliverSampleOrder = async () => {
    const order = await createSampleOrder(business, {}, context);
    await packOrder(business, order);
    await deliverGarments(context, { orderId: order.orderId });
    return order;
  };

  const addSettledOrder = async () =>
    writeOffBalance(context, { ...(await deliverSampleOrder()), reason: "Moved away" });

  it("should delete a store without history", async () => {
    await removeStore(context, { storeId });
    expect(await listNames(context, { shouldIncludeArchived: true })).toEqual(["MG Road"]);
  });

  it("should archive a store with history", async () => {
    await addSettledOrder();
    await removeStore(context, { storeId });
    expect(await listNames(context)).toEqual(["MG Road"]);
    expect(await listNames(context, { shouldIncludeArchived: true })).toEqual([
      "MG Road",
      "Indiranagar",
    ]);
  });

  it("should continue an archived store's numbers once it is saved again", async () => {
    await addSettledOrder();
    await removeStore(context, { storeId });
    await updateStore(context, { storeId });
    expect((await createSampleOrder(business, {}, context)).invoiceNo).toBe("KL-IN-2");
  });

  it("should refuse a store with an open order", async () => {
    await createSampleOrder(business, {}, context);
    await expect(removeStore(context, { storeId })).rejects.toMatchObject({
      code: "STORE_HAS_OPEN_ORDERS",
      parameters: { count: 1 },
    });
  });

  it("should refuse a store with a delivered order that is unpaid", async () => {
    await deliverSampleOrder();
    await expect(removeStore(context, { storeId })).rejects.toMatchObject({
      code: "STORE_HAS_UNSETTLED_ORDERS",
      parameters: { count: 1 },
    });
  });

  it("should refuse a store with cash", async () => {
    await setStartingBalance(context, { account: "cash", amountPaise: 1 });
    await expect(removeStore(context, { storeId })).rejects.toMatchObject({
      code: "STORE_HAS_CASH",
    });
  });

  it("should refuse a store to which someone is assigned", async () => {
    await updateStaff(context, { staffId: business.counter.staffId, storeId });
    await expect(removeStore(context, { storeId })).rejects.toMatchObject({
      code: "STORE_HAS_STAFF",
    });
  });

  it("should refuse the last store", async () => {
    await removeStore(context, { storeId });
    await expect(removeStore(context, { storeId: business.storeId })).rejects.toMatchObject({
      code: "LAST_STORE",
    });
  });
});
