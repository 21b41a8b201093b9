import { SYNC_EPOCH_HEADER } from '@sorrel/domain';
import { memoize, noop } from 'es-toolkit';
import { FakeConnectivity } from '../../dev/standIns/FakeConnectivity';
import { FakeSecureStorage } from '../../test/FakeSecureStorage';
import {
  acknowledgeChanges,
  buildErrorResponse,
  FakeServer,
  TEST_SESSION,
} from '../../test/FakeServer';
import { openMemoryDatabase } from '../../test/memoryStorage';
import {
  buildSyncResponse,
  buildWaterWrite,
  createDeferred,
} from '../../test/syncBuilders';
import { getAccount } from '../services/account.service';
import { SessionManager } from './SessionManager';

const OTHER_SESSION = {
  token: 'other-token',
  userId: '1b9d6bcd-bbfd-4b2d-9b5d-ab8dfbbd4bed',
  email: 'sam@example.test',
};
let server;
let dependencies;
let manager;
let storage;

const settlePendingWork = () => jest.advanceTimersByTimeAsync(0);
const listIds = ({ records }) =>
  records.listRecords('water_log').map(record => record.id);

/** Returns the ids that the new session pushes. */
async function signIn(session) {
  server.handlers['POST /sync'] = ({ body }) => acknowledgeChanges(body);
  server.requests = [];
  await manager.signIn({ ...session });
  await settlePendingWork();
  return server
    .listRequests('POST /sync')
    .flatMap(({ body }) => body.changes.map(change => change.id))
    .sort();
}

async function receiveSyncResponse(response) {
  server.handlers['POST /sync'] = () => response;
  void manager.getState().user.syncEngine.syncNow();
  await settlePendingWork();
}

function receiveUnauthorized(serverEpoch = 'first') {
  const response = buildErrorResponse(401, 'unauthorized');
  response.headers[SYNC_EPOCH_HEADER] = serverEpoch;
  return receiveSyncResponse(response);
}

beforeEach(async () => {
  server = new FakeServer();
  dependencies = {
    httpAdapter: server.adapter,
    getLocale: () => 'en-GB',
    clock: { getNowMs: Date.now },
    connectivity: new FakeConnectivity(),
    openDatabase: memoize(_name => openMemoryDatabase()),
    secureStorage: new FakeSecureStorage(),
    subscribeToResume: () => noop,
  };
  manager = new SessionManager(dependencies);
  await signIn(TEST_SESSION);
  ({ storage } = manager.getState().user);
  storage.records.writeRecords([buildWaterWrite('synced')]);
  await manager.getState().user.syncEngine.syncNow();
  storage.records.writeRecords([buildWaterWrite('unsynced')]);
});
afterEach(() => jest.restoreAllMocks());

describe('launch', () => {
  async function launchApp() {
    const nextManager = new SessionManager(dependencies);
    await nextManager.restoreSession();
    return nextManager.getState();
  }

  it('restores the stored session', async () => {
    expect((await launchApp()).user.session).toEqual(TEST_SESSION);
  });

  it('starts signed out after a 401', async () => {
    await receiveUnauthorized();

    expect((await launchApp()).user).toBeNull();
  });

  it('starts signed out when the Keystore cannot be read', async () => {
    jest.spyOn(console, 'warn').mockImplementation(noop);
    jest
      .spyOn(dependencies.secureStorage, 'getItem')
      .mockRejectedValue(new Error('decryption failed'));

    expect((await launchApp()).user).toBeNull();
  });
});

describe('a 401', () => {
  it('clears only the synced records', async () => {
    await receiveUnauthorized();

    expect(listIds(storage)).toEqual(['unsynced']);
  });

  it('leaves unsynced records for the same user to push', async () => {
    await receiveUnauthorized();

    expect(await signIn(TEST_SESSION)).toEqual(['unsynced']);
  });

  it('leaves nothing for the next user to see or push', async () => {
    await receiveUnauthorized();

    const pushedIds = await signIn(OTHER_SESSION);

    expect([pushedIds, listIds(manager.getState().user.storage)]).toEqual([
      [],
      [],
    ]);
  });

  it('does not end a later session', async () => {
    const response = createDeferred();
    server.handlers['GET /me'] = () => response.promise;
    const request = getAccount(manager.getState().api);
    await manager.signOut('requested');
    await signIn(TEST_SESSION);

    response.resolve(buildErrorResponse(401, 'unauthorized'));
    await request.catch(noop);

    expect(manager.getState().user).not.toBeNull();
  });
});

describe('a 401 from a restored database', () => {
  beforeEach(() => receiveUnauthorized('second'));

  it('leaves every record for the same user to push', async () => {
    expect(await signIn(TEST_SESSION)).toEqual(['synced', 'unsynced']);
  });

  it('moves the records to the new account of the same address', async () => {
    const pushedIds = await signIn({
      ...OTHER_SESSION,
      email: TEST_SESSION.email,
    });

    expect([pushedIds, listIds(storage)]).toEqual([['synced', 'unsynced'], []]);
  });

  it('moves nothing to another address', async () => {
    expect(await signIn(OTHER_SESSION)).toEqual([]);
  });
});

describe('signing out', () => {
  it('revokes the token', async () => {
    await manager.signOut('requested');

    expect(server.listRequests('DELETE /auth/sessions/current')).toMatchObject([
      { headers: { Authorization: `Bearer ${TEST_SESSION.token}` } },
    ]);
  });

  it('drops a sync response that arrives afterwards', async () => {
    const response = createDeferred();
    await receiveSyncResponse(response.promise);
    await manager.signOut('requested');

    response.resolve(
      buildSyncResponse({
        records: [{ ...buildWaterWrite('late'), updatedAt: 1 }],
        cursor: 2,
      }),
    );
    await settlePendingWork();

    expect([listIds(storage), storage.sync.buildRequest([]).cursor]).toEqual([
      ['unsynced'],
      0,
    ]);
  });

  it('erases unsynced records too once the account is deleted', async () => {
    await manager.signOut('accountDeleted');

    expect(listIds(storage)).toEqual([]);
  });
});
