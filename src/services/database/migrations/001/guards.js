const defineAppendOnlyTriggers = (tableName) =>
  ["update", "delete"].map(
    (operation) => `
CREATE TRIGGER ${tableName}_reject_${operation} BEFORE ${operation} ON ${tableName}
BEGIN SELECT RAISE(ABORT, '${tableName} is append-only'); END;`,
  );

// A migration is frozen once released, so it does not import the live table list.
const TABLE_NAMES = `document_revisions invoices order_lines payments expenses transfers
  drawer_counts stage_events journal_entries journal_lines`.split(/\s+/);

export const GUARDS_SQL = `
${TABLE_NAMES.flatMap(defineAppendOnlyTriggers).join("")}

-- Lines are inserted first, under a deferred foreign key, so their entry can check the sums.
CREATE TRIGGER journal_entries_require_balance AFTER INSERT ON journal_entries
WHEN (SELECT sum(debit_paise - credit_paise) FROM journal_lines WHERE entry_id = NEW.id) IS NOT 0
BEGIN SELECT RAISE(ABORT, 'journal entry does not balance'); END;

-- AFTER INSERT, so that ON CONFLICT DO NOTHING skips a synced duplicate before this fires.
CREATE TRIGGER journal_lines_reject_late_insert AFTER INSERT ON journal_lines
WHEN EXISTS (SELECT 1 FROM journal_entries WHERE id = NEW.entry_id)
BEGIN SELECT RAISE(ABORT, 'journal entry is already posted'); END;
`;
