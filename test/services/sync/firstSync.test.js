import { auditLedger } from "../../../src/services/audit/auditLedger";
import { getBusiness } from "../../../src/services/business/getBusiness";
import { updateBusiness } from "../../../src/services/business/updateBusiness";
import { listDriveBusinesses } from "../../../src/services/sync/businesses";
import { pullBusiness, runSync } from "../../../src/services/sync/runSync";
import { MINUTE_MS } from "../../../src/utils/dates";
import { createFakeDriveBackend } from "../../fakes/drive";
import { buildLine, createSampleOrder, payOrder, readBalance } from "../../support/builders";
import { createEmptyContext, createTestBusiness } from "../../support/createTestBusiness";
import { createRandomHistory } from "../../support/randomHistory";
import {
  advanceTime,
  connectDrive,
  createFirstPhone,
  createPhoneAdapters,
  createSyncedPhones,
  exchangeChanges,
  joinPhone,
  listDriveFiles,
  readSyncedRows,
  syncInOrder,
} from "../../support/syncedPhones";

describe("a first sync", () => {
  it("should give a joining phone every row of a history with every kind of action", async () => {
    const backend = createFakeDriveBackend();
    const adapters = createPhoneAdapters(backend, 1);
    const history = await createRandomHistory({ seed: 1, actionCount: 300, adapters });
    await connectDrive(history.owner);
    await runSync(history.owner);
    const joined = await joinPhone({ ...history, backend, driveClock: history.clock });
    await runSync(history.owner);

    expect(await readSyncedRows(joined)).toEqual(await readSyncedRows(history));
    expect(await auditLedger(joined)).toEqual([]);
  });

  it("should carry settings with punctuation and line breaks", async () => {
    const first = await createFirstPhone();
    const settings = { upiId: "sample.shop@okbank", invoiceFooter: 'Thank you!\n"Come again"' };
    await updateBusiness(first.owner, settings);
    await connectDrive(first.owner);
    await runSync(first.owner);

    expect(await getBusiness((await joinPhone(first)).owner)).toMatchObject(settings);
  });

  it("should split a long history into batches of whole transactions near 1 MB", async () => {
    const first = await createFirstPhone({ taxRateBasisPoints: 0 });
    const lines = Array(50).fill(buildLine(first, { unitPricePaise: 100, note: "x".repeat(1000) }));
    for (let count = 0; count < 20; count += 1) await createSampleOrder(first, { lines });
    await connectDrive(first.owner);
    await runSync(first.owner);

    const sizesMb = listDriveFiles(first, "batch").map(({ sizeBytes }) => sizeBytes / 1e6);
    expect(sizesMb).toEqual([expect.closeTo(1.05, 1), expect.any(Number)]);
    expect(await readBalance(await joinPhone(first), "receivables")).toBe(100_000);
  });

  it("should report the progress of each step", async () => {
    const first = await createFirstPhone();
    await connectDrive(first.owner);
    const steps = new Set();
    await runSync(first.owner, { onProgress: ({ step }) => steps.add(step) });

    expect([...steps]).toEqual(["preparing", "uploading"]);
  });

  it("should send the orders that are saved while it prepares", async () => {
    const first = await createFirstPhone();
    await connectDrive(first.owner);
    const saves = [];
    const onProgress = ({ step }) => step === "preparing" && saves.push(createSampleOrder(first));
    await runSync(first.owner, { onProgress });
    await Promise.all(saves);

    expect(await readBalance(await joinPhone(first), "receivables")).toBe(saves.length * 21240);
  });

  it("should start again after being cancelled while it prepares", async () => {
    const first = await createFirstPhone();
    await createSampleOrder(first);
    await connectDrive(first.owner);
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: () => controller.abort() };
    await expect(runSync(first.owner, options)).rejects.toMatchObject({ code: "DRIVE_CANCELLED" });
    await runSync(first.owner);

    expect(await readBalance(await joinPhone(first), "receivables")).toBe(21240);
  });

  it("should refuse a join that finds an edit of the business but not its first batch", async () => {
    const [first] = await createSyncedPhones();
    await updateBusiness(first.owner, { name: "Sparkle Laundry" });
    await runSync(first.owner);
    await first.drive.delete(listDriveFiles(first, "batch")[0].id);

    await expect(joinPhone(first)).rejects.toMatchObject({ code: "BUSINESS_NOT_UPLOADED" });
  });

  it("should refuse a join before the business has been uploaded", async () => {
    const first = await createFirstPhone();
    await connectDrive(first.owner);
    first.drive.injectFault({ method: "upload", skipCount: 1 });
    await expect(runSync(first.owner)).rejects.toMatchObject({ code: "DRIVE_TIMEOUT" });
    const context = await createEmptyContext(createPhoneAdapters(first.backend, 2));
    const { businesses } = await connectDrive(context);

    await expect(pullBusiness(context, { business: businesses[0] })).rejects.toMatchObject({
      code: "BUSINESS_NOT_UPLOADED",
    });
  });
});

describe("a Drive without this phone's marker", () => {
  let first;
  let second;

  beforeEach(async () => {
    [first, second] = await createSyncedPhones();
  });

  it("should receive every row again after it is emptied", async () => {
    await payOrder(first, await createSampleOrder(first), 10000);
    await runSync(first.owner);
    first.backend.clearFiles();
    await exchangeChanges(first, second);

    expect(await readBalance(second, "cash")).toBe(10000);
  });

  it("should receive the rows of a lost phone from a phone that holds them", async () => {
    await createSampleOrder(first);
    await syncInOrder(first, second);
    first.backend.clearFiles();
    await runSync(second.owner);

    expect(await readBalance(await joinPhone(first), "receivables")).toBe(21240);
  });

  it("should receive a lost phone's payment from a phone on which it is still pending", async () => {
    const third = await joinPhone(first);
    const order = await createSampleOrder(first);
    await syncInOrder(first, second);
    await payOrder(second, order, 10000);
    await runSync(second.owner);
    await first.drive.delete(listDriveFiles(first, "batch").at(-2).id);
    await runSync(third.owner);
    first.backend.clearFiles();
    await syncInOrder(third, first);

    expect(await readBalance(first, "cash")).toBe(10000);
  });

  it("should receive every row when the Google account changes", async () => {
    await createSampleOrder(first);
    await runSync(first.owner);
    for (const { owner } of [first, second]) {
      owner.driveAuth.setSignInResult({ email: "new@example.com" });
      await connectDrive(owner);
    }
    await syncInOrder(first, second);

    expect(await readBalance(second, "receivables")).toBe(21240);
  });
});

describe("a Drive with two businesses", () => {
  let first;
  let other;

  beforeEach(async () => {
    [first] = await createSyncedPhones();
    advanceTime([first], MINUTE_MS);
    other = await createTestBusiness({ adapters: createPhoneAdapters(first.backend, 9) });
    await connectDrive(other.owner);
    await createSampleOrder(other);
    await runSync(other.owner);
  });

  it("should never merge them", async () => {
    await exchangeChanges(first, other);

    expect(await readBalance(first, "receivables")).toBe(0);
  });

  it("should list them under their current names, most recently changed first", async () => {
    await updateBusiness(other.owner, { name: "धोबी घाट" });
    await runSync(other.owner);

    expect(await listDriveBusinesses(first.owner)).toMatchObject([
      { name: "धोबी घाट", isCurrent: false },
      { name: "Sample Dry Cleaners", isCurrent: true },
    ]);
  });
});
