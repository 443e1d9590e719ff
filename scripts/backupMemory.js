// Measures the peak memory of making and of restoring a large backup file.
//
//   npm run bench:backup -- --database FILE [--photos 2000]
//
// FILE is from `npm run seed` and is not changed. Each phase runs in a process of its own, so that
// it cannot reuse the memory of another.
import { deepStrictEqual } from "node:assert";
import { execFileSync } from "node:child_process";
import { createHash, randomBytes } from "node:crypto";
import fs from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { setTimeout } from "node:timers/promises";
import { parseArgs } from "node:util";

import { openBackupFile, writeBackupFile } from "../src/services/backup/backupFile";
import { previewRestore } from "../src/services/backup/previewRestore";
import { restoreBackup } from "../src/services/backup/restoreBackup";
import { getDatabaseName } from "../src/services/database/generations";
import { createId } from "../src/services/database/ids";
import { openBusinessData } from "../src/services/database/openBusinessData";
import { runWrite } from "../src/services/database/runService";
import { APPEND_ONLY_TABLES, EDITABLE_TABLES } from "../src/services/database/tables";
import { PERMISSIONS } from "../src/services/permissions";
import { getPhotoPath, insertPhotoRows, PHOTO_DIRECTORY } from "../src/services/photos/photoRows";
import { createFakeStorage } from "../test/fakes/device/fakeStorage";
import { parseCount, runScript } from "./support/commandLine";
import { createNodeSqlite, nodeCrypto, readFileRange } from "./support/nodeAdapters";
import { createNodeFiles } from "./support/nodeFiles";

const BACKUP_PATH = "backup.zip";
/** The size of a detailed 1280 px JPEG. Random bytes are as incompressible. */
const PHOTO_BYTES = 250_000;
const IDLE_DURATION_MS = 2000;

const { values: options } = parseArgs({
  options: {
    database: { type: "string" },
    photos: { type: "string", default: "2000" },
    phase: { type: "string" },
    directory: { type: "string" },
  },
});

const formatMegabytes = (byteCount) => `${Math.round(byteCount / 1e6)} MB`;

/** Runs `work(context)` on the phone stored in `directory`, as its owner if it has one. */
const withPhone = async (directory, work) => {
  await fs.mkdir(directory, { recursive: true });
  const adapters = {
    clock: Date,
    random: { getBytes: randomBytes },
    crypto: nodeCrypto,
    sqlite: createNodeSqlite(directory),
    files: createNodeFiles(directory),
    storage: createFakeStorage(),
    driveAuth: { isConfigured: false },
  };
  const { database, device } = await openBusinessData(adapters);
  const owner = await database.read((reader) =>
    reader.get("SELECT id FROM staff WHERE role = 'owner'"),
  );
  return work({ ...adapters, database, device, staffId: owner?.id }).finally(database.close);
};

const addPhotos = (context, photoCount) =>
  runWrite(context, PERMISSIONS.manageBusiness, async (transaction) => {
    const sql = "SELECT order_id, tag_code FROM garments LIMIT ?";
    for (const { orderId, tagCode } of await transaction.all(sql, [photoCount])) {
      const photo = { id: createId(context), tagCode, kind: "stain", takenAt: transaction.now };
      await context.files.writeBytes(getPhotoPath(photo.id), randomBytes(PHOTO_BYTES));
      await insertPhotoRows(transaction, orderId, [photo]);
    }
  });

/** Returns the counts of orders and photo files, and one digest of every record and photo. */
const summarizeData = async ({ database, files }) => {
  const hash = createHash("sha256");
  const selectRows = (sql) => database.read((reader) => reader.all(sql));
  for (const tableName of [...EDITABLE_TABLES, ...APPEND_ONLY_TABLES]) {
    hash.update(JSON.stringify(await selectRows(`SELECT * FROM ${tableName} ORDER BY 1, 2`)));
  }
  const names = (await files.list(PHOTO_DIRECTORY)).sort();
  for (const name of names) hash.update(await files.readBytes(`${PHOTO_DIRECTORY}/${name}`));
  const [counts] = await selectRows("SELECT count(invoice_no) order_count FROM order_summaries");
  return { ...counts, photoCount: names.length, digest: hash.digest("hex") };
};

const restoreFile = async (context, filePath) => {
  const source = await openBackupFile({
    sizeBytes: (await fs.stat(filePath)).size,
    readRange: (offset, length) => readFileRange(filePath, offset, length),
  });
  await restoreBackup(context, await previewRestore(context, { source }));
};

const PHASES = {
  backup: (context) => writeBackupFile(context, { path: BACKUP_PATH }),
  restore: (context) => restoreFile(context, path.join(options.directory, "backup", BACKUP_PATH)),
};

const measurePhase = () =>
  withPhone(path.join(options.directory, options.phase), async (context) => {
    await setTimeout(IDLE_DURATION_MS);
    const idleBytes = process.memoryUsage.rss();
    const startMs = performance.now();
    await PHASES[options.phase](context);
    const peakBytes = process.resourceUsage().maxRSS * 1024;
    console.log(
      `${options.phase}: ${Math.round((performance.now() - startMs) / 1000)} s,`,
      `peak ${formatMegabytes(peakBytes - idleBytes)} above ${formatMegabytes(idleBytes)} idle`,
    );
  });

const measureBackup = async () => {
  if (!options.database) throw new Error("--database must name a file written by `npm run seed`");
  const photoCount = parseCount("photos", options.photos);
  const directory = await fs.mkdtemp(path.join(tmpdir(), "kalaf-backup-"));
  const getPath = (...names) => path.join(directory, ...names);
  try {
    await fs.cp(options.database, getPath("backup", getDatabaseName(0)));
    await withPhone(getPath("backup"), (context) => addPhotos(context, photoCount));
    for (const phase of Object.keys(PHASES)) {
      const command = [...process.execArgv, __filename, "--phase", phase, "--directory", directory];
      execFileSync(process.execPath, command, { stdio: "inherit" });
    }
    const summary = await withPhone(getPath("restore"), summarizeData);
    deepStrictEqual(summary, await withPhone(getPath("backup"), summarizeData));
    const { size } = await fs.stat(getPath("backup", BACKUP_PATH));
    console.log(
      `${summary.orderCount} orders and ${summary.photoCount} photos are identical`,
      `after a restore from ${formatMegabytes(size)}`,
    );
  } finally {
    await fs.rm(directory, { recursive: true });
  }
};

runScript(options.phase ? measurePhase : measureBackup);
