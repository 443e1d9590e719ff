import { translateName } from "../../locales/translateName";
import { formatQuantity } from "../../utils/decimal";
import { formatPaiseCompact } from "../../utils/money";

/** Returns the name of a line or a catalog item. A bag weighed by the kg may have none. */
export const getItemName = (t, item) =>
  translateName(t, item.garmentName) ?? t("newOrder.mixedClothes");

/** Returns "₹90" or "₹79 a kg". */
export const formatListPrice = (t, { unit, listPricePaise }) =>
  unit === "kg" ? t("newOrder.pricePerKg", { listPricePaise }) : formatPaiseCompact(listPricePaise);

/** Returns "3" or "4.5 kg". */
export const formatLineQuantity = (t, { unit, quantityThousandths }) => {
  const quantity = formatQuantity(quantityThousandths);
  return unit === "kg" ? t("newOrder.weight", { quantity }) : quantity;
};
