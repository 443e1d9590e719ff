import { findTag, markScannedTag } from "../../../src/services/garments/scanTags";
import { cancelOrder } from "../../../src/services/orders/amendOrder";
import { addSecondStore, buildLine, createSampleOrder, readGarments } from "../../support/builders";
import { createTestBusiness } from "../../support/createTestBusiness";

const TAG_CODES = ["7KQ4M2XD", "7HT9C3WA"];

let business;
let order;

beforeEach(async () => {
  business = await createTestBusiness();
  const line = buildLine(business, { quantity: 2, note: "No bleach", tagCodes: TAG_CODES });
  order = await createSampleOrder(business, { lines: [line] });
});

describe("findTag", () => {
  it.each(["7KQ4M2XD", " 7kq4 m2xd\n", "7KQ4-M2XD"])("should find %j", async (code) => {
    expect(await findTag(business.workshop, { code })).toEqual({
      orderId: order.orderId,
      tagCode: "7KQ4M2XD",
    });
  });

  it("should find a tag of another store", async () => {
    const branch = await addSecondStore(business);

    expect((await findTag(branch, { code: "7KQ4M2XD" })).orderId).toBe(order.orderId);
  });

  it.each(["22222222", "", "upi://pay?pa=shop@bank"])("should refuse %j", async (code) => {
    await expect(findTag(business.owner, { code })).rejects.toThrow("TAG_NOT_FOUND");
  });
});

describe("markScannedTag", () => {
  const markTag = (stage, options) =>
    markScannedTag(business.workshop, { code: "7HT9C3WA", stage, ...options });
  const readStages = async () =>
    (await readGarments(business, order.orderId)).map((garment) => garment.stage);

  it("should move only the scanned garment and describe it", async () => {
    expect(await markTag("washed")).toMatchObject({
      outcome: "marked",
      garment: {
        garmentName: "Shirt",
        customerName: "Anita Rao",
        note: "No bleach",
        pieceNumber: 2,
        tagCount: 2,
      },
    });
    expect(await readStages()).toEqual(["received", "washed"]);
  });

  it("should return no amount and no phone number", async () => {
    expect(JSON.stringify(await markTag("washed"))).not.toMatch(/Paise|9876543210/);
  });

  it("should report a repeat", async () => {
    await markTag("washed");

    expect(await markTag("washed")).toMatchObject({
      outcome: "repeated",
      garment: { stage: "washed" },
    });
  });

  it("should change nothing for a skipped stage", async () => {
    expect((await markTag("pressed")).outcome).toBe("skipped");
    expect(await readStages()).toEqual(["received", "received"]);
  });

  it("should record the skipped stage when asked to", async () => {
    await markTag("pressed", { includesSkippedStages: true });

    expect(await readStages()).toEqual(["received", "pressed"]);
  });

  it("should change nothing on a cancelled order", async () => {
    await cancelOrder(business.owner, { orderId: order.orderId, reason: "Duplicate" });

    expect((await markTag("washed")).outcome).toBe("cancelled");
    expect(await readStages()).toEqual(["received", "received"]);
  });

  it("should report the order as packed only for its last piece", async () => {
    const first = await markTag("packed", { includesSkippedStages: true });
    const last = await markTag("packed", { includesSkippedStages: true, code: "7KQ4M2XD" });

    expect([first.isOrderPacked, last.isOrderPacked]).toEqual([false, true]);
  });

  it("should not deliver", async () => {
    await expect(markTag("delivered")).rejects.toThrow("CHOICE_REQUIRED");
  });

  it("should refuse a caller who is not signed in", async () => {
    const context = { ...business.owner, staffId: null };

    await expect(markScannedTag(context, { code: "7KQ4M2XD", stage: "washed" })).rejects.toThrow(
      "PERMISSION_DENIED",
    );
  });
});
