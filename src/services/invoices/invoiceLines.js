import { translateName } from "../../locales/translateName";
import { getBusinessDate } from "../../utils/dates";
import { formatQuantity } from "../../utils/decimal";
import { formatPaiseWithoutSymbol } from "../../utils/money";
import { formatTagCode } from "../../utils/tagCodes";

/** Lowers the capital of "Dry clean" for use after a comma, but leaves "UPI" and "VIP wash". */
export const lowercaseInitial = (text) => (/^[A-Z][^A-Z]*$/.test(text) ? text.toLowerCase() : text);

/** Returns "Shirt, dry clean", or the service alone for a line without a garment. */
export const describeItem = (t, item) => {
  const garmentName = translateName(t, item.garmentName);
  const serviceName = translateName(t, item.serviceName);
  return garmentName ? `${garmentName}, ${lowercaseInitial(serviceName)}` : serviceName;
};

const describeDamage = (photo, { line, order }, { t, formatShortDate }) => {
  const kind =
    photo.kind === "other"
      ? t("invoices.damage.unspecified")
      : lowercaseInitial(t(`common.damageKinds.${photo.kind}`));
  const tag = line.tagCodes.length > 1 ? ` (${formatTagCode(photo.tagCode)})` : "";
  const description = (photo.note ? `${kind}, ${lowercaseInitial(photo.note)}` : kind) + tag;
  if (photo.takenAt <= order.createdAt) return t("invoices.damage.atCounter", { description });
  const date = formatShortDate(getBusinessDate(photo.takenAt));
  return t("invoices.damage.later", { description, date });
};

/** Returns the `lines` of an invoice's content. */
export const buildContentLines = ({ order, lines, photos }, locale) =>
  lines.map((line) => {
    const isByWeight = line.unit === "kg";
    const quantity = formatQuantity(line.quantityThousandths);
    const notes = [
      isByWeight &&
        line.pieceCount > 1 &&
        locale.t("common.pieceCount", { count: line.pieceCount }),
      line.note,
      ...photos
        .filter((photo) => line.tagCodes.includes(photo.tagCode))
        .map((photo) => describeDamage(photo, { line, order }, locale)),
    ];
    const quantityText = isByWeight ? locale.t("invoices.weight", { weight: quantity }) : quantity;
    const rate = formatPaiseWithoutSymbol(line.unitPricePaise);
    return {
      description: describeItem(locale.t, line),
      sac: line.sac,
      quantity: quantityText,
      rate,
      pricing: `${quantityText} × ${rate}`,
      amount: formatPaiseWithoutSymbol(line.amountPaise),
      // Several photos of one stain give one note.
      notes: [...new Set(notes.filter(Boolean))],
    };
  });
