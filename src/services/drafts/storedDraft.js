// The stored draft belongs to this device, so its writes are not logged and invalidate no query.
import { runWrite } from "../database/runService";
import { PERMISSIONS } from "../permissions";
import { getPhotoPath } from "../photos/photoRows";
import { isDraftEmpty } from "./orderDraft";

/** Returns the half-entered order, or null. */
export const findStoredDraft = async (reader) => {
  const row = await reader.get("SELECT payload FROM order_draft");
  return row && JSON.parse(row.payload);
};

const writeDraft = (transaction, draft) =>
  isDraftEmpty(draft)
    ? transaction.run("DELETE FROM order_draft")
    : transaction.run("INSERT OR REPLACE INTO order_draft (id, payload) VALUES (1, ?)", [draft]);

/**
 * Replaces the stored draft and deletes the files of the photos that it no longer has. Saving an
 * empty draft discards the order. `createOrder` clears the draft itself and keeps the photos.
 * @param {{ draft: object }} input
 */
export const saveOrderDraft = async (context, { draft }) => {
  const previousPhotos = await runWrite(
    context,
    PERMISSIONS.serveCustomers,
    async (transaction) => {
      const previousDraft = await findStoredDraft(transaction);
      await writeDraft(transaction, draft);
      return previousDraft?.photos ?? [];
    },
  );

  const keptIds = new Set(draft.photos.map((photo) => photo.id));
  const droppedPhotos = previousPhotos.filter((photo) => !keptIds.has(photo.id));
  await Promise.all(droppedPhotos.map((photo) => context.files.remove(getPhotoPath(photo.id))));
};
