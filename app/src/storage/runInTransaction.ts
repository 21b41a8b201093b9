import type { SqlDatabase } from '../types/device.type';

/** Savepoints nest, so `operation` may itself run transactions. */
export function runInTransaction<Result>(
  database: SqlDatabase,
  operation: () => Result,
): Result {
  database.execute('SAVEPOINT operation');
  try {
    const result = operation();
    database.execute('RELEASE operation');
    return result;
  } catch (error) {
    database.execute('ROLLBACK TO operation');
    database.execute('RELEASE operation');
    throw error;
  }
}
