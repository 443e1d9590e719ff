import { createLocale } from "../../locales/documentText";
import { getBusinessDate } from "../../utils/dates";
import { runRead } from "../database/runService";
import { PERMISSIONS } from "../permissions";
import { getPhotoPath } from "../photos/photoRows";
import { RuleError } from "../RuleError";
import { shareFile } from "./shareFiles";

/**
 * Opens the share sheet with a saved damage photo, named for its invoice, kind and date.
 * @param {{ photoId: string }} input
 */
export const sharePhoto = async (context, { photoId }) => {
  const photo = await runRead(context, PERMISSIONS.serveCustomers, (reader) =>
    reader.get(
      `SELECT invoice_no, kind, taken_at FROM garment_photos JOIN order_summaries USING (order_id)
       WHERE id = ? AND deleted_at IS NULL`,
      [photoId],
    ),
  );
  const path = getPhotoPath(photoId);
  if (!photo || !(await context.files.exists(path))) throw new RuleError("PHOTO_NOT_ON_DEVICE");

  const date = getBusinessDate(photo.takenAt);
  const { t, formatFullDate } = createLocale(date);
  const kind = t(`common.damageKinds.${photo.kind}`);
  const fileName = `${photo.invoiceNo} ${kind} ${formatFullDate(date)}.jpg`;
  await shareFile(context, { fileName, mimeType: "image/jpeg", path });
};
