import AsyncStorage from "@react-native-async-storage/async-storage";

import { createPrinterService } from "../../services/printing/printerService";
import { bluetooth } from "./bluetooth";
import { pdf, printHtml } from "./pages";
import { createRasterizer } from "./rasterizer";
import { sharing } from "./sharing";

export const createPrintingAdapters = () => ({
  printer: createPrinterService({ bluetooth, storage: AsyncStorage, printHtml }),
  rasterizer: createRasterizer(),
  pdf,
  sharing,
});
