export const HEALTH_CONNECT_TABLES = [
  `CREATE TABLE health_cursors (
     data_type TEXT PRIMARY KEY,
     read_start_ms INTEGER NOT NULL,
     changes_token TEXT -- NULL until a full read has completed
   )`,
  `CREATE TABLE health_imports (
     data_type TEXT NOT NULL,
     record_id TEXT NOT NULL,
     health_record_id TEXT NOT NULL,
     health_record TEXT NOT NULL, -- JSON
     is_deleted INTEGER NOT NULL,
     is_pending INTEGER NOT NULL,
     PRIMARY KEY (data_type, record_id, health_record_id)
   )`,
  'CREATE INDEX health_imports_by_health_record ON health_imports (data_type, health_record_id)',
  `CREATE TABLE health_exports (
     data_type TEXT NOT NULL,
     record_id TEXT NOT NULL,
     updated_at INTEGER NOT NULL,
     state TEXT NOT NULL CHECK (state IN ('sending', 'exported', 'rejected', 'deferred', 'absent')),
     PRIMARY KEY (data_type, record_id)
   )`,
];
