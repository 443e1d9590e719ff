import { selectRows } from "./builders";
import { createEmptyContext } from "./createTestBusiness";

const OPEN_OPCODES = ["OpenRead", "OpenWrite", "ReopenIdx"];
/** These opcodes start at one end of a table or index; a search uses the Seek opcodes. */
const SCAN_OPCODES = ["Rewind", "Last", "Count"];
/** A search of this index by store reads every order of that store. */
const STORE_INDEX_NAME = "orders_by_store";

/**
 * Returns `(sql) => Promise<{ name, tableName }[]>`, the tables and indexes that a statement scans.
 * It reads the bytecode, because EXPLAIN QUERY PLAN shows aliases and omits triggers.
 */
export const createScanDetector = async () => {
  // EXPLAIN of a write blocks later commits on its connection, so it gets its own database.
  const context = await createEmptyContext();
  const sources = await selectRows(
    context,
    "SELECT name, tbl_name table_name, rootpage FROM sqlite_schema",
  );

  return async (sql) => {
    const scannedSources = [];
    const sourcesByCursor = new Map();
    let resumeAddress = 0;
    for (const { addr: address, opcode, p1, p2 } of await selectRows(context, `EXPLAIN ${sql}`)) {
      // Each trigger is a program with its own addresses and cursors.
      if (address === 0) {
        sourcesByCursor.clear();
        resumeAddress = 0;
      }
      // This jump is always taken unless an immediate foreign key is violated.
      if (opcode === "FkIfZero" && p1 === 0) resumeAddress = p2;
      if (address < resumeAddress) continue;

      if (OPEN_OPCODES.includes(opcode)) {
        const openedSource = sources.find(({ rootpage }) => rootpage === p2);
        sourcesByCursor.set(p1, openedSource);
      }
      const source = sourcesByCursor.get(p1);
      const isStoreScan = opcode === "OpenRead" && source.name === STORE_INDEX_NAME;
      if (isStoreScan || (SCAN_OPCODES.includes(opcode) && source)) scannedSources.push(source);
    }
    return scannedSources;
  };
};
