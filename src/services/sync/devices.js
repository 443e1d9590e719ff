import { insertRow, updateRow } from "../database/rows";
import { runRead, runWrite } from "../database/runService";
import { PERMISSIONS } from "../permissions";
import { validateName } from "../validation";
import { updateSyncState } from "./syncState";

/** Adds this device to `devices`, or reinstates it if it was removed while still in use. */
export const registerDevice = (context) =>
  runWrite(context, PERMISSIONS.public, async (transaction) => {
    const { device, now } = transaction;
    const row = await transaction.get("SELECT deleted_at FROM devices WHERE id = ?", [device.id]);
    if (!row) {
      await insertRow(transaction, "devices", { id: device.id, code: device.code, createdAt: now });
      // A new identity means a restore, so Drive is listed in full.
      await updateSyncState(transaction, { lastPulledAt: null });
    } else if (row.deletedAt !== null) {
      await updateRow(transaction, "devices", device.id, { deletedAt: null });
    }
  });

/**
 * Lists the devices that have synced this business: this one, then the others, newest first.
 * @returns {Promise<{ id: string, code: string, name: string, createdAt: number,
 *   isCurrent: boolean }[]>} `name` is "" until the owner gives one.
 */
export const listDevices = (context) =>
  runRead(context, PERMISSIONS.manageBusiness, (reader) =>
    reader.all(
      `SELECT id, code, name, created_at, id = ? is_current FROM devices
       WHERE deleted_at IS NULL ORDER BY is_current DESC, created_at DESC`,
      [reader.device.id],
    ),
  );

/** @param {{ deviceId: string, name: string }} input */
export const renameDevice = (context, { deviceId, name }) =>
  runWrite(context, PERMISSIONS.manageBusiness, (transaction) =>
    updateRow(transaction, "devices", deviceId, { name: validateName(name) }),
  );

/**
 * Takes a device off the list. This revokes nothing, and its code is never given to another.
 * @param {{ deviceId: string }} input
 */
export const removeDevice = (context, { deviceId }) =>
  runWrite(context, PERMISSIONS.manageBusiness, (transaction) =>
    updateRow(transaction, "devices", deviceId, { deletedAt: transaction.now }),
  );
