import { updateBusiness } from "../../../src/services/business/updateBusiness";
import { createCustomer } from "../../../src/services/customers/saveCustomer";
import { cancelOrder, correctInvoice } from "../../../src/services/orders/amendOrder";
import { voidPayment, writeOffBalance } from "../../../src/services/payments/amendPayments";
import {
  buildLine,
  buildOrderInput,
  createSampleOrder,
  packOrder,
  payOrder,
  readBalance,
  readGarments,
  selectRows,
} from "../../support/builders";
import { createTestBusiness } from "../../support/createTestBusiness";

const ENTRIES = "SELECT business_date, sign FROM journal_entries ORDER BY created_at, sign";
const CREDIT_NOTES = `SELECT credit_note_no, credit_note_date FROM document_revisions
  WHERE credit_note_no IS NOT NULL ORDER BY credit_note_no`;

let business;
let order;

beforeEach(async () => {
  business = await createTestBusiness();
  order = await createSampleOrder(business);
});

const correctOrder = (overrides, { orderId } = order) =>
  correctInvoice(business.owner, {
    ...buildOrderInput(business, overrides),
    orderId,
    reason: "Wrong price",
  });

const cancelSampleOrder = ({ orderId } = order) =>
  cancelOrder(business.owner, { orderId, reason: "Customer changed their mind" });

describe("correctInvoice", () => {
  it("should keep the number and date in the month of the invoice", async () => {
    business.clock.set("2027-01-31T23:50:00+05:30");

    expect(await correctOrder({ discountPaise: 0 })).toMatchObject({
      invoiceNo: "KL-MG-1",
      invoiceDate: "2027-01-07",
      totalPaise: 23600,
    });
  });

  it("should issue a credit note and a new number in a later month", async () => {
    business.clock.set("2027-02-01T00:10:00+05:30");

    const corrected = await correctOrder({ discountPaise: 0 });

    expect(corrected).toMatchObject({ invoiceNo: "KL-MG-2", invoiceDate: "2027-02-01" });
    expect(await selectRows(business, CREDIT_NOTES)).toEqual([
      { creditNoteNo: "CN-MG-1", creditNoteDate: "2027-02-01" },
    ]);
  });

  it("should post nothing to a month that has ended", async () => {
    business.clock.set("2027-02-01T10:00:00+05:30");

    await correctOrder({ discountPaise: 0 });

    expect(await selectRows(business, ENTRIES)).toEqual([
      { businessDate: "2027-01-07", sign: 1 },
      { businessDate: "2027-02-01", sign: -1 },
      { businessDate: "2027-02-01", sign: 1 },
    ]);
  });

  it("should take effect when the clock has been set back", async () => {
    business.clock.set("2027-01-07T08:00:00+05:30");

    await correctOrder({ discountPaise: 0 });

    expect(await readBalance(business, "receivables")).toBe(23600);
  });

  it("should keep the tax rate at which the invoice was issued", async () => {
    await updateBusiness(business.owner, { taxRateBasisPoints: 500 });

    expect((await correctOrder()).totalPaise).toBe(21240);
  });

  it("should keep the stage of a garment that stays", async () => {
    await packOrder(business, order);
    const tagCodes = [order.tagCodes[1], "7KQ4M2XD"];

    await correctOrder({ lines: [buildLine(business, { quantity: 2, tagCodes })] });

    expect(await readGarments(business, order.orderId)).toEqual([
      { tagCode: tagCodes[0], stage: "packed" },
      { tagCode: "7KQ4M2XD", stage: "received" },
    ]);
  });

  it("should delete the photos of removed garments only", async () => {
    const { files } = business.owner;
    const tagCodes = ["KEPT2222", "REM2VED2"];
    const photos = tagCodes.map((tagCode) => ({ id: tagCode, tagCode, kind: "tear", takenAt: 0 }));
    for (const { id } of photos) await files.writeBytes(`photos/${id}.jpg`, new Uint8Array(1));
    const lines = [buildLine(business, { quantity: 2, tagCodes })];
    const photographedOrder = await createSampleOrder(business, { lines, photos });

    await correctOrder({ lines: [buildLine(business, { tagCodes })] }, photographedOrder);

    expect(await files.list("photos")).toEqual(["KEPT2222.jpg"]);
  });

  it("should move the order and its payments to another customer", async () => {
    await payOrder(business, order, 10000);
    const { id } = await createCustomer(business.owner, { name: "Meera", phone: "9000000003" });

    expect(await correctOrder({ customerId: id })).toMatchObject({
      customerId: id,
      balancePaise: 11240,
    });
  });

  it("should show what was paid beyond the new total as refund due", async () => {
    await payOrder(business, order, 21240);

    expect((await correctOrder({ discountPaise: 10000 })).refundDuePaise).toBe(9440);
  });

  it("should undo rounding that the new total does not need", async () => {
    await payOrder(business, order, 21240, { isRounded: true });

    expect(await correctOrder({ discountPaise: 2017 })).toMatchObject({
      totalPaise: 21220,
      roundOffPaise: 20,
      balancePaise: 0,
    });
  });

  it("should owe exactly the new total once the rounded payment is voided", async () => {
    const { paymentId } = await payOrder(business, order, 21240, { isRounded: true });
    await correctOrder({ discountPaise: 2017 });

    await voidPayment(business.owner, { paymentId, reason: "Entered by mistake" });

    expect(await readBalance(business, "receivables")).toBe(21220);
  });

  it("should refuse a cancelled order", async () => {
    await cancelSampleOrder();

    await expect(correctOrder()).rejects.toThrow("ORDER_CANCELLED");
  });
});

describe("cancelOrder", () => {
  it("should reverse the posting on the day of the cancellation", async () => {
    business.clock.set("2027-01-09T10:00:00+05:30");

    await cancelSampleOrder();

    expect(await selectRows(business, ENTRIES)).toEqual([
      { businessDate: "2027-01-07", sign: 1 },
      { businessDate: "2027-01-09", sign: -1 },
    ]);
  });

  it("should number credit notes consecutively", async () => {
    await cancelSampleOrder();
    await cancelSampleOrder(await createSampleOrder(business));

    const creditNotes = await selectRows(business, CREDIT_NOTES);

    expect(creditNotes.map((note) => note.creditNoteNo)).toEqual(["CN-MG-1", "CN-MG-2"]);
  });

  it("should keep the garments, so their tags still scan", async () => {
    await cancelSampleOrder();

    expect(await readGarments(business, order.orderId)).toHaveLength(2);
  });

  it("should owe back only the cash received for a rounded payment", async () => {
    await payOrder(business, order, 21240, { isRounded: true });

    expect((await cancelSampleOrder()).refundDuePaise).toBe(21200);
  });

  it("should owe nothing back for a balance that was written off", async () => {
    await writeOffBalance(business.owner, { orderId: order.orderId, reason: "Moved away" });

    expect(await cancelSampleOrder()).toMatchObject({ balancePaise: 0, refundDuePaise: 0 });
  });

  it("should require a reason", async () => {
    await expect(
      cancelOrder(business.owner, { orderId: order.orderId, reason: " " }),
    ).rejects.toThrow("REASON_REQUIRED");
  });
});
