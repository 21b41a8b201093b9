import { range } from 'es-toolkit';
import { expect, it, vi } from 'vitest';
import {
  buildRecognizedItem,
  getRemainingScanCount,
  startScan,
  WAIT_OPTIONS,
  waitForScan,
} from '../scans.ts';
import { startTestPhone } from '../testPhone.ts';
import { startTestServer } from '../testServer.ts';
import {
  connectFaultInjector,
  listStoredWaterLogIds,
  pushWaterLog,
  startTcpServer,
} from './faults.ts';

const recognizeMeal = vi.fn();
const server = await startTestServer({ mealRecognizer: { recognizeMeal } });
const disconnectedServer = await startTestServer({
  environment: {
    DATABASE_URL: `postgres://${await startTcpServer(socket => socket.destroy())}/sorrel`,
  },
});

/** Resolves once the server's pool has dropped the cut connections. */
function waitForRecovery() {
  return vi.waitFor(
    () =>
      Promise.all(
        range(server.config.DATABASE_POOL_SIZE).map(() =>
          server.database.query('SELECT 1'),
        ),
      ),
    WAIT_OPTIONS,
  );
}

it('answers 503 and stores nothing when the connection is cut during a sync', async () => {
  const user = await server.createUser();
  const faults = await connectFaultInjector(server.config.DATABASE_URL);
  await faults.blockWrites('water_logs');
  const push = pushWaterLog(user, 'w1');
  await faults.waitForBlockedWrite();

  await faults.cutConnections();
  const { body } = await push;
  await faults.unblockWrites();
  await waitForRecovery();

  expect(body).toMatchObject({ statusCode: 503, code: 'database_unavailable' });
  expect(await listStoredWaterLogIds(server.database, user.userId)).toEqual([]);
});

it('stores every record of three phones once while connections are cut repeatedly', async () => {
  const user = await server.createUser();
  const faults = await connectFaultInjector(server.config.DATABASE_URL);
  const phones = await Promise.all(
    range(3).map(() => startTestPhone(server.url, user)),
  );
  const ids = range(60).map(index => `w${index}`);

  for (const [index, id] of ids.entries()) {
    phones[index % phones.length].saveWaterLog(id);
    await Promise.race(phones.map(phone => phone.syncNow()));
    await faults.cutConnections();
  }
  await waitForRecovery();
  phones.forEach(phone => phone.reconnect());
  await Promise.all(phones.map(phone => phone.waitUntilSynced()));

  expect(await listStoredWaterLogIds(server.database, user.userId)).toEqual(
    ids.sort(),
  );
});

it("returns the quota when the connection is cut while a scan's result is stored", async () => {
  const user = await server.createUser();
  const faults = await connectFaultInjector(server.config.DATABASE_URL);
  recognizeMeal.mockImplementation(async () => {
    await faults.blockWrites('photo_scans');
    return [buildRecognizedItem()];
  });
  const scanId = await startScan(user);
  await faults.waitForBlockedWrite();

  await faults.cutConnections();
  await faults.unblockWrites();
  await waitForRecovery();
  server.clock.advanceBy({ seconds: 25 });

  expect(await getRemainingScanCount(user)).toBe(3);
  expect((await waitForScan(user, scanId)).state).toBe('timed_out');
});

it.each(['/health', '/me'])(
  'answers %s with 503, not 401, while the database is down',
  async path => {
    const response = await disconnectedServer.api
      .get(path)
      .auth('any-token', { type: 'bearer' });

    expect(response.body).toMatchObject({
      statusCode: 503,
      code: 'database_unavailable',
    });
  },
);
