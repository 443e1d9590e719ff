// Triggers put a photo in `photo_queue` whenever its row or its files on Drive change.
import { getPhotoPath } from "../photos/photoRows";
import { deleteFiles, downloadIfExists, throwIfCancelled } from "./driveRequests";
import { buildFileName, parseFileNames } from "./fileNames";
import { isValidId } from "./syncedSchema";

/** A backlog is spread over several syncs, so that records never wait long behind photos. */
const MAX_TRANSFER_COUNT = 20;
/** Far above any 1280 px JPEG. A larger file is ignored. */
const MAX_PHOTO_BYTES = 10_000_000;
const DOWNLOAD_PATH = "photo-download.tmp";

/** Records listed photo files, whose `suffix` is the photo's id. */
export const insertPhotoFiles = (transaction, files) =>
  transaction.run(
    `INSERT INTO photo_files
     SELECT value ->> 'id', value ->> 'createdAt', value ->> 'suffix' FROM json_each(?)
     WHERE value ->> 'sizeBytes' <= ${MAX_PHOTO_BYTES} ON CONFLICT DO NOTHING`,
    [files],
  );

const deletePhotoFileRow = ({ database }, fileId) =>
  database.write((transaction) =>
    transaction.run("DELETE FROM photo_files WHERE file_id = ?", [fileId]),
  );

const uploadPhoto = async ({ drive, files, database, business, signal }, { id, photoId }) => {
  const bytes = await files.readBytes(getPhotoPath(photoId));
  const file = await drive.upload(buildFileName("photo", business.id, photoId), bytes, { signal });
  await database.write(async (transaction) => {
    await insertPhotoFiles(transaction, parseFileNames([file]));
    // That insert queued the photo again, which matters only if it was deleted meanwhile.
    await transaction.run(
      `DELETE FROM photo_queue WHERE id > $id AND photo_id = $photoId
         AND (SELECT deleted_at FROM garment_photos WHERE id = $photoId) IS NULL`,
      { id, photoId },
    );
  });
};

const downloadPhoto = async (session, { photoId, fileId }) => {
  const bytes = await downloadIfExists(session, fileId);
  if (!bytes) return deletePhotoFileRow(session, fileId);
  // A file cut short by a crash must not be taken for the photo.
  await session.files.writeBytes(DOWNLOAD_PATH, bytes);
  return session.files.move(DOWNLOAD_PATH, getPhotoPath(photoId));
};

/** Takes a photo one step towards the state of its row. Returns whether that needed a request. */
const syncPhoto = async (session, entry) => {
  const { photoId, fileId, hasRow, isDeleted } = entry;
  if (!hasRow || !isValidId(photoId)) return false;
  const path = getPhotoPath(photoId);

  if (isDeleted) {
    await session.files.remove(path);
    if (!fileId) return false;
    await deleteFiles(session, [{ id: fileId }]);
    await deletePhotoFileRow(session, fileId);
    return true;
  }

  const isOnDevice = await session.files.exists(path);
  if (isOnDevice === Boolean(fileId)) return false;
  await (isOnDevice ? uploadPhoto : downloadPhoto)(session, entry);
  return true;
};

const readNextEntry = (reader) =>
  reader.get(
    `SELECT queue.id, queue.photo_id, photo.id IS NOT NULL has_row,
            photo.deleted_at IS NOT NULL is_deleted,
            (SELECT file_id FROM photo_files WHERE photo_id = queue.photo_id) file_id
     FROM photo_queue queue LEFT JOIN garment_photos photo ON photo.id = queue.photo_id
     ORDER BY queue.id LIMIT 1`,
  );

/** As `syncPhoto`, then dequeues the entry. A failure moves it to the end, behind the others. */
const processEntry = async (session, entry) => {
  const { database } = session;
  const isTransferred = await syncPhoto(session, entry).catch(async (error) => {
    await database.write((transaction) =>
      transaction.run(
        "UPDATE photo_queue SET id = (SELECT max(id) + 1 FROM photo_queue) WHERE id = ?",
        [entry.id],
      ),
    );
    throw error;
  });
  await database.write(async (transaction) => {
    await transaction.run("DELETE FROM photo_queue WHERE id = ?", [entry.id]);
    // An open screen may be waiting for the file.
    if (isTransferred) transaction.markChanged();
  });
  return isTransferred;
};

/**
 * Uploads, downloads and deletes queued photos.
 * @returns {Promise<boolean>} True if it stopped at the transfer limit with photos still queued.
 */
export const syncPhotos = async (session) => {
  let transferCount = 0;
  for (;;) {
    throwIfCancelled(session);
    const entry = await session.database.read(readNextEntry);
    if (!entry) return false;
    if (transferCount === MAX_TRANSFER_COUNT) return true;
    if (await processEntry(session, entry)) transferCount += 1;
  }
};
