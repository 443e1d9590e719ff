import { listActivity } from "../../../src/services/accounts/activity";
import { setOpeningBalance } from "../../../src/services/customers/openingBalances";
import { voidExpense } from "../../../src/services/expenses/saveExpense";
import { deliverGarments } from "../../../src/services/garments/deliverGarments";
import { stepGarmentBack } from "../../../src/services/garments/moveGarments";
import { cancelOrder, correctInvoice } from "../../../src/services/orders/amendOrder";
import {
  refundOrder,
  voidPayment,
  writeOffBalance,
} from "../../../src/services/payments/amendPayments";
import { setStartingBalance } from "../../../src/services/transfers/startingBalances";
import { MINUTE_MS } from "../../../src/utils/dates";
import {
  buildLine,
  buildOrderInput,
  createSampleOrder,
  packOrder,
  payOrder,
} from "../../support/builders";
import { addExpense, REASON } from "../../support/cashBuilders";
import { createTestBusiness } from "../../support/createTestBusiness";

describe("listActivity", () => {
  let business;
  /** One shirt at the list price of ₹90, which is ₹106.20 with tax, and a `reason`. */
  let order;
  const listActions = async (input) => (await listActivity(business.owner, input)).rows;

  beforeEach(async () => {
    business = await createTestBusiness();
    const { orderId, tagCodes } = await createSampleOrder(business, {
      lines: [buildLine(business)],
    });
    order = { orderId, tagCode: tagCodes[0], reason: REASON };
    business.clock.advance(MINUTE_MS);
  });

  it("should list nothing for an order that was paid and delivered", async () => {
    await packOrder(business, order);
    await payOrder(business, order, 10620, { deliverTagCodes: [order.tagCode] });

    expect(await listActions()).toEqual([]);
  });

  it.each([
    ["starting cash", setStartingBalance],
    ["a customer's old dues", setOpeningBalance],
  ])("should list a change of %s as a correction", async (balanceName, setBalance) => {
    const input = { account: "cash", customerId: business.customer.id };
    await setBalance(business.owner, { ...input, amountPaise: 50000 });
    await setBalance(business.owner, { ...input, amountPaise: 20000 });

    expect(await listActions()).toMatchObject([
      { kind: "correction", amountPaise: 20000, previousAmountPaise: 50000 },
    ]);
  });

  it("should name the person who acted and the owner who approved", async () => {
    await writeOffBalance({ ...business.counter, approverId: business.owner.staffId }, order);

    expect(await listActions()).toMatchObject([
      {
        kind: "write_off",
        amountPaise: 10620,
        staffName: "Pooja",
        approverName: "Sunil",
        reason: REASON,
      },
    ]);
  });

  it("should list a correction with the amounts before and after", async () => {
    const lines = [buildLine(business, { quantity: 2 })];
    await correctInvoice(business.owner, buildOrderInput(business, { ...order, lines }));

    expect(await listActions()).toMatchObject([
      { kind: "correction", previousAmountPaise: 10620, amountPaise: 21240 },
    ]);
  });

  it("should list a cancellation and its refund, newest first", async () => {
    await payOrder(business, order, 5000);
    await cancelOrder(business.owner, order);
    business.clock.advance(MINUTE_MS);
    await refundOrder(business.owner, { ...order, method: "cash" });

    expect(await listActions()).toMatchObject([
      { kind: "refund", amountPaise: 5000 },
      { kind: "cancellation", amountPaise: 10620, document: { invoiceNo: "KL-MG-1" } },
    ]);
  });

  it("should say what a void took away", async () => {
    const { paymentId } = await payOrder(business, order, 5000);
    await voidPayment(business.owner, { paymentId, reason: REASON });
    await voidExpense(business.owner, {
      expenseId: (await addExpense(business)).sourceId,
      reason: REASON,
    });

    expect(await listActions()).toMatchObject([
      { kind: "void", amountPaise: 50000, document: { categoryName: "Rent" } },
      { kind: "void", amountPaise: 5000, document: { sourceType: "payment" } },
    ]);
  });

  it("should list a step back with the stage that it returned to", async () => {
    await packOrder(business, order);
    await stepGarmentBack(business.owner, order);

    expect(await listActions()).toMatchObject([{ kind: "step_back", stage: "pressed" }]);
  });

  it("should list a delivery with the amount that was left owing", async () => {
    await packOrder(business, order);
    await payOrder(business, order, 10000);
    await deliverGarments(business.counter, order);

    expect(await listActions()).toMatchObject([
      { kind: "unpaid_delivery", amountPaise: 620, staffName: "Pooja" },
    ]);
  });

  it("should list a price below the list by the amount given up", async () => {
    await createSampleOrder(business, {
      lines: [buildLine(business, { quantity: 3, unitPricePaise: 8000 })],
    });

    expect(await listActions()).toMatchObject([{ kind: "below_list", amountPaise: 3000 }]);
  });

  it("should list a discount once when a correction keeps it", async () => {
    const { orderId } = await createSampleOrder(business);
    await correctInvoice(business.owner, buildOrderInput(business, { orderId, reason: REASON }));

    expect(await listActions({ kind: "discount" })).toMatchObject([
      { kind: "discount", amountPaise: 2000 },
    ]);
  });

  it("should place an action in its month by Indian time", async () => {
    business.clock.set("2027-02-01T00:00:00+05:30");
    await cancelOrder(business.owner, order);

    expect(await listActions({ month: "2027-01-07" })).toHaveLength(0);
    expect(await listActions({ month: "2027-02-07" })).toHaveLength(1);
  });
});
