// Shortcuts for order drafts and damage photos.
import { applyLine, createLine } from "../../src/services/drafts/draftLines";
import { EMPTY_DRAFT } from "../../src/services/drafts/orderDraft";
import { buildServiceMenu } from "../../src/services/drafts/serviceMenus";
import { createTestBusiness } from "./createTestBusiness";

/** The shrunk image is the three bytes 1, 2, 3. */
const SHRUNK_IMAGE = { uri: "data:image/jpeg;base64,AQID" };

/** As `createTestBusiness`, with an `images` adapter whose `shrink` is a Jest mock. */
export const createPhotoBusiness = (adapters) =>
  createTestBusiness({
    adapters: { images: { shrink: jest.fn(async () => SHRUNK_IMAGE) }, ...adapters },
  });

export const buildPhotoInput = (overrides) => ({
  image: { uri: "file:///cache/capture.jpg", width: 4000, height: 3000 },
  takenAt: 1_799_296_200_000,
  kind: "stain",
  note: "Near the collar",
  ...overrides,
});

/** Returns a catalog item; a `garment` of null gives the unlisted one. */
export const findMenuItem = ({ catalog }, { service = "Dry clean", garment = "Shirt" } = {}) => {
  const menu = buildServiceMenu(
    catalog,
    catalog.services.find(({ name }) => name === service),
  );
  return [...menu.items, menu.unlistedItem].find((item) => item.garmentName === garment);
};

/** Returns a draft for the sample customer. Each line is `{ service, garment, quantity, ... }`. */
export const buildDraft = (business, ...lines) =>
  lines.reduce(
    (draft, { service, garment, quantity = 1, ...changes }) => {
      const line = createLine(draft, findMenuItem(business, { service, garment }));
      const quantityThousandths = Math.round(quantity * 1000);
      return applyLine(draft, { ...line, ...changes, quantityThousandths }, business.owner);
    },
    { ...EMPTY_DRAFT, customerId: business.customer.id },
  );
