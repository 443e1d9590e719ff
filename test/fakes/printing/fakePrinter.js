import { createPrinterService } from "../../../src/services/printing/printerService";
import { concatenateBytes } from "../../../src/utils/bytes";

export const RECEIPT_PRINTER = { id: "00:00:00:00:00:01", name: "POS-58" };
export const LABEL_PRINTER = { id: "00:00:00:00:00:02", name: "Label-50" };

const CHUNK_SIZE_BYTES = 128;

/**
 * The real printer service over a fake Bluetooth transport. `printer.jobs` records each finished
 * job as `{ deviceId, bytes }` or `{ html, pageName }`. `printer.setFault` takes null,
 * "permissionDenied", "bluetoothOff", "outOfRange" or "connectionLost" (after the first chunk).
 */
export const createFakePrinter = ({ storage, onJob }) => {
  const jobs = [];
  let fault = null;

  const recordJob = async (job) => {
    jobs.push(job);
    await onJob?.(job);
  };

  const bluetooth = {
    requestPermission: async () => fault !== "permissionDenied",
    isEnabled: async () => fault !== "bluetoothOff",
    findDevices: async ({ onDevice }) => {
      if (fault !== "outOfRange") [RECEIPT_PRINTER, LABEL_PRINTER].forEach(onDevice);
    },
    pair: async () => {},
    connect: async (deviceId) => {
      if (fault === "outOfRange") throw new Error(`No reply from deviceId=${deviceId}`);
      const chunks = [];
      return {
        chunkSizeBytes: CHUNK_SIZE_BYTES,
        write: async (bytes) => {
          if (fault === "connectionLost" && chunks.length > 0) throw new Error("Broken pipe");
          chunks.push(bytes);
        },
        close: async () => {
          if (chunks.length > 0) await recordJob({ deviceId, bytes: concatenateBytes(chunks) });
        },
      };
    },
    disconnect: async () => {},
  };

  const printHtml = (html, pageName = "A4") => recordJob({ html, pageName });
  return {
    ...createPrinterService({ bluetooth, storage, printHtml }),
    jobs,
    setFault: (nextFault) => {
      fault = nextFault;
    },
  };
};
