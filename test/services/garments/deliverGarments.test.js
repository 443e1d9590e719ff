import { deliverGarments } from "../../../src/services/garments/deliverGarments";
import { createSampleOrder, packOrder, selectRows } from "../../support/builders";
import { createTestBusiness } from "../../support/createTestBusiness";

describe("deliverGarments", () => {
  let business;
  let order;

  beforeEach(async () => {
    business = await createTestBusiness();
    order = await createSampleOrder(business);
  });

  const deliverTags = (tagCodes) =>
    deliverGarments(business.counter, { orderId: order.orderId, tagCodes });

  it("should count the garments that are not packed", async () => {
    await expect(deliverTags()).rejects.toMatchObject({
      code: "GARMENTS_NOT_PACKED",
      parameters: { count: 2 },
    });
  });

  describe("on a packed order", () => {
    beforeEach(() => packOrder(business, order));

    it("should keep the order open after a part delivery", async () => {
      expect((await deliverTags([order.tagCodes[0]])).status).toBe("open");
    });

    it("should deliver the order with its last garment", async () => {
      await deliverTags([order.tagCodes[0]]);

      expect((await deliverTags()).status).toBe("delivered");
    });

    it("should record the balance left owing", async () => {
      await deliverTags();

      const sql = "SELECT owed_paise FROM stage_events WHERE stage = 'delivered'";
      expect(await selectRows(business, sql)).toEqual([{ owedPaise: 21240 }]);
    });

    it("should refuse a second delivery", async () => {
      await deliverTags();

      await expect(deliverTags()).rejects.toThrow("STAGE_ALREADY_REACHED");
    });
  });
});
