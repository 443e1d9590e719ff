import { requirePermission } from "../database/runService";
import { PERMISSIONS } from "../permissions";
import { RuleError } from "../RuleError";
import { findLocalBusiness } from "../sync/businesses";
import { getAccountEmail, requireOwnerIfSetUp } from "../sync/connection";
import { throwIfCancelled } from "../sync/driveRequests";
import { runSync } from "../sync/runSync";
import { readSyncState } from "../sync/syncState";
import { readManifest } from "./unpackBackup";

/**
 * Counts the records made after `since` (epoch ms; by default all of them).
 * @returns {Promise<{ orderCount: number, paymentCount: number }>}
 */
export const countRecords = async (context, { since = 0 } = {}) => {
  await requirePermission(context, PERMISSIONS.manageBusiness);
  return context.database.readConcurrently((reader) =>
    reader.get(
      `SELECT (SELECT count(invoice_no) FROM order_summaries WHERE created_at > $since) order_count,
              (SELECT count(*) FROM current_revisions
               WHERE source_type = 'payment' AND NOT is_void AND created_at > $since) payment_count`,
      { since },
    ),
  );
};

/** Returns whether the sync succeeded. No failure blocks a restore, which may be its remedy. */
const attemptSync = async (context, options) => {
  try {
    await runSync(context, options);
    return true;
  } catch {
    throwIfCancelled(options);
    return false;
  }
};

/** Returns the scope of the loss and the time after which this phone's records have no copy. */
const findLossStart = async (context, { manifest, isConnected }) => {
  const { markerFileId, lastSyncedAt } = await readSyncState(context);
  // Another phone's backup holds none of this phone's unsent records, however recent it is.
  const backedUpUntil = manifest.deviceId === context.device.id ? manifest.createdAt : 0;
  if (isConnected) {
    const syncedUntil = (markerFileId && lastSyncedAt) ?? 0;
    return { scope: "sinceSync", since: Math.max(backedUpUntil, syncedUntil) };
  }
  return !backedUpUntil && lastSyncedAt !== null && lastSyncedAt < manifest.createdAt
    ? { scope: "sinceSync", since: lastSyncedAt }
    : { scope: "sinceBackup", since: manifest.createdAt };
};

const assessLoss = async (context, { manifest, isConnected, options }) => {
  const business = await findLocalBusiness(context);
  if (!business) return null;

  if (business.id !== manifest.businessId) {
    const counts = await countRecords(context);
    if (counts.orderCount === 0) return { scope: "business", name: business.name, ...counts };
    throw new RuleError("BACKUP_OTHER_BUSINESS", { name: manifest.businessName });
  }
  if (isConnected && (await attemptSync(context, options))) return { scope: "none" };
  const { scope, since } = await findLossStart(context, { manifest, isConnected });
  return { scope, ...(await countRecords(context, { since })) };
};

/**
 * Reads a backup's manifest, syncs if Drive is connected, and finds what a restore would lose.
 * Throws BACKUP_OTHER_BUSINESS if this phone has orders of a different business.
 * @param {import("./progress").TaskOptions & { source: object }} input
 * @returns {Promise<{ source: object, manifest: object, isConnected: boolean, loss: ?object }>}
 *   `loss` is null on a phone without a business. Its `scope` is "none" or, with the result of
 *   `countRecords`, "sinceSync", "sinceBackup" or "business" (which adds the business's `name`).
 */
export const previewRestore = async (context, { source, ...options }) => {
  await requireOwnerIfSetUp(context);
  const manifest = await readManifest(context, { source, ...options });
  const isConnected = (await getAccountEmail(context)) !== null;
  const loss = await assessLoss(context, { manifest, isConnected, options });
  return { source, manifest, isConnected, loss };
};
