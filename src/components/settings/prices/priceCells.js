// A cell is one editable price: a service's default price, or a garment type's own price under it.
import { findOwnPrice } from "../../../services/catalog/getCatalog";
import { formatPaiseForInput, parseAmount } from "../../../utils/money";

const buildCell = (serviceId, garmentType, savedPaise) => ({
  key: `${serviceId}/${garmentType?.id ?? "default"}`,
  serviceId,
  garmentType,
  garmentTypeId: garmentType?.id ?? null,
  savedPaise,
  pricePaise: savedPaise,
  text: savedPaise === null ? "" : formatPaiseForInput(savedPaise),
});

/** Returns every saved cell: for each service, its default price and then each garment type. */
export const listPriceCells = (catalog) =>
  catalog.services.flatMap(({ id, defaultPricePaise }) => [
    buildCell(id, null, defaultPricePaise),
    ...catalog.garmentTypes.map((garmentType) =>
      buildCell(id, garmentType, findOwnPrice(catalog, id, garmentType.id)),
    ),
  ]);

/**
 * Returns `cell` with typed `text`, its `pricePaise` or `errorCode`, and `isChanged`. Blank text
 * gives a garment type no price of its own.
 */
export const applyPriceText = (cell, text) => {
  const isCleared = cell.garmentType !== null && text.trim() === "";
  const { value, errorCode } = isCleared ? { value: null } : parseAmount(text);
  return { ...cell, text, errorCode, pricePaise: value, isChanged: value !== cell.savedPaise };
};
