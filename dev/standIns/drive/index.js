import { createStore } from "zustand";

import { getAccountEmail } from "../../../src/services/sync/connection";
import { createDriveFakes } from "../../../test/fakes/drive";
import { DRIVE_FAULT_KEY } from "../../storageKeys";
import { applyFault } from "./faults";
import { loadBackend, storeWrites } from "./storedBackend";

/** `drivePanelStore` holds the fault that the dev panel has set for this device. */
export const createDriveStandIns = async ({ host, storage }) => {
  const fakes = createDriveFakes({ backend: await loadBackend(host) });
  // The fake keeps its grant in memory.
  if (await getAccountEmail({ ...fakes, storage })) await fakes.driveAuth.connect();

  const store = createStore(() => ({}));
  store.subscribe(({ faultName }) => {
    applyFault(fakes, faultName);
    storage.setItem(DRIVE_FAULT_KEY, faultName);
  });
  store.setState({ faultName: (await storage.getItem(DRIVE_FAULT_KEY)) ?? "none" });

  return { ...fakes, drive: storeWrites(fakes.drive, host), drivePanelStore: store };
};
