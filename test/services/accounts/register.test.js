import { getMoneyBalances } from "../../../src/services/accounts/moneyBalances";
import { getRegister } from "../../../src/services/accounts/register";
import { correctExpense } from "../../../src/services/expenses/saveExpense";
import { voidPayment, writeOffBalance } from "../../../src/services/payments/amendPayments";
import { recordCustomerPayment } from "../../../src/services/payments/recordPayment";
import { setStartingBalance } from "../../../src/services/transfers/startingBalances";
import { DAY_MS, MINUTE_MS } from "../../../src/utils/dates";
import { addSecondStore, createSampleOrder, payOrder } from "../../support/builders";
import {
  addExpense,
  addTransfer,
  buildExpenseInput,
  closeDrawer,
  REASON,
} from "../../support/cashBuilders";
import { createTestBusiness } from "../../support/createTestBusiness";

let business;
let order;

beforeEach(async () => {
  business = await createTestBusiness({ startingCashPaise: 200000 });
  business.clock.advance(DAY_MS);
  order = await createSampleOrder(business);
});

describe("getRegister", () => {
  it("should run the balance from starting cash that was entered after an expense", async () => {
    const branch = await addSecondStore(business);
    await addExpense(business, {}, branch);
    business.clock.advance(MINUTE_MS);
    await setStartingBalance(branch, { account: "cash", amountPaise: 80000 });

    const { rows } = await getRegister(branch);
    expect(rows.map((row) => row.cashBalancePaise)).toEqual([80000, 30000]);
  });

  it("should list the day's money in time order between opening and closing cash", async () => {
    await payOrder(business, order, 10000);
    business.clock.advance(MINUTE_MS);
    await payOrder(business, order, 11240, { method: "upi" });
    await addExpense(business);
    await addTransfer(business);
    await closeDrawer(business, 59000);

    expect(await getRegister(business.owner)).toMatchObject({
      openingCashPaise: 200000,
      cashInPaise: 10000,
      cashOutPaise: 151000,
      closingCashPaise: 59000,
      bankTakingsPaise: 11240,
      rows: [
        { customerName: "Anita Rao", cashPaise: 10000, cashBalancePaise: 210000 },
        { method: "upi", cashPaise: 0, bankPaise: 11240, cashBalancePaise: 210000 },
        { categoryName: "Rent", cashPaise: -50000, cashBalancePaise: 160000 },
        { kind: "cash_to_bank", cashPaise: -100000, bankPaise: 100000, cashBalancePaise: 60000 },
        { sourceType: "drawer_count", cashPaise: -1000, cashBalancePaise: 59000 },
      ],
    });
  });

  it("should show one payment over two orders as one row", async () => {
    await createSampleOrder(business);
    await recordCustomerPayment(business.owner, {
      customerId: order.customerId,
      amountPaise: 30000,
      method: "cash",
    });

    expect((await getRegister(business.owner)).rows).toMatchObject([
      { amountPaise: 30000, cashPaise: 30000, groupSize: 2, invoiceNos: ["KL-MG-1", "KL-MG-2"] },
    ]);
  });

  it("should show a voided payment once, with its reason, and count it in no total", async () => {
    const { paymentId } = await payOrder(business, order, 10000);
    await voidPayment(business.owner, { paymentId, reason: REASON });

    expect(await getRegister(business.owner)).toMatchObject({
      cashInPaise: 0,
      cashOutPaise: 0,
      rows: [
        {
          status: "voided",
          changeReason: REASON,
          changedByName: "Sunil",
          cashBalancePaise: 200000,
        },
      ],
    });
  });

  it("should show a corrected expense and then its replacement", async () => {
    const { sourceId } = await addExpense(business);
    await correctExpense(
      business.owner,
      buildExpenseInput(business, { expenseId: sourceId, amountPaise: 5000, reason: REASON }),
    );

    expect(await getRegister(business.owner)).toMatchObject({
      cashOutPaise: 5000,
      rows: [
        { status: "corrected", cashPaise: -50000 },
        { status: "current", cashPaise: -5000 },
      ],
    });
  });

  it("should put a backdated expense on its date and carry it into the next opening", async () => {
    await addExpense(business, { businessDate: "2027-01-07" });

    expect(await getRegister(business.owner, { businessDate: "2027-01-07" })).toMatchObject({
      cashOutPaise: 50000,
      closingCashPaise: 150000,
    });
    expect(await getRegister(business.owner)).toMatchObject({ openingCashPaise: 150000, rows: [] });
  });

  it("should leave out invoices, write-offs and the money of other stores", async () => {
    await writeOffBalance(business.owner, { ...order, reason: REASON });
    await addExpense(business, {}, await addSecondStore(business));

    expect((await getRegister(business.owner)).rows).toEqual([]);
  });
});

describe("getMoneyBalances", () => {
  it("should give each store its own cash and all stores one bank", async () => {
    const { storeId } = await addSecondStore(business);
    await addTransfer(business);
    await addTransfer(business, { storeId, kind: "bank_to_cash", amountPaise: 30000 });

    expect(await getMoneyBalances(business.owner)).toMatchObject({
      bankPaise: 70000,
      cashPaise: 130000,
      stores: [
        { name: "MG Road", cashPaise: 100000 },
        { name: "Indiranagar", cashPaise: 30000 },
      ],
    });
  });
});
