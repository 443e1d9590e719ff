import { auditLedger } from "../../src/services/audit/auditLedger";
import { PHOTO_DIRECTORY } from "../../src/services/photos/photoRows";
import { selectRows } from "../support/builders";
import { readSyncedRows } from "../support/syncedPhones";

const selectIds = async ({ context }, sql) => (await selectRows(context, sql)).map(({ id }) => id);

/** Lists the revisions (of payments, invoices and all other documents) and the stage events. */
export const listRecordIds = (device) =>
  selectIds(device, "SELECT id FROM document_revisions UNION ALL SELECT id FROM stage_events");

const listDifferentTables = async (simulation, { context }) => {
  const expectedRows = await readSyncedRows(simulation.devices[0].context);
  return Object.entries(await readSyncedRows(context))
    .filter(([name, rows]) => JSON.stringify(rows) !== JSON.stringify(expectedRows[name]))
    .map(([name]) => name);
};

const listMissingRecords = async (simulation, device) => {
  const recordIds = new Set(await listRecordIds(device));
  return [...simulation.recordIds].filter((id) => !recordIds.has(id));
};

const listMismatchedPhotos = async (simulation, device) => {
  const fileNames = await device.context.files.list(PHOTO_DIRECTORY);
  const photos = await selectRows(device.context, "SELECT id, deleted_at FROM garment_photos");
  return photos.filter(({ id, deletedAt }) => fileNames.includes(`${id}.jpg`) !== !deletedAt);
};

const EXCESS_WRITE_OFFS = `
  SELECT order_id id FROM order_summaries WHERE written_off_paise > 0 AND balance_paise < 0`;

/** Each returns the faults that it finds on one device. */
const CHECKS = {
  differentTables: listDifferentTables,
  missingRecords: listMissingRecords,
  pendingTransactions: (simulation, device) =>
    selectIds(device, "SELECT id FROM pending_transactions"),
  excessWriteOffs: (simulation, device) => selectIds(device, EXCESS_WRITE_OFFS),
  // The audit also reports repeated invoice numbers.
  failedAuditChecks: (simulation, { context }) => auditLedger(context),
  mismatchedPhotos: listMismatchedPhotos,
};

/** Throws unless the devices hold the same complete and balanced books. */
export const verifyConvergence = async (simulation) => {
  for (const [name, listFaults] of Object.entries(CHECKS)) {
    for (const [index, device] of simulation.devices.entries()) {
      const faults = await listFaults(simulation, device);
      if (faults.length > 0)
        throw new Error(`Device ${index} has ${name} ${JSON.stringify(faults)}`);
    }
  }
};
