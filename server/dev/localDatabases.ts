import pg from 'pg';
import { connectClient } from '../src/database/connectClient.ts';

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL ??
  'postgres://postgres:postgres@localhost:5432/sorrel_dev';

/** The address of another database on the same PostgreSQL server. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(DEV_DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

async function runMaintenanceQuery(
  sql: string,
  values: unknown[] = [],
): Promise<pg.QueryResult> {
  const client = await connectClient(getDatabaseUrl('postgres'));
  try {
    return await client.query(sql, values);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(
  databaseName: string,
  templateName = 'template0',
): Promise<void> {
  const { rowCount } = await runMaintenanceQuery(
    'SELECT 1 FROM pg_database WHERE datname = $1',
    [databaseName],
  );
  if (rowCount === 0) {
    await runMaintenanceQuery(
      `CREATE DATABASE ${pg.escapeIdentifier(databaseName)} TEMPLATE ${pg.escapeIdentifier(templateName)} ENCODING 'UTF8'`,
    );
  }
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await runMaintenanceQuery(
    `DROP DATABASE IF EXISTS ${pg.escapeIdentifier(databaseName)} WITH (FORCE)`,
  );
}
