import { recordCustomerPayment, recordPayment } from "../../../src/services/payments/recordPayment";
import {
  addSecondStore,
  buildLine,
  createSampleOrder,
  packOrder,
  payOrder,
  readBalance,
} from "../../support/builders";
import { createTestBusiness } from "../../support/createTestBusiness";

let business;
let order;

beforeEach(async () => {
  business = await createTestBusiness();
  order = await createSampleOrder(business);
});

describe("recordPayment", () => {
  it("should leave the rest of the total owing", async () => {
    expect((await payOrder(business, order, 10000)).balancePaise).toBe(11240);
  });

  it.each([
    ["cash", "cash"],
    ["upi", "bank"],
    ["card", "bank"],
    ["bank", "bank"],
  ])("should post %s to the %s account", async (method, account) => {
    await payOrder(business, order, 21240, { method });

    expect(await readBalance(business, account)).toBe(21240);
  });

  it("should post rounded paise to Round off", async () => {
    const paidOrder = await payOrder(business, order, 21240, { isRounded: true });

    expect(paidOrder.balancePaise).toBe(0);
    expect(await readBalance(business, "cash")).toBe(21200);
    expect(await readBalance(business, "roundOff")).toBe(40);
  });

  it("should not round a UPI payment", async () => {
    await payOrder(business, order, 21240, { method: "upi", isRounded: true });

    expect(await readBalance(business, "bank")).toBe(21240);
  });

  it("should deliver in the same action", async () => {
    await packOrder(business, order);

    const paidOrder = await payOrder(business, order, 21240, { deliverTagCodes: order.tagCodes });

    expect(paidOrder).toMatchObject({ status: "delivered", balancePaise: 0 });
  });

  it("should take no money when the delivery is refused", async () => {
    const payment = payOrder(business, order, 21240, { deliverTagCodes: order.tagCodes });

    await expect(payment).rejects.toThrow("GARMENTS_NOT_PACKED");
    expect(await readBalance(business, "cash")).toBe(0);
  });

  it.each([
    [21241, "PAYMENT_EXCEEDS_BALANCE"],
    [0, "AMOUNT_ZERO"],
  ])("should refuse %i paise with %s", async (amountPaise, code) => {
    await expect(payOrder(business, order, amountPaise)).rejects.toThrow(code);
  });

  it("should refuse an order of another store", async () => {
    const branch = await addSecondStore(business);
    const input = { orderId: order.orderId, amountPaise: 100, method: "cash" };

    await expect(recordPayment(branch, input)).rejects.toThrow("ORDER_IN_OTHER_STORE");
  });
});

describe("recordCustomerPayment", () => {
  beforeEach(() =>
    createSampleOrder(business, { lines: [buildLine(business, { unitPricePaise: 10000 })] }),
  );

  const payCustomerDues = (amountPaise, options) =>
    recordCustomerPayment(business.counter, {
      customerId: business.customer.id,
      amountPaise,
      method: "cash",
      ...options,
    });

  it("should settle the oldest order first", async () => {
    const { orders } = await payCustomerDues(30000);

    expect(orders.map((paidOrder) => paidOrder.balancePaise)).toEqual([0, 3040]);
  });

  it("should round the whole amount once", async () => {
    await payCustomerDues(33040, { isRounded: true });

    expect(await readBalance(business, "cash")).toBe(33000);
    expect(await readBalance(business, "receivables")).toBe(0);
  });

  it("should refuse more than is owed in the active store", async () => {
    await createSampleOrder(business, {}, await addSecondStore(business));

    await expect(payCustomerDues(33041)).rejects.toThrow("PAYMENT_EXCEEDS_BALANCE");
  });
});
