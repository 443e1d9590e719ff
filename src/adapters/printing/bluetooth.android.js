import { PermissionsAndroid, Platform } from "react-native";
import BluetoothClassic from "react-native-bluetooth-classic";

import { waitForDuration } from "../../utils/eventLoop";
import { waitForAbort } from "./waitForAbort";

const { PERMISSIONS, RESULTS } = PermissionsAndroid;

const CHUNK_SIZE_BYTES = 512;
/** Low-cost printers have no flow control and drop bytes that arrive faster than they print. */
const CHUNK_INTERVAL_MS = 25;
/** A write resolves once the bytes are buffered, and closing the socket discards that buffer. */
const CLOSE_DELAY_MS = 10_000;
/** Major device classes: computer, phone, audio and video, wearable. Printers are often unclassified. */
const NON_PRINTER_CLASSES = [0x100, 0x200, 0x400, 0x700];

const closeTimers = new Map();

/** Android 12 (API level 31) replaced the location permission with "Nearby devices". */
const hasNearbyPermission = () => Platform.Version >= 31;

const requestPermissions = async (permissions) =>
  Object.values(await PermissionsAndroid.requestMultiple(permissions)).every(
    (result) => result === RESULTS.GRANTED,
  );

// The library reports a device without a name under its address.
const isPossiblePrinter = ({ name, address, deviceClass }) =>
  name !== address && !NON_PRINTER_CLASSES.includes(deviceClass?.majorClass);

const disconnect = async (address) => {
  clearTimeout(closeTimers.get(address));
  // The library rejects when the link is already down, which is the intended state.
  await Promise.allSettled([BluetoothClassic.disconnectFromDevice(address)]);
};

/** The `BluetoothTransport` of Android: Bluetooth Classic, Serial Port Profile. */
export const bluetooth = {
  requestPermission: async () =>
    !hasNearbyPermission() ||
    requestPermissions([PERMISSIONS.BLUETOOTH_CONNECT, PERMISSIONS.BLUETOOTH_SCAN]),

  isEnabled: () => BluetoothClassic.isBluetoothEnabled(),

  findDevices: async ({ onDevice, signal }) => {
    const reportDevice = (device) => {
      if (isPossiblePrinter(device)) onDevice({ id: device.address, name: device.name });
    };
    (await BluetoothClassic.getBondedDevices()).forEach(reportDevice);
    const canDiscover =
      hasNearbyPermission() || (await requestPermissions([PERMISSIONS.ACCESS_FINE_LOCATION]));
    if (!canDiscover || signal.aborted) return;

    const subscription = BluetoothClassic.onDeviceDiscovered(({ device }) => reportDevice(device));
    try {
      // With location services off, Android 11 starts no discovery and the promise stays pending.
      await Promise.race([BluetoothClassic.startDiscovery(), waitForAbort(signal)]);
    } finally {
      subscription.remove();
      await Promise.allSettled([BluetoothClassic.cancelDiscovery()]);
    }
  },

  // pairDevice never settles for a bonded device, and also resolves when the PIN is refused.
  pair: async (address) => {
    const bondedDevices = await BluetoothClassic.getBondedDevices();
    if (bondedDevices.some((device) => device.address === address)) return;
    const { bonded } = await BluetoothClassic.pairDevice(address);
    if (!bonded) throw new Error(`Bonding was refused for address=${address}`);
  },

  connect: async (address) => {
    clearTimeout(closeTimers.get(address));
    await BluetoothClassic.connectToDevice(address);
    return {
      chunkSizeBytes: CHUNK_SIZE_BYTES,
      write: async (bytes) => {
        await BluetoothClassic.writeToDevice(address, bytes);
        await waitForDuration(CHUNK_INTERVAL_MS);
      },
      close: async () => {
        closeTimers.set(
          address,
          setTimeout(() => disconnect(address), CLOSE_DELAY_MS),
        );
      },
    };
  },

  disconnect,
};
