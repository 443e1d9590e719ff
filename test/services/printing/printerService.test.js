import { createPrinterService } from "../../../src/services/printing/printerService";

const DEVICE = { id: "printer", name: "POS-58" };
const waitForever = () => new Promise(() => {});

describe("createPrinterService", () => {
  let bluetooth, connection, printer;

  beforeEach(() => {
    jest.useFakeTimers();
    connection = { chunkSizeBytes: 2, write: jest.fn(async () => {}), close: jest.fn() };
    bluetooth = {
      requestPermission: jest.fn(async () => true),
      isEnabled: jest.fn(async () => true),
      pair: jest.fn(async () => {}),
      connect: jest.fn(async () => connection),
      disconnect: jest.fn(),
    };
    const storage = { getItem: async () => JSON.stringify({ receiptPrinter: DEVICE }) };
    printer = createPrinterService({ bluetooth, storage });
  });

  afterEach(() => jest.useRealTimers());

  const getErrorCode = async (job) => {
    const outcome = job.catch((error) => error.code);
    await jest.runAllTimersAsync();
    return outcome;
  };

  it("should send overlapping jobs one after the other, in chunks", async () => {
    await Promise.all([
      printer.printEscPos(Uint8Array.of(1, 2, 3, 4, 5)),
      printer.printEscPos(Uint8Array.of(6, 7, 8)),
    ]);

    const chunks = connection.write.mock.calls.map(([bytes]) => [...bytes]);
    expect(chunks).toEqual([[1, 2], [3, 4], [5], [6, 7], [8]]);
  });

  it("should not ask for Bluetooth when no printer is paired", async () => {
    expect(await getErrorCode(printer.printTspl(Uint8Array.of(1)))).toBe("PRINTER_NOT_PAIRED");
    expect(bluetooth.requestPermission).not.toHaveBeenCalled();
  });

  it("should time out and cancel a connection that never opens", async () => {
    bluetooth.connect.mockImplementation(waitForever);

    expect(await getErrorCode(printer.printEscPos(Uint8Array.of(1)))).toBe("PRINTER_UNREACHABLE");
    expect(bluetooth.disconnect).toHaveBeenCalledWith("printer");
  });

  it("should time out a write that never completes", async () => {
    connection.write.mockImplementation(waitForever);

    expect(await getErrorCode(printer.printEscPos(Uint8Array.of(1)))).toBe("PRINTER_DISCONNECTED");
  });

  it("should run the next job after a failed one", async () => {
    connection.write.mockRejectedValueOnce(new Error("Broken pipe"));
    await getErrorCode(printer.printEscPos(Uint8Array.of(1)));

    expect(await printer.printEscPos(Uint8Array.of(2))).toEqual(DEVICE);
  });

  it("should refuse to pair a device that accepts no connection", async () => {
    bluetooth.connect.mockRejectedValue(new Error("No serial port"));

    expect(await getErrorCode(printer.pairDevice(DEVICE))).toBe("PRINTER_PAIRING_FAILED");
  });
});
