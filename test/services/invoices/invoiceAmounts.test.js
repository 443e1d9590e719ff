import { updateBusiness } from "../../../src/services/business/updateBusiness";
import { createCustomer } from "../../../src/services/customers/saveCustomer";
import { getInvoiceContent } from "../../../src/services/invoices/invoiceContent";
import { cancelOrder } from "../../../src/services/orders/amendOrder";
import {
  refundOrder,
  voidPayment,
  writeOffBalance,
} from "../../../src/services/payments/amendPayments";
import { buildLine, createSampleOrder, payOrder } from "../../support/builders";
import {
  createTestBusiness,
  OTHER_STATE_BUYER_GSTIN,
  SELLER_GSTIN,
} from "../../support/createTestBusiness";

const CHANDIGARH_GSTIN = "04AAAAA0000A1ZA";
const reason = "Entered by mistake";

const listRows = async (business, { orderId }) => {
  const { amountRows } = await getInvoiceContent(business.owner, { orderId });
  return amountRows.map(({ label, value }) => `${label}: ${value}`);
};

describe("an invoice's tax rows", () => {
  it("should show one tax line without a GSTIN", async () => {
    const business = await createTestBusiness();

    expect(await listRows(business, await createSampleOrder(business))).toEqual([
      "Subtotal: 200.00",
      "Discount: −20.00",
      "Tax 18%: 32.40",
      "Total: ₹212.40",
      "Balance due: ₹212.40",
    ]);
  });

  it("should give the odd paisa of a tax invoice to CGST", async () => {
    const business = await createTestBusiness({ gstin: SELLER_GSTIN });
    const lines = [buildLine(business, { service: "By kg", quantity: 4.5, unitPricePaise: 7900 })];

    expect(await listRows(business, await createSampleOrder(business, { lines }))).toEqual([
      "Taxable value: 355.50",
      "GST 18%: 63.99",
      "CGST 9%: 32.00",
      "SGST 9%: 31.99",
      "Total: ₹419.49",
      "Balance due: ₹419.49",
    ]);
  });

  it("should show IGST for a buyer registered in another state", async () => {
    const business = await createTestBusiness({ gstin: SELLER_GSTIN });
    const buyer = { name: "Hotel", phone: "9000000001", gstin: OTHER_STATE_BUYER_GSTIN };
    const { id: customerId } = await createCustomer(business.owner, buyer);

    const rows = await listRows(business, await createSampleOrder(business, { customerId }));

    expect(rows.slice(2, 6)).toEqual([
      "Taxable value: 180.00",
      "GST 18%: 32.40",
      "IGST 18%: 32.40",
      "Total: ₹212.40",
    ]);
  });

  it("should show UTGST in a union territory without a legislature", async () => {
    const business = await createTestBusiness({ gstin: CHANDIGARH_GSTIN, taxRateBasisPoints: 500 });

    expect(await listRows(business, await createSampleOrder(business))).toContain(
      "UTGST 2.5%: 4.50",
    );
  });

  it("should show no tax on a bill of supply", async () => {
    const business = await createTestBusiness({ gstin: SELLER_GSTIN });
    await updateBusiness(business.owner, { isComposition: true });

    expect(await listRows(business, await createSampleOrder(business))).toEqual([
      "Subtotal: 200.00",
      "Discount: −20.00",
      "Total: ₹180.00",
      "Balance due: ₹180.00",
    ]);
  });
});

describe("the rows below an invoice's total", () => {
  let business, order;
  const listSettlementRows = async () => (await listRows(business, order)).slice(4);

  beforeEach(async () => {
    business = await createTestBusiness();
    order = await createSampleOrder(business);
  });

  it("should sum several payments and list each", async () => {
    await payOrder(business, order, 10000);
    business.clock.set("2027-01-08T10:00:00+05:30");
    await payOrder(business, order, 5000, { method: "upi" });

    expect(await listSettlementRows()).toEqual([
      "Paid: ₹150.00",
      "Cash, 7 Jan: 100.00",
      "UPI, 8 Jan: 50.00",
      "Balance due: ₹62.40",
    ]);
  });

  it("should leave out a voided payment", async () => {
    const { paymentId } = await payOrder(business, order, 10000);
    await voidPayment(business.owner, { paymentId, reason });

    expect(await listSettlementRows()).toEqual(["Balance due: ₹212.40"]);
  });

  it("should show rounding apart from the money paid", async () => {
    await payOrder(business, order, 21240, { isRounded: true });

    expect(await listSettlementRows()).toEqual([
      "Round off: −0.40",
      "Paid, cash: 212.00",
      "Balance due: ₹0.00",
    ]);
  });

  it("should not show a write-off as paid", async () => {
    await writeOffBalance(business.owner, { orderId: order.orderId, reason });

    expect(await listSettlementRows()).toEqual(["Written off: 212.40", "Balance due: ₹0.00"]);
  });

  it("should show the money received on a cancelled order as a refund due", async () => {
    await payOrder(business, order, 21240, { isRounded: true });
    await cancelOrder(business.owner, { orderId: order.orderId, reason });

    expect(await listSettlementRows()).toEqual([
      "Credit note CN-MG-1: −212.40",
      "Paid, cash: 212.00",
      "Refund due: ₹212.00",
    ]);
  });

  it("should show a refund", async () => {
    await payOrder(business, order, 10000);
    await cancelOrder(business.owner, { orderId: order.orderId, reason });
    await refundOrder(business.owner, { orderId: order.orderId, method: "upi", reason });

    expect((await listSettlementRows()).slice(1)).toEqual([
      "Paid, cash: 100.00",
      "Refunded, UPI: −100.00",
      "Balance due: ₹0.00",
    ]);
  });
});
