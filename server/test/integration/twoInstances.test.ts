import { randomUUID } from 'node:crypto';
import { countBy, range } from 'es-toolkit';
import supertest from 'supertest';
import { expect, it, onTestFinished, vi } from 'vitest';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getDatabaseUrl,
} from '../../dev/localDatabases.ts';
import { migrateDatabase } from '../../src/database/migrateDatabase.ts';
import { JobsService } from '../../src/jobs/jobs.service.ts';
import { postScan, startScan, waitForScan } from '../scans.ts';
import { startTestServer } from '../testServer.ts';
import { pushWaterLog } from './faults.ts';

const firstServer = await startTestServer();
const secondServer = await startTestServer({
  environment: { DATABASE_URL: firstServer.config.DATABASE_URL },
});
const servers = [firstServer, secondServer];

/** One user, with a client for each instance. */
async function createClients() {
  const { token } = await firstServer.createUser();
  return servers.map(({ url }) => ({
    api: supertest.agent(url).auth(token, { type: 'bearer' }),
  }));
}

/** Sends the requests at once, alternating between `clients`, and counts the responses by status. */
async function countStatuses(clients, requestCount, sendRequest) {
  const responses = await Promise.all(
    range(requestCount).map(index =>
      sendRequest(clients[index % clients.length], index),
    ),
  );
  return countBy(responses, response => response.status);
}

it('shares the free scan quota', async () => {
  expect(
    await countStatuses(await createClients(), 10, client => postScan(client)),
  ).toEqual({ 201: 3, 402: 7 });
});

it('returns a scan from the instance that did not run it', async () => {
  const [firstClient, secondClient] = await createClients();

  const scan = await waitForScan(secondClient, await startScan(firstClient));

  expect(scan.state).toBe('ready');
});

it('shares the limit on sign-in codes', async () => {
  const statusCounts = await countStatuses(servers, 8, ({ api }) =>
    api.post('/auth/email-codes').send({ email: 'alex@example.test' }),
  );

  expect(statusCounts).toEqual({ 204: 5, 429: 3 });
});

it('accepts a sign-in code once', async () => {
  await firstServer.api
    .post('/auth/email-codes')
    .send({ email: 'sam@example.test' });
  const body = firstServer.inbox.findLatestCode('sam@example.test');

  expect(
    await countStatuses(servers, 2, ({ api }) =>
      api.post('/auth/sessions').send(body),
    ),
  ).toEqual({ 201: 1, 401: 1 });
});

it('stores concurrent pushes for one user', async () => {
  const clients = await createClients();

  await countStatuses(clients, 20, (client, index) =>
    pushWaterLog(client, `w${index}`),
  );

  expect((await pushWaterLog(clients[0], 'w0')).body.records).toHaveLength(20);
});

it('runs a scheduled job once per interval', async () => {
  const run = vi.fn();
  servers.forEach(({ app }) =>
    app.get(JobsService).registerJob({ name: 'test', intervalMin: 60, run }),
  );

  for (const minutes of [0, 30, 30, 30]) {
    servers.forEach(({ clock }) => clock.advanceBy({ minutes }));
    await Promise.all(
      servers.map(({ app }) => app.get(JobsService).runDueJobs()),
    );
  }

  expect(run).toHaveBeenCalledTimes(2);
});

it('migrates an empty database from two instances at once', async () => {
  const databaseName = `sorrel_test_${randomUUID().slice(0, 8)}`;
  await createDatabaseIfMissing(databaseName);
  onTestFinished(() => dropDatabase(databaseName));

  const results = await Promise.allSettled(
    servers.map(() => migrateDatabase(getDatabaseUrl(databaseName))),
  );

  expect(results).toMatchObject([
    { status: 'fulfilled' },
    { status: 'fulfilled' },
  ]);
});
