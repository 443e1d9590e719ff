import { findPhotoUri, listOrderPhotos } from "../../../src/services/photos/readPhotos";
import { addGarmentPhoto, deleteGarmentPhoto } from "../../../src/services/photos/savePhotos";
import { createSampleOrder } from "../../support/builders";
import { buildPhotoInput, createPhotoBusiness } from "../../support/draftBuilders";
import { createFaultInjector } from "../../support/faultInjection";

let business;
let faultInjector;
let files;
let order;

beforeEach(async () => {
  faultInjector = createFaultInjector();
  business = await createPhotoBusiness({ sqlite: faultInjector.sqlite });
  ({ files } = business.owner);
  order = await createSampleOrder(business);
});

const addPhoto = (overrides, context = business.workshop) =>
  addGarmentPhoto(
    context,
    buildPhotoInput({ orderId: order.orderId, tagCode: order.tagCodes[1], ...overrides }),
  );

describe("addGarmentPhoto", () => {
  it("should attach the photo to the named piece", async () => {
    await addPhoto({ kind: "tear", note: "  Left cuff " });

    expect(await listOrderPhotos(business.workshop, order)).toMatchObject([
      {
        tagCode: order.tagCodes[1],
        garmentName: "Shirt",
        kind: "tear",
        note: "Left cuff",
        takenAt: 1_799_296_200_000,
      },
    ]);
  });

  it("should store the image shrunk to a long edge of 1280 px", async () => {
    const { id } = await addPhoto();

    expect(business.owner.images.shrink).toHaveBeenCalledWith(buildPhotoInput().image, 1280);
    expect([...(await files.readBytes(`photos/${id}.jpg`))]).toEqual([1, 2, 3]);
  });

  it.each([
    ["TAG_NOT_FOUND", { tagCode: "22222222" }],
    ["CHOICE_REQUIRED", { kind: "burn" }],
    ["TEXT_TOO_LONG", { note: "a".repeat(1001) }],
  ])("should leave no file behind after %s", async (code, overrides) => {
    await expect(addPhoto(overrides)).rejects.toThrow(code);

    expect(await files.list("photos")).toEqual([]);
  });

  it("should leave no row and no file after a failure at any statement", async () => {
    expect(await faultInjector.listNonAtomicStatements(business.database, addPhoto)).toEqual([]);
    expect(await files.list("photos")).toHaveLength(1);
  });

  it("should write no row when the file cannot be written", async () => {
    jest.spyOn(files, "importFile").mockRejectedValue(new Error("ENOSPC"));

    await expect(addPhoto()).rejects.toThrow("ENOSPC");

    expect(await listOrderPhotos(business.owner, order)).toEqual([]);
  });

  it("should refuse a caller who is not signed in", async () => {
    await expect(addPhoto({}, { ...business.owner, staffId: null })).rejects.toThrow(
      "PERMISSION_DENIED",
    );
  });
});

describe("listOrderPhotos", () => {
  it("should list several photos of one piece, oldest first", async () => {
    await addPhoto({ note: "Back", takenAt: 2000 });
    await addPhoto({ note: "Front", takenAt: 1000 });

    const photos = await listOrderPhotos(business.owner, order);

    expect(photos.map((photo) => photo.note)).toEqual(["Front", "Back"]);
  });
});

describe("findPhotoUri", () => {
  it("should find the photo after the document directory has moved", async () => {
    const { id } = await addPhoto();
    const movedFiles = { ...files, getUri: async (path) => `file:///moved/${path}` };

    const uri = await findPhotoUri({ ...business.owner, files: movedFiles }, { photoId: id });

    expect(uri).toBe(`file:///moved/photos/${id}.jpg`);
  });

  it("should return null when the file is missing", async () => {
    const { id } = await addPhoto();
    await files.remove("photos");

    expect(await findPhotoUri(business.owner, { photoId: id })).toBeNull();
  });
});

describe("deleteGarmentPhoto", () => {
  it("should delete the row and the file", async () => {
    const { id } = await addPhoto();

    await deleteGarmentPhoto(business.owner, { photoId: id });

    expect(await listOrderPhotos(business.owner, order)).toEqual([]);
    expect(await files.list("photos")).toEqual([]);
  });

  it.each([
    ["counter", "OWNER_APPROVAL_REQUIRED"],
    ["workshop", "PERMISSION_DENIED"],
  ])("should refuse %s staff with %s and keep the file", async (role, code) => {
    const { id } = await addPhoto();

    await expect(deleteGarmentPhoto(business[role], { photoId: id })).rejects.toThrow(code);

    expect(await files.list("photos")).toEqual([`${id}.jpg`]);
  });

  it("should change nothing after a failure at any statement", async () => {
    const { id } = await addPhoto();
    const deletePhoto = () => deleteGarmentPhoto(business.owner, { photoId: id });

    expect(await faultInjector.listNonAtomicStatements(business.database, deletePhoto)).toEqual([]);
  });

  it("should refuse a photo that is already deleted", async () => {
    const { id } = await addPhoto();
    await deleteGarmentPhoto(business.owner, { photoId: id });

    await expect(deleteGarmentPhoto(business.owner, { photoId: id })).rejects.toThrow(
      "PHOTO_NOT_FOUND",
    );
  });
});
