// Backups need databases in files, which are deleted when the importing test file ends.
import { mkdtempSync, readdirSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { createNodeSqlite } from "../../scripts/support/nodeAdapters";
import { openBackupFile, writeBackupFile } from "../../src/services/backup/backupFile";
import { previewRestore } from "../../src/services/backup/previewRestore";
import { restoreBackup } from "../../src/services/backup/restoreBackup";
import { openBusinessData } from "../../src/services/database/openBusinessData";
import { runSync } from "../../src/services/sync/runSync";
import { createPickedFile } from "../fakes/device/fakeDocumentPicker";
import { createFakeSharing } from "../fakes/printing/fakeSharing";
import { selectRows } from "./builders";
import { createEmptyContext } from "./createTestBusiness";
import { connectDrive, createFirstPhone, createPhoneAdapters } from "./syncedPhones";

/** With this limit, the database, each large photo and the manifest take a part each. */
export const SMALL_PARTS = { maxContentBytes: 1000 };
export const LARGE_PHOTO = "J".repeat(900);

const directories = [];
afterAll(() => directories.forEach((directory) => rmSync(directory, { recursive: true })));

/** Returns a SQLite adapter on a new temporary directory, plus `listFiles()`. */
export const createFileSqlite = () => {
  const directory = mkdtempSync(path.join(tmpdir(), "kalaf-test-"));
  directories.push(directory);
  const sqlite = createNodeSqlite(directory);
  return {
    ...sqlite,
    openConnection: async (name) => {
      const connection = await sqlite.openConnection(name);
      // It fails on a file that is not a database, which the code under test must find out itself.
      await Promise.allSettled([connection.execAsync("PRAGMA synchronous = OFF")]);
      return connection;
    },
    listFiles: () => readdirSync(directory).filter((name) => name.endsWith(".db")),
  };
};

/** As `createFirstPhone`, with its database in a file. */
export const createFilePhone = (adapters) =>
  createFirstPhone({
    adapters: { sqlite: createFileSqlite(), ...createFakeSharing(), ...adapters },
  });

export const createConnectedPhone = async () => {
  const phone = await createFilePhone();
  await connectDrive(phone.owner);
  await runSync(phone.owner);
  return phone;
};

/** Returns the adapters of another phone that can reach the Drive of `phone`. */
export const createSecondAdapters = ({ backend }) => ({
  ...createPhoneAdapters(backend, 2),
  sqlite: createFileSqlite(),
});

/** Returns another phone at first run. Nobody is signed in to its `owner` context. */
export const createEmptyPhone = async (phone) => {
  const owner = await createEmptyContext(createSecondAdapters(phone));
  return { owner, database: owner.database };
};

export const createBackupBytes = async ({ owner }, options) => {
  await writeBackupFile(owner, { path: "test.zip", ...options });
  const bytes = await owner.files.readBytes("test.zip");
  await owner.files.remove("test.zip");
  return bytes;
};

export const previewBytes = async (context, bytes) =>
  previewRestore(context, { source: await openBackupFile(createPickedFile({ bytes })) });

export const restoreBytes = async (context, bytes, options) =>
  restoreBackup(context, { ...(await previewBytes(context, bytes)), ...options });

/** Returns the phone as it is after a restart. */
export const reopenPhone = async (phone) => {
  await phone.database.close();
  const { database, device } = await openBusinessData(phone.owner);
  return { ...phone, database, owner: { ...phone.owner, database, device } };
};

export const listInvoiceNumbers = async (phone) => {
  const sql = "SELECT invoice_no FROM order_summaries ORDER BY created_at, invoice_no";
  return (await selectRows(phone, sql)).map((row) => row.invoiceNo);
};
