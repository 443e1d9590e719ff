import { backUpToDrive } from "../../../src/services/backup/driveBackups";
import { joinBusiness } from "../../../src/services/backup/joinBusiness";
import { findLocalBusiness } from "../../../src/services/sync/businesses";
import { runSync } from "../../../src/services/sync/runSync";
import {
  createConnectedPhone,
  createEmptyPhone,
  listInvoiceNumbers,
  reopenPhone,
} from "../../support/backups";
import { createSampleOrder } from "../../support/builders";
import { connectDrive, listDriveFiles } from "../../support/syncedPhones";

describe("joinBusiness", () => {
  let first;
  let second;
  let business;

  beforeEach(async () => {
    first = await createConnectedPhone();
    await createSampleOrder(first);
    await runSync(first.owner);
    business = await findLocalBusiness(first);
    second = await createEmptyPhone(first);
    await connectDrive(second.owner);
  });

  const joinSecondPhone = async () => {
    await joinBusiness(second.owner, { business });
    return reopenPhone(second);
  };

  it("should start from the batches when there is no backup", async () => {
    const joined = await joinSecondPhone();

    expect(await listInvoiceNumbers(joined)).toEqual(["KL-MG-1"]);
    expect(joined.owner.device.code).toHaveLength(3);
  });

  it("should start from the newest backup and sync the rest", async () => {
    await backUpToDrive(first.owner);
    await createSampleOrder(first);
    await runSync(first.owner);

    const joined = await joinSecondPhone();
    expect(await listInvoiceNumbers(joined)).toEqual(["KL-MG-1"]);
    await runSync(joined.owner);
    expect(await listInvoiceNumbers(joined)).toEqual(["KL-MG-1", "KL-MG-2"]);
  });

  it("should download a backup once", async () => {
    await backUpToDrive(first.owner);
    second.owner.drive.requests.length = 0;

    await joinSecondPhone();

    expect(second.owner.drive.requests).toEqual(["list", "download"]);
  });

  it("should use the batches when the newest backup is damaged", async () => {
    await backUpToDrive(first.owner);
    listDriveFiles(first, "backup")[0].bytes.fill(0, 100, 200);

    expect(await listInvoiceNumbers(await joinSecondPhone())).toEqual(["KL-MG-1"]);
  });

  it("should leave the phone as it was when the connection drops", async () => {
    second.owner.drive.injectFault({ code: "DRIVE_OFFLINE", method: "download" });

    await expect(joinSecondPhone()).rejects.toThrow("DRIVE_OFFLINE");

    expect(second.owner.sqlite.listFiles()).toEqual(["kalaf.db"]);
  });

  it("should refuse counter staff on a phone that has a business", async () => {
    await expect(joinBusiness(first.counter, { business })).rejects.toThrow("PERMISSION_DENIED");
  });
});
