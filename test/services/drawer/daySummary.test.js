import { countDrawer } from "../../../src/services/drawer/countDrawer";
import { getDaySummary } from "../../../src/services/drawer/daySummary";
import { cancelOrder } from "../../../src/services/orders/amendOrder";
import {
  refundOrder,
  voidPayment,
  writeOffBalance,
} from "../../../src/services/payments/amendPayments";
import { addSecondStore, createSampleOrder, payOrder } from "../../support/builders";
import { addExpense, closeDrawer, grantDrawer, REASON } from "../../support/cashBuilders";
import { createTestBusiness } from "../../support/createTestBusiness";

const createWorkedDay = async () => {
  const business = await createTestBusiness({ startingCashPaise: 100000 });
  const { owner, counter, clock } = business;
  await grantDrawer(business);

  const paidOrder = await createSampleOrder(
    business,
    { advance: { amountPaise: 10000, method: "cash" } },
    counter,
  );
  await payOrder(business, paidOrder, 11240, { method: "upi" });

  clock.advance(1000);
  const { orderId } = await createSampleOrder(business, {
    advance: { amountPaise: 5000, method: "card" },
  });
  await cancelOrder(owner, { orderId, reason: REASON });
  await refundOrder(owner, { orderId, method: "cash", reason: REASON });

  const unpaidOrder = await createSampleOrder(business);
  await voidPayment(owner, {
    ...(await payOrder(business, unpaidOrder, 3000, { method: "upi" })),
    reason: REASON,
  });
  await writeOffBalance(owner, { ...unpaidOrder, reason: REASON });

  await createSampleOrder(
    business,
    { advance: { amountPaise: 7000, method: "cash" } },
    await addSecondStore(business),
  );
  await addExpense(business, { category: "Detergent", amountPaise: 20000 });
  await addExpense(business, { paidFrom: "bank" });
  await closeDrawer(business, 84000, counter);
  return business;
};

describe("getDaySummary", () => {
  let business;

  beforeEach(async () => {
    business = await createWorkedDay();
  });

  it("should count the store's orders, pieces and sales without the cancelled order", async () => {
    expect(await getDaySummary(business.owner)).toMatchObject({
      storeName: "MG Road",
      orderCount: 2,
      pieceCount: 4,
      salesPaise: 42480,
    });
  });

  it("should give takings by method and by person, net of refunds", async () => {
    expect(await getDaySummary(business.owner)).toMatchObject({
      takingsPaise: 21240,
      methods: [
        { method: "cash", amountPaise: 5000 },
        { method: "upi", amountPaise: 11240 },
        { method: "card", amountPaise: 5000 },
        { method: "bank", amountPaise: 0 },
      ],
      people: [
        { name: "Pooja", amountPaise: 10000 },
        { name: "Sunil", amountPaise: 11240 },
      ],
    });
  });

  it("should list each payment into the bank that was not voided", async () => {
    expect((await getDaySummary(business.owner)).bankPayments).toMatchObject([
      { method: "upi", customerName: "Anita Rao", invoiceNos: ["KL-MG-1"], amountPaise: 11240 },
      { method: "card", invoiceNos: ["KL-MG-2"], amountPaise: 5000 },
    ]);
  });

  it("should give the expenses, the cash and the closing count", async () => {
    expect(await getDaySummary(business.owner)).toMatchObject({
      expensesPaise: 70000,
      openingCashPaise: 0,
      closingCashPaise: 84000,
      closingCount: {
        expectedPaise: 85000,
        countedPaise: 84000,
        differencePaise: -1000,
        staffName: "Pooja",
      },
    });
  });

  it("should give the note of a count that has no difference", async () => {
    const { owner } = await createTestBusiness();
    await countDrawer(owner, { kind: "close", countedPaise: 0, note: "One torn note" });

    expect((await getDaySummary(owner)).closingCount.note).toBe("One torn note");
  });

  it("should still name the person who counted after someone else explains the difference", async () => {
    await addExpense(business, { amountPaise: 1000, explainsDrawerDifference: true });

    expect((await getDaySummary(business.owner)).closingCount).toMatchObject({
      differencePaise: 0,
      staffName: "Pooja",
    });
  });

  it("should hide expenses paid from the bank from counter staff", async () => {
    expect(await getDaySummary(business.counter)).toMatchObject({
      expensesPaise: 20000,
      expenses: [{ name: "Detergent" }],
    });
  });

  it("should refuse counter staff an earlier day", async () => {
    await expect(
      getDaySummary(business.counter, { businessDate: "2027-01-06" }),
    ).rejects.toMatchObject({ code: "PERMISSION_DENIED" });
  });
});
