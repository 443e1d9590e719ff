import { getCatalog, getListPrice } from "../../../src/services/catalog/getCatalog";
import { calculateRaisedPrice, raisePrices, setPrices } from "../../../src/services/catalog/prices";
import { buildLine, createSampleOrder } from "../../support/builders";
import { createTestBusiness } from "../../support/createTestBusiness";

describe("calculateRaisedPrice", () => {
  it.each([
    [9000, 1000, 100, 9900],
    [1500, 1000, 100, 1700],
    [9000, 1000, 500, 10000],
    [1200, 200, 1000, 1200],
    [0, 1000, 100, 0],
  ])(
    "should raise %i paise by %i basis points, in steps of %i, to %i",
    (pricePaise, raiseBasisPoints, roundingStepPaise, expected) => {
      expect(calculateRaisedPrice(pricePaise, { raiseBasisPoints, roundingStepPaise })).toBe(
        expected,
      );
    },
  );
});

describe("price list", () => {
  let business;
  beforeEach(async () => {
    business = await createTestBusiness({ taxRateBasisPoints: 0 });
  });

  const setPrice = (service, garment, pricePaise) =>
    setPrices(business.owner, {
      prices: [
        {
          serviceId: business.serviceIds[service],
          garmentTypeId: business.garmentTypeIds[garment] ?? null,
          pricePaise,
        },
      ],
    });
  const readPrice = async (service, garment) =>
    getListPrice(
      await getCatalog(business.owner),
      business.serviceIds[service],
      business.garmentTypeIds[garment],
    );

  it("should charge an edited price on the next order", async () => {
    await setPrice("Dry clean", "Shirt", 9550);
    expect((await createSampleOrder(business, { lines: [buildLine(business)] })).totalPaise).toBe(
      9550,
    );
  });

  it("should give a garment whose price is cleared the service's default", async () => {
    await setPrice("Dry clean", null, 13000);
    await setPrice("Dry clean", "Shirt", null);
    expect(await readPrice("Dry clean", "Shirt")).toBe(13000);
  });

  it.each([0, 999_999_999])("should set a cleared price to %i paise", async (pricePaise) => {
    await setPrice("Dry clean", "Shirt", null);
    await setPrice("Dry clean", "Shirt", pricePaise);
    expect(await readPrice("Dry clean", "Shirt")).toBe(pricePaise);
  });

  it("should refuse a price above the limit", async () => {
    await expect(setPrice("Press", "Shirt", 1_000_000_000)).rejects.toMatchObject({
      code: "AMOUNT_TOO_LARGE",
    });
  });

  it("should raise garment prices and default prices", async () => {
    await raisePrices(business.owner, { raiseBasisPoints: 1000 });
    expect([await readPrice("Dry clean", "Saree"), await readPrice("By kg")]).toEqual([
      27500, 8700,
    ]);
  });

  it("should raise only the chosen service", async () => {
    await raisePrices(business.owner, {
      raiseBasisPoints: 1000,
      serviceId: business.serviceIds.Press,
    });
    expect([await readPrice("Press", "Saree"), await readPrice("Dry clean", "Saree")]).toEqual([
      6600, 25000,
    ]);
  });

  it("should raise nothing when one price would pass the limit", async () => {
    await setPrice("Dyeing", "Carpet", 999_999_999);
    await expect(raisePrices(business.owner, { raiseBasisPoints: 100 })).rejects.toMatchObject({
      code: "AMOUNT_TOO_LARGE",
    });
    expect(await readPrice("By kg")).toBe(7900);
  });

  it.each([
    [0, "RAISE_ZERO"],
    [10001, "RATE_OUT_OF_RANGE"],
  ])("should refuse a raise of %i basis points", async (raiseBasisPoints, code) => {
    await expect(raisePrices(business.owner, { raiseBasisPoints })).rejects.toMatchObject({ code });
  });
});
