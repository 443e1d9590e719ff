import { updatePrinterSettings } from "../../src/services/printing/printerSettings";
import { createFakeStorage } from "../fakes/device/fakeStorage";
import { createPrintingFakes } from "../fakes/printing";
import { LABEL_PRINTER, RECEIPT_PRINTER } from "../fakes/printing/fakePrinter";
import { createTestBusiness } from "./createTestBusiness";

/**
 * Returns the result of `createBusiness(options)` with both printers paired, plus the fakes
 * `printer`, `rasterizer` and `sharing`.
 */
export const createPrintingBusiness = async (options, createBusiness = createTestBusiness) => {
  const storage = createFakeStorage();
  const fakes = createPrintingFakes({ storage });
  const business = await createBusiness({ ...options, adapters: { storage, ...fakes } });
  await updatePrinterSettings(business.owner, {
    receiptPrinter: RECEIPT_PRINTER,
    labelPrinter: LABEL_PRINTER,
  });
  return { ...business, ...fakes };
};
