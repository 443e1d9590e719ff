// Tables that belong to one device and are never synced.
export const LOCAL_TABLES_SQL = `
CREATE TABLE sync_state (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  device_id TEXT NOT NULL,
  device_code TEXT NOT NULL,
  is_drive_connected INTEGER NOT NULL DEFAULT 0,
  marker_file_id TEXT,
  last_pushed_seq INTEGER NOT NULL DEFAULT 0,
  last_pulled_at INTEGER,
  last_synced_at INTEGER,
  last_backup_at INTEGER
) STRICT;

-- payload is the whole row as JSON, with camelCase keys.
CREATE TABLE change_log (
  seq INTEGER PRIMARY KEY AUTOINCREMENT,
  transaction_id TEXT NOT NULL,
  table_name TEXT NOT NULL,
  payload TEXT NOT NULL,
  created_at INTEGER NOT NULL
) STRICT;

CREATE TABLE pulled_files (file_id TEXT PRIMARY KEY) STRICT, WITHOUT ROWID;

CREATE TABLE pending_transactions (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  batch_created_at INTEGER NOT NULL,
  payload TEXT NOT NULL
) STRICT;

CREATE TABLE pin_attempts (
  staff_id TEXT PRIMARY KEY,
  failure_count INTEGER NOT NULL
) STRICT, WITHOUT ROWID;

CREATE TABLE order_draft (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  payload TEXT NOT NULL
) STRICT;
`;
