import { auditLedger } from "../../../src/services/audit/auditLedger";
import { updateBusiness } from "../../../src/services/business/updateBusiness";
import { repairSync } from "../../../src/services/sync/repairSync";
import { runSync } from "../../../src/services/sync/runSync";
import { getSyncStatus } from "../../../src/services/sync/syncStatus";
import { DAY_MS } from "../../../src/utils/dates";
import { createSampleOrder, payOrder, readBalance, selectRows } from "../../support/builders";
import {
  advanceTime,
  createSyncedPhones,
  exchangeChanges,
  joinPhone,
  listDriveFiles,
  syncInOrder,
} from "../../support/syncedPhones";

let first;
let second;

beforeEach(async () => {
  [first, second] = await createSyncedPhones();
});

/** Pushes the first phone's changes, then edits the text of that batch on Drive. */
const pushAndAlter = async (alterText) => {
  await runSync(first.owner);
  const { id, bytes } = listDriveFiles(first, "batch").at(-1);
  const text = alterText(new TextDecoder().decode(bytes));
  await first.drive.update(id, new TextEncoder().encode(text));
};

const truncateText = (text) => text.slice(0, 100);
const unbalanceEntry = (text) => text.replace('"debitPaise":21240', '"debitPaise":21241');
const raiseVersion = (text) => text.replace('"version":1', '"version":2');

describe("an unreadable batch", () => {
  it.each([
    ["an unknown table", (text) => text.replace('"orders"', '"sync_state"')],
    ["an unbalanced entry", unbalanceEntry],
    ["a wrong total", (text) => text.replace('"totalPaise":21240', '"totalPaise":1')],
    ["an unknown unit", (text) => text.replace('"unit":"piece"', '"unit":"dozen"')],
  ])("should skip and report the transaction with %s, and merge the next", async (_, alterText) => {
    await createSampleOrder(first);
    await createSampleOrder(first);
    await pushAndAlter(alterText);
    await runSync(second.owner);

    const invoices = await selectRows(second, "SELECT invoice_no FROM invoices");
    expect(invoices).toEqual([{ invoiceNo: "KL-MG-2" }]);
    expect(await auditLedger(second)).toEqual([]);
    expect(await getSyncStatus(second.owner)).toMatchObject({ hasCorruptData: true });
  });

  it("should not add a second business", async () => {
    await updateBusiness(first.owner, { name: "Other" });
    await pushAndAlter((text) => text.replace(/"id":"[^"]+"/, '"id":"other"'));
    await runSync(second.owner);

    const businesses = await selectRows(second, "SELECT name FROM business");
    expect(businesses).toEqual([{ name: "Sample Dry Cleaners" }]);
  });

  it.each([
    [16_000_000, 21240],
    [16_000_001, 0],
  ])("should apply the size limit to %i bytes", async (sizeBytes, expectedPaise) => {
    await createSampleOrder(first);
    await pushAndAlter((text) => text.padEnd(sizeBytes));
    await runSync(second.owner);

    expect(await readBalance(second, "receivables")).toBe(expectedPaise);
  });

  it("should not be downloaded at every sync", async () => {
    await createSampleOrder(first);
    await pushAndAlter(truncateText);
    await runSync(second.owner);
    second.drive.requests.length = 0;
    await runSync(second.owner);

    expect(second.drive.requests).toEqual(["download", "list"]);
  });

  it.each([truncateText, unbalanceEntry])(
    "should be sent again after %p and a repair",
    async (alterText) => {
      await createSampleOrder(first);
      await pushAndAlter(alterText);
      await runSync(second.owner);
      await repairSync(second.owner);
      await exchangeChanges(first, second);

      expect(await readBalance(second, "receivables")).toBe(21240);
      expect(await getSyncStatus(second.owner)).toMatchObject({ hasCorruptData: false });
    },
  );

  it("should not come back from another phone that rejected it, after a repair", async () => {
    const third = await joinPhone(first);
    await createSampleOrder(first);
    await pushAndAlter(unbalanceEntry);
    await syncInOrder(second, third);
    await repairSync(second.owner);
    await syncInOrder(third, second);

    expect(await getSyncStatus(second.owner)).toMatchObject({ hasCorruptData: false });
  });

  it("should ask for an app update when it is from a newer version", async () => {
    await createSampleOrder(first);
    await pushAndAlter(raiseVersion);
    await runSync(second.owner);

    expect(await readBalance(second, "receivables")).toBe(0);
    expect(await getSyncStatus(second.owner)).toMatchObject({
      needsAppUpdate: true,
      hasCorruptData: false,
    });
  });

  it("should be pulled once the app has reached its version", async () => {
    await createSampleOrder(first);
    await runSync(first.owner);
    const { id } = listDriveFiles(first, "batch").at(-1);
    await selectRows(second, "INSERT INTO pulled_files VALUES (?, 0, FALSE, 1)", [id]);
    await runSync(second.owner);

    expect(await readBalance(second, "receivables")).toBe(21240);
  });
});

describe("compaction", () => {
  /** Adds one-paisa payments until Drive has `batchCount` batches, then lets a day pass. */
  const fillDrive = async (batchCount) => {
    const order = await createSampleOrder(first);
    while (listDriveFiles(first, "batch").length < batchCount) {
      await payOrder(first, order, 1);
      await runSync(first.owner);
    }
    advanceTime([first, second], DAY_MS);
    await runSync(first.owner);
  };

  it.each([
    [100, 100],
    [101, 1],
  ])("should turn %i small batches into %i", async (batchCount, expectedCount) => {
    await fillDrive(batchCount);
    await runSync(first.owner);

    expect(listDriveFiles(first, "batch")).toHaveLength(expectedCount);
  });

  it("should keep the changes that another phone has not pulled", async () => {
    await fillDrive(101);
    await syncInOrder(first, second);

    expect(await readBalance(second, "cash")).toBe(99);
  });

  it("should delete nothing when its upload fails", async () => {
    await fillDrive(101);
    first.drive.injectFault({ method: "upload" });

    await expect(runSync(first.owner)).rejects.toMatchObject({ code: "DRIVE_TIMEOUT" });
    expect(listDriveFiles(first, "batch")).toHaveLength(101);
  });

  it("should lose nothing when two phones compact at once", async () => {
    await fillDrive(101);
    await runSync(second.owner);
    await Promise.all([runSync(first.owner), runSync(second.owner)]);

    expect(await readBalance(await joinPhone(first), "cash")).toBe(99);
  });

  it("should leave a batch from a newer version alone", async () => {
    await fillDrive(101);
    const { id, bytes } = listDriveFiles(first, "batch").at(-1);
    bytes.set(new TextEncoder().encode('{"version":2'));
    await runSync(first.owner);

    expect(listDriveFiles(first, "batch")).toMatchObject([{ id }, {}]);
  });
});
