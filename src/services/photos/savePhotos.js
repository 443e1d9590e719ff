import { createId } from "../database/ids";
import { updateRow } from "../database/rows";
import { runRead, runWrite } from "../database/runService";
import { PERMISSIONS } from "../permissions";
import { RuleError } from "../RuleError";
import { validateChoice, validateNote } from "../validation";
import { DAMAGE_KINDS, getPhotoPath, insertPhotoRows } from "./photoRows";
import { getGarmentRow } from "./readPhotos";

const MAX_EDGE_PX = 1280;

/**
 * @typedef {object} PhotoInput
 * @property {{ uri: string, width: number, height: number }} image The camera's capture.
 * @property {number} takenAt Epoch milliseconds.
 * @property {string} tagCode
 * @property {string} kind One of `DAMAGE_KINDS`.
 * @property {string} [note]
 */

/**
 * Shrinks a capture into app storage without writing a row, for an order that is being entered.
 * @param {PhotoInput} input
 * @returns {Promise<{ id: string, tagCode: string, kind: string, note: string, takenAt: number }>}
 */
export const importPhoto = async (context, { image, takenAt, tagCode, kind, note }) => {
  const photo = await runRead(context, PERMISSIONS.trackGarments, (reader) => ({
    id: createId(reader),
    tagCode,
    kind: validateChoice(kind, DAMAGE_KINDS, "kind"),
    note: validateNote(note),
    takenAt,
  }));
  const { uri } = await context.images.shrink(image, MAX_EDGE_PX);
  await context.files.importFile(uri, getPhotoPath(photo.id));
  return photo;
};

/**
 * Adds a photo to a saved garment. The file is written first, so a row never lacks its file.
 * @param {PhotoInput & { orderId: string }} input
 * @returns {Promise<object>} The `garment_photos` row.
 */
export const addGarmentPhoto = async (context, input) => {
  const photo = await importPhoto(context, input);
  try {
    return await runWrite(context, PERMISSIONS.trackGarments, async (transaction) => {
      const { orderId } = await getGarmentRow(transaction, input);
      return (await insertPhotoRows(transaction, orderId, [photo]))[0];
    });
  } catch (error) {
    await context.files.remove(getPhotoPath(photo.id));
    throw error;
  }
};

/**
 * Deletes a saved photo and its file.
 * @param {{ photoId: string }} input
 */
export const deleteGarmentPhoto = async (context, { photoId }) => {
  await runWrite(context, PERMISSIONS.amendRecords, async (transaction) => {
    const photo = await transaction.get(
      "SELECT id FROM garment_photos WHERE id = ? AND deleted_at IS NULL",
      [photoId],
    );
    if (!photo) throw new RuleError("PHOTO_NOT_FOUND");
    await updateRow(transaction, "garment_photos", photoId, { deletedAt: transaction.now });
  });
  // The deletion is committed, so a file that cannot be removed must not report it as failed.
  await Promise.allSettled([context.files.remove(getPhotoPath(photoId))]);
};
