import { DEFAULT_REMINDER_SETTINGS } from '@sorrel/domain';
import { buildDiaryEntry, buildWorkout } from '@sorrel/domain/test';
import { act, screen } from '@testing-library/react-native';
import { advanceClock, pressControl, renderApp } from '../../../test/renderApp';
import { REMINDER_SETTINGS } from '../../notifications/reminderNotifications';

async function openReminders(permissionAnswer = 'allow') {
  const app = await renderApp();
  app.notifications.resetPermission(permissionAnswer);
  await pressControl('Settings');
  await pressControl(/^Reminders/);
  return app;
}

function renderWithReminder(kind, options) {
  return renderApp({
    ...options,
    beforeRender: ({ storage }) =>
      storage.settings.setValue(REMINDER_SETTINGS, {
        ...DEFAULT_REMINDER_SETTINGS,
        [kind]: { ...DEFAULT_REMINDER_SETTINGS[kind], isEnabled: true },
      }),
  });
}

function getNextInstantMs({ notifications }) {
  return notifications.pending[0].atMs;
}

describe('settings', () => {
  it('schedules a reminder that is switched on', async () => {
    const app = await openReminders();

    await pressControl('Dinner reminder', 'switch');

    expect(getNextInstantMs(app)).toBe(Date.parse('2027-01-08T19:30+01:00'));
  });

  it('cancels a reminder that is switched off', async () => {
    const app = await openReminders();
    await pressControl('Dinner reminder', 'switch');

    await pressControl('Dinner reminder', 'switch');

    expect(app.notifications.pending).toEqual([]);
  });

  it('schedules an edited time', async () => {
    const app = await openReminders();
    await pressControl(/^Dinner/);
    await pressControl(/^Time/);

    await pressControl('20:30', 'radio');
    await pressControl('20:15', 'radio');
    await pressControl('Done');
    await pressControl('Save and switch on');

    expect(getNextInstantMs(app)).toBe(Date.parse('2027-01-08T20:15+01:00'));
  });

  it('links to the system settings when the permission is denied', async () => {
    const app = await openReminders('deny');
    await pressControl('Dinner reminder', 'switch');

    await pressControl('Allow notifications');

    expect(app.links.openedUrls).toEqual(['app-settings:']);
  });

  it('removes the notice when the permission is granted in the system settings', async () => {
    const app = await openReminders('deny');
    await pressControl('Dinner reminder', 'switch');
    const notice = screen.getByText('Notifications are off');

    app.notifications.isPermissionGranted = true;
    await app.resumeApp();

    expect(notice).not.toBeOnTheScreen();
  });
});

describe('scheduling', () => {
  it('skips a meal once it is logged', async () => {
    const app = await renderWithReminder('dinner');

    act(() =>
      app.storage.records.writeRecords([
        {
          type: 'diary_entry',
          id: 'e1',
          data: buildDiaryEntry({ meal: 'dinner' }),
        },
      ]),
    );
    await advanceClock({ seconds: 1 });

    expect(getNextInstantMs(app)).toBe(Date.parse('2027-01-09T19:30+01:00'));
  });

  it('moves reminders when the device time zone changes', async () => {
    const app = await renderWithReminder('dinner');

    act(() => app.clock.setTimeZone('America/New_York'));
    await advanceClock();

    expect(getNextInstantMs(app)).toBe(Date.parse('2027-01-08T19:30-05:00'));
  });

  it('cancels reminders on sign-out', async () => {
    const app = await renderWithReminder('dinner');
    await pressControl('Settings');

    await pressControl('Sign out');
    await pressControl('Yes, sign out');

    expect(app.notifications.pending).toEqual([]);
  });
});

describe('deep links', () => {
  it.each([
    ['weighIn', 'heading', 'Log weight'],
    ['workout', 'heading', 'Workouts'],
    ['dinner', 'button', /Dinner/],
  ])('opens the screen of a tapped %s reminder', async (kind, role, name) => {
    const { notifications } = await renderWithReminder(kind, {
      records: [{ type: 'workout', id: 'k1', data: buildWorkout() }],
    });

    await act(() => notifications.pressNotification(notifications.pending[0]));

    expect(await screen.findByRole(role, { name })).toBeOnTheScreen();
  });

  it('returns to Home from a screen that a link launched', async () => {
    await renderApp({
      beforeRender: ({ links }) => (links.initialUrl = 'sorrel://weight'),
    });
    await pressControl('Close');

    await pressControl('Back');

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });

  it('opens Home from a settings screen', async () => {
    const { links } = await openReminders();

    act(() => links.deliverUrl('sorrel://home'));

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  });

  it('opens the notification that launched the app', async () => {
    await renderApp({
      beforeRender: ({ notifications }) =>
        (notifications.initialUrl = 'sorrel://weight'),
    });

    expect(
      await screen.findByRole('heading', { name: 'Log weight' }),
    ).toBeOnTheScreen();
  });

  it.each([
    ['sorrel://photo', 'Photo scan'],
    ['sorrel://barcode', 'Scan a barcode'],
    ['sorrel://weight', 'Log weight'],
  ])('opens the launcher shortcut %s', async (url, expectedHeading) => {
    await renderApp({ beforeRender: ({ links }) => (links.initialUrl = url) });

    expect(
      await screen.findByRole('heading', { name: expectedHeading }),
    ).toBeOnTheScreen();
  });
});
