import { requirePermission, runRead } from "../database/runService";
import { PERMISSIONS } from "../permissions";

const STORAGE_KEY = "printerSettings";

/**
 * @typedef {object} PrinterSettings Kept for each phone and never synced.
 * @property {?{ id: string, name: string }} receiptPrinter
 * @property {?{ id: string, name: string }} labelPrinter
 * @property {string} paperName A key of `PAPERS`.
 * @property {"receipt" | "label" | "sheet"} stickerFormat
 * @property {boolean} printsReceiptOnSave
 * @property {boolean} printsStickersOnSave
 */
const DEFAULT_SETTINGS = {
  receiptPrinter: null,
  labelPrinter: null,
  paperName: "58mm",
  stickerFormat: "receipt",
  printsReceiptOnSave: false,
  printsStickersOnSave: false,
};

/** Whoever may print may set up this phone's printer, since the owner may be at another store. */
export const authorizePrinting = (context) =>
  requirePermission(context, PERMISSIONS.serveCustomers);

/** @returns {Promise<PrinterSettings>} */
export const readPrinterSettings = async (storage) => ({
  ...DEFAULT_SETTINGS,
  ...JSON.parse(await storage.getItem(STORAGE_KEY)),
});

/** @returns {Promise<PrinterSettings>} */
export const getPrinterSettings = async (context) => {
  await authorizePrinting(context);
  return readPrinterSettings(context.storage);
};

/**
 * Stores `changes`, a part of `PrinterSettings`. The database queue orders overlapping calls.
 * @param {Partial<PrinterSettings>} changes
 */
export const updatePrinterSettings = (context, changes) =>
  runRead(context, PERMISSIONS.serveCustomers, async ({ storage }) => {
    const settings = { ...(await readPrinterSettings(storage)), ...changes };
    await storage.setItem(STORAGE_KEY, JSON.stringify(settings));
  });

/**
 * Reports nearby Bluetooth devices until the search ends or `signal` aborts.
 * @param {{ onDevice: (device: { id: string, name: string }) => void, signal: AbortSignal }} search
 */
export const findPrinters = async (context, search) => {
  await authorizePrinting(context);
  await context.printer.findDevices(search);
};

/**
 * Pairs with a device and stores it once it has accepted a connection.
 * @param {{ printerRole: "receiptPrinter" | "labelPrinter", device: object }} input
 */
export const pairPrinter = async (context, { printerRole, device }) => {
  await authorizePrinting(context);
  await context.printer.pairDevice(device);
  await updatePrinterSettings(context, { [printerRole]: device });
};
