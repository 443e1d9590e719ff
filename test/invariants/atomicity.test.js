import {
  postponeBackup,
  requestBackup,
  setWeeklyBackup,
} from "../../src/services/backup/backupState";
import { EMPTY_DRAFT } from "../../src/services/drafts/orderDraft";
import { saveOrderDraft } from "../../src/services/drafts/storedDraft";
import { markScannedTag } from "../../src/services/garments/scanTags";
import { resetOwnerPin } from "../../src/services/staff/recoveryCode";
import { registerDevice, removeDevice, renameDevice } from "../../src/services/sync/devices";
import { createSampleOrder } from "../support/builders";
import { createTestBusiness } from "../support/createTestBusiness";
import { createFaultInjector } from "../support/faultInjection";
import { WRITE_CASES } from "../support/writeCases";

const prepareTag = async (business) => {
  const { tagCodes } = await createSampleOrder(business);
  return { code: tagCodes[0], stage: "packed", includesSkippedStages: true };
};

const prepareDevice = async ({ owner }) => {
  await registerDevice(owner);
  return { deviceId: owner.device.id, name: "Counter phone" };
};

/** Settings, first run, photos, sync and restore have the same test beside their other tests. */
const OTHER_CASES = [
  [markScannedTag, prepareTag],
  [saveOrderDraft, () => ({ draft: { ...EMPTY_DRAFT, note: "Call first" } })],
  [
    resetOwnerPin,
    ({ owner: { staffId }, recoveryCode }) => ({ staffId, recoveryCode, pin: "4321" }),
  ],
  [renameDevice, prepareDevice],
  [removeDevice, prepareDevice],
  [requestBackup],
  [postponeBackup],
  [setWeeklyBackup, () => ({ isEnabled: false })],
].map(([service, prepare]) => ({ name: service.name, service, prepare }));

const CASES = [...WRITE_CASES, ...OTHER_CASES];

describe("a failure at any statement", () => {
  it.each(CASES)("should leave nothing of $name behind", async ({ service, prepare }) => {
    const { sqlite, listNonAtomicStatements } = createFaultInjector();
    const business = await createTestBusiness({ adapters: { sqlite } });
    const input = await prepare?.(business);

    const runAction = () => service(business.owner, input);

    expect(await listNonAtomicStatements(business.database, runAction)).toEqual([]);
  });
});
