// A database uploads a marker when it enqueues all its rows, so a missing marker means that Drive
// may lack them. Its content is the business name, which a joining phone shows.
import { createId } from "../database/ids";
import { downloadIfExists } from "./driveRequests";
import { enqueueAllRows } from "./enqueueAllRows";
import { buildFileName } from "./fileNames";
import { readSyncState, saveSyncState, updateSyncState } from "./syncState";

/** Returns the business name in a marker, or null if the marker has been deleted. */
export const readMarker = async (session, fileId) => {
  const bytes = await downloadIfExists(session, fileId);
  return bytes && new TextDecoder().decode(bytes);
};

/** Makes the next sync send every row and check every photo again. */
export const clearMarker = async (transaction) => {
  await updateSyncState(transaction, { markerFileId: null, lastPulledAt: null });
  await transaction.run("DELETE FROM photo_files");
};

/** Checks the marker with one request. Without one, creates it and enqueues every row. */
export const ensureMarker = async (session) => {
  const { drive, database, business, signal } = session;
  const content = new TextEncoder().encode(business.name);
  const { markerFileId } = await readSyncState(session);
  if (markerFileId) {
    const storedName = await readMarker(session, markerFileId);
    if (storedName === business.name) return;
    if (storedName !== null) {
      await drive.update(markerFileId, content, { signal });
      return;
    }
    await database.write(async (transaction) => {
      await clearMarker(transaction);
      // The backups may be gone too, so the weekly one becomes due.
      await updateSyncState(transaction, { lastBackupAt: null });
    });
  }

  const name = buildFileName("marker", business.id, createId(session));
  const marker = await drive.upload(name, content, { signal });
  await enqueueAllRows(session);
  await saveSyncState(session, { markerFileId: marker.id });
};
