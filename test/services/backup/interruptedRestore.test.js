import { getPhotoPath } from "../../../src/services/photos/photoRows";
import {
  createBackupBytes,
  createFilePhone,
  listInvoiceNumbers,
  reopenPhone,
  restoreBytes,
} from "../../support/backups";
import { createSampleOrder, selectRows } from "../../support/builders";
import { interceptStatements } from "../../support/interceptStatements";
import { addPhoto } from "../../support/syncedPhones";

// Two of these tests run one whole restore for each write step.
jest.setTimeout(240_000);

const WRITING_STATEMENT = /^(BEGIN|COMMIT|UPDATE|DELETE)/;

/** Calls `onStep()` before and after each call of the named methods. */
const interceptMethods = (adapter, methodNames, onStep) => {
  const interceptMethod =
    (methodName) =>
    async (...parameters) => {
      onStep();
      await adapter[methodName](...parameters);
      onStep();
    };
  return {
    ...adapter,
    ...Object.fromEntries(methodNames.map((name) => [name, interceptMethod(name)])),
  };
};

const interceptWrites = (context, onStep) => ({
  ...context,
  files: interceptMethods(context.files, ["writeBytes", "move", "remove"], onStep),
  sqlite: interceptStatements(
    interceptMethods(context.sqlite, ["appendToFile", "deleteDatabase"], onStep),
    (sql) => WRITING_STATEMENT.test(sql) && onStep(),
  ),
});

describe("an interrupted restore", () => {
  let phone;
  let bytes;
  let photoPath;

  const setUpPhone = async () => {
    phone = await createFilePhone();
    photoPath = getPhotoPath((await addPhoto(phone.owner, await createSampleOrder(phone))).id);
    bytes = await createBackupBytes(phone);
    await createSampleOrder(phone);
  };
  beforeEach(setUpPhone);

  /** Restarts the phone and names its data. A phone that has switched is then replaced. */
  const identifyData = async () => {
    const oldDeviceId = phone.owner.device.id;
    phone = await reopenPhone(phone);
    const orderCount = (await listInvoiceNumbers(phone)).length;
    const hasOldIdentity = phone.owner.device.id === oldDeviceId;
    if (orderCount === 2 && hasOldIdentity) return "old";

    const hasPhoto = await phone.owner.files.exists(photoPath);
    await setUpPhone();
    return orderCount === 1 && hasPhoto && !hasOldIdentity ? "new" : "mixed";
  };

  /** Restores once for each write step, failing the steps that `shouldFail` selects. */
  const failEachStep = async (shouldFail, describeOutcome) => {
    const outcomes = new Set();
    // It ends with the first restore that finishes before reaching its fault.
    for (let faultIndex = 0, stepCount = 0; faultIndex <= stepCount; faultIndex += 1) {
      stepCount = 0;
      await phone.owner.files.remove(photoPath);
      const context = interceptWrites(phone.owner, () => {
        stepCount += 1;
        if (shouldFail(stepCount - 1, faultIndex)) throw new Error("database or disk is full");
      });
      const [result] = await Promise.allSettled([restoreBytes(context, bytes)]);
      outcomes.add(await describeOutcome(result));
    }
    return [...outcomes];
  };

  it("should leave the old data or the new after a crash at any step", async () => {
    const outcomes = await failEachStep((index, faultIndex) => index >= faultIndex, identifyData);

    expect(outcomes).toEqual(["old", "new"]);
  });

  it("should report a full disk at any step exactly when the old data stays writable", async () => {
    const outcomes = await failEachStep(
      (index, faultIndex) => index === faultIndex,
      async ({ reason }) => {
        if (reason) await selectRows(phone, "DELETE FROM pin_attempts");
        return `${reason?.message ?? "restored"}: ${await identifyData()}`;
      },
    );

    expect(outcomes).toEqual(["database or disk is full: old", "restored: new"]);
  });

  it.each(["unpacking", "checking"])("should clean up when stopped while %s", async (stopStep) => {
    const controller = new AbortController();
    const onProgress = ({ step }) => step === stopStep && controller.abort();

    await expect(
      restoreBytes(phone.owner, bytes, { signal: controller.signal, onProgress }),
    ).rejects.toThrow("DRIVE_CANCELLED");

    expect(phone.owner.sqlite.listFiles()).toEqual(["kalaf.db"]);
    expect(await identifyData()).toBe("old");
  });

  it("should give up rather than lose an order that is saved while it runs", async () => {
    let pendingOrder;
    const onProgress = () => (pendingOrder ??= createSampleOrder(phone));

    await expect(restoreBytes(phone.owner, bytes, { onProgress })).rejects.toThrow(
      "RESTORE_DATA_CHANGED",
    );

    expect(await listInvoiceNumbers(await reopenPhone(phone))).toContain("KL-MG-3");
  });

  it("should refuse an order between the switch and the restart", async () => {
    await restoreBytes(phone.owner, bytes);

    await expect(createSampleOrder(phone)).rejects.toThrow("readonly database");
  });
});
