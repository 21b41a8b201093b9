import { SCAN_TIMEOUT_MS } from '@sorrel/domain';
import { noop } from 'es-toolkit';
import supertest from 'supertest';
import { beforeEach, expect, it, onTestFinished, vi } from 'vitest';
import { startServerProcess } from '../../dev/serverProcess.ts';
import {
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

vi.setConfig({ testTimeout: 120_000 });

/** Shares its database with the processes, and outlives them. */
const server = await startTestServer();
const { DATABASE_URL } = server.config;
const unresponsiveAddress = await startTcpServer(noop);

// The processes use the system clock, by which a session from the fixed test date may have expired.
beforeEach(() => server.clock.setNow(new Date().toISOString()));

async function startInstance(port = '0') {
  const instance = await startServerProcess(
    ['--import', '@swc-node/register/esm-register', 'server/src/main.ts'],
    {
      DATABASE_URL,
      PORT: port,
      INFERENCE_URL: `http://${unresponsiveAddress}/v1`,
      LOG_LEVEL: 'silent',
    },
  );
  onTestFinished(() => instance.stopProcess('SIGKILL'));
  return instance;
}

function connectUser({ token }, { url }) {
  return { api: supertest.agent(url).auth(token, { type: 'bearer' }) };
}

it('stores every record once when the server is killed during a sync and restarted', async () => {
  const user = await server.createUser();
  const instance = await startInstance();
  const faults = await connectFaultInjector(DATABASE_URL);
  const phone = await startTestPhone(instance.url, user);
  phone.saveWaterLog('acknowledged');
  await phone.syncNow();
  await faults.blockWrites('water_logs');
  phone.saveWaterLog('interrupted');
  await faults.waitForBlockedWrite();

  await instance.stopProcess('SIGKILL');
  await faults.unblockWrites();
  await startInstance(new URL(instance.url).port);
  await phone.waitUntilSynced();

  expect(await listStoredWaterLogIds(server.database, user.userId)).toEqual([
    'acknowledged',
    'interrupted',
  ]);
});

it('returns the quota of a scan whose server was killed', async () => {
  const user = await server.createUser();
  const instance = await startInstance();
  const scanId = await startScan(connectUser(user, instance));

  await instance.stopProcess('SIGKILL');
  server.clock.setNow(new Date(Date.now() + SCAN_TIMEOUT_MS).toISOString());

  expect(await getRemainingScanCount(user)).toBe(3);
  expect((await waitForScan(user, scanId)).state).toBe('timed_out');
});

it('answers a running request after SIGTERM, refuses new ones and exits', async () => {
  const instance = await startInstance();
  const user = connectUser(await server.createUser(), instance);
  const faults = await connectFaultInjector(DATABASE_URL);
  await faults.blockWrites('water_logs');
  const push = pushWaterLog(user, 'w1');
  await faults.waitForBlockedWrite();

  const exit = instance.stopProcess('SIGTERM');
  await vi.waitFor(
    () => expect(user.api.get('/health')).rejects.toThrow('ECONNREFUSED'),
    WAIT_OPTIONS,
  );
  await faults.unblockWrites();
  await exit;

  expect((await push).body.records).toMatchObject([{ id: 'w1' }]);
});
