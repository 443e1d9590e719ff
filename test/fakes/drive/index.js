import { createFakeDriveAuth } from "./fakeDriveAuth";
import { createFakeDriveBackend } from "./fakeDriveBackend";
import { createFakeDriveClient } from "./fakeDriveClient";
import { createFakeNetwork } from "./fakeNetwork";

export { createFakeDriveBackend };

/**
 * Creates one device's Drive adapters: online, on Wi-Fi and not yet connected.
 * Devices that receive the same `backend` share one Drive.
 */
export const createDriveFakes = ({ clock, backend = createFakeDriveBackend({ clock }) } = {}) => {
  const network = createFakeNetwork();
  const driveAuth = createFakeDriveAuth({ network });
  return { drive: createFakeDriveClient({ backend, driveAuth, network }), driveAuth, network };
};
