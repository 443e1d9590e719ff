import { exportBackup } from "../../../src/services/backup/backupFile";
import {
  getBackupStatus,
  postponeBackup,
  requestBackup,
  setWeeklyBackup,
} from "../../../src/services/backup/backupState";
import { backUpToDrive, listDriveBackups } from "../../../src/services/backup/driveBackups";
import { runDueBackup } from "../../../src/services/backup/runDueBackup";
import { findLocalBusiness } from "../../../src/services/sync/businesses";
import { runSync } from "../../../src/services/sync/runSync";
import { DAY_MS, getBusinessDate, MINUTE_MS } from "../../../src/utils/dates";
import {
  createBackupBytes,
  createConnectedPhone,
  previewBytes,
  SMALL_PARTS,
} from "../../support/backups";
import { createSampleOrder, selectRows } from "../../support/builders";
import { advanceTime, joinPhone, listDriveFiles } from "../../support/syncedPhones";

let phone;

beforeEach(async () => {
  phone = await createConnectedPhone();
});

const listBackupDates = async () => {
  const { id: businessId } = await findLocalBusiness(phone);
  const backups = await listDriveBackups(phone.owner, { businessId });
  return backups.map(({ createdAt }) => getBusinessDate(createdAt));
};

describe("backUpToDrive", () => {
  it("should keep the newest three backups", async () => {
    for (let count = 0; count < 4; count += 1) {
      await backUpToDrive(phone.owner, SMALL_PARTS);
      advanceTime([phone], DAY_MS);
    }

    expect(await listBackupDates()).toEqual(["2027-01-10", "2027-01-09", "2027-01-08"]);
    expect(listDriveFiles(phone, "backup")).toHaveLength(6);
  });

  it("should remove its parts and its snapshot when Drive fills up", async () => {
    phone.drive.injectFault({ code: "DRIVE_STORAGE_FULL", method: "upload", skipCount: 1 });

    await expect(backUpToDrive(phone.owner, SMALL_PARTS)).rejects.toThrow("DRIVE_STORAGE_FULL");

    expect(listDriveFiles(phone, "backup")).toEqual([]);
    expect(phone.owner.sqlite.listFiles()).toEqual(["kalaf.db"]);
  });

  const uploadFirstPartOnly = async () => {
    phone.drive.injectFault({ code: "DRIVE_OFFLINE", skipCount: 1, count: 2 });
    await expect(backUpToDrive(phone.owner, SMALL_PARTS)).rejects.toThrow("DRIVE_OFFLINE");
  };

  it("should not list a backup without its last part", async () => {
    await uploadFirstPartOnly();

    expect(await listBackupDates()).toEqual([]);
  });

  it("should delete the parts of an incomplete backup after a day", async () => {
    await uploadFirstPartOnly();
    const [abandonedPart] = listDriveFiles(phone, "backup");

    advanceTime([phone], DAY_MS + 1);
    await backUpToDrive(phone.owner);

    expect(listDriveFiles(phone, "backup").map(({ id }) => id)).not.toContain(abandonedPart.id);
  });

  it("should not displace a good backup with books that a restore would refuse", async () => {
    await createSampleOrder(phone);
    await backUpToDrive(phone.owner);
    await selectRows(phone, "PRAGMA foreign_keys = OFF");
    await selectRows(phone, "DELETE FROM customers");

    await expect(backUpToDrive(phone.owner)).rejects.toThrow("BACKUP_BOOKS_FAULTY");

    expect(listDriveFiles(phone, "backup")).toHaveLength(1);
  });

  it("should report progress that only rises", async () => {
    const fractions = [];
    const onProgress = ({ step, fraction }) => step === "backingUp" && fractions.push(fraction);

    await backUpToDrive(phone.owner, { ...SMALL_PARTS, onProgress });

    expect(fractions).toEqual([...fractions].sort((left, right) => left - right));
    expect(fractions.at(-1)).toBeCloseTo(1, 1);
  });
});

