import { createId } from "../database/ids";
import { RuleError } from "../RuleError";
import { findLocalBusiness } from "./businesses";
import { compactBatches } from "./compactBatches";
import { registerDevice } from "./devices";
import { DRIVE_ERROR_CODES } from "./DriveError";
import { ensureMarker } from "./marker";
import { pullChanges } from "./pullChanges";
import { pushChanges } from "./pushChanges";
import { hasRequiredRows } from "./requiredRows";
import { readSyncedSchema } from "./syncedSchema";
import { syncPhotos } from "./syncPhotos";
import { saveSyncState } from "./syncState";

/**
 * @typedef {object} SyncOptions
 * @property {AbortSignal} [signal]
 * @property {(progress: { step: "preparing" | "downloading" | "uploading" | "compacting",
 *   fraction: number }) => void} [onProgress] `fraction` is that of the step.
 */

/** A session is the context of one sync, which each step receives. */
const createSession = async (context, { business, signal, onProgress }) => ({
  ...context,
  business,
  signal,
  schema: await readSyncedSchema(context),
  reportProgress: (step, fraction) => onProgress?.({ step, fraction }),
});

/** A full Drive refuses a new marker, but other devices' changes can still be pulled. */
const ensureMarkerOrPull = async (session) => {
  try {
    await ensureMarker(session);
  } catch (error) {
    if (error.code === DRIVE_ERROR_CODES.storageFull) await pullChanges(session);
    throw error;
  }
};

/**
 * Exchanges changes with Drive. It can be interrupted at any point and never holds the database
 * queue during a request. Callers run one at a time; failures of Drive are DriveErrors.
 * @param {SyncOptions} [options]
 * @returns {Promise<{ hasQueuedPhotos: boolean }>} If true, another sync continues with them.
 */
export const runSync = async (context, options) => {
  const business = await findLocalBusiness(context);
  const session = await createSession(context, { ...options, business });
  await registerDevice(session);
  await ensureMarkerOrPull(session);
  const listing = await pullChanges(session);
  await pushChanges(session);
  if (listing.isFull) await compactBatches(session, listing.batches);
  const hasQueuedPhotos = await syncPhotos(session);
  await saveSyncState(session, { lastSyncedAt: context.clock.now() });
  return { hasQueuedPhotos };
};

/**
 * Fills an empty database with a business's records from Drive; photos follow with later syncs.
 * The database gets a temporary device id, so it takes a new id and an unused code when it is next
 * opened. Throws BUSINESS_NOT_UPLOADED if the business's first batch is not on Drive yet.
 * @param {object} context The adapters and `database`.
 * @param {SyncOptions & { business: { id: string, name: string } }} options
 */
export const pullBusiness = async (context, options) => {
  const { database, clock } = context;
  const device = { id: createId(context) };
  await database.write((transaction) =>
    transaction.run("REPLACE INTO sync_state (id, device_id, device_code) VALUES (1, ?, '')", [
      device.id,
    ]),
  );
  const session = await createSession({ ...context, device }, options);
  await ensureMarker(session);
  await pullChanges(session);
  // A later edit of the business row can arrive without the first batch.
  const isUsable = (await findLocalBusiness(context)) && (await database.read(hasRequiredRows));
  if (!isUsable) throw new RuleError("BUSINESS_NOT_UPLOADED");
  await saveSyncState(session, { lastSyncedAt: clock.now() });
};
