import { sumBy } from "../../utils/collections";
import { MAX_QUANTITY_THOUSANDTHS, THOUSANDTHS_PER_UNIT } from "../../utils/decimal";
import { RuleError } from "../RuleError";
import {
  validateAmount,
  validateInteger,
  validateName,
  validateNote,
  validateOptional,
} from "../validation";

const MAX_LINE_COUNT = 200;
export const MAX_TAG_COUNT = 2000;

/**
 * @typedef {object} OrderLineInput
 * @property {string} serviceId
 * @property {string} [garmentTypeId]
 * @property {string} [garmentName] For a garment that is not in the catalog. A kg line needs
 *   neither this nor `garmentTypeId`.
 * @property {number} quantityThousandths Pieces or kilograms × 1000.
 * @property {number} [unitPricePaise] Defaults to the list price.
 * @property {number} [pieceCount] Of a kg line: the pieces in the bag. Defaults to 1.
 * @property {boolean} [hasTagPerPiece] Of a kg line: a tag for each piece instead of one for the bag.
 * @property {string} [note]
 * @property {string[]} [tagCodes] Codes drawn during entry, or kept through a correction.
 */

/**
 * Counts a line's pieces and tags.
 * @param {OrderLineInput} line
 * @param {{ unit: "piece" | "kg", piecesPerGarment?: number }} item
 * @returns {{ pieceCount: number, tagCount: number }}
 */
export const countLinePieces = (line, { unit, piecesPerGarment }) => {
  if (unit === "kg") {
    const pieceCount = line.pieceCount ?? 1;
    return { pieceCount, tagCount: line.hasTagPerPiece ? pieceCount : 1 };
  }
  const pieceCount = (line.quantityThousandths / THOUSANDTHS_PER_UNIT) * (piecesPerGarment ?? 1);
  return { pieceCount, tagCount: pieceCount };
};

/** Returns the pieces in one garment of an `order_lines` row: 2 for a two-piece suit. */
export const getPiecesPerGarment = ({ unit, pieceCount, quantityThousandths }) =>
  unit === "kg" ? 1 : (pieceCount * THOUSANDTHS_PER_UNIT) / quantityThousandths;

/** Throws if an order has more lines or tags than the limits allow. */
export const validateOrderSize = ({ lineCount = 0, tagCount = 0 }) => {
  if (lineCount > MAX_LINE_COUNT) {
    throw new RuleError("TOO_MANY_LINES", { maximum: MAX_LINE_COUNT }, "lines");
  }
  if (tagCount > MAX_TAG_COUNT) {
    throw new RuleError("TOO_MANY_TAGS", { maximum: MAX_TAG_COUNT }, "lines");
  }
};

/** Returns the catalog's description and list price of each line, in order. */
const listCatalogItems = (reader, lines) =>
  reader.all(
    `SELECT service.id service_id, service.name service_name, service.sac, service.unit,
            garment_type.id garment_type_id, garment_type.name garment_name,
            garment_type.piece_count pieces_per_garment,
            coalesce(price.price_paise, service.default_price_paise) list_price_paise
     FROM json_each(?) line
     LEFT JOIN services service ON service.id = line.value ->> 'serviceId'
     LEFT JOIN garment_types garment_type ON garment_type.id = line.value ->> 'garmentTypeId'
     LEFT JOIN prices price ON price.service_id = service.id
       AND price.garment_type_id = garment_type.id AND price.deleted_at IS NULL
     ORDER BY line.key`,
    [lines.map(({ serviceId, garmentTypeId }) => ({ serviceId, garmentTypeId }))],
  );

/** A correction keeps an item as it was invoiced, whatever has changed in the catalog since. */
const restoreInvoicedItem = (item, invoicedLines) => {
  const invoiced = invoicedLines.find(
    (line) => line.serviceId === item.serviceId && line.garmentTypeId === item.garmentTypeId,
  );
  if (!invoiced) return item;
  return {
    ...item,
    serviceName: invoiced.serviceName,
    garmentName: item.garmentTypeId && invoiced.garmentName,
    sac: invoiced.sac,
    unit: invoiced.unit,
    listPricePaise: invoiced.listPricePaise,
    piecesPerGarment: getPiecesPerGarment(invoiced),
  };
};

const validateQuantity = (quantityThousandths, unit) => {
  if (!(quantityThousandths > 0)) throw new RuleError("QUANTITY_REQUIRED", {}, "lines");
  if (quantityThousandths > MAX_QUANTITY_THOUSANDTHS) {
    throw new RuleError("NUMBER_TOO_LARGE", {}, "lines");
  }
  if (quantityThousandths % (unit === "piece" ? THOUSANDTHS_PER_UNIT : 1) !== 0) {
    throw new RuleError("NUMBER_TOO_PRECISE", {}, "lines");
  }
  return quantityThousandths;
};

const resolveLine = (line, { piecesPerGarment, ...item }) => {
  if (!item.serviceId) throw new RuleError("CHOICE_REQUIRED", {}, "lines");
  const garmentName = item.garmentName ?? validateOptional(validateName, line.garmentName, "lines");
  if (!garmentName && item.unit === "piece") throw new RuleError("NAME_REQUIRED", {}, "lines");
  validateInteger(line.pieceCount ?? 1, { minimum: 1, maximum: MAX_TAG_COUNT }, "lines");

  return {
    ...item,
    ...countLinePieces(line, { unit: item.unit, piecesPerGarment }),
    garmentName,
    quantityThousandths: validateQuantity(line.quantityThousandths, item.unit),
    unitPricePaise: validateAmount(line.unitPricePaise ?? item.listPricePaise, "lines"),
    note: validateNote(line.note, "lines"),
    tagCodes: line.tagCodes ?? [],
  };
};

/**
 * Validates lines and adds their names, SAC, list price, `pieceCount` and `tagCount`.
 * @param {OrderLineInput[]} lines
 * @param {object[]} invoicedLines The `order_lines` rows that a correction replaces, else [].
 */
export const resolveOrderLines = async (reader, lines, invoicedLines) => {
  if (lines.length === 0) throw new RuleError("ORDER_HAS_NO_LINES", {}, "lines");
  validateOrderSize({ lineCount: lines.length });
  const items = await listCatalogItems(reader, lines);
  const resolvedLines = lines.map((line, index) =>
    resolveLine(line, restoreInvoicedItem(items[index], invoicedLines)),
  );
  validateOrderSize({ tagCount: sumBy(resolvedLines, (line) => line.tagCount) });
  return resolvedLines;
};

/** Returns the `order_lines` rows of an invoice revision, in order. */
export const listOrderLines = (reader, revisionId) =>
  reader.all("SELECT * FROM order_lines WHERE revision_id = ? ORDER BY line_index", [revisionId]);
