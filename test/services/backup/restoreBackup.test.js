import { auditLedger } from "../../../src/services/audit/auditLedger";
import { getPhotoPath } from "../../../src/services/photos/photoRows";
import { disconnectDrive } from "../../../src/services/sync/connection";
import { runSync } from "../../../src/services/sync/runSync";
import { MINUTE_MS } from "../../../src/utils/dates";
import { createSeededRandom } from "../../fakes/device/seededRandom";
import {
  createBackupBytes,
  createConnectedPhone,
  createEmptyPhone,
  createFilePhone,
  LARGE_PHOTO,
  listInvoiceNumbers,
  previewBytes,
  reopenPhone,
  restoreBytes,
  SMALL_PARTS,
} from "../../support/backups";
import { createSampleOrder, payOrder, readSummary, selectRows } from "../../support/builders";
import { addPhoto, joinPhone, readSyncedRows } from "../../support/syncedPhones";

const restorePhone = async (phone, bytes) => {
  await restoreBytes(phone.owner, bytes);
  return reopenPhone(phone);
};

const readPhotoText = async ({ owner }, { id }) =>
  new TextDecoder().decode(await owner.files.readBytes(getPhotoPath(id)));

describe("restoreBackup", () => {
  let phone;

  beforeEach(async () => {
    phone = await createFilePhone();
  });

  it("should bring back an order that was saved just before the backup", async () => {
    const { orderId } = await createSampleOrder(phone);
    const restored = await restorePhone(phone, await createBackupBytes(phone));

    expect(await readSummary(restored, orderId)).toMatchObject({ totalPaise: 21240 });
  });

  it("should never issue again the invoice numbers issued since the backup", async () => {
    for (let count = 0; count < 10; count += 1) await createSampleOrder(phone);
    const bytes = await createBackupBytes(phone);
    await createSampleOrder(phone);
    expect((await createSampleOrder(phone)).invoiceNo).toBe("KL-MG-12");

    const restored = await restorePhone(phone, bytes);

    expect((await createSampleOrder(restored)).invoiceNo).toMatch(/^KL-MG\w{3}-1$/);
  });

  it("should copy every record and photo of several parts to a new phone", async () => {
    const order = await createSampleOrder(phone);
    await payOrder(phone, order, 10000);
    const photo = await addPhoto(phone.owner, order, LARGE_PHOTO);
    const bytes = await createBackupBytes(phone, SMALL_PARTS);

    const restored = await restorePhone(await createEmptyPhone(phone), bytes);

    expect(await readSyncedRows(restored)).toEqual(await readSyncedRows(phone));
    expect(await readPhotoText(restored, photo)).toBe(LARGE_PHOTO);
  });

  it("should replace a photo file that was damaged on the phone", async () => {
    const photo = await addPhoto(phone.owner, await createSampleOrder(phone), "JPEG");
    const bytes = await createBackupBytes(phone);
    await phone.owner.files.writeBytes(getPhotoPath(photo.id), new Uint8Array());

    expect(await readPhotoText(await restorePhone(phone, bytes), photo)).toBe("JPEG");
  });

  it("should restore a shop whose derived tables were off when it backed up", async () => {
    const { orderId } = await createSampleOrder(phone);
    await selectRows(phone, "DELETE FROM order_summaries");

    const restored = await restorePhone(phone, await createBackupBytes(phone));

    expect(await readSummary(restored, orderId)).toMatchObject({ balancePaise: 21240 });
    expect(await auditLedger(restored)).toEqual([]);
  });

  it("should keep the backup's unsent changes and drop its unfinished order", async () => {
    await selectRows(phone, "INSERT INTO order_draft VALUES (1, '{}')");
    const changes = await selectRows(phone, "SELECT * FROM change_log");

    const restored = await restorePhone(phone, await createBackupBytes(phone));

    expect(await selectRows(restored, "SELECT * FROM change_log")).toEqual(changes);
    expect(await selectRows(restored, "SELECT * FROM order_draft")).toEqual([]);
  });

  it("should keep only the database that it replaced as a safety copy", async () => {
    const bytes = await createBackupBytes(phone);
    await restorePhone(await restorePhone(phone, bytes), bytes);

    expect(phone.owner.sqlite.listFiles()).toEqual(["kalaf-1.db", "kalaf-2.db"]);
  });

  it("should refuse counter staff", async () => {
    const bytes = await createBackupBytes(phone);

    await expect(restoreBytes(phone.counter, bytes)).rejects.toThrow("PERMISSION_DENIED");
  });

  it("should apply the newer changes on Drive afterwards, unsent ones included", async () => {
    const connected = await createConnectedPhone();
    const bytes = await createBackupBytes(connected);
    await createSampleOrder(connected);

    const restored = await restorePhone(connected, bytes);
    await runSync(restored.owner);

    expect(await listInvoiceNumbers(restored)).toEqual(["KL-MG-1"]);
  });
});

describe("previewRestore", () => {
  const takePaidOrder = async (phone) => {
    phone.clock.advance(MINUTE_MS);
    await payOrder(phone, await createSampleOrder(phone), 10000);
  };

  it("should give the backup's date and count the records made since", async () => {
    const phone = await createFilePhone();
    await createSampleOrder(phone);
    const bytes = await createBackupBytes(phone);
    await takePaidOrder(phone);
    await createSampleOrder(phone);

    expect(await previewBytes(phone.owner, bytes)).toMatchObject({
      manifest: { createdAt: Date.parse("2027-01-07T10:00:00+05:30") },
      loss: { scope: "sinceBackup", orderCount: 2, paymentCount: 1 },
    });
  });

  it("should count only the unsent records when the sync fails", async () => {
    const phone = await createConnectedPhone();
    const bytes = await createBackupBytes(phone);
    await takePaidOrder(phone);
    await runSync(phone.owner);
    await takePaidOrder(phone);
    phone.owner.network.setState({ isOnline: false });

    const { loss } = await previewBytes(phone.owner, bytes);

    expect(loss).toEqual({ scope: "sinceSync", orderCount: 1, paymentCount: 1 });
  });

  it.each([
    ["offline", ({ network }) => network.setState({ isOnline: false })],
    ["disconnected", disconnectDrive],
  ])(
    "should count unsent records older than another phone's backup when %s",
    async (_, stopSync) => {
      const firstPhone = await createConnectedPhone();
      const phone = await joinPhone(firstPhone);
      await stopSync(phone.owner);
      await takePaidOrder(phone);
      firstPhone.clock.advance(10 * MINUTE_MS);

      const { loss } = await previewBytes(phone.owner, await createBackupBytes(firstPhone));

      expect(loss).toEqual({ scope: "sinceSync", orderCount: 1, paymentCount: 1 });
    },
  );

  it("should let another business's backup replace a business without orders", async () => {
    const bytes = await createBackupBytes(await createFilePhone());
    const phone = await createFilePhone({ random: createSeededRandom(7) });

    const { loss } = await previewBytes(phone.owner, bytes);

    expect(loss).toMatchObject({ scope: "business", name: "Sample Dry Cleaners" });
  });
});
