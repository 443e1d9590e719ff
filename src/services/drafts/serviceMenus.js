import { translateName } from "../../locales/translateName";
import { normalizeLine } from "../../utils/text";
import { findOwnPrice, getListPrice } from "../catalog/getCatalog";

/** Stands for a garment that is not in the catalog, and for a mixed bag under a kg service. */
const UNLISTED_GARMENT_TYPE = { id: null, name: null, icon: "basket-outline", pieceCount: 1 };

/**
 * Lists what can be ordered under one service. Each item is an argument for `createLine`.
 * @param {object} catalog The result of `getCatalog`.
 * @returns {{ serviceName: string, items: object[], usualItems: object[], unlistedItem: object }}
 */
export const buildServiceMenu = (catalog, service) => {
  const buildItem = (garmentType) => ({
    serviceId: service.id,
    serviceName: service.name,
    unit: service.unit,
    garmentTypeId: garmentType.id,
    garmentName: garmentType.name,
    icon: garmentType.icon,
    piecesPerGarment: garmentType.pieceCount,
    listPricePaise: getListPrice(catalog, service.id, garmentType.id),
  });
  const hasOwnPrice = (item) => findOwnPrice(catalog, service.id, item.garmentTypeId) !== null;

  const items = catalog.garmentTypes.map(buildItem);
  const unlistedItem = buildItem(UNLISTED_GARMENT_TYPE);
  const usualItems = service.unit === "kg" ? [unlistedItem, ...items.filter(hasOwnPrice)] : items;
  return { serviceName: service.name, items, usualItems, unlistedItem };
};

const normalizeForSearch = (text) =>
  normalizeLine(text)
    .toLowerCase()
    .replace(/[ ,'’-]|\u093c/g, "");

/**
 * Returns the menu's items whose stored or translated name contains `searchText`, ignoring case,
 * punctuation and the Devanagari nukta, which many people do not type.
 */
export const searchMenu = (t, menu, searchText) =>
  menu.items.filter((item) =>
    [item.garmentName, translateName(t, item.garmentName)].some((name) =>
      normalizeForSearch(name).includes(normalizeForSearch(searchText)),
    ),
  );
