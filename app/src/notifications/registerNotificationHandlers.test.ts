import { DEFAULT_REMINDER_SETTINGS } from '@sorrel/domain';
import { buildProfile, buildTargets, TEST_DATE } from '@sorrel/domain/test';
import { memoize } from 'es-toolkit';
import { createStandIns } from '../../dev/standIns/createStandIns';
import { FakeSecureStorage } from '../../test/FakeSecureStorage';
import { TEST_SESSION } from '../../test/FakeServer';
import { openMemoryDatabase } from '../../test/memoryStorage';
import { openUserStorage } from '../storage/openStorage';
import { removeSession, saveSession } from '../storage/storedSession';
import { registerNotificationHandlers } from './registerNotificationHandlers';
import { REMINDER_SETTINGS } from './reminderNotifications';
import { rescheduleReminders } from './rescheduleReminders';

let dependencies;
let notifications;
let storage;

// No component is rendered, as when Android starts the process for an event.
beforeEach(async () => {
  dependencies = {
    ...createStandIns('Europe/Berlin'),
    getLocale: () => 'en-GB',
    openDatabase: memoize(_name => openMemoryDatabase()),
    secureStorage: new FakeSecureStorage(),
  };
  ({ notifications } = dependencies);
  await saveSession(dependencies.secureStorage, TEST_SESSION);
  storage = await openUserStorage(dependencies, TEST_SESSION.userId);
  storage.records.writeRecords([
    { type: 'profile', id: 'profile', data: buildProfile() },
    { type: 'targets', id: '2026-01-01', data: buildTargets() },
  ]);
  storage.settings.setValue(REMINDER_SETTINGS, {
    ...DEFAULT_REMINDER_SETTINGS,
    water: { ...DEFAULT_REMINDER_SETTINGS.water, isEnabled: true },
  });
  registerNotificationHandlers(dependencies);
  await rescheduleReminders(dependencies, storage);
});

async function deliverNextNotification() {
  const [notification] = notifications.pending;
  jest.setSystemTime(notification.atMs);
  await notifications.deliverDueNotifications(notification.atMs);
  return notification;
}

describe('Add 250 ml', () => {
  it('stores a water log', async () => {
    await notifications.pressAction(await deliverNextNotification());

    expect(storage.records.listRecords('water_log')).toMatchObject([
      { date: TEST_DATE, ml: 250, syncState: 'local' },
    ]);
  });

  it('stores one log for a double tap', async () => {
    const notification = await deliverNextNotification();

    await Promise.all([
      notifications.pressAction(notification),
      notifications.pressAction(notification),
    ]);

    expect(storage.records.listRecords('water_log')).toHaveLength(1);
  });

  it('removes the notification', async () => {
    await notifications.pressAction(await deliverNextNotification());

    expect(notifications.displayed).toEqual([]);
  });
});

describe('delivery', () => {
  it('keeps the delivered reminder displayed', async () => {
    await deliverNextNotification();

    expect(notifications.displayed).toMatchObject([
      { actionLabel: 'Add 250\u00a0ml' },
    ]);
  });

  it('schedules a further reminder', async () => {
    const lastAtMs = notifications.pending.at(-1).atMs;

    await deliverNextNotification();

    expect(notifications.pending.at(-1).atMs).toBeGreaterThan(lastAtMs);
  });

  it('cancels everything when nobody is signed in', async () => {
    await removeSession(dependencies.secureStorage);

    await deliverNextNotification();

    expect([...notifications.pending, ...notifications.displayed]).toEqual([]);
  });
});

describe('rescheduling', () => {
  it('does not schedule an unchanged reminder again', async () => {
    const scheduleSpy = jest.spyOn(notifications, 'scheduleNotification');

    await rescheduleReminders(dependencies, storage);

    expect(scheduleSpy).not.toHaveBeenCalled();
  });

  it('schedules every reminder again when restoring', async () => {
    const scheduleSpy = jest.spyOn(notifications, 'scheduleNotification');

    await rescheduleReminders(dependencies, storage, { isRestoring: true });

    expect(scheduleSpy.mock.calls.flat()).toEqual(notifications.pending);
  });

  it('keeps a due reminder that Android has not delivered yet', async () => {
    const [notification] = notifications.pending;
    jest.setSystemTime(notification.atMs + 60_000);

    await rescheduleReminders(dependencies, storage);

    expect(notifications.pending).toContain(notification);
  });

  it('keeps a notification that is not a reminder', async () => {
    const restTimer = {
      id: 'restTimer',
      channel: 'restTimer',
      atMs: Date.now() + 90_000,
    };
    await notifications.scheduleNotification(restTimer);

    await rescheduleReminders(dependencies, storage);

    expect(notifications.pending).toContain(restTimer);
  });

  it('leaves nothing pending when a sign-out follows an unfinished run', async () => {
    await notifications.cancelAllNotifications();

    await Promise.all([
      rescheduleReminders(dependencies, storage),
      rescheduleReminders(dependencies, null),
    ]);

    expect(notifications.pending).toEqual([]);
  });
});