describe("runDueBackup", () => {
  it("should back up once a week", async () => {
    for (let dayCount = 0; dayCount < 9; dayCount += 1) {
      await runDueBackup(phone.owner);
      advanceTime([phone], DAY_MS);
    }

    expect(await listBackupDates()).toEqual(["2027-01-14", "2027-01-07"]);
  });

  it("should back up again in the same week after Drive is emptied", async () => {
    await runDueBackup(phone.owner);
    phone.backend.clearFiles();
    await runSync(phone.owner);

    expect(await runDueBackup(phone.owner)).toBe(true);
  });

  it("should use mobile data only for a requested backup", async () => {
    phone.owner.network.setState({ isWifi: false });
    expect(await runDueBackup(phone.owner)).toBe(false);

    await requestBackup(phone.owner);

    expect(await runDueBackup(phone.owner)).toBe(true);
    expect(await runDueBackup(phone.owner)).toBe(false);
  });

  it("should make no weekly backup once that is turned off", async () => {
    await setWeeklyBackup(phone.owner, { isEnabled: false });

    expect(await runDueBackup(phone.owner)).toBe(false);
  });

  it("should count this week's backup from another phone", async () => {
    const secondPhone = await joinPhone(phone);
    await runDueBackup(phone.owner);

    expect(await runDueBackup(secondPhone.owner)).toBe(false);
  });

  it("should wait 30 minutes after a failure", async () => {
    phone.drive.injectFault({ code: "DRIVE_STORAGE_FULL", method: "upload" });
    await expect(runDueBackup(phone.owner)).rejects.toThrow("DRIVE_STORAGE_FULL");

    advanceTime([phone], 29 * MINUTE_MS);
    expect(await runDueBackup(phone.owner)).toBe(false);
    advanceTime([phone], MINUTE_MS);
    expect(await runDueBackup(phone.owner)).toBe(true);
  });

  it("should not wait after losing the connection", async () => {
    phone.drive.injectFault({ code: "DRIVE_OFFLINE", method: "upload" });
    await expect(runDueBackup(phone.owner)).rejects.toThrow("DRIVE_OFFLINE");

    expect(await runDueBackup(phone.owner)).toBe(true);
  });

  it("should not restart a backup that the owner stopped", async () => {
    await requestBackup(phone.owner);
    await postponeBackup(phone.owner);

    expect(await runDueBackup(phone.owner)).toBe(false);
  });
});

describe("exportBackup", () => {
  it("should share a file named for the day", async () => {
    await exportBackup(phone.owner);

    expect(phone.owner.sharing.outbox).toMatchObject([
      { mimeType: "application/zip", file: { fileName: "Kalaf backup 2027-01-07.zip" } },
    ]);
  });

  it("should leave nothing behind on a full disk", async () => {
    const { files, sqlite } = phone.owner;
    const appendBytes = async (path, bytes) => {
      await files.appendBytes(path, bytes.slice(0, 10));
      throw new Error("ENOSPC");
    };

    await expect(
      exportBackup({ ...phone.owner, files: { ...files, appendBytes } }),
    ).rejects.toThrow("ENOSPC");

    expect(await files.exists("backup-export.zip")).toBe(false);
    expect(sqlite.listFiles()).toEqual(["kalaf.db"]);
    expect((await getBackupStatus(phone.owner)).lastExportAt).toBeNull();
  });

  it("should leave out photo files that belong to no record", async () => {
    await phone.owner.files.writeBytes(`photos/${"a".repeat(32)}.jpg`, Uint8Array.of(1));

    const { manifest } = await previewBytes(phone.owner, await createBackupBytes(phone));

    expect(manifest.parts.flat().map(({ path }) => path)).toEqual(["database/00000"]);
  });

  it("should refuse counter staff", async () => {
    await expect(exportBackup(phone.counter)).rejects.toThrow("PERMISSION_DENIED");
  });
});

describe("getBackupStatus", () => {
  const isReminderDue = async () => (await getBackupStatus(phone.owner)).isReminderDue;

  it("should remind after 7 days without a copy", async () => {
    advanceTime([phone], 7 * DAY_MS - 1);
    expect(await isReminderDue()).toBe(false);
    advanceTime([phone], 1);
    expect(await isReminderDue()).toBe(true);
  });

  it.each([runSync, backUpToDrive, exportBackup])("should count %p as a copy", async (service) => {
    advanceTime([phone], 8 * DAY_MS);
    await service(phone.owner);

    expect(await isReminderDue()).toBe(false);
  });
});
