import { runRead } from "../database/runService";
import { PERMISSIONS } from "../permissions";
import { findLocalBusiness } from "./businesses";
import { deleteFiles } from "./driveRequests";
import { buildFileName } from "./fileNames";
import { clearMarker } from "./marker";

/**
 * Recovers from damaged batches. Deleting every marker makes each device send all its rows at its
 * next sync; the corrupt files and the rejected transactions are then discarded.
 */
export const repairSync = async (context) => {
  const corruptFiles = await runRead(context, PERMISSIONS.manageBusiness, (reader) =>
    reader.all("SELECT file_id id FROM pulled_files WHERE is_corrupt = 1"),
  );
  const business = await findLocalBusiness(context);
  const markers = await context.drive.list({
    namePrefix: buildFileName("marker", business.id, ""),
  });

  await context.database.write(clearMarker);
  await deleteFiles(context, markers.files);
  await deleteFiles(context, corruptFiles);
  await context.database.write(async (transaction) => {
    await transaction.run("DELETE FROM pulled_files WHERE is_corrupt = 1");
    await transaction.run("DELETE FROM pending_transactions WHERE is_rejected");
  });
};
