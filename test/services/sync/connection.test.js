import {
  disconnectDrive,
  enableSync,
  signInToDrive,
  trimChangeLog,
} from "../../../src/services/sync/connection";
import { listDevices, removeDevice, renameDevice } from "../../../src/services/sync/devices";
import { repairSync } from "../../../src/services/sync/repairSync";
import { runSync } from "../../../src/services/sync/runSync";
import { getSyncStatus } from "../../../src/services/sync/syncStatus";
import { MINUTE_MS } from "../../../src/utils/dates";
import { createSampleOrder, payOrder, readBalance, selectRows } from "../../support/builders";
import { connectDrive, createSyncedPhones, syncInOrder } from "../../support/syncedPhones";

let first;
let second;

beforeEach(async () => {
  [first, second] = await createSyncedPhones();
});

describe("the Drive connection", () => {
  it("should stay off between signing in and enabling sync", async () => {
    const account = await signInToDrive(first.owner);

    expect(account).toMatchObject({
      accountEmail: "shop@example.com",
      businesses: [{ name: "Sample Dry Cleaners", isCurrent: true }],
    });
    expect(await getSyncStatus(first.owner)).toMatchObject({ isConnected: false });
  });

  it("should return null when the sign-in is cancelled", async () => {
    first.owner.driveAuth.setSignInResult({ isCancelled: true });

    expect(await signInToDrive(first.owner)).toBeNull();
  });

  it("should delete the credentials on disconnecting", async () => {
    await disconnectDrive(first.owner);

    expect(first.owner.driveAuth.hasGrant()).toBe(false);
  });

  it("should not send the history again after reconnecting the same account", async () => {
    await disconnectDrive(first.owner);
    await connectDrive(first.owner);
    first.drive.requests.length = 0;
    await runSync(first.owner);

    expect(first.drive.requests).toEqual(["download", "list"]);
  });

  it.each([
    signInToDrive,
    enableSync,
    disconnectDrive,
    repairSync,
    listDevices,
    renameDevice,
    removeDevice,
  ])("should refuse %p to staff", async (service) => {
    for (const context of [first.counter, first.workshop]) {
      await expect(service(context, {})).rejects.toMatchObject({ code: "PERMISSION_DENIED" });
    }
  });
});

describe("getSyncStatus", () => {
  it("should count an action as one change, however many rows it wrote", async () => {
    await payOrder(first, await createSampleOrder(first), 10000);

    expect(await getSyncStatus(first.owner)).toEqual({
      isConfigured: true,
      isConnected: true,
      accountEmail: "shop@example.com",
      lastSyncedAt: Date.parse("2027-01-07T10:00:00+05:30"),
      unsentChangeCount: 2,
      queuedPhotoCount: 0,
      hasOtherDevices: true,
      isClockWrong: false,
      needsAppUpdate: false,
      hasCorruptData: false,
    });
  });

  it.each([
    [10, false],
    [11, true],
    [-11, true],
  ])("should report a clock %i minutes off as isClockWrong %s", async (minutes, isClockWrong) => {
    first.clock.set(first.driveClock.now() + minutes * MINUTE_MS);
    await runSync(first.owner);

    expect(await getSyncStatus(first.owner)).toMatchObject({ isClockWrong });
  });
});

describe("devices", () => {
  it("should list this phone first, and the others under the names given anywhere", async () => {
    await renameDevice(first.owner, { deviceId: first.owner.device.id, name: " Counter " });
    await syncInOrder(first, second);

    expect(await listDevices(second.owner)).toMatchObject([
      { name: "", code: expect.stringMatching(/^\w{3}$/), isCurrent: true },
      { name: "Counter", code: "", isCurrent: false },
    ]);
  });

  it("should not list a removed phone", async () => {
    await removeDevice(first.owner, { deviceId: second.owner.device.id });

    expect(await listDevices(first.owner)).toMatchObject([{ isCurrent: true }]);
  });

  it("should list a removed phone again if it still syncs", async () => {
    await removeDevice(first.owner, { deviceId: second.owner.device.id });
    await syncInOrder(first, second, second, first);

    expect(await listDevices(first.owner)).toHaveLength(2);
  });
});

describe("trimChangeLog", () => {
  const fillLog = (rowCount) =>
    selectRows(
      first,
      `INSERT INTO change_log (transaction_id, table_name, payload, created_at)
       SELECT key, 'customers', '{}', 0 FROM json_each(?)`,
      [Array(rowCount).fill(0)],
    );
  const countLogRows = async () =>
    (await selectRows(first, "SELECT count(*) row_count FROM change_log"))[0].rowCount;

  it.each([
    [20_000, 20_000],
    [20_001, 0],
  ])("should turn %i rows into %i while disconnected", async (rowCount, expectedCount) => {
    await disconnectDrive(first.owner);
    await fillLog(rowCount);
    await trimChangeLog(first.owner);

    expect(await countLogRows()).toBe(expectedCount);
  });

  it("should keep a long log while connected", async () => {
    await fillLog(20_001);
    await trimChangeLog(first.owner);

    expect(await countLogRows()).toBe(20_001);
  });

  it("should still send the trimmed changes after reconnecting", async () => {
    await disconnectDrive(first.owner);
    await createSampleOrder(first);
    await fillLog(20_000);
    await trimChangeLog(first.owner);
    await connectDrive(first.owner);
    await syncInOrder(first, second);

    expect(await readBalance(second, "receivables")).toBe(21240);
  });
});
