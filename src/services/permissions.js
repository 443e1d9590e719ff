import { RuleError } from "./RuleError";

export const ROLES = ["owner", "counter", "workshop"];

/** `roles` may act alone; `approvalRoles` may act with an owner's PIN. */
export const PERMISSIONS = {
  /** Needs no sign-in: first run, the PIN screen, background sync. */
  public: { isPublic: true },
  /** Scan, move garments up to Packed, set the rack, take damage photos. */
  trackGarments: { roles: ROLES },
  /** See amounts and phone numbers; customers, orders, payments, delivery, printing, sharing. */
  serveCustomers: { roles: ["owner", "counter"] },
  /** Correct, cancel, refund, void, write off; delete a saved photo or a customer. */
  amendRecords: { roles: ["owner"], approvalRoles: ["counter"] },
  stepBack: { roles: ["owner"], approvalRoles: ["counter", "workshop"] },
  /** Count the drawer and record petty cash. */
  useDrawer: { roles: ["owner"], isGrantedWithDrawer: true },
  /** Accounts, reports, settings, opening balances, import and export. */
  manageBusiness: { roles: ["owner"] },
};

/** Tells whether `staff` (a staff row, or null) may act without an owner's PIN. */
export const hasPermission = (staff, permission) => {
  if (permission.isPublic) return true;
  if (!staff) return false;
  if (permission.isGrantedWithDrawer && staff.role === "counter") return staff.canUseDrawer;
  return permission.roles.includes(staff.role);
};

/** Tells whether `staff` may act, alone or with an owner's PIN. */
export const canRequest = (staff, permission) =>
  hasPermission(staff, permission) || (permission.approvalRoles ?? []).includes(staff?.role);

/** Returns the only store in which `staff` may work, or null if they may work in any. */
export const getAssignedStoreId = (staff) => (staff?.role === "counter" ? staff.storeId : null);

/** Tells whether `staff` may work in `storeId`. */
export const hasStoreAccess = (staff, storeId) =>
  (getAssignedStoreId(staff) ?? storeId) === storeId;

/** Tells whether the signed-in staff member may see amounts and phone numbers. */
export const canServeCustomers = ({ staff }) => hasPermission(staff, PERMISSIONS.serveCustomers);

/** Throws unless the signed-in staff member may work in `storeId`. */
export const requireStoreAccess = ({ staff }, storeId) => {
  if (!hasStoreAccess(staff, storeId)) throw new RuleError("STORE_NOT_ALLOWED");
};

const findActiveStaff = async (executor, staffId) => {
  if (!staffId) return null;
  return executor.get(
    "SELECT id, name, role, store_id, can_use_drawer FROM staff WHERE id = ? AND deleted_at IS NULL",
    [staffId],
  );
};

/**
 * Checks `permission` against the stored staff rows, so a removal or demotion applies at once.
 * @returns {Promise<{ staff: ?object, approverId: ?string }>} `approverId` is set only when the
 *   action needed an owner's approval.
 */
export const authorizeAction = async (executor, { staffId, approverId }, permission) => {
  const staff = await findActiveStaff(executor, staffId);
  if (hasPermission(staff, permission)) return { staff, approverId: null };
  if (!canRequest(staff, permission)) throw new RuleError("PERMISSION_DENIED");

  const approver = await findActiveStaff(executor, approverId);
  if (approver?.role !== "owner") throw new RuleError("OWNER_APPROVAL_REQUIRED");
  return { staff, approverId };
};
