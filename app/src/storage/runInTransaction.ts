import type { SqlDatabase } from '../types/device.type';

/** Has an entry for each database with an open transaction. */
const commitCallbacksByDatabase = new WeakMap<SqlDatabase, (() => void)[]>();

function rollBackTransaction(database: SqlDatabase): void {
  try {
    database.execute('ROLLBACK');
  } catch (error) {
    // SQLite has already rolled back after a full disk or an I/O error.
    console.warn('ROLLBACK failed', error);
  }
}

/** Returns only once the writes are committed. A nested call joins the open transaction. */
export function runInTransaction<Result>(
  database: SqlDatabase,
  operation: () => Result,
): Result {
  if (commitCallbacksByDatabase.has(database)) {
    return operation();
  }
  const commitCallbacks: (() => void)[] = [];
  commitCallbacksByDatabase.set(database, commitCallbacks);
  let result: Result;
  try {
    database.execute('BEGIN IMMEDIATE');
    result = operation();
    database.execute('COMMIT');
  } catch (error) {
    rollBackTransaction(database);
    throw error;
  } finally {
    commitCallbacksByDatabase.delete(database);
  }
  commitCallbacks.forEach(callback => callback());
  return result;
}

/** Runs `callback` once the open transaction has committed, or at once when none is open. */
export function runAfterCommit(
  database: SqlDatabase,
  callback: () => void,
): void {
  const commitCallbacks = commitCallbacksByDatabase.get(database);
  if (commitCallbacks) {
    commitCallbacks.push(callback);
  } else {
    callback();
  }
}
