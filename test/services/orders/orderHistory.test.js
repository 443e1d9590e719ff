import { deliverGarments } from "../../../src/services/garments/deliverGarments";
import { moveGarments, stepGarmentBack } from "../../../src/services/garments/moveGarments";
import { cancelOrder, correctInvoice } from "../../../src/services/orders/amendOrder";
import { listOrderHistory } from "../../../src/services/orders/orderHistory";
import {
  refundOrder,
  voidPayment,
  writeOffBalance,
} from "../../../src/services/payments/amendPayments";
import { MINUTE_MS } from "../../../src/utils/dates";
import { buildOrderInput, createSampleOrder, packOrder, payOrder } from "../../support/builders";
import { createTestBusiness } from "../../support/createTestBusiness";

describe("listOrderHistory", () => {
  let business;
  let order;
  let orderId;

  const runLater = (service, context, input) => {
    business.clock.advance(MINUTE_MS);
    return service(context, { orderId, ...input });
  };
  const addApproval = (context) => ({ ...context, approverId: business.owner.staffId });

  beforeEach(async () => {
    business = await createTestBusiness();
    order = await createSampleOrder(business, {}, business.counter);
    orderId = order.orderId;
  });

  it("should name who voided a payment, who approved it and why", async () => {
    const { paymentId } = await payOrder(business, order, 10000);
    await runLater(voidPayment, addApproval(business.counter), {
      paymentId,
      reason: "Wrong order",
    });

    expect(await listOrderHistory(business.owner, { orderId })).toMatchObject([
      {
        kind: "payment_voided",
        amountPaise: 10000,
        staffName: "Pooja",
        approverName: "Sunil",
        reason: "Wrong order",
      },
      { kind: "payment", method: "cash", amountPaise: 10000, staffName: "Sunil" },
      { kind: "created", invoiceNo: "KL-MG-1", amountPaise: 21240, staffName: "Pooja" },
    ]);
  });

  it("should list a correction, a cancellation and its refund, newest first", async () => {
    const { owner } = business;
    await payOrder(business, order, 10000);
    await runLater(
      correctInvoice,
      owner,
      buildOrderInput(business, { discountPaise: 0, reason: "No discount" }),
    );
    await runLater(cancelOrder, owner, { reason: "Duplicate" });
    await runLater(refundOrder, owner, { method: "upi", reason: "Cancelled" });

    expect(await listOrderHistory(owner, { orderId })).toMatchObject([
      { kind: "refund", method: "upi", amountPaise: 10000 },
      { kind: "cancelled", creditNoteNo: "CN-MG-1", reason: "Duplicate" },
      { kind: "corrected", amountPaise: 23600, reason: "No discount" },
      { kind: "payment" },
      { kind: "created" },
    ]);
  });

  it("should show what was left owing at delivery and then written off", async () => {
    await packOrder(business, order);
    await runLater(deliverGarments, business.counter);
    await runLater(writeOffBalance, business.owner, { reason: "Moved away" });

    expect((await listOrderHistory(business.owner, { orderId })).slice(0, 2)).toMatchObject([
      { kind: "write_off", amountPaise: 21240, reason: "Moved away" },
      { kind: "stage", stage: "delivered", tagCount: 2, owedPaise: 21240 },
    ]);
  });

  it("should give workshop staff the stages without any amount", async () => {
    await payOrder(business, order, 10000);
    await packOrder(business, order);
    await runLater(deliverGarments, business.counter);

    const entries = await listOrderHistory(business.workshop, { orderId });

    expect(entries.map((entry) => entry.stage)).toEqual([
      "delivered",
      "packed",
      "pressed",
      "washed",
      "received",
    ]);
    expect(JSON.stringify(entries)).not.toMatch(/Paise":\d/);
  });

  it("should limit a garment's history to its own stages and steps back", async () => {
    const [tagCode, otherTagCode] = order.tagCodes;
    await runLater(moveGarments, business.workshop, { stage: "washed" });
    await runLater(moveGarments, business.workshop, { stage: "pressed", tagCodes: [otherTagCode] });
    await runLater(stepGarmentBack, addApproval(business.workshop), {
      tagCode,
      reason: "Stain left",
    });

    expect(await listOrderHistory(business.owner, { orderId, tagCode })).toMatchObject([
      { kind: "step_back", stage: "received", approverName: "Sunil", reason: "Stain left" },
      { kind: "stage", stage: "washed", staffName: "Raju" },
      { kind: "stage", stage: "received", staffName: "Pooja" },
    ]);
  });

  it("should refuse a caller who is not signed in", async () => {
    await expect(
      listOrderHistory({ ...business.owner, staffId: null }, { orderId }),
    ).rejects.toThrow("PERMISSION_DENIED");
  });
});
