import { auditLedger } from "../audit/auditLedger";
import { createId } from "../database/ids";
import { RuleError } from "../RuleError";
import { findLocalBusiness } from "../sync/businesses";
import { saveSyncState } from "../sync/syncState";
import { createDamageError } from "./backupFormat";
import { authorizeReplacement, replaceDatabase, withDatabase } from "./replaceDatabase";
import {
  installStagedPhotos,
  readManifest,
  removeStagedPhotos,
  unpackBackup,
} from "./unpackBackup";

/** SQLITE_NOTADB and SQLITE_CORRUPT; the drivers expose only the message. */
const CORRUPTION_MESSAGE = /not a database|malformed/;

const readSchema = async (database) =>
  JSON.stringify(
    await database.read((reader) =>
      reader.all("SELECT type, name, sql FROM sqlite_schema ORDER BY type, name"),
    ),
  );

const countRecordsSince = ({ database }, epochMs) =>
  database.readConcurrently((reader) =>
    reader.get(
      `SELECT (SELECT count(invoice_no) FROM order_summaries WHERE created_at > $epochMs) order_count,
              (SELECT count(*) FROM document_revisions
               WHERE source_type = 'payment' AND created_at > $epochMs) payment_count`,
      { epochMs },
    ),
  );

/**
 * Reads a backup's manifest for the confirmation. Changes nothing. Throws BACKUP_OTHER_BUSINESS
 * if this phone has orders of a different business, unless `isJoining`.
 * @param {{ source: import("./unpackBackup").BackupSource, isJoining?: boolean }} input
 * @returns {Promise<{ source: object, manifest: object, orderCount: number,
 *   paymentCount: number }>} The counts are of this phone's records that the backup lacks.
 */
export const previewRestore = async (context, { source, isJoining }) => {
  const business = await authorizeReplacement(context);
  const manifest = await readManifest(source);
  if (!business) return { source, manifest, orderCount: 0, paymentCount: 0 };

  const isSameBusiness = business.id === manifest.businessId;
  const counts = await countRecordsSince(context, isSameBusiness ? manifest.createdAt : 0);
  if (!isSameBusiness && counts.orderCount > 0 && !isJoining) {
    throw new RuleError("BACKUP_OTHER_BUSINESS", { name: manifest.businessName });
  }
  return { source, manifest, ...counts };
};

const verifyDatabase = async (database, { expectedSchema, manifest, onProgress }) => {
  if ((await readSchema(database)) !== expectedSchema) {
    throw createDamageError("sqlite_schema differs from that of the migrations");
  }
  if ((await findLocalBusiness({ database }))?.id !== manifest.businessId) {
    throw createDamageError(`the database does not hold business ${manifest.businessId}`);
  }
  const failedChecks = await auditLedger(
    { database },
    { onProgress: (fraction) => onProgress?.({ step: "checking", fraction }) },
  );
  const blockingCheck = failedChecks.find(({ name }) => name !== "invoiceNumbers");
  if (blockingCheck) throw createDamageError(`audit check ${blockingCheck.name} failed`);
};

const fillDatabase = async (context, databaseName, input) => {
  const { sqlite } = context;
  const expectedSchema = await withDatabase(sqlite, databaseName, readSchema);
  await sqlite.deleteDatabase(databaseName);
  await unpackBackup(context, { ...input, databaseName });

  await withDatabase(sqlite, databaseName, async (database) => {
    await verifyDatabase(database, { ...input, expectedSchema });
    // An id that storage does not hold makes the database take a new identity when it is opened,
    // so no invoice number issued since the backup is issued again.
    await saveSyncState({ database }, { deviceId: createId(context), isBackupRequested: false });
  }).catch((error) => {
    throw CORRUPTION_MESSAGE.test(error.message) ? createDamageError(error.message) : error;
  });
  await installStagedPhotos(context);
};

/**
 * Replaces this phone's data with a backup that passes its checksums and the audit. On any failure
 * the live data is untouched. The caller then reopens the business data.
 * @param {object} input `source` and `manifest` from `previewRestore`, an optional `signal`, and
 *   an optional `onProgress({ step: "unpacking" | "checking", fraction })`.
 */
export const restoreBackup = (context, input) =>
  replaceDatabase(context, async (databaseName) => {
    await removeStagedPhotos(context);
    await fillDatabase(context, databaseName, input).finally(() => removeStagedPhotos(context));
  });
