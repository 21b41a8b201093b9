import { randomUUID } from 'node:crypto';
import { buildProfile, TEST_INSTANT } from '@sorrel/domain/test';
import supertest from 'supertest';
import { afterAll, beforeEach, inject } from 'vitest';
import { createDevConfig } from '../dev/devConfig.ts';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getDatabaseUrl,
} from '../dev/localDatabases.ts';
import { storeRecords } from '../dev/seed/storeRecords.ts';
import { startSmtpInbox } from '../dev/smtpInbox.ts';
import { createStandIns } from '../dev/standIns/createStandIns.ts';
import { SignInService } from '../src/auth/signIn.service.ts';
import { createApp } from '../src/createApp.ts';
import { Database } from '../src/database/database.ts';
import { createProductionDependencies } from '../src/dependencies.ts';
import { FakeClock } from './FakeClock.ts';

/** Clones the migrated template for one test file and returns the clone's address. */
export async function createTestDatabase() {
  const databaseName = `sorrel_test_${randomUUID().slice(0, 8)}`;
  await createDatabaseIfMissing(databaseName, inject('templateName'));
  afterAll(() => dropDatabase(databaseName));
  return getDatabaseUrl(databaseName);
}

async function createTestUser(app, url, { profile } = {}) {
  const session = await app
    .get(SignInService)
    .createSession(`${randomUUID()}@example.test`);
  let updatedAt = 0;
  const user = {
    ...session,
    api: supertest.agent(url).auth(session.token, { type: 'bearer' }),
    /** Stores `{ type, id, data }` records; each call is newer than the previous one. */
    storeRecords: records =>
      storeRecords(app, session.userId, records, ++updatedAt),
  };
  if (profile) {
    await user.storeRecords([
      { type: 'profile', id: 'profile', data: buildProfile(profile) },
    ]);
  }
  return user;
}

/**
 * Starts the server on a free loopback port, with its own database unless
 * `environment.DATABASE_URL` names one. Await it at the top of a test file.
 */
export async function startTestServer({ environment = {}, ...overrides } = {}) {
  const databaseUrl = environment.DATABASE_URL ?? (await createTestDatabase());
  const inbox = await startSmtpInbox();
  const clock = new FakeClock();
  const config = createDevConfig({
    DATABASE_URL: databaseUrl,
    SMTP_URL: inbox.url,
    LOG_LEVEL: 'silent',
    ...environment,
  });
  const dependencies = {
    ...createProductionDependencies(config),
    ...createStandIns(),
    clock,
    ...overrides,
  };
  const app = await createApp(dependencies);
  await app.listen(0, '127.0.0.1');
  const url = await app.getUrl();

  beforeEach(() => clock.setNow(TEST_INSTANT));
  afterAll(() => Promise.all([app.close(), inbox.close()]));

  return {
    ...dependencies,
    app,
    url,
    inbox,
    database: app.get(Database),
    api: supertest(url),
    createUser: options => createTestUser(app, url, options),
  };
}
