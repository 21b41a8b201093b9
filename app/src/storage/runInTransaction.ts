import type { SqlDatabase } from '../types/device.type';

const databasesInTransaction = new WeakSet<SqlDatabase>();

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
  if (databasesInTransaction.has(database)) {
    return operation();
  }
  databasesInTransaction.add(database);
  try {
    database.execute('BEGIN IMMEDIATE');
    const result = operation();
    database.execute('COMMIT');
    return result;
  } catch (error) {
    rollBackTransaction(database);
    throw error;
  } finally {
    databasesInTransaction.delete(database);
  }
}
