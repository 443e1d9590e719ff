// Converts between a draft line and the text of its form.
import { MAX_TAG_COUNT } from "../../services/orders/orderLines";
import {
  formatQuantity,
  parseDecimal,
  parseWeight,
  THOUSANDTHS_PER_UNIT,
} from "../../utils/decimal";
import { formatPaiseForInput, parseRupees } from "../../utils/money";
import { normalizeLine, normalizeText } from "../../utils/text";

const rejectZero = (result) => (result.value === 0 ? { errorCode: "QUANTITY_REQUIRED" } : result);

/** Parses a whole number of garments or pieces, from 1 to the tag limit. */
export const parseCount = (text) => {
  const result = rejectZero(parseDecimal(text, { decimalPlaces: 0, maximum: MAX_TAG_COUNT }));
  return result.errorCode === "NUMBER_TOO_PRECISE" ? { errorCode: "COUNT_NOT_WHOLE" } : result;
};

export const parsePositiveWeight = (text) => rejectZero(parseWeight(text));

export const getFormValues = (line) => {
  const newLineQuantity = line.unit === "kg" ? "" : "1";
  return {
    garmentName: line.garmentName ?? "",
    quantity:
      line.quantityThousandths > 0 ? formatQuantity(line.quantityThousandths) : newLineQuantity,
    price: formatPaiseForInput(line.unitPricePaise),
    pieceCount: line.unit === "kg" && line.pieceCount > 1 ? String(line.pieceCount) : "",
    hasTagPerPiece: line.hasTagPerPiece,
    note: line.note,
  };
};

/** Returns the line with validated form values. */
export const applyFormValues = (line, values) => ({
  ...line,
  garmentName: normalizeLine(values.garmentName) || null,
  quantityThousandths:
    line.unit === "kg"
      ? parseWeight(values.quantity).value
      : parseCount(values.quantity).value * THOUSANDTHS_PER_UNIT,
  unitPricePaise: parseRupees(values.price),
  pieceCount: parseCount(values.pieceCount).value ?? 1,
  hasTagPerPiece: values.hasTagPerPiece,
  note: normalizeText(values.note),
});
