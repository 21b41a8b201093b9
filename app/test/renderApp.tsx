import { buildProfile, buildTargets } from '@sorrel/domain/test';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { milliseconds } from 'date-fns/milliseconds';
import { memoize } from 'es-toolkit';
import { createStandIns } from '../dev/standIns/createStandIns';
import { App } from '../src/App';
import { createEmitter } from '../src/helpers/emitter.helper';
import { openUserStorage } from '../src/storage/openStorage';
import { saveSession } from '../src/storage/storedSession';
import { HAS_COMPLETED_PULL } from '../src/storage/SyncStore';
import { FakeSecureStorage } from './FakeSecureStorage';
import { FakeServer, TEST_SESSION } from './FakeServer';
import { openMemoryDatabase } from './memoryStorage';

/** Advances the fake timers by a duration such as `{ seconds: 8 }` and lets pending work finish. */
export async function advanceClock(duration = {}) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds(duration)));
  // React Query notifies through a zero-delay timer.
  await act(() => jest.advanceTimersByTimeAsync(1));
}

export async function pressControl(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceClock();
}

export async function fillField(label, text) {
  const elements = await screen.findAllByLabelText(label);
  fireEvent.changeText(
    elements.findLast(element => element.type === 'TextInput'),
    text,
  );
  await advanceClock();
}

/**
 * Renders the whole app at `TEST_INSTANT`, by default signed in, onboarded and on Home.
 * `profile: null` starts at onboarding. `beforeRender` can adjust the stand-ins and the storage.
 */
export async function renderApp({
  isSignedIn = true,
  profile = {},
  records = [],
  handlers,
  locale = 'en-GB',
  beforeRender,
} = {}) {
  const standIns = createStandIns('Europe/Berlin');
  const server = new FakeServer(handlers);
  const resumes = createEmitter();
  const dependencies = {
    ...standIns,
    apiUrl: 'http://localhost',
    httpAdapter: standIns.connectivity.wrapAdapter(server.adapter),
    getLocale: () => locale,
    openDatabase: memoize(_name => openMemoryDatabase()),
    secureStorage: new FakeSecureStorage(),
    setColorScheme: jest.fn(),
    subscribeToResume: resumes.subscribe,
  };

  const storage = await openUserStorage(dependencies, TEST_SESSION.userId);
  if (isSignedIn) {
    await saveSession(dependencies.secureStorage, TEST_SESSION);
  }
  if (isSignedIn && profile) {
    storage.settings.setValue(HAS_COMPLETED_PULL, true);
    storage.records.writeRecords([
      { type: 'profile', id: 'profile', data: buildProfile(profile) },
      { type: 'targets', id: '2026-01-01', data: buildTargets() },
      ...records,
    ]);
  }

  const app = {
    ...dependencies,
    server,
    storage,
    async resumeApp() {
      act(() => resumes.emit());
      await advanceClock();
    },
    /** Mounts the app anew on the same storage, as after process death. */
    async restartApp() {
      screen.unmount();
      render(<App dependencies={dependencies} />);
      await advanceClock();
    },
  };
  await beforeRender?.(app);
  render(<App dependencies={dependencies} />);
  await advanceClock();
  return app;
}
