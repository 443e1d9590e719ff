import { countDerivedDifferences, DERIVED_TABLES } from "./derivedTables";
import { DOCUMENT_KEY, ENTRY_KEY, listSteps } from "./keyRanges";
import {
  countMispostedDocuments,
  countReceivablesMismatches,
  countRepeatedInvoiceNumbers,
  countSalesMismatches,
  countStorageFaults,
  countUnbalancedEntries,
} from "./ledgerChecks";

const CHECKS = [
  { name: "entriesBalance", key: ENTRY_KEY, countFaults: countUnbalancedEntries },
  { name: "documentsPosted", key: DOCUMENT_KEY, countFaults: countMispostedDocuments },
  { name: "receivables", countFaults: countReceivablesMismatches },
  ...DERIVED_TABLES.map((table) => ({
    name: "derivedTables",
    key: table.key,
    countFaults: (reader, range) => countDerivedDifferences(reader, table, range),
  })),
  { name: "salesByDate", countFaults: countSalesMismatches },
  { name: "storage", countFaults: countStorageFaults },
  { name: "invoiceNumbers", countFaults: countRepeatedInvoiceNumbers },
];

export const AUDIT_CHECK_NAMES = [...new Set(CHECKS.map((check) => check.name))];

/**
 * Checks the books against the records that they derive from. Each step sees whole transactions
 * only, so the shop can keep working meanwhile. It checks no permission, because a restore audits
 * a database to which nobody is signed in.
 * @param {{ database: object }} context
 * @param {{ onProgress?: (fraction: number) => void }} [input]
 * @returns {Promise<{ name: string, faultCount: number }[]>} The failed checks; [] if all pass.
 */
export const auditLedger = async ({ database }, { onProgress } = {}) => {
  const steps = await listSteps(database, CHECKS);
  const faultCounts = new Map();
  for (const [index, { task, range }] of steps.entries()) {
    const read = task.key ? database.read : database.readConcurrently;
    const faultCount = await read((reader) => task.countFaults(reader, range));
    if (faultCount > 0) faultCounts.set(task.name, (faultCounts.get(task.name) ?? 0) + faultCount);
    onProgress?.((index + 1) / steps.length);
  }
  return [...faultCounts].map(([name, faultCount]) => ({ name, faultCount }));
};
