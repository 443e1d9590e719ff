// Shops hold data in these formats. Change the code until these tests pass, never the fixtures.
import { readFileSync } from "node:fs";
import path from "node:path";

import { auditLedger } from "../../src/services/audit/auditLedger";
import { getPhotoPath } from "../../src/services/photos/photoRows";
import { verifyPin } from "../../src/services/staff/pins";
import { listDriveBusinesses } from "../../src/services/sync/businesses";
import { pullBusiness } from "../../src/services/sync/runSync";
import { createFakeClock } from "../fakes/device/fakeClock";
import { createFakeDriveBackend } from "../fakes/drive";
import { createEmptyPhone, createFileSqlite, reopenPhone, restoreBytes } from "../support/backups";
import { readBalance, selectRows } from "../support/builders";
import { createEmptyContext } from "../support/createTestBusiness";
import { connectDrive, readSyncedRows } from "../support/syncedPhones";

const BATCH_NAME = "batch-01a2ee692d4071aeb130021b81ba6d66-01a36f34fa80731fb7c75d5867ae6293.json";
const PHOTO_ID = "01a2ee6b02007a3a88fb5cd912384d98";
const PHOTO_SHA256 = "4f03f018e1596921074152679c37b6bda7065c2180d98193a9742587ec4becb3";

/** Debits minus credits; test/fixtures/README.md lists the documents behind them. */
const EXPECTED_BALANCES_PAISE = {
  cash: 59000,
  bank: 41800,
  receivables: 50000,
  taxPayable: -8640,
  ownerCapital: -150000,
  sales: -48000,
  cashOverShort: 400,
  roundOff: 40,
  badDebts: 5400,
};

const readFixture = (name) => new Uint8Array(readFileSync(path.resolve("test/fixtures/v1", name)));

const createNewPhone = () =>
  createEmptyPhone({ backend: createFakeDriveBackend({ clock: createFakeClock() }) });

const openDatabaseFixture = async () => {
  const sqlite = createFileSqlite();
  await sqlite.appendToFile("kalaf.db", readFixture("kalaf.db"));
  return createEmptyContext({ sqlite });
};

const restoreBackupFixture = async () => {
  const phone = await createNewPhone();
  await restoreBytes(phone.owner, readFixture("backup.zip"));
  return (await reopenPhone(phone)).owner;
};

const mergeBatchFixture = async () => {
  const phone = await createNewPhone();
  await connectDrive(phone.owner);
  await phone.owner.drive.upload(BATCH_NAME, readFixture("batch.json"));
  const [business] = await listDriveBusinesses(phone.owner);
  await pullBusiness(phone.owner, { business });
  return (await reopenPhone(phone)).owner;
};

describe.each([
  ["database", openDatabaseFixture],
  ["backup", restoreBackupFixture],
  ["batch", mergeBatchFixture],
])("the version 1 %s", (_, loadFixture) => {
  let context;

  beforeAll(async () => {
    context = await loadFixture();
  });

  it("should pass the audit", async () => {
    expect(await auditLedger(context)).toEqual([]);
  });

  it("should have its account balances", async () => {
    const balancesPaise = {};
    for (const account of Object.keys(EXPECTED_BALANCES_PAISE)) {
      balancesPaise[account] = await readBalance(context, account);
    }

    expect(balancesPaise).toEqual(EXPECTED_BALANCES_PAISE);
  });

  it("should have its orders", async () => {
    const orders = await selectRows(
      context,
      `SELECT invoice_no, status, stage, total_paise, paid_paise, balance_paise
       FROM order_summaries ORDER BY created_at`,
    );

    expect(orders.map(Object.values)).toEqual([
      [null, "opening_balance", null, 50000, 0, 50000],
      ["KL-MG-1", "open", "pressed", 21240, 21200, 0],
      ["KL-MG-4", "open", "received", 35400, 30000, 0],
      ["KL-MG-3", "cancelled", "received", 11800, 0, 0],
    ]);
  });

  it("should accept the owner's PIN", async () => {
    const [{ id }] = await selectRows(context, "SELECT id FROM staff WHERE role = 'owner'");

    expect(await verifyPin(context, { staffId: id, pin: "1111" })).toMatchObject({ name: "Sunil" });
  });
});

describe("the version 1 fixtures", () => {
  it("should restore the photo from the backup", async () => {
    const { files, crypto } = await restoreBackupFixture();
    const bytes = await files.readBytes(getPhotoPath(PHOTO_ID));

    expect(await crypto.digestBytes(bytes)).toBe(PHOTO_SHA256);
  });

  // A change in how reversal ids are derived would add journal entries during the merge.
  it("should merge the batch into exactly the rows of the database", async () => {
    const mergedRows = await readSyncedRows(await mergeBatchFixture());

    expect(mergedRows).toEqual(await readSyncedRows(await openDatabaseFixture()));
  });
});
