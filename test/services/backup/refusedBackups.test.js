import * as fc from "fast-check";
import JSZip from "jszip";

import { openBackupFile } from "../../../src/services/backup/backupFile";
import { MAX_ENTRY_BYTES } from "../../../src/services/backup/backupFormat";
import { readManifest, unpackBackup } from "../../../src/services/backup/unpackBackup";
import { createPickedFile } from "../../fakes/device/fakeDocumentPicker";
import { createFakeFiles } from "../../fakes/device/fakeFiles";
import { createSeededRandom } from "../../fakes/device/seededRandom";
import {
  createBackupBytes,
  createFilePhone,
  LARGE_PHOTO,
  restoreBytes,
  SMALL_PARTS,
} from "../../support/backups";
import { createSampleOrder } from "../../support/builders";
import { addPhoto, readSyncedRows } from "../../support/syncedPhones";
import { addEntry, alterDatabase, alterDatabaseFile, alterManifest, alterZip } from "./alterBackup";

const PHOTO_PATH = `photos/${"a".repeat(32)}.jpg`;

let phone;
let bytes;
let multipartBytes;

beforeAll(async () => {
  phone = await createFilePhone();
  await addPhoto(phone.owner, await createSampleOrder(phone), LARGE_PHOTO);
  bytes = await createBackupBytes(phone);
  multipartBytes = await createBackupBytes(phone, SMALL_PARTS);
  await createSampleOrder(phone);
});

describe("a backup that cannot be trusted", () => {
  const readLiveData = async () => ({
    rows: await readSyncedRows(phone),
    databases: phone.owner.sqlite.listFiles(),
    files: await Promise.all(["generations", "photos", "restore"].map(phone.owner.files.list)),
  });

  const expectRefusal = async (fileBytes, expectedMessage) => {
    const liveData = await readLiveData();
    await expect(restoreBytes(phone.owner, fileBytes)).rejects.toThrow(expectedMessage);
    expect(await readLiveData()).toEqual(liveData);
  };

  const setFields = (fields) => alterManifest(bytes, (manifest) => Object.assign(manifest, fields));

  const joinParts = async (...indexes) => {
    const source = await openBackupFile(createPickedFile({ bytes: multipartBytes }));
    return Buffer.concat(await Promise.all(indexes.map((index) => source.readPart(index))));
  };

  it.each([
    ["an empty file", () => new Uint8Array()],
    ["a text file", () => new TextEncoder().encode("Name,Phone\n".repeat(20))],
    [
      "another app's zip",
      () => new JSZip().file("a.txt", "a").generateAsync({ type: "uint8array" }),
    ],
    ["another format's manifest", () => setFields({ format: "other" })],
  ])("should not recognize %s", async (name, createBytes) => {
    await expectRefusal(await createBytes(), "BACKUP_NOT_RECOGNIZED");
  });

  it.each([
    ["manifest", () => setFields({ schemaVersion: 99 })],
    ["database", () => alterDatabase(bytes, "PRAGMA user_version = 99")],
  ])("should refuse a %s from a newer version", async (name, createBytes) => {
    await expectRefusal(await createBytes(), "BACKUP_TOO_NEW");
  });

  it.each([
    ["its last byte missing", () => bytes.slice(0, -1), "no zip part ends"],
    ["its last part missing", () => joinParts(0, 1), "manifest.json is missing"],
    ["a middle part missing", () => joinParts(0, 2), "2 parts, expected 3"],
    ["a part in place of another", () => joinParts(0, 0, 2), "jpg is missing"],
    [
      "an altered photo",
      () => alterZip(bytes, (zip) => zip.file(zip.file(/jpg$/)[0].name, "other")),
      "jpg does not match",
    ],
    [
      "an altered manifest",
      () =>
        alterZip(bytes, async (zip) => {
          const text = await zip.file("manifest.json").async("string");
          zip.file("manifest.json", text.replace("Sample", "Simple"));
        }),
      "manifest.json does not match",
    ],
    ["an impossible date", () => setFields({ createdAt: 9e15 }), "invalid field"],
    ["a repeated entry", () => addEntry(bytes, "database/00000"), "invalid field"],
    [
      "an entry that inflates past the limit",
      () => addEntry(bytes, PHOTO_PATH, new Uint8Array(MAX_ENTRY_BYTES + 1)),
      "exceeds",
    ],
    ["no database", () => setFields({ parts: [[]] }), "does not hold business"],
    [
      "a database that is not SQLite",
      () => alterDatabaseFile(bytes, (content) => content.fill(7)),
      "not a database",
    ],
    [
      "a truncated database",
      () => alterDatabaseFile(bytes, (content) => content.slice(0, content.length / 2)),
      "malformed",
    ],
  ])("should refuse a backup with %s", async (name, createBytes, expectedDetail) => {
    await expectRefusal(await createBytes(), new RegExp(`BACKUP_DAMAGED.*${expectedDetail}`));
  });

  it.each([
    "../kalaf.db",
    "/photos/a.jpg",
    "photos/../generations/9",
    "generations/9",
    "SQLite/kalaf.db",
    `${PHOTO_PATH}\n`,
  ])("should refuse the path %j", async (path) => {
    await expectRefusal(await addEntry(bytes, path), /BACKUP_DAMAGED.*invalid field or path/);
  });

  it.each([
    ["CREATE TABLE extras (id TEXT)", "sqlite_schema differs"],
    ["ALTER TABLE customers ADD COLUMN extra TEXT", "sqlite_schema differs"],
    ["CREATE TRIGGER extra AFTER INSERT ON orders BEGIN SELECT 1; END", "sqlite_schema differs"],
    ["DROP INDEX corrupt_files", "sqlite_schema differs"],
    ["PRAGMA user_version = 0", "already exists"],
    ["DELETE FROM sync_state", "sync_state is empty"],
    ["PRAGMA foreign_keys = OFF; DELETE FROM customers", "audit checks failed"],
  ])("should refuse a database altered by %s", async (sql, expectedDetail) => {
    const alteredBytes = await alterDatabase(bytes, sql);
    await expectRefusal(alteredBytes, new RegExp(`BACKUP_DAMAGED.*${expectedDetail}`));
  });

  it("should refuse another business's backup on a phone that has orders", async () => {
    const otherPhone = await createFilePhone({ random: createSeededRandom(7) });
    await expectRefusal(await createBackupBytes(otherPhone), "BACKUP_OTHER_BUSINESS");
  });
});

