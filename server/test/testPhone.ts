import { buildWaterLog } from '@sorrel/domain/test';
import { memoize, noop } from 'es-toolkit';
import { onTestFinished, vi } from 'vitest';
import { FakeConnectivity } from '../../app/dev/standIns/FakeConnectivity.ts';
import { SessionManager } from '../../app/src/sync/SessionManager.ts';
import { FakeSecureStorage } from '../../app/test/FakeSecureStorage.ts';
import { openMemoryDatabase } from '../../app/test/memoryStorage.ts';

/** Runs the app's session manager, sync engine and SQLite store against the server at `apiUrl`. */
export async function startTestPhone(apiUrl, { token, userId, email }) {
  const connectivity = new FakeConnectivity();
  const sessionManager = new SessionManager({
    apiUrl,
    getLocale: () => 'en-GB',
    clock: { getNowMs: Date.now },
    connectivity,
    openDatabase: memoize(_name => openMemoryDatabase()),
    secureStorage: new FakeSecureStorage(),
    subscribeToResume: () => noop,
  });
  const getUser = () => sessionManager.getState().user;
  onTestFinished(() => getUser()?.syncEngine.stop());
  await sessionManager.signIn({ token, userId, email });
  await getUser().syncEngine.syncNow();

  return {
    sessionManager,
    getUser,
    syncNow: () => getUser().syncEngine.syncNow(),
    saveWaterLog: (id, data = buildWaterLog()) =>
      getUser().storage.records.writeRecords([{ type: 'water_log', id, data }]),
    reconnect: () => connectivity.setOnline(true),
    /** Leaves retrying to the sync engine. */
    waitUntilSynced: () =>
      vi.waitUntil(
        () => getUser().storage.sync.listUnsyncedRecords(1).length === 0,
        { timeout: 60_000 },
      ),
  };
}
