import { updateBusiness } from "../../../src/services/business/updateBusiness";
import { setPrices } from "../../../src/services/catalog/prices";
import { removeService } from "../../../src/services/catalog/services";
import {
  getCorrectionSetup,
  getNewOrderSetup,
  getRepeatDraft,
} from "../../../src/services/drafts/openDraft";
import {
  calculateDraftTotals,
  convertToInvoiceInput,
} from "../../../src/services/drafts/orderDraft";
import { cancelOrder, correctInvoice } from "../../../src/services/orders/amendOrder";
import { buildLine, createSampleOrder, packOrder, readGarments } from "../../support/builders";
import { createTestBusiness } from "../../support/createTestBusiness";

let business;

beforeEach(async () => {
  business = await createTestBusiness();
});

const createOrderOf = (lines, overrides) =>
  createSampleOrder(business, {
    lines: lines.map((line) => buildLine(business, line)),
    ...overrides,
  });

describe("getRepeatDraft", () => {
  it("should price the garments from today's list", async () => {
    const order = await createSampleOrder(business);
    const { serviceId, garmentTypeId } = buildLine(business);
    await setPrices(business.owner, { prices: [{ serviceId, garmentTypeId, pricePaise: 11000 }] });

    const { draft } = await getRepeatDraft(business.counter, order);

    expect(draft.lines).toMatchObject([
      { garmentName: "Shirt", quantityThousandths: 2000, unitPricePaise: 11000 },
    ]);
  });

  it("should draw new tags", async () => {
    const order = await createOrderOf([{ garment: "Suit, 2 pc", quantity: 2 }]);

    const { draft } = await getRepeatDraft(business.counter, order);

    expect(new Set([...order.tagCodes, ...draft.lines[0].tagCodes]).size).toBe(8);
  });

  it("should leave out the notes, the discount and the express surcharge", async () => {
    const order = await createOrderOf([{ note: "Ink stain" }], {
      isExpress: true,
      discountPaise: 500,
    });

    const { draft } = await getRepeatDraft(business.counter, order);

    expect(draft).toMatchObject({ lines: [{ note: "" }], isExpress: false, discountPaise: 0 });
  });

  it("should keep the price of a garment that is not in the list", async () => {
    const order = await createOrderOf([
      { garmentTypeId: null, garmentName: "Tent", unitPricePaise: 150000 },
    ]);

    const { draft } = await getRepeatDraft(business.counter, order);

    expect(draft.lines).toMatchObject([{ garmentName: "Tent", unitPricePaise: 150000 }]);
  });

  it("should keep a tag for each piece of a weighed bag", async () => {
    const order = await createOrderOf([
      { service: "By kg", quantity: 4.5, pieceCount: 6, hasTagPerPiece: true },
    ]);

    const { draft } = await getRepeatDraft(business.counter, order);

    expect(draft.lines[0].tagCodes).toHaveLength(6);
  });

  it("should skip the lines of a service that is no longer offered", async () => {
    const order = await createOrderOf([{ service: "Dyeing" }, { service: "Press" }]);
    await removeService(business.owner, { serviceId: business.serviceIds.Dyeing });

    expect(await getRepeatDraft(business.counter, order)).toMatchObject({
      draft: { lines: [{ serviceName: "Press" }] },
      skippedLineCount: 1,
    });
  });

  it("should refuse an order that has no service left", async () => {
    const order = await createOrderOf([{ service: "Dyeing" }]);
    await removeService(business.owner, { serviceId: business.serviceIds.Dyeing });

    await expect(getRepeatDraft(business.counter, order)).rejects.toThrow("NOTHING_TO_REPEAT");
  });
});

describe("getCorrectionSetup", () => {
  it("should give a draft that saves back with the same total, tags and stages", async () => {
    const order = await createOrderOf(
      [
        { garment: "Suit, 2 pc", quantity: 2 },
        { service: "By kg", quantity: 1.015, pieceCount: 3, hasTagPerPiece: true },
        { service: "By kg", quantity: 2, pieceCount: 9 },
        { garmentTypeId: null, garmentName: "Tent", unitPricePaise: 150000 },
      ],
      { isExpress: true, discountBasisPoints: 1250 },
    );
    const { orderId, totalPaise, pieceCount } = order;
    await packOrder(business, order);
    const garments = await readGarments(business, orderId);
    const { draft } = await getCorrectionSetup(business.counter, order);

    const corrected = await correctInvoice(business.owner, {
      ...convertToInvoiceInput(draft),
      orderId,
      reason: "Check",
    });

    expect(corrected).toMatchObject({ totalPaise, pieceCount });
    expect(await readGarments(business, orderId)).toEqual(garments);
  });

  it("should use the invoice's tax rate after the setting has changed", async () => {
    const order = await createSampleOrder(business);
    await updateBusiness(business.owner, { taxRateBasisPoints: 500 });

    const { draft, terms } = await getCorrectionSetup(business.owner, order);

    expect(calculateDraftTotals(draft, terms).totalPaise).toBe(21240);
  });

  it("should refuse a cancelled order", async () => {
    const { orderId } = await createSampleOrder(business);
    await cancelOrder(business.owner, { orderId, reason: "Taken back" });

    await expect(getCorrectionSetup(business.owner, { orderId })).rejects.toThrow(
      "ORDER_CANCELLED",
    );
  });
});

describe.each(Object.entries({ getNewOrderSetup, getRepeatDraft, getCorrectionSetup }))(
  "%s",
  (name, service) => {
    it("should refuse workshop staff", async () => {
      const order = await createSampleOrder(business);

      await expect(service(business.workshop, order)).rejects.toThrow("PERMISSION_DENIED");
    });
  },
);
