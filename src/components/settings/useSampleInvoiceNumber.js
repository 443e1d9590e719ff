import { useBusinessData } from "../../context/BusinessDataContext";
import { formatDocumentNumber, formatSeries } from "../../services/orders/numbering";
import { normalizeCode } from "../../utils/tagCodes";

/** Returns the first invoice number that this device would issue with a typed prefix and code. */
export const useSampleInvoiceNumber = (prefix, storeCode) => {
  const { device } = useBusinessData();
  return formatDocumentNumber(
    formatSeries(normalizeCode(prefix), normalizeCode(storeCode), device.code),
    1,
  );
};
