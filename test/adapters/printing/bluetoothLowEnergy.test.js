// The library's JavaScript runs as it is; only its native module is replaced.
import { NativeModules } from "react-native";

const nativeModule = {};
NativeModules.BleManager = nativeModule;
const { bluetooth } = require("../../../src/adapters/printing/bluetooth.js");

/** The native methods take a callback last and pass it `(error, result)`. */
const createMethod = (...results) => jest.fn((...parameters) => parameters.at(-1)(...results));
const createEvent = () => jest.fn(() => ({ remove: jest.fn() }));
const emitEvent = (event, value) => event.mock.lastCall[0](value);
const flushPromises = () => new Promise((resolve) => setTimeout(resolve));

const setCharacteristic = (characteristic, propertyName) => {
  const properties = { [propertyName]: propertyName };
  nativeModule.retrieveServices = createMethod(null, {
    characteristics: [{ service: "18f0", characteristic, properties }],
  });
};

describe("the Bluetooth Low Energy transport", () => {
  beforeEach(() => {
    Object.assign(nativeModule, {
      isStarted: createMethod(null, false),
      start: createMethod(),
      checkState: createMethod("unknown"),
      onDidUpdateState: createEvent(),
      onDiscoverPeripheral: createEvent(),
      scan: createMethod(),
      stopScan: createMethod(),
      connect: createMethod(),
      getMaximumWriteValueLengthForWithoutResponse: createMethod(null, 182),
      write: createMethod(),
      writeWithoutResponse: createMethod(),
    });
    setCharacteristic("2af1", "Write");
  });

  it("should wait for the answer to the permission prompt", async () => {
    const request = bluetooth.requestPermission();
    await flushPromises();

    emitEvent(nativeModule.onDidUpdateState, { state: "unauthorized" });

    expect(await request).toBe(false);
  });

  it("should report that Bluetooth is off without starting again", async () => {
    nativeModule.isStarted = createMethod(null, true);
    nativeModule.checkState = createMethod("off");

    expect(await bluetooth.isEnabled()).toBe(false);
    expect(nativeModule.start).not.toHaveBeenCalled();
  });

  it("should report named peripherals until the search is aborted", async () => {
    const onDevice = jest.fn();
    const controller = new AbortController();
    const search = bluetooth.findDevices({ onDevice, signal: controller.signal });

    emitEvent(nativeModule.onDiscoverPeripheral, { id: "A", name: "POS-58", rssi: -50 });
    emitEvent(nativeModule.onDiscoverPeripheral, { id: "B", rssi: -70 });
    controller.abort();
    await search;

    expect(onDevice.mock.calls).toEqual([[{ id: "A", name: "POS-58" }]]);
    expect(nativeModule.stopScan).toHaveBeenCalled();
  });

  it.each([
    [20, 20],
    [182, 100],
  ])("should limit chunks on a %i-byte link to %i bytes", async (payloadBytes, expected) => {
    nativeModule.getMaximumWriteValueLengthForWithoutResponse = createMethod(null, payloadBytes);

    expect((await bluetooth.connect("A")).chunkSizeBytes).toBe(expected);
  });

  it.each([
    ["write", "Write"],
    ["writeWithoutResponse", "WriteWithoutResponse"],
  ])(
    "should call %s on a characteristic with the %s property",
    async (methodName, propertyName) => {
      setCharacteristic("2af1", propertyName);

      await (await bluetooth.connect("A")).write(Uint8Array.of(0x1b, 0xff));

      expect(nativeModule[methodName].mock.lastCall.slice(0, 5)).toEqual([
        "A",
        "18f0",
        "2af1",
        [0x1b, 0xff],
        100,
      ]);
    },
  );

  it("should reject a peripheral without a print characteristic", async () => {
    setCharacteristic("2a06", "Write");

    await expect(bluetooth.connect("A")).rejects.toThrow("No print characteristic");
  });
});
