import { runner } from 'node-pg-migrate';
import { MIGRATIONS_DIRECTORY } from '../paths.ts';
import { connectClient } from './connectClient.ts';

/** Instances that start together wait for one advisory lock, so each migration runs once. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const client = await connectClient(databaseUrl);
  try {
    await runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'migrations',
      advisoryLockMode: 'wait',
      singleTransaction: true,
      log: () => undefined,
    });
  } finally {
    await client.end();
  }
}
