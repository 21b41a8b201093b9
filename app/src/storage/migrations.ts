import type { SqlDatabase } from '../types/device.type';
import { HEALTH_CONNECT_TABLES } from './healthConnect/healthConnectTables';
import { runInTransaction } from './runInTransaction';
import { WORKOUT_TABLES } from './workoutTables';

/** The statements of one schema version. Append new versions; never edit a released one. */
type Migration = string[];

const CREATE_SETTINGS_TABLE =
  'CREATE TABLE settings (key TEXT PRIMARY KEY, value TEXT NOT NULL)';

export const DEVICE_MIGRATIONS: Migration[] = [[CREATE_SETTINGS_TABLE]];

export const USER_MIGRATIONS: Migration[] = [
  [
    CREATE_SETTINGS_TABLE,
    `CREATE TABLE records (
       type TEXT NOT NULL,
       id TEXT NOT NULL,
       date TEXT,
       updated_at INTEGER NOT NULL,
       sync_state TEXT NOT NULL CHECK (sync_state IN ('local', 'synced', 'conflict')),
       data TEXT, -- JSON, or NULL for a tombstone
       PRIMARY KEY (type, id)
     )`,
    'CREATE INDEX records_by_date ON records (type, date, id)',
    'CREATE INDEX records_by_sync_state ON records (sync_state)',
    ...HEALTH_CONNECT_TABLES,
    ...WORKOUT_TABLES,
    `CREATE TABLE cached_foods (
       id TEXT PRIMARY KEY,
       is_common INTEGER NOT NULL,
       used_at INTEGER NOT NULL,
       data TEXT NOT NULL
     )`,
  ],
];

export function migrateDatabase(
  database: SqlDatabase,
  migrations: Migration[],
): void {
  const [row] = database.execute<{ user_version: number }>(
    'PRAGMA user_version',
  );
  const pendingMigrations = migrations.slice(row?.user_version);
  if (pendingMigrations.length === 0) {
    return;
  }
  runInTransaction(database, () => {
    pendingMigrations.flat().forEach(statement => database.execute(statement));
    database.execute(`PRAGMA user_version = ${migrations.length}`);
  });
}
