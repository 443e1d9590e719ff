export const JOURNAL_TABLES_SQL = `
-- revision_id names the revision whose amounts the entry carries, multiplied by sign.
CREATE TABLE journal_entries (
  id TEXT PRIMARY KEY,
  store_id TEXT NOT NULL REFERENCES stores,
  business_date TEXT NOT NULL,
  source_type TEXT NOT NULL,
  source_id TEXT NOT NULL,
  revision_id TEXT NOT NULL REFERENCES document_revisions,
  sign INTEGER NOT NULL CHECK (sign IN (1, -1)),
  reversed_entry_id TEXT REFERENCES journal_entries,
  cause_revision_id TEXT REFERENCES document_revisions,
  memo TEXT NOT NULL,
  created_at INTEGER NOT NULL
) STRICT, WITHOUT ROWID;
CREATE INDEX entries_by_date ON journal_entries (business_date, created_at);
CREATE INDEX entries_by_source ON journal_entries (source_id);
-- Without this index, the foreign key check scans the journal on every insert.
CREATE INDEX entries_by_reversed_entry ON journal_entries (reversed_entry_id)
  WHERE reversed_entry_id IS NOT NULL;

CREATE TABLE journal_lines (
  entry_id TEXT NOT NULL REFERENCES journal_entries DEFERRABLE INITIALLY DEFERRED,
  line_index INTEGER NOT NULL,
  account_id TEXT NOT NULL REFERENCES accounts,
  debit_paise INTEGER NOT NULL,
  credit_paise INTEGER NOT NULL,
  PRIMARY KEY (entry_id, line_index),
  CHECK (min(debit_paise, credit_paise) = 0 AND max(debit_paise, credit_paise) > 0)
) STRICT, WITHOUT ROWID;
`;
