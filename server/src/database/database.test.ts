import { noop } from 'es-toolkit';
import { afterAll, beforeEach, expect, it } from 'vitest';
import { createTestDatabase } from '../../test/testServer.ts';
import { Database } from './database.ts';
import { DatabaseUnavailableError } from './databaseErrors.ts';

const database = new Database(await createTestDatabase());
await database.query('CREATE TABLE counters (counter_value integer)');

beforeEach(() => database.query('DELETE FROM counters'));
afterAll(() => database.close());

const insertRow = () => database.query('INSERT INTO counters VALUES (1)');
const listRows = () => database.query('SELECT * FROM counters');
const terminateConnection = () =>
  database.query('SELECT pg_terminate_backend(pg_backend_pid())');

it('rolls back a transaction whose operation throws', async () => {
  const transaction = database.runInTransaction(async () => {
    await insertRow();
    throw new Error('operation failed');
  });

  await expect(transaction).rejects.toThrow('operation failed');
  expect(await listRows()).toEqual([]);
});

it('rejects a transaction whose operation ignored a failed statement', async () => {
  const transaction = database.runInTransaction(async () => {
    await insertRow();
    await database.query('SELECT 1 / 0').catch(noop);
  });

  await expect(transaction).rejects.toThrow('received ROLLBACK');
});

it('keeps a query that outlives its transaction out of the next one', async () => {
  let startLateQuery;
  let lateQuery;
  await database.runInTransaction(async () => {
    lateQuery = new Promise(resolve => (startLateQuery = resolve)).then(
      insertRow,
    );
  });

  await database
    .runInTransaction(async () => {
      startLateQuery();
      await lateQuery;
      throw new Error('operation failed');
    })
    .catch(noop);

  expect(await listRows()).toEqual([{ counterValue: 1 }]);
});

it('reports a connection lost inside a transaction as unavailable', async () => {
  await expect(database.runInTransaction(terminateConnection)).rejects.toThrow(
    DatabaseUnavailableError,
  );
});

it('replaces a lost connection', async () => {
  await database.runInTransaction(terminateConnection).catch(noop);

  await database.runInTransaction(insertRow);

  expect(await listRows()).toHaveLength(1);
});

it('parses an instant whose UTC offset has seconds', async () => {
  const row = await database.runInTransaction(async () => {
    await database.query("SET LOCAL TIME ZONE 'Europe/Paris'");
    return database.queryOne("SELECT timestamptz '1900-06-01T12:00:00Z' AS at");
  });

  expect(row.at).toBe('1900-06-01T12:00:00.000Z');
});
