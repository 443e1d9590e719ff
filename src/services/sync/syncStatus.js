import { MINUTE_MS } from "../../utils/dates";
import { SCHEMA_VERSION } from "../database/migrate";
import { getAccountEmail } from "./connection";

const MAX_CLOCK_OFFSET_MS = 10 * MINUTE_MS;
/** Counting stops here, because a first sync has the whole history in the log. */
export const MAX_COUNTED_CHANGES = 100;

/**
 * @returns {Promise<object>} `isConfigured` (the build has an OAuth client), `isConnected`,
 *   `accountEmail`, `lastSyncedAt` (epoch ms or null), `unsentChangeCount` (transactions, up to
 *   MAX_COUNTED_CHANGES), `queuedPhotoCount`, `hasOtherDevices`, and the warnings `isClockWrong`,
 *   `needsAppUpdate` and `hasCorruptData`. Counts are 0 and warnings false while not connected.
 */
export const getSyncStatus = async (context) => {
  const accountEmail = await getAccountEmail(context);
  const isConnected = accountEmail !== null;
  const { hasNewerBatch, ...status } = await context.database.read((reader) =>
    reader.get(
      `SELECT last_synced_at,
         EXISTS (SELECT 1 FROM devices WHERE id <> sync_state.device_id AND deleted_at IS NULL)
           has_other_devices,
         (SELECT count(*) FROM (SELECT DISTINCT transaction_id FROM change_log WHERE $isConnected
                                LIMIT ${MAX_COUNTED_CHANGES})) unsent_change_count,
         (SELECT count(DISTINCT photo_id) FROM photo_queue WHERE $isConnected) queued_photo_count,
         $isConnected AND abs(clock_offset_ms) > ${MAX_CLOCK_OFFSET_MS} is_clock_wrong,
         $isConnected AND EXISTS (SELECT 1 FROM pulled_files WHERE newer_version > $version)
           has_newer_batch,
         $isConnected AND EXISTS (SELECT 1 FROM pulled_files WHERE is_corrupt = 1
           UNION ALL SELECT 1 FROM pending_transactions WHERE is_rejected) has_corrupt_data
       FROM sync_state`,
      { isConnected, version: SCHEMA_VERSION },
    ),
  );
  const { isConfigured } = context.driveAuth;
  return { isConfigured, isConnected, accountEmail, needsAppUpdate: hasNewerBatch, ...status };
};
