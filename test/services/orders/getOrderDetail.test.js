import { cancelOrder } from "../../../src/services/orders/amendOrder";
import { getOrderDetail } from "../../../src/services/orders/getOrderDetail";
import { voidPayment } from "../../../src/services/payments/amendPayments";
import { recordCustomerPayment } from "../../../src/services/payments/recordPayment";
import { updateStaff } from "../../../src/services/staff/staff";
import { addSecondStore, buildLine, createSampleOrder, payOrder } from "../../support/builders";
import { createTestBusiness } from "../../support/createTestBusiness";

const ADVANCE = { amountPaise: 10000, method: "upi" };

describe("getOrderDetail", () => {
  let business;

  beforeEach(async () => {
    business = await createTestBusiness();
  });

  it("should list garments in invoice order with their notes and photos", async () => {
    const order = await createSampleOrder(business, {
      lines: [
        buildLine(business, { garment: "Saree", note: "Silk", tagCodes: ["ZZZZ2222"] }),
        buildLine(business, { service: "By kg", quantity: 4.5, pieceCount: 12 }),
      ],
      photos: [{ id: "photo-1", tagCode: "ZZZZ2222", kind: "stain", note: "Border", takenAt: 1 }],
    });

    expect((await getOrderDetail(business.owner, order)).garments).toMatchObject([
      {
        pieceNumber: 1,
        garmentName: "Saree",
        note: "Silk",
        isBag: false,
        photos: [{ note: "Border" }],
      },
      { pieceNumber: 2, serviceName: "By kg", linePieceCount: 12, isBag: true, photos: [] },
    ]);
  });

  it("should leave voided payments out", async () => {
    const order = await createSampleOrder(business, { advance: ADVANCE });
    const { paymentId } = await payOrder(business, order, 5000);
    await voidPayment(business.owner, { paymentId, reason: "Wrong order" });

    expect(await getOrderDetail(business.counter, order)).toMatchObject({
      balancePaise: 11240,
      payments: [
        { method: "upi", isAdvance: true, balanceChangePaise: -10000, staffName: "Sunil" },
      ],
    });
  });

  it("should give the whole amount of a payment over several orders", async () => {
    const order = await createSampleOrder(business);
    await createSampleOrder(business);
    const payment = { customerId: business.customer.id, amountPaise: 30000, method: "cash" };
    await recordCustomerPayment(business.owner, payment);

    expect((await getOrderDetail(business.owner, order)).payments).toMatchObject([
      { amountPaise: 21240, groupAmountPaise: 30000 },
    ]);
  });

  it("should give workshop staff no amount and no phone number", async () => {
    const order = await createSampleOrder(business, { advance: ADVANCE });

    const detail = await getOrderDetail(business.workshop, order);

    expect(detail.customerName).toBe("Anita Rao");
    expect(JSON.stringify(detail)).not.toMatch(/Paise|9876543210/);
  });

  it("should refuse a caller who is not signed in", async () => {
    const order = await createSampleOrder(business);

    await expect(getOrderDetail({ ...business.owner, staffId: null }, order)).rejects.toThrow(
      "PERMISSION_DENIED",
    );
  });

  it("should refuse an unknown order", async () => {
    await expect(getOrderDetail(business.owner, { orderId: "x" })).rejects.toThrow(
      "ORDER_NOT_FOUND",
    );
  });

  describe("actions", () => {
    const listActions = async (context, order) => {
      const { actions } = await getOrderDetail(context, order);
      return Object.keys(actions).filter((name) => actions[name]);
    };

    it("should offer workshop staff only tracking", async () => {
      const order = await createSampleOrder(business, { advance: ADVANCE });

      expect(await listActions(business.workshop, order)).toEqual(["canTrack"]);
    });

    it("should offer counter staff only tracking on another store's order", async () => {
      const { owner, counter, storeId } = business;
      const order = await createSampleOrder(business, {}, await addSecondStore(business));
      await updateStaff(owner, {
        staffId: counter.staffId,
        name: "Pooja",
        role: "counter",
        storeId,
      });

      expect(await listActions(counter, order)).toEqual(["canTrack"]);
    });

    it("should offer delivery but no payment outside the active store", async () => {
      const order = await createSampleOrder(business, {}, await addSecondStore(business));

      expect((await getOrderDetail(business.owner, order)).actions).toMatchObject({
        canDeliver: true,
        canTakePayment: false,
      });
    });

    it("should offer only a refund or a void on a cancelled order", async () => {
      const order = await createSampleOrder(business, { advance: ADVANCE });
      await cancelOrder(business.owner, { ...order, reason: "Duplicate" });

      expect(await listActions(business.counter, order)).toEqual(["canRefund", "canVoidPayment"]);
    });
  });
});
