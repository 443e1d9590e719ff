import * as fc from "fast-check";

import {
  calculateDraftTotals,
  convertToOrderInput,
  EMPTY_DRAFT,
  getDraftDueDate,
  toggleExpress,
} from "../../../src/services/drafts/orderDraft";
import { createOrder } from "../../../src/services/orders/createOrder";
import { readGarments } from "../../support/builders";
import { createTestBusiness } from "../../support/createTestBusiness";
import { buildDraft } from "../../support/draftBuilders";

const TODAY = "2027-01-07";
const TERMS = {
  taxRateBasisPoints: 1800,
  expressSurchargeBasisPoints: 5000,
  turnaroundDays: 2,
  expressTurnaroundDays: 1,
};

describe("calculateDraftTotals", () => {
  it("should apply the surcharge, then the percent discount, then the tax", async () => {
    const draft = buildDraft(
      await createTestBusiness(),
      { garment: "Suit, 2 pc" },
      { quantity: 3 },
    );

    expect(
      calculateDraftTotals({ ...draft, isExpress: true, discountBasisPoints: 1000 }, TERMS),
    ).toEqual({
      pieceCount: 5,
      surchargePaise: 31000,
      subtotalPaise: 93000,
      discountPaise: 9300,
      taxPaise: 15066,
      totalPaise: 98766,
    });
  });
});

describe("getDraftDueDate", () => {
  it.each([
    [null, "2027-01-09"],
    ["2027-01-07", "2027-01-07"],
    ["2027-01-06", "2027-01-09"],
  ])("should turn a chosen date of %s into %s", (dueDate, expected) => {
    expect(getDraftDueDate({ ...EMPTY_DRAFT, dueDate }, TERMS, TODAY)).toBe(expected);
  });
});

describe("toggleExpress", () => {
  it.each([
    [null, "2027-01-08"],
    ["2027-01-20", "2027-01-08"],
    ["2027-01-07", "2027-01-07"],
  ])("should make an order with a chosen date of %s due on %s", (dueDate, expected) => {
    const draft = toggleExpress({ ...EMPTY_DRAFT, dueDate }, TERMS, TODAY);

    expect(getDraftDueDate(draft, TERMS, TODAY)).toBe(expected);
  });
});

describe("convertToOrderInput", () => {
  const unitPricePaise = fc.integer({ min: 0, max: 99999 });
  const lineArbitrary = fc.oneof(
    fc.record({
      garment: fc.constantFrom("Shirt", "Suit, 2 pc"),
      quantity: fc.integer({ min: 1, max: 5 }),
      unitPricePaise,
    }),
    fc.record({
      service: fc.constant("By kg"),
      garment: fc.constantFrom(null, "Suit, 2 pc"),
      quantity: fc.integer({ min: 1, max: 20000 }).map((grams) => grams / 1000),
      pieceCount: fc.integer({ min: 1, max: 9 }),
      hasTagPerPiece: fc.boolean(),
      unitPricePaise,
    }),
  );

  it("should save the total, the piece count and the tags that the editor shows", async () => {
    const business = await createTestBusiness();
    const options = fc.record({
      isExpress: fc.boolean(),
      discountBasisPoints: fc.integer({ min: 0, max: 10000 }),
    });

    await fc.assert(
      fc.asyncProperty(
        fc.array(lineArbitrary, { minLength: 1, maxLength: 5 }),
        options,
        async (lines, changes) => {
          const draft = { ...buildDraft(business, ...lines), ...changes };
          const { totalPaise, pieceCount } = calculateDraftTotals(draft, TERMS);

          const order = await createOrder(
            business.counter,
            convertToOrderInput(draft, TERMS, TODAY),
          );

          const garments = await readGarments(business, order.orderId);
          expect(order).toMatchObject({ totalPaise, pieceCount });
          expect(garments.map(({ tagCode }) => tagCode)).toEqual(
            draft.lines.flatMap((line) => line.tagCodes),
          );
        },
      ),
      { seed: 1, numRuns: 40 },
    );
  });
});