describe("the backup file reader", () => {
  const NAMED_ERROR = /^BACKUP_(DAMAGED|NOT_RECOGNIZED|TOO_NEW)$/;

  /** Returns the manifest and a digest of each unpacked file, or the code of the error. */
  const readOutcome = async (fileBytes) => {
    const { crypto } = phone.owner;
    const store = new Map();
    const files = createFakeFiles(store);
    const context = { crypto, files, sqlite: { appendToFile: files.appendBytes } };
    try {
      const source = await openBackupFile(createPickedFile({ bytes: fileBytes }));
      const manifest = await readManifest(context, { source });
      await unpackBackup(context, { source, manifest, databaseName: "database" });
      return { manifest, digests: await Promise.all([...store.values()].map(crypto.digestBytes)) };
    } catch (error) {
      return error.code ?? error.stack;
    }
  };

  it("should return the original content or a named error, whatever was altered", async () => {
    const expectedOutcome = await readOutcome(multipartBytes);
    const { length } = multipartBytes;
    // The headers, the directories and the manifest are at the two ends.
    const offsets = fc.oneof(
      fc.nat(length - 1),
      fc.nat(60),
      fc.integer({ min: length - 2200, max: length - 1 }),
    );
    const edits = fc.record({
      offset: fc.noBias(offsets),
      insertedBytes: fc.uint8Array({ minLength: 1, maxLength: 4 }),
      extraDeletedCount: fc.constantFrom(0, 0, 0, 0, -1, 30, length),
    });

    await fc.assert(
      fc.asyncProperty(edits, async ({ offset, insertedBytes, extraDeletedCount }) => {
        const head = multipartBytes.subarray(0, offset);
        const tail = multipartBytes.subarray(offset + insertedBytes.length + extraDeletedCount);
        const outcome = await readOutcome(
          new Uint8Array(Buffer.concat([head, insertedBytes, tail])),
        );

        if (typeof outcome === "string") expect(outcome).toMatch(NAMED_ERROR);
        else expect(outcome).toEqual(expectedOutcome);
      }),
      { seed: 7, numRuns: 150 },
    );
    expect(expectedOutcome.digests).toHaveLength(2);
  });

  it("should stop at the part limit in a file of empty zips", async () => {
    const emptyZip = await new JSZip().generateAsync({ type: "uint8array" });
    const fileBytes = Buffer.concat([bytes, ...Array(9999).fill(emptyZip)]);

    await expect(openBackupFile(createPickedFile({ bytes: fileBytes }))).rejects.toThrow(
      "over 9999 parts",
    );
  });
});
