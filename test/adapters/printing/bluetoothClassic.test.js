// The library's JavaScript runs as it is; only its native module is replaced.
import { DeviceEventEmitter, NativeModules, PermissionsAndroid, Platform } from "react-native";

const PRINTER = { address: "00:11", name: "POS-58", deviceClass: { majorClass: 0x600 } };
const HEADSET = { address: "00:22", name: "Headset", deviceClass: { majorClass: 0x400 } };
const UNNAMED_DEVICE = { address: "00:33", name: "00:33" };

const nativeModule = {};
NativeModules.RNBluetoothClassic = nativeModule;
const { bluetooth } = require("../../../src/adapters/printing/bluetooth.android");

const setAndroid = (apiLevel, permissionResult) => {
  jest.spyOn(Platform, "Version", "get").mockReturnValue(apiLevel);
  return jest
    .spyOn(PermissionsAndroid, "requestMultiple")
    .mockClear()
    .mockImplementation(async (names) =>
      Object.fromEntries(names.map((name) => [name, permissionResult])),
    );
};

describe("the Bluetooth Classic transport", () => {
  beforeEach(() => {
    jest.useFakeTimers();
    setAndroid(34, "granted");
    Object.assign(nativeModule, {
      addListener: jest.fn(),
      removeListener: jest.fn(),
      getBondedDevices: jest.fn(async () => []),
      startDiscovery: jest.fn(() => new Promise(() => {})),
      cancelDiscovery: jest.fn(async () => true),
      pairDevice: jest.fn(async () => ({ ...PRINTER, bonded: false })),
      connectToDevice: jest.fn(async () => PRINTER),
      writeToDevice: jest.fn(async () => true),
      disconnectFromDevice: jest.fn(async () => true),
    });
  });

  afterEach(() => jest.useRealTimers());

  const findDevices = async (nearbyDevices) => {
    const devices = [];
    const controller = new AbortController();
    const onDevice = (device) => devices.push(device);
    const search = bluetooth.findDevices({ onDevice, signal: controller.signal });
    await jest.advanceTimersByTimeAsync(0);
    for (const device of nearbyDevices) DeviceEventEmitter.emit("DEVICE_DISCOVERED", { device });
    controller.abort();
    await search;
    return devices;
  };

  it("should report a denial of Nearby devices from Android 12", async () => {
    const requestMultiple = setAndroid(31, "never_ask_again");

    expect(await bluetooth.requestPermission()).toBe(false);
    expect(requestMultiple).toHaveBeenCalledWith([
      "android.permission.BLUETOOTH_CONNECT",
      "android.permission.BLUETOOTH_SCAN",
    ]);
  });

  it("should report only discovered devices that may be printers", async () => {
    expect(await findDevices([HEADSET, PRINTER, UNNAMED_DEVICE])).toEqual([
      { id: "00:11", name: "POS-58" },
    ]);
    expect(nativeModule.cancelDiscovery).toHaveBeenCalled();
  });

  it("should list bonded printers on Android 11 without the location permission", async () => {
    setAndroid(30, "denied");
    nativeModule.getBondedDevices.mockResolvedValue([PRINTER]);

    expect(await bluetooth.requestPermission()).toBe(true);
    expect(await findDevices([])).toEqual([{ id: "00:11", name: "POS-58" }]);
  });

  it("should not bond again with a bonded printer", async () => {
    nativeModule.getBondedDevices.mockResolvedValue([PRINTER]);

    await bluetooth.pair("00:11");

    expect(nativeModule.pairDevice).not.toHaveBeenCalled();
  });

  it("should reject when bonding ends without a bond", async () => {
    await expect(bluetooth.pair("00:11")).rejects.toThrow("Bonding was refused for address=00:11");
  });

  it("should write bytes above 7F unchanged", async () => {
    const { write } = await bluetooth.connect("00:11");

    await Promise.all([write(Uint8Array.of(0x1b, 0x00, 0xff)), jest.runAllTimersAsync()]);

    expect(nativeModule.writeToDevice).toHaveBeenCalledWith("00:11", "GwD/");
  });

  it("should close the socket ten seconds after the last job", async () => {
    await (await bluetooth.connect("00:11")).close();
    await jest.advanceTimersByTimeAsync(9000);
    await (await bluetooth.connect("00:11")).close();

    await jest.advanceTimersByTimeAsync(9999);
    expect(nativeModule.disconnectFromDevice).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(nativeModule.disconnectFromDevice).toHaveBeenCalledWith("00:11");
  });
});
