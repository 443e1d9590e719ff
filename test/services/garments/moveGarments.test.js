import { deliverGarments } from "../../../src/services/garments/deliverGarments";
import { moveGarments, stepGarmentBack } from "../../../src/services/garments/moveGarments";
import { cancelOrder } from "../../../src/services/orders/amendOrder";
import { createSampleOrder, packOrder, readGarments, selectRows } from "../../support/builders";
import { createTestBusiness } from "../../support/createTestBusiness";

let business;
let orderId;
let tagCodes;

beforeEach(async () => {
  business = await createTestBusiness();
  ({ orderId, tagCodes } = await createSampleOrder(business));
});

const moveTo = (stage, options) => moveGarments(business.workshop, { orderId, stage, ...options });
const readStages = async () => (await readGarments(business, orderId)).map(({ stage }) => stage);
const stepFirstGarmentBack = () =>
  stepGarmentBack(business.owner, { orderId, tagCode: tagCodes[0], reason: "Still stained" });

describe("moveGarments", () => {
  it("should move only the named garment", async () => {
    await moveTo("washed", { tagCodes: [tagCodes[1]] });

    expect(await readStages()).toEqual(["received", "washed"]);
  });

  it("should give the order the lowest stage of its garments", async () => {
    await moveTo("washed");

    expect((await moveTo("pressed", { tagCodes: [tagCodes[0]] })).stage).toBe("washed");
  });

  it("should name the missing stage when one is skipped", async () => {
    await expect(moveTo("packed")).rejects.toMatchObject({
      code: "STAGE_SKIPPED",
      parameters: { stage: "washed" },
    });
  });

  it("should record each skipped stage when asked to", async () => {
    await moveTo("pressed", { includesSkippedStages: true });

    expect(
      await selectRows(business, "SELECT stage FROM stage_events ORDER BY stage DESC"),
    ).toEqual([{ stage: "washed" }, { stage: "pressed" }]);
  });

  it("should refuse a repeat", async () => {
    await moveTo("washed");

    await expect(moveTo("washed")).rejects.toThrow("STAGE_ALREADY_REACHED");
  });

  it("should refuse Delivered", async () => {
    await packOrder(business, { orderId });

    await expect(moveTo("delivered")).rejects.toThrow("CHOICE_REQUIRED");
  });

  it("should refuse a tag of another order", async () => {
    const otherOrder = await createSampleOrder(business);

    await expect(moveTo("washed", { tagCodes: otherOrder.tagCodes })).rejects.toThrow(
      "TAG_NOT_FOUND",
    );
  });

  it("should refuse a cancelled order", async () => {
    await cancelOrder(business.owner, { orderId, reason: "Duplicate" });

    await expect(moveTo("washed")).rejects.toThrow("ORDER_CANCELLED");
  });
});

describe("stepGarmentBack", () => {
  it("should leave the garments that moved with it", async () => {
    await packOrder(business, { orderId });

    await stepFirstGarmentBack();

    expect(await readStages()).toEqual(["pressed", "packed"]);
  });

  it("should step back twice", async () => {
    await packOrder(business, { orderId });

    await stepFirstGarmentBack();
    await stepFirstGarmentBack();

    expect(await readStages()).toEqual(["washed", "packed"]);
  });

  it("should let the garment move forward again", async () => {
    await moveTo("washed");
    await stepFirstGarmentBack();

    await moveTo("washed");

    expect(await readStages()).toEqual(["washed", "washed"]);
  });

  it("should reopen a delivered order", async () => {
    await packOrder(business, { orderId });
    await deliverGarments(business.counter, { orderId });

    expect(await stepFirstGarmentBack()).toMatchObject({ status: "open", stage: "packed" });
  });

  it("should refuse a garment at Received", async () => {
    await expect(stepFirstGarmentBack()).rejects.toThrow("STAGE_IS_FIRST");
  });
});
