import { getNewOrderSetup } from "../../../src/services/drafts/openDraft";
import { convertToOrderInput, EMPTY_DRAFT } from "../../../src/services/drafts/orderDraft";
import { saveOrderDraft } from "../../../src/services/drafts/storedDraft";
import { createOrder } from "../../../src/services/orders/createOrder";
import { importPhoto } from "../../../src/services/photos/savePhotos";
import { buildDraft, buildPhotoInput, createPhotoBusiness } from "../../support/draftBuilders";

const storeDraftWithPhoto = async () => {
  const business = await createPhotoBusiness();
  const context = business.counter;
  const draft = buildDraft(business, { quantity: 2, note: 'नीली "silk"' });
  draft.photos = [
    await importPhoto(context, buildPhotoInput({ tagCode: draft.lines[0].tagCodes[1] })),
  ];
  await saveOrderDraft(context, { draft });
  return { business, context, draft };
};

describe("saveOrderDraft", () => {
  it("should store the lines, tags and photos unchanged", async () => {
    const { context, draft } = await storeDraftWithPhoto();

    const { storedDraft } = await getNewOrderSetup(context);

    expect(storedDraft).toEqual(draft);
  });

  it("should delete a discarded draft with its photo files", async () => {
    const { context } = await storeDraftWithPhoto();

    await saveOrderDraft(context, { draft: EMPTY_DRAFT });

    expect((await getNewOrderSetup(context)).storedDraft).toBeNull();
    expect(await context.files.list("photos")).toEqual([]);
  });

  it("should leave the photo files of a draft that became an order", async () => {
    const { context, draft } = await storeDraftWithPhoto();
    const { terms } = await getNewOrderSetup(context);
    await createOrder(context, convertToOrderInput(draft, terms, "2027-01-07"));

    await saveOrderDraft(context, { draft: EMPTY_DRAFT });

    expect(await context.files.list("photos")).toEqual([`${draft.photos[0].id}.jpg`]);
  });

  it("should not notify the database's listeners", async () => {
    const { context, draft } = await storeDraftWithPhoto();
    const listener = jest.fn();
    context.database.subscribe(listener);

    await saveOrderDraft(context, { draft: { ...draft, note: "Call first" } });

    expect(listener).not.toHaveBeenCalled();
  });

  it("should refuse workshop staff", async () => {
    const { business } = await storeDraftWithPhoto();

    await expect(saveOrderDraft(business.workshop, { draft: EMPTY_DRAFT })).rejects.toThrow(
      "PERMISSION_DENIED",
    );
  });
});
