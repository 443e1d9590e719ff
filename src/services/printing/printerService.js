import { createTaskQueue } from "../../utils/taskQueue";
import { RuleError } from "../RuleError";
import { readPrinterSettings } from "./printerSettings";

/** Long enough to type the printer's PIN. */
const PAIRING_TIMEOUT_MS = 60_000;
const CONNECT_TIMEOUT_MS = 15_000;
const WRITE_TIMEOUT_MS = 10_000;

/**
 * @typedef {object} BluetoothTransport
 * @property {() => Promise<boolean>} requestPermission
 * @property {() => Promise<boolean>} isEnabled
 * @property {(search: { onDevice: Function, signal: AbortSignal }) => Promise<void>} findDevices
 * @property {(deviceId: string) => Promise<void>} pair
 * @property {(deviceId: string) => Promise<object>} connect Resolves to `{ chunkSizeBytes,
 *   write(bytes), close() }`. `close` lets buffered bytes reach the printer.
 * @property {(deviceId: string) => Promise<void>} disconnect Drops the link at once; never rejects.
 */

/** Awaits `operation`; a rejection or a timeout becomes a RuleError with `errorCode`. */
const awaitDevice = async (operation, { timeoutMs, errorCode, parameters }) => {
  let timer;
  const timeout = new Promise((resolve, reject) => {
    timer = setTimeout(
      () => reject(new Error(`No reply within timeoutMs=${timeoutMs}`)),
      timeoutMs,
    );
  });
  try {
    return await Promise.race([operation, timeout]);
  } catch (cause) {
    throw Object.assign(new RuleError(errorCode, parameters), { cause });
  } finally {
    clearTimeout(timer);
  }
};

/**
 * Creates the `printer` adapter. Jobs run one at a time. `printEscPos(bytes)` and
 * `printTspl(bytes)` resolve to the paired device that received the bytes.
 * @param {{ bluetooth: BluetoothTransport, storage: object, printHtml: Function }} dependencies
 */
export const createPrinterService = ({ bluetooth, storage, printHtml }) => {
  const enqueue = createTaskQueue();

  const requireBluetooth = async () => {
    if (!(await bluetooth.requestPermission())) throw new RuleError("BLUETOOTH_PERMISSION_DENIED");
    if (!(await bluetooth.isEnabled())) throw new RuleError("BLUETOOTH_OFF");
  };

  const sendBytes = async ({ id, name }, bytes, printerRole) => {
    try {
      const { chunkSizeBytes, write, close } = await awaitDevice(bluetooth.connect(id), {
        timeoutMs: CONNECT_TIMEOUT_MS,
        errorCode: "PRINTER_UNREACHABLE",
        parameters: { name, printerRole },
      });
      for (let offset = 0; offset < bytes.length; offset += chunkSizeBytes) {
        await awaitDevice(write(bytes.slice(offset, offset + chunkSizeBytes)), {
          timeoutMs: WRITE_TIMEOUT_MS,
          errorCode: "PRINTER_DISCONNECTED",
          parameters: { name },
        });
      }
      await close();
    } catch (error) {
      await bluetooth.disconnect(id);
      throw error;
    }
  };

  const printBytes = (printerRole, bytes) =>
    enqueue(async () => {
      const device = (await readPrinterSettings(storage))[printerRole];
      if (!device) throw new RuleError("PRINTER_NOT_PAIRED", { printerRole });
      await requireBluetooth();
      await sendBytes(device, bytes, printerRole);
      return device;
    });

  return {
    printEscPos: (bytes) => printBytes("receiptPrinter", bytes),
    printTspl: (bytes) => printBytes("labelPrinter", bytes),
    printHtml,

    findDevices: async (search) => {
      await requireBluetooth();
      await bluetooth.findDevices(search);
    },

    pairDevice: (device) =>
      enqueue(async () => {
        await requireBluetooth();
        // The empty job proves that the device accepts print data.
        const pairing = bluetooth.pair(device.id).then(() => sendBytes(device, new Uint8Array()));
        await awaitDevice(pairing, {
          timeoutMs: PAIRING_TIMEOUT_MS,
          errorCode: "PRINTER_PAIRING_FAILED",
          parameters: { name: device.name },
        });
      }),
  };
};
