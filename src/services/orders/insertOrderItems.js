import { insertRows } from "../database/rows";
import { insertPhotoRows } from "../photos/photoRows";
import { RuleError } from "../RuleError";

/**
 * Inserts the lines from `buildInvoice` and the photos taken during entry, for a stored invoice.
 * A photo follows its piece if that piece's code had to be drawn again.
 */
export const insertOrderItems = async (transaction, invoice, { lines, assignedCodes, photos }) => {
  if (photos.some((photo) => !assignedCodes.has(photo.tagCode))) {
    throw new RuleError("TAG_NOT_FOUND", {}, "photos");
  }
  await insertRows(
    transaction,
    "order_lines",
    lines.map((line) => ({ ...line, revisionId: invoice.revisionId })),
  );
  await insertPhotoRows(
    transaction,
    invoice.orderId,
    photos.map((photo) => ({ ...photo, tagCode: assignedCodes.get(photo.tagCode) })),
  );
};
