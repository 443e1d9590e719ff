import { pdf, printHtml } from "./pages";
import { sharing } from "./sharing";

export const createPrintingAdapters = () => ({ printer: { printHtml }, pdf, sharing });
