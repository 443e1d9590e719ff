// The connection belongs to the phone, so it is kept in key-value storage: a restore leaves it as
// it is, and a reinstall clears it even where the keychain keeps Google's token.
import { requirePermission } from "../database/runService";
import { PERMISSIONS } from "../permissions";
import { findLocalBusiness, listDriveBusinesses } from "./businesses";
import { clearMarker } from "./marker";
import { readSyncState } from "./syncState";

const ACCOUNT_EMAIL_KEY = "driveAccountEmail";
const MAX_DISCONNECTED_LOG_ROW_COUNT = 20_000;

/** Requires an owner, except on a phone without a business, where anyone may connect or restore. */
export const requireOwnerIfSetUp = async (context) => {
  if (!(await findLocalBusiness(context))) return;
  await requirePermission(context, PERMISSIONS.manageBusiness);
};

/** @returns {Promise<?string>} The Google account that this phone syncs with, or null. */
export const getAccountEmail = async ({ storage, driveAuth }) =>
  driveAuth.isConfigured ? storage.getItem(ACCOUNT_EMAIL_KEY) : null;

/** Stops syncing and deletes this phone's credentials. The files on Drive stay. */
export const disconnectDrive = async (context) => {
  await requireOwnerIfSetUp(context);
  await context.storage.removeItem(ACCOUNT_EMAIL_KEY);
  await context.driveAuth.disconnect();
};

/**
 * Disconnects, then signs in to a Google account. Nothing is uploaded until `enableSync`, so the
 * caller can first ask what to do about another business in the account.
 * @returns {Promise<?{ accountEmail: string, businesses: object[], isBusinessMissing: boolean }>}
 *   Null if the user cancels. `businesses` is from `listDriveBusinesses`. `isBusinessMissing` tells
 *   that this business has synced before but has no files here, so the account may be a wrong one.
 */
export const signInToDrive = async (context) => {
  await disconnectDrive(context);
  if (!(await context.driveAuth.connect())) return null;
  const accountEmail = await context.drive.getAccountEmail();
  const businesses = await listDriveBusinesses(context);
  const state = await readSyncState(context);
  const isBusinessMissing =
    Boolean(state?.lastSyncedAt) && !businesses.some(({ isCurrent }) => isCurrent);
  return { accountEmail, businesses, isBusinessMissing };
};

/**
 * Starts syncing with the account that `signInToDrive` returned.
 * @param {{ accountEmail: string }} input
 */
export const enableSync = async (context, { accountEmail }) => {
  await requireOwnerIfSetUp(context);
  await context.storage.setItem(ACCOUNT_EMAIL_KEY, accountEmail);
};

/** Clears a long change log while Drive is not connected; the next sync then sends every row. */
export const trimChangeLog = async (context) => {
  if (await getAccountEmail(context)) return;
  await context.database.write(async (transaction) => {
    const { rowCount } = await transaction.get(
      `SELECT (SELECT max(seq) FROM change_log) - (SELECT min(seq) FROM change_log) + 1 row_count`,
    );
    if (rowCount <= MAX_DISCONNECTED_LOG_ROW_COUNT) return;
    await transaction.run("DELETE FROM change_log");
    await clearMarker(transaction);
  });
};
