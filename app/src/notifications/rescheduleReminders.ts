import { isEqual, Mutex } from 'es-toolkit';
import type { UserStorage } from '../storage/openStorage';
import type { AppDependencies } from '../types/dependencies.type';
import {
  listReminderNotifications,
  REMINDER_ID_PREFIX,
} from './reminderNotifications';

type ReminderDependencies = Pick<
  AppDependencies,
  'clock' | 'getLocale' | 'notifications'
>;

type RescheduleOptions = {
  /** Also schedules those that are listed as pending, whose alarms a force stop has removed. */
  isRestoring?: boolean;
};

/** Notifee rejects an instant that has passed by the time it is scheduled. */
const MIN_DELAY_MS = 1000;

// Without it, an earlier run could schedule what a later run has just canceled.
const mutex = new Mutex();

async function applyPlan(
  dependencies: ReminderDependencies,
  storage: UserStorage,
  { isRestoring }: RescheduleOptions,
): Promise<void> {
  const { clock, notifications } = dependencies;
  const pending = await notifications.listPendingNotifications();
  const displayed = await notifications.listDisplayedNotifications();
  const planned = listReminderNotifications(dependencies, storage);

  for (const { id } of [...pending, ...displayed]) {
    if (
      id.startsWith(REMINDER_ID_PREFIX) &&
      !planned.some(notification => notification.id === id)
    ) {
      await notifications.cancelNotification(id);
    }
  }
  for (const notification of planned) {
    const isScheduled =
      !isRestoring && pending.some(existing => isEqual(existing, notification));
    if (!isScheduled && notification.atMs >= clock.getNowMs() + MIN_DELAY_MS) {
      await notifications.scheduleNotification(notification);
    }
  }
}

/** Makes Android's reminders match the records in `storage`. With `null`, for nobody signed in, cancels every notification. */
export async function rescheduleReminders(
  dependencies: ReminderDependencies,
  storage: UserStorage | null,
  options: RescheduleOptions = {},
): Promise<void> {
  await mutex.acquire();
  try {
    if (storage) {
      await applyPlan(dependencies, storage, options);
    } else {
      await dependencies.notifications.cancelAllNotifications();
    }
  } catch (error) {
    // The next write, resume or delivery runs this again.
    console.warn('rescheduleReminders failed', error);
  } finally {
    mutex.release();
  }
}
