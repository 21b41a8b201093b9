import pg from 'pg';

/** SQLSTATE classes 22 (data exception) and 23 (integrity constraint violation). */
const INVALID_DATA_PATTERN = /^2[23]/;
/** Connection errors, exhausted resources, lock timeouts and shutdowns. */
const UNAVAILABLE_PATTERN = /^(08|53|55|57|25P03)/;

/** The statement may succeed when it is retried later. */
export class DatabaseUnavailableError extends Error {
  override readonly name = 'DatabaseUnavailableError';

  constructor(cause: unknown) {
    super(`the database is unavailable: ${String(cause)}`, { cause });
  }
}

export function isInvalidDataError(error: unknown): error is pg.DatabaseError {
  return (
    error instanceof pg.DatabaseError &&
    INVALID_DATA_PATTERN.test(error.code ?? '')
  );
}

/** pg reports a lost connection or a timeout as an error without an SQLSTATE. */
export function throwDriverError(error: unknown): never {
  if (
    error instanceof pg.DatabaseError &&
    !UNAVAILABLE_PATTERN.test(error.code ?? '')
  ) {
    throw error;
  }
  throw new DatabaseUnavailableError(error);
}
