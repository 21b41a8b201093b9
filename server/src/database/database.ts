import { AsyncLocalStorage } from 'node:async_hooks';
import { Logger, type OnApplicationShutdown } from '@nestjs/common';
import { camelCase, zipObject } from 'es-toolkit';
import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 10_000;

const { builtins } = pg.types;
const typeParsers = new pg.TypeOverrides();
typeParsers.setTypeParser(builtins.DATE, text => text);
typeParsers.setTypeParser(builtins.TIMESTAMPTZ, text =>
  new Date(text).toISOString(),
);
typeParsers.setTypeParser(builtins.INT8, Number);
typeParsers.setTypeParser(builtins.NUMERIC, Number);

/** Returns rows in the API's form: camelCase keys, `YYYY-MM-DD` dates and ISO 8601 instants. */
export class Database implements OnApplicationShutdown {
  private readonly logger = new Logger(Database.name);
  private readonly transactionClient = new AsyncLocalStorage<pg.PoolClient>();
  private readonly pool: pg.Pool;

  constructor(databaseUrl: string) {
    this.pool = new pg.Pool({
      connectionString: databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      types: typeParsers,
    });
    // An `error` event without a listener ends the process. The pool replaces the connection.
    const logConnectionError = (error: Error): void =>
      this.logger.warn(`database connection lost: ${error.message}`);
    this.pool.on('error', logConnectionError);
    this.pool.on('connect', client => client.on('error', logConnectionError));
  }

  async query<Row>(sql: string, values: unknown[] = []): Promise<Row[]> {
    const client = this.transactionClient.getStore() ?? this.pool;
    const result = await client.query({ text: sql, values, rowMode: 'array' });
    const keys = result.fields.map(field => camelCase(field.name));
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
    if (this.transactionClient.getStore()) {
      return operation();
    }
    const client = await this.pool.connect();
    try {
      await client.query('BEGIN');
      const result = await this.transactionClient.run(client, operation);
      await client.query('COMMIT');
      return result;
    } catch (error) {
      await client.query('ROLLBACK');
      throw error;
    } finally {
      client.release();
    }
  }

  async close(): Promise<void> {
    await this.pool.end();
  }

  async onApplicationShutdown(): Promise<void> {
    await this.close();
  }
}
