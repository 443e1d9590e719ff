import { createId } from "../database/ids";
import { RuleError } from "../RuleError";
import { findLocalBusiness } from "../sync/businesses";
import { readSyncState, updateSyncState } from "../sync/syncState";
import { createDamageError } from "./backupFormat";
import { replaceDatabase, withDatabase } from "./replaceDatabase";
import { installStagedPhotos, removeStagedPhotos, unpackBackup } from "./unpackBackup";
import { verifyBooks } from "./verifyBooks";

/** SQLite's messages for a file that is corrupt or cannot be migrated; drivers expose no code. */
const INVALID_DATABASE_MESSAGE = /not a database|malformed|unsupported file format|already exists/;

const translateDatabaseError = (error) => {
  if (error.code === "DATABASE_TOO_NEW") return new RuleError("BACKUP_TOO_NEW");
  return INVALID_DATABASE_MESSAGE.test(error.message) ? createDamageError(error.message) : error;
};

const readSchema = async (database) =>
  JSON.stringify(
    await database.read((reader) =>
      reader.all("SELECT type, name, sql FROM sqlite_schema ORDER BY type, name"),
    ),
  );

const verifyDatabase = async (database, { expectedSchema, manifest, ...options }) => {
  if ((await readSchema(database)) !== expectedSchema) {
    throw createDamageError("sqlite_schema differs from that of the migrations");
  }
  if ((await findLocalBusiness({ database }))?.id !== manifest.businessId) {
    throw createDamageError(`the database does not hold business ${manifest.businessId}`);
  }
  if (!(await readSyncState({ database }))) throw createDamageError("sync_state is empty");
  const checkNames = await verifyBooks(database, options);
  if (checkNames.length > 0) throw createDamageError(`audit checks failed: ${checkNames}`);
};

const resetDeviceState = (context, database) =>
  database.write(async (transaction) => {
    await updateSyncState(transaction, {
      // An id that storage does not hold makes the database take a new identity when it is opened,
      // so no invoice number issued since the backup is issued again.
      deviceId: createId(context),
      isBackupRequested: false,
      lastBackupAttemptAt: null,
    });
    // The phone that made the backup may have saved this draft since, with the same tag codes.
    await transaction.run("DELETE FROM order_draft");
  });

const fillDatabase = async (context, databaseName, input) => {
  const { sqlite } = context;
  const expectedSchema = await withDatabase(sqlite, databaseName, readSchema);
  await sqlite.deleteDatabase(databaseName);
  await unpackBackup(context, { ...input, databaseName });

  await withDatabase(sqlite, databaseName, async (database) => {
    await verifyDatabase(database, { ...input, expectedSchema });
    await resetDeviceState(context, database);
  }).catch((error) => {
    throw translateDatabaseError(error);
  });
  await installStagedPhotos(context);
};

/**
 * Replaces this phone's data with a backup that passes its checksums and the audit. On any failure
 * the live data is untouched. The caller then reopens the business data.
 * @param {import("./progress").TaskOptions & { source: object, manifest: object }} input `source`
 *   and `manifest` are from `previewRestore`.
 */
export const restoreBackup = (context, input) =>
  replaceDatabase(context, input, async (databaseName) => {
    await removeStagedPhotos(context);
    await fillDatabase(context, databaseName, input).finally(() => removeStagedPhotos(context));
  });
