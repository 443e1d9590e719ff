import { runRead } from "../database/runService";
import { SELECT_ORDER_GARMENTS } from "../garments/garmentRows";
import { PERMISSIONS } from "../permissions";
import { RuleError } from "../RuleError";
import { getPhotoPath } from "./photoRows";

/** Returns one row of `SELECT_ORDER_GARMENTS`, or throws TAG_NOT_FOUND. */
export const getGarmentRow = async (reader, { orderId, tagCode }) => {
  const garment = await reader.get(
    `SELECT * FROM (${SELECT_ORDER_GARMENTS}) WHERE tag_code = $tagCode`,
    { orderId, tagCode },
  );
  if (!garment) throw new RuleError("TAG_NOT_FOUND");
  return garment;
};

/**
 * Returns the garment that is about to be photographed; see `getGarmentRow`.
 * @param {{ orderId: string, tagCode: string }} input
 */
export const getPhotoSubject = (context, input) =>
  runRead(context, PERMISSIONS.trackGarments, (reader) => getGarmentRow(reader, input));

/**
 * Returns an order's photos, oldest first: `{ id, kind, note, takenAt, orderId, tagCode,
 * invoiceNo, garmentName, serviceName }`.
 * @param {{ orderId: string }} input
 */
export const listOrderPhotos = (context, { orderId }) =>
  runRead(context, PERMISSIONS.trackGarments, (reader) =>
    reader.all(
      `SELECT photo.id, photo.kind, photo.note, photo.taken_at,
              order_id, tag_code, invoice_no, garment_name, service_name
       FROM garment_photos photo JOIN (${SELECT_ORDER_GARMENTS}) garment USING (order_id, tag_code)
       WHERE photo.order_id = $orderId AND photo.deleted_at IS NULL
       ORDER BY photo.taken_at, photo.id`,
      { orderId },
    ),
  );

/**
 * Resolves a photo's relative path against the current document directory.
 * @param {{ photoId: string }} input
 * @returns {Promise<?string>} Null if the file is not on this device.
 */
export const findPhotoUri = async ({ files }, { photoId }) => {
  const path = getPhotoPath(photoId);
  return (await files.exists(path)) ? files.getUri(path) : null;
};
