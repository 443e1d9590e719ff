import { getExistingRow, requireUnusedName } from "../business/settingsRows";
import { createId } from "../database/ids";
import { insertRow, updateRow } from "../database/rows";
import { runRead, runWrite } from "../database/runService";
import { PERMISSIONS, ROLES } from "../permissions";
import { RuleError } from "../RuleError";
import { validateChoice, validateName } from "../validation";
import { clearFailures } from "./lockout";
import { hashPin } from "./pins";
import { omitPinHash } from "./staffRows";

const requireActiveStore = async (reader, storeId) => {
  const store = await reader.get("SELECT id FROM stores WHERE id = ? AND NOT is_archived", [
    storeId,
  ]);
  if (!store) throw new RuleError("CHOICE_REQUIRED", {}, "storeId");
};

/** A store and the drawer permission apply to counter staff only. */
const validateStaff = async (reader, input, staffId) => {
  const name = validateName(input.name);
  const role = validateChoice(input.role, ROLES, "role");
  const storeId = role === "counter" ? (input.storeId ?? null) : null;
  await requireUnusedName(reader, "staff", { id: staffId, name });
  if (storeId) await requireActiveStore(reader, storeId);
  return { name, role, storeId, canUseDrawer: role === "counter" && Boolean(input.canUseDrawer) };
};

const requireAnotherOwner = async (reader, staff) => {
  if (staff.role !== "owner") return;
  const otherOwner = await reader.get(
    "SELECT id FROM staff WHERE role = 'owner' AND id <> ? AND deleted_at IS NULL",
    [staff.id],
  );
  if (!otherOwner) throw new RuleError("LAST_OWNER", {}, "role");
};

/**
 * Lists the people who can sign in: owners, then counter staff, then workshop staff, by name.
 * @returns {Promise<{ id: string, name: string, role: string, storeId: ?string,
 *   canUseDrawer: boolean }[]>}
 */
export const listStaff = (context) =>
  runRead(context, PERMISSIONS.public, async (reader) => {
    const rows = await reader.all(
      `SELECT * FROM staff WHERE deleted_at IS NULL
       ORDER BY role <> 'owner', role, name COLLATE NOCASE, id`,
    );
    return rows.map(omitPinHash);
  });

/** As `createStaff`, inside a transaction that is already open. */
export const insertStaff = async (transaction, input) => {
  const row = await insertRow(transaction, "staff", {
    ...(await validateStaff(transaction, input, null)),
    ...(await hashPin(transaction, input.pin)),
    id: createId(transaction),
  });
  return omitPinHash(row);
};

/**
 * @param {{ name: string, role: "owner" | "counter" | "workshop", pin: string, storeId?: ?string,
 *   canUseDrawer?: boolean }} input Counter staff without `storeId` work in any store.
 * @returns {Promise<object>} The person, as in `listStaff`.
 */
export const createStaff = (context, input) =>
  runWrite(context, PERMISSIONS.manageBusiness, (transaction) => insertStaff(transaction, input));

/**
 * Changes the given fields of `createStaff`. An empty `pin` keeps the PIN; a new one also ends the
 * person's lockout on this device. The last owner cannot be demoted.
 * @param {{ staffId: string }} input
 * @returns {Promise<object>} The person, as in `listStaff`.
 */
export const updateStaff = (context, { staffId, pin, ...changes }) =>
  runWrite(context, PERMISSIONS.manageBusiness, async (transaction) => {
    const staff = await getExistingRow(transaction, "staff", staffId);
    const fields = await validateStaff(transaction, { ...staff, ...changes }, staffId);
    if (fields.role !== "owner") await requireAnotherOwner(transaction, staff);
    const pinColumns = pin ? await hashPin(transaction, pin) : {};
    if (pin) await clearFailures(transaction, staffId);
    return omitPinHash(
      await updateRow(transaction, "staff", staffId, { ...fields, ...pinColumns }),
    );
  });

/**
 * Ends a person's access. Their name stays on the records that they made. Refuses the last owner.
 * @param {{ staffId: string }} input
 */
export const removeStaff = (context, { staffId }) =>
  runWrite(context, PERMISSIONS.manageBusiness, async (transaction) => {
    await requireAnotherOwner(transaction, await getExistingRow(transaction, "staff", staffId));
    await updateRow(transaction, "staff", staffId, { deletedAt: transaction.now });
  });
