import { setOrderDueDate, setOrderRack } from "../../../src/services/orders/updateOrder";
import { createSampleOrder } from "../../support/builders";
import { createTestBusiness } from "../../support/createTestBusiness";

let counter;
let orderId;

beforeEach(async () => {
  const business = await createTestBusiness();
  ({ counter } = business);
  ({ orderId } = await createSampleOrder(business));
});

describe("setOrderDueDate", () => {
  it("should accept today", async () => {
    const order = await setOrderDueDate(counter, { orderId, dueDate: "2027-01-07" });

    expect(order.dueDate).toBe("2027-01-07");
  });

  it("should refuse yesterday", async () => {
    await expect(setOrderDueDate(counter, { orderId, dueDate: "2027-01-06" })).rejects.toThrow(
      "DUE_DATE_IN_PAST",
    );
  });
});

describe("setOrderRack", () => {
  it("should store 12 characters in upper case", async () => {
    const order = await setOrderRack(counter, { orderId, rack: " top shelf b4 " });

    expect(order.rack).toBe("TOP SHELF B4");
  });

  it("should refuse 13 characters", async () => {
    await expect(setOrderRack(counter, { orderId, rack: "top shelf b14" })).rejects.toThrow(
      "TEXT_TOO_LONG",
    );
  });
});
