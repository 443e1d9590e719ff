import { auditLedger } from "../../../src/services/audit/auditLedger";
import { exchangeChanges, readSyncedRows } from "../../support/syncedPhones";

/** Syncs two phones, then asserts that they hold the same rows and that both pass the audit. */
export const syncAndVerify = async (first, second) => {
  await exchangeChanges(first, second);
  expect(await readSyncedRows(second)).toEqual(await readSyncedRows(first));
  expect([await auditLedger(first), await auditLedger(second)]).toEqual([[], []]);
};
