import { AsyncLocalStorage } from 'node:async_hooks';
import { Logger, type OnApplicationShutdown } from '@nestjs/common';
import { camelCase, memoize, zipObject } from 'es-toolkit';
import pg from 'pg';
import { throwDriverError } from './databaseErrors.ts';

/** `client` is unset once the transaction has ended, so work that outlives it uses the pool. */
type Transaction = { client?: pg.PoolClient };

const CONNECTION_TIMEOUT_MS = 10_000;

/** For serving requests: a stalled instance or query must not hold a lock or a connection for long. */
export const SERVER_TIMEOUTS: pg.PoolConfig = {
  lock_timeout: 10_000,
  idle_in_transaction_session_timeout: 60_000,
  query_timeout: 120_000,
};

const { builtins } = pg.types;
const parseTimestamp = pg.types.getTypeParser(builtins.TIMESTAMPTZ);
const typeParsers = new pg.TypeOverrides();
typeParsers.setTypeParser(builtins.DATE, text => text);
typeParsers.setTypeParser(builtins.TIMESTAMPTZ, text =>
  parseTimestamp(text).toISOString(),
);
typeParsers.setTypeParser(builtins.INT8, Number);
typeParsers.setTypeParser(builtins.NUMERIC, Number);

const getFieldName = memoize(camelCase);

async function commitTransaction(client: pg.PoolClient): Promise<void> {
  const { command } = await client.query('COMMIT').catch(throwDriverError);
  // After a failed statement, PostgreSQL answers COMMIT with ROLLBACK and no error.
  if (command !== 'COMMIT') {
    throw new Error(`expected the command tag COMMIT, received ${command}`);
  }
}

/** Returns rows in the API's form: camelCase keys, `YYYY-MM-DD` dates and ISO 8601 instants. */
export class Database implements OnApplicationShutdown {
  private readonly logger = new Logger(Database.name);
  private readonly transaction = new AsyncLocalStorage<Transaction>();
  private readonly pool: pg.Pool;

  constructor(databaseUrl: string, poolConfig: pg.PoolConfig = {}) {
    this.pool = new pg.Pool({
      connectionString: databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      types: typeParsers,
      // Cost estimates grow with the tables and would start JIT compilation for short index scans.
      options: '-c jit=off',
      ...poolConfig,
    });
    // An `error` event without a listener ends the process. The pool replaces the connection.
    const logConnectionError = (error: Error): void =>
      this.logger.warn(`database connection lost: ${error.message}`);
    this.pool.on('error', logConnectionError);
    this.pool.on('connect', client => client.on('error', logConnectionError));
  }

  async query<Row>(sql: string, values: unknown[] = []): Promise<Row[]> {
    const client = this.transaction.getStore()?.client ?? this.pool;
    const result = await client
      .query({ text: sql, values, rowMode: 'array' })
      .catch(throwDriverError);
    const keys = result.fields.map(field => getFieldName(field.name));
    // The caller's SQL determines the row type.
    return result.rows.map(row => zipObject(keys, row) as Row);
  }

  async queryOptional<Row>(
    sql: string,
    values: unknown[] = [],
  ): Promise<Row | undefined> {
    const [row] = await this.query<Row>(sql, values);
    return row;
  }

  async queryOne<Row>(sql: string, values: unknown[] = []): Promise<Row> {
    const row = await this.queryOptional<Row>(sql, values);
    if (row === undefined) {
      throw new Error(`expected one row, received none from: ${sql}`);
    }
    return row;
  }

  /** Every query made inside `operation`, by any repository, joins the transaction. So does a nested call. */
  async runInTransaction<Result>(
    operation: () => Promise<Result>,
  ): Promise<Result> {
    if (this.transaction.getStore()?.client) {
      return operation();
    }
    const client = await this.pool.connect().catch(throwDriverError);
    try {
      await client.query('BEGIN').catch(throwDriverError);
      const result = await this.runWithClient(client, operation);
      await commitTransaction(client);
      client.release();
      return result;
    } catch (error) {
      // Releasing with an error closes the connection, which also ends its transaction.
      await client.query('ROLLBACK').then(
        () => client.release(),
        rollbackError => client.release(rollbackError),
      );
      throw error;
    }
  }

  async close(): Promise<void> {
    await this.pool.end();
  }

  async onApplicationShutdown(): Promise<void> {
    await this.close();
  }

  private async runWithClient<Result>(
    client: pg.PoolClient,
    operation: () => Promise<Result>,
  ): Promise<Result> {
    const transaction: Transaction = { client };
    try {
      return await this.transaction.run(transaction, operation);
    } finally {
      transaction.client = undefined;
    }
  }
}
