import { translateName } from "../../locales/translateName";
import { joinDetails } from "../../utils/text";

/** Returns "Saree", or "Bag of 12 pieces" for the single tag of a line priced by weight. */
export const formatGarmentName = (t, { garmentName, serviceName, isBag, linePieceCount }) =>
  isBag
    ? t("orders.bag", { pieceCount: linePieceCount })
    : translateName(t, garmentName ?? serviceName);

/** Returns "Saree · Dry clean". */
export const formatGarmentTitle = (t, garment) =>
  joinDetails([...new Set([formatGarmentName(t, garment), translateName(t, garment.serviceName)])]);
