import type { AppDependencies } from '../types/dependencies.type';
import type { SqlDatabase } from '../types/device.type';
import { FoodCache } from './foods/FoodCache';
import {
  DEVICE_MIGRATIONS,
  migrateDatabase,
  USER_MIGRATIONS,
} from './migrations';
import { RecordStore } from './RecordStore';
import { runInTransaction } from './runInTransaction';
import { SettingsStore } from './SettingsStore';
import { SyncStore } from './SyncStore';

export type UserStorage = {
  database: SqlDatabase;
  foods: FoodCache;
  records: RecordStore;
  settings: SettingsStore;
  sync: SyncStore;
};

type StorageDependencies = Pick<AppDependencies, 'openDatabase' | 'clock'>;

// Background handlers and screens share one instance, so that each sees the other's changes.
const storageByDatabase = new WeakMap<SqlDatabase, UserStorage>();

export function createUserStorage(
  database: SqlDatabase,
  getNowMs: () => number,
): UserStorage {
  migrateDatabase(database, USER_MIGRATIONS);
  const records = new RecordStore(database, getNowMs);
  const settings = new SettingsStore(database);
  return {
    database,
    foods: new FoodCache(database, getNowMs),
    records,
    settings,
    sync: new SyncStore(database, records, settings),
  };
}

export async function openUserStorage(
  { openDatabase, clock }: StorageDependencies,
  userId: string,
): Promise<UserStorage> {
  const database = await openDatabase(`user-${userId}`);
  const storage =
    storageByDatabase.get(database) ??
    createUserStorage(database, clock.getNowMs);
  storageByDatabase.set(database, storage);
  return storage;
}

/** Settings that apply to whoever uses this phone, such as the theme. */
export async function openDeviceSettings({
  openDatabase,
}: StorageDependencies): Promise<SettingsStore> {
  const database = await openDatabase('device');
  migrateDatabase(database, DEVICE_MIGRATIONS);
  return new SettingsStore(database);
}

/** Deletes every row, unsynced records included, and the file space that held them. */
export function eraseUserStorage({ database }: UserStorage): void {
  const tables = database.execute<{ name: string }>(
    "SELECT name FROM sqlite_master WHERE type = 'table'",
  );
  runInTransaction(database, () =>
    tables.forEach(({ name }) => database.execute(`DELETE FROM ${name}`)),
  );
  database.execute('VACUUM');
  database.execute('PRAGMA wal_checkpoint(TRUNCATE)');
  storageByDatabase.delete(database);
}
