import { DERIVED_TABLES_SQL } from "./derivedTables";
import { DOCUMENT_TABLES_SQL } from "./documentTables";
import { EDITABLE_TABLES_SQL } from "./editableTables";
import { GUARDS_SQL } from "./guards";
import { JOURNAL_TABLES_SQL } from "./journalTables";
import { LOCAL_TABLES_SQL } from "./localTables";

// The schema has no UNIQUE or CHECK constraint that two correct offline devices could break
// together. Services check such limits on input.
export const INITIAL_SCHEMA = [
  EDITABLE_TABLES_SQL,
  DOCUMENT_TABLES_SQL,
  JOURNAL_TABLES_SQL,
  GUARDS_SQL,
  DERIVED_TABLES_SQL,
  LOCAL_TABLES_SQL,
].join("\n");
