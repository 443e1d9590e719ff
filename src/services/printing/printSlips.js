import { encodeEscPos } from "./escPos";
import { PAPERS } from "./papers";
import { getPrinterSettings } from "./printerSettings";

/**
 * Prints on this phone's receipt printer.
 * @param {(paper: object) => import("./escPos").ReceiptBlock[][]} layOutSlips
 * @returns {Promise<{ id: string, name: string }>} The printer.
 */
export const printSlips = async (context, layOutSlips) => {
  const paper = PAPERS[(await getPrinterSettings(context)).paperName];
  const bytes = await encodeEscPos(layOutSlips(paper), { paper, rasterizer: context.rasterizer });
  return context.printer.printEscPos(bytes);
};
