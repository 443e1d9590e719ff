import { getPaymentDue } from "../../../src/services/payments/paymentDue";
import {
  previewPayment,
  suggestTenderedAmounts,
} from "../../../src/services/payments/paymentPreview";
import { addSecondStore, createSampleOrder, payOrder } from "../../support/builders";
import { createTestBusiness } from "../../support/createTestBusiness";

describe("getPaymentDue", () => {
  let business;
  let order;
  let otherStoreOrder;

  beforeAll(async () => {
    business = await createTestBusiness();
    order = await payOrder(business, await createSampleOrder(business), 10000);
    await createSampleOrder(business);
    otherStoreOrder = await createSampleOrder(business, {}, await addSecondStore(business));
  });

  it("should give one order's balance", async () => {
    expect(await getPaymentDue(business.counter, { orderId: order.orderId })).toMatchObject({
      customerName: "Anita Rao",
      invoiceNo: "KL-MG-1",
      balancePaise: 11240,
      otherStoreDues: [],
    });
  });

  it("should set a customer's dues in other stores apart", async () => {
    expect(await getPaymentDue(business.counter, { customerId: order.customerId })).toMatchObject({
      owedPaise: 53720,
      balancePaise: 32480,
      otherStoreDues: [{ storeName: "Indiranagar", owedPaise: 21240 }],
    });
  });

  it("should offer nothing to take for another store's order", async () => {
    expect(await getPaymentDue(business.owner, { orderId: otherStoreOrder.orderId })).toMatchObject(
      { owedPaise: 21240, balancePaise: 0 },
    );
  });
});

describe("previewPayment", () => {
  const due = { balancePaise: 33040, orders: [{ balancePaise: 21240 }, { balancePaise: 11800 }] };
  const payment = { amountPaise: 21240, method: "cash", isRounded: false, tenderedPaise: 50000 };

  it.each([
    [{}, 21240, 28760],
    [{ isRounded: true }, 21200, 28800],
    [{ isRounded: true, method: "upi" }, 21240, 0],
    [{ tenderedPaise: null }, 21240, 0],
  ])("should, with %j, receive %i paise and return %i", (overrides, receivedPaise, changePaise) => {
    expect(previewPayment(due, { ...payment, ...overrides })).toMatchObject({
      receivedPaise,
      changePaise,
    });
  });

  it("should spread the amount over the oldest orders first", () => {
    expect(previewPayment(due, { ...payment, amountPaise: 30000 }).shares).toMatchObject([
      { settledPaise: 21240, remainingPaise: 0 },
      { settledPaise: 8760, remainingPaise: 3040 },
    ]);
  });
});

describe("suggestTenderedAmounts", () => {
  it.each([
    [21240, [25000, 30000, 50000]],
    [39000, [40000, 50000]],
    [50000, []],
  ])("should suggest for %i paise the amounts %j", (amountPaise, expectedAmounts) => {
    expect(suggestTenderedAmounts(amountPaise)).toEqual(expectedAmounts);
  });
});
