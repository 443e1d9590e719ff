import BleManager from "react-native-ble-manager";

import { waitForDuration } from "../../utils/eventLoop";
import { waitForAbort } from "./waitForAbort";

const MAX_CHUNK_SIZE_BYTES = 100;
/** Paces writes that the printer does not acknowledge. */
const CHUNK_INTERVAL_MS = 20;
/** The print characteristics of common printers, in the lower case that the library reports. */
const PRINT_CHARACTERISTICS = ["2af1", "49535343-8841-43f4-a8d4-ecbe34729bb3"];
/** Core Bluetooth is in these states while it starts, and while its permission prompt is open. */
const TRANSIENT_STATES = ["unknown", "resetting"];

const getSettledState = async () => {
  // start() triggers the permission prompt, and each call replaces the central manager.
  if (!(await BleManager.isStarted())) await BleManager.start({ showAlert: false });
  return new Promise((resolve) => {
    const acceptState = (state) => {
      if (TRANSIENT_STATES.includes(state)) return;
      subscription.remove();
      resolve(state);
    };
    const subscription = BleManager.onDidUpdateState(({ state }) => acceptState(state));
    BleManager.checkState().then(acceptState);
  });
};

const findPrintCharacteristic = async (peripheralId) => {
  const { characteristics = [] } = await BleManager.retrieveServices(peripheralId);
  const match = characteristics.find(({ characteristic }) =>
    PRINT_CHARACTERISTICS.includes(characteristic),
  );
  if (!match) throw new Error(`No print characteristic on peripheralId=${peripheralId}`);
  return match;
};

// Also cancels a pending connect, which iOS never times out. An unknown peripheral rejects.
const disconnect = async (peripheralId) => {
  await Promise.allSettled([BleManager.disconnect(peripheralId)]);
};

/** The `BluetoothTransport` of iOS: Bluetooth Low Energy. Android uses bluetooth.android.js. */
export const bluetooth = {
  requestPermission: async () => (await getSettledState()) !== "unauthorized",

  isEnabled: async () => (await getSettledState()) === "on",

  // Many printers do not advertise their print service, so the scan has no service filter.
  findDevices: async ({ onDevice, signal }) => {
    const subscription = BleManager.onDiscoverPeripheral(({ id, name }) => {
      if (name) onDevice({ id, name });
    });
    try {
      await BleManager.scan();
      await waitForAbort(signal);
    } finally {
      subscription.remove();
      await BleManager.stopScan();
    }
  },

  // iOS bonds by itself, on the first write that needs it.
  pair: async () => {},

  connect: async (peripheralId) => {
    await BleManager.connect(peripheralId);
    const { service, characteristic, properties } = await findPrintCharacteristic(peripheralId);
    // This is the MTU less 3. The limit for acknowledged writes assumes long-write support.
    const payloadBytes =
      await BleManager.getMaximumWriteValueLengthForWithoutResponse(peripheralId);
    const chunkSizeBytes = Math.min(payloadBytes, MAX_CHUNK_SIZE_BYTES);
    const write = async (bytes) => {
      const parameters = [peripheralId, service, characteristic, [...bytes], chunkSizeBytes];
      if (properties.Write) {
        await BleManager.write(...parameters);
        return;
      }
      await BleManager.writeWithoutResponse(...parameters);
      await waitForDuration(CHUNK_INTERVAL_MS);
    };
    return { chunkSizeBytes, write, close: () => disconnect(peripheralId) };
  },

  disconnect,
};
