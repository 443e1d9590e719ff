import { insertRows, updateRow } from "../database/rows";
import { validateChoice, validateNote } from "../validation";

export const DAMAGE_KINDS = ["stain", "tear", "missing_button", "colour_fade", "other"];
export const PHOTO_DIRECTORY = "photos";

/** Returns a photo's path relative to the document directory, which moves when iOS updates an app. */
export const getPhotoPath = (photoId) => `${PHOTO_DIRECTORY}/${photoId}.jpg`;

/**
 * Inserts the rows of photos whose files are already at `getPhotoPath(id)`.
 * @param {{ id: string, tagCode: string, kind: string, note?: string, takenAt: number }[]} photos
 */
export const insertPhotoRows = (transaction, orderId, photos) =>
  insertRows(
    transaction,
    "garment_photos",
    photos.map(({ id, tagCode, kind, note, takenAt }) => ({
      id,
      orderId,
      tagCode,
      kind: validateChoice(kind, DAMAGE_KINDS, "kind"),
      note: validateNote(note),
      takenAt,
    })),
  );

/**
 * Deletes the rows of photos whose garment is no longer on the order.
 * @returns {Promise<string[]>} Their ids; remove the files after the commit.
 */
export const deleteOrphanPhotoRows = async (transaction, orderId) => {
  const photos = await transaction.all(
    `SELECT id FROM garment_photos WHERE order_id = $orderId AND deleted_at IS NULL
       AND tag_code NOT IN (SELECT tag_code FROM garments WHERE order_id = $orderId)`,
    { orderId },
  );
  for (const { id } of photos) {
    await updateRow(transaction, "garment_photos", id, { deletedAt: transaction.now });
  }
  return photos.map((photo) => photo.id);
};
