const definePhotoQueueTrigger = (tableName, operation, photoId) => `
CREATE TRIGGER ${tableName}_enqueue_on_${operation} AFTER ${operation} ON ${tableName}
BEGIN INSERT INTO photo_queue (photo_id) VALUES (${photoId}); END;`;

// Tables that belong to one device and are never synced.
export const LOCAL_TABLES_SQL = `
-- last_pulled_at and last_full_listing_at are on Drive's clock; the other times on the device's.
-- last_backup_at is the last backup to Drive; last_export_at the last backup to a file.
CREATE TABLE sync_state (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  device_id TEXT NOT NULL,
  device_code TEXT NOT NULL,
  marker_file_id TEXT,
  last_pushed_seq INTEGER NOT NULL DEFAULT 0,
  last_pulled_at INTEGER,
  last_full_listing_at INTEGER,
  last_synced_at INTEGER,
  clock_offset_ms INTEGER NOT NULL DEFAULT 0,
  is_backup_requested INTEGER NOT NULL DEFAULT 0,
  is_weekly_backup_enabled INTEGER NOT NULL DEFAULT 1,
  last_backup_at INTEGER,
  last_backup_attempt_at INTEGER,
  last_export_at INTEGER
) STRICT;

-- payload is the whole row as JSON, with camelCase keys.
CREATE TABLE change_log (
  seq INTEGER PRIMARY KEY AUTOINCREMENT,
  transaction_id TEXT NOT NULL,
  table_name TEXT NOT NULL,
  payload TEXT NOT NULL,
  created_at INTEGER NOT NULL
) STRICT;

-- The batches that need no download. newer_version is set for one that this app cannot read yet.
CREATE TABLE pulled_files (
  file_id TEXT PRIMARY KEY,
  created_at INTEGER NOT NULL,
  is_corrupt INTEGER NOT NULL DEFAULT 0,
  newer_version INTEGER
) STRICT, WITHOUT ROWID;
CREATE INDEX corrupt_files ON pulled_files (is_corrupt) WHERE is_corrupt = 1;
CREATE INDEX newer_files ON pulled_files (newer_version) WHERE newer_version IS NOT NULL;

-- Downloaded and not yet merged. is_rejected marks a failure other than a missing parent row.
CREATE TABLE pending_transactions (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  is_rejected INTEGER NOT NULL DEFAULT 0,
  payload TEXT NOT NULL
) STRICT;

-- The photo files on Drive. A repeated upload gives one photo several files.
CREATE TABLE photo_files (
  file_id TEXT PRIMARY KEY,
  created_at INTEGER NOT NULL,
  photo_id TEXT NOT NULL
) STRICT, WITHOUT ROWID;
CREATE INDEX photo_files_by_photo ON photo_files (photo_id);

-- The photos that may need an upload, a download or a deletion.
CREATE TABLE photo_queue (id INTEGER PRIMARY KEY, photo_id TEXT NOT NULL) STRICT;
${definePhotoQueueTrigger("garment_photos", "insert", "NEW.id")}
${definePhotoQueueTrigger("garment_photos", "update", "NEW.id")}
${definePhotoQueueTrigger("photo_files", "insert", "NEW.photo_id")}
${definePhotoQueueTrigger("photo_files", "delete", "OLD.photo_id")}

CREATE TABLE pin_attempts (
  staff_id TEXT PRIMARY KEY,
  failure_count INTEGER NOT NULL
) STRICT, WITHOUT ROWID;

CREATE TABLE order_draft (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  payload TEXT NOT NULL
) STRICT;
`;
