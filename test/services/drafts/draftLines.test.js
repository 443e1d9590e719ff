import { addGarment, applyLine, planGarmentRemoval } from "../../../src/services/drafts/draftLines";
import { createTestBusiness } from "../../support/createTestBusiness";
import { buildDraft, findMenuItem } from "../../support/draftBuilders";

let business;
let random;

beforeAll(async () => {
  business = await createTestBusiness();
  ({ random } = business.owner);
});

const setQuantity = (draft, quantity) => ({
  ...draft.lines[0],
  quantityThousandths: quantity * 1000,
});
const addPhoto = (draft, tagIndex) => ({
  ...draft,
  photos: [{ id: "photo", tagCode: draft.lines[0].tagCodes[tagIndex] }],
});

describe("addGarment", () => {
  it("should add to the line of the same service and garment", () => {
    const draft = addGarment(buildDraft(business, { quantity: 2 }), findMenuItem(business), random);

    expect(draft.lines).toMatchObject([{ quantityThousandths: 3000, unitPricePaise: 9000 }]);
  });

  it("should start a line for the same garment under another service", () => {
    const draft = addGarment(
      buildDraft(business, {}),
      findMenuItem(business, { service: "Press" }),
      random,
    );

    expect(draft.lines.map((line) => line.unitPricePaise)).toEqual([9000, 1500]);
  });

  it("should draw a tag for each piece of a suit", () => {
    const draft = addGarment(
      buildDraft(business),
      findMenuItem(business, { garment: "Suit, 3 pc" }),
      random,
    );

    expect(new Set(draft.lines[0].tagCodes).size).toBe(3);
  });
});

describe("applyLine", () => {
  it.each([
    [false, 1],
    [true, 7],
  ])("should tag a bag of 7 pieces with hasTagPerPiece=%s %i times", (hasTagPerPiece, tagCount) => {
    const draft = buildDraft(business, {
      service: "By kg",
      garment: null,
      quantity: 2.5,
      pieceCount: 7,
      hasTagPerPiece,
    });

    expect(draft.lines[0].tagCodes).toHaveLength(tagCount);
  });

  it("should keep the existing tags when the quantity rises", () => {
    const draft = buildDraft(business, { quantity: 2 });

    const { lines } = applyLine(draft, setQuantity(draft, 5), { random });

    expect(lines[0].tagCodes.slice(0, 2)).toEqual(draft.lines[0].tagCodes);
  });

  it("should keep the photographed piece when the quantity drops", () => {
    const draft = addPhoto(buildDraft(business, { quantity: 3 }), 2);

    const { lines } = applyLine(draft, setQuantity(draft, 1), { random });

    expect(lines[0].tagCodes).toEqual([draft.photos[0].tagCode]);
  });

  it("should drop both tags of the chosen two-piece suit", () => {
    const draft = buildDraft(business, { garment: "Suit, 2 pc", quantity: 2 });
    const line = setQuantity(draft, 1);
    const [firstSuit] = planGarmentRemoval(draft, line).garments;

    const { lines } = applyLine(draft, line, { random, removedGarments: [firstSuit] });

    expect(lines[0].tagCodes).toEqual(draft.lines[0].tagCodes.slice(2));
  });

  it("should remove a line of quantity 0 with its photos", () => {
    const draft = addPhoto(
      buildDraft(business, { service: "By kg", garment: null, quantity: 4.5 }),
      0,
    );

    expect(applyLine(draft, setQuantity(draft, 0), { random })).toMatchObject({
      lines: [],
      photos: [],
    });
  });

  it("should accept 2,000 tags and refuse 2,001", () => {
    const draft = buildDraft(business, { quantity: 2000 });

    expect(() => addGarment(draft, findMenuItem(business), random)).toThrow("TOO_MANY_TAGS");
  });

  it("should accept 200 lines and refuse 201", () => {
    const draft = buildDraft(business, ...Array(200).fill({}));

    expect(() => addGarment(draft, findMenuItem(business, { garment: "Saree" }), random)).toThrow(
      "TOO_MANY_LINES",
    );
  });
});

describe("planGarmentRemoval", () => {
  const saveStages = (draft, stages) => ({
    ...draft,
    savedStages: Object.fromEntries(
      stages.map((stage, index) => [draft.lines[0].tagCodes[index], stage]),
    ),
  });

  it("should not ask about a garment that was added during the correction", () => {
    const draft = saveStages(buildDraft(business, { quantity: 3 }), ["received", "received"]);

    expect(planGarmentRemoval(draft, setQuantity(draft, 2))).toMatchObject({
      removedGarments: [{ index: 2 }],
      needsConfirmation: false,
    });
  });

  it("should suggest the least advanced saved garment and ask", () => {
    const draft = saveStages(buildDraft(business, { quantity: 3 }), [
      "packed",
      "received",
      "washed",
    ]);

    expect(planGarmentRemoval(draft, setQuantity(draft, 2))).toMatchObject({
      removedGarments: [{ index: 1, stage: "received" }],
      needsConfirmation: true,
    });
  });

  it("should ask before a photo is lost", () => {
    const draft = addPhoto(buildDraft(business, {}), 0);

    expect(planGarmentRemoval(draft, setQuantity(draft, 0)).needsConfirmation).toBe(true);
  });
});
