import { DAY_MS, HOUR_MS } from "../../utils/dates";
import { SCHEMA_VERSION } from "../database/migrate";
import { parseFileNames } from "./fileNames";

/** A file can take minutes to appear in listings, so each listing overlaps the previous one. */
const MAX_LISTING_LAG_MS = HOUR_MS;

/** Returns Drive's time from which to list files, or null when all of them are to be listed. */
const getListingStart = async (reader) => {
  const { lastPulledAt, lastFullListingAt, hasUpgraded } = await reader.get(
    `SELECT last_pulled_at, last_full_listing_at,
            EXISTS (SELECT 1 FROM pulled_files WHERE newer_version <= ?) has_upgraded
     FROM sync_state`,
    [SCHEMA_VERSION],
  );
  const isFullListingDue =
    lastPulledAt === null || lastPulledAt - lastFullListingAt >= DAY_MS || hasUpgraded;
  return isFullListingDue ? null : lastPulledAt - MAX_LISTING_LAG_MS;
};

/** Deletes the rows of removed files, and of unreadable batches so that they are retried. */
const deleteStaleFileRows = async (transaction, files, serverTime) => {
  for (const tableName of ["pulled_files", "photo_files"]) {
    await transaction.run(
      `DELETE FROM ${tableName}
       WHERE created_at < ? AND file_id NOT IN (SELECT value FROM json_each(?))`,
      [serverTime - MAX_LISTING_LAG_MS, files.map(({ id }) => id)],
    );
  }
  await transaction.run("DELETE FROM pulled_files WHERE is_corrupt OR newer_version IS NOT NULL");
  // If the pull is interrupted, the next listing must be a full one too.
  await transaction.run("UPDATE sync_state SET last_pulled_at = NULL");
};

/**
 * Lists this business's recent files, or all of them once a day by Drive's clock.
 * @returns {Promise<{ batches: object[], photos: object[], isFull: boolean, serverTime: number,
 *   clockOffsetMs: number }>} `clockOffsetMs` is how far the device's clock is ahead of Drive's.
 */
export const listBusinessFiles = async ({ drive, database, business, clock, signal }) => {
  const createdAfter = await database.read(getListingStart);
  const { files, serverTime } = await drive.list({ createdAfter, signal });
  const clockOffsetMs = clock.now() - serverTime;
  const isFull = createdAfter === null;
  if (isFull) {
    await database.write((transaction) => deleteStaleFileRows(transaction, files, serverTime));
  }

  const ownFiles = parseFileNames(files).filter((file) => file.businessId === business.id);
  const selectKind = (kind) => ownFiles.filter((file) => file.kind === kind);
  return {
    batches: selectKind("batch"),
    photos: selectKind("photo"),
    isFull,
    serverTime,
    clockOffsetMs,
  };
};
