import { execFileSync } from 'node:child_process';
import { buildWaterLog } from '@sorrel/domain/test';
import { expect, it, vi } from 'vitest';
import { SignInService } from '../../src/auth/signIn.service.ts';
import { WAIT_OPTIONS } from '../scans.ts';
import { startTestPhone } from '../testPhone.ts';
import { startTestServer } from '../testServer.ts';

const server = await startTestServer();
const databaseArgument = `--dbname=${server.config.DATABASE_URL}`;

function createBackup() {
  return execFileSync('pg_dump', [databaseArgument, '--format=custom']);
}

function restoreBackup(backup) {
  execFileSync(
    'pg_restore',
    [databaseArgument, '--clean', '--single-transaction'],
    { input: backup },
  );
}

function listStoredWaterLogs({ userId }) {
  return server.database.query(
    'SELECT id, ml FROM water_logs WHERE user_id = $1 ORDER BY id',
    [userId],
  );
}

/** Loses a synced record and its session to a restore, signs in again, and returns the new session. */
async function restoreAndSignIn(backup, email) {
  const signInService = server.app.get(SignInService);
  const phone = await startTestPhone(
    server.url,
    await signInService.createSession(email),
  );
  phone.saveWaterLog('added');
  await phone.syncNow();

  restoreBackup(backup);
  await phone.syncNow();
  await vi.waitUntil(() => phone.getUser() === null, WAIT_OPTIONS);

  const session = await signInService.createSession(email);
  await phone.sessionManager.signIn(session);
  await phone.syncNow();
  return session;
}

it('gets back the additions, edits and deletions made after the backup', async () => {
  const user = await server.createUser();
  const phone = await startTestPhone(server.url, user);
  ['deleted', 'edited', 'unchanged'].forEach(id => phone.saveWaterLog(id));
  await phone.syncNow();
  const backup = createBackup();
  phone.saveWaterLog('added');
  phone.saveWaterLog('edited', buildWaterLog({ ml: 500 }));
  phone.saveWaterLog('deleted', null);
  await phone.syncNow();

  restoreBackup(backup);
  // Reusing the lost versions leaves the epoch as the only sign of the restore.
  await user.storeRecords(
    ['x1', 'x2', 'x3'].map(id => ({ type: 'recipe', id, data: null })),
  );
  await phone.syncNow();

  expect(await listStoredWaterLogs(user)).toEqual([
    { id: 'added', ml: 250 },
    { id: 'edited', ml: 500 },
    { id: 'unchanged', ml: 250 },
  ]);
});

it('gets back the records of a phone that signed in after the backup', async () => {
  const { email } = await server.createUser();

  const session = await restoreAndSignIn(createBackup(), email);

  expect(await listStoredWaterLogs(session)).toEqual([
    { id: 'added', ml: 250 },
  ]);
});

it('gets back the records of an account that was created after the backup', async () => {
  const session = await restoreAndSignIn(createBackup(), 'new@example.test');

  expect(await listStoredWaterLogs(session)).toEqual([
    { id: 'added', ml: 250 },
  ]);
});
