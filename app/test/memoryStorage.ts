import initSqlJs from 'sql.js';
import { wrapSqlJsDatabase } from '../dev/standIns/sqlJsDatabase';
import { createUserStorage } from '../src/storage/openStorage';

export async function openMemoryDatabase() {
  const { Database } = await initSqlJs();
  return wrapSqlJsDatabase(new Database());
}

export async function createMemoryStorage(getNowMs = () => Date.now()) {
  return createUserStorage(await openMemoryDatabase(), getNowMs);
}
