import { memoize } from 'es-toolkit';
import { get, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import type {
  SecureStorage,
  SqlDatabase,
  SqlValue,
} from '../../src/types/device.type';
import { wrapSqlJsDatabase } from '../standIns/sqlJsDatabase';

export const browserSecureStorage: SecureStorage = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
};

/** An in-memory database that is copied to IndexedDB after each write, so that it survives a reload. */
export const openBrowserDatabase = memoize(
  async (name: string): Promise<SqlDatabase> => {
    const { Database } = await initSqlJs({
      locateFile: fileName => `/sql.js/${fileName}`,
    });
    const connection = new Database(await get<Uint8Array>(name));
    const database = wrapSqlJsDatabase(connection);
    let isSaveQueued = false;

    function saveDatabase(): void {
      isSaveQueued = false;
      void set(name, connection.export());
    }

    return {
      execute<Row>(sql: string, values?: SqlValue[]) {
        if (!isSaveQueued && !/^\s*(SELECT|WITH)/.test(sql)) {
          isSaveQueued = true;
          // Transactions are synchronous, so none is open when a microtask runs.
          queueMicrotask(saveDatabase);
        }
        return database.execute<Row>(sql, values);
      },
    };
  },
);
