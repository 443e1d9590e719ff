import { getCustomerStatement } from "../../../src/services/customers/customerStatement";
import { setOpeningBalance } from "../../../src/services/customers/openingBalances";
import { cancelOrder, correctInvoice } from "../../../src/services/orders/amendOrder";
import {
  refundOrder,
  voidPayment,
  writeOffBalance,
} from "../../../src/services/payments/amendPayments";
import { recordCustomerPayment } from "../../../src/services/payments/recordPayment";
import { DAY_MS, MINUTE_MS } from "../../../src/utils/dates";
import { buildOrderInput, createSampleOrder, payOrder, readBalance } from "../../support/builders";
import { REASON } from "../../support/cashBuilders";
import { createTestBusiness } from "../../support/createTestBusiness";

let business;
let customerId;

const setOldDues = (amountPaise) => setOpeningBalance(business.owner, { customerId, amountPaise });

beforeEach(async () => {
  business = await createTestBusiness();
  customerId = business.customer.id;
});

describe("getCustomerStatement", () => {
  let order;

  const listLines = async () => {
    const { rows } = await getCustomerStatement(business.counter, { customerId });
    return rows.map((row) => [row.kind, row.numbers.join(), row.amountPaise, row.balancePaise]);
  };
  const removeDiscount = () =>
    correctInvoice(business.owner, buildOrderInput(business, { ...order, discountPaise: 0 }));

  beforeEach(async () => {
    order = { orderId: (await createSampleOrder(business)).orderId, reason: REASON };
    business.clock.advance(MINUTE_MS);
  });

  it("should show one payment over two orders as one row", async () => {
    await createSampleOrder(business);
    await recordCustomerPayment(business.owner, { customerId, amountPaise: 30000, method: "upi" });

    expect(await listLines()).toEqual([
      ["invoice", "KL-MG-1", 21240, 21240],
      ["invoice", "KL-MG-2", 21240, 42480],
      ["payment", "KL-MG-1,KL-MG-2", -30000, 12480],
    ]);
  });

  it("should show old dues and a write-off, and leave out a voided payment", async () => {
    await setOldDues(50000);
    await voidPayment(business.owner, {
      ...(await payOrder(business, order, 10000)),
      reason: REASON,
    });
    await writeOffBalance(business.owner, order);

    expect(await listLines()).toEqual([
      ["invoice", "KL-MG-1", 21240, 21240],
      ["opening_balance", "", 50000, 71240],
      ["write_off", "KL-MG-1", -21240, 50000],
    ]);
  });

  it("should show rounding apart from the cash received", async () => {
    await payOrder(business, order, 21240, { isRounded: true });

    expect((await listLines()).slice(1)).toEqual([
      ["payment", "KL-MG-1", -21200, 40],
      ["round_off", "KL-MG-1", -40, 0],
    ]);
  });

  it("should end at the refund due when an order paid with rounding is cancelled", async () => {
    await payOrder(business, order, 21240, { isRounded: true });
    business.clock.advance(MINUTE_MS);
    await cancelOrder(business.owner, order);

    expect((await listLines()).pop()).toEqual(["credit_note", "CN-MG-1", -21240, -21200]);
  });

  it("should return to zero after a refund", async () => {
    await payOrder(business, order, 10000);
    await cancelOrder(business.owner, order);
    await refundOrder(business.owner, { ...order, method: "cash" });

    expect((await listLines()).pop()).toEqual(["refund", "KL-MG-1", 10000, 0]);
  });

  it("should show only the result of a correction in the same month", async () => {
    await removeDiscount();

    expect(await listLines()).toEqual([["invoice", "KL-MG-1", 23600, 23600]]);
  });

  it("should keep a corrected invoice ahead of the payments made before the correction", async () => {
    await payOrder(business, order, 10000);
    business.clock.advance(MINUTE_MS);
    await removeDiscount();

    expect((await listLines()).map(([kind]) => kind)).toEqual(["invoice", "payment"]);
  });

  it("should show the credit note and the new invoice of a correction in a later month", async () => {
    business.clock.advance(30 * DAY_MS);
    await removeDiscount();

    expect(await listLines()).toEqual([
      ["invoice", "KL-MG-1", 21240, 21240],
      ["credit_note", "CN-MG-1", -21240, 0],
      ["invoice", "KL-MG-2", 23600, 23600],
    ]);
  });

  it("should bring the earlier balance forward into a period", async () => {
    for (const amountPaise of [10000, 5000]) {
      business.clock.advance(DAY_MS);
      await payOrder(business, order, amountPaise);
    }

    const period = { fromDate: "2027-01-08", toDate: "2027-01-08" };
    expect(await getCustomerStatement(business.owner, { customerId, ...period })).toMatchObject({
      openingPaise: 21240,
      chargedPaise: 0,
      creditedPaise: 10000,
      closingPaise: 11240,
      rows: [{ balancePaise: 11240 }],
    });
  });
});

describe("setOpeningBalance", () => {
  it("should raise Receivables without a sale or tax", async () => {
    await setOldDues(50000);

    expect(await readBalance(business, "receivables")).toBe(50000);
    expect(await readBalance(business, "ownerCapital")).toBe(-50000);
  });

  it("should replace the earlier amount, also after it was set to zero", async () => {
    for (const amountPaise of [50000, 0, 30000]) await setOldDues(amountPaise);

    expect(await readBalance(business, "receivables")).toBe(30000);
  });

  it("should refuse an amount below what has been paid", async () => {
    await payOrder(business, await setOldDues(50000), 20000);

    await expect(setOldDues(19999)).rejects.toMatchObject({
      code: "OPENING_BALANCE_BELOW_SETTLED",
    });
  });
});
