import { cancelOrder } from "../../../src/services/orders/amendOrder";
import {
  refundOrder,
  voidPayment,
  writeOffBalance,
} from "../../../src/services/payments/amendPayments";
import { recordCustomerPayment } from "../../../src/services/payments/recordPayment";
import {
  createSampleOrder,
  payOrder,
  readBalance,
  readSummary,
  selectRows,
} from "../../support/builders";
import { createTestBusiness } from "../../support/createTestBusiness";

const reason = "Entered by mistake";

let business;
let order;
let orderId;

beforeEach(async () => {
  business = await createTestBusiness();
  order = await createSampleOrder(business);
  ({ orderId } = order);
});

const cancelAndRefund = async (amountPaise) => {
  await cancelOrder(business.owner, { orderId, reason });
  return refundOrder(business.owner, { orderId, method: "cash", reason, amountPaise });
};

describe("refundOrder", () => {
  const NONZERO_ACCOUNTS =
    "SELECT account_id FROM account_totals WHERE debit_paise <> credit_paise";

  it("should bring every account back to zero", async () => {
    await payOrder(business, order, 10000);

    await cancelAndRefund();

    expect(await selectRows(business, NONZERO_ACCOUNTS)).toEqual([]);
  });

  it("should undo the rounding with a full refund", async () => {
    await payOrder(business, order, 21240, { isRounded: true });

    await cancelAndRefund();

    expect(await selectRows(business, NONZERO_ACCOUNTS)).toEqual([]);
  });

  it("should leave the rest due after a part refund", async () => {
    await payOrder(business, order, 10000);

    expect((await cancelAndRefund(4000)).refundDuePaise).toBe(6000);
  });

  it("should refuse more than is due", async () => {
    await payOrder(business, order, 10000);

    await expect(cancelAndRefund(10001)).rejects.toThrow("REFUND_EXCEEDS_DUE");
  });

  it("should refuse an order that was never paid", async () => {
    await expect(cancelAndRefund()).rejects.toThrow("NO_REFUND_DUE");
  });
});

describe("writeOffBalance", () => {
  it("should move the balance to Bad debts without counting it as paid", async () => {
    await payOrder(business, order, 10000);

    const writtenOffOrder = await writeOffBalance(business.owner, { orderId, reason });

    expect(writtenOffOrder).toMatchObject({ paidPaise: 10000, balancePaise: 0 });
    expect(await readBalance(business, "badDebts")).toBe(11240);
  });

  it("should refuse a paid order", async () => {
    await payOrder(business, order, 21240);

    await expect(writeOffBalance(business.owner, { orderId, reason })).rejects.toThrow(
      "NOTHING_OWED",
    );
  });
});

describe("voidPayment", () => {
  it("should restore the balance", async () => {
    const { paymentId } = await payOrder(business, order, 10000);

    await voidPayment(business.owner, { paymentId, reason });

    expect((await readSummary(business, orderId)).balancePaise).toBe(21240);
  });

  it("should keep the entry beside its reversal", async () => {
    const { paymentId } = await payOrder(business, order, 10000);

    await voidPayment(business.owner, { paymentId, reason });

    const sql = "SELECT sign FROM journal_entries WHERE source_id = ? ORDER BY created_at";
    expect(await selectRows(business, sql, [paymentId])).toEqual([{ sign: 1 }, { sign: -1 }]);
  });

  it("should void a payment over several orders as one", async () => {
    await createSampleOrder(business);
    const input = { customerId: business.customer.id, amountPaise: 30000, method: "cash" };
    const { paymentId } = await recordCustomerPayment(business.owner, input);

    await voidPayment(business.owner, { paymentId, reason });

    expect(await readBalance(business, "receivables")).toBe(42480);
  });

  it("should refuse a payment that is already void", async () => {
    const { paymentId } = await payOrder(business, order, 10000);
    await voidPayment(business.owner, { paymentId, reason });

    await expect(voidPayment(business.owner, { paymentId, reason })).rejects.toThrow(
      "DOCUMENT_VOID",
    );
  });

  it("should refuse a payment that has been refunded", async () => {
    const { paymentId } = await payOrder(business, order, 10000);
    await cancelAndRefund();

    await expect(voidPayment(business.owner, { paymentId, reason })).rejects.toThrow(
      "PAYMENT_ALREADY_REFUNDED",
    );
  });
});
