import { auditLedger } from "../audit/auditLedger";
import { recomputeDerivedTables } from "../audit/derivedTables";
import { reportProgress } from "./progress";

const listBlockingChecks = async (database, options) => {
  const onProgress = (fraction) => reportProgress(options, "checking", fraction);
  onProgress(0);
  const failedChecks = await auditLedger({ database }, { onProgress });
  return failedChecks.map(({ name }) => name).filter((name) => name !== "invoiceNumbers");
};

/**
 * Runs the audit, after rebuilding the derived tables if they are off. Backup and restore share
 * this test, so that no backup is made which a restore would refuse.
 * @param {import("./progress").TaskOptions} options
 * @returns {Promise<string[]>} The names of the checks that still fail.
 */
export const verifyBooks = async (database, options) => {
  const checkNames = await listBlockingChecks(database, options);
  // Writing to a corrupt file could damage it further.
  if (!checkNames.includes("derivedTables") || checkNames.includes("storage")) return checkNames;
  await recomputeDerivedTables(database);
  return listBlockingChecks(database, options);
};
